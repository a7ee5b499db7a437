import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classic } from '../../../../src/convert/classic';
import { BUILT_IN_PALETTES } from '../../../../src/pattern/built-in/palettes';
import type { Rgb } from '../../../../src/pattern/color';
import type { Pixels } from '../../../../src/pattern/geometry';
import { MAX_NEUTRAL_CHROMA } from '../../../../src/pattern/white-and-black';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, sampleNoise, type Channels } from '../../../support/painted-pixels';
import {
  arbitraryColor,
  convertToLch,
  createInks,
  MAIN_PALETTE_IDS,
  PERCEPTUAL_MATCHERS,
  type MatcherCase,
} from './support';

const SIDE = 32;
const GINGER_FUR: Channels = [190, 140, 90];
const SKIN_TONES: Channels[] = [
  [250, 218, 196],
  [226, 176, 132],
  [184, 130, 92],
  [128, 82, 56],
];

function matchColors(
  { matcher, dither }: Omit<MatcherCase, 'name'>,
  pixels: Pixels,
  paletteId: string,
): Rgb[] {
  const inks = createInks(paletteId, { dither });
  return Array.from(finish(matcher(pixels, inks)), (inkIndex) => inks.colors[inkIndex]);
}

/** The top half is `subject`, shaded from left to right. The bottom half is grass, so that green inks are chosen. */
function paintSubjectAboveGrass(subject: Channels): Pixels {
  return paintPixels(SIDE, SIDE, (x, y) =>
    (y < SIDE / 2 ? subject : [130, 160, 80]).map(
      (level) => level * (1 - x / (2 * SIDE)) + 3 * sampleNoise(x, y, 0),
    ),
  );
}

function getTopHalf(colors: Rgb[]): Rgb[] {
  return colors.slice(0, colors.length / 2);
}

function isGreen(color: Rgb): boolean {
  const { chroma, hue } = convertToLch(color);
  return chroma > 5 && hue > 100 && hue < 200;
}

describe.each(PERCEPTUAL_MATCHERS)('$name', (matcherCase) => {
  describe.each([
    { level: 255, codeKey: 'whiteCode' },
    { level: 0, codeKey: 'blackCode' },
  ] as const)('sRGB level $level beside any colour', ({ level, codeKey }) => {
    it.each(BUILT_IN_PALETTES)(`uses only the ${codeKey} of $id`, (palette) => {
      const property = fc.property(arbitraryColor, ({ r, g, b }) => {
        const pixels = paintPixels(12, 12, (_, y) => (y < 6 ? [level, level, level] : [r, g, b]));
        const used = new Set(getTopHalf(matchColors(matcherCase, pixels, palette.id)));
        expect([...used]).toMatchObject([{ code: palette[codeKey] }]);
      });
      fc.assert(property, { numRuns: 10 });
    });
  });

  describe.each(MAIN_PALETTE_IDS)('in %s', (paletteId) => {
    it('uses only neutral colours for a greyscale picture', () => {
      const pixels = paintPixels(SIDE, SIDE, (x, y) =>
        new Array<number>(3).fill(8 * x + 6 * sampleNoise(x, y, 0)),
      );
      const used = [...new Set(matchColors(matcherCase, pixels, paletteId))];
      expect(used.length).toBeGreaterThan(2);
      expect(used.filter((color) => convertToLch(color).chroma > MAX_NEUTRAL_CHROMA)).toEqual([]);
    });

    it.each([...SKIN_TONES, GINGER_FUR])(
      'puts no green on skin or fur of colour %i, %i, %i',
      (...subject) => {
        const colors = matchColors(matcherCase, paintSubjectAboveGrass(subject), paletteId);
        expect(colors.some(isGreen)).toBe(true);
        expect(getTopHalf(colors).filter(isGreen)).toEqual([]);
      },
    );

    it('puts no saturated green on golden fur above lightness 50', () => {
      const colors = matchColors(matcherCase, paintSubjectAboveGrass([230, 208, 155]), paletteId);
      // The last quarter of each row is dark enough to count as olive.
      const fur = getTopHalf(colors).filter((_, cell) => cell % SIDE < 0.75 * SIDE);
      expect(
        fur.map(convertToLch).filter(({ hue, chroma }) => chroma > 20 && hue > 105 && hue < 200),
      ).toEqual([]);
    });

    it.each(SKIN_TONES)('keeps a one-cell pupil on skin of colour %i, %i, %i', (...skin) => {
      const [r, g, b] = skin.map((level) => 0.3 * level);
      const property = fc.property(
        fc.integer({ min: 8, max: 23 }),
        fc.integer({ min: 8, max: 23 }),
        (pupilX, pupilY) => {
          const pixels = paintPixels(SIDE, SIDE, (x, y) => (x === pupilX && y === pupilY ? [r, g, b] : skin));
          const pupil = matchColors(matcherCase, pixels, paletteId)[pupilY * SIDE + pupilX];
          expect(convertToLch(pupil).lightness).toBeLessThan(convertToLch({ r, g, b }).lightness + 15);
        },
      );
      fc.assert(property, { numRuns: 5 });
    });

    it('keeps a one-cell highlight on a dark background', () => {
      const pixels = paintPixels(SIDE, SIDE, (x, y) =>
        x === 10 && y === 12 ? [225, 225, 225] : [50, 35, 30],
      );
      const highlight = matchColors(matcherCase, pixels, paletteId)[12 * SIDE + 10];
      expect(convertToLch(highlight).lightness).toBeGreaterThan(75);
    });
  });
});

it('detects the green that classic puts on the ginger fur fixture', () => {
  const colors = matchColors(
    { matcher: classic, dither: 100 },
    paintSubjectAboveGrass(GINGER_FUR),
    'hama-midi',
  );
  expect(getTopHalf(colors).some(isGreen)).toBe(true);
});
