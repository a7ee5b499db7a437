import type { Work } from '../../pattern/work';
import { colorGap } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import type { View } from '../picture/view';
import { CLEAR, type Labeller } from './labeller';
import { scan, type Run } from './scan';

const LINES_PER_CELL = { few: 3, many: 5 };
const MAX_ROWS_FOR_MANY = 40;
const KINDRED_GAP = 60;
const HALF_COVERED = 0.5 - 1e-9;

/** For one cell, the labels found in it and how much of it each covers. */
interface Cover {
  labels: number[];
  shares: number[];
}

function addRun(covers: Cover[], { label, from, to }: Run, weight: number): void {
  if (label === CLEAR) return;
  for (let x = Math.max(0, Math.floor(from)); x < to && x < covers.length; x++) {
    const { labels, shares } = covers[x];
    const share = ((to < x + 1 ? to : x + 1) - (from > x ? from : x)) * weight;
    const index = labels.indexOf(label);
    if (index < 0) shares[labels.push(label) - 1] = share;
    else shares[index] += share;
  }
}

/** Kindred colours support each other, so that two bands of a gradient outvote a third colour together. */
function winner({ labels, shares }: Cover, colors: number[]): number {
  if (shares.reduce((sum, share) => sum + share, 0) < HALF_COVERED) return CLEAR;
  if (labels.length === 1) return labels[0];
  const kinship = (a: number, b: number): number =>
    Math.max(0, 1 - colorGap(colors[a], colors[b]) / KINDRED_GAP);
  const support = labels.map((label) =>
    labels.reduce((sum, other, i) => sum + shares[i] * kinship(label, other), 0),
  );
  return labels[support.indexOf(Math.max(...support))];
}

/** Gives each cell the label that covers most of it. */
export function* fillAreas(view: View, labelAt: Labeller, colors: number[]): Work<Uint8Array> {
  const { columns, rows, width } = view.frame;
  const lines = rows <= MAX_ROWS_FOR_MANY ? LINES_PER_CELL.many : LINES_PER_CELL.few;
  const cells = new Uint8Array(columns * rows);
  let covers: Cover[] = [];
  yield* inSteps(rows * lines, 16 * (Math.min(width, view.bitmap.width) + columns), (line) => {
    if (line % lines === 0) covers = Array.from({ length: columns }, () => ({ labels: [], shares: [] }));
    for (const run of scan(view, labelAt, 'x', (line + 0.5) / lines)) addRun(covers, run, 1 / lines);
    if (line % lines < lines - 1) return;
    const winners = covers.map((cover) => winner(cover, colors));
    cells.set(winners, Math.floor(line / lines) * columns);
  });
  return cells;
}
