import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Inks } from '../../../../src/convert/inks';
import { missingPieces } from '../../../../src/convert/stock';
import { EMPTY } from '../../../../src/pattern/cells';
import { METHODS, type ColorLimit } from '../../../../src/pattern/options';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, paintPortrait } from '../../../support/painted-pixels';
import {
  ALL_MATCHERS,
  arbitraryColor,
  arbitraryPixels,
  countOccurrences,
  createBlackWhitePalette,
  createCustomInks,
  createInks,
  startConversion,
} from './support';

type StockedInks = Inks & { stock: number[] };

const arbitraryLimit: fc.Arbitrary<ColorLimit> = fc.oneof(
  fc.constantFrom<ColorLimit>('auto', 'all'),
  fc.integer({ min: 2, max: 8 }),
);
const arbitraryQuantity = fc.oneof(
  { arbitrary: fc.nat(30), weight: 16 },
  { arbitrary: fc.constant(0), weight: 3 },
  { arbitrary: fc.constant(Infinity), weight: 1 },
);
const arbitraryStockedInks: fc.Arbitrary<StockedInks> = fc
  .tuple(
    fc.array(fc.tuple(arbitraryColor, arbitraryQuantity), { minLength: 2, maxLength: 14 }),
    arbitraryLimit,
  )
  .map(([entries, limit]) => ({
    ...createCustomInks(
      entries.map(([color]) => color),
      { limit },
    ),
    stock: entries.map(([, quantity]) => quantity),
  }));

/** The number of filled cells minus the most pieces that any set within the colour limit has. */
function getShortfall(cells: Int16Array, { stock, limit }: StockedInks): number {
  const usable = [...stock]
    .sort((first, second) => second - first)
    .slice(0, typeof limit === 'number' ? limit : undefined);
  return (
    cells.length - countOccurrences(cells, EMPTY) - usable.reduce((total, quantity) => total + quantity, 0)
  );
}

function findOverusedInks(cells: Int16Array, stock: number[]): number[] {
  return [...stock.keys()].filter((inkIndex) => countOccurrences(cells, inkIndex) > stock[inkIndex]);
}

describe.each(ALL_MATCHERS)('$name within stock', ({ matcher, dither }) => {
  it('never exceeds a stock that has enough pieces', () => {
    fc.assert(
      fc.property(arbitraryPixels, arbitraryStockedInks, (pixels, inks) => {
        const cells = finish(matcher(pixels, { ...inks, dither }));
        fc.pre(getShortfall(cells, inks) <= 0);
        expect(findOverusedInks(cells, inks.stock)).toEqual([]);
      }),
    );
  });

  it('reports exactly the shortfall of a stock that has too few pieces', () => {
    fc.assert(
      fc.property(arbitraryPixels, arbitraryStockedInks, (pixels, inks) => {
        const cells = finish(matcher(pixels, { ...inks, dither }));
        fc.pre(getShortfall(cells, inks) > 0);
        expect(missingPieces(cells, inks)).toBe(getShortfall(cells, inks));
      }),
    );
  });

  it('respects a numeric colour limit', () => {
    fc.assert(
      fc.property(
        arbitraryPixels,
        arbitraryStockedInks,
        fc.integer({ min: 2, max: 8 }),
        (pixels, inks, limit) => {
          const cells = finish(matcher(pixels, { ...inks, dither, limit }));
          expect(new Set(cells.filter((cell) => cell !== EMPTY)).size).toBeLessThanOrEqual(limit);
        },
      ),
    );
  });

  it('stays within a stock that needs more than the 30 colours of Auto', () => {
    const inks = createInks('dmc', { dither, limit: 'auto' });
    const stock = inks.colors.map(() => 20);
    expect(findOverusedInks(finish(matcher(paintPortrait(29, 29), { ...inks, stock })), stock)).toEqual([]);
  });

  it('spends a scarce ink on the cells with the worst alternative', () => {
    const colors = [
      { r: 30, g: 30, b: 30 },
      { r: 110, g: 110, b: 110 },
    ];
    const pixels = paintPixels(10, 10, (_, y) => (y < 8 ? [60, 60, 60] : [30, 30, 30]));
    const cells = finish(matcher(pixels, createCustomInks(colors, { dither, stock: [24, Infinity] })));
    // The last 20 of the 100 cells get most of the 24 pieces.
    expect(countOccurrences(cells.subarray(80), 0)).toBeGreaterThanOrEqual(15);
  });
});

describe.each(METHODS)('convert with %s and 200 pieces for 256 cells', (method) => {
  it.each([
    { withinStock: true, expected: 56 },
    { withinStock: false, expected: 0 },
  ])('reports $expected missing when withinStock is $withinStock', ({ withinStock, expected }) => {
    const conversion = finish(
      startConversion(paintPortrait(16, 16), createBlackWhitePalette(100), { method, withinStock }),
    );
    expect(conversion.missingPieces).toBe(expected);
  });
});
