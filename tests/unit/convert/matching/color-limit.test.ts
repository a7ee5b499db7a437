import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { photo } from '../../../../src/convert/photo/photo';
import { EMPTY } from '../../../../src/pattern/cells';
import type { Pixels } from '../../../../src/pattern/geometry';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, paintPortrait, type Channels } from '../../../support/painted-pixels';
import {
  ALL_MATCHERS,
  arbitraryPixels,
  convertToLch,
  countOccurrences,
  createCustomInks,
  createInks,
  MAIN_PALETTE_IDS,
  PERCEPTUAL_MATCHERS,
} from './support';

const SPECTRUM = paintPixels(58, 58, (x, y) => [4.4 * x, 4.4 * y, 255 - 9 * Math.abs(x - y)]);
const EYE_CELLS = [25 * 58 + 24, 25 * 58 + 33];

function paintPortraitWithEyes(iris: Channels): Pixels {
  const pixels = paintPortrait(58, 58);
  for (const cell of EYE_CELLS) pixels.data.set(iris, cell * 4);
  return pixels;
}

describe.each(ALL_MATCHERS)('$name with a numeric limit', ({ matcher, dither }) => {
  it('never exceeds the limit', () => {
    fc.assert(
      fc.property(arbitraryPixels, fc.integer({ min: 2, max: 24 }), (pixels, limit) => {
        const cells = finish(matcher(pixels, createInks('hama-midi', { dither, limit })));
        expect(new Set(cells.filter((cell) => cell !== EMPTY)).size).toBeLessThanOrEqual(limit);
      }),
    );
  });

  it('prefers a rare distinct colour to the second of two common similar ones', () => {
    const colors = [
      { r: 200, g: 30, b: 30 },
      { r: 208, g: 36, b: 36 },
      { r: 30, g: 60, b: 200 },
    ];
    const colorIndexByColumn = [0, 0, 0, 0, 0, 1, 1, 1, 1, 2];
    const pixels = paintPixels(10, 10, (x) => Object.values(colors[colorIndexByColumn[x]]));
    const cells = finish(matcher(pixels, createCustomInks(colors, { dither, limit: 2 })));
    expect(countOccurrences(cells, 2)).toBe(10);
  });
});

describe.each(PERCEPTUAL_MATCHERS)('$name', ({ matcher, dither }) => {
  it('uses more than 30 colours for a spectrum under All', () => {
    const cells = finish(matcher(SPECTRUM, createInks('dmc', { dither, limit: 'all' })));
    expect(new Set(cells).size).toBeGreaterThan(30);
  });

  it('uses at most 30 colours for a spectrum under Auto', () => {
    const cells = finish(matcher(SPECTRUM, createInks('dmc', { dither, limit: 'auto' })));
    expect(new Set(cells).size).toBeLessThanOrEqual(30);
  });

  it.each(MAIN_PALETTE_IDS)(
    'uses no %s colour for five cells or fewer of a smooth picture under Auto',
    (paletteId) => {
      const cells = finish(matcher(paintPortrait(58, 58), createInks(paletteId, { dither, limit: 'auto' })));
      const counts = [...new Set(cells)].map((inkIndex) => countOccurrences(cells, inkIndex));
      expect(Math.min(...counts)).toBeGreaterThan(5);
    },
  );

  it.each(MAIN_PALETTE_IDS)('keeps two one-cell blue eyes blue in %s under Auto', (paletteId) => {
    const inks = createInks(paletteId, { dither, limit: 'auto' });
    const cells = finish(matcher(paintPortraitWithEyes([40, 100, 180]), inks));
    for (const cell of EYE_CELLS) {
      const { hue, chroma } = convertToLch(inks.colors[cells[cell]]);
      expect(Math.abs(hue - 270)).toBeLessThan(40);
      expect(chroma).toBeGreaterThan(15);
    }
  });
});

it('chooses two inks that mix to the colour over the single nearest ink when dithering', () => {
  const colors = [
    { r: 110, g: 110, b: 190 },
    { r: 140, g: 140, b: 220 },
    { r: 135, g: 122, b: 200 },
  ];
  const cells = finish(
    photo(
      paintPixels(20, 20, () => [125, 125, 205]),
      createCustomInks(colors, { dither: 100, limit: 2 }),
    ),
  );
  expect(new Set(cells)).toEqual(new Set([0, 1]));
});
