import { EMPTY } from '../pattern/cells';
import type { Inks } from './inks';

/** How many more pieces the cells need than are at hand. */
export function missingPieces(cells: Int16Array, { stock }: Inks): number {
  if (stock === null) return 0;
  const left = [...stock];
  let missing = 0;
  for (let cell = 0; cell < cells.length; cell++)
    if (cells[cell] !== EMPTY && --left[cells[cell]] < 0) missing++;
  return missing;
}
