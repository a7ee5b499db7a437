import * as v from 'valibot';
import { COLUMNS, EMPTY, ROWS, type Cells } from '../../pattern/cells';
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

const ROW_TEXT = /^(-1|\d{1,3})(\*\d{1,3})?( (-1|\d{1,3})(\*\d{1,3})?){0,127}$/;

function rowFromText(text: string): number[] {
  const row: number[] = [];
  for (const run of text.split(' ')) {
    const value = parseInt(run, 10);
    const star = run.indexOf('*');
    for (let left = star < 0 ? 1 : Number(run.slice(star + 1)); left > 0 && row.length <= COLUMNS.max; left--)
      row.push(value);
  }
  return row;
}

export function gridToText(cells: Cells): string[] {
  return cells.map(rowToText);
}

export const gridFromText = v.pipe(
  v.array(v.pipe(v.string(), v.regex(ROW_TEXT))),
  v.minLength(ROWS.min),
  v.maxLength(ROWS.max),
  v.mapItems(rowFromText),
  v.check(([first]) => first.length > 0 && first.length <= COLUMNS.max),
);

export function isGridLike(grid: Cells, model: Cells, valueLimit: number): boolean {
  return (
    grid.length === model.length &&
    grid.every((row) => row.length === model[0].length && Math.max(EMPTY, ...row) < valueLimit)
  );
}
