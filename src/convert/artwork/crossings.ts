import type { Work } from '../../pattern/work';
import { colorGap, lumaOf } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import type { View } from '../picture/view';
import { CLEAR, type Labeller } from './labeller';
import { scan, type Run } from './scan';

/** A row or a column of cells: `length` of them, from index `origin`, `step` apart. */
interface Line {
  origin: number;
  step: number;
  length: number;
}

/** Where a stroke crosses the line through a row's or a column's centres. */
export interface Crossing {
  label: number;
  line: Line;
  /** Which of the line's cells holds the middle of the stroke. */
  index: number;
  /** In cells, along the line. */
  width: number;
  before: Run;
  after: Run;
  /** Outlines are darker than what they divide, and win over highlights and gaps. */
  isOutline: boolean;
}

/** Anything wider is an area. */
const MAX_WIDTH = 3.75;
const MIN_CONTRAST = 36;

function isDarker(label: number, side: Run, colors: number[]): boolean {
  return side.label === CLEAR || lumaOf(colors[label]) <= lumaOf(colors[side.label]) - MIN_CONTRAST;
}

function standsOut(label: number, side: Run, colors: number[]): boolean {
  return (
    label === CLEAR || side.label === CLEAR || colorGap(colors[label], colors[side.label]) >= MIN_CONTRAST
  );
}

function crossingsAlong(line: Line, runs: Run[], colors: number[]): Crossing[] {
  const crossings: Crossing[] = [];
  for (let i = 1; i < runs.length - 1; i++) {
    const { label, from, to } = runs[i];
    if (to - from >= MAX_WIDTH || from < 0 || to > line.length) continue;
    const before = runs[i - 1];
    const after = runs[i + 1];
    const isOutline = label !== CLEAR && isDarker(label, before, colors) && isDarker(label, after, colors);
    if (isOutline || (standsOut(label, before, colors) && standsOut(label, after, colors))) {
      crossings.push({
        label,
        line,
        index: Math.floor((from + to) / 2),
        width: to - from,
        before,
        after,
        isOutline,
      });
    }
  }
  return crossings;
}

/**
 * The cells nearest to where a curve crosses the lines through the cells' centres always join up, side to side
 * or corner to corner (grid-intersect quantisation, which font renderers call dropout control).
 */
export function* findCrossings(view: View, labelAt: Labeller, colors: number[]): Work<Crossing[]> {
  const { columns, rows } = view.frame;
  const crossings: Crossing[] = [];
  yield* inSteps(rows, 16 * view.bitmap.width, (y) => {
    const row = { origin: y * columns, step: 1, length: columns };
    crossings.push(...crossingsAlong(row, scan(view, labelAt, 'x', y + 0.5), colors));
  });
  yield* inSteps(columns, 16 * view.bitmap.height, (x) => {
    const column = { origin: x, step: columns, length: rows };
    crossings.push(...crossingsAlong(column, scan(view, labelAt, 'y', x + 0.5), colors));
  });
  return crossings;
}
