import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { mapInBatches, runInBatches } from './batches';
import { createMetricColor, getSquaredDifference } from './metric';
import type { Ink } from './rules';
import type { MatchContext } from './targets';

/** A visible difference between one target and another, which their inks should preserve. */
export interface Contrast {
  /** The other target's position in `mainIndices`. */
  otherRank: number;
  /** This target's lightness minus the other's. */
  lightnessDifference: number;
  /** The loss when both targets get the same ink. */
  mergeLoss: number;
}

/** A contrast's weight rises from 0 at this colour difference to 1 at twice this. */
const MIN_VISIBLE_DIFFERENCE = 2;
const MIN_VISIBLE_LIGHTNESS = 2;
/** The extra colour difference that the smaller of two targets accepts in order to stay distinct. */
const ADJACENT_TOLERANCE = 14;
const NON_ADJACENT_TOLERANCE = 7;
/** Reversing the lightness order costs this multiple of `mergeLoss`. */
const REVERSAL_FACTOR = 3;
/** The fraction of a lightness difference that the inks must preserve to incur no loss. */
const MIN_PRESERVED_FRACTION = 0.4;
/** More targets than this indicate gradients, so each contrast is weighted less. */
const MAX_FULL_WEIGHT_TARGET_COUNT = 20;

/** Sublinear in `cellCount`, so that large areas do not override small highlights. */
export function getAreaWeight(cellCount: number): number {
  return Math.sqrt(cellCount);
}

/** For each target in `mainIndices`, its contrasts with the others. */
export function* findContrasts(
  { targets, targetIndices }: MatchContext,
  width: number,
  mainIndices: readonly number[],
): Work<Contrast[][]> {
  const getPairKey = (first: number, second: number): number =>
    first < second ? first * targets.length + second : second * targets.length + first;
  const adjacentPairs = new Set<number>();
  const addPair = (first: number, second: number): void => {
    if (first !== second && first !== EMPTY && second !== EMPTY) adjacentPairs.add(getPairKey(first, second));
  };
  yield* runInBatches(targetIndices.length, 1, (cell) => {
    if (cell % width > 0) addPair(targetIndices[cell], targetIndices[cell - 1]);
    if (cell >= width) addPair(targetIndices[cell], targetIndices[cell - width]);
  });

  const countWeight = Math.min(1, MAX_FULL_WEIGHT_TARGET_COUNT / targets.length);
  const sources = mainIndices.map((index) => createMetricColor(targets[index].source));
  const measureContrast = (rank: number, otherRank: number): Contrast => {
    const index = mainIndices[rank];
    const otherIndex = mainIndices[otherRank];
    const difference = Math.sqrt(getSquaredDifference(sources[rank], sources[otherRank]));
    const visibility = Math.min(1, difference / MIN_VISIBLE_DIFFERENCE - 1);
    const tolerance = adjacentPairs.has(getPairKey(index, otherIndex))
      ? ADJACENT_TOLERANCE
      : NON_ADJACENT_TOLERANCE;
    const areaWeight = getAreaWeight(Math.min(targets[index].cellCount, targets[otherIndex].cellCount));
    return {
      otherRank,
      lightnessDifference: sources[rank].l - sources[otherRank].l,
      mergeLoss: countWeight * countWeight * visibility * tolerance * areaWeight,
    };
  };
  const ranks = [...mainIndices.keys()];
  return yield* mapInBatches(ranks, 2 * ranks.length, (rank) =>
    ranks.map((otherRank) => measureContrast(rank, otherRank)).filter(({ mergeLoss }) => mergeLoss > 0),
  );
}

/** The loss when a contrast's two targets get `ink` and `otherInk`. */
export function getContrastLoss(
  { lightnessDifference, mergeLoss }: Contrast,
  ink: Ink,
  otherInk: Ink,
): number {
  if (ink === otherInk) return mergeLoss;
  if (lightnessDifference < MIN_VISIBLE_LIGHTNESS && lightnessDifference > -MIN_VISIBLE_LIGHTNESS) return 0;
  const preservedFraction = (ink.color.l - otherInk.color.l) / lightnessDifference;
  if (preservedFraction >= MIN_PRESERVED_FRACTION) return 0;
  return (
    mergeLoss * (preservedFraction < 0 ? REVERSAL_FACTOR : 1 - preservedFraction / MIN_PRESERVED_FRACTION)
  );
}
