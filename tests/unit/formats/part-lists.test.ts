import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { writeExchange } from '../../../src/formats/exchange/write-exchange';
import { EMPTY } from '../../../src/pattern/cells';
import { chartOf } from '../../../src/pattern/chart';
import type { Palette } from '../../../src/pattern/palette';
import type { Pattern } from '../../../src/pattern/pattern';
import { anyCells, builtIn, patternOf } from '../../support/patterns';
import { readXml } from './read-xml';

const LEGO = builtIn('lego');
const [WHITE, BLACK] = LEGO.colors.filter(({ name }) => name === 'White' || name === 'Black');
const MOSAIC = patternOf([[1, 1, 1, 0, 0, EMPTY]], 'lego', { colors: [WHITE, BLACK] });

function stockOf(quantity: number): Palette {
  return { ...LEGO, colors: MOSAIC.colors.map((color) => ({ ...color, quantity })) };
}

function readWantedList(bytes: Uint8Array): string[][] {
  const find = readXml(bytes);
  return find('ITEM').map((_, item) => ['ITEMID', 'COLOR', 'MINQTY'].map((tag) => find(tag)[item].text));
}

function readPartsCsv(bytes: Uint8Array): string[][] {
  const { data } = Papa.parse<Record<string, string>>(new TextDecoder().decode(bytes).trim(), {
    header: true,
  });
  return data.map((row) => [row.Part, row.Color, row.Quantity]);
}

describe.each([
  { format: 'bricklink', read: readWantedList, black: '11', roundPlate: '4073' },
  { format: 'rebrickable', read: readPartsCsv, black: '0', roundPlate: '6141' },
] as const)('$format', ({ format, read, black, roundPlate }) => {
  const lotsOf = async (change: Partial<Pattern>, stock?: Palette): Promise<string[][]> =>
    read(await writeExchange(format, { ...MOSAIC, ...change }, { stock }));

  test('lists the counts of the chart', async () => {
    await fc.assert(
      fc.asyncProperty(anyCells(30), async (cells) => {
        const pattern = patternOf(cells, 'lego');
        const chart = chartOf(pattern);
        fc.pre(chart.length > 0);
        expect(await lotsOf(pattern)).toEqual(
          chart.map(({ color, count }) => ['3024', color.ids?.[format], `${count}`]),
        );
      }),
      { numRuns: 30 },
    );
  });

  test('orders the chosen part, less what is in stock', async () => {
    const material = { ...MOSAIC.material, variant: 'round-plate' } as const;
    expect(await lotsOf({ material }, stockOf(2))).toEqual([[roundPlate, black, '1']]);
  });

  test('makes one lot of colours that share an id', async () => {
    expect(await lotsOf({ colors: [{ ...WHITE, ids: BLACK.ids }, BLACK] })).toEqual([['3024', black, '5']]);
  });

  test('is refused when there is nothing to buy', async () => {
    await expect(lotsOf({}, stockOf(3))).rejects.toThrow('your stock covers every part');
    await expect(lotsOf({ cells: [[EMPTY]] })).rejects.toThrow('the template is empty');
  });

  test('is refused when a colour has no id', async () => {
    await expect(lotsOf({ colors: [{ ...WHITE, ids: undefined }, BLACK] })).rejects.toThrow(
      'colour id for 1 White.',
    );
  });
});

test('a wanted list has parts, and no XML declaration', async () => {
  const bytes = await writeExchange('bricklink', MOSAIC);
  expect(new TextDecoder().decode(bytes)).toMatch(/^<INVENTORY>/);
  expect(readXml(bytes)('ITEMTYPE').map(({ text }) => text)).toEqual(['P', 'P']);
});
