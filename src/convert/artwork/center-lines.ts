import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import type { View } from '../picture/view';
import type { Labeller } from './labeller';
import { scanLine, STEPS_PER_PIXEL, type Run } from './scan';

/** A row or a column of `length` cells, `stride` apart from index `origin`, and the runs through their centres. */
export interface CenterLine {
  origin: number;
  stride: number;
  length: number;
  runs: Run[];
}

/** The rows from the top, then the columns from the left. */
export function* scanCenterLines(view: View, getLabel: Labeller): Work<CenterLine[]> {
  const { columns, rows } = view.frame;
  const lines: CenterLine[] = [];
  yield* inSteps(rows, STEPS_PER_PIXEL * view.bitmap.width, (y) => {
    lines.push({
      origin: y * columns,
      stride: 1,
      length: columns,
      runs: scanLine(view, getLabel, 'x', y + 0.5),
    });
  });
  yield* inSteps(columns, STEPS_PER_PIXEL * view.bitmap.height, (x) => {
    lines.push({ origin: x, stride: columns, length: rows, runs: scanLine(view, getLabel, 'y', x + 0.5) });
  });
  return lines;
}
