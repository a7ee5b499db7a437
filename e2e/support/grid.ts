import type { GridSize } from '../../src/pattern/cells';
import { boundsOf, type Point } from '../../src/pattern/geometry';
import { fitViewport, getContentRect } from '../../src/ui/grid/viewport';
import type { AppDriver, TestFile } from './app-driver';
import { createTextFile } from './files';
import { getBounds } from './touch';

const COLORS = { K: '#000000', W: '#FFFFFF', R: '#DC1E1E', D: '#8C1414' };

/** In `rows`, each character is one cell: a key of `COLORS`, or "." for an empty cell. */
export function createLmiFile(name: string, rows: string[]): TestFile {
  const codes = Object.keys(COLORS);
  const lines = [
    'LMI 1',
    `size ${rows[0].length} ${rows.length}`,
    'palette Test',
    ...Object.entries(COLORS).map(([code, hex], index) => `color ${index} ${code} ${hex}`),
    ...rows.map((row) => Array.from(row, (code) => (code === '.' ? '-' : codes.indexOf(code))).join(' ')),
  ];
  return createTextFile(`${name}.lmi`, lines.join('\n'));
}

/** Exports the open template as LMI and returns each row's concatenated colour codes, with "." for an empty cell. */
export async function exportRows(app: AppDriver): Promise<string[]> {
  const { buffer } = await app.exportTemplate('Export LMI');
  const lines = buffer
    .toString()
    .trim()
    .split('\n')
    .slice(3)
    .map((line) => line.split(' '));
  const codes = new Map(
    lines.filter(([keyword]) => keyword === 'color').map(([, index, code]) => [index, code]),
  );
  return lines
    .filter(([keyword]) => keyword !== 'color')
    .map((indices) => indices.map((index) => codes.get(index) ?? '.').join(''));
}

/** Returns a function that maps cell coordinates to the cell's centre on the page. The grid must be zoomed to fit. */
export async function createCellLocator(
  app: AppDriver,
  { columns, rows }: GridSize,
): Promise<(x: number, y: number) => Point> {
  await app.waitForGrid();
  const bounds = await getBounds(app.grid);
  const view = fitViewport(boundsOf({ width: columns, height: rows }), getContentRect(bounds));
  return (x, y) => ({
    x: bounds.x + view.x + (x + 0.5) * view.cellSize,
    y: bounds.y + view.y + (y + 0.5) * view.cellSize,
  });
}
