import type { Work } from '../../pattern/work';
import { blankBitmap, packWord, type Bitmap } from '../picture/bitmap';
import { inSteps } from '../picture/in-steps';
import { noiseOf } from './noise';

/** The share of each neighbour left in a pixel's centre, from Lanczos's near nothing to the B-spline's sixth. */
const BLEEDS = [0.02, 0.045, 0.075, 0.11, 0.16];
const CHANNELS = 4;
const REFINEMENTS = 4;
/** Trying every bleed on more pixels than this would take too long. */
const MAX_PIXELS = 40_000;

function* premultiplied({ words }: Bitmap): Work<Float32Array> {
  const values = new Float32Array(words.length * CHANNELS);
  yield* inSteps(words.length, CHANNELS, (pixel) => {
    const alpha = words[pixel] >>> 24;
    for (let c = 0; c < 3; c++)
      values[pixel * CHANNELS + c] = (((words[pixel] >> (8 * c)) & 255) * alpha) / 255;
    values[pixel * CHANNELS + 3] = alpha;
  });
  return values;
}

/** Solves for the line of `count` values, `step` apart, that bleeding would turn into `blurred` (Gauss–Seidel). */
function sharpenLine(
  blurred: Float32Array,
  sharp: Float32Array,
  first: number,
  step: number,
  count: number,
  bleed: number,
): void {
  const last = first + (count - 1) * step;
  for (let round = 0; round < REFINEMENTS; round++) {
    for (let at = first; at <= last; at += step) {
      const neighbors = sharp[at > first ? at - step : at] + sharp[at < last ? at + step : at];
      sharp[at] = (blurred[at] - bleed * neighbors) / (1 - 2 * bleed);
    }
  }
}

function* withoutBleed({ width, height }: Bitmap, blurred: Float32Array, bleed: number): Work<Bitmap> {
  const rowLength = width * CHANNELS;
  const halfway = blurred.slice();
  yield* inSteps(height, REFINEMENTS * rowLength, (y) => {
    for (let c = 0; c < CHANNELS; c++)
      sharpenLine(blurred, halfway, y * rowLength + c, CHANNELS, width, bleed);
  });
  const sharp = halfway.slice();
  yield* inSteps(rowLength, REFINEMENTS * height, (first) =>
    sharpenLine(halfway, sharp, first, rowLength, height, bleed),
  );
  const sprite = blankBitmap(width, height);
  const byte = (value: number): number => (value < 0 ? 0 : value > 255 ? 255 : value);
  yield* inSteps(width * height, 2 * CHANNELS, (pixel) => {
    const at = pixel * CHANNELS;
    const gain = 255 / Math.max(1, sharp[at + 3]);
    sprite.words[pixel] = packWord(
      byte(sharp[at] * gain),
      byte(sharp[at + 1] * gain),
      byte(sharp[at + 2] * gain),
      byte(sharp[at + 3]),
    );
  });
  return sprite;
}

/** Takes back what smoothing mixed into each pixel. The right amount is the one that makes colours repeat best. */
export function* unsmoothed(sprite: Bitmap): Work<Bitmap> {
  if (sprite.words.length > MAX_PIXELS) return sprite;
  const blurred = yield* premultiplied(sprite);
  let best = { sprite, noise: yield* noiseOf(sprite) };
  for (const bleed of BLEEDS) {
    const sharper = yield* withoutBleed(sprite, blurred, bleed);
    const noise = yield* noiseOf(sharper, sprite);
    if (noise < best.noise) best = { sprite: sharper, noise };
  }
  return best.sprite;
}
