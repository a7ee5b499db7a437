import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import type { Crossing } from './crossings';
import type { Drawing } from './draw-strokes';
import { SLIVER_WIDTH } from './thin-strokes';

/** A cell's surroundings, turned so that one rule serves all four directions. */
interface Outlook {
  /** Whether the cell so far ahead and to the side has this cell's label. */
  has: (ahead: number, aside: number) => boolean;
  /** The cell that far ahead, or -1 outside the pattern. */
  cellAt: (ahead: number, aside: number) => number;
}

const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

function outlooksFrom({ cells, columns }: Drawing, cell: number): Outlook[] {
  return DIRECTIONS.map((direction) => {
    const cellAt = (ahead: number, aside: number): number => {
      const x = (cell % columns) + ahead * direction.x - aside * direction.y;
      const at = (Math.floor(cell / columns) + ahead * direction.y + aside * direction.x) * columns + x;
      return x >= 0 && x < columns && at >= 0 && at < cells.length ? at : -1;
    };
    return { cellAt, has: (ahead, aside) => cells[cellAt(ahead, aside)] === cells[cell] };
  });
}

function isClearBehind({ has }: Outlook): boolean {
  return !has(-1, 0) && !has(0, -1) && !has(0, 1) && !has(-1, -1) && !has(-1, 1);
}

/** A lone cell beside a straight line or wall, or stepping out of it. */
function isBump(outlook: Outlook): boolean {
  const { has } = outlook;
  return has(1, -1) && has(1, 1) && has(1, -2) && has(1, 2) && isClearBehind(outlook);
}

/** A cell that only fills the corner of a step, which pixel artists call a double. Drawn corners stay. */
function isDouble({ has }: Outlook): boolean {
  const isStep = has(1, 0) && has(0, 1) && !has(1, 1) && !(has(2, 0) && has(0, 2));
  return isStep && !has(-1, 0) && !has(0, -1) && !has(-1, -1);
}

function tidyCell(drawing: Drawing, cell: number, { width, isOutline }: Crossing): void {
  const { cells, areas } = drawing;
  const outlooks = outlooksFrom(drawing, cell);
  if (width < SLIVER_WIDTH && outlooks.every(isClearBehind)) {
    cells[cell] = areas[cell];
    return;
  }
  if (!isOutline) return;
  const flaw = outlooks.find(
    (outlook) => outlook.cellAt(-1, 0) >= 0 && (isBump(outlook) || isDouble(outlook)),
  );
  if (!flaw) return;
  cells[flaw.cellAt(1, 0)] = cells[cell];
  cells[cell] = cells[flaw.cellAt(-1, 0)];
}

/** Cleans the strokes as a pixel artist would, without ever cutting one. */
export function* tidyStrokes(drawing: Drawing): Work<void> {
  const { cells, areas, drawnBy, columns } = drawing;
  // Of the two corners of a step, the one that the stroke barely touches goes first.
  for (const coversMost of [false, true]) {
    yield* inSteps(cells.length / columns, 60 * columns, (y) => {
      for (let cell = y * columns; cell < (y + 1) * columns; cell++) {
        const stroke = drawnBy[cell];
        if (stroke?.label !== cells[cell] || (areas[cell] === cells[cell]) !== coversMost) continue;
        tidyCell(drawing, cell, stroke);
      }
    });
  }
}
