import { countCells, EMPTY, type Cells } from './cells';
import { chartOf } from './chart';
import { BOTTOM_UP_VARIANTS } from './crafts';
import type { Point, Rect } from './geometry';
import type { Material } from './material';
import type { Pattern } from './pattern';
import { cachedByRow } from './row-cache';
import type { BuildPosition, GridState } from './template';

/** Something to place in one go: the filled cells of an area, or only those of one colour. */
export interface Task {
  area: Rect;
  color: number | null;
}

export interface Run extends Task {
  color: number;
}

export interface Progress {
  done: number;
  total: number;
}

const filledInRow = cachedByRow((row) => row.filter((cell) => cell !== EMPTY).length);
const tickedInRow = cachedByRow((row) => row.filter(Boolean).length);

export function progressOf({ cells, done }: GridState): Progress {
  const sum = (grid: Cells, countRow: (row: number[]) => number): number =>
    grid.reduce((total, row) => total + countRow(row), 0);
  return { done: sum(done, tickedInRow), total: sum(cells, filledInRow) };
}

export function isFinished({ done, total }: Progress): boolean {
  return total > 0 && done === total;
}

/** Rounded so that 0 means not started and 100 means finished. */
export function percentDone({ done, total }: Progress): number {
  return done === 0 ? 0 : Math.max(1, Math.floor((100 * done) / total));
}

function belongsTo({ color }: Task, cell: number): boolean {
  return color === null ? cell !== EMPTY : cell === color;
}

export function cellsOfTask(cells: Cells, task: Task): Point[] {
  const { area } = task;
  const points: Point[] = [];
  for (let y = area.y; y < area.y + area.height; y++) {
    for (let x = area.x; x < area.x + area.width; x++)
      if (belongsTo(task, cells[y][x])) points.push({ x, y });
  }
  return points;
}

export function countLeft(done: Cells, points: readonly Point[]): number {
  return points.reduce((left, { x, y }) => left + 1 - done[y][x], 0);
}

/** Returns the steps of `board`: its colours by descending count, or its non-empty rows in building order. */
export function getBuildSteps(
  pattern: Pick<Pattern, 'cells' | 'colors' | 'material'>,
  board: Rect,
  order: BuildPosition['order'],
): Task[] {
  const { cells, colors, material } = pattern;
  const { x, width } = board;
  if (order === 'color') {
    return chartOf(pattern, countCells(cells, colors.length, board)).map(({ index }) => ({
      area: board,
      color: index,
    }));
  }
  const rows = Array.from({ length: board.height }, (_, offset) => ({
    x,
    y: board.y + offset,
    width,
    height: 1,
  }));
  return sortForBuilding(rows, material)
    .filter(({ y }) => cells[y].slice(x, x + width).some((cell) => cell !== EMPTY))
    .map((area) => ({ area, color: null }));
}

/** Sorts `areas` left to right, and top to bottom unless the material is built from the ground up. */
export function sortForBuilding<Area extends Rect>(areas: readonly Area[], { variant }: Material): Area[] {
  const direction = BOTTOM_UP_VARIANTS.includes(variant) ? -1 : 1;
  return [...areas].sort((first, second) => direction * (first.y - second.y) || first.x - second.x);
}

/** A row from left to right as runs of one colour. Gaps are runs of `EMPTY`, except at the end. */
export function runsIn(cells: Cells, { x: left, y, width }: Rect): Run[] {
  const runs: Run[] = [];
  for (let x = left; x < left + width; x++) {
    const last = runs.at(-1);
    if (last?.color === cells[y][x]) last.area.width++;
    else runs.push({ color: cells[y][x], area: { x, y, width: 1, height: 1 } });
  }
  return runs.at(-1)?.color === EMPTY ? runs.slice(0, -1) : runs;
}
