import { describe, expect, it } from 'vitest';
import { countCells, EMPTY } from '../../../src/pattern/cells';
import { toHex } from '../../../src/pattern/color';
import { PAPER_SIZES } from '../../../src/pattern/print-options';
import { Refusal } from '../../../src/pattern/refusal';
import { cellsBy, patternOf } from '../../support/patterns';
import { readPdf } from '../../support/read-pdf';
import { colorAt, labelsOf, listedCounts, print, reassembled, renderPage, speckled } from './printing';
import { readCharts } from './read-chart';

const layout = 'boards';
const MM_PER_POINT = 25.4 / 72;

describe.each(PAPER_SIZES)('boards on %s', (paperSize) => {
  it.each([
    ['hama-midi', 29, 5],
    ['perler', 29, 4.991],
    ['hama-mini', 57, 2.5],
    ['artkal-c', 50, 2.812],
    ['hama-maxi', 16, 10],
    ['lego', 48, 8],
  ])('keep the cells and pitch of %s, %d at %d mm', async (palette, boardCells, pitchMm) => {
    const pattern = speckled(boardCells + 5, boardCells + 3, 12, palette, { boardCells, pitchMm });
    const pages = await readCharts(await print(pattern, { layout, paperSize }));
    expect(reassembled(pattern, pages.flat())).toEqual(labelsOf(pattern));
    const drifts = pages.flatMap((cells) =>
      cells.flatMap(({ x, y, column, row }) => [
        (x - cells[0].x) * MM_PER_POINT - (column - cells[0].column) * pitchMm,
        (y - cells[0].y) * MM_PER_POINT - (row - cells[0].row) * pitchMm,
      ]),
    );
    expect(Math.max(...drifts.map(Math.abs))).toBeLessThan(0.01);
  });

  it.each([
    ['under each board', speckled(70, 40, 20), 7],
    ['on the next page when they are many', speckled(58, 29, 150, 'artkal-s'), 6],
    ['for each part of a plate larger than the paper', speckled(32, 32, 12, 'lego', { boardCells: 32 }), 5],
    ['for chunks, which have no pitch', speckled(40, 16, 12, 'minecraft'), 4],
  ])('list counts that add up to the chart: %s', async (_, pattern, pageCount) => {
    const pages = await readPdf(await print(pattern, { layout, paperSize }));
    expect(pages).toHaveLength(pageCount);
    const boardPages = pages.filter(({ text }) => /^(Board|Plate|Chunk) \d/.test(text));
    expect(listedCounts(pattern, boardPages)).toEqual(countCells(pattern.cells, pattern.colors.length));
  });
});

describe('the boards layout', () => {
  it('centres each bead on its label', async () => {
    const pattern = speckled(29, 29, 20);
    const [, printed] = await readCharts(await print(pattern, { layout }));
    const page = await renderPage(await print(pattern, { layout, showCodes: false }), 2, 4);
    const nearRim = 2 / MM_PER_POINT;
    const expected = printed.map(({ row, column }) => toHex(pattern.colors[pattern.cells[row][column]]));
    for (const [across, down] of [
      [nearRim, 0],
      [-nearRim, 0],
      [0, nearRim],
      [0, -nearRim],
    ]) {
      expect(printed.map(({ x, y }) => toHex(colorAt(page, { x: x + across, y: y + down }, 4)))).toEqual(
        expected,
      );
    }
  });

  it.each([
    ['cm', '10', 100],
    ['in', '4', 101.6],
  ] as const)('has a true ruler in %s', async (units, last, lengthMm) => {
    const [, { items, text }] = await readPdf(await print(speckled(29, 29, 5), { layout, units }));
    const zero = items.findIndex((item) => item.text === '0');
    const [start, end] = [items[zero], items[zero + Number(last)]];
    expect(text).toContain(`must measure ${last} ${units}`);
    expect((end.x + end.width / 2 - start.x - start.width / 2) * MM_PER_POINT).toBeCloseTo(lengthMm, 1);
  });

  it('mirrors the cells and says so', async () => {
    const pattern = speckled(40, 10, 9, 'perler');
    const pdf = await print(pattern, { layout, mirrored: true });
    expect(reassembled(pattern, (await readCharts(pdf)).flat())).toEqual(
      labelsOf(pattern).map((row) => row.reverse()),
    );
    expect((await readPdf(pdf))[1].text).toContain('Board 1 of 2 (mirrored)');
  });

  it('gives each colour of each board its own page', async () => {
    const pattern = speckled(40, 10, 6);
    const pdf = await print(pattern, { layout, colorAtATime: true });
    const [, ...pages] = await readCharts(pdf);
    expect(pages.map((cells) => new Set(cells.map(({ label }) => label)).size)).toEqual(Array(12).fill(1));
    expect(reassembled(pattern, pages.flat())).toEqual(labelsOf(pattern));
    expect(listedCounts(pattern, (await readPdf(pdf)).slice(1))).toEqual(
      countCells(pattern.cells, pattern.colors.length),
    );
  });

  it('skips an empty board, and points to the neighbouring pages', async () => {
    const cells = cellsBy(58, 58, (x, y) => (x >= 29 && y < 29 ? EMPTY : 0));
    const [, ...pages] = await readPdf(await print(patternOf(cells), { layout }));
    expect(pages.map(({ items }) => items[0].text)).toEqual(['Board 1 of 4', 'Board 3 of 4', 'Board 4 of 4']);
    expect(pages[1].text).toContain('↑ page 2 · → page 4');
  });

  it.each([
    [speckled(20, 20, 5, 'dmc'), /not made on boards/],
    [speckled(20, 20, 5, 'hama-midi', { pitchMm: 400 }), /larger than the paper/],
    [speckled(128, 256, 30, 'lego'), /limit is 2,000/],
  ])('refuses what cannot be printed (%#)', async (pattern, message) => {
    const printing = print(pattern, { layout, colorAtATime: true });
    await expect(printing).rejects.toThrow(Refusal);
    await expect(printing).rejects.toThrow(message);
  });
});
