import type { Lab } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import { mapInBatches } from '../match/batches';
import {
  createInkSearch,
  estimateSearchMicroseconds,
  findAllowedInks,
  violatesRule,
  type InkSearch,
} from '../match/matches';
import { getSquaredDifference } from '../match/metric';
import type { Ink } from '../match/rules';
import { getMeanSaliency, type Target } from '../match/targets';
import { LIMITED_STOCK_RULE_PENALTY } from '../stock';
import { BLUR_ENERGY } from './blurred-error';
import type { Weights } from './weights';

/** An ink that a target's cells may use. `l`, `a` and `b` are its error, multiplied by `Target.scale`. */
export interface InkOption extends Lab {
  inkIndex: number;
  /** The part of the cost that is independent of other cells. */
  cost: number;
}

/** Flattens the near cost for squared errors well below this value, which are barely visible. */
const NEAR_ERROR_OFFSET = 25;
/** Chromatic speckle is much less visible than lightness speckle. */
const CHROMATIC_SPECKLE_WEIGHT = 0.2;
/** Dithering is more objectionable on faces than elsewhere. */
const SKIN_NEAR_WEIGHT = 2.5;
/** Targets up to this size are numerous and rarely use a distant ink, so they get half as many options. */
const MAX_SMALL_TARGET_CELL_COUNT = 2;

/** The weight of single-cell error for `target`, about 1. */
export function getCellWeight(target: Target): number {
  return getMeanSaliency(target) * (target.isSkin ? SKIN_NEAR_WEIGHT : 1);
}

export function createOptions(target: Target, inks: readonly Ink[], { near, speckle }: Weights): InkOption[] {
  const { color, scale } = target;
  const cellWeight = getCellWeight(target);
  return inks.map((ink) => {
    const deltaA = ink.color.a - color.a;
    const deltaB = ink.color.b - color.b;
    const l = scale.ll * (ink.color.l - color.l);
    const a = scale.aa * deltaA + scale.ab * deltaB;
    const b = scale.ab * deltaA + scale.bb * deltaB;
    const farCost = BLUR_ENERGY * (l * l + a * a + b * b);
    const nearCost = near * Math.sqrt(getSquaredDifference(color, ink.color) + NEAR_ERROR_OFFSET);
    // Unscaled, because CIEDE2000 underrates a saturated cell among muted ones.
    const speckleCost = speckle * (l * l + CHROMATIC_SPECKLE_WEIGHT * (deltaA * deltaA + deltaB * deltaB));
    const ruleCost = violatesRule(target, ink) ? LIMITED_STOCK_RULE_PENALTY : 0;
    return { l, a, b, inkIndex: ink.index, cost: farCost + cellWeight * (nearCost + speckleCost) + ruleCost };
  });
}

export function findOptions(target: Target, search: InkSearch, weights: Weights): InkOption[] {
  return createOptions(target, findAllowedInks(target, search), weights);
}

/** The approximate duration of `findOptions` on Hermes. */
export function estimateOptionsMicroseconds(search: InkSearch): number {
  return estimateSearchMicroseconds(search) + 1.5 * search.maxCount;
}

/** The options per target index. */
export function findAllOptions(
  targets: readonly Target[],
  inks: readonly Ink[],
  weights: Weights,
): Work<InkOption[][]> {
  const fullSearch = createInkSearch(inks, weights.optionCount);
  const shortSearch = createInkSearch(inks, Math.ceil(weights.optionCount / 2));
  return mapInBatches(targets, estimateOptionsMicroseconds(fullSearch), (target) =>
    findOptions(target, target.cellCount <= MAX_SMALL_TARGET_CELL_COUNT ? shortSearch : fullSearch, weights),
  );
}
