import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import type { Crossing } from './crossings';
import type { Run } from './scan';

export interface Drawing {
  columns: number;
  /** Each cell's label before and after the strokes were drawn. */
  areas: Uint8Array;
  cells: Uint8Array;
  /** The crossing that drew each cell, if any did. */
  drawnBy: (Crossing | undefined)[];
}

/** A crossing much wider than its label's strokes is the chord of a small shape, such as a pupil. */
const MAX_TRIMMED_WIDTH_RATIO = 2;

function hasPriority(crossing: Crossing, other: Crossing | undefined): boolean {
  if (!other) return true;
  return crossing.isOutline === other.isOutline ? crossing.width > other.width : crossing.isOutline;
}

function drawCrossing({ cells, drawnBy }: Drawing, crossing: Crossing): void {
  const cell = crossing.line.origin + crossing.index * crossing.line.stride;
  if (!hasPriority(crossing, drawnBy[cell])) return;
  drawnBy[cell] = crossing;
  cells[cell] = crossing.label;
}

/** Keeps an outline one cell wide, by giving the cell at `index` the label of `side`. */
function trimCell({ cells, drawnBy }: Drawing, { line, label }: Crossing, index: number, side: Run): void {
  if (index < 0 || index >= line.length || side.to - side.from < 1) return;
  const cell = line.origin + index * line.stride;
  if (!drawnBy[cell] && cells[cell] === label) cells[cell] = side.label;
}

export function* drawStrokes(areas: Uint8Array, columns: number, strokes: Crossing[]): Work<Drawing> {
  const drawing: Drawing = {
    columns,
    areas,
    cells: areas.slice(),
    drawnBy: new Array(areas.length).fill(undefined),
  };
  yield* inSteps(strokes.length, 6, (i) => drawCrossing(drawing, strokes[i]));
  yield* inSteps(strokes.length, 10, (i) => {
    const stroke = strokes[i];
    if (!stroke.isOutline || stroke.width > MAX_TRIMMED_WIDTH_RATIO * stroke.strokeWidth) return;
    trimCell(drawing, stroke, stroke.index - 1, stroke.before);
    trimCell(drawing, stroke, stroke.index + 1, stroke.after);
  });
  return drawing;
}
