import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { writeShoppingCsv, writeShoppingText } from '../../../src/formats/shopping-list';
import type { Pattern } from '../../../src/pattern/pattern';
import { shoppingList } from '../../../src/pattern/shopping';
import { builtIn, cellsBy, patternOf } from '../../support/patterns';
import { HOSTILE_NAME } from './support';

const CELLS = cellsBy(100, 20, (x, y) => (y < 18 ? 0 : x < 70 ? 1 : 2));
const BEADS = patternOf(CELLS);
const STOCK = {
  ...builtIn('hama-midi'),
  colors: BEADS.colors.slice(1).map((color) => ({ ...color, quantity: 100 })),
};

function csvWithFirstColor(code: string, name: string): string {
  const pattern: Pattern = {
    ...BEADS,
    cells: [[0]],
    colors: [{ ...BEADS.colors[0], code, name, alias: undefined }],
  };
  return writeShoppingCsv(pattern, shoppingList(pattern, null));
}

test('the CSV has a row for each colour, less the stock', () => {
  expect(writeShoppingCsv(BEADS, shoppingList(BEADS, STOCK)).split('\r\n')).toEqual([
    'Code,Name,Hex,Count,In stock,To buy,Bags (estimate)',
    '01,White,#E5ECF1,1800,,1800,2',
    '02,Cream,#E4E4C5,140,100,40,1',
    '03,Yellow,#E9C704,60,100,0,0',
    '',
  ]);
});

test('no cell of the CSV starts a formula', () => {
  const [, row] = Papa.parse<string[]>(csvWithFirstColor('@SUM(1,"2")', HOSTILE_NAME)).data;
  expect(row.slice(0, 2)).toEqual([`'@SUM(1,"2")`, `'${HOSTILE_NAME}`]);
});

test('the CSV tells Excel when it is more than ASCII', () => {
  expect(csvWithFirstColor('01', '白')).toMatch(/^\ufeffCode,.*01,白,/s);
});

test('the text says what to buy, and that bags are estimates', () => {
  expect(writeShoppingText(BEADS, shoppingList(BEADS, STOCK))).toBe(`Shopping list for Fox
Hama Midi

01 White: 2 bags (1,800 beads)
02 Cream: 1 bag (40 beads), on top of 100 in stock
03 Yellow: in stock (60 needed)

To buy: 3 bags (1,840 beads)
Bags are estimates, at 1,000 beads a bag.
`);
});

test.each([
  ['dmc', 'B5200 Snow White: 2 skeins (1,800 stitches)', 'To buy,Skeins (estimate)'],
  ['lego', '1 × 1 part: Plate\n\n1 White: 1,800 parts', 'To buy'],
  ['minecraft', 'C-WH White Concrete: 29 stacks (1,800 blocks)', 'To buy,Stacks'],
  ['c64', '0 Black: 1,800 pixels', 'To buy'],
])('uses the words of %s', (paletteId, line, lastHeadings) => {
  const pattern = patternOf(CELLS, paletteId);
  const items = shoppingList(pattern, null);
  expect(writeShoppingText(pattern, items)).toContain(`${line}\n`);
  expect(writeShoppingCsv(pattern, items)).toContain(`${lastHeadings}\r\n`);
});
