import type { Rgb } from '../../pattern/color';
import { chromaOf, toLab, type Lab } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import type { Inks } from '../inks';
import { mapInBatches } from './batches';
import { getMeanColor, sumCellCounts, type ColorBin, type Histogram } from './histogram';
import {
  createMetricColor,
  getErrorScale,
  interpolateLab,
  type ErrorScale,
  type MetricColor,
} from './metric';
import { describeInks, getExcludedTraits, GREY_CHROMA, isSkinTone, TINTED, type Ink } from './rules';

/** The colour that the cells of one histogram bin are matched to, and the constraints on their inks. */
export interface Target {
  color: MetricColor;
  scale: ErrorScale;
  /** The bin's mean colour, before the shift towards the white or black ink. */
  source: Lab;
  cellCount: number;
  saliency: number;
  isSkin: boolean;
  /** The only ink allowed for pure white or pure black. */
  pinnedInk: Ink | null;
  excludedTraits: number;
}

/** A picture and a palette, prepared for matching. */
export interface MatchContext {
  targets: Target[];
  /** Per cell: an index into `targets`, or `EMPTY`. */
  targetIndices: Int32Array;
  palette: Ink[];
}

/** sRGB distances from pure white or black: a colour is pinned up to the first, and shifted up to the second. */
const MAX_PINNED_DISTANCE = 7;
const MAX_SHIFTED_DISTANCE = 28;

/** The fraction of grey cells from which a picture is greyscale. */
const GREYSCALE_FRACTION = 0.9;

/** The ink index for the nearer of pure white and pure black, and the sRGB Chebyshev distance from that extreme. */
function findNearestExtreme({ r, g, b }: Rgb, inks: Inks): { inkIndex: number | null; distance: number } {
  return g < 128
    ? { inkIndex: inks.black, distance: Math.max(r, g, b) }
    : { inkIndex: inks.white, distance: 255 - Math.min(r, g, b) };
}

/** Shifts a near-white or near-black towards `ink`. Otherwise dithering adds specks to cancel the ink's tint. */
function shiftTowardsInk(source: Lab, ink: Ink | null, distance: number): Lab {
  if (ink === null || distance >= MAX_SHIFTED_DISTANCE) return source;
  const fraction = (MAX_SHIFTED_DISTANCE - distance) / (MAX_SHIFTED_DISTANCE - MAX_PINNED_DISTANCE);
  return interpolateLab(source, ink.color, Math.min(1, fraction));
}

function createTarget(bin: ColorBin, inks: Inks, palette: readonly Ink[]): Target {
  const rgb = getMeanColor(bin);
  const source = toLab(rgb);
  const { inkIndex, distance } = findNearestExtreme(rgb, inks);
  const extremeInk = inkIndex === null ? null : palette[inkIndex];
  const color = createMetricColor(shiftTowardsInk(source, extremeInk, distance));
  return {
    color,
    scale: getErrorScale(color),
    source,
    cellCount: bin.cellCount,
    saliency: bin.saliency,
    isSkin: isSkinTone(source),
    pinnedInk: distance <= MAX_PINNED_DISTANCE ? extremeInk : null,
    excludedTraits: getExcludedTraits(source),
  };
}

export function* createMatchContext({ bins, binIndices }: Histogram, inks: Inks): Work<MatchContext> {
  const palette = describeInks(inks);
  yield 0;
  const targets = yield* mapInBatches(bins, 4, (bin) => createTarget(bin, inks, palette));
  const greys = targets.filter(({ source }) => chromaOf(source) <= GREY_CHROMA);
  if (sumCellCounts(greys) >= GREYSCALE_FRACTION * sumCellCounts(targets)) {
    for (const grey of greys) grey.excludedTraits = TINTED;
  }
  yield 1;
  return { targets, targetIndices: binIndices, palette };
}

/** The saliency per cell, about 1. */
export function getMeanSaliency({ saliency, cellCount }: Target): number {
  return saliency / cellCount;
}

/** A copy of `target` that is matched to `lab` instead. */
export function recolorTarget(target: Target, lab: Lab): Target {
  const color = createMetricColor(lab);
  return { ...target, color, scale: getErrorScale(color) };
}

/** The indices of the `count` targets with the most cells, in descending order of cell count. */
export function findLargestTargets(targets: readonly Target[], count: number): number[] {
  const largest: number[] = [];
  targets.forEach(({ cellCount }, index) => {
    let rank = largest.length;
    while (rank > 0 && targets[largest[rank - 1]].cellCount < cellCount) rank--;
    if (rank < count) largest.splice(rank, 0, index);
    if (largest.length > count) largest.pop();
  });
  return largest;
}
