import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { colorGap } from '../picture/color-gap';

const PIXELS_PER_PAUSE = 8000;
export const FLOODED = 1;
/** A pixel that stopped the flood. */
export const SHORE = 2;

/** A background: the pixels within `maxGap` of `color` that can be reached from the seeds. */
export interface Source {
  color: number;
  maxGap: number;
  seeds: number[];
}

export interface Flood {
  /** `FLOODED`, `SHORE` or 0 for each pixel. */
  states: Uint8Array;
  shore: number[];
}

/** Never moves diagonally, so a one-pixel outline holds it back. */
export function* flood({ width, words }: Bitmap, { color, maxGap, seeds }: Source): Work<Flood> {
  const size = words.length;
  const states = new Uint8Array(size);
  const waiting = new Int32Array(size);
  const shore: number[] = [];
  let count = 0;
  const reach = (at: number): void => {
    const isWet = words[at] === color || colorGap(words[at], color) <= maxGap;
    states[at] = isWet ? FLOODED : SHORE;
    if (isWet) waiting[count++] = at;
    else shore.push(at);
  };
  const spread = (): void => {
    for (let step = 0; step < PIXELS_PER_PAUSE && count > 0; step++) {
      const at = waiting[--count];
      if (states[at - 1] === 0 && at % width > 0) reach(at - 1);
      if (states[at + 1] === 0 && at % width < width - 1) reach(at + 1);
      if (at >= width && states[at - width] === 0) reach(at - width);
      if (at + width < size && states[at + width] === 0) reach(at + width);
    }
  };
  for (const seed of seeds) if (states[seed] === 0) reach(seed);
  for (let done = 0; count > 0; done += PIXELS_PER_PAUSE) {
    spread();
    yield done / size;
  }
  return { states, shore };
}
