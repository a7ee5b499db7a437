import { describe, expect, it } from 'vitest';
import { roundTripJpeg } from '../../../bench/sprites/enlarge';
import { CARTOON_COLORS, generateCartoon } from '../../../bench/sprites/generate-pictures';
import { EMPTY, type Cells } from '../../../src/pattern/cells';
import type { Pixels } from '../../../src/pattern/geometry';
import { METHODS, type Method } from '../../../src/pattern/options';
import { UNADJUSTED, type BackgroundRemoval } from '../../../src/pattern/picture';
import { paintPixels } from '../../support/painted-pixels';
import { BLACK, convertPixels, countValue, createPalette, getAdjacentValues, WHITE } from './picture-support';

const CARTOON = generateCartoon(580, 20);
const EYE = { point: { x: 232, y: 232 }, column: 23, row: 23 };
const WHITE_INDEX = 0;
const BLACK_INDEX = 1;
const palette = createPalette([WHITE, BLACK, CARTOON_COLORS.skin, CARTOON_COLORS.mouth, [128, 128, 128]]);

function removeBackground(
  pixels: Pixels,
  removal: Partial<BackgroundRemoval>,
  method: Method = 'automatic',
): Cells {
  const adjustments = { background: { ...UNADJUSTED.background, ...removal } };
  return convertPixels(pixels, { options: { method, dither: false }, adjustments, palette }).cells;
}

describe.each(METHODS)('background removal from the edges in method %s', (method) => {
  it('empties the background', () => {
    const cells = removeBackground(CARTOON, { fromEdges: true }, method);
    const backgroundShare = 1 - Math.PI * 0.4 * 0.4;
    expect(countValue(cells, EMPTY) / (58 * 58)).toBeCloseTo(backgroundShare, 1);
  });

  it('keeps a white eye inside the subject', () => {
    expect(removeBackground(CARTOON, { fromEdges: true }, method)[EYE.row][EYE.column]).toBe(WHITE_INDEX);
  });

  it('leaves no halo around the outline of a JPEG', async () => {
    const cells = removeBackground(await roundTripJpeg(CARTOON, 75), { fromEdges: true }, method);
    expect(getAdjacentValues(cells, EMPTY)).toEqual(new Set([BLACK_INDEX]));
  });
});

describe('background removal', () => {
  it('removes only the connected area under a tap', () => {
    const cells = removeBackground(CARTOON, { taps: [EYE.point] });
    expect([cells[EYE.row][EYE.column], cells[0][0]]).toEqual([EMPTY, WHITE_INDEX]);
  });

  it('ignores a tap outside the picture', () => {
    expect(countValue(removeBackground(CARTOON, { taps: [{ x: -5, y: 900 }] }), EMPTY)).toBe(0);
  });

  it('removes more of a gradient at a higher tolerance', () => {
    const gradient = paintPixels(255, 40, (x) => [255 - x, 255 - x, 255 - x]);
    const [low, medium, high] = [10, 40, 100].map((tolerance) =>
      countValue(removeBackground(gradient, { taps: [{ x: 0, y: 0 }], tolerance }), EMPTY),
    );
    expect(low).toBeGreaterThan(0);
    expect(medium).toBeGreaterThan(low);
    expect(high).toBeGreaterThan(medium);
  });

  it("does not leak through a sprite's diagonal outline", () => {
    const diamond = paintPixels(15, 15, (x, y) => (Math.abs(x - 7) + Math.abs(y - 7) === 3 ? BLACK : WHITE));
    expect(countValue(removeBackground(diamond, { fromEdges: true }), WHITE_INDEX)).toBe(13);
  });
});
