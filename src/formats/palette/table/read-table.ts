import { VARIANTS } from '../../../pattern/crafts';
import { Refusal } from '../../../pattern/refusal';
import type { RawColor, RawPalette } from '../raw-palette';
import { asHex, holdsColor } from './color-cells';
import { findColumns } from './find-columns';
import { headedColumns, namesThread, type Columns } from './headings';
import { splitRows, type Row } from './split-rows';
import { withTicksRead } from './ticks';

const NO_COLORS =
  'No colours were found in this file. Give each colour a line such as "P01,White,#F1F1F1", ' +
  'or use a palette/1 JSON, GIMP .gpl, Lospec .hex or JASC .pal file.';

/** A comment, a line ruled under the header, or a spreadsheet's total. */
const REMARK = /^(#(\s|#|$)|\/\/|[-:=+]{3}|((grand |sub)?totals?|sum)(:| \d|$))/i;
/** One word that was meant as a colour: it has a "#" or a digit, only hex letters, or one letter repeated. */
const BOTCHED_COLOR = /^(#\w+|[^\s\d]*\d\S*|[a-f]{3,}|(\w)\2+)$/i;

const FREE_TEXT = ['code', 'name', 'alias'];

function cellAt({ cells }: Row, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

function rowsBeforeColors(rows: readonly Row[]): Row[] {
  const first = rows.findIndex((row) => holdsColor(row.cells));
  return rows.slice(0, first < 0 ? rows.length : first);
}

/** The row above the colours that names the most fields. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const candidates = rowsBeforeColors(rows);
  const colorWidth = rows[candidates.length]?.cells.length ?? 0;
  const scores = candidates.map(({ cells }) => {
    const named = Object.keys(headedColumns(cells)).length;
    // A title such as "Perler" names a field too, but does not span the table.
    return named > 1 || cells.length >= colorWidth ? named : 0;
  });
  return candidates[scores.lastIndexOf(Math.max(1, ...scores))];
}

function shapeOf(code: string): string {
  return code.replace(/[A-Z]/g, 'A').replace(/[a-z]/g, 'a').replace(/\d+/g, '9');
}

/** With no header, a faulty first colour must not pass for a title and be dropped unnoticed. */
function withoutTitles(rows: readonly Row[], columns: Columns): Row[] {
  const leading = rowsBeforeColors(rows);
  const rest = rows.slice(leading.length);
  const codeShapes = new Set(rest.map((row) => shapeOf(cellAt(row, columns.code))).filter(Boolean));
  const isFaultyColor = (row: Row): boolean =>
    BOTCHED_COLOR.test(cellAt(row, columns.red ?? columns.hex)) ||
    (row.cells.length > 1 && codeShapes.has(shapeOf(cellAt(row, columns.code))));
  return [...leading.filter(isFaultyColor), ...rest];
}

/** Chinese and Japanese keyboards type full-width digits and letters. Only free text keeps them. */
function plainValue(field: string, cell: string): string {
  return FREE_TEXT.includes(field)
    ? cell
    : cell.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));
}

function colorIn(row: Row, columns: Columns): RawColor {
  const fields: RawColor['fields'] = Object.fromEntries(
    Object.entries(columns).flatMap(([field, column]) =>
      column === undefined ? [] : [[field, plainValue(field, cellAt(row, column))]],
    ),
  );
  fields.hex &&= asHex(fields.hex);
  // Tables fill every cell, also where a colour has no second name or face.
  if (fields.topHex === fields.hex) delete fields.topHex;
  if (fields.alias === fields.name) delete fields.alias;
  const parts = VARIANTS.filter((variant) => variant in columns);
  const variants = parts.length > 0 ? parts.filter((part) => cellAt(row, columns[part]) !== '') : undefined;
  return { place: `Line ${row.line}`, fields, variants };
}

/** Delimited text. A Lospec `.hex` file is a table of one column. */
export function readTable(text: string): RawPalette {
  const rows = splitRows(text);
  const header = findHeader(rows);
  const headings = header?.cells ?? [];
  const isRemark = ({ cells }: Row): boolean => REMARK.test(cells.find(Boolean) ?? '') && !holdsColor(cells);
  const body = rows.filter(
    (row) => row.line > (header?.line ?? 0) && row.cells.join() !== headings.join() && !isRemark(row),
  );
  const colorRows = body.filter((row) => holdsColor(row.cells));
  const columns = findColumns(colorRows, headedColumns(headings));
  if (columns === null) throw new Refusal(NO_COLORS);
  return {
    craft: namesThread(headings) ? 'cross-stitch' : undefined,
    colors: withTicksRead((header ? body : withoutTitles(body, columns)).map((row) => colorIn(row, columns))),
    faults: [],
  };
}
