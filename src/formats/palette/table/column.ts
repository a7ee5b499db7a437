import type { Row } from './split-rows';

export interface Column {
  index: number;
  cells: string[];
}

/** Not every cell: a faulty row must be reported, and not change what its column is taken for. */
export function mostly({ cells }: Column, test: (cell: string, row: number) => boolean): boolean {
  return 2 * cells.filter(test).length >= cells.length;
}

export function columnsOf(rows: readonly Row[]): Column[] {
  const width = Math.max(0, ...rows.map((row) => row.cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    cells: rows.map((row) => row.cells[index] ?? ''),
  }));
}
