import { ColorMean } from './color-mean';

export interface Shade {
  word: number;
  count: number;
}

export const COLOR_BINS = 1 << 15;

/** Five bits of each of red, green and blue. */
export function getColorBin(word: number): number {
  return ((word >> 3) & 0x1f) | ((word >> 6) & 0x3e0) | ((word >> 9) & 0x7c00);
}

export function sortByCount(means: Iterable<ColorMean>): Shade[] {
  const shades = Array.from(means, (mean) => ({ word: mean.word(), count: mean.count }));
  return shades.sort((a, b) => b.count - a.count || a.word - b.word);
}

/** Counts colours in bins, each of which stores its mean, so that a flat colour stays exact. */
export class ColorHistogram {
  private readonly bins = new Map<number, ColorMean>();

  add(word: number): void {
    const key = getColorBin(word);
    let bin = this.bins.get(key);
    if (!bin) this.bins.set(key, (bin = new ColorMean()));
    bin.add(word | (255 << 24));
  }

  getShades(): Shade[] {
    return sortByCount(this.bins.values());
  }
}
