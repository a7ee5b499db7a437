import type { Rgb } from '../pattern/color';
import type { ColorLimit } from '../pattern/options';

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
