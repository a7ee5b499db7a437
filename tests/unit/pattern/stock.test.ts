import { describe, expect, test } from 'vitest';
import type { Palette, PaletteColor } from '../../../src/pattern/palette';
import { describeNeed, describeShopping, shoppingList } from '../../../src/pattern/shopping';
import { kitsFor, stockFor, withKit, withoutUsed, type Kit } from '../../../src/pattern/stock';
import { builtIn, cellsBy, patternOf } from '../../support/patterns';

const LEGO = builtIn('lego');
const LEGO_COPY: Palette = { ...LEGO, id: 'copy', kind: 'user', sourceId: 'lego' };
const BLACK = '26';
const PEARL_GOLD = '297';
const KIT: Kit = {
  number: '1',
  name: 'Kit',
  pieces: [
    { code: BLACK, quantity: 100 },
    { code: PEARL_GOLD, quantity: 20 },
  ],
};

function getEnabledQuantities(colors: PaletteColor[]): Record<string, number | undefined> {
  return Object.fromEntries(
    colors.filter(({ enabled }) => enabled).map(({ code, quantity }) => [code, quantity]),
  );
}

function updateColor(colors: PaletteColor[], code: string, change: Partial<PaletteColor>): PaletteColor[] {
  return colors.map((color) => (color.code === code ? { ...color, ...change } : color));
}

test.each([
  ['lego', LEGO_COPY],
  ['copy', LEGO_COPY],
  ['dmc', null],
  [null, null],
])('stockFor resolves the palette id %s', (paletteId, expected) => {
  const imported = { ...LEGO_COPY, id: 'imported', sourceId: null };
  expect(stockFor(paletteId, [imported, LEGO_COPY])).toBe(expected);
});

describe('kits', () => {
  test('a copy of the LEGO palette offers the sets with checked counts', () => {
    expect(
      kitsFor(LEGO_COPY)
        .map(({ number }) => number)
        .join(' '),
    ).toBe('21226 31197 31198 31199 31200 31201 31202 31203 31207 40179');
  });

  test('every piece of every kit is a colour of the LEGO palette', () => {
    const codes = new Set(LEGO.colors.map(({ code }) => code));
    expect(kitsFor(LEGO).flatMap(({ pieces }) => pieces.filter(({ code }) => !codes.has(code)))).toEqual([]);
  });

  test('the first kit enables only its colours, including pearl ones', () => {
    expect(getEnabledQuantities(withKit(LEGO.colors, KIT))).toStrictEqual({ [BLACK]: 100, [PEARL_GOLD]: 20 });
  });

  test('a second kit adds to the quantities', () => {
    expect(getEnabledQuantities(withKit(withKit(LEGO.colors, KIT), KIT))).toStrictEqual({
      [BLACK]: 200,
      [PEARL_GOLD]: 40,
    });
  });

  test('a kit keeps the recorded stock of other colours', () => {
    const colors = updateColor(LEGO.colors, '1', { quantity: 7 });
    expect(getEnabledQuantities(withKit(colors, KIT))).toMatchObject({ '1': 7, [BLACK]: 100 });
  });
});

test.each([
  [100, 70],
  [10, 0],
  [undefined, undefined],
])('deducting 30 pieces from a quantity of %s leaves %s', (quantity, expected) => {
  const color = { ...LEGO.colors[0], quantity };
  // `index` differs from the stock's, because colours are matched by code.
  expect(withoutUsed([color], [{ index: 5, color, count: 30 }])[0].quantity).toBe(expected);
});

describe('shopping list for 2,500 beads', () => {
  const pattern = patternOf(cellsBy(50, 50, () => 0));

  function createStock(change: Partial<PaletteColor>): Palette {
    const hama = builtIn('hama-midi');
    return { ...hama, colors: updateColor(hama.colors, '01', change) };
  }

  test.each<[Partial<PaletteColor>, string]>([
    [{}, '3 bags (2,500 beads)'],
    [{ quantity: 1499 }, '2 bags (1,001 beads), on top of 1,499 in stock'],
    [{ quantity: 1500 }, '1 bag (1,000 beads), on top of 1,500 in stock'],
    [{ quantity: 9000 }, 'in stock (2,500 needed)'],
    [{ quantity: 9000, enabled: false }, '3 bags (2,500 beads)'],
  ])('with stock %j needs %s', (change, expected) => {
    const [item] = shoppingList(pattern, createStock(change));
    expect(describeNeed(item, pattern.material)).toBe(expected);
  });

  test('rounds packs up for each colour separately', () => {
    const twoColors = patternOf(cellsBy(50, 50, (x) => x % 2));
    expect(describeShopping(shoppingList(twoColors, null), pattern.material)).toBe(
      'To buy: 4 bags (2,500 beads)',
    );
  });
});
