import type { Rgb } from '../pattern/color';
import type { ColorLimit, ConversionOptions } from '../pattern/options';
import { PALETTE_COLORS, usableColors, type Palette, type PaletteColor } from '../pattern/palette';
import { Refusal } from '../pattern/refusal';
import { whiteAndBlack } from '../pattern/white-and-black';

/** The colours that a method may use, and the rules for using them. Its cells are indices into `colors`. */
export interface Inks {
  colors: readonly Rgb[];
  /** What pure white and pure black become; null where the palette has no such colour. */
  white: number | null;
  black: number | null;
  limit: ColorLimit;
  /** From 0 (off) to 100. */
  dither: number;
  /** Pieces at hand of each colour, Infinity where not counted. Null when stock sets no limit. */
  stock: readonly number[] | null;
}

/** `colors` is the pattern's palette snapshot, in the same order as the inks. */
export function inksFor(
  palette: Palette,
  options: ConversionOptions,
): { colors: PaletteColor[]; inks: Inks } {
  const colors = usableColors(palette, options.onlyPresent, options.material.variant);
  if (colors.length < PALETTE_COLORS.min) {
    throw new Refusal(
      `At least ${PALETTE_COLORS.min} colours must be enabled. Turn more on in “${palette.name}”, or choose another palette.`,
    );
  }
  const inks = {
    colors,
    ...whiteAndBlack(palette, colors),
    limit: options.colorLimit,
    dither: options.dither ? options.ditherStrength : 0,
    stock: options.withinStock ? colors.map(({ quantity }) => quantity ?? Infinity) : null,
  };
  return { colors, inks };
}
