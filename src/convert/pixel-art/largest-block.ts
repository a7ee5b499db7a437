import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { MAX_NOISE_DISTANCE, getColorDistance } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';

/** The longest run of non-uniform lines among `count` lines that are `lineStride` apart. */
function* findLongestBand(
  words: Int32Array,
  origin: number,
  lineStride: number,
  count: number,
  pixelStride: number,
  length: number,
): Work<{ start: number; size: number }> {
  let best = { start: 0, size: 0 };
  let start = 0;
  yield* inSteps(count, 2 * length, (line) => {
    const first = origin + line * lineStride;
    let uniformLength = 1;
    while (
      uniformLength < length &&
      getColorDistance(words[first], words[first + uniformLength * pixelStride]) <= MAX_NOISE_DISTANCE
    )
      uniformLength++;
    if (uniformLength >= length) start = line + 1;
    else if (line + 1 - start > best.size) best = { start, size: line + 1 - start };
  });
  return best;
}

/** In a screenshot, the largest rectangle that uniform rows and columns separate from toolbars and captions. */
export function* findLargestBlock({ width, height, words }: Bitmap): Work<Rect> {
  const rows = yield* findLongestBand(words, 0, width, height, 1, width);
  const columns = yield* findLongestBand(words, rows.start * width, 1, width, width, rows.size);
  return { x: columns.start, y: rows.start, width: columns.size, height: rows.size };
}
