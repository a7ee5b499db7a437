import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { HALF_ALPHA } from '../picture/bitmap';
import { contendersAmong, nearestEntry, SMALLEST_BOX_BITS, type Contenders, type Entry } from './nearest-rgb';
import { paced } from './pacing';

interface Diffusion {
  pixels: Pixels;
  contenders: Contenders;
  strength: number;
  /** Red, green and blue error for each cell of the next row, after one spare cell on the left. */
  below: Float64Array;
  cells: Int16Array;
}

/**
 * Channels are spelt out and errors carried in variables, because without a JIT every array access and call
 * costs as much as five sums.
 */
function ditherRow({ pixels, contenders, strength, below, cells }: Diffusion, y: number): void {
  const { width, data } = pixels;
  // Sixteenths of the last cell's error, and what has gathered for the cell under it.
  let [lastR, lastG, lastB, underR, underG, underB] = [0, 0, 0, 0, 0, 0];
  let slot = 0;
  for (let cell = y * width, end = cell + width; cell < end; cell++, slot += 3) {
    const at = cell * 4;
    let errorR = 0;
    let errorG = 0;
    let errorB = 0;
    if (data[at + 3] >= HALF_ALPHA) {
      let r = data[at] + (below[slot + 3] + 7 * lastR);
      let g = data[at + 1] + (below[slot + 4] + 7 * lastG);
      let b = data[at + 2] + (below[slot + 5] + 7 * lastB);
      r = r < 0 ? 0 : r > 255 ? 255 : r;
      g = g < 0 ? 0 : g > 255 ? 255 : g;
      b = b < 0 ? 0 : b > 255 ? 255 : b;
      const entries = contenders(r, g, b, SMALLEST_BOX_BITS);
      const nearest = entries.length === 1 ? entries[0] : nearestEntry(entries, r, g, b);
      cells[cell] = nearest.index;
      errorR = ((r - nearest.r) * strength) / 16;
      errorG = ((g - nearest.g) * strength) / 16;
      errorB = ((b - nearest.b) * strength) / 16;
    }
    below[slot] = underR + 3 * errorR;
    below[slot + 1] = underG + 3 * errorG;
    below[slot + 2] = underB + 3 * errorB;
    underR = lastR + 5 * errorR;
    underG = lastG + 5 * errorG;
    underB = lastB + 5 * errorB;
    lastR = errorR;
    lastG = errorG;
    lastB = errorB;
  }
  below.set([underR, underG, underB], slot);
}

/** Left to right and top to bottom, with `dither` from 0 to 100. No error crosses an empty cell. */
export function* floydSteinberg(pixels: Pixels, entries: readonly Entry[], dither: number): Work<Int16Array> {
  const diffusion: Diffusion = {
    pixels,
    contenders: contendersAmong(entries),
    strength: dither / 100,
    below: new Float64Array((pixels.width + 1) * 3),
    cells: new Int16Array(pixels.width * pixels.height).fill(EMPTY),
  };
  yield* paced(pixels.height, pixels.width * 4, (y) => ditherRow(diffusion, y));
  return diffusion.cells;
}
