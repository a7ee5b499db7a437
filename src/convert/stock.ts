import { EMPTY } from '../pattern/cells';
import type { Inks } from './inks';
import type { Ink } from './match/rules';

/** When pieces run out, the rules of appearance bend: breaking one costs as much as this squared error. */
export const SCARCE_RULE_PENALTY = 20 * 20;

/** Cells of each ink. */
export function countInks(cells: Int16Array, inkCount: number): Int32Array {
  const counts = new Int32Array(inkCount);
  for (let cell = 0; cell < cells.length; cell++) if (cells[cell] !== EMPTY) counts[cells[cell]]++;
  return counts;
}

export function excessOver(stock: readonly number[], counts: Int32Array): number {
  return stock.reduce((excess, pieces, ink) => excess + Math.max(0, counts[ink] - pieces), 0);
}

/** How many more pieces the cells need than are at hand. */
export function missingPieces(cells: Int16Array, { stock }: Inks): number {
  return stock === null ? 0 : excessOver(stock, countInks(cells, stock.length));
}

export function piecesOf(inks: readonly Ink[], stock: readonly number[]): number {
  return inks.reduce((pieces, { index }) => pieces + stock[index], 0);
}

/**
 * How many cells each ink may fill. That is its stock, unless the chosen inks have too few pieces in all:
 * then just enough are added, to the inks that `counts` wants more of.
 */
export function allowances(chosen: readonly Ink[], stock: readonly number[], counts: Int32Array): number[] {
  let missing = Math.max(0, counts.reduce((total, count) => total + count, 0) - piecesOf(chosen, stock));
  let excessLeft = excessOver(stock, counts);
  return stock.map((pieces, ink) => {
    const excess = counts[ink] - pieces;
    if (excess <= 0) return pieces;
    const bought = Math.round((missing * excess) / excessLeft);
    missing -= bought;
    excessLeft -= excess;
    return pieces + bought;
  });
}
