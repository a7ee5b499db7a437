const GOLDEN_RATIO = 0.6180339887;

/** The position of sample `index` of `count` along `length`, jittered so that it cannot alias with a grid. */
export function getSamplePosition(index: number, count: number, length: number): number {
  return Math.floor(((index + ((index * GOLDEN_RATIO) % 1)) * length) / count);
}
