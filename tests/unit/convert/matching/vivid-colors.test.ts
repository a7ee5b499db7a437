import { converter } from 'culori';
import { describe, expect, it } from 'vitest';
import { fromHex, toHex } from '../../../../src/pattern/color';
import { finish } from '../../../../src/pattern/work';
import { paintPixels } from '../../../support/painted-pixels';
import { createInks, PERCEPTUAL_MATCHERS } from './support';

const toHsl = converter('hsl');

/** HSL hues from -180° to 180°. */
const CASES = [
  { name: 'pure red does not become orange', hex: '#FF0000', minHue: -15, maxHue: 8 },
  { name: 'pure blue does not become purple', hex: '#0000FF', minHue: -160, maxHue: -115 },
];

describe.each(['hama-midi', 'perler', 'lego'])('in %s', (paletteId) => {
  describe.each(PERCEPTUAL_MATCHERS)('with $name', ({ matcher, dither }) => {
    it.each(CASES)('$name', ({ hex, minHue, maxHue }) => {
      const { r, g, b } = fromHex(hex);
      const inks = createInks(paletteId, { dither });
      for (const inkIndex of new Set(
        finish(
          matcher(
            paintPixels(8, 8, () => [r, g, b]),
            inks,
          ),
        ),
      )) {
        const hue = ((Number(toHsl(toHex(inks.colors[inkIndex]))?.h) + 180) % 360) - 180;
        expect(hue).toBeGreaterThan(minHue);
        expect(hue).toBeLessThan(maxHue);
      }
    });
  });
});
