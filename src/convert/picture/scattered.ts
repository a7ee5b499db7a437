const GOLDEN_RATIO = 0.6180339887;

/** The place of sample `index` of `count` along `length`: evenly spread, yet never in step with a grid. */
export function scattered(index: number, count: number, length: number): number {
  return Math.floor(((index + ((index * GOLDEN_RATIO) % 1)) * length) / count);
}
