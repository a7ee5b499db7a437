import { describe, expect, it } from 'vitest';
import { countCells } from '../../../src/pattern/cells';
import { toHex } from '../../../src/pattern/color';
import { PAPER_SIZES } from '../../../src/pattern/print-options';
import { cellsBy, patternOf } from '../../support/patterns';
import { readPdf } from '../../support/read-pdf';
import { colorAt, labelsOf, listedCounts, print, reassembled, renderPage, speckled } from './printing';
import { readCharts } from './read-chart';

const layout = 'stitch';
const SCALE = 4;

/** One page of a plain black and white chart, and the shade at any column and row of it. */
async function plainChart(columns: number, rows: number, number: number) {
  const pdf = await print(
    patternOf(
      cellsBy(columns, rows, () => 40),
      'dmc',
    ),
    { layout, blackAndWhite: true },
  );
  const [first, second] = (await readCharts(pdf))[number - 1];
  const pitch = second.x - first.x;
  const page = await renderPage(pdf, number, SCALE);
  const shadeAt = (column: number, row: number, right = 0, down = 0): string => {
    const x = first.x + (column - first.column - 0.5) * pitch + right;
    const y = first.y + (row - first.row - 0.5) * pitch + down;
    return toHex(colorAt(page, { x, y }, SCALE));
  };
  return { page, shadeAt };
}

describe('the stitch chart', () => {
  it.each(PAPER_SIZES)(
    'has every stitch as text on %s, with three rows repeated between pages',
    async (paperSize) => {
      const pattern = speckled(128, 170, 220, 'dmc');
      const expected = labelsOf(pattern);
      const pages = (await readCharts(await print(pattern, { layout, paperSize }))).filter(
        (cells) => cells.length > 0,
      );
      expect(pages.flat().filter(({ row, column, label }) => label !== expected[row][column])).toEqual([]);

      const unrepeated = pages.flatMap((cells) => {
        const left = Math.min(...cells.map(({ column }) => column));
        const top = cells[0].row;
        return cells.filter(
          ({ column, row }) => (left === 0 || column >= left + 3) && (top === 0 || row >= top + 3),
        );
      });
      expect(reassembled(pattern, unrepeated)).toEqual(expected);
    },
  );

  it.each([10, 120])('has a key of %d colours that trackers can read, with skeins', async (colorCount) => {
    const pattern = speckled(128, 140, colorCount, 'dmc');
    const pages = await readPdf(await print(pattern, { layout }));
    const keyPages = pages.filter(({ text }) => text.includes('Symbol Number Name Stitches Skeins'));
    const counts = countCells(pattern.cells, pattern.colors.length);
    expect(listedCounts(pattern, keyPages)).toEqual(counts);
    const skeins = counts.reduce((sum, count) => sum + Math.ceil(count / 1500), 0);
    expect(keyPages.at(-1)?.text).toContain(` ${skeins} skeins`);
  });

  it('has heavy lines every ten and arrows at the centre', async () => {
    const { shadeAt } = await plainChart(34, 26, 2);
    const isBlack = (shade: string): boolean => shade === '#000000';
    const upTo = (count: number): number[] => Array.from({ length: count }, (_, line) => line + 1);
    expect(upTo(33).filter((column) => isBlack(shadeAt(column, 1.5)))).toEqual([10, 20, 30]);
    expect(upTo(25).filter((row) => isBlack(shadeAt(1.5, row)))).toEqual([10, 20]);
    expect(upTo(33).filter((column) => isBlack(shadeAt(column, 0, 0, -15)))).toEqual([17]);
    expect(upTo(25).filter((row) => isBlack(shadeAt(0, row, -21, 0)))).toEqual([13]);
  });

  it('explains the centre arrows only on pages that have them', async () => {
    const [, ...chartPages] = await readPdf(await print(speckled(128, 256, 3, 'dmc'), { layout }));
    const topRowPages = chartPages.slice(0, 3);
    expect(topRowPages.map(({ text }) => text.includes('mark the centre'))).toEqual([false, true, false]);
  });

  it('shades the repeated columns, and has no colour in black and white', async () => {
    const { page, shadeAt } = await plainChart(100, 20, 3);
    expect(shadeAt(48.5, 1.08)).toBe('#D6D6D6');
    expect(shadeAt(51.5, 1.08)).toBe('#FFFFFF');
    expect(page.data.every((value, at) => at % 4 === 3 || value === page.data[at - (at % 4)])).toBe(true);
  });
});
