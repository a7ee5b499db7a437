import type { Rgb } from './color';

/** Hue in degrees, the others in percent. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

export function toHsv({ r, g, b }: Rgb): Hsv {
  const max = Math.max(r, g, b);
  const chroma = max - Math.min(r, g, b);
  const value = (100 * max) / 255;
  if (chroma === 0) return { hue: 0, saturation: 0, value };
  const sixths = [6 + (g - b) / chroma, 2 + (b - r) / chroma, 4 + (r - g) / chroma][[r, g, b].indexOf(max)];
  return { hue: 60 * (sixths % 6), saturation: (100 * chroma) / max, value };
}

export function fromHsv({ hue, saturation, value }: Hsv): Rgb {
  const channel = (offset: number): number => {
    const sixths = (offset + hue / 60) % 6;
    return Math.round(2.55 * value * (1 - (saturation / 100) * Math.max(0, Math.min(sixths, 4 - sixths, 1))));
  };
  return { r: channel(5), g: channel(3), b: channel(1) };
}
