import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { CLEAR_GAP, colorGap } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';

/** The longest stretch of `count` lines, `across` apart, none of which is one plain colour. */
function* longestBand(
  words: Int32Array,
  origin: number,
  across: number,
  count: number,
  along: number,
  length: number,
): Work<{ start: number; size: number }> {
  let best = { start: 0, size: 0 };
  let start = 0;
  yield* inSteps(count, 2 * length, (line) => {
    const first = origin + line * across;
    let plain = 1;
    while (plain < length && colorGap(words[first], words[first + plain * along]) <= CLEAR_GAP) plain++;
    if (plain >= length) start = line + 1;
    else if (line + 1 - start > best.size) best = { start, size: line + 1 - start };
  });
  return best;
}

/** In a screenshot, the largest thing that plain rows and columns set apart from bars and captions. */
export function* largestBlock({ width, height, words }: Bitmap): Work<Rect> {
  const rows = yield* longestBand(words, 0, width, height, 1, width);
  const columns = yield* longestBand(words, rows.start * width, 1, width, width, rows.size);
  return { x: columns.start, y: rows.start, width: columns.size, height: rows.size };
}
