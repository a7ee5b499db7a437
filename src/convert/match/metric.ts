import type { Lab } from '../../pattern/lab';

/**
 * CIEDE2000 around one colour, as a quadratic form: ΔE² = ll·Δl² + aa·Δa² + 2·ab·Δa·Δb + bb·Δb².
 * Angles are handled through their sines and cosines, since engines round trigonometry differently.
 */
export interface Metric {
  ll: number;
  aa: number;
  ab: number;
  bb: number;
}

/** √(C⁷ / (C⁷ + 25⁷)): 0 for greys, near 1 for strong colours. */
function vividness(chroma: number): number {
  const cubed = chroma * chroma * chroma;
  const seventh = cubed * cubed * chroma;
  return Math.sqrt(seventh / (seventh + 6103515625));
}

/** The standard's T, expanded by the multiple-angle formulas. */
function hueTolerance(cos: number, sin: number): number {
  const cos2 = cos * cos - sin * sin;
  const sin2 = 2 * sin * cos;
  const cos3 = cos2 * cos - sin2 * sin;
  const sin3 = sin2 * cos + cos2 * sin;
  const cos4 = cos2 * cos2 - sin2 * sin2;
  const sin4 = 2 * sin2 * cos2;
  const slow = -0.1472 * cos - 0.085 * sin + 0.24 * cos2;
  return 1 + slow + 0.3182 * cos3 - 0.0334 * sin3 - 0.0908 * cos4 - 0.1782 * sin4;
}

/** A polynomial close to the standard's sin(2Δθ), which peaks at the blue of hue 275°. */
function blueRotation(cos: number, sin: number): number {
  const alignment = 0.0872 * cos - 0.9962 * sin;
  if (alignment <= 0) return 0;
  const squared = alignment * alignment;
  const bell = squared * squared * squared * squared * squared;
  return bell * (1.047 - 0.181 * bell * bell);
}

export function metricBetween(first: Lab, second: Lab): Metric {
  const offMiddle = (first.l + second.l) / 2 - 50;
  const a = (first.a + second.a) / 2;
  const b = (first.b + second.b) / 2;
  const stretch = 1.5 - vividness(Math.sqrt(a * a + b * b)) / 2;
  const chroma = Math.sqrt(stretch * stretch * a * a + b * b);
  const cos = chroma > 0 ? (stretch * a) / chroma : 1;
  const sin = chroma > 0 ? b / chroma : 0;

  const perLightness = 1 / (1 + (0.015 * offMiddle * offMiddle) / Math.sqrt(20 + offMiddle * offMiddle));
  const perChroma = 1 / (1 + 0.045 * chroma);
  const perHue = 1 / (1 + 0.015 * chroma * hueTolerance(cos, sin));
  const cc = perChroma * perChroma;
  const hh = perHue * perHue;
  const ch = -vividness(chroma) * blueRotation(cos, sin) * perChroma * perHue;
  return {
    ll: perLightness * perLightness,
    aa: stretch * stretch * (cc * cos * cos - 2 * ch * sin * cos + hh * sin * sin),
    ab: stretch * ((cc - hh) * sin * cos + ch * (cos * cos - sin * sin)),
    bb: cc * sin * sin + 2 * ch * sin * cos + hh * cos * cos,
  };
}

/** Close to CIEDE2000, squared. */
export function squaredDifference(first: Lab, second: Lab, metric = metricBetween(first, second)): number {
  const l = first.l - second.l;
  const a = first.a - second.a;
  const b = first.b - second.b;
  return metric.ll * l * l + metric.aa * a * a + (2 * metric.ab * a + metric.bb * b) * b;
}

/** The symmetric square root: it turns a step in CIELAB into one whose plain length is the difference. */
export function rootOf({ ll, aa, ab, bb }: Metric): Metric {
  const area = Math.sqrt(aa * bb - ab * ab);
  const trace = Math.sqrt(aa + bb + 2 * area);
  return { ll: Math.sqrt(ll), aa: (aa + area) / trace, ab: ab / trace, bb: (bb + area) / trace };
}

export function scaledStep(root: Metric, from: Lab, to: Lab): Lab {
  const a = to.a - from.a;
  const b = to.b - from.b;
  return { l: root.ll * (to.l - from.l), a: root.aa * a + root.ab * b, b: root.ab * a + root.bb * b };
}
