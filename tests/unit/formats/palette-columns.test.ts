import { expect, test } from 'vitest';
import type { PaletteDraft } from '../../../src/pattern/palette';
import { readPalette } from './support';

function withColumns(headings: string, ...rows: string[]): PaletteDraft {
  return readPalette([`hex;${headings}`, ...rows.map((row) => `#102030;${row}`)].join('\n'));
}

function enabledIn({ colors }: PaletteDraft): boolean[] {
  return colors.map(({ enabled }) => enabled);
}

test.each(['quantity', 'Qty.', 'In stock', 'Count (pcs)'])('reads "%s" as stock', (heading) => {
  const { colors } = withColumns(heading, '1200', '1,200', '1.200', '1 200', '1200.0', '１２００', '0', '');
  expect(colors.map(({ quantity }) => quantity)).toEqual([1200, 1200, 1200, 1200, 1200, 1200, 0, undefined]);
});

test('starts anything but a current solid disabled', () => {
  const palette = withColumns(
    'finish;replaced_by',
    'Opaque;',
    ';',
    'Glow in the dark;',
    'striped;',
    'solid;3813',
  );
  expect(palette.colors.map(({ finish }) => finish)).toEqual([
    undefined,
    undefined,
    'glow',
    'other',
    undefined,
  ]);
  expect(enabledIn(palette)).toEqual([true, true, false, false, false]);
  expect(palette.colors[4].discontinued).toBe(true);
});

test('enables a special finish that the file has switched on or counted', () => {
  const palette = withColumns(
    'finish;enabled;quantity',
    'pearl;TRUE;',
    'pearl;;40',
    'pearl;;0',
    'solid;no;40',
  );
  expect(enabledIn(palette)).toEqual([true, true, false, false]);
});

test.each(['enabled', 'Owned'])('takes a blank among the ticks under "%s" for no', (heading) => {
  expect(enabledIn(withColumns(heading, 'x', '', 'yes'))).toEqual([true, false, true]);
});

test('knows bricks by their ids, and the parts made by their element numbers', () => {
  const headings = 'bricklink_id;rebrickable_id;plate_elements;tile_elements';
  expect(withColumns(headings, '11;0;302426;', '1;15.0;302401;307001')).toMatchObject({
    craft: 'bricks',
    colors: [
      { ids: { bricklink: '11', rebrickable: '0' }, variants: ['plate'] },
      { ids: { bricklink: '1', rebrickable: '15' }, variants: ['plate', 'tile'] },
    ],
  });
});

test('knows blocks by their ids, and keeps a top face only where it differs', () => {
  const { craft, colors } = withColumns(
    'block_id;top_hex',
    'minecraft:stone;#102030',
    'minecraft:melon;6f911f',
  );
  expect(craft).toBe('blocks');
  expect(colors.map(({ ids, topHex }) => [ids?.block, topHex])).toEqual([
    ['minecraft:stone', undefined],
    ['minecraft:melon', '#6F911F'],
  ]);
});

test('knows thread by the heading of its codes', () => {
  expect(withColumns('DMC', '310', '321')).toMatchObject({
    craft: 'cross-stitch',
    colors: [{ code: '310' }, { code: '321' }],
  });
});

test('reads a code column exported as floats as integers', () => {
  const { colors } = withColumns('code', '310.0', '3713.0');
  expect(colors.map(({ code }) => code)).toEqual(['310', '3713']);
});

test('keeps a ".0" suffix that only some codes have', () => {
  const { colors } = withColumns('code', '1.0', '1.5');
  expect(colors.map(({ code }) => code)).toEqual(['1.0', '1.5']);
});
