import { ADJUSTMENT, type Adjustments } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { Bitmap } from './bitmap';
import { inSteps } from './in-steps';

const MID_GREY = 127.5;
const MAX_BRIGHTNESS_SHIFT = 110;
/** A contrast of 100 multiplies the distance from `MID_GREY` by this gain, and -100 divides by it. */
const MAX_CONTRAST_GAIN = 2.5;

function createToneCurve({ brightness, contrast }: Adjustments): Uint8ClampedArray {
  const shift = (brightness / ADJUSTMENT.max) * MAX_BRIGHTNESS_SHIFT;
  const strength = 1 + (Math.abs(contrast) / ADJUSTMENT.max) * (MAX_CONTRAST_GAIN - 1);
  const gain = contrast < 0 ? 1 / strength : strength;
  return Uint8ClampedArray.from({ length: 256 }, (_, value) => (value + shift - MID_GREY) * gain + MID_GREY);
}

/** Applies brightness, contrast and saturation, in that order, to a copy. */
export function* applyAdjustments(bitmap: Bitmap, adjustments: Adjustments): Work<Bitmap> {
  const { brightness, contrast, saturation } = adjustments;
  if (brightness === 0 && contrast === 0 && saturation === 0) return bitmap;
  const { width, height } = bitmap;
  const words = bitmap.words.slice();
  const bytes = new Uint8ClampedArray(words.buffer);
  const tone = createToneCurve(adjustments);
  const saturationGain = 1 + saturation / ADJUSTMENT.max;
  yield* inSteps(height, 4 * width, (y) => {
    for (let index = 4 * y * width; index < 4 * (y + 1) * width; index += 4) {
      const r = tone[bytes[index]];
      const g = tone[bytes[index + 1]];
      const b = tone[bytes[index + 2]];
      const grey = 0.299 * r + 0.587 * g + 0.114 * b;
      bytes[index] = grey + (r - grey) * saturationGain;
      bytes[index + 1] = grey + (g - grey) * saturationGain;
      bytes[index + 2] = grey + (b - grey) * saturationGain;
    }
  });
  return { width, height, words };
}
