import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writePaletteFile } from '../../../src/formats/palette/write-palette-file';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { toHex } from '../../../src/pattern/color';
import { CRAFT_IDS, VARIANTS } from '../../../src/pattern/crafts';
import { FINISHES, QUANTITY, type PaletteDraft } from '../../../src/pattern/palette';
import { anyCodedColors, anyLine, anyRgb, colorsIn, readPalette, refusalOf } from './support';

const WHITE = { code: 'P01', name: 'White', rgb: '#F1F1F1' };
const RED = { code: 'P05', name: 'Red', rgb: '#BF2E40' };
const FILE = { format: 'palette/1', name: 'Perler custom', colors: [WHITE, RED] };

const anyExtras = fc.record(
  {
    name: anyLine(40),
    enabled: fc.boolean(),
    finish: fc.constantFrom(...FINISHES.filter((finish) => finish !== 'solid')),
    discontinued: fc.constant(true),
    quantity: fc.integer(QUANTITY),
    alias: anyLine(40),
    ids: fc.constantFrom({ bricklink: '11', rebrickable: '0' }, { block: 'minecraft:oak_log[axis=x]' }),
    variants: fc.subarray([...VARIANTS]),
    topHex: anyRgb.map(toHex),
  },
  { requiredKeys: [] },
);

const anyPalette: fc.Arbitrary<PaletteDraft> = fc.record({
  name: anyLine(60),
  craft: fc.constantFrom(null, ...CRAFT_IDS),
  colors: anyCodedColors.chain((colors) =>
    fc.tuple(...colors.map((color) => anyExtras.map((extras) => ({ ...color, ...extras })))),
  ),
});

function refusalFor(file: unknown): string {
  return refusalOf(() => readPalette(JSON.stringify(file)));
}

test('a round trip loses nothing', () => {
  fc.assert(
    fc.property(anyPalette, (palette) => {
      const read = readPalette(writePaletteFile(palette));
      expect(read).toEqual({ ...palette, craft: palette.craft ?? read.craft });
    }),
  );
});

test('every built-in palette survives a round trip', () => {
  for (const { name, craft, colors } of BUILT_IN_PALETTES) {
    expect(readPalette(writePaletteFile({ name, craft, colors }))).toStrictEqual({ name, craft, colors });
  }
});

test('a plain palette is written with only the required fields', () => {
  expect(JSON.parse(writePaletteFile(readPalette(JSON.stringify(FILE))))).toEqual(FILE);
});

test('takes numbers as codes, and null or nothing as no name', () => {
  const colors = [
    { code: 310, name: null, rgb: '000000', price: [1] },
    { code: 321, rgb: '#c72b3b' },
  ];
  expect(colorsIn(JSON.stringify({ ...FILE, colors }))).toEqual(['310||#000000', '321||#C72B3B']);
});

test('names the colour whose hex is bad', () => {
  expect(refusalFor({ ...FILE, colors: [WHITE, { ...RED, rgb: '#GG0000' }] })).toBe(
    'Colour 2, "P05 Red": rgb is "#GG0000". Use six hex digits, such as #E9C704.',
  );
});

test('lists every fault at once', () => {
  const colors = [WHITE, WHITE, '#FF0000', { ...RED, rgb: [1, 2, 3] }, { ...RED, variants: ['slope'] }];
  expect(refusalFor({ format: 'palette/1', craft: 'knitting', colors }).split('\n')).toEqual([
    expect.stringContaining('"name" is missing'),
    expect.stringContaining('"craft" is unknown'),
    expect.stringMatching(/^Colour 3: it must be an object/),
    expect.stringMatching(/^Colour 4: rgb must be a single value/),
    expect.stringMatching(/^Colour 2.*Another colour has this code/),
    expect.stringMatching(/^Colour 5.*variants is "slope"/),
  ]);
});

test.each([
  [{ 'H1 White': { r: 255, g: 255, b: 255 } }],
  [[WHITE, RED]],
  [{ ...FILE, format: 'palette/2' }],
  [{ ...FILE, colors: {} }],
])('shows the expected shape for %j', (file) => {
  expect(refusalFor(file)).toContain('{ "format": "palette/1", "name":');
});

test.each(['{"format": "palette/1",', `// mine\n${JSON.stringify(FILE)}`, '['.repeat(200_000)])(
  'says that broken JSON is broken JSON (%#)',
  (text) => {
    expect(refusalOf(() => readPalette(text))).toContain('not valid JSON');
  },
);
