import type { Lab } from '../../pattern/lab';

/**
 * A CIELAB colour with its CIEDE2000 terms precomputed (notation: Sharma, Wu and Dalal, 2005).
 * Hue is handled as a sine and cosine, because engines round trigonometric functions differently.
 */
export interface MetricColor extends Lab {
  /** 1 + G. */
  aScale: number;
  /** S_L. */
  lightnessTolerance: number;
  /** S_H. */
  hueTolerance: number;
  /** R_T. */
  rotation: number;
}

/** A symmetric matrix that maps a small CIELAB difference to a vector whose length is the CIEDE2000 difference. */
export interface ErrorScale {
  ll: number;
  aa: number;
  ab: number;
  bb: number;
}

/** √(C⁷ / (C⁷ + 25⁷)): 0 for greys, near 1 for saturated colours. */
function getChromaWeight(chroma: number): number {
  const cubed = chroma * chroma * chroma;
  const seventh = cubed * cubed * chroma;
  return Math.sqrt(seventh / (seventh + 6103515625));
}

/** T, expanded by the multiple-angle formulas. */
function getHueWeight(cos: number, sin: number): number {
  const cos2 = cos * cos - sin * sin;
  const sin2 = 2 * sin * cos;
  const cos3 = cos2 * cos - sin2 * sin;
  const sin3 = sin2 * cos + cos2 * sin;
  const cos4 = cos2 * cos2 - sin2 * sin2;
  const sin4 = 2 * sin2 * cos2;
  const lowOrderTerms = -0.1472 * cos - 0.085 * sin + 0.24 * cos2;
  return 1 + lowOrderTerms + 0.3182 * cos3 - 0.0334 * sin3 - 0.0908 * cos4 - 0.1782 * sin4;
}

/** A polynomial approximation of sin(2Δθ), which peaks at hue 275°. */
function getBlueRotation(cos: number, sin: number): number {
  const alignment = 0.0872 * cos - 0.9962 * sin;
  if (alignment <= 0) return 0;
  const squared = alignment * alignment;
  const gaussian = squared * squared * squared * squared * squared;
  return gaussian * (1.047 - 0.181 * gaussian * gaussian);
}

/** Chroma, and the hue's cosine and sine. A neutral colour has hue 0. */
function convertToPolar(a: number, b: number): { chroma: number; cos: number; sin: number } {
  const chroma = Math.sqrt(a * a + b * b);
  return { chroma, cos: chroma > 0 ? a / chroma : 1, sin: chroma > 0 ? b / chroma : 0 };
}

export function createMetricColor({ l, a, b }: Lab): MetricColor {
  const squaredOffset = (l - 50) * (l - 50);
  const aScale = 1.5 - getChromaWeight(Math.sqrt(a * a + b * b)) / 2;
  const { chroma, cos, sin } = convertToPolar(aScale * a, b);
  return {
    l,
    a,
    b,
    aScale,
    lightnessTolerance: 1 + (0.015 * squaredOffset) / Math.sqrt(20 + squaredOffset),
    hueTolerance: 1 + 0.015 * chroma * getHueWeight(cos, sin),
    rotation: -2 * getChromaWeight(chroma) * getBlueRotation(cos, sin),
  };
}

/** Approximates squared CIEDE2000 by averaging the two colours' terms instead of evaluating them at the mean colour. */
export function getSquaredDifference(first: MetricColor, second: MetricColor): number {
  const aScale = (first.aScale + second.aScale) / 2;
  const firstA = aScale * first.a;
  const firstB = first.b;
  const secondA = aScale * second.a;
  const secondB = second.b;
  const firstChroma = Math.sqrt(firstA * firstA + firstB * firstB);
  const secondChroma = Math.sqrt(secondA * secondA + secondB * secondB);
  const squaredHue = 2 * (firstChroma * secondChroma - firstA * secondA - firstB * secondB);

  const lightness = (2 * (second.l - first.l)) / (first.lightnessTolerance + second.lightnessTolerance);
  const chroma = (secondChroma - firstChroma) / (1 + 0.0225 * (firstChroma + secondChroma));
  const hue = squaredHue > 0 ? (2 * Math.sqrt(squaredHue)) / (first.hueTolerance + second.hueTolerance) : 0;
  const signedHue = firstA * secondB < firstB * secondA ? -hue : hue;
  const rotation = (first.rotation + second.rotation) / 2;
  return lightness * lightness + chroma * chroma + hue * hue + rotation * chroma * signedHue;
}

/** The matrix square root of CIEDE2000's quadratic form at `color`. */
export function getErrorScale(color: MetricColor): ErrorScale {
  const { aScale, hueTolerance } = color;
  const { chroma, cos, sin } = convertToPolar(aScale * color.a, color.b);
  const chromaTolerance = 1 + 0.045 * chroma;
  const cc = 1 / (chromaTolerance * chromaTolerance);
  const hh = 1 / (hueTolerance * hueTolerance);
  const ch = color.rotation / (2 * chromaTolerance * hueTolerance);

  const aa = aScale * aScale * (cc * cos * cos - 2 * ch * sin * cos + hh * sin * sin);
  const ab = aScale * ((cc - hh) * sin * cos + ch * (cos * cos - sin * sin));
  const bb = cc * sin * sin + 2 * ch * sin * cos + hh * cos * cos;
  const determinant = Math.sqrt(aa * bb - ab * ab);
  const trace = Math.sqrt(aa + bb + 2 * determinant);
  return {
    ll: 1 / color.lightnessTolerance,
    aa: (aa + determinant) / trace,
    ab: ab / trace,
    bb: (bb + determinant) / trace,
  };
}

/** `to - from`, multiplied by `scale`. */
export function getScaledDifference(scale: ErrorScale, from: Lab, to: Lab): Lab {
  const a = to.a - from.a;
  const b = to.b - from.b;
  return { l: scale.ll * (to.l - from.l), a: scale.aa * a + scale.ab * b, b: scale.ab * a + scale.bb * b };
}

export function interpolateLab(from: Lab, to: Lab, fraction: number): Lab {
  return {
    l: from.l + fraction * (to.l - from.l),
    a: from.a + fraction * (to.a - from.a),
    b: from.b + fraction * (to.b - from.b),
  };
}
