import type { Cells } from './cells';
import type { Material } from './material';
import type { Style } from './options';
import { MAX_NAME_LENGTH, type PaletteColor } from './palette';
import { onOneLine, shortened } from './wording';

/** All that viewing, printing and exporting need. It stands alone: no palette or picture has to exist. */
export interface Pattern {
  name: string;
  /** Indices into `colors`. */
  cells: Cells;
  /** The palette snapshot: every colour that the pattern could use, whether or not it does. */
  colors: PaletteColor[];
  /** Chart symbols by colour index, kept so that edits do not outdate a printout. Empty or missing until assigned. */
  symbols: string[];
  paletteName: string;
  /** Finds the user's stock. Null where the palette is unknown. */
  paletteId: string | null;
  material: Material;
  style: Style;
}

/** A name that fits the rules for templates and palettes. */
export function tidyName(text: string, fallback: string): string {
  return shortened(onOneLine(text), MAX_NAME_LENGTH).trim() || fallback;
}

export function nameFromFile(fileName: string, fallback: string): string {
  return tidyName(fileName.replace(/\.[^.]*$/, ''), fallback);
}

/** For example "Fox (copy)", with the name cut to make room. */
export function withSuffix(name: string, suffix: string): string {
  const ending = ` (${suffix})`;
  return shortened(name, MAX_NAME_LENGTH - ending.length) + ending;
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function unusedName(name: string, taken: readonly { name: string }[]): string {
  for (let number = 1; ; number++) {
    const candidate = number === 1 ? name : withSuffix(name, String(number));
    if (!taken.some((other) => isSameName(other.name, candidate))) return candidate;
  }
}
