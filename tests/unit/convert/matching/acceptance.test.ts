import { describe, expect, it } from 'vitest';
import { countCells } from '../../../../src/pattern/cells';
import { METHODS } from '../../../../src/pattern/options';
import { finish } from '../../../../src/pattern/work';
import { paintPixels } from '../../../support/painted-pixels';
import { createBlackWhitePalette, startConversion } from './support';

describe.each(METHODS)('%s with a black and white palette', (method) => {
  it('counts 128 of each colour for a 16 × 16 picture that is half black and half white', () => {
    const pixels = paintPixels(16, 16, (x) => (x < 8 ? [0, 0, 0] : [255, 255, 255]));
    const { cells } = finish(startConversion(pixels, createBlackWhitePalette(), { method, dither: false }));
    expect(countCells(cells, 2)).toEqual([128, 128]);
  });

  it.each([127, 128])('dithers flat grey %i at 20 × 20 into 200 ± 20 of each colour', (level) => {
    const pixels = paintPixels(100, 100, () => [level, level, level]);
    const options = { method, columns: 20, dither: true, ditherStrength: 100 };
    const { cells } = finish(startConversion(pixels, createBlackWhitePalette(), options));
    const [blackCount, whiteCount] = countCells(cells, 2);
    expect(blackCount + whiteCount).toBe(400);
    expect(Math.abs(blackCount - 200)).toBeLessThanOrEqual(20);
  });
});
