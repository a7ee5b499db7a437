import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { toHex } from '../../../src/pattern/color';
import { anyCodedColors, anyLine, colorsIn, readPalette } from './support';

describe('the same two colours', () => {
  test.each([
    ['with a header', 'code,name,hex\n01,Snow White,#FFFFFF\n18,Black,#010203'],
    ['without one', '01,Snow White,ffffff\n18,Black,010203\n'],
    [
      'from Excel',
      '\ufeffsep=;\r\nCode;Colour name;HEX;\r\n="01";Snow White;#FFFFFF;\r\n18;Black;#010203;\r\n;;;\r\n',
    ],
    ['with tabs and old Mac line ends', '01\tSnow White\t0xFFFFFF\r18\tBlack\t0x010203'],
    ['under a title with a comma', 'My beads, spring 2026\n\n01;Snow White;#FFFFFF\n18;Black;#010203'],
    ['under a title that is a brand', 'Hama\nSnow White,01,#FFFFFF\nBlack,18,#010203'],
    ['in another order', 'Price,Hex,Notes,Name,Code\n1.50,#FFFFFF,new,Snow White,01\n2.00,#010203,,Black,18'],
    ['in another order without a header', '#FFFFFF,Hama,Snow White,1.50,01\n#010203,Hama,Black,2.00,18'],
    ['as channels', 'id,name,B,G,R\n01,Snow White,255.0,255,255\n18,Black,3,2,1'],
    ['as channels without a header', '01,Snow White,255,255,255,Ann\n18,Black,1,2,3,Ann'],
    ['as channels in one cell', '01;Snow White;rgb(255, 255, 255)\n18;Black;1,2,3'],
    [
      'with channels beside mangled hex',
      'Floss#,Description,Red,Green,Blue,RGB code\n01,Snow White,255,255,255,EEEEEE\n18,Black,1,2,3,10203',
    ],
    [
      'with hex where the channels are blank',
      'code,name,r,g,b,hex\n01,Snow White,,,,#FFFFFF\n18,Black,1,2,3,',
    ],
    ['with "Colour" heading the hex', 'No.,Name,Colour\n01,Snow White,#FFFFFF\n18,Black,#010203'],
    ['under unknown headings', 'Tunnus,Nimi,Arvo\n01,Snow White,#FFFFFF\n18,Black,#010203'],
    [
      'among remarks',
      'code, name, hex\n# light\n01, "Snow White", #FFFFFF\ncode, name, hex\n18, Black, #010203\nTotal,2',
    ],
    ['lined up with spaces', '  01  Snow White  #FFFFFF\n  18  Black       #010203'],
    [
      'in Markdown',
      '```md\n| Code | Name | Hex |\n|---|---|---|\n| 01 | Snow White | #FFFFFF |\n| 18 | Black | #010203 |\n```',
    ],
    ['above thousands of empty rows', `01,Snow White,#FFFFFF\n18,Black,#010203${'\n,,'.repeat(5000)}`],
  ])('%s', (_, text) => {
    expect(colorsIn(text)).toEqual(['01|Snow White|#FFFFFF', '18|Black|#010203']);
  });
});

test.each([
  ['ff0000\r\n00ff00\r\n', ['1||#FF0000', '2||#00FF00']],
  ['name,hex,year\nRed,#FF0000,1999\nGreen,#00FF00,2004', ['1|Red|#FF0000', '2|Green|#00FF00']],
  ['Ecru,Cream,#FF0000\nBlanc,White,#00FF00', ['Ecru|Cream|#FF0000', 'Blanc|White|#00FF00']],
  ['1,H05,Red,#FF0000\n2,H10,Green,#00FF00', ['H05|Red|#FF0000', 'H10|Green|#00FF00']],
  ['5.0, "Red, dark", #FF0000\n10.0, Green, #00FF00', ['5|Red, dark|#FF0000', '10|Green|#00FF00']],
  ['01,#FF0000\n1,#00FF00', ['01||#FF0000', '1||#00FF00']],
  ['302421,Red,255,0,0\n302428,Green,0,255,0', ['302421|Red|#FF0000', '302428|Green|#00FF00']],
  ['ff0000,Red,302421\n00ff00,Green,302428', ['302421|Red|#FF0000', '302428|Green|#00FF00']],
  ['5,255,0,0\n10,0,255,0', ['5||#FF0000', '10||#00FF00']],
  ['255,0,0,255\n0,255,0,255', ['1||#FF0000', '2||#00FF00']],
])('tells codes, names and colours apart in %j', (text, colors) => {
  expect(colorsIn(text)).toEqual(colors);
});

test('asks for a header rather than guess which numbers are the colour', () => {
  expect(() => readPalette('Red,255,0,0,40\nGreen,0,255,0,12')).toThrow('Add a first line that names them');
});

test('names the palette after the file', () => {
  expect(readPalette('ff0000\n00ff00', 'Mes perles.v2.hex')).toMatchObject({
    name: 'Mes perles.v2',
    craft: null,
  });
});

test.each(BUILT_IN_PALETTES.map((palette) => [palette.id, palette] as const))(
  'reads all of %s without a header, in either order',
  (_, { colors }) => {
    const rows = colors.map((color) => [color.code, color.name, toHex(color)]);
    const expected = rows.map((row) => row.join('|'));
    expect(colorsIn(Papa.unparse(rows))).toEqual(expected);
    expect(colorsIn(Papa.unparse(rows.map((row) => [...row].reverse())))).toEqual(expected);
  },
);

test('reads any codes and names under a header, whatever the separator and column order', () => {
  const anyOrder = fc.shuffledSubarray(['code', 'name', 'hex'], { minLength: 3 });
  const anySeparator = fc.constantFrom(',', ';', '\t', '|');
  fc.assert(
    fc.property(anyCodedColors, anyLine(40), anyOrder, anySeparator, (coded, name, columns, delimiter) => {
      const colors = coded.map((color) => ({ ...color, name }));
      const rows = colors.map((color) => ({ ...color, hex: toHex(color) }));
      expect(readPalette(Papa.unparse(rows, { columns, delimiter })).colors).toEqual(colors);
    }),
  );
});
