import Papa from 'papaparse';
import { Refusal } from '../../../pattern/refusal';
import { checkEntryCount } from '../color-count';
import { holdsColor } from './color-cells';
import { headedColumns } from './headings';

export interface Row {
  line: number;
  /** Trimmed, without the empty ones at the end. */
  cells: string[];
}

interface Table {
  rows: Row[];
  /** Where quotation marks first fail to pair up. */
  badQuoteLine: number | undefined;
}

/** Later columns are ignored, like any that the app does not know. */
const MAX_COLUMNS = 100;
/** Papa Parse takes quadratic time over a line full of stray quotation marks. */
const MAX_LINE_LENGTH = 4000;
const SAMPLE_LINES = 40;
const HAS_CELL = /[^,;|"\s]/;

/** Papa Parse sees a quotation mark only at a cell's very start, not after a space or in a spreadsheet's `="01"`. */
function withQuotesAtCellStart(delimiter: string, text: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *=?((?:"[^"]*")+)`, 'gm'), '$1$2');
}

function splitAt(delimiter: string, text: string): Table {
  const { data, errors } = Papa.parse<string[]>(withQuotesAtCellStart(delimiter, text), {
    delimiter,
    newline: '\n',
  });
  const table: Table = { rows: [], badQuoteLine: undefined };
  let line = 1;
  data.forEach((rawCells, index) => {
    if (index === errors[0]?.row) table.badQuoteLine = line;
    const cells = rawCells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0) table.rows.push({ line, cells });
    line += rawCells.join('').split('\n').length;
  });
  return table;
}

/** Spaces also occur inside names, so they separate cells only where every colour then has as many. */
function splitAtSpaces(spaces: RegExp, text: string): Table {
  const table = splitAt('\t', text.replace(/^ +/gm, '').replace(spaces, '\t'));
  const widths = new Set(table.rows.filter((row) => holdsColor(row.cells)).map((row) => row.cells.length));
  return widths.size === 1 ? table : { ...table, rows: [] };
}

const SPLITTERS: ((text: string) => Table)[] = [
  ...[',', ';', '\t', '|'].map((delimiter) => (text: string) => splitAt(delimiter, text)),
  ...[/ {2,}/g, / +/g].map((spaces) => (text: string) => splitAtSpaces(spaces, text)),
];

function rowsThatMakeSense({ rows }: Table): number {
  return rows.filter(({ cells }) => holdsColor(cells) || Object.keys(headedColumns(cells)).length > 1).length;
}

/** The lines down to the last that has a cell: spreadsheets can add thousands of empty rows. */
function linesInUse(text: string): string[] {
  const lines = text.split('\n');
  while (lines.length > 0 && !HAS_CELL.test(lines[lines.length - 1])) lines.pop();
  checkEntryCount(lines.length);
  const tooLong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (tooLong >= 0) throw new Refusal(`Line ${tooLong + 1} is too long for a table with one colour a line.`);
  return lines;
}

/** Splits at the separator that brings out the most colours. Papa Parse's own guess is misled by titles. */
export function splitRows(text: string): Row[] {
  const lines = linesInUse(text);
  const sample = lines.filter((line) => HAS_CELL.test(line)).slice(0, SAMPLE_LINES);
  const scores = SPLITTERS.map((split) => rowsThatMakeSense(split(sample.join('\n'))));
  const { rows, badQuoteLine } = SPLITTERS[scores.indexOf(Math.max(...scores))](lines.join('\n'));
  if (badQuoteLine === undefined) return rows;
  throw new Refusal(`Line ${badQuoteLine}: a cell starts with a quotation mark, but does not end with one.`);
}
