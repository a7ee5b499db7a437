import { COLUMNS, EMPTY, filledCells, ROWS, sizeOf, type Cells } from '../cells';
import type { GridState } from '../template';
import { repaint } from './paint';

function isFilled(cell: number | undefined): boolean {
  return cell !== undefined && cell !== EMPTY;
}

/** Adds a row or column on each side that the subject touches, as far as the size limits allow. */
function withRoomForOutline({ cells, done }: GridState): GridState {
  const { columns, rows } = sizeOf(cells);
  const left = Number(columns < COLUMNS.max && cells.some((row) => isFilled(row[0])));
  const right = Number(columns + left < COLUMNS.max && cells.some((row) => isFilled(row[columns - 1])));
  const top = Number(rows < ROWS.max && cells[0].some(isFilled));
  const bottom = Number(rows + top < ROWS.max && cells[rows - 1].some(isFilled));
  if (left + right + top + bottom === 0) return { cells, done };
  const size = { columns: columns + left + right, rows: rows + top + bottom };
  const padded = (grid: Cells, blank: number): Cells =>
    repaint(filledCells(size, blank), (_, x, y) => grid[y - top]?.[x - left] ?? blank);
  return { cells: padded(cells, EMPTY), done: padded(done, 0) };
}

export function addOutline(handiwork: GridState, color: number): GridState {
  const { cells, done } = withRoomForOutline(handiwork);
  const touchesSubject = (x: number, y: number): boolean =>
    isFilled(cells[y][x - 1]) ||
    isFilled(cells[y][x + 1]) ||
    isFilled(cells[y - 1]?.[x]) ||
    isFilled(cells[y + 1]?.[x]);
  return {
    done,
    cells: repaint(cells, (cell, x, y) => (cell === EMPTY && touchesSubject(x, y) ? color : cell)),
  };
}
