import { areaOf, type Cells } from '../cells';
import type { Rgb } from '../color';
import { contains, type Point } from '../geometry';
import type { GridState } from '../template';
import { connectPieces } from './loose-pieces';
import { addOutline } from './outline';
import { paint, repaint } from './paint';
import { removeColor } from './recolor';
import { flatten, pointAt, regionFrom } from './regions';

export type Edit =
  | { kind: 'paint'; points: Point[]; color: number }
  | { kind: 'fill'; at: Point; color: number }
  | { kind: 'replace'; color: number; replacement: number }
  | { kind: 'remove'; color: number }
  | { kind: 'outline'; color: number }
  | { kind: 'mirror' }
  | { kind: 'connect' };

function fillRegion(cells: Cells, start: Point, color: number): Cells {
  if (!contains(areaOf(cells), start)) return cells;
  const grid = flatten(cells);
  const startIndex = start.y * grid.columns + start.x;
  const region = regionFrom(grid, startIndex, (value) => value === grid.values[startIndex]);
  const points = region.map((index) => pointAt(grid, index));
  return paint(cells, points, color);
}

/** A changed cell has to be made again, so it loses its tick. */
function withCells(before: GridState, cells: Cells): GridState {
  const changed: Point[] = [];
  cells.forEach((row, y) => {
    if (row === before.cells[y]) return;
    row.forEach((cell, x) => {
      if (before.done[y][x] && cell !== before.cells[y][x]) changed.push({ x, y });
    });
  });
  return { cells, done: paint(before.done, changed, 0) };
}

/** Ticks move with their cells, as they do when the work is turned over. */
function mirrorGrid(before: GridState): GridState {
  const reverseRows = (grid: Cells): Cells => repaint(grid, (_, x, y) => grid[y][grid[y].length - 1 - x]);
  const cells = reverseRows(before.cells);
  return { cells, done: cells === before.cells ? before.done : reverseRows(before.done) };
}

/** The result's `cells` is the very same array when the edit changes nothing. */
export function applyEdit(before: GridState, colors: readonly Rgb[], edit: Edit): GridState {
  const { cells } = before;
  switch (edit.kind) {
    case 'paint':
      return withCells(before, paint(cells, edit.points, edit.color));
    case 'fill':
      return withCells(before, fillRegion(cells, edit.at, edit.color));
    case 'replace':
      return withCells(
        before,
        repaint(cells, (cell) => (cell === edit.color ? edit.replacement : cell)),
      );
    case 'remove':
      return withCells(before, removeColor(cells, colors, edit.color));
    case 'mirror':
      return mirrorGrid(before);
    case 'connect':
      return withCells(before, connectPieces(cells));
    case 'outline':
      return addOutline(before, edit.color);
  }
}
