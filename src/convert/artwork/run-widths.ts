import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import type { CenterLine } from './center-lines';

/** The widths of one label's runs, in cells. */
export interface RunWidths {
  median: number;
  /** The width of the lines drawn in this colour. */
  stroke: number;
}

/** A run at least this wide, in cells, belongs to an area. */
export const MIN_AREA_WIDTH = 3.75;
const BINS_PER_CELL = 32;
const AREA_BIN = MIN_AREA_WIDTH * BINS_PER_CELL;
/** Most strokes are crossed at a slant, so their true width lies among the narrowest runs. */
const STROKE_QUANTILE = 0.25;

function getWidthQuantile(histogram: Int32Array, quantile: number): number {
  let remaining = quantile * histogram.reduce((sum, count) => sum + count);
  let bin = 0;
  while (remaining > histogram[bin]) remaining -= histogram[bin++];
  return (bin + 0.5) / BINS_PER_CELL;
}

/** Indexed by label, for every label that occurs in `lines`. */
export function* measureRunWidths(lines: CenterLine[]): Work<RunWidths[]> {
  const histograms: Int32Array[] = [];
  yield* inSteps(lines.length, 8 * lines.length, (index) => {
    for (const { label, from, to } of lines[index].runs) {
      histograms[label] ??= new Int32Array(AREA_BIN + 1);
      histograms[label][Math.min(AREA_BIN, Math.floor((to - from) * BINS_PER_CELL))]++;
    }
  });
  return histograms.map((histogram) => ({
    median: getWidthQuantile(histogram, 0.5),
    stroke: getWidthQuantile(histogram.subarray(0, AREA_BIN), STROKE_QUANTILE),
  }));
}
