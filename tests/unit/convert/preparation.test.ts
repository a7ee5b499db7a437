import { describe, expect, it } from 'vitest';
import { enlargeSprite } from '../../../bench/sprites/enlarge';
import { generateSprite } from '../../../bench/sprites/generate-sprite';
import { findContentBounds } from '../../../src/convert/content-bounds';
import { convert } from '../../../src/convert/convert';
import { loadPicture } from '../../../src/convert/load-picture';
import { applyAdjustments } from '../../../src/convert/picture/adjust';
import { toBitmap, toPixels } from '../../../src/convert/picture/bitmap';
import type { Cells } from '../../../src/pattern/cells';
import { boundsOf, type Pixels, type Rect } from '../../../src/pattern/geometry';
import { FRESH_OPTIONS, METHODS, type Method } from '../../../src/pattern/options';
import { orientSize, UPRIGHT, type Orientation } from '../../../src/pattern/orientation';
import { UNADJUSTED, type Adjustments } from '../../../src/pattern/picture';
import { startingRecipe } from '../../../src/pattern/recipe';
import { finish } from '../../../src/pattern/work';
import { paintPixels, type Channels } from '../../support/painted-pixels';
import { BLACK, convertPixels, createPalette, TRANSPARENT, WHITE } from './picture-support';

const palette = createPalette([BLACK, WHITE]);

describe('adjustments', () => {
  function adjustPixel(channels: Channels, change: Partial<Adjustments>): number[] {
    const bitmap = toBitmap(paintPixels(1, 1, () => channels));
    return [...toPixels(finish(applyAdjustments(bitmap, { ...UNADJUSTED, ...change }))).data];
  }

  it.each([
    { change: {}, expected: [160, 120, 100, 200] },
    { change: { brightness: 100 }, expected: [255, 230, 210, 200] },
    { change: { brightness: -100 }, expected: [50, 10, 0, 200] },
    { change: { contrast: 100 }, expected: [209, 109, 59, 200] },
    { change: { contrast: -50 }, expected: [146, 123, 112, 200] },
    { change: { saturation: 100 }, expected: [190, 110, 70, 200] },
    { change: { saturation: -100 }, expected: [130, 130, 130, 200] },
  ])('apply $change to colour and not to alpha', ({ change, expected }) => {
    expect(adjustPixel([160, 120, 100, 200], change)).toEqual(expected);
  });

  it('leave their input unchanged, because it is cached', () => {
    const pixels = paintPixels(1, 1, () => [10, 20, 30]);
    finish(applyAdjustments(toBitmap(pixels), { ...UNADJUSTED, brightness: 50 }));
    expect([...pixels.data]).toEqual([10, 20, 30, 255]);
  });

  it.each(METHODS)('reach the cells in method %s', (method) => {
    const darkGrey = paintPixels(16, 16, () => [90, 90, 90]);
    const { cells } = convertPixels(darkGrey, {
      options: { method, dither: false },
      adjustments: { brightness: 100 },
      palette,
    });
    expect(new Set(cells.flat())).toEqual(new Set([1]));
  });
});

describe.each(METHODS)('orientation in method %s', (method: Method) => {
  function convertOriented(orientation: Orientation): Cells {
    const picture = finish(loadPicture(paintPixels(160, 120, (x, y) => (x < 60 && y < 40 ? BLACK : WHITE))));
    const crop = boundsOf(orientSize(picture.facts, orientation));
    const options = {
      ...FRESH_OPTIONS,
      method,
      dither: false,
      columns: crop.width / 10,
      rows: crop.height / 10,
    };
    const recipe = { framing: { orientation, subject: crop, crop }, adjustments: UNADJUSTED, options };
    return finish(convert(picture, recipe, palette)).cells;
  }

  function rotateClockwise(cells: Cells): Cells {
    return cells[0].map((_, x) => cells.map((row) => row[x]).reverse());
  }

  it('mirrors left to right', () => {
    const expected = convertOriented(UPRIGHT).map((row) => [...row].reverse());
    expect(convertOriented({ quarterTurns: 0, mirrored: true })).toEqual(expected);
  });

  it.each([false, true])('rotates clockwise with each quarter turn when mirrored is %s', (mirrored) => {
    for (const quarterTurns of [1, 2, 3]) {
      const previous = convertOriented({ quarterTurns: quarterTurns - 1, mirrored });
      expect(convertOriented({ quarterTurns, mirrored })).toEqual(rotateClockwise(previous));
    }
  });
});

describe('findContentBounds', () => {
  function findBounds(pixels: Pixels, orientation: Orientation = UPRIGHT): Rect | null {
    const picture = finish(loadPicture(pixels));
    const recipe = startingRecipe(picture.facts, FRESH_OPTIONS);
    return finish(findContentBounds(picture, { ...recipe, framing: { ...recipe.framing, orientation } }));
  }

  function paintRectangle(margin: Channels): Pixels {
    return paintPixels(200, 100, (x, y) => (x >= 30 && x < 80 && y >= 10 && y < 70 ? BLACK : margin));
  }

  it.each([
    { name: 'transparent', margin: TRANSPARENT },
    { name: 'plain', margin: WHITE },
  ])('trims $name margins', ({ margin }) => {
    expect(findBounds(paintRectangle(margin))).toEqual({ x: 30, y: 10, width: 50, height: 60 });
  });

  it('uses the coordinates of the rotated picture', () => {
    const bounds = findBounds(paintRectangle(WHITE), { quarterTurns: 1, mirrored: false });
    expect(bounds).toEqual({ x: 30, y: 30, width: 60, height: 50 });
  });

  it('trims an enlarged JPEG sprite to whole sprite pixels', async () => {
    const sprite = generateSprite({ width: 32, height: 32, seed: 5, kind: 'character' });
    const lossless = await enlargeSprite(sprite, { factor: 10, kernel: 'nearest' });
    const jpeg = await enlargeSprite(sprite, { factor: 10, kernel: 'nearest', jpegQuality: 80 });
    expect(findBounds(jpeg)?.width).toBeLessThan(jpeg.width);
    expect(findBounds(jpeg)).toEqual(findBounds(lossless));
  });

  it('is null for a picture that is all margin', () => {
    expect(findBounds(paintPixels(50, 50, () => TRANSPARENT))).toBeNull();
  });
});
