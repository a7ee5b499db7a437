import type { Pixels } from '../pattern/geometry';
import type { Work } from '../pattern/work';
import type { LoadedPicture } from './load-picture';
import { createBitmap, toPixels, type Bitmap } from './picture/bitmap';
import { inSteps } from './picture/in-steps';
import { getLongSide } from './picture/rects';

const MAX_SIDE = 2048;
const MIN_SIDE = 768;

function* upscaleNearest(source: Bitmap, factor: number): Work<Bitmap> {
  const output = createBitmap(source.width * factor, source.height * factor);
  const { width, words } = output;
  yield* inSteps(source.height, 2 * width, (y) => {
    const start = y * factor * width;
    for (let x = 0; x < width; x++) words[start + x] = source.words[y * source.width + ((x / factor) | 0)];
    for (let copy = 1; copy < factor; copy++)
      words.set(words.subarray(start, start + width), start + copy * width);
  });
  return output;
}

/** The unrotated, unadjusted picture for the screen. One under `MIN_SIDE` is upscaled without smoothing. */
export function* displayCopy({ levels }: LoadedPicture): Work<Pixels> {
  const level = levels.find((copy) => getLongSide(copy) <= MAX_SIDE) ?? levels[levels.length - 1];
  const factor = Math.ceil(MIN_SIDE / getLongSide(level));
  return toPixels(factor > 1 ? yield* upscaleNearest(level, factor) : level);
}
