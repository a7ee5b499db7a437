import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import { labDifference, toLab } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import type { Inks } from '../inks';
import { photo } from '../photo/photo';

/** Gives each of the artist's colours one ink. */
export function* matchFlatColors(flat: Pixels, inks: Inks): Work<Int16Array> {
  if (inks.dither > 0) return yield* photo(flat, inks);
  const labs = inks.colors.map(toLab);
  const known = new Map<number, number | null>([
    [0, inks.black],
    [0xffffff, inks.white],
  ]);
  const cells = new Int16Array(flat.width * flat.height).fill(EMPTY);
  for (let cell = 0; cell < cells.length; cell++) {
    const [r, g, b, alpha] = flat.data.subarray(cell * 4, cell * 4 + 4);
    if (alpha < 128) continue;
    const key = (r << 16) | (g << 8) | b;
    let ink = known.get(key) ?? null;
    if (ink === null) {
      const lab = toLab({ r, g, b });
      const differences = labs.map((other) => labDifference(lab, other));
      ink = differences.indexOf(Math.min(...differences));
      known.set(key, ink);
      yield cell / cells.length;
    }
    cells[cell] = ink;
  }
  return cells;
}
