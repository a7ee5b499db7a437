import { EMPTY, type Cells } from '../../src/pattern/cells';

/** Parses one character per cell: a digit is a value, and "." is `EMPTY`. */
export function parseGrid(rows: readonly string[]): Cells {
  return rows.map((row) => [...row].map((character) => (character === '.' ? EMPTY : Number(character))));
}

export function formatGrid(cells: Cells): string[] {
  return cells.map((row) => row.map((cell) => (cell === EMPTY ? '.' : cell)).join(''));
}
