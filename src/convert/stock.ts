import { EMPTY } from '../pattern/cells';
import type { Inks } from './inks';
import type { Ink } from './match/rules';

/** Replaces `RULE_PENALTY` when stock runs out, so that an excluded ink is preferred to a much worse colour. */
export const LIMITED_STOCK_RULE_PENALTY = 20 * 20;

/** The cell count per ink index. */
export function countInks(cells: Int16Array, inkCount: number): Int32Array {
  const counts = new Int32Array(inkCount);
  for (let cell = 0, cellCount = cells.length; cell < cellCount; cell++) {
    const inkIndex = cells[cell];
    if (inkIndex !== EMPTY) counts[inkIndex]++;
  }
  return counts;
}

/** The total by which `counts` exceeds `limits`. */
export function sumExcess(limits: readonly number[], counts: Int32Array): number {
  return limits.reduce((excess, limit, inkIndex) => excess + Math.max(0, counts[inkIndex] - limit), 0);
}

/** The number of pieces by which `cells` exceeds the stock. */
export function missingPieces(cells: Int16Array, { stock }: Inks): number {
  return stock === null ? 0 : sumExcess(stock, countInks(cells, stock.length));
}

export function sumStock(inks: readonly Ink[], stock: readonly number[]): number {
  return inks.reduce((total, { index }) => total + stock[index], 0);
}

/**
 * The maximum cell count per ink index. It equals `stock` unless `chosen` has fewer pieces than there are cells;
 * that shortfall is distributed in proportion to each ink's excess in `counts`.
 */
export function getCapacities(
  chosen: readonly Ink[],
  stock: readonly number[],
  counts: Int32Array,
): number[] {
  let shortfall = Math.max(0, counts.reduce((total, count) => total + count, 0) - sumStock(chosen, stock));
  let remainingExcess = sumExcess(stock, counts);
  return stock.map((pieceCount, inkIndex) => {
    const excess = counts[inkIndex] - pieceCount;
    if (excess <= 0) return pieceCount;
    const extraCount = Math.round((shortfall * excess) / remainingExcess);
    shortfall -= extraCount;
    remainingExcess -= excess;
    return pieceCount + extraCount;
  });
}
