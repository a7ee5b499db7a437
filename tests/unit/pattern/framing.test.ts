import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { limitZoomFactor, zoomOf } from '../../../src/pattern/framing';
import type { Rect } from '../../../src/pattern/geometry';
import { unorientRect } from '../../../src/pattern/orientation';
import { withOptions, type Recipe } from '../../../src/pattern/recipe';
import {
  filled,
  fitted,
  frameSubject,
  mirrored,
  nudged,
  rotated,
  withCrop,
  withPictureReset,
  zoomed,
} from '../../../src/pattern/reframe';
import { createPhotoFacts, createRecipe, createSpriteFacts } from './recipes';

const PHOTO = createPhotoFacts(400, 300);
const INITIAL = createRecipe(PHOTO);
const SQUARE = withOptions(INITIAL, { rows: 58, rowsAuto: false });
const TOP_LEFT = withCrop(INITIAL, { x: 0, y: 0, width: 200, height: 150 });

function getCrop(recipe: Recipe): Rect {
  return recipe.framing.crop;
}

describe('zoom and pan', () => {
  test('zooms about the centre of the crop', () => {
    expect(getCrop(zoomed(INITIAL, 2))).toEqual({ x: 100, y: 75, width: 200, height: 150 });
  });

  test.each([
    [1000, 10],
    [0.001, 0.1],
  ])('clamps a zoom factor of %d to %d×', (factor, expected) => {
    expect(zoomOf(zoomed(INITIAL, factor).framing)).toBeCloseTo(expected);
  });

  test('lets a crop beyond the zoom limit only move towards it', () => {
    const { framing } = withCrop(INITIAL, { x: 0, y: 0, width: 20, height: 15 });
    expect([limitZoomFactor(framing, 2), limitZoomFactor(framing, 0.9)]).toEqual([1, 0.9]);
  });

  test('moves the crop opposite to the picture', () => {
    expect(getCrop(nudged(INITIAL, { x: 0.1, y: -0.1 }))).toMatchObject({ x: -40, y: 30 });
  });

  test('keeps a quarter of the picture in the frame', () => {
    expect(getCrop(nudged(INITIAL, { x: 50, y: -50 }))).toMatchObject({ x: -300, y: 225 });
  });

  test('ignores a non-finite crop', () => {
    expect(withCrop(INITIAL, { x: NaN, y: 0, width: 200, height: 150 })).toBe(INITIAL);
  });

  test('Fit shows the whole picture in a frame of another shape', () => {
    expect(getCrop(fitted(SQUARE))).toEqual({ x: 0, y: -50, width: 400, height: 400 });
  });

  test('Fill covers the frame with the picture', () => {
    expect(getCrop(filled(fitted(SQUARE)))).toEqual({ x: 50, y: 0, width: 300, height: 300 });
  });
});

describe('trim', () => {
  test('recomputes auto rows for the new subject', () => {
    const subject = { x: 100, y: 50, width: 100, height: 200 };
    expect(frameSubject(INITIAL, PHOTO, subject)).toMatchObject({
      framing: { crop: subject },
      options: { rows: 116 },
    });
  });

  test('keeps a sprite at one cell per pixel', () => {
    const sprite = createSpriteFacts(320, 320, { columns: 32, rows: 32 });
    const trimmed = frameSubject(createRecipe(sprite), sprite, { x: 20, y: 40, width: 120, height: 100 });
    expect(trimmed.options).toMatchObject({ columns: 12, rows: 10 });
  });
});

describe('rotate and mirror', () => {
  test('a clockwise rotation moves a top-left crop to the top right', () => {
    expect(getCrop(rotated(TOP_LEFT, PHOTO))).toEqual({ x: 150, y: 0, width: 150, height: 200 });
  });

  test('a rotation recomputes auto rows', () => {
    expect(rotated(INITIAL, PHOTO).options).toMatchObject({ columns: 58, rows: 77 });
  });

  test('a rotation keeps typed rows', () => {
    const wide = withOptions(INITIAL, { rows: 29, rowsAuto: false });
    expect(rotated(wide, PHOTO)).toMatchObject({
      framing: { crop: { width: 300, height: 150 } },
      options: { rows: 29 },
    });
  });

  test("a rotation swaps a sprite's columns and rows", () => {
    const sprite = createSpriteFacts(160, 240, { columns: 16, rows: 24 });
    expect(rotated(createRecipe(sprite), sprite).options).toMatchObject({ columns: 24, rows: 16 });
  });

  test('mirroring moves a top-left crop to the top right', () => {
    expect(getCrop(mirrored(TOP_LEFT, PHOTO))).toEqual({ x: 200, y: 0, width: 200, height: 150 });
  });

  test('any sequence keeps the same source pixels in the frame', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(rotated, mirrored)), (transforms) => {
        const { framing } = transforms.reduce((recipe, transform) => transform(recipe, PHOTO), TOP_LEFT);
        expect(unorientRect(framing.crop, PHOTO, framing.orientation)).toEqual(getCrop(TOP_LEFT));
      }),
    );
  });
});

describe('withPictureReset', () => {
  const screenshot = createSpriteFacts(1000, 2000, {
    x: 300,
    y: 500,
    width: 160,
    height: 240,
    columns: 16,
    rows: 24,
  });

  test.each([
    ['a photo', PHOTO],
    ['a sprite inside a screenshot', screenshot],
    ['a sprite over the size limit', createSpriteFacts(400, 200, { columns: 200, rows: 100 })],
  ])('restores the initial framing of %s', (_, facts) => {
    const initial = createRecipe(facts);
    const changed = nudged(zoomed(rotated(initial, facts), 2), { x: 0.2, y: 0 });
    expect(withPictureReset(changed, facts)).toEqual(initial);
  });

  test('keeps the columns typed for a sprite', () => {
    const enlarged = withOptions(createRecipe(screenshot), { columns: 32 });
    expect(withPictureReset(zoomed(enlarged, 3), screenshot)).toEqual(enlarged);
  });

  test('clears the adjustments', () => {
    const brightened = { ...INITIAL, adjustments: { ...INITIAL.adjustments, brightness: 40 } };
    expect(withPictureReset(brightened, PHOTO)).toEqual(INITIAL);
  });
});
