import { chromaOf, type Lab } from '../../pattern/lab';
import { shortlist, type Match } from '../match/matches';
import { isWarm, type Ink } from '../match/rules';
import { importanceOf, type Target } from '../match/targets';
import { SCARCE_RULE_PENALTY } from '../stock';
import { SELF_OVERLAP } from './blurred-error';
import type { Weights } from './weights';

/** An ink that a target's cells may take, with its error. */
export interface Option extends Lab {
  ink: number;
  /** The part of its cost that does not depend on the cells around. */
  cost: number;
}

/** Squared errors well under this are hardly seen, even close up. */
const UNSEEN_ERROR = 25;
/** Light and dark specks show far more than tinted ones. */
const TINT_IN_SPECKLE = 0.2;

const SKIN_MIN_LIGHTNESS = 30;
const SKIN_MAX_CHROMA = 50;
/** Dithering that passes for texture elsewhere looks like a rash on a face. */
const SKIN_CARE = 2.5;

/** How closely a target's cells are looked at, around 1. */
export function careFor(target: Target): number {
  const { source } = target;
  const isSkin = source.l > SKIN_MIN_LIGHTNESS && isWarm(source) && chromaOf(source) < SKIN_MAX_CHROMA;
  return importanceOf(target) * (isSkin ? SKIN_CARE : 1);
}

export function optionsFrom(matches: readonly Match[], target: Target, weights: Weights): Option[] {
  const care = careFor(target);
  return matches.map(({ l, a, b, ink, error, breaksRule }) => {
    const fromAfar = SELF_OVERLAP * (l * l + a * a + b * b);
    // In plain CIELAB, since CIEDE2000 forgives a garish cell among muted ones.
    const tint = (ink.a - target.a) * (ink.a - target.a) + (ink.b - target.b) * (ink.b - target.b);
    const closeUp =
      weights.closeUp * Math.sqrt(error + UNSEEN_ERROR) + weights.speckle * (l * l + TINT_IN_SPECKLE * tint);
    return {
      l,
      a,
      b,
      ink: ink.index,
      cost: fromAfar + care * closeUp + (breaksRule ? SCARCE_RULE_PENALTY : 0),
    };
  });
}

/** A target's best options among the inks. The first is its plain nearest. */
export function optionsFor(target: Target, inks: readonly Ink[], weights: Weights): Option[] {
  return optionsFrom(shortlist(target, inks, weights.options), target, weights);
}
