import { LINEAR_LIGHT, type Rgb } from './color';

/** CIELAB under D65. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

function compress(ratio: number): number {
  return ratio > 216 / 24389 ? Math.fround(Math.cbrt(ratio)) : ((24389 / 27) * ratio + 16) / 116;
}

export function toLab(color: Rgb): Lab {
  const r = LINEAR_LIGHT[color.r];
  const g = LINEAR_LIGHT[color.g];
  const b = LINEAR_LIGHT[color.b];
  const x = compress((0.4123908 * r + 0.3575843 * g + 0.1804808 * b) / 0.9504559);
  const y = compress(0.212639 * r + 0.7151687 * g + 0.0721923 * b);
  const z = compress((0.0193308 * r + 0.1191948 * g + 0.9505322 * b) / 1.0890578);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export function chromaOf({ a, b }: Lab): number {
  return Math.sqrt(a * a + b * b);
}

/** CIE94 colour difference, weighted by the pair's mean chroma so that the order does not matter. */
export function labDifference(first: Lab, second: Lab): number {
  const firstChroma = chromaOf(first);
  const secondChroma = chromaOf(second);
  const meanChroma = Math.sqrt(firstChroma * secondChroma);
  const lightness = first.l - second.l;
  const chroma = firstChroma - secondChroma;
  const a = first.a - second.a;
  const b = first.b - second.b;
  const hue = Math.sqrt(Math.max(0, a * a + b * b - chroma * chroma)) / (1 + 0.015 * meanChroma);
  const weightedChroma = chroma / (1 + 0.045 * meanChroma);
  return Math.sqrt(lightness * lightness + weightedChroma * weightedChroma + hue * hue);
}
