import Papa from 'papaparse';
import { Refusal } from '../../../pattern/refusal';
import { filledLines } from '../../text';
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

/** Unwraps `="01"`, which keeps a spreadsheet from dropping the zero, and quotes that follow a space. */
function tidyCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .trim();
}

function splitAt(delimiter: string, text: string): Table {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const table: Table = { rows: [], badQuoteLine: undefined };
  let line = 1;
  data.forEach((rawCells, index) => {
    if (index === errors[0]?.row) table.badQuoteLine = line;
    const cells = rawCells.slice(0, MAX_COLUMNS).map(tidyCell);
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

/** Splits at the separator that brings out the most colours. Papa Parse's own guess is misled by titles. */
export function splitRows(text: string): Row[] {
  const lines = filledLines(text).filter((line) => /[^,;|\s]/.test(line.text));
  checkEntryCount(lines.length);
  const longLine = lines.find((line) => line.text.length > MAX_LINE_LENGTH);
  if (longLine) throw new Refusal(`Line ${longLine.number} is too long for a table with one colour a line.`);
  const sample = lines
    .slice(0, SAMPLE_LINES)
    .map((line) => line.text)
    .join('\n');
  const scores = SPLITTERS.map((split) => rowsThatMakeSense(split(sample)));
  const { rows, badQuoteLine } = SPLITTERS[scores.indexOf(Math.max(...scores))](text);
  checkEntryCount(rows.length);
  if (badQuoteLine === undefined) return rows;
  throw new Refusal(`Line ${badQuoteLine}: a cell starts with a quotation mark, but does not end with one.`);
}
