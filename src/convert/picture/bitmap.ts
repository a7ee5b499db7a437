import type { Pixels, Rect, Size } from '../../pattern/geometry';

/** A pixel with less alpha than this is transparent. */
export const HALF_ALPHA = 128;

/** A picture with one integer per pixel: red in the lowest byte, then green, blue and alpha. */
export interface Bitmap extends Size {
  words: Int32Array;
}

/** A bitmap that stands for the picture, such as a shrunk copy or a recovered sprite. */
export interface Layer extends Bitmap {
  /** The rectangle of the unrotated picture that its pixels fill. */
  area: Rect;
}

export function blankBitmap(width: number, height: number): Bitmap {
  return { width, height, words: new Int32Array(width * height) };
}

/** Shares the bytes where their offset allows it. Every supported device is little-endian. */
export function toBitmap({ width, height, data }: Pixels): Bitmap {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return { width, height, words: new Int32Array(aligned.buffer, aligned.byteOffset, width * height) };
}

export function toPixels({ width, height, words }: Bitmap): Pixels {
  return { width, height, data: new Uint8Array(words.buffer, words.byteOffset, words.byteLength) };
}

/** An exact half rounds up even when floating-point sums leave it a hair short. */
const ROUNDING = 0.5 + 1e-7;

/** Rounds channels that lie between 0 and 255. */
export function packWord(r: number, g: number, b: number, alpha: number): number {
  return (r + ROUNDING) | ((g + ROUNDING) << 8) | ((b + ROUNDING) << 16) | ((alpha + ROUNDING) << 24);
}

/** Soft edges have in-between pixels from anti-aliasing or JPEG. With hard ones, every pixel is meant. */
export type Edges = 'hard' | 'soft';
