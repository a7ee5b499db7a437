import type { Rgb } from '../../pattern/color';

/** A colour and its place in the palette. */
export interface Entry extends Rgb {
  index: number;
}

/** Boxes of the RGB cube halve in side from 2⁷ levels down to 2³. */
const LARGEST_BOX_BITS = 7;
export const SMALLEST_BOX_BITS = 3;

/** The nearest by 2Δr² + 4Δg² + 3Δb². A tie goes to the earlier entry. */
export function nearestEntry(entries: readonly Entry[], r: number, g: number, b: number): Entry {
  let nearest = entries[0];
  let least = 1e9;
  for (let place = 0, count = entries.length; place < count; place++) {
    const entry = entries[place];
    const red = r - entry.r;
    const green = g - entry.g;
    const blue = b - entry.b;
    const distance = 2 * red * red + 4 * green * green + 3 * blue * blue;
    if (distance < least) {
      least = distance;
      nearest = entry;
    }
  }
  return nearest;
}

/** Drops each entry that the one nearest the box's centre beats in all of the box (Kanungo's filter). */
function contendersIn(entries: readonly Entry[], r: number, g: number, b: number, side: number): Entry[] {
  const half = side / 2;
  const { r: bestR, g: bestG, b: bestB } = nearestEntry(entries, r + half, g + half, b + half);
  const contenders: Entry[] = [];
  for (let place = 0, kept = 0, count = entries.length; place < count; place++) {
    const entry = entries[place];
    const red = entry.r - bestR;
    const green = entry.g - bestG;
    const blue = entry.b - bestB;
    // How much further it is than the best, at the corner that favours it most.
    const further =
      2 * red * (red + 2 * (bestR - (red > 0 ? r + side : r))) +
      4 * green * (green + 2 * (bestG - (green > 0 ? g + side : g))) +
      3 * blue * (blue + 2 * (bestB - (blue > 0 ? b + side : b)));
    if (further <= 0) contenders[kept++] = entry;
  }
  return contenders;
}

/** Gives the few entries, in their order, that can be nearest to a colour with channels from 0 to 255. */
export type Contenders = (r: number, g: number, b: number, bits: number) => readonly Entry[];

/** Boxes are worked out when first visited, each from the one around it, so set-up costs next to nothing. */
export function contendersAmong(entries: readonly Entry[]): Contenders {
  const lists = [entries];
  const listOfBox = new Uint16Array(2 << (3 * (8 - SMALLEST_BOX_BITS)));
  return function contenders(r, g, b, bits): readonly Entry[] {
    const depth = 8 - bits;
    const box = (((((1 << depth) | (r >> bits)) << depth) | (g >> bits)) << depth) | (b >> bits);
    const known = listOfBox[box];
    if (known > 0) return lists[known];
    const around = bits === LARGEST_BOX_BITS ? entries : contenders(r, g, b, bits + 1);
    const side = 1 << bits;
    const list = around.length > 1 ? contendersIn(around, r & -side, g & -side, b & -side, side) : around;
    listOfBox[box] = lists.push(list) - 1;
    return list;
  };
}
