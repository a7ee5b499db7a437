import { EMPTY } from '../../pattern/cells';

/** Whether any of the eight neighbours of `index` has the ink. A cell without one is isolated. */
export function hasNeighborWithInk(
  inkIndices: Int16Array,
  stride: number,
  index: number,
  inkIndex: number,
): boolean {
  const above = index - stride;
  const below = index + stride;
  return (
    inkIndices[index - 1] === inkIndex ||
    inkIndices[above] === inkIndex ||
    inkIndices[above - 1] === inkIndex ||
    inkIndices[above + 1] === inkIndex ||
    inkIndices[index + 1] === inkIndex ||
    inkIndices[below] === inkIndex ||
    inkIndices[below - 1] === inkIndex ||
    inkIndices[below + 1] === inkIndex
  );
}

/** The number of cells, among `index` and its neighbours, that are isolated unless `index` connects them with the ink. */
export function countConnectedCells(
  inkIndices: Int16Array,
  stride: number,
  index: number,
  inkIndex: number,
): number {
  if (!hasNeighborWithInk(inkIndices, stride, index, inkIndex)) return 0;
  const currentInkIndex = inkIndices[index];
  inkIndices[index] = EMPTY;
  let count = 1;
  for (let rowCenter = index - stride; rowCenter <= index + stride; rowCenter += stride) {
    for (let neighbor = rowCenter - 1; neighbor <= rowCenter + 1; neighbor++) {
      if (inkIndices[neighbor] === inkIndex && !hasNeighborWithInk(inkIndices, stride, neighbor, inkIndex))
        count++;
    }
  }
  inkIndices[index] = currentInkIndex;
  return count;
}
