import { VARIANTS } from '../../../pattern/crafts';
import { Refusal } from '../../../pattern/refusal';
import type { RawColor, RawPalette } from '../raw-palette';
import { asHex, holdsColor } from './color-cells';
import { findColumns } from './find-columns';
import { headedColumns, namesThread, type Columns } from './headings';
import { restoreIntegerCodes } from './integer-codes';
import { splitRows, type Row } from './split-rows';
import { withTicksRead } from './ticks';

const NO_COLORS =
  'No colours were found in this file. Give each colour a line such as "P01,White,#F1F1F1", ' +
  'or use a palette/1 JSON, GIMP .gpl, Lospec .hex or JASC .pal file.';

/** Matches the first cell of a comment, a header separator or a spreadsheet's total row. */
const IGNORED_ROW = /^(#(\s|#|$)|\/\/|[-:=+]{3}|((grand |sub)?totals?|sum)(:| \d|$))/i;
/** A single token intended as a colour value: it has a "#" or a digit, only hex letters, or one letter repeated. */
const MALFORMED_COLOR = /^(#\w+|[^\s\d]*\d\S*|[a-f]{3,}|(\w)\2+)$/i;

const FREE_TEXT_FIELDS = ['code', 'name', 'alias'];

function getCell({ cells }: Row, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

function getLeadingRows(rows: readonly Row[]): Row[] {
  const first = rows.findIndex((row) => holdsColor(row.cells));
  return rows.slice(0, first < 0 ? rows.length : first);
}

/** The row above the colours that names the most fields. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const candidates = getLeadingRows(rows);
  const colorWidth = rows[candidates.length]?.cells.length ?? 0;
  const scores = candidates.map(({ cells }) => {
    const named = Object.keys(headedColumns(cells)).length;
    // A title such as "Perler" names a field too, but does not span the table.
    return named > 1 || cells.length >= colorWidth ? named : 0;
  });
  return candidates[scores.lastIndexOf(Math.max(1, ...scores))];
}

function getCodeShape(code: string): string {
  return code.replace(/[A-Z]/g, 'A').replace(/[a-z]/g, 'a').replace(/\d+/g, '9');
}

/** Keeps leading rows that look like invalid colours, so that they are reported and not dropped as titles. */
function removeTitleRows(rows: readonly Row[], columns: Columns): Row[] {
  const leading = getLeadingRows(rows);
  const rest = rows.slice(leading.length);
  const codeShapes = new Set(rest.map((row) => getCodeShape(getCell(row, columns.code))).filter(Boolean));
  const isInvalidColor = (row: Row): boolean =>
    MALFORMED_COLOR.test(getCell(row, columns.red ?? columns.hex)) ||
    (row.cells.length > 1 && codeShapes.has(getCodeShape(getCell(row, columns.code))));
  return [...leading.filter(isInvalidColor), ...rest];
}

/** Chinese and Japanese keyboards type full-width digits and letters. Only free text keeps them. */
function normalizeValue(field: string, cell: string): string {
  return FREE_TEXT_FIELDS.includes(field)
    ? cell
    : cell.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));
}

function readColorRow(row: Row, columns: Columns): RawColor {
  const fields: RawColor['fields'] = Object.fromEntries(
    Object.entries(columns).flatMap(([field, column]) =>
      column === undefined ? [] : [[field, normalizeValue(field, getCell(row, column))]],
    ),
  );
  fields.hex &&= asHex(fields.hex);
  // Tables fill every cell, also where a colour has no second name or face.
  if (fields.topHex === fields.hex) delete fields.topHex;
  if (fields.alias === fields.name) delete fields.alias;
  const parts = VARIANTS.filter((variant) => variant in columns);
  const variants = parts.length > 0 ? parts.filter((part) => getCell(row, columns[part]) !== '') : undefined;
  return { place: `Line ${row.line}`, fields, variants };
}

/** Delimited text. A Lospec `.hex` file is a table of one column. */
export function readTable(text: string): RawPalette {
  const rows = splitRows(text);
  const header = findHeader(rows);
  const headings = header?.cells ?? [];
  const isIgnored = ({ cells }: Row): boolean =>
    IGNORED_ROW.test(cells.find(Boolean) ?? '') && !holdsColor(cells);
  const body = rows.filter(
    (row) => row.line > (header?.line ?? 0) && row.cells.join() !== headings.join() && !isIgnored(row),
  );
  const colorRows = body.filter((row) => holdsColor(row.cells));
  const columns = findColumns(colorRows, headedColumns(headings));
  if (columns === null) throw new Refusal(NO_COLORS);
  const colors = (header ? body : removeTitleRows(body, columns)).map((row) => readColorRow(row, columns));
  return {
    craft: namesThread(headings) ? 'cross-stitch' : undefined,
    colors: restoreIntegerCodes(withTicksRead(colors)),
    faults: [],
  };
}
