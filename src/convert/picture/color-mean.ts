import { packWord } from './bitmap';

/** A running mean of colours, weighted by alpha. */
export class ColorMean {
  count = 0;
  private r = 0;
  private g = 0;
  private b = 0;
  private alpha = 0;

  add(word: number, times = 1): void {
    const alpha = (word >>> 24) * times;
    this.r += (word & 255) * alpha;
    this.g += ((word >> 8) & 255) * alpha;
    this.b += ((word >> 16) & 255) * alpha;
    this.alpha += alpha;
    this.count += times;
  }

  word(): number {
    const { r, g, b, alpha, count } = this;
    return alpha === 0 ? 0 : packWord(r / alpha, g / alpha, b / alpha, alpha / count);
  }
}
