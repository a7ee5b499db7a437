import { fromHex, type Rgb } from './color';
import type { CraftId, Variant } from './crafts';
import type { Range } from './geometry';

export const FINISHES = [
  'solid',
  'translucent',
  'clear',
  'glow',
  'glitter',
  'metallic',
  'pearl',
  'neon',
  'other',
] as const;
export type Finish = (typeof FINISHES)[number];

export const PALETTE_COLORS: Range = { min: 2, max: 512 };
export const QUANTITY: Range = { min: 0, max: 9_999_999 };
export const MAX_CODE_LENGTH = 12;
export const MAX_COLOR_NAME_LENGTH = 40;
/** For palettes and templates. */
export const MAX_NAME_LENGTH = 60;

export interface PaletteColor extends Rgb {
  code: string;
  /** May be empty. */
  name: string;
  /** At hand: the specification's "present". */
  enabled: boolean;
  /** Solid when left out. */
  finish?: Finish;
  discontinued?: boolean;
  /** Pieces at hand; not counted when left out. */
  quantity?: number;
  /** Another code or name that crafters know it by. */
  alias?: string;
  ids?: { bricklink?: string; rebrickable?: string; block?: string };
  /** The parts made in this colour; all of them when left out. */
  variants?: Variant[];
  /** A block's top face, where it differs from its side. */
  topHex?: string;
}

export interface Palette {
  id: string;
  name: string;
  kind: 'builtin' | 'user';
  /** The built-in palette that this one is a copy of. */
  sourceId: string | null;
  craft: CraftId;
  colors: PaletteColor[];
  updatedAt: string;
}

/** What a palette file holds. `craft` is null where the file does not say. */
export interface PaletteDraft {
  name: string;
  craft: CraftId | null;
  colors: PaletteColor[];
}

export function isCurrentSolid(color: Pick<PaletteColor, 'finish' | 'discontinued'>): boolean {
  return (color.finish ?? 'solid') === 'solid' && !color.discontinued;
}

/** The colours that a pattern may use, as they look in the chosen variant. */
export function usableColors(
  palette: Palette,
  onlyPresent: boolean,
  variant: Variant | null,
): PaletteColor[] {
  // Pieces in the user's box exist, whatever the parts catalogue says.
  const isMade = ({ variants, quantity }: PaletteColor): boolean =>
    variant === null || variants === undefined || variants.includes(variant) || Boolean(quantity);
  return palette.colors
    .filter((color) => (color.enabled || (!onlyPresent && isCurrentSolid(color))) && isMade(color))
    .map((color) => (variant === 'floor' && color.topHex ? { ...color, ...fromHex(color.topHex) } : color));
}

/** The name to show beside the code; empty where the maker gives none. */
export function getColorName({ code, name, alias }: PaletteColor): string {
  if (name === code) return '';
  // An alias such as "H76" for the code "76" adds no information.
  return alias && !alias.endsWith(code) ? `${name} (${alias})` : name;
}

export function codeAndName(color: PaletteColor): string {
  return `${color.code} ${getColorName(color)}`.trim();
}
