import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import type { Crossing } from './crossings';

/** Narrower than this, in cells, a crossing may be only noise or the tip of a wedge. */
export const SLIVER_WIDTH = 0.35;
/** A pen finer than this draws one cell wide, even where it is crossed at a slant. */
const FINE_PEN = 1.3;
const MAX_SLANT = 1.5;
/** Most crossings are slanted, so the pen's own width lies among the narrowest. */
const PEN_QUANTILE = 0.25;
const BINS_PER_CELL = 32;

function penWidth(counts: number[]): number {
  let left = PEN_QUANTILE * counts.reduce((sum, count) => sum + count);
  return (counts.findIndex((count = 0) => (left -= count) <= 0) + 0.5) / BINS_PER_CELL;
}

function isThin({ width, isOutline, before, after }: Crossing, pen: number): boolean {
  const isHairline = before.label === after.label && pen < SLIVER_WIDTH;
  if (width < SLIVER_WIDTH) return isOutline || isHairline;
  return width < (pen < FINE_PEN ? MAX_SLANT * Math.max(1, pen) : 1);
}

/** The crossings to draw one cell wide. Each colour's pen decides, so that a line does not waver in weight. */
export function* thinStrokes(crossings: Crossing[]): Work<Crossing[]> {
  const widths: number[][] = [];
  yield* inSteps(crossings.length, 4, (index) => {
    const { label, width } = crossings[index];
    const counts = (widths[label] ??= []);
    const bin = Math.floor(width * BINS_PER_CELL);
    counts[bin] = (counts[bin] ?? 0) + 1;
  });
  const pens = widths.map(penWidth);
  const thin: Crossing[] = [];
  yield* inSteps(crossings.length, 4, (index) => {
    if (isThin(crossings[index], pens[crossings[index].label])) thin.push(crossings[index]);
  });
  return thin;
}
