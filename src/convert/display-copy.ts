import type { Pixels } from '../pattern/geometry';
import type { Work } from '../pattern/work';
import type { LoadedPicture } from './load-picture';
import { blankBitmap, toPixels, type Bitmap } from './picture/bitmap';
import { inSteps } from './picture/in-steps';
import { longSide } from './picture/rects';

const MAX_SIDE = 2048;
const MIN_SIDE = 768;

function* enlarged(small: Bitmap, factor: number): Work<Bitmap> {
  const large = blankBitmap(small.width * factor, small.height * factor);
  const { width, words } = large;
  yield* inSteps(small.height, 2 * width, (y) => {
    const start = y * factor * width;
    for (let x = 0; x < width; x++) words[start + x] = small.words[y * small.width + ((x / factor) | 0)];
    for (let copy = 1; copy < factor; copy++)
      words.set(words.subarray(start, start + width), start + copy * width);
  });
  return large;
}

/** The unrotated, unadjusted picture for the screen. Small ones are enlarged without smoothing, to stay crisp. */
export function* displayCopy({ levels }: LoadedPicture): Work<Pixels> {
  const level = levels.find((copy) => longSide(copy) <= MAX_SIDE) ?? levels[levels.length - 1];
  const factor = Math.ceil(MIN_SIDE / longSide(level));
  return toPixels(factor > 1 ? yield* enlarged(level, factor) : level);
}
