import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classic } from '../../../../src/convert/classic';
import type { Inks } from '../../../../src/convert/inks';
import { EMPTY } from '../../../../src/pattern/cells';
import type { Pixels } from '../../../../src/pattern/geometry';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, paintPortrait } from '../../../support/painted-pixels';
import { arbitraryColor, arbitraryPixels, createCustomInks, createInks, MAIN_PALETTE_IDS } from './support';

/** Floyd–Steinberg with a full error buffer and an exhaustive colour search. */
function convertByBruteForce({ width, height, data }: Pixels, { colors, dither }: Inks): Int16Array {
  const cells = new Int16Array(width * height).fill(EMPTY);
  const errors = Array.from(cells, () => [0, 0, 0]);
  const diffuseError = (x: number, y: number, error: number[], weight: number): void => {
    if (x < 0 || x >= width || y >= height) return;
    error.forEach((value, channel) => (errors[y * width + x][channel] += value * (dither / 100) * weight));
  };
  for (let cell = 0; cell < cells.length; cell++) {
    if (data[cell * 4 + 3] < 128) continue;
    const [r, g, b] = errors[cell].map((error, channel) =>
      Math.min(255, Math.max(0, data[cell * 4 + channel] + error)),
    );
    const distances = colors.map(
      (color) => 2 * (r - color.r) ** 2 + 4 * (g - color.g) ** 2 + 3 * (b - color.b) ** 2,
    );
    cells[cell] = distances.indexOf(Math.min(...distances));
    const nearest = colors[cells[cell]];
    const error = [r - nearest.r, g - nearest.g, b - nearest.b];
    const x = cell % width;
    const y = Math.floor(cell / width);
    diffuseError(x + 1, y, error, 7 / 16);
    diffuseError(x - 1, y + 1, error, 3 / 16);
    diffuseError(x, y + 1, error, 5 / 16);
    diffuseError(x + 1, y + 1, error, 1 / 16);
  }
  return cells;
}

describe('classic', () => {
  it('equals brute force for any pixels, palette and dithering strength', () => {
    const arbitraryColors = fc.array(arbitraryColor, { minLength: 2, maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(arbitraryPixels, arbitraryColors, fc.nat(100), (pixels, colors, dither) => {
        const inks = createCustomInks(colors, { dither });
        expect(finish(classic(pixels, inks))).toEqual(convertByBruteForce(pixels, inks));
      }),
    );
  });

  it.each(MAIN_PALETTE_IDS)(
    'equals brute force over the whole of %s under the Auto colour limit',
    (paletteId) => {
      const pixels = paintPortrait(58, 58);
      const inks = createInks(paletteId, { dither: 100, limit: 'auto' });
      expect(finish(classic(pixels, inks))).toEqual(convertByBruteForce(pixels, inks));
    },
  );

  it.each([
    [90, 110],
    [110, 90],
  ])('resolves a tie between red levels %i and %i to the earlier colour', (...levels) => {
    const inks = createCustomInks(levels.map((r) => ({ r, g: 0, b: 0 })));
    const cells = finish(
      classic(
        paintPixels(8, 1, () => [100, 0, 0]),
        inks,
      ),
    );
    expect(new Set(cells)).toEqual(new Set([0]));
  });
});
