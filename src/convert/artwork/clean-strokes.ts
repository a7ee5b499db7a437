import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import { MIN_RELIABLE_WIDTH, type Crossing } from './crossings';
import type { Drawing } from './draw-strokes';

/** A cell's neighbours, rotated so that one rule serves all four directions. */
interface Neighborhood {
  /** Whether the cell at this offset has this cell's label. */
  hasLabel: (forward: number, sideways: number) => boolean;
  /** The index of the cell at this offset, or -1 outside the pattern. */
  getCellIndex: (forward: number, sideways: number) => number;
}

const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

function getNeighborhoods({ cells, columns }: Drawing, cell: number): Neighborhood[] {
  return DIRECTIONS.map((direction) => {
    const getCellIndex = (forward: number, sideways: number): number => {
      const x = (cell % columns) + forward * direction.x - sideways * direction.y;
      const index =
        (Math.floor(cell / columns) + forward * direction.y + sideways * direction.x) * columns + x;
      return x >= 0 && x < columns && index >= 0 && index < cells.length ? index : -1;
    };
    return {
      getCellIndex,
      hasLabel: (forward, sideways) => cells[getCellIndex(forward, sideways)] === cells[cell],
    };
  });
}

function isClearBehind({ hasLabel }: Neighborhood): boolean {
  return !hasLabel(-1, 0) && !hasLabel(0, -1) && !hasLabel(0, 1) && !hasLabel(-1, -1) && !hasLabel(-1, 1);
}

/** A lone cell beside a straight line or wall, or stepping out of it. */
function isBump(neighborhood: Neighborhood): boolean {
  const { hasLabel } = neighborhood;
  return (
    hasLabel(1, -1) && hasLabel(1, 1) && hasLabel(1, -2) && hasLabel(1, 2) && isClearBehind(neighborhood)
  );
}

/** A cell that only fills the corner of a step, which pixel artists call a double. Drawn corners stay. */
function isDoubledCorner({ hasLabel }: Neighborhood): boolean {
  const isStep = hasLabel(1, 0) && hasLabel(0, 1) && !hasLabel(1, 1) && !(hasLabel(2, 0) && hasLabel(0, 2));
  return isStep && !hasLabel(-1, 0) && !hasLabel(0, -1) && !hasLabel(-1, -1);
}

function cleanCell(drawing: Drawing, cell: number, { width, isOutline }: Crossing): void {
  const { cells, areas } = drawing;
  const neighborhoods = getNeighborhoods(drawing, cell);
  if (width < MIN_RELIABLE_WIDTH && neighborhoods.every(isClearBehind)) {
    cells[cell] = areas[cell];
    return;
  }
  if (!isOutline) return;
  const match = neighborhoods.find(
    (neighborhood) =>
      neighborhood.getCellIndex(-1, 0) >= 0 && (isBump(neighborhood) || isDoubledCorner(neighborhood)),
  );
  if (!match) return;
  cells[match.getCellIndex(1, 0)] = cells[cell];
  cells[cell] = cells[match.getCellIndex(-1, 0)];
}

/** Removes isolated cells, bumps and doubled corners without disconnecting a stroke. */
export function* cleanStrokes(drawing: Drawing): Work<void> {
  const { cells, areas, drawnBy, columns } = drawing;
  // Of the two corners of a step, the one that the stroke barely touches goes first.
  for (const coversMost of [false, true]) {
    yield* inSteps(cells.length / columns, 150 * columns, (y) => {
      for (let cell = y * columns; cell < (y + 1) * columns; cell++) {
        const stroke = drawnBy[cell];
        if (stroke?.label !== cells[cell] || (areas[cell] === cells[cell]) !== coversMost) continue;
        cleanCell(drawing, cell, stroke);
      }
    });
  }
}
