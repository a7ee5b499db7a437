import { describe, expect, test } from 'vitest';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { toHex } from '../../../src/pattern/color';
import { CRAFTS } from '../../../src/pattern/crafts';
import { usableColors, type PaletteColor } from '../../../src/pattern/palette';
import { colorFaults } from '../../../src/pattern/palette-rules';
import { builtIn } from '../../support/patterns';

function getCodes(colors: PaletteColor[]): string[] {
  return colors.map(({ code }) => code);
}

describe.each(BUILT_IN_PALETTES)('$name', (palette) => {
  test('has unique codes', () => {
    expect(new Set(getCodes(palette.colors)).size).toBe(palette.colors.length);
  });

  test("passes the editor's rules for every colour", () => {
    for (const color of palette.colors)
      expect(colorFaults({ ...color, hex: toHex(color), quantity: '' }, new Set()), color.code).toEqual({});
  });

  test('enables exactly the solid colours that are not discontinued', () => {
    const currentSolids = palette.colors.filter(
      ({ finish = 'solid', discontinued }) => finish === 'solid' && !discontinued,
    );
    expect(getCodes(palette.colors.filter(({ enabled }) => enabled))).toEqual(getCodes(currentSolids));
  });

  test('can use its white and black in every variant', () => {
    for (const variant of CRAFTS[palette.craft].variants?.choices ?? [null])
      expect(getCodes(usableColors(palette, true, variant))).toEqual(
        expect.arrayContaining([palette.whiteCode, palette.blackCode]),
      );
  });
});

describe('usableColors', () => {
  const black = { name: '', r: 0, g: 0, b: 0 };
  const colors: PaletteColor[] = [
    { ...black, code: 'glow-on', enabled: true, finish: 'glow', topHex: '#102030' },
    { ...black, code: 'glow-off', enabled: false, finish: 'glow' },
    { ...black, code: 'solid-off', enabled: false },
    { ...black, code: 'retired-off', enabled: false, discontinued: true },
    { ...black, code: 'tile', enabled: true, variants: ['tile'] },
    { ...black, code: 'tile-stocked', enabled: true, variants: ['tile'], quantity: 5 },
  ];
  const palette = { ...builtIn('lego'), colors };

  test('returns the enabled colours when onlyPresent is true', () => {
    expect(getCodes(usableColors(palette, true, null))).toEqual(['glow-on', 'tile', 'tile-stocked']);
  });

  test('adds the current solids when onlyPresent is false', () => {
    expect(getCodes(usableColors(palette, false, null))).toEqual([
      'glow-on',
      'solid-off',
      'tile',
      'tile-stocked',
    ]);
  });

  test('excludes a colour that the part is not made in, unless it is in stock', () => {
    expect(getCodes(usableColors(palette, true, 'plate'))).toEqual(['glow-on', 'tile-stocked']);
  });

  test("uses a block's top face for a floor", () => {
    expect(toHex(usableColors(palette, true, 'floor')[0])).toBe('#102030');
  });
});
