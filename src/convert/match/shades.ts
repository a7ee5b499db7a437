import { EMPTY } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { HALF_ALPHA } from '../picture/bitmap';
import { paced } from './pacing';

/** Masks for packed RGB: every colour apart, or those within eight levels a channel together. */
export const EXACT = 0xffffff;
export const ALIKE = 0xf8f8f8;

/** The step in green between neighbours that counts as a full edge. */
const EDGE_CONTRAST = 64;

/** Cells of nearly one colour. Channels and attention are sums over those cells. */
export interface Shade extends Rgb {
  cells: number;
  /** How much a viewer looks at it: about 1 a cell, more in the middle of the picture and along edges. */
  attention: number;
}

export interface Shaded {
  shades: Shade[];
  /** Each cell's place in `shades`, or `EMPTY`. */
  shadeOf: Int32Array;
}

function groupRow(
  { width, height, data }: Pixels,
  y: number,
  mask: number,
  known: Map<number, number>,
  into: Shaded,
): void {
  const { shades, shadeOf } = into;
  const down = (2 * y + 1) / height - 1;
  for (let x = 0, cell = y * width; x < width; x++, cell++) {
    const at = cell * 4;
    if (data[at + 3] < HALF_ALPHA) continue;
    const r = data[at];
    const g = data[at + 1];
    const b = data[at + 2];
    const key = ((r << 16) | (g << 8) | b) & mask;
    let index = known.get(key);
    if (index === undefined) {
      index = shades.push({ r: 0, g: 0, b: 0, cells: 0, attention: 0 }) - 1;
      known.set(key, index);
    }
    const across = (2 * x + 1) / width - 1;
    const step = x > 0 ? (g - data[at - 3]) / EDGE_CONTRAST : 0;
    const edge = step * step < 1 ? step * step : 1;
    const shade = shades[index];
    shade.r += r;
    shade.g += g;
    shade.b += b;
    shade.cells++;
    shade.attention += (0.5 + (1 - across * across) * (1 - down * down)) * (1 + edge);
    shadeOf[cell] = index;
  }
}

/** A picture has far fewer shades than cells, so the costly colour maths is done once a shade. */
export function* groupIntoShades(pixels: Pixels, mask: number): Work<Shaded> {
  const shaded: Shaded = { shades: [], shadeOf: new Int32Array(pixels.width * pixels.height).fill(EMPTY) };
  const known = new Map<number, number>();
  yield* paced(pixels.height, pixels.width, (y) => groupRow(pixels, y, mask, known, shaded));
  return shaded;
}

export function meanColor({ r, g, b, cells }: Shade): Rgb {
  return { r: Math.round(r / cells), g: Math.round(g / cells), b: Math.round(b / cells) };
}

export function totalCells(groups: readonly { cells: number }[]): number {
  return groups.reduce((total, { cells }) => total + cells, 0);
}
