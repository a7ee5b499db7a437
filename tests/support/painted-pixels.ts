import type { Pixels } from '../../src/pattern/geometry';

/** Red, green, blue and optional alpha (default 255). */
export type Channels = readonly number[];

export function paintPixels(
  width: number,
  height: number,
  getChannels: (x: number, y: number) => Channels,
): Pixels {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.set(getChannels(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, data: new Uint8Array(data.buffer) };
}

/** Hash noise from -1 to 1, identical on every engine. */
export function sampleNoise(x: number, y: number, channel: number): number {
  const hash = Math.imul(x + 1, 374761393) ^ Math.imul(y + 1, 668265263) ^ Math.imul(channel + 1, 1442695041);
  return Math.imul(hash ^ (hash >>> 13), 1274126177) / 0x80000000;
}

/** `u` and `v` are normalised coordinates from 0 to 1. */
function getPortraitChannels(u: number, v: number): Channels {
  const faceRadius = Math.sqrt((u - 0.5) * (u - 0.5) * 14 + (v - 0.45) * (v - 0.45) * 9);
  if (faceRadius < 1) return [240, 184, 146].map((level) => level * (1.1 - 0.3 * faceRadius - 0.4 * u));
  if (faceRadius < 1.2 && v < 0.6) return [20 + 60 * u, 14 + 35 * u, 10 + 20 * u];
  if (v > 0.8) return [200 - 170 * u, 30 + 30 * v, 50 + 110 * u];
  if (v > 0.55) return [40 + 110 * u, 210 - 130 * v, 60];
  return [70 + 260 * v, 130 + 160 * v, 235 - 40 * u];
}

/** A shaded face with hair against sky, grass and cloth gradients, with sensor-like noise. */
export function paintPortrait(width: number, height: number): Pixels {
  return paintPixels(width, height, (x, y) =>
    getPortraitChannels(x / width, y / height).map(
      (level, channel) => level + 5 * sampleNoise(x, y, 3) + 2 * sampleNoise(x, y, channel),
    ),
  );
}
