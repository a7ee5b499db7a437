import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { CLEAR_GAP, colorGap, isOpaque } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';

/** Even beside edges, where smoothing and JPEG do their damage, this share of neighbours were drawn alike. */
const ALIKE_SHARE = 0.25;
const BINS_PER_GAP = 8;
const BINS = 64 * BINS_PER_GAP;

/** The typical gap between neighbours that the artist drew alike, beside the edges of `layout` (or its own). */
export function* noiseOf({ width, height, words }: Bitmap, layout?: Bitmap): Work<number> {
  const guide = layout?.words ?? words;
  const counts = new Int32Array(BINS);
  let pairs = 0;
  const compare = (at: number, along: number, across: number): void => {
    if (!isOpaque(guide[at] & guide[at + along])) return;
    if (
      colorGap(guide[at], guide[at + across]) < CLEAR_GAP &&
      colorGap(guide[at], guide[at - across]) < CLEAR_GAP
    )
      return;
    counts[Math.min(BINS - 1, Math.round(colorGap(words[at], words[at + along]) * BINS_PER_GAP))]++;
    pairs++;
  };
  yield* inSteps(height - 2, 10 * width, (above) => {
    for (let at = (above + 1) * width + 1; at < (above + 2) * width - 1; at++) {
      compare(at, 1, width);
      compare(at, width, 1);
    }
  });
  const alike = Math.max(1, ALIKE_SHARE * pairs);
  let sum = 0;
  for (let bin = 0, left = alike; bin < BINS && left > 0; left -= counts[bin++]) {
    sum += (Math.min(left, counts[bin]) * bin) / BINS_PER_GAP;
  }
  return sum / alike;
}
