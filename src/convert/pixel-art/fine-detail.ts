import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { getColorDistance } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';

const MIN_DETAILED_LINES = 3;
const MIN_CORNER_SHARE = 0.2;

/** Counts the rows or columns that have an edge on both sides. */
function countDetailedLines(hasEdge: Uint8Array): number {
  return hasEdge.filter((edge, line) => edge && hasEdge[line + 1]).length;
}

/** A flag or a logo of rectangles fits a grid too, but has few details one pixel wide and few corners. */
export function* hasFineDetail({ width, height, words }: Bitmap, minEdgeDistance: number): Work<boolean> {
  const edgeAfterColumn = new Uint8Array(width);
  const edgeAfterRow = new Uint8Array(height);
  const isEdge = (a: number, b: number): boolean => getColorDistance(words[a], words[b]) > minEdgeDistance;
  let edgeCount = 0;
  let cornerCount = 0;
  yield* inSteps(height - 1, 10 * width, (y) => {
    for (let x = 0, index = y * width; x < width - 1; x++, index++) {
      const hasVerticalEdge = isEdge(index, index + 1) || isEdge(index + width, index + width + 1);
      const hasHorizontalEdge = isEdge(index, index + width) || isEdge(index + 1, index + width + 1);
      if (hasVerticalEdge) edgeAfterColumn[x] = 1;
      if (hasHorizontalEdge) edgeAfterRow[y] = 1;
      if (hasVerticalEdge || hasHorizontalEdge) edgeCount++;
      if (hasVerticalEdge && hasHorizontalEdge) cornerCount++;
    }
  });
  const lineCount = Math.min(countDetailedLines(edgeAfterColumn), countDetailedLines(edgeAfterRow));
  return lineCount >= MIN_DETAILED_LINES && cornerCount >= MIN_CORNER_SHARE * edgeCount;
}
