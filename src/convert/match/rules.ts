import { chromaOf, toLab, type Lab } from '../../pattern/lab';
import { MAX_NEUTRAL_CHROMA } from '../../pattern/white-and-black';
import type { Inks } from '../inks';
import { createMetricColor, type MetricColor } from './metric';

/** Bit flags for the ink traits that a target can exclude. */
const GREENISH = 1;
const GREEN = 2;
export const TINTED = 4;

export interface Ink {
  /** The index into `Inks.colors`. */
  index: number;
  color: MetricColor;
  traits: number;
}

/** A colour up to this chroma is always neutral. */
export const GREY_CHROMA = 4;
/** A low-chroma ink is `TINTED` when another within this lightness has a chroma lower by the margin. */
const GREY_LIGHTNESS_WINDOW = 7;
const GREY_CHROMA_MARGIN = 3;

const MIN_GREEN_CHROMA = 18;
/** Teal and mint inks look green at a lower chroma than olive ones do. */
const MAX_GREEN_A = -10;
const SKIN_MIN_LIGHTNESS = 30;
const SKIN_MAX_CHROMA = 50;
/** Darker colours of the same hue are olive, such as a cat's iris. */
const BLOND_MIN_LIGHTNESS = 50;
const BLOND_MIN_CHROMA = 10;

/** Hues from olive to teal. Dark yellows look olive, so their range starts at a lower hue angle. */
function isGreenish(lab: Lab): boolean {
  if (chromaOf(lab) <= GREY_CHROMA) return false;
  if (lab.b < 0) return lab.a < 0.8 * lab.b;
  return lab.a < (lab.l < 75 ? 0.03 : -0.12) * lab.b;
}

/** Greenish hues from 105°, which leaves out khaki and cream. */
function isGreen(lab: Lab): boolean {
  return (
    isGreenish(lab) && lab.a < -0.27 * lab.b && (chromaOf(lab) > MIN_GREEN_CHROMA || lab.a < MAX_GREEN_A)
  );
}

/** Hues from 350° to 86°, which cover skin of every tone and ginger fur. */
function isWarm(lab: Lab): boolean {
  return lab.a > 0.07 * lab.b && lab.b > -0.18 * lab.a && chromaOf(lab) > GREY_CHROMA;
}

/** Hues up to 95°, which cover blond hair and golden fur in shade. */
function isBlond(lab: Lab): boolean {
  return lab.l > BLOND_MIN_LIGHTNESS && lab.b > BLOND_MIN_CHROMA && lab.a > -0.09 * lab.b;
}

/** The traits of the inks that would look green on `lab`. */
export function getExcludedTraits(lab: Lab): number {
  if (isWarm(lab)) return GREENISH;
  return isBlond(lab) ? GREEN : 0;
}

export function isSkinTone(lab: Lab): boolean {
  return lab.l > SKIN_MIN_LIGHTNESS && isWarm(lab) && chromaOf(lab) < SKIN_MAX_CHROMA;
}

/** Measured greys are never exactly neutral, so the least chromatic colour at each lightness counts as grey. */
function findGreys(labs: readonly Lab[]): Set<Lab> {
  const candidates = labs
    .map((lab) => ({ lab, chroma: chromaOf(lab) }))
    .filter(({ chroma }) => chroma <= MAX_NEUTRAL_CHROMA);
  const greys = candidates.filter(
    ({ lab, chroma }) =>
      chroma <= GREY_CHROMA ||
      !candidates.some(
        (other) =>
          other.chroma < chroma - GREY_CHROMA_MARGIN && Math.abs(other.lab.l - lab.l) < GREY_LIGHTNESS_WINDOW,
      ),
  );
  return new Set(greys.map(({ lab }) => lab));
}

export function describeInks({ colors, white, black }: Inks): Ink[] {
  const labs = colors.map(toLab);
  const greys = findGreys(labs);
  return labs.map((lab, index) => {
    const isGrey = greys.has(lab) || index === white || index === black;
    const traits = (isGreenish(lab) ? GREENISH : 0) | (isGreen(lab) ? GREEN : 0) | (isGrey ? 0 : TINTED);
    return { index, color: createMetricColor(lab), traits };
  });
}
