import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateCartoon } from '../../../bench/sprites/generate-pictures';
import { convert } from '../../../src/convert/convert';
import { displayCopy } from '../../../src/convert/display-copy';
import { loadPicture } from '../../../src/convert/load-picture';
import { EMPTY, sizeOf } from '../../../src/pattern/cells';
import { FRESH_OPTIONS, METHODS } from '../../../src/pattern/options';
import { startingRecipe } from '../../../src/pattern/recipe';
import { finish } from '../../../src/pattern/work';
import { paintPixels, sampleNoise } from '../../support/painted-pixels';
import { builtIn } from '../../support/patterns';
import { BLACK, convertPixels, countValue, createPalette, TRANSPARENT, WHITE } from './picture-support';

const palette = createPalette([BLACK, WHITE]);
const CARTOON = generateCartoon(300, 4);

describe.each(METHODS)('convert with method %s', (method) => {
  const defaults = { ...FRESH_OPTIONS, method };

  it('counts 128 black and 128 white cells in a half-black 16 × 16 picture', () => {
    const pixels = paintPixels(16, 16, (x) => (x < 8 ? BLACK : WHITE));
    const { cells } = convertPixels(pixels, { options: { method, dither: false }, palette });
    expect([countValue(cells, 0), countValue(cells, 1)]).toEqual([128, 128]);
  });

  it.each([20, 300])('dithers a 50%% grey picture of %i pixels to 200 ± 20 cells of each colour', (side) => {
    const pixels = paintPixels(side, side, () => [128, 128, 128]);
    const options = { method, columns: 20, dither: true, ditherStrength: 100 };
    const { cells } = convertPixels(pixels, { options, palette });
    expect(Math.abs(countValue(cells, 0) - 200)).toBeLessThanOrEqual(20);
    expect(Math.abs(countValue(cells, 1) - 200)).toBeLessThanOrEqual(20);
  });

  it('leaves a transparent picture empty', () => {
    const { cells } = convertPixels(
      paintPixels(90, 70, () => TRANSPARENT),
      { options: { method } },
    );
    expect(new Set(cells.flat())).toEqual(new Set([EMPTY]));
  });

  it('leaves exactly the cells outside the picture empty', () => {
    const picture = finish(loadPicture(CARTOON));
    const recipe = startingRecipe(picture.facts, defaults);
    const framing = { ...recipe.framing, crop: { ...recipe.framing.crop, x: -CARTOON.width / 2 } };
    const { cells } = finish(convert(picture, { ...recipe, framing }, palette));
    for (const row of cells) expect(row.map((cell) => cell === EMPTY)).toEqual(row.map((_, x) => x < 29));
  });

  it("gives the recipe's size for a noise picture of any shape", () => {
    const anySide = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 500 }));
    const property = fc.property(anySide, anySide, (width, height) => {
      const noise = paintPixels(width, height, (x, y) =>
        [0, 1, 2, 3].map((channel) => 160 + 160 * sampleNoise(x, y, channel)),
      );
      const picture = finish(loadPicture(noise));
      const recipe = startingRecipe(picture.facts, defaults);
      expect(recipe.options).toMatchObject(sizeOf(finish(convert(picture, recipe, palette)).cells));
    });
    fc.assert(property, { numRuns: 12 });
  });

  it('reports progress that never decreases', () => {
    const picture = finish(loadPicture(CARTOON));
    const progress = [0, ...convert(picture, startingRecipe(picture.facts, defaults), palette), 1];
    const increments = progress.slice(1).map((fraction, index) => fraction - progress[index]);
    expect(Math.min(...increments)).toBeGreaterThan(-1e-9);
  });

  it('gives the same cells after an earlier conversion was cancelled', () => {
    const picture = finish(loadPicture(CARTOON));
    const recipe = startingRecipe(picture.facts, defaults);
    const expected = finish(convert(finish(loadPicture(CARTOON)), recipe, builtIn('perler')));
    convert(picture, recipe, builtIn('perler')).next();
    expect(finish(convert(picture, recipe, builtIn('perler')))).toEqual(expected);
  });
});

describe('displayCopy', () => {
  it('halves a large picture until its long side is at most 2048 pixels', () => {
    const picture = finish(loadPicture(paintPixels(4000, 100, () => WHITE)));
    const { width, height } = finish(displayCopy(picture));
    expect([width, height]).toEqual([2000, 50]);
  });

  it('upscales a small picture without smoothing', () => {
    const picture = finish(loadPicture(paintPixels(16, 1, (x) => (x < 8 ? BLACK : WHITE))));
    expect(finish(displayCopy(picture))).toEqual(paintPixels(768, 48, (x) => (x < 384 ? BLACK : WHITE)));
  });
});
