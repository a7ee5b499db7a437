import { fromHex, type Rgb } from '../pattern/color';
import { MM_PER_INCH } from '../pattern/crafts';
import type { Rect, Size } from '../pattern/geometry';
import type { Pen } from '../pattern/page';
import type { PaperSize } from '../pattern/print-options';

export const POINTS_PER_MM = 72 / MM_PER_INCH;

export const PAPER: Record<PaperSize, Size> = {
  A4: { width: 595.28, height: 841.89 },
  Letter: { width: 612, height: 792 },
};

/** Half an inch, which home printers reach on every side. */
export const MARGIN = 36;
export const HEADER_HEIGHT = 50;
const FOOTER_HEIGHT = 18;

/** The part of the page between its header and footer. */
export function bodyOf({ width, height }: Size): Rect {
  return {
    x: MARGIN,
    y: MARGIN + HEADER_HEIGHT,
    width: width - 2 * MARGIN,
    height: height - 2 * MARGIN - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
}

export const BLACK = fromHex('#000000');
export const WHITE = fromHex('#FFFFFF');
export const DARK_GREY = fromHex('#555555');
export const GREY = fromHex('#8C8C8C');
export const LIGHT_GREY = fromHex('#D6D6D6');

export const RULE: Pen = { color: BLACK, width: 0.6 };
export const THIN_LINE: Pen = { color: GREY, width: 0.4 };
export const HAIRLINE: Pen = { color: LIGHT_GREY, width: 0.4 };

export const TYPE = {
  title: { size: 24, minSize: 11, color: BLACK, bold: true },
  heading: { size: 14, minSize: 9, color: BLACK, bold: true },
  body: { size: 9, minSize: 7, color: BLACK },
  note: { size: 7.5, minSize: 6, color: DARK_GREY },
} as const;

export function mixed(color: Rgb, other: Rgb, share: number): Rgb {
  const channel = (from: number, to: number): number => Math.round(from + (to - from) * share);
  return { r: channel(color.r, other.r), g: channel(color.g, other.g), b: channel(color.b, other.b) };
}
