import { create, type Font } from '@cantoo/fontkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readChartFont } from '../../../scripts/node/load-graphics';
import { baselineDrop } from '../../../src/pattern/baseline';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { labDifference, toLab } from '../../../src/pattern/lab';
import { PALETTE_COLORS, type PaletteColor } from '../../../src/pattern/palette';
import { SYMBOL_FAMILIES } from '../../../src/pattern/symbol-families';
import { assignSymbols, cellLabels, SIMILAR_COLORS } from '../../../src/pattern/symbols';
import { anyCells, patternOf } from '../../support/patterns';

const ALL_SYMBOLS = SYMBOL_FAMILIES.join('').split('');
const font = create(readChartFont()) as Font;

function symbolsForAll(colors: PaletteColor[]): string[] {
  return assignSymbols({ cells: [colors.map((_, index) => index)], colors, symbols: [] });
}

function confusablePairs(colors: PaletteColor[]): string[] {
  const symbols = symbolsForAll(colors);
  return SYMBOL_FAMILIES.flatMap((family) => {
    const holders = colors.filter((_, index) => family.includes(symbols[index]));
    return holders.flatMap((color, at) =>
      holders
        .slice(0, at)
        .filter((other) => labDifference(toLab(color), toLab(other)) < SIMILAR_COLORS)
        .map((other) => `${color.code} and ${other.code}`),
    );
  });
}

function largestPalette(colorAt: (index: number) => number[]): PaletteColor[] {
  return Array.from({ length: PALETTE_COLORS.max }, (_, index) => {
    const [r, g, b] = colorAt(index);
    return { code: `C${index}`, name: '', enabled: true, r, g, b };
  });
}

describe('the symbols', () => {
  it('are all in the font, each with an outline of its own', () => {
    expect(ALL_SYMBOLS.filter((symbol) => !font.hasGlyphForCodePoint(symbol.charCodeAt(0)))).toEqual([]);
    const outlines = font.glyphsForString(ALL_SYMBOLS.join('')).map(({ path }) => path.toSVG());
    expect(ALL_SYMBOLS.filter((_, at) => outlines.indexOf(outlines[at]) !== at)).toEqual([]);
  });

  it('have no emoji form', () => {
    // Digits and # become emoji only in a keycap sequence.
    expect(ALL_SYMBOLS.filter((symbol) => /(?![#\d])\p{Emoji}/u.test(symbol))).toEqual([]);
  });

  it('sit in the middle of a cell, for the first forty colours', () => {
    const offCentre = SYMBOL_FAMILIES.slice(0, 40).filter(([symbol]) => {
      const [{ bbox }] = font.glyphsForString(symbol);
      return Math.abs((bbox.minY + bbox.maxY) / 2 / font.unitsPerEm - baselineDrop(symbol)) > 0.1;
    });
    expect(offCentre).toEqual([]);
  });
});

describe('assignSymbols', () => {
  it('gives the clearest symbols to the commonest colours, and none to unused ones', () => {
    const symbols = assignSymbols(patternOf([[3, 3, 3, 3, 0, 0, 1, -1]]));
    expect(symbols.slice(0, 5)).toEqual(['○', '★', '', '✕', '']);
  });

  it('gives each of 512 colours its own, even when they are all alike', () => {
    const symbols = symbolsForAll(largestPalette(() => [90, 90, 90]));
    expect(new Set(symbols.filter(Boolean)).size).toBe(512);
  });

  it('keeps similar colours in different families across 512 colours', () => {
    const cube = largestPalette((index) =>
      [index >> 6, (index >> 3) & 7, index & 7].map((step) => 36 * step),
    );
    expect(confusablePairs(cube)).toEqual([]);
  });

  it.each(BUILT_IN_PALETTES)(
    'keeps similar colours in different families across all of $name',
    ({ colors }) => {
      fc.assert(
        fc.property(fc.shuffledSubarray(colors, { minLength: colors.length }), (shuffled) => {
          expect(confusablePairs(shuffled)).toEqual([]);
        }),
        { numRuns: 10 },
      );
    },
  );

  it('keeps symbols through edits, also those of colours no longer used', () => {
    fc.assert(
      fc.property(anyCells(300), anyCells(300), (cells, edited) => {
        const before = assignSymbols(patternOf(cells, 'dmc'));
        const after = assignSymbols(patternOf(edited, 'dmc', { symbols: before }));
        expect(after.filter((_, index) => before[index])).toEqual(before.filter(Boolean));
        const everUsed = new Set([...cells, ...edited].flat().filter((cell) => cell >= 0));
        expect(new Set(after.filter(Boolean)).size).toBe(everUsed.size);
      }),
    );
  });

  it('replaces a repeated or unprintable symbol', () => {
    const symbols = assignSymbols(patternOf([[0, 1, 2]], 'dmc', { symbols: ['★', '★', '狐'] }));
    expect(symbols.slice(0, 3)).toEqual(['★', '✕', '○']);
  });
});

describe('cellLabels', () => {
  it.each([
    ['short codes', 'hama-midi', [0, 1], ['01', '02']],
    ['symbols for long codes', 'perler', [0, 1], ['✕', '○']],
    ['symbols for thread, however short its codes', 'dmc', [3, 4], ['✕', '○']],
  ])('gives %s', (_, palette, row, expected) => {
    const labels = cellLabels(patternOf([row], palette));
    expect(row.map((cell) => labels[cell])).toEqual(expected);
  });
});
