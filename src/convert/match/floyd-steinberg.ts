import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { HALF_ALPHA } from '../picture/bitmap';
import { runInBatches } from './batches';
import {
  createCandidateLookup,
  findNearestEntry,
  MIN_BOX_BITS,
  type CandidateLookup,
  type PaletteEntry,
} from './nearest-rgb';

interface Diffusion {
  pixels: Pixels;
  getCandidates: CandidateLookup;
  strength: number;
  /** Red, green and blue error for each cell of the next row, after one cell of left padding. */
  rowErrors: Float64Array;
  cells: Int16Array;
}

/** Includes filtering the octree boxes, which dominates the first rows. */
const MICROSECONDS_PER_CELL = 5;

/** Channels are unrolled and errors kept in local variables, because array accesses and calls are slow without a JIT. */
function ditherRow({ pixels, getCandidates, strength, rowErrors, cells }: Diffusion, y: number): void {
  const { width, data } = pixels;
  // `previous*` is 1/16 of the previous cell's error; `pending*` is the error accumulated for the cell beneath it.
  let [previousR, previousG, previousB, pendingR, pendingG, pendingB] = [0, 0, 0, 0, 0, 0];
  let errorOffset = 0;
  for (let cell = y * width, end = cell + width; cell < end; cell++, errorOffset += 3) {
    const offset = cell * 4;
    let errorR = 0;
    let errorG = 0;
    let errorB = 0;
    if (data[offset + 3] >= HALF_ALPHA) {
      let r = data[offset] + (rowErrors[errorOffset + 3] + 7 * previousR);
      let g = data[offset + 1] + (rowErrors[errorOffset + 4] + 7 * previousG);
      let b = data[offset + 2] + (rowErrors[errorOffset + 5] + 7 * previousB);
      r = r < 0 ? 0 : r > 255 ? 255 : r;
      g = g < 0 ? 0 : g > 255 ? 255 : g;
      b = b < 0 ? 0 : b > 255 ? 255 : b;
      const entries = getCandidates(r, g, b, MIN_BOX_BITS);
      const nearest = entries.length === 1 ? entries[0] : findNearestEntry(entries, r, g, b);
      cells[cell] = nearest.index;
      errorR = ((r - nearest.r) * strength) / 16;
      errorG = ((g - nearest.g) * strength) / 16;
      errorB = ((b - nearest.b) * strength) / 16;
    }
    rowErrors[errorOffset] = pendingR + 3 * errorR;
    rowErrors[errorOffset + 1] = pendingG + 3 * errorG;
    rowErrors[errorOffset + 2] = pendingB + 3 * errorB;
    pendingR = previousR + 5 * errorR;
    pendingG = previousG + 5 * errorG;
    pendingB = previousB + 5 * errorB;
    previousR = errorR;
    previousG = errorG;
    previousB = errorB;
  }
  rowErrors.set([pendingR, pendingG, pendingB], errorOffset);
}

/** Left to right and top to bottom, with `dither` from 0 to 100. No error crosses an empty cell. */
export function* floydSteinberg(
  pixels: Pixels,
  entries: readonly PaletteEntry[],
  dither: number,
): Work<Int16Array> {
  const diffusion: Diffusion = {
    pixels,
    getCandidates: createCandidateLookup(entries),
    strength: dither / 100,
    rowErrors: new Float64Array((pixels.width + 1) * 3),
    cells: new Int16Array(pixels.width * pixels.height).fill(EMPTY),
  };
  yield* runInBatches(pixels.height, pixels.width * MICROSECONDS_PER_CELL, (y) => ditherRow(diffusion, y));
  return diffusion.cells;
}
