import type { Cells } from '../cells';
import type { Point } from '../geometry';

/** Sets the given cells. Returns `cells` itself when nothing changes, and ignores points outside the grid. */
export function paint(cells: Cells, points: readonly Point[], value: number): Cells {
  let painted = cells;
  for (const { x, y } of points) {
    const current: number | undefined = painted[y]?.[x];
    if (current === undefined || current === value) continue;
    if (painted === cells) painted = cells.slice();
    if (painted[y] === cells[y]) painted[y] = cells[y].slice();
    painted[y][x] = value;
  }
  return painted;
}

/** Maps every cell, sharing the rows that stay the same. */
export function repaint(cells: Cells, valueAt: (cell: number, x: number, y: number) => number): Cells {
  const painted = cells.map((row, y) => {
    const next = row.map((cell, x) => valueAt(cell, x, y));
    return next.every((cell, x) => cell === row[x]) ? row : next;
  });
  return painted.every((row, y) => row === cells[y]) ? cells : painted;
}

/** The cells from one pointer sample to the next, so that a quick stroke has no gaps. */
export function lineBetween(from: Point, to: Point): Point[] {
  const steps = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y), 1);
  return Array.from({ length: steps + 1 }, (_, step) => ({
    x: Math.round(from.x + ((to.x - from.x) * step) / steps),
    y: Math.round(from.y + ((to.y - from.y) * step) / steps),
  }));
}
