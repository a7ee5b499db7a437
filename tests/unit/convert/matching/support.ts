import { converter } from 'culori';
import fc from 'fast-check';
import { classic } from '../../../../src/convert/classic';
import { convert, type Conversion } from '../../../../src/convert/convert';
import { inksFor, type Inks } from '../../../../src/convert/inks';
import { loadPicture } from '../../../../src/convert/load-picture';
import { matchFlatColors } from '../../../../src/convert/match/flat-colors';
import { photo } from '../../../../src/convert/photo/photo';
import type { Rgb } from '../../../../src/pattern/color';
import type { Pixels } from '../../../../src/pattern/geometry';
import { defaultMaterial } from '../../../../src/pattern/material';
import { FRESH_OPTIONS, type ConversionOptions } from '../../../../src/pattern/options';
import type { Palette } from '../../../../src/pattern/palette';
import { startingRecipe, withOptions } from '../../../../src/pattern/recipe';
import { finish, type Work } from '../../../../src/pattern/work';
import { paintPixels } from '../../../support/painted-pixels';
import { builtIn } from '../../../support/patterns';

export interface MatcherCase {
  name: string;
  matcher: (pixels: Pixels, inks: Inks) => Work<Int16Array>;
  dither: number;
}

export const PERCEPTUAL_MATCHERS: MatcherCase[] = [
  { name: 'photo, dithering off', matcher: photo, dither: 0 },
  { name: 'photo, dithering 50%', matcher: photo, dither: 50 },
  { name: 'photo, dithering 100%', matcher: photo, dither: 100 },
  { name: 'matchFlatColors', matcher: matchFlatColors, dither: 0 },
];

export const ALL_MATCHERS: MatcherCase[] = [
  ...PERCEPTUAL_MATCHERS,
  { name: 'classic', matcher: classic, dither: 50 },
];

export const MAIN_PALETTE_IDS = ['hama-midi', 'perler', 'lego', 'dmc'];

export function createInks(paletteId: string, overrides: Partial<Inks> = {}): Inks {
  const palette = builtIn(paletteId);
  return {
    ...inksFor(palette, { ...FRESH_OPTIONS, material: defaultMaterial(palette.craft) }).inks,
    ...overrides,
  };
}

export function createCustomInks(colors: readonly Rgb[], overrides: Partial<Inks> = {}): Inks {
  return { colors, white: null, black: null, limit: 'all', dither: 0, stock: null, ...overrides };
}

/** Black has index 0 and white has index 1. */
export function createBlackWhitePalette(quantity?: number): Palette {
  const colors = [
    { code: 'K', name: 'Black', r: 0, g: 0, b: 0, enabled: true, quantity },
    { code: 'W', name: 'White', r: 255, g: 255, b: 255, enabled: true, quantity },
  ];
  return {
    id: 'black-white',
    name: 'Black and white',
    kind: 'user',
    sourceId: null,
    craft: 'midi-beads',
    colors,
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
}

/** Loads `pixels` with the fresh-install options, then applies `overrides` as a user would. */
export function startConversion(
  pixels: Pixels,
  palette: Palette,
  overrides: Partial<ConversionOptions>,
): Work<Conversion> {
  const picture = finish(loadPicture(pixels));
  return convert(picture, withOptions(startingRecipe(picture.facts, FRESH_OPTIONS), overrides), palette);
}

export function countOccurrences(cells: Iterable<number>, inkIndex: number): number {
  return [...cells].filter((cell) => cell === inkIndex).length;
}

export function convertToLch({ r, g, b }: Rgb): { lightness: number; chroma: number; hue: number } {
  const { l, c, h = 0 } = converter('lch65')({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });
  return { lightness: l, chroma: c, hue: h };
}

const arbitraryByte = fc.nat(255);

export const arbitraryColor: fc.Arbitrary<Rgb> = fc.record({
  r: arbitraryByte,
  g: arbitraryByte,
  b: arbitraryByte,
});

/** Up to 16 × 12 random pixels, with alpha values on both sides of the empty-cell threshold. */
export const arbitraryPixels: fc.Arbitrary<Pixels> = fc
  .tuple(fc.integer({ min: 8, max: 16 }), fc.integer({ min: 1, max: 12 }))
  .chain(([width, height]) => {
    const channels = fc.tuple(
      arbitraryByte,
      arbitraryByte,
      arbitraryByte,
      fc.constantFrom(255, 255, 255, 128, 127, 0),
    );
    return fc
      .array(channels, { minLength: width * height, maxLength: width * height })
      .map((values) => paintPixels(width, height, (x, y) => values[y * width + x]));
  });
