import type { Range, Rect } from './geometry';

export const EMPTY = -1;

export const COLUMNS: Range = { min: 8, max: 128 };
export const ROWS: Range = { min: 1, max: 256 };

/** Rows of colour indices or `EMPTY`. An edit replaces only the rows it touches and shares the rest. */
export type Cells = number[][];

export interface GridSize {
  columns: number;
  rows: number;
}

export function sizeOf(cells: Cells): GridSize {
  return { columns: cells[0].length, rows: cells.length };
}

export function areaOf(cells: Cells): Rect {
  return { x: 0, y: 0, width: cells[0].length, height: cells.length };
}

export function filledCells({ columns, rows }: GridSize, value: number): Cells {
  return Array.from({ length: rows }, () => new Array<number>(columns).fill(value));
}

export function cellsFromFlat(flat: ArrayLike<number>, columns: number): Cells {
  const cells: Cells = [];
  for (let start = 0; start < flat.length; start += columns) {
    const row: number[] = [];
    for (let x = 0; x < columns; x++) row[x] = flat[start + x];
    cells.push(row);
  }
  return cells;
}

/** Cells of each colour, by colour index. */
export function countCells(cells: Cells, colorCount: number, area: Rect = areaOf(cells)): number[] {
  const counts = new Array<number>(colorCount).fill(0);
  const right = area.x + area.width;
  for (let y = area.y; y < area.y + area.height; y++) {
    const row = cells[y];
    for (let x = area.x; x < right; x++) if (row[x] !== EMPTY) counts[row[x]]++;
  }
  return counts;
}
