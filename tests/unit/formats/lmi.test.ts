import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_LMI_BYTES, readLmi } from '../../../src/formats/lmi/read-lmi';
import { writeLmi } from '../../../src/formats/lmi/write-lmi';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { EMPTY } from '../../../src/pattern/cells';
import { toHex } from '../../../src/pattern/color';
import { usableColors, type Palette } from '../../../src/pattern/palette';
import type { Pattern } from '../../../src/pattern/pattern';
import { Refusal } from '../../../src/pattern/refusal';
import { anyCells, builtIn, cellsBy, patternOf } from '../../support/patterns';
import { anyCodedColors, anyLine, attempt, gridOf, mangled, refusalOf } from './support';

const FILE = `LMI 1
size 8 2
palette Hama Midi
color 0 01 #E5ECF1
color 1 03 #E9C704
1 1 1 1 0 - - -
- 0 0 1 1 1 1 1
`;

function read(text: string, installed: readonly Palette[] = BUILT_IN_PALETTES): Pattern {
  return readLmi(Buffer.from(text), 'Red fox.lmi', installed);
}

function looksOf(pattern: Pattern): unknown {
  return gridOf(pattern, (color) => [color.code, toHex(color)]);
}

test('writes only the colours in use, in snapshot order', () => {
  const cells = [
    [2, 2, 2, 2, 0, EMPTY, EMPTY, EMPTY],
    [EMPTY, 0, 0, 2, 2, 2, 2, 2],
  ];
  expect(writeLmi(patternOf(cells))).toBe(FILE);
});

test('a round trip keeps cells, codes with spaces and names in any script', () => {
  const anyPattern = anyCodedColors
    .chain((colors) =>
      fc.record({ colors: fc.constant(colors), cells: anyCells(colors.length), paletteName: anyLine(60) }),
    )
    .map((parts) => patternOf(parts.cells, 'hama-midi', parts));
  fc.assert(
    fc.property(anyPattern, (pattern) => {
      const back = read(writeLmi(pattern));
      expect(looksOf(back)).toEqual(looksOf(pattern));
      expect(back.paletteName).toBe(pattern.paletteName);
    }),
  );
});

test.each([
  ['the largest template', cellsBy(128, 256, (x, y) => (x + 128 * y) % 480)],
  ['a blank template', cellsBy(8, 1, () => EMPTY)],
])('%s comes back whole', (_, cells) => {
  const pattern = patternOf(cells, 'dmc', { name: 'Red fox' });
  expect(read(writeLmi(pattern))).toEqual(pattern);
});

test('accepts a BOM, CRLF, blank lines, tabs and lower-case hex', () => {
  const edited = FILE.replace('#E5ECF1', '#e5ecf1').replace(/ /g, ' \t').replace(/\n/g, ' \r\n\r\n');
  expect(read(`\ufeff${edited}`)).toEqual(read(FILE));
});

test('accepts indices with gaps, in any order', () => {
  const edited = FILE.replace(/(?<= )0\b/g, '70');
  expect(read(edited)).toEqual(read(FILE));
});

describe('installed palettes', () => {
  test('give names and the craft, and their other colours for the editor', () => {
    const pattern = read(FILE);
    expect(pattern).toMatchObject({
      name: 'Red fox',
      paletteId: 'hama-midi',
      material: { craft: 'midi-beads' },
    });
    expect(pattern.colors.slice(0, 3).map(({ name }) => name)).toEqual(['White', 'Yellow', 'Cream']);
    expect(pattern.colors).toHaveLength(usableColors(builtIn('hama-midi'), true, null).length);
  });

  test('are told apart by name where they share colours', () => {
    expect(read(FILE.replace('Midi', 'Maxi')).material.craft).toBe('maxi-beads');
  });

  test('still match where a colour has been turned off', () => {
    const hama = builtIn('hama-midi');
    const allOff = {
      ...hama,
      id: 'mine',
      colors: hama.colors.map((color) => ({ ...color, enabled: false })),
    };
    expect(read(FILE, [allOff])).toMatchObject({
      paletteId: 'mine',
      colors: [{ name: 'White' }, { name: 'Yellow' }],
    });
  });

  test('give nothing where a hex differs', () => {
    expect(read(FILE.replace('#E9C704', '#E9C705'))).toMatchObject({
      paletteId: null,
      paletteName: 'Hama Midi',
      colors: [{ name: '' }, { name: '', b: 5 }],
    });
  });

  test.each(['wall', 'floor'] as const)('show that blocks make a %s', (variant) => {
    const colors = usableColors(builtIn('minecraft'), true, variant).filter(({ topHex }) => topHex);
    const pattern = patternOf(
      cellsBy(8, 1, (x) => x),
      'minecraft',
      { colors },
    );
    const back = read(writeLmi(pattern));
    expect(back.material.variant).toBe(variant);
    expect(back.colors.slice(0, 8)).toEqual(colors.slice(0, 8));
  });
});

test.each([
  ['LMI 1', 'code,name,hex', /^Line 1: This is not an LMI file/],
  ['LMI 1', 'LMI 2', /^Line 1: .*reads only "LMI 1"/],
  ['size 8 2', 'size 8', /^Line 2: Expected/],
  ['size 8 2', 'size 99999999999 99999999999', /^Line 2: .*8 to 128 columns/],
  ['palette Hama Midi', '', /^Line 4: Expected .*palette/],
  ['#E9C704', '#GG0000', /^Line 5: .*"#GG0000"/],
  ['color 1 03', 'color 0 03', /^Line 5: Another colour has the index/],
  ['color 1 03', 'color 1 01', /^Line 5: .*Another colour has this code/],
  ['0 - - -', '0 - -', /^Line 6: This row has 7 cells/],
  ['0 - - -', '0 - 2 -', /^Line 6: "2" is neither/],
  ['- 0 0 1 1 1 1 1', '', /^Line 6: The file ends after 1 of its 2 rows/],
  ['0 1 1 1 1 1', '0 1 1 1 1 1\n\n0', /^Line 9: The file goes on/],
])('names the line when %j becomes %j', (good, bad, message) => {
  expect(refusalOf(() => read(FILE.replace(good, bad)))).toMatch(message);
});

test('refuses more colours or bytes than the limits', () => {
  const colors = Array.from({ length: 513 }, (_, index) => `color ${index} ${index} #000000\n`);
  expect(() => read(`LMI 1\nsize 8 1\npalette Big\n${colors.join('')}`)).toThrow(/^Line 516: .*512 colours/);
  expect(() => readLmi(new Uint8Array(MAX_LMI_BYTES + 1), 'big.lmi', [])).toThrow('the limit is 1 MB');
});

test('a mangled file is refused, or gives a template that can be written again', () => {
  fc.assert(
    fc.property(mangled(FILE), (bytes) => {
      const outcome = attempt(() => readLmi(bytes, 'mangled.lmi', BUILT_IN_PALETTES));
      if (outcome instanceof Refusal) expect(outcome.message).toMatch(/^(Line \d+:|This file is)/);
      else expect(looksOf(read(writeLmi(outcome)))).toEqual(looksOf(outcome));
    }),
    { numRuns: 1000 },
  );
});
