export interface Rgb {
  r: number;
  g: number;
  b: number;
}

export function toHex({ r, g, b }: Rgb): string {
  return `#${((r << 16) | (g << 8) | b).toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Six hex digits, with or without `#`. */
export const HEX_COLOR = /^#?[0-9a-f]{6}$/i;

/** Expects text that matches `HEX_COLOR`. */
export function fromHex(hex: string): Rgb {
  const value = parseInt(hex.slice(-6), 16);
  return { r: value >> 16, g: (value >> 8) & 255, b: value & 255 };
}

/** sRGB byte to linear light (IEC 61966-2-1). Single precision hides how engines differ in `**`. */
export const LINEAR_LIGHT = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** Whether black ink has more WCAG contrast on this colour than white ink. */
export function isLight({ r, g, b }: Rgb): boolean {
  return 0.2126 * LINEAR_LIGHT[r] + 0.7152 * LINEAR_LIGHT[g] + 0.0722 * LINEAR_LIGHT[b] > 0.179;
}
