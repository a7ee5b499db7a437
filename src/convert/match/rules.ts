import { chromaOf, toLab, type Lab } from '../../pattern/lab';
import { MAX_NEUTRAL_CHROMA } from '../../pattern/white-and-black';
import type { Inks } from '../inks';

/** Traits of an ink that some shades shun, as bits. */
export const GREEN = 1;
export const TINTED = 2;

export interface Ink extends Lab {
  /** Its place in `Inks.colors`. */
  index: number;
  traits: number;
}

/** Up to this chroma a colour is plainly grey. */
export const GREY_CHROMA = 4;
/** A tinted grey gives way to a truer one this close in lightness. */
const SAME_TONE = 7;
const TRUER_BY = 3;

/** Olive to teal. Dark yellows look olive, so the range starts sooner for them. */
function isGreen(lab: Lab): boolean {
  if (chromaOf(lab) <= GREY_CHROMA) return false;
  if (lab.b < 0) return lab.a < 0.8 * lab.b;
  return lab.a < (lab.l < 75 ? 0.03 : -0.12) * lab.b;
}

/** Hues from rose (350°) to gold (86°): skin of every tone, and ginger fur. */
export function isWarm(lab: Lab): boolean {
  return chromaOf(lab) > GREY_CHROMA && lab.a > 0.07 * lab.b && lab.b > -0.18 * lab.a;
}

/** Measured greys are never quite neutral, so the truest of each tone counts as grey. */
function greysAmong(labs: readonly Lab[]): Set<Lab> {
  const muted = labs
    .map((lab) => ({ lab, chroma: chromaOf(lab) }))
    .filter(({ chroma }) => chroma <= MAX_NEUTRAL_CHROMA);
  const greys = muted.filter(
    ({ lab, chroma }) =>
      chroma <= GREY_CHROMA ||
      !muted.some((other) => other.chroma < chroma - TRUER_BY && Math.abs(other.lab.l - lab.l) < SAME_TONE),
  );
  return new Set(greys.map(({ lab }) => lab));
}

export function describeInks({ colors, white, black }: Inks): Ink[] {
  const labs = colors.map(toLab);
  const greys = greysAmong(labs);
  return labs.map((lab, index) => {
    const isGrey = greys.has(lab) || index === white || index === black;
    const traits = (isGreen(lab) ? GREEN : 0) | (isGrey ? 0 : TINTED);
    return { l: lab.l, a: lab.a, b: lab.b, index, traits };
  });
}
