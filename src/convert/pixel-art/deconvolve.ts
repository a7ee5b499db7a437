import type { Work } from '../../pattern/work';
import { createBitmap, packWord, type Bitmap } from '../picture/bitmap';
import { inSteps } from '../picture/in-steps';
import { measureNoise } from './noise';

/** The weight of each neighbour at a pixel's centre: near 0 for Lanczos, up to 1/6 for a B-spline. */
const NEIGHBOR_WEIGHTS = [0.02, 0.045, 0.075, 0.11, 0.16];
const CHANNELS = 4;
const ITERATION_COUNT = 4;
/** Trying every weight on more pixels than this would take too long. */
const MAX_PIXELS = 40_000;

function* premultiplyAlpha({ words }: Bitmap): Work<Float32Array> {
  const values = new Float32Array(words.length * CHANNELS);
  yield* inSteps(words.length, CHANNELS, (pixel) => {
    const alpha = words[pixel] >>> 24;
    for (let c = 0; c < 3; c++)
      values[pixel * CHANNELS + c] = (((words[pixel] >> (8 * c)) & 255) * alpha) / 255;
    values[pixel * CHANNELS + 3] = alpha;
  });
  return values;
}

/** Solves for the line of `count` values, `step` apart, whose blur equals `blurred` (Gauss–Seidel). */
function sharpenLine(
  blurred: Float32Array,
  sharp: Float32Array,
  first: number,
  step: number,
  count: number,
  neighborWeight: number,
): void {
  const last = first + (count - 1) * step;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let index = first; index <= last; index += step) {
      const neighbors =
        sharp[index > first ? index - step : index] + sharp[index < last ? index + step : index];
      sharp[index] = (blurred[index] - neighborWeight * neighbors) / (1 - 2 * neighborWeight);
    }
  }
}

function* invertBlur({ width, height }: Bitmap, blurred: Float32Array, neighborWeight: number): Work<Bitmap> {
  const rowLength = width * CHANNELS;
  const halfway = blurred.slice();
  yield* inSteps(height, ITERATION_COUNT * rowLength, (y) => {
    for (let c = 0; c < CHANNELS; c++)
      sharpenLine(blurred, halfway, y * rowLength + c, CHANNELS, width, neighborWeight);
  });
  const sharp = halfway.slice();
  yield* inSteps(rowLength, ITERATION_COUNT * height, (first) =>
    sharpenLine(halfway, sharp, first, rowLength, height, neighborWeight),
  );
  const sprite = createBitmap(width, height);
  const clampByte = (value: number): number => (value < 0 ? 0 : value > 255 ? 255 : value);
  yield* inSteps(width * height, 2 * CHANNELS, (pixel) => {
    const index = pixel * CHANNELS;
    const gain = 255 / Math.max(1, sharp[index + 3]);
    sprite.words[pixel] = packWord(
      clampByte(sharp[index] * gain),
      clampByte(sharp[index + 1] * gain),
      clampByte(sharp[index + 2] * gain),
      clampByte(sharp[index + 3]),
    );
  });
  return sprite;
}

/** Inverts the blur of a smoothing kernel, with the weight that leaves the least noise. */
export function* deconvolve(sprite: Bitmap): Work<Bitmap> {
  if (sprite.words.length > MAX_PIXELS) return sprite;
  const blurred = yield* premultiplyAlpha(sprite);
  let best = { sprite, noise: yield* measureNoise(sprite) };
  for (const neighborWeight of NEIGHBOR_WEIGHTS) {
    const sharper = yield* invertBlur(sprite, blurred, neighborWeight);
    const noise = yield* measureNoise(sharper, sprite);
    if (noise < best.noise) best = { sprite: sharper, noise };
  }
  return best.sprite;
}
