import type { Rgb } from '../../pattern/color';

export interface PaletteEntry extends Rgb {
  /** The index into `Inks.colors`. */
  index: number;
}

/** Returns, in palette order, the entries that can be nearest within the box of side 2^`bits` around a colour. */
export type CandidateLookup = (r: number, g: number, b: number, bits: number) => readonly PaletteEntry[];

/** The octree's boxes halve in side from 2⁷ sRGB levels down to 2³. */
const MAX_BOX_BITS = 7;
export const MIN_BOX_BITS = 3;

/** The nearest entry by 2Δr² + 4Δg² + 3Δb². A tie goes to the earlier entry. */
export function findNearestEntry(
  entries: readonly PaletteEntry[],
  r: number,
  g: number,
  b: number,
): PaletteEntry {
  let nearest = entries[0];
  let minDistance = 1e9;
  for (let index = 0, count = entries.length; index < count; index++) {
    const entry = entries[index];
    const deltaR = r - entry.r;
    const deltaG = g - entry.g;
    const deltaB = b - entry.b;
    const distance = 2 * deltaR * deltaR + 4 * deltaG * deltaG + 3 * deltaB * deltaB;
    if (distance < minDistance) {
      minDistance = distance;
      nearest = entry;
    }
  }
  return nearest;
}

/** Kanungo's filter: removes each entry that is farther, throughout the box, than the one nearest its centre. */
function filterCandidates(
  entries: readonly PaletteEntry[],
  r: number,
  g: number,
  b: number,
  side: number,
): PaletteEntry[] {
  const halfSide = side / 2;
  const {
    r: bestR,
    g: bestG,
    b: bestB,
  } = findNearestEntry(entries, r + halfSide, g + halfSide, b + halfSide);
  const candidates: PaletteEntry[] = [];
  for (let index = 0, candidateCount = 0, count = entries.length; index < count; index++) {
    const entry = entries[index];
    const deltaR = entry.r - bestR;
    const deltaG = entry.g - bestG;
    const deltaB = entry.b - bestB;
    // The difference in squared distance, at the corner of the box that minimises it.
    const extraDistance =
      2 * deltaR * (deltaR + 2 * (bestR - (deltaR > 0 ? r + side : r))) +
      4 * deltaG * (deltaG + 2 * (bestG - (deltaG > 0 ? g + side : g))) +
      3 * deltaB * (deltaB + 2 * (bestB - (deltaB > 0 ? b + side : b)));
    if (extraDistance <= 0) candidates[candidateCount++] = entry;
  }
  return candidates;
}

/** Each box is filtered from its parent on first use, so there is no set-up cost. */
export function createCandidateLookup(entries: readonly PaletteEntry[]): CandidateLookup {
  const lists = [entries];
  const listIndexByBox = new Uint16Array(2 << (3 * (8 - MIN_BOX_BITS)));
  return function getCandidates(r, g, b, bits): readonly PaletteEntry[] {
    const depth = 8 - bits;
    const box = (((((1 << depth) | (r >> bits)) << depth) | (g >> bits)) << depth) | (b >> bits);
    const cachedIndex = listIndexByBox[box];
    if (cachedIndex > 0) return lists[cachedIndex];
    const parentList = bits === MAX_BOX_BITS ? entries : getCandidates(r, g, b, bits + 1);
    const side = 1 << bits;
    const list =
      parentList.length > 1
        ? filterCandidates(parentList, r & -side, g & -side, b & -side, side)
        : parentList;
    listIndexByBox[box] = lists.push(list) - 1;
    return list;
  };
}
