import type { Work } from '../../pattern/work';
import { getColorDistance, getLuma } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import type { CenterLine } from './center-lines';
import { TRANSPARENT } from './labeller';
import { measureRunWidths, type RunWidths } from './run-widths';
import type { Run } from './scan';

/** Where a thin stroke crosses the line through a row's or a column's centres. */
export interface Crossing {
  label: number;
  line: CenterLine;
  /** Which of the line's cells holds the middle of the stroke. */
  index: number;
  /** In cells, along the line. */
  width: number;
  /** The typical width of this label's strokes, in cells. */
  strokeWidth: number;
  before: Run;
  after: Run;
  /** A drawn line, which has priority over highlights and over the gaps between lines. */
  isOutline: boolean;
}

/** A crossing narrower than this, in cells, may be only noise or the tip of a wedge. */
export const MIN_RELIABLE_WIDTH = 0.35;
/** Strokes narrower than this are drawn one cell wide, even where they are crossed at a slant. */
const MAX_THIN_STROKE_WIDTH = 1.3;
const MAX_SLANT_FACTOR = 1.5;
const MIN_CONTRAST = 36;
/** Low enough for black beside pure blue. */
const MIN_LUMA_DIFFERENCE = 20;
/** A label is drawn on top of one whose median run is this many times as wide. */
const BACKGROUND_WIDTH_RATIO = 1.5;

interface Labels {
  colors: number[];
  widths: RunWidths[];
}

function hasContrast(label: number, side: number, colors: number[]): boolean {
  return (
    label === TRANSPARENT ||
    side === TRANSPARENT ||
    getColorDistance(colors[label], colors[side]) >= MIN_CONTRAST
  );
}

function isDrawnOn(label: number, background: number, widths: RunWidths[]): boolean {
  return BACKGROUND_WIDTH_RATIO * widths[label].median < widths[background].median;
}

function isDarkLineBeside(label: number, side: number, { colors, widths }: Labels): boolean {
  if (side === TRANSPARENT) return true;
  const isDarker = getLuma(colors[label]) <= getLuma(colors[side]) - MIN_LUMA_DIFFERENCE;
  const isBackground = widths[label].median > MAX_THIN_STROKE_WIDTH && isDrawnOn(side, label, widths);
  return isDarker && !isBackground;
}

function isOutlineRun(before: Run, { label, from, to }: Run, after: Run, labels: Labels): boolean {
  if (label === TRANSPARENT) return false;
  if (isDarkLineBeside(label, before.label, labels) && isDarkLineBeside(label, after.label, labels))
    return true;
  const sideWidth = Math.min(before.to - before.from, after.to - after.from);
  return (
    before.label === after.label && to - from < sideWidth && isDrawnOn(label, before.label, labels.widths)
  );
}

/** The label's stroke width decides, not the run's own, so that a line keeps one weight along its length. */
function getMaxCrossingWidth(strokeWidth: number): number {
  return strokeWidth < MAX_THIN_STROKE_WIDTH ? MAX_SLANT_FACTOR * Math.max(1, strokeWidth) : 1;
}

function addCrossings(crossings: Crossing[], line: CenterLine, labels: Labels): void {
  const { runs } = line;
  for (let i = 1; i < runs.length - 1; i++) {
    const { label, from, to } = runs[i];
    const width = to - from;
    const strokeWidth = labels.widths[label].stroke;
    if (width >= getMaxCrossingWidth(strokeWidth) || from < 0 || to > line.length) continue;
    const before = runs[i - 1];
    const after = runs[i + 1];
    if (!hasContrast(label, before.label, labels.colors) || !hasContrast(label, after.label, labels.colors))
      continue;
    const isOutline = isOutlineRun(before, runs[i], after, labels);
    if (!isOutline && width < MIN_RELIABLE_WIDTH) continue;
    crossings.push({
      label,
      line,
      index: Math.floor((from + to) / 2),
      width,
      strokeWidth,
      before,
      after,
      isOutline,
    });
  }
}

/**
 * The cells nearest to where a curve crosses the lines through the cells' centres are always 8-connected
 * (grid-intersect quantisation, which font renderers call dropout control).
 */
export function* findCrossings(lines: CenterLine[], colors: number[]): Work<Crossing[]> {
  const labels = { colors, widths: yield* measureRunWidths(lines) };
  const crossings: Crossing[] = [];
  yield* inSteps(lines.length, 24 * lines.length, (index) => addCrossings(crossings, lines[index], labels));
  return crossings;
}
