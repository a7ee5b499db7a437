import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withOptions } from '../../../src/pattern/recipe';
import { createPhotoFacts, createRecipe, createSpriteFacts } from './recipes';

const PHOTO_RECIPE = createRecipe(createPhotoFacts(400, 300));
const SPRITE = createSpriteFacts(160, 240, { columns: 16, rows: 24 });

describe('startingRecipe', () => {
  test('frames a whole photo with the default options', () => {
    expect(PHOTO_RECIPE.framing.crop).toEqual({ x: 0, y: 0, width: 400, height: 300 });
    expect(PHOTO_RECIPE.options).toMatchObject({ columns: 58, rows: 44, rowsAuto: true, dither: true });
  });

  test.each([
    [7, 58],
    [8, 8],
    [31, 31],
    [32, 58],
  ])('gives a picture %i pixels wide %i columns', (width, columns) => {
    expect(createRecipe(createPhotoFacts(width, width)).options.columns).toBe(columns);
  });

  test('gives pixel art one cell per sprite pixel and no dithering in Automatic', () => {
    expect(createRecipe(SPRITE).options).toMatchObject({ columns: 16, rows: 24, dither: false });
  });

  test('keeps the default size and dithering for pixel art in Classic', () => {
    expect(createRecipe(SPRITE, { method: 'classic' }).options).toMatchObject({ columns: 58, dither: true });
  });

  test('frames the centre of a sprite that exceeds the column limit', () => {
    const recipe = createRecipe(createSpriteFacts(400, 200, { columns: 200, rows: 100 }));
    expect(recipe.options).toMatchObject({ columns: 128, rows: 100 });
    expect(recipe.framing.crop).toEqual({ x: 72, y: 0, width: 256, height: 200 });
  });

  test('pads a narrow sprite by whole sprite pixels', () => {
    const recipe = createRecipe(createSpriteFacts(50, 50, { columns: 5, rows: 5 }));
    expect(recipe.framing.crop).toEqual({ x: -10, y: 0, width: 80, height: 50 });
  });
});

describe('withOptions', () => {
  test.each([
    [200, 128, 96],
    [1, 8, 6],
    [30, 30, 23],
  ])('turns %i columns into %i × %i', (input, columns, rows) => {
    expect(withOptions(PHOTO_RECIPE, { columns: input }).options).toMatchObject({ columns, rows });
  });

  test('reshapes the crop to typed rows', () => {
    const { crop } = withOptions(PHOTO_RECIPE, { rows: 58, rowsAuto: false }).framing;
    expect(crop).toEqual({ x: 50, y: 0, width: 300, height: 300 });
  });

  test('returns to the whole picture when rows are set back to auto', () => {
    const square = withOptions(PHOTO_RECIPE, { rows: 58, rowsAuto: false });
    expect(withOptions(square, { rowsAuto: true })).toEqual(PHOTO_RECIPE);
  });

  test('crops a tall picture when auto rows are clamped', () => {
    const recipe = withOptions(createRecipe(createPhotoFacts(100, 1000)), { columns: 128 });
    expect(recipe.options.rows).toBe(256);
    expect(recipe.framing.crop).toEqual({ x: 0, y: 400, width: 100, height: 200 });
  });

  test("keeps a stretched sprite's rows when another option changes", () => {
    const recipe = createRecipe(createSpriteFacts(320, 340, { columns: 32, rows: 32 }));
    expect(withOptions(recipe, { style: 'crosses' }).options).toMatchObject({ columns: 32, rows: 32 });
  });

  test('keeps cells square, apart from the rounding of auto rows', () => {
    const side = fc.integer({ min: 1, max: 4096 });
    const sizeChange = fc.record({ columns: fc.nat(300), rows: fc.nat(400), rowsAuto: fc.boolean() });
    fc.assert(
      fc.property(side, side, fc.array(sizeChange), (width, height, changes) => {
        let recipe = createRecipe(createPhotoFacts(width, height));
        for (const change of changes) recipe = withOptions(recipe, change);
        const { options, framing } = recipe;
        const squareCellRows = (options.columns * framing.crop.height) / framing.crop.width;
        expect(Math.abs(options.rows - squareCellRows)).toBeLessThan(options.rowsAuto ? 0.500001 : 1e-6);
      }),
    );
  });
});
