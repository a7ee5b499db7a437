import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { MAX_NOISE_DISTANCE, getColorDistance, isOpaque } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';

/** At least this share of neighbouring pixels along an edge are equal in the original sprite. */
const EQUAL_PAIR_SHARE = 0.25;
const BINS_PER_UNIT = 8;
const BIN_COUNT = 64 * BINS_PER_UNIT;

/** The mean distance of the most similar neighbours along the edges of `layout`, by default the bitmap itself. */
export function* measureNoise({ width, height, words }: Bitmap, layout?: Bitmap): Work<number> {
  const guide = layout?.words ?? words;
  const counts = new Int32Array(BIN_COUNT);
  let pairCount = 0;
  const addPair = (index: number, pairStride: number, edgeStride: number): void => {
    if (!isOpaque(guide[index] & guide[index + pairStride])) return;
    if (
      getColorDistance(guide[index], guide[index + edgeStride]) < MAX_NOISE_DISTANCE &&
      getColorDistance(guide[index], guide[index - edgeStride]) < MAX_NOISE_DISTANCE
    )
      return;
    counts[
      Math.min(
        BIN_COUNT - 1,
        Math.round(getColorDistance(words[index], words[index + pairStride]) * BINS_PER_UNIT),
      )
    ]++;
    pairCount++;
  };
  yield* inSteps(height - 2, 10 * width, (above) => {
    for (let index = (above + 1) * width + 1; index < (above + 2) * width - 1; index++) {
      addPair(index, 1, width);
      addPair(index, width, 1);
    }
  });
  const equalPairCount = Math.max(1, EQUAL_PAIR_SHARE * pairCount);
  let sum = 0;
  for (
    let bin = 0, remaining = equalPairCount;
    bin < BIN_COUNT && remaining > 0;
    remaining -= counts[bin++]
  ) {
    sum += (Math.min(remaining, counts[bin]) * bin) / BINS_PER_UNIT;
  }
  return sum / equalPairCount;
}
