import { countCells, EMPTY, type Cells } from './cells';

/** Counts cells by colour, reading only the rows that differ from those of its last call. */
export function runningCounts(): (cells: Cells, colorCount: number) => number[] {
  let counted: Cells = [];
  let counts: number[] = [];
  return (cells, colorCount) => {
    if (cells.length !== counted.length || colorCount !== counts.length) {
      counts = countCells(cells, colorCount);
    } else if (cells !== counted) {
      counts = counts.slice();
      cells.forEach((row, y) => {
        if (row === counted[y]) return;
        for (const cell of counted[y]) if (cell !== EMPTY) counts[cell]--;
        for (const cell of row) if (cell !== EMPTY) counts[cell]++;
      });
    }
    counted = cells;
    return counts;
  };
}
