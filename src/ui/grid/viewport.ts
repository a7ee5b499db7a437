import { RULER } from '../../drawing/grid/rulers';
import type { Viewport } from '../../drawing/grid/scene';
import type { GridSize } from '../../pattern/cells';
import { centerOf, clamp, type Point, type Rect, type Size } from '../../pattern/geometry';
import type { Movement } from '../input/use-touches';

const MARGIN = 8;
const MAX_CELL_SIZE = 56;

/** Returns the canvas area that excludes the rulers. */
export function getContentRect({ width, height }: Size): Rect {
  'worklet';
  return {
    x: RULER.width,
    y: RULER.height,
    width: Math.max(1, width - RULER.width - MARGIN),
    height: Math.max(1, height - RULER.height - MARGIN),
  };
}

/** Returns the viewport that centres and fits `cells` in `window`. */
export function fitViewport(cells: Rect, window: Rect, maxCellSize = MAX_CELL_SIZE): Viewport {
  const cellSize = Math.min(maxCellSize, window.width / cells.width, window.height / cells.height);
  const [middle, target] = [centerOf(cells), centerOf(window)];
  return { x: target.x - middle.x * cellSize, y: target.y - middle.y * cellSize, cellSize };
}

/** Applies a pan and zoom, clamped to the grid's bounds and to the zoom range. */
export function moveViewport(
  view: Viewport,
  { from, to, factor }: Movement,
  grid: GridSize,
  window: Rect,
): Viewport {
  'worklet';
  const whole = Math.min(MAX_CELL_SIZE, window.width / grid.columns, window.height / grid.rows);
  const cellSize = clamp(view.cellSize * factor, { min: whole, max: MAX_CELL_SIZE });
  const scale = cellSize / view.cellSize;
  const clampOffset = (
    requestedOffset: number,
    cells: number,
    start: number,
    availableLength: number,
  ): number => {
    const freeSpace = availableLength - cells * cellSize;
    return freeSpace >= 0
      ? start + freeSpace / 2
      : clamp(requestedOffset, { min: start + freeSpace, max: start });
  };
  return {
    x: clampOffset(to.x - (from.x - view.x) * scale, grid.columns, window.x, window.width),
    y: clampOffset(to.y - (from.y - view.y) * scale, grid.rows, window.y, window.height),
    cellSize,
  };
}

export function clampViewport(view: Viewport, grid: GridSize, window: Rect): Viewport {
  return moveViewport(view, { from: view, to: view, factor: 1 }, grid, window);
}

/** Pans the minimum distance that makes `cells` visible, on each axis where they fit. */
export function scrollIntoView(view: Viewport, cells: Rect, window: Rect): Viewport {
  const clampOffset = (
    current: number,
    first: number,
    count: number,
    start: number,
    availableLength: number,
  ): number => {
    const min = start - first * view.cellSize;
    const max = min + availableLength - count * view.cellSize;
    return min > max ? current : clamp(current, { min, max });
  };
  return {
    ...view,
    x: clampOffset(view.x, cells.x, cells.width, window.x, window.width),
    y: clampOffset(view.y, cells.y, cells.height, window.y, window.height),
  };
}

export function getCellAt(view: Viewport, point: Point): Point {
  return {
    x: Math.floor((point.x - view.x) / view.cellSize),
    y: Math.floor((point.y - view.y) / view.cellSize),
  };
}
