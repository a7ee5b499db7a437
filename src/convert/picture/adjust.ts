import { ADJUSTMENT, type Adjustments } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { Bitmap } from './bitmap';
import { inSteps } from './in-steps';

const MID_GREY = 127.5;
const FULL_BRIGHTNESS_SHIFT = 110;
/** Full contrast multiplies distances from mid grey by this, and the least divides them by it. */
const FULL_CONTRAST_GAIN = 2.5;

function toneCurve({ brightness, contrast }: Adjustments): Uint8ClampedArray {
  const shift = (brightness / ADJUSTMENT.max) * FULL_BRIGHTNESS_SHIFT;
  const strength = 1 + (Math.abs(contrast) / ADJUSTMENT.max) * (FULL_CONTRAST_GAIN - 1);
  const gain = contrast < 0 ? 1 / strength : strength;
  return Uint8ClampedArray.from({ length: 256 }, (_, value) => (value + shift - MID_GREY) * gain + MID_GREY);
}

/** Applies brightness, contrast and saturation, in that order, to a copy. */
export function* adjusted(bitmap: Bitmap, adjustments: Adjustments): Work<Bitmap> {
  const { brightness, contrast, saturation } = adjustments;
  if (brightness === 0 && contrast === 0 && saturation === 0) return bitmap;
  const { width, height } = bitmap;
  const words = bitmap.words.slice();
  const bytes = new Uint8ClampedArray(words.buffer);
  const tone = toneCurve(adjustments);
  const vividness = 1 + saturation / ADJUSTMENT.max;
  yield* inSteps(height, 4 * width, (y) => {
    for (let at = 4 * y * width; at < 4 * (y + 1) * width; at += 4) {
      const r = tone[bytes[at]];
      const g = tone[bytes[at + 1]];
      const b = tone[bytes[at + 2]];
      const grey = 0.299 * r + 0.587 * g + 0.114 * b;
      bytes[at] = grey + (r - grey) * vividness;
      bytes[at + 1] = grey + (g - grey) * vividness;
      bytes[at + 2] = grey + (b - grey) * vividness;
    }
  });
  return { width, height, words };
}
