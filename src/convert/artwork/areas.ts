import type { Work } from '../../pattern/work';
import { getColorDistance } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import type { View } from '../picture/view';
import type { CenterLine } from './center-lines';
import { TRANSPARENT, type Labeller } from './labeller';
import { scanLine, STEPS_PER_PIXEL, type Run } from './scan';

/** Both are odd, so that one of a row's lines is its centre line. */
const LINES_PER_ROW = { largePattern: 3, smallPattern: 5 };
const MAX_SMALL_PATTERN_ROWS = 40;
const MAX_SIMILAR_DISTANCE = 60;
const HALF_COVERED = 0.5 - 1e-9;

/** For one cell, the labels found in it and the share of it that each covers. */
interface Coverage {
  labels: number[];
  shares: number[];
  total: number;
}

function addRun(row: Coverage[], { label, from, to }: Run, weight: number): void {
  if (label === TRANSPARENT) return;
  for (let x = Math.max(0, Math.floor(from)); x < to && x < row.length; x++) {
    const { labels, shares } = row[x];
    const share = (Math.min(to, x + 1) - Math.max(from, x)) * weight;
    const index = labels.indexOf(label);
    row[x].total += share;
    if (index >= 0) {
      shares[index] += share;
    } else {
      labels.push(label);
      shares.push(share);
    }
  }
}

/** Similar colours add to each other's score, so that two bands of a gradient together beat a third colour. */
function findDominantLabel({ labels, shares, total }: Coverage, colors: number[]): number {
  if (total < HALF_COVERED) return TRANSPARENT;
  if (labels.length === 1) return labels[0];
  let best = { label: TRANSPARENT, score: 0 };
  for (const label of labels) {
    let score = 0;
    for (let other = 0; other < labels.length; other++) {
      const distance = getColorDistance(colors[label], colors[labels[other]]);
      score += shares[other] * Math.max(0, 1 - distance / MAX_SIMILAR_DISTANCE);
    }
    if (score > best.score) best = { label, score };
  }
  return best.label;
}

/** Gives each cell the label that covers most of it. */
export function* fillAreas(
  view: View,
  getLabel: Labeller,
  centerLines: CenterLine[],
  colors: number[],
): Work<Uint8Array> {
  const { columns, rows, width } = view.frame;
  const lineCount = rows <= MAX_SMALL_PATTERN_ROWS ? LINES_PER_ROW.smallPattern : LINES_PER_ROW.largePattern;
  const cells = new Uint8Array(columns * rows);
  const lineCost = STEPS_PER_PIXEL * (Math.min(width, view.bitmap.width) + columns);
  for (let y = 0; y < rows; y++) {
    const row = Array.from({ length: columns }, (): Coverage => ({ labels: [], shares: [], total: 0 }));
    yield* inSteps(lineCount, lineCost, (line) => {
      const offset = (line + 0.5) / lineCount;
      const runs = offset === 0.5 ? centerLines[y].runs : scanLine(view, getLabel, 'x', y + offset);
      for (const run of runs) addRun(row, run, 1 / lineCount);
    });
    cells.set(
      row.map((coverage) => findDominantLabel(coverage, colors)),
      y * columns,
    );
  }
  return cells;
}
