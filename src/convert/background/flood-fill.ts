import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { getColorDistance } from '../picture/color-distance';

const PIXELS_PER_YIELD = 5000;
export const FILLED = 1;
/** A pixel at which the fill stopped. */
export const BOUNDARY = 2;

/** A background: the pixels within `maxDistance` of `color` that can be reached from the seeds. */
export interface FillSource {
  color: number;
  maxDistance: number;
  seeds: number[];
}

export interface FillResult {
  /** `FILLED`, `BOUNDARY` or 0 for each pixel. */
  states: Uint8Array;
  boundary: number[];
}

/** Four-connected, so a diagonal outline one pixel wide stops it. */
export function* floodFill(
  { width, words }: Bitmap,
  { color, maxDistance, seeds }: FillSource,
): Work<FillResult> {
  const size = words.length;
  const states = new Uint8Array(size);
  const stack = new Int32Array(size);
  const boundary: number[] = [];
  let count = 0;
  const visitPixel = (index: number): void => {
    const isBackground = words[index] === color || getColorDistance(words[index], color) <= maxDistance;
    states[index] = isBackground ? FILLED : BOUNDARY;
    if (isBackground) stack[count++] = index;
    else boundary.push(index);
  };
  const fillBatch = (): void => {
    for (let step = 0; step < PIXELS_PER_YIELD && count > 0; step++) {
      const index = stack[--count];
      if (states[index - 1] === 0 && index % width > 0) visitPixel(index - 1);
      if (states[index + 1] === 0 && index % width < width - 1) visitPixel(index + 1);
      if (index >= width && states[index - width] === 0) visitPixel(index - width);
      if (index + width < size && states[index + width] === 0) visitPixel(index + width);
    }
  };
  for (const seed of seeds) if (states[seed] === 0) visitPixel(seed);
  for (let done = 0; count > 0; done += PIXELS_PER_YIELD) {
    fillBatch();
    yield done / size;
  }
  return { states, boundary };
}
