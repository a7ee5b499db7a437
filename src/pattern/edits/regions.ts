import type { Cells } from '../cells';
import type { Point } from '../geometry';

/** Cells addressed by one number, `y * columns + x`, for walks over a whole grid. */
export interface FlatGrid {
  columns: number;
  values: Int16Array;
}

export function flatten(cells: Cells): FlatGrid {
  const columns = cells[0].length;
  const values = new Int16Array(columns * cells.length);
  cells.forEach((row, y) => values.set(row, y * columns));
  return { columns, values };
}

export function pointAt({ columns }: FlatGrid, place: number): Point {
  return { x: place % columns, y: Math.floor(place / columns) };
}

export function forEachSide(
  { columns, values }: FlatGrid,
  place: number,
  visit: (side: number) => void,
): void {
  const x = place % columns;
  if (x > 0) visit(place - 1);
  if (x < columns - 1) visit(place + 1);
  if (place >= columns) visit(place - columns);
  if (place + columns < values.length) visit(place + columns);
}

/** The cells joined to `start` side by side whose values pass `belongs`. Marks them in `seen`. */
export function regionFrom(
  grid: FlatGrid,
  start: number,
  belongs: (value: number) => boolean,
  seen = new Uint8Array(grid.values.length),
): number[] {
  const region = [start];
  seen[start] = 1;
  const join = (side: number): void => {
    if (seen[side] || !belongs(grid.values[side])) return;
    seen[side] = 1;
    region.push(side);
  };
  for (const place of region) forEachSide(grid, place, join);
  return region;
}

/** The values of the up to eight cells around one. */
export function neighborsOf(cells: Cells, x: number, y: number): number[] {
  const around = (row: number[] | undefined): number[] => row?.slice(Math.max(0, x - 1), x + 2) ?? [];
  const beside = [cells[y][x - 1], cells[y][x + 1]].filter((cell) => cell !== undefined);
  return beside.concat(around(cells[y - 1]), around(cells[y + 1]));
}
