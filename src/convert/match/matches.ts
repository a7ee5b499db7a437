import type { Lab } from '../../pattern/lab';
import { scaledStep, squaredDifference } from './metric';
import type { Ink } from './rules';
import { importanceOf, type Target } from './targets';

/** An ink standing in for a target. `l`, `a` and `b` are its error, scaled so that errors add up as seen. */
export interface Match extends Lab {
  ink: Ink;
  /** The squared colour difference. */
  error: number;
  breaksRule: boolean;
}

/** More than mid grey is from black or white, so a rule gives way only in a palette that cannot keep it. */
const RULE_PENALTY = 40 * 40;

function breaksRule({ pinned, shuns }: Target, ink: Ink): boolean {
  return pinned === null ? (ink.traits & shuns) !== 0 : ink !== pinned;
}

export function matchOf(target: Target, ink: Ink): Match {
  const { l, a, b } = scaledStep(target.scale, target, ink);
  return {
    l,
    a,
    b,
    ink,
    error: squaredDifference(target, ink),
    breaksRule: breaksRule(target, ink),
  };
}

/** The `count` inks nearest by the target's own metric, which is quick but rough for distant colours. */
export function roughlyNearest(
  target: Target,
  inks: readonly Ink[],
  count: number,
  penalty = RULE_PENALTY,
  prices: Float64Array | null = null,
): Ink[] {
  const { l, a, b } = target;
  const { ll, aa, ab, bb } = target.scale;
  const nearest: Ink[] = [];
  const costs: number[] = [];
  let worst = Infinity;
  for (let index = 0; index < inks.length; index++) {
    const ink = inks[index];
    const lighter = ll * (ink.l - l);
    if (lighter * lighter >= worst) continue;
    const redder = aa * (ink.a - a) + ab * (ink.b - b);
    const yellower = ab * (ink.a - a) + bb * (ink.b - b);
    let cost = lighter * lighter + redder * redder + yellower * yellower;
    if (cost >= worst) continue;
    if (breaksRule(target, ink)) cost += penalty;
    if (prices) cost += prices[ink.index] / importanceOf(target);
    if (cost >= worst) continue;
    let place = nearest.length < count ? nearest.length : count - 1;
    for (; place > 0 && costs[place - 1] > cost; place--) {
      costs[place] = costs[place - 1];
      nearest[place] = nearest[place - 1];
    }
    costs[place] = cost;
    nearest[place] = ink;
    if (nearest.length === count) worst = costs[count - 1];
  }
  return nearest;
}

export function penalizedError(match: Match, penalty = RULE_PENALTY): number {
  return match.breaksRule ? match.error + penalty : match.error;
}

/** Up to `count` matches that keep the rules as far as the inks allow. The first is the best. */
export function shortlist(target: Target, inks: readonly Ink[], count: number): Match[] {
  const matches = roughlyNearest(target, inks, count).map((ink) => matchOf(target, ink));
  const best = leastBy(matches, penalizedError);
  return [best, ...matches.filter((match) => match !== best && (best.breaksRule || !match.breaksRule))];
}

/** The effort of one shortlist, for `paced`. */
export function shortlistEffort(inks: readonly Ink[], count: number): number {
  return inks.length / 6 + 2 * count;
}

/** The first of the items with the least cost. */
export function leastBy<Item>(items: readonly Item[], costOf: (item: Item) => number): Item {
  let best = items[0];
  let least = Infinity;
  for (let index = 0; index < items.length; index++) {
    const cost = costOf(items[index]);
    if (cost >= least) continue;
    best = items[index];
    least = cost;
  }
  return best;
}
