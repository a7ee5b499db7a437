import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCells, EMPTY } from '../../../src/pattern/cells';
import { toHex } from '../../../src/pattern/color';
import { codeAndName } from '../../../src/pattern/palette';
import { PAPER_SIZES } from '../../../src/pattern/print-options';
import { cellLabels } from '../../../src/pattern/symbols';
import { anyCells, cellsBy, patternOf } from '../../support/patterns';
import { readPdf } from '../../support/read-pdf';
import { colorAt, labelsOf, listedCounts, print, reassembled, renderPage, speckled } from './printing';
import { readCharts } from './read-chart';

const SCALE = 3;

describe('the standard layout', () => {
  it('gives a 60 × 40 template a chart page and two tiles', async () => {
    const pages = await readPdf(await print(patternOf(cellsBy(60, 40, (x) => (x < 45 ? 0 : 1)))));
    expect(pages).toHaveLength(3);
    for (const text of [
      'Fox',
      '60 × 40 beads',
      '30 × 20 cm',
      '6 boards (3 × 2)',
      'Hama Midi',
      'Page map 2 3',
    ]) {
      expect(pages[0].text).toContain(text);
    }
    expect(pages[0].text).toContain('01 White 1,800 2');
    expect(pages[0].text).toContain('Total: 2,400 beads in 2 colours 3 bags');
    expect(pages[1].text).toContain('Columns 1–40, rows 1–40');
    expect(pages[2].text).toContain('Columns 41–60, rows 1–40');
  });

  it('refers to page 1 when the key of a tile does not fit on its page', async () => {
    const pages = await readPdf(await print(speckled(40, 40, 200, 'dmc')));
    expect(pages.at(-1)?.text).toContain('The colour chart starts on page 1');
  });

  it('numbers one-cell-wide tiles on the page map', async () => {
    const [cover] = await readPdf(await print(speckled(81, 41, 5)));
    expect(cover.text).toContain('Page map 2 3 4 5 6 7');
  });

  it('numbers the page map of a single-row pattern', async () => {
    const [cover] = await readPdf(await print(speckled(128, 1, 5)));
    expect(cover.text).toContain('Page map 2 3 4 5');
  });

  it('keeps the instructions clear of the page map caption of a narrow pattern', async () => {
    const [{ items }] = await readPdf(await print(speckled(8, 256, 5)));
    const [caption] = items.filter(({ text }) => text === 'Page map');
    const [instructions] = items.filter(({ text }) => text === 'How to use it');
    expect(instructions.x).toBeGreaterThan(caption.x + caption.width);
  });

  it('prints any cells where their numbers say they are', () =>
    fc.assert(
      fc.asyncProperty(
        anyCells(40),
        fc.constantFrom('hama-midi', 'perler', 'mard-221'),
        async (cells, palette) => {
          const pattern = patternOf(cells, palette);
          const printed = (await readCharts(await print(pattern))).flat();
          expect(reassembled(pattern, printed)).toEqual(labelsOf(pattern));
        },
      ),
      { numRuns: 25 },
    ));

  it('prints every cell of the largest pattern once, and counts it', async () => {
    const pattern = speckled(128, 256, 30, 'artkal-s');
    const pdf = await print(pattern);
    expect(reassembled(pattern, (await readCharts(pdf)).flat())).toEqual(labelsOf(pattern));
    const [cover] = await readPdf(pdf);
    expect(listedCounts(pattern, [cover])).toEqual(countCells(pattern.cells, pattern.colors.length));
  });

  it('fills each cell with its colour', async () => {
    const pattern = speckled(20, 12, 30);
    const [, printed] = await readCharts(await print(pattern));
    const page = await renderPage(await print(pattern, { showCodes: false }), 2, SCALE);
    expect(printed.map((cell) => toHex(colorAt(page, cell, SCALE)))).toEqual(
      pattern.cells.flat().flatMap((cell) => (cell === EMPTY ? [] : toHex(pattern.colors[cell]))),
    );
  });

  it('tells white from empty with codes off', async () => {
    const allWhite = patternOf(
      cellsBy(8, 1, () => 1),
      'c64',
    );
    const [, [first, second]] = await readCharts(await print(allWhite));
    const pdf = await print(
      { ...allWhite, cells: cellsBy(8, 1, (x) => (x ? 1 : EMPTY)) },
      { showCodes: false },
    );
    expect((await readCharts(pdf)).flat()).toEqual([]);
    const page = await renderPage(pdf, 2, SCALE);
    expect(colorAt(page, first, SCALE).g).toBeLessThan(160);
    expect(colorAt(page, second, SCALE).g).toBe(255);
  });

  it('explains each symbol in the chart', async () => {
    const pattern = speckled(20, 12, 30, 'perler');
    const [cover] = await readPdf(await print(pattern));
    const labels = cellLabels(pattern);
    pattern.colors.slice(0, 30).forEach((color, index) => {
      expect(cover.text).toContain(`${labels[index]} ${codeAndName(color)}`);
    });
  });

  it.each(PAPER_SIZES)(
    'fits 100 colours on page 1 of %s, and continues a longer chart',
    async (paperSize) => {
      for (const [colorCount, chartPages] of [
        [100, 1],
        [200, 2],
      ]) {
        const pattern = speckled(40, 40, colorCount, 'dmc');
        const pages = await readPdf(await print(pattern, { paperSize }));
        expect(pages).toHaveLength(chartPages + 1);
        expect(listedCounts(pattern, pages.slice(0, -1))).toEqual(
          countCells(pattern.cells, pattern.colors.length),
        );
        expect(pages[chartPages - 1].text).toMatch(
          new RegExp(`Total: [\\d,]+ stitches in ${colorCount} colours`),
        );
      }
    },
  );
});
