import { getSquaredDifference } from './metric';
import type { Ink } from './rules';
import { getMeanSaliency, type Target } from './targets';

/** The squared error added for an ink that violates a target's constraints: high enough to be a last resort. */
export const RULE_PENALTY = 40 * 40;

export interface InkSearch {
  /** Sorted by lightness. */
  inks: readonly Ink[];
  maxCount: number;
  rulePenalty: number;
  /** Per ink index: a squared error added for scarcity. */
  stockPenalties: Float64Array | null;
  /** Scratch buffers for the best costs and their positions in `inks`, reused to avoid allocation. */
  costs: Float64Array;
  positions: Int16Array;
}

export function violatesRule({ pinnedInk, excludedTraits }: Target, ink: Ink): boolean {
  return pinnedInk === null ? (ink.traits & excludedTraits) !== 0 : ink !== pinnedInk;
}

export function getPenalizedError(target: Target, ink: Ink, rulePenalty: number): number {
  return getSquaredDifference(target.color, ink.color) + (violatesRule(target, ink) ? rulePenalty : 0);
}

export function createInkSearch(inks: readonly Ink[], maxCount: number): InkSearch {
  const sorted = [...inks].sort(
    (first, second) => first.color.l - second.color.l || first.index - second.index,
  );
  return {
    inks: sorted,
    maxCount,
    rulePenalty: RULE_PENALTY,
    stockPenalties: null,
    costs: new Float64Array(maxCount),
    positions: new Int16Array(maxCount),
  };
}

/** The approximate duration of `findNearestInks` on Hermes. */
export function estimateSearchMicroseconds({ inks, maxCount }: InkSearch): number {
  return 0.2 * inks.length + 1.5 * maxCount;
}

/** The index of the first of the lightness-sorted `inks` that is at least as light as `lightness`. */
function findLowerBound(inks: readonly Ink[], lightness: number): number {
  let low = 0;
  for (let high = inks.length; low < high;) {
    const middle = (low + high) >> 1;
    if (inks[middle].color.l < lightness) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The nearest inks, nearest first, by the target's `scale`, which is fast but inexact for distant colours.
 * The search moves outwards in lightness and stops once the lightness difference alone is too large.
 */
export function findNearestInks(
  target: Target,
  { inks, maxCount, rulePenalty, stockPenalties, costs, positions }: InkSearch,
): Ink[] {
  const { l, a, b } = target.color;
  const { ll, aa, ab, bb } = target.scale;
  const inkCount = inks.length;
  let foundCount = 0;
  let maxCost = Infinity;
  let lighter = findLowerBound(inks, l);
  let darker = lighter - 1;
  while (darker >= 0 || lighter < inkCount) {
    const isDarkerNext =
      lighter === inkCount || (darker >= 0 && l - inks[darker].color.l < inks[lighter].color.l - l);
    const position = isDarkerNext ? darker-- : lighter++;
    const ink = inks[position];
    const { color } = ink;
    const errorL = ll * (color.l - l);
    if (errorL * errorL >= maxCost) break;
    const errorA = aa * (color.a - a) + ab * (color.b - b);
    const errorB = ab * (color.a - a) + bb * (color.b - b);
    let cost = errorL * errorL + errorA * errorA + errorB * errorB;
    if (cost >= maxCost) continue;
    if (violatesRule(target, ink)) cost += rulePenalty;
    if (stockPenalties) cost += stockPenalties[ink.index] / getMeanSaliency(target);
    if (cost >= maxCost) continue;
    let rank = foundCount < maxCount ? foundCount++ : maxCount - 1;
    for (; rank > 0 && costs[rank - 1] > cost; rank--) {
      costs[rank] = costs[rank - 1];
      positions[rank] = positions[rank - 1];
    }
    costs[rank] = cost;
    positions[rank] = position;
    if (foundCount === maxCount) maxCost = costs[maxCount - 1];
  }
  const nearest = new Array<Ink>(foundCount);
  for (let rank = 0; rank < foundCount; rank++) nearest[rank] = inks[positions[rank]];
  return nearest;
}

/** The nearest inks without those that violate a rule, unless a violation is best even with its penalty. */
export function findAllowedInks(target: Target, search: InkSearch): Ink[] {
  const nearest = findNearestInks(target, search);
  const hasRules = target.pinnedInk !== null || target.excludedTraits !== 0;
  if (!hasRules || violatesRule(target, nearest[0])) return nearest;
  return nearest.filter((ink) => !violatesRule(target, ink));
}
