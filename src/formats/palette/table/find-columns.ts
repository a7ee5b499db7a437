import { MAX_CODE_LENGTH } from '../../../pattern/palette';
import { columnsOf, mostly, type Column } from './column';
import { findColor } from './find-color';
import type { Columns } from './headings';
import type { Row } from './split-rows';

const DIGIT_OR_INITIALS = /\d|^[A-Z-]{1,4}$/;
const DATE_OR_PHRASE = /\d[/:]\d|\d([-.])\d\d?\1\d|[a-z]{3} /;

function isShortEnoughForCodes(column: Column): boolean {
  return mostly(column, (cell) => cell.length <= MAX_CODE_LENGTH);
}

function looksLikeCodes(column: Column): boolean {
  // Tables do not start with a price, but do with codes that a spreadsheet has written as "3,713".
  const isPrice = (cell: string): boolean => column.index > 0 && /\d[.,]\d/.test(cell);
  const isCode = (cell: string): boolean =>
    DIGIT_OR_INITIALS.test(cell) && !DATE_OR_PHRASE.test(cell) && !isPrice(cell);
  return isShortEnoughForCodes(column) && mostly(column, isCode);
}

function isWordy(cell: string): boolean {
  return /[a-z\u00c0-\uffff]/i.test(cell) && !cell.startsWith('#');
}

/** A brand or a contributor repeats down its column; codes and names do not. */
function varies({ cells }: Column): boolean {
  const filled = cells.filter(Boolean);
  return 2 * new Set(filled).size > filled.length;
}

function numbersTheRows({ cells }: Column): boolean {
  return cells.every((cell, row) => cell === String(Number(cells[0]) + row));
}

function findCode(free: readonly Column[], wordy: readonly Column[]): Column | undefined {
  // Repeats in a first column are faults to report, not a sign of an extra.
  const [first, second] = free.filter(
    (column) => looksLikeCodes(column) && (column.index === 0 || varies(column)),
  );
  if (first) return numbersTheRows(first) && second && second === wordy[0] ? second : first;
  // With two columns of words, the order "code,name" decides.
  return wordy.length > 1 && isShortEnoughForCodes(wordy[0]) ? wordy[0] : undefined;
}

function findCodeAndName(free: readonly Column[], headed: Columns): Columns {
  const wordy = free.filter((column) => varies(column) && column.cells.some(isWordy));
  const code = headed.code ?? findCode(free, wordy)?.index;
  return { code, name: headed.name ?? wordy.find(({ index }) => index !== code)?.index };
}

/** Adds to what the header says, if there is one, by looking at the cells. Null where no column holds colours. */
export function findColumns(rows: readonly Row[], headed: Columns): Columns | null {
  const all = columnsOf(rows);
  const { hex, red, green, blue } = headed;
  const color = (hex ?? red) === undefined ? findColor(all) : { hex, red, green, blue };
  if (color === null) return null;
  const colorIndices = Object.values(color).filter((index) => index !== undefined);
  // "Colour" and "Code" can also head the hex.
  const named = Object.entries(headed).filter(([, index]) => !colorIndices.includes(index));
  const taken = [...colorIndices, ...named.map(([, index]) => index)];
  // Under a header, unknown columns after the colour are extras such as notes.
  const end = Object.keys(headed).length > 0 ? Math.min(...colorIndices) : all.length;
  const free = all.slice(0, end).filter(({ index }) => !taken.includes(index));
  const others: Columns = Object.fromEntries(named);
  return { ...others, ...color, ...findCodeAndName(free, others) };
}
