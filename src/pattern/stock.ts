import legoArtSets from './built-in/lego-art-sets.json';
import type { ColorCount } from './chart';
import { clamp } from './geometry';
import { isCurrentSolid, QUANTITY, type Palette, type PaletteColor } from './palette';

export interface Kit {
  number: string;
  name: string;
  pieces: { code: string; quantity: number }[];
}

const KITS_BY_PALETTE: Partial<Record<string, readonly Kit[]>> = { lego: legoArtSets };

export function kitsFor(palette: Palette): readonly Kit[] {
  return KITS_BY_PALETTE[palette.sourceId ?? palette.id] ?? [];
}

/** The user's palette that holds the stock for a palette: itself, or the copy of a built-in. */
export function stockFor(paletteId: string | null, userPalettes: readonly Palette[]): Palette | null {
  if (paletteId === null) return null;
  return userPalettes.find(({ id, sourceId }) => id === paletteId || sourceId === paletteId) ?? null;
}

export function hasQuantities(palette: Palette): boolean {
  return palette.colors.some((color) => color.quantity !== undefined);
}

/** Where no stock has been recorded yet, the kit's colours become the only ones at hand. */
export function withKit(colors: PaletteColor[], kit: Kit): PaletteColor[] {
  const nothingRecorded = colors.every(
    (color) => color.quantity === undefined && color.enabled === isCurrentSolid(color),
  );
  return colors.map((color) => {
    const added = kit.pieces.find(({ code }) => code === color.code);
    if (!added) return nothingRecorded ? { ...color, enabled: false } : color;
    const atHand = color.enabled ? (color.quantity ?? 0) : 0;
    return { ...color, enabled: true, quantity: clamp(atHand + added.quantity, QUANTITY) };
  });
}

export function withoutUsed(colors: PaletteColor[], used: readonly ColorCount[]): PaletteColor[] {
  const counts = new Map(used.map(({ color, count }) => [color.code, count]));
  return colors.map((color) =>
    color.quantity === undefined
      ? color
      : { ...color, quantity: clamp(color.quantity - (counts.get(color.code) ?? 0), QUANTITY) },
  );
}
