import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertPixelsToRgb } from '../../../../bench/quality/contact-sheet';
import { scorePattern, type Score } from '../../../../bench/quality/score';
import { classic } from '../../../../src/convert/classic';
import { matchFlatColors } from '../../../../src/convert/match/flat-colors';
import { photo } from '../../../../src/convert/photo/photo';
import { cellsFromFlat, EMPTY } from '../../../../src/pattern/cells';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, paintPortrait, sampleNoise } from '../../../support/painted-pixels';
import {
  ALL_MATCHERS,
  arbitraryColor,
  arbitraryPixels,
  createCustomInks,
  createInks,
  MAIN_PALETTE_IDS,
  type MatcherCase,
} from './support';

function scorePortrait(matcher: MatcherCase['matcher'], paletteId: string, dither: number): Score {
  const pixels = paintPortrait(58, 58);
  const inks = createInks(paletteId, { dither });
  return scorePattern(
    convertPixelsToRgb(pixels),
    cellsFromFlat(finish(matcher(pixels, inks)), 58),
    inks.colors,
  );
}

describe('dithering off', () => {
  it.each([{ matcher: photo }, { matcher: matchFlatColors }])(
    '$matcher.name gives a flat area beside noise one ink',
    ({ matcher }) => {
      fc.assert(
        fc.property(arbitraryColor, fc.constantFrom(...MAIN_PALETTE_IDS), ({ r, g, b }, paletteId) => {
          const pixels = paintPixels(12, 12, (x, y) =>
            [r, g, b].map((level, channel) => (y < 8 ? level : level + 60 * sampleNoise(x, y, channel))),
          );
          const cells = finish(matcher(pixels, createInks(paletteId, { dither: 0 })));
          expect(new Set(cells.subarray(0, 12 * 8)).size).toBe(1);
        }),
      );
    },
  );

  it('photo gives one ink to a faintly noisy area halfway between two inks', () => {
    const inks = createCustomInks([
      { r: 100, g: 100, b: 100 },
      { r: 156, g: 156, b: 156 },
    ]);
    const pixels = paintPixels(20, 20, (x, y) => new Array<number>(3).fill(127 + 3 * sampleNoise(x, y, 0)));
    expect(new Set(finish(photo(pixels, inks))).size).toBe(1);
  });

  it('matchFlatColors keeps two adjacent shades distinct although one ink is nearest to both', () => {
    const inks = createCustomInks([
      { r: 40, g: 90, b: 200 },
      { r: 20, g: 60, b: 160 },
    ]);
    const pixels = paintPixels(8, 1, (x) => (x < 4 ? [44, 96, 206] : [32, 78, 184]));
    expect([...finish(matchFlatColors(pixels, inks))]).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
  });
});

describe.each(MAIN_PALETTE_IDS)('photo in %s', (paletteId) => {
  it('lowers the blurred error as dithering strength rises', () => {
    const errors = [0, 25, 50, 100].map((dither) => scorePortrait(photo, paletteId, dither).far);
    errors.slice(1).forEach((error, index) => expect(error).toBeLessThan(errors[index]));
  });

  it('has under a third of the isolated cells of fully dithered classic', () => {
    expect(scorePortrait(photo, paletteId, 50).confetti).toBeLessThan(
      scorePortrait(classic, paletteId, 100).confetti / 3,
    );
  });
});

it.each(ALL_MATCHERS)('$name leaves exactly the cells with alpha below 128 empty', ({ matcher, dither }) => {
  const transparent = paintPixels(8, 1, () => [0, 0, 0, 0]);
  const property = fc.property(arbitraryPixels, (pixels) => {
    const cells = [...finish(matcher(pixels, createInks('hama-midi', { dither })))];
    expect(cells.map((cell) => cell === EMPTY)).toEqual(
      cells.map((_, index) => pixels.data[index * 4 + 3] < 128),
    );
  });
  fc.assert(property, { examples: [[transparent]] });
});
