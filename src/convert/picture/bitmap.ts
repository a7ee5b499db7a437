import type { Pixels, Rect, Size } from '../../pattern/geometry';

/** A pixel with less alpha than this is transparent. */
export const HALF_ALPHA = 128;

/** A picture with one integer per pixel: red in the lowest byte, then green, blue and alpha. */
export interface Bitmap extends Size {
  words: Int32Array;
}

/** A bitmap that represents the picture, such as a downsampled level or a recovered sprite. */
export interface Layer extends Bitmap {
  /** The rectangle of the unrotated picture that its pixels fill. */
  area: Rect;
}

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, words: new Int32Array(width * height) };
}

/** Shares `data` if it is 4-byte aligned. Every supported device is little-endian. */
export function toBitmap({ width, height, data }: Pixels): Bitmap {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return { width, height, words: new Int32Array(aligned.buffer, aligned.byteOffset, width * height) };
}

export function toPixels({ width, height, words }: Bitmap): Pixels {
  return { width, height, data: new Uint8Array(words.buffer, words.byteOffset, words.byteLength) };
}

/** The epsilon makes an exact half round up despite floating-point error. */
const ROUNDING = 0.5 + 1e-7;

/** Rounds channels that lie between 0 and 255. */
export function packWord(r: number, g: number, b: number, alpha: number): number {
  return (r + ROUNDING) | ((g + ROUNDING) << 8) | ((b + ROUNDING) << 16) | ((alpha + ROUNDING) << 24);
}

/** `soft` edges have blended pixels from anti-aliasing or JPEG. `hard` edges have none. */
export type EdgeMode = 'hard' | 'soft';
