import { fromHex, toHex } from '../../../pattern/color';
import { MAX_CODE_LENGTH } from '../../../pattern/palette';
import { Refusal } from '../../../pattern/refusal';
import { isChannelValue } from '../field-rules';
import { asHex, isColorCell } from './color-cells';
import type { Columns } from './headings';
import type { Row } from './split-rows';

interface Column {
  index: number;
  cells: string[];
}

/** Not every cell: a faulty row must be reported, and not change what its column is taken for. */
function mostly({ cells }: Column, test: (cell: string, row: number) => boolean): boolean {
  return 2 * cells.filter(test).length >= cells.length;
}

function columnsOf(rows: readonly Row[]): Column[] {
  const width = Math.max(0, ...rows.map((row) => row.cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    cells: rows.map((row) => row.cells[index] ?? ''),
  }));
}

function channelsFrom({ index }: Column): Columns {
  return { red: index, green: index + 1, blue: index + 2 };
}

function spellsHex(red: Column, hex: Column, all: readonly Column[]): boolean {
  return mostly(hex, (cell, row) => {
    const [r, g, b] = all.slice(red.index, red.index + 3).map(({ cells }) => parseInt(cells[row], 10));
    return toHex({ r, g, b }) === toHex(fromHex(asHex(cell)));
  });
}

/** Four numbers in a row are a rising code and a colour, or a colour and a full alpha. Anything else is a guess. */
function chooseRed(starts: readonly Column[], all: readonly Column[]): Column {
  const [first, second] = starts;
  if (!second) return first;
  if (starts.length === 2 && second.index === first.index + 1) {
    const rises = first.cells.every((cell, row) => row === 0 || Number(cell) > Number(first.cells[row - 1]));
    const endsOpaque = all[first.index + 3].cells.every((cell) => cell === '255');
    if (rises !== endsOpaque) return rises ? second : first;
  }
  throw new Refusal(
    'More than three columns could be red, green and blue. Add a first line that names them, such as "code,r,g,b".',
  );
}

function findColor(all: readonly Column[]): Columns | null {
  const isChannel = all.map((column) => mostly(column, isChannelValue));
  const starts = all.filter(({ index }) => isChannel[index] && isChannel[index + 1] && isChannel[index + 2]);
  const hexes = all.filter((column) => mostly(column, isColorCell)).reverse();
  // Six digits with no letter or "#" among them may be item numbers.
  const [sureHex] = [/#/, /\D/].flatMap((sign) =>
    hexes.filter(({ cells }) => cells.some((cell) => sign.test(cell))),
  );
  if (!sureHex && starts.length > 0) {
    const red = chooseRed(starts, all);
    return { ...channelsFrom(red), hex: hexes.find((column) => spellsHex(red, column, all))?.index };
  }
  const hex = sureHex ?? hexes[0];
  if (!hex) return null;
  const red = starts.find((start) => spellsHex(start, hex, all));
  return { ...(red && channelsFrom(red)), hex: hex.index };
}

/** Has a digit or is a few capitals, and is no price, date or phrase. */
function isCodeLike(cell: string): boolean {
  return /\d|^[A-Z-]{1,4}$/.test(cell) && !/\d[.,/:]\d|^\d{4}-\d\d-|[a-z]{3} /.test(cell);
}

function isWordy(cell: string): boolean {
  return /[a-z\u00c0-\uffff]/i.test(cell) && !cell.startsWith('#');
}

/** A brand or a contributor repeats down its column, so columns that vary are tried first. */
function variedFirst(columns: readonly Column[]): Column[] {
  const varied = columns.filter(({ cells }) => 2 * new Set(cells).size > cells.length);
  return [...new Set([...varied, ...columns])];
}

function findCodeAndName(free: readonly Column[], headed: Columns): Columns {
  const columns = variedFirst(free);
  const fits = (column: Column): boolean => mostly(column, (cell) => cell.length <= MAX_CODE_LENGTH);
  const wordy = columns.filter(({ cells }) => cells.some(isWordy));
  const isUnique = ({ cells }: Column): boolean =>
    !cells.includes('') && new Set(cells).size === cells.length;
  // With two columns of words, the order "code,name" decides.
  const firstOfTwo = wordy.filter(isUnique).length > 1 && fits(wordy[0]) ? wordy[0] : undefined;
  const code =
    headed.code ??
    (columns.find((column) => mostly(column, isCodeLike) && fits(column)) ?? firstOfTwo)?.index;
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
