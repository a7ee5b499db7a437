import * as v from 'valibot';
import { COLUMNS, ROWS, type Cells } from '../../pattern/cells';
import { cachedByRow } from '../../pattern/row-cache';

/** "3*12 4 -1*5" is twelve cells of colour 3, one of colour 4 and five empty ones. */
const rowToText = cachedByRow((row) => {
  const runs: string[] = [];
  for (let start = 0, end = 1; end <= row.length; end++) {
    if (row[end] === row[start]) continue;
    runs.push(end - start === 1 ? `${row[start]}` : `${row[start]}*${end - start}`);
    start = end;
  }
  return runs.join(' ');
});

const ROW_TEXT = /^(-1|\d{1,3})(\*[1-9]\d{0,2})?( (-1|\d{1,3})(\*[1-9]\d{0,2})?){0,127}$/;

/** Stops one cell past `COLUMNS.max`, so that an oversized row is rejected without being expanded. */
function parseRow(text: string): number[] {
  const row: number[] = [];
  for (const run of text.split(' ')) {
    const value = parseInt(run, 10);
    const separatorIndex = run.indexOf('*');
    const runLength = separatorIndex < 0 ? 1 : Number(run.slice(separatorIndex + 1));
    for (let count = 0; count < runLength && row.length <= COLUMNS.max; count++) row.push(value);
  }
  return row;
}

export function gridToText(cells: Cells): string[] {
  return cells.map(rowToText);
}

/** Parses a rectangular grid within the size limits. */
export const gridFromText = v.pipe(
  v.array(v.pipe(v.string(), v.regex(ROW_TEXT))),
  v.minLength(ROWS.min),
  v.maxLength(ROWS.max),
  v.mapItems(parseRow),
  v.check((rows) => rows.every((row) => row.length === rows[0].length && row.length <= COLUMNS.max)),
);
