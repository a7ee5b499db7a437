import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { CLEAR_GAP, colorGap } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';

const MIN_DETAILED_LINES = 3;
const MIN_CORNER_SHARE = 0.2;

/** Counts the rows or columns that have an edge on both sides. */
function detailedLines(hasEdge: Uint8Array): number {
  return hasEdge.filter((edge, line) => edge && hasEdge[line + 1]).length;
}

/** A flag or a logo of rectangles can sit on a grid too, but has few details one pixel wide and few corners. */
export function* hasFineDetail({ width, height, words }: Bitmap): Work<boolean> {
  const afterColumn = new Uint8Array(width);
  const afterRow = new Uint8Array(height);
  const differ = (a: number, b: number): boolean => colorGap(words[a], words[b]) > CLEAR_GAP;
  let edges = 0;
  let corners = 0;
  yield* inSteps(height - 1, 10 * width, (y) => {
    for (let x = 0, at = y * width; x < width - 1; x++, at++) {
      const isUpright = differ(at, at + 1) || differ(at + width, at + width + 1);
      const isLevel = differ(at, at + width) || differ(at + 1, at + width + 1);
      if (isUpright) afterColumn[x] = 1;
      if (isLevel) afterRow[y] = 1;
      if (isUpright || isLevel) edges++;
      if (isUpright && isLevel) corners++;
    }
  });
  const lines = Math.min(detailedLines(afterColumn), detailedLines(afterRow));
  return lines >= MIN_DETAILED_LINES && corners >= MIN_CORNER_SHARE * edges;
}
