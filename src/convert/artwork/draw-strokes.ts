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

function outranks(crossing: Crossing, other: Crossing | undefined): boolean {
  if (!other) return true;
  return crossing.isOutline === other.isOutline ? crossing.width > other.width : crossing.isOutline;
}

function draw({ cells, drawnBy }: Drawing, crossing: Crossing): void {
  const cell = crossing.line.origin + crossing.index * crossing.line.step;
  if (!outranks(crossing, drawnBy[cell])) return;
  drawnBy[cell] = crossing;
  cells[cell] = crossing.label;
}

/** Hands a cell that an outline spilt into back to the area beside it. */
function trim({ cells, drawnBy }: Drawing, { line, label }: Crossing, index: number, side: Run): void {
  if (index < 0 || index >= line.length || side.to - side.from < 1) return;
  const cell = line.origin + index * line.step;
  if (!drawnBy[cell] && cells[cell] === label) cells[cell] = side.label;
}

export function* drawStrokes(areas: Uint8Array, columns: number, strokes: Crossing[]): Work<Drawing> {
  const drawing: Drawing = {
    columns,
    areas,
    cells: areas.slice(),
    drawnBy: new Array(areas.length).fill(undefined),
  };
  yield* inSteps(strokes.length, 6, (i) => draw(drawing, strokes[i]));
  yield* inSteps(strokes.length, 10, (i) => {
    const stroke = strokes[i];
    if (!stroke.isOutline) return;
    trim(drawing, stroke, stroke.index - 1, stroke.before);
    trim(drawing, stroke, stroke.index + 1, stroke.after);
  });
  return drawing;
}
