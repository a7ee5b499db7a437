import type { Lab } from '../../pattern/lab';
import { leastBy, type Match } from '../match/matches';
import type { Ink } from '../match/rules';
import { between } from '../match/targets';

/** Inks dithered together for one sample. `l`, `a` and `b` are the error of their mean. */
export interface Blend extends Lab {
  /** The mean squared error of its single cells. */
  error: number;
  inks: Ink[];
  /** How wrong it looks: `grain` parts close up, the rest from afar. */
  cost: number;
}

const MAX_INKS_IN_BLEND = 3;

/** Where `costWith` leaves the share that it found, to spare its many callers an object each. */
let bestShare = 0;

/** The blend's cost once the best share of another ink is stirred in. */
export function costWith(blend: Blend, match: Match, grain: number): number {
  const l = match.l - blend.l;
  const a = match.a - blend.a;
  const b = match.b - blend.b;
  const slope =
    2 * (1 - grain) * (blend.l * l + blend.a * a + blend.b * b) + grain * (match.error - blend.error);
  if (slope >= 0) return blend.cost;
  const curve = (1 - grain) * (l * l + a * a + b * b);
  bestShare = -slope < 2 * curve ? -slope / (2 * curve) : 1;
  return blend.cost + bestShare * (slope + bestShare * curve);
}

/** Starts from the nearest ink and stirs in whichever helps most. */
export function bestBlend(matches: readonly Match[], grain: number): Blend {
  const { l, a, b, error, ink } = leastBy(matches, (match) => match.error);
  const blend = { l, a, b, error, inks: [ink], cost: (1 - grain) * (l * l + a * a + b * b) + grain * error };
  while (blend.inks.length < MAX_INKS_IN_BLEND) {
    const added = leastBy(matches, (match) => costWith(blend, match, grain));
    const cost = costWith(blend, added, grain);
    if (cost >= blend.cost) break;
    Object.assign(blend, between(blend, added, bestShare));
    blend.error += bestShare * (added.error - blend.error);
    blend.cost = cost;
    blend.inks.push(added.ink);
  }
  return blend;
}
