import { LINEAR_LIGHT, type Rgb } from '../../pattern/color';
import type { Range } from '../../pattern/geometry';
import { chromaOf, type Lab } from '../../pattern/lab';
import { stage, type Work } from '../../pattern/work';
import type { Inks } from '../inks';
import { mapInBatches, runInBatches } from './batches';
import { findMinBy } from './find-min';
import { getMeanColor, type Histogram } from './histogram';
import { interpolateLab } from './metric';
import { recolorTarget, type MatchContext } from './targets';

/** Less than 1, so that shades which share an ink keep their order. */
const MAX_SHIFT_FRACTION = 0.9;
/** Keeps very dark inks from counting as saturated. */
const LIGHTNESS_OFFSET = 0.2;
const LIGHTNESS_WEIGHT = 0.3;
const HUE_WEIGHT = 2.2;

interface OklabColor extends Lab {
  chroma: number;
}

/** Ottosson's Oklab (2020). `Math.fround` hides how engines differ in `Math.cbrt`. */
function convertToOklab(color: Rgb): OklabColor {
  const r = LINEAR_LIGHT[color.r];
  const g = LINEAR_LIGHT[color.g];
  const b = LINEAR_LIGHT[color.b];
  const long = Math.fround(Math.cbrt(0.4122215 * r + 0.5363325 * g + 0.051446 * b));
  const medium = Math.fround(Math.cbrt(0.2119035 * r + 0.6806995 * g + 0.107397 * b));
  const short = Math.fround(Math.cbrt(0.0883025 * r + 0.2817188 * g + 0.6299787 * b));
  const oklab = {
    l: 0.2104543 * long + 0.7936178 * medium - 0.004072 * short,
    a: 1.9779985 * long - 2.4285922 * medium + 0.4505937 * short,
    b: 0.025904 * long + 0.7827718 * medium - 0.8086758 * short,
  };
  return { l: oklab.l, a: oklab.a, b: oklab.b, chroma: chromaOf(oklab) };
}

/** Compares saturation instead of chroma, so that a darker ink of the same hue beats a paler one. */
function getHueWeightedError(expected: OklabColor, actual: OklabColor): number {
  const scale = (expected.l + LIGHTNESS_OFFSET) / (actual.l + LIGHTNESS_OFFSET);
  const lightnessError = actual.l - expected.l;
  const chromaError = scale * actual.chroma - expected.chroma;
  const squaredHueError =
    2 * scale * (expected.chroma * actual.chroma - expected.a * actual.a - expected.b * actual.b);
  return (
    LIGHTNESS_WEIGHT * lightnessError * lightnessError +
    chromaError * chromaError +
    HUE_WEIGHT * squaredHueError
  );
}

/**
 * Moves vivid targets, in place, towards the ink of their own hue. They lie far outside a palette's gamut, where
 * CIEDE2000 is not valid: it matches pure blue to purple, and pure red to orange.
 * The shift grows from none to full over `chromaRange`, which is in CIELAB.
 */
export function* mapVividTargetsToGamut(
  { targets, palette }: MatchContext,
  { bins }: Histogram,
  inks: Inks,
  chromaRange: Range,
): Work<void> {
  const vividIndices: number[] = [];
  targets.forEach(({ source }, index) => {
    if (chromaOf(source) > chromaRange.min) vividIndices.push(index);
  });
  if (vividIndices.length === 0) return;
  const inkColors = yield* stage(0, 0.1, mapInBatches(inks.colors, 2, convertToOklab));
  const shiftTarget = (position: number): void => {
    const index = vividIndices[position];
    const { source } = targets[index];
    const color = convertToOklab(getMeanColor(bins[index]));
    const ink = findMinBy(palette, (candidate) => getHueWeightedError(color, inkColors[candidate.index]));
    const vividness = Math.min(1, (chromaOf(source) - chromaRange.min) / (chromaRange.max - chromaRange.min));
    targets[index] = recolorTarget(
      targets[index],
      interpolateLab(source, ink.color, MAX_SHIFT_FRACTION * vividness),
    );
  };
  yield* stage(0.1, 1, runInBatches(vividIndices.length, 6 + 0.4 * palette.length, shiftTarget));
}
