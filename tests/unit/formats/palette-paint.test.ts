import { expect, test } from 'vitest';
import { colorsIn, readPalette } from './support';

const GIMP =
  'GIMP Palette\r\nName: Forêt\r\nColumns: 4\r\n#\r\n  0 100   0\tDark Green\r\n255 255 255\tUntitled\r\n';

test('reads a GIMP palette, whatever the file is called', () => {
  expect(colorsIn(GIMP)).toEqual(['1|Dark Green|#006400', '2||#FFFFFF']);
  expect(readPalette(GIMP, 'download.json').name).toBe('Forêt');
});

test("reads Lospec's name and Aseprite's alpha in a GIMP palette", () => {
  const text = 'GIMP Palette\nChannels: RGBA\n#Palette Name: Dusk\n1 2 3 255 Night\n4 5 6 255 Day';
  expect(colorsIn(text)).toEqual(['1|Night|#010203', '2|Day|#040506']);
  expect(readPalette(text).name).toBe('Dusk');
});

test('names the faulty line of a GIMP palette', () => {
  expect(() => readPalette(`${GIMP}1 256 3`)).toThrow('Line 7: green is "256"');
});

test('reads a JASC palette', () => {
  expect(colorsIn('JASC-PAL\n0100\n2\n208 70 72\n0 0 0\n')).toEqual(['1||#D04648', '2||#000000']);
});

test('notices that a JASC palette is cut short', () => {
  expect(() => readPalette('JASC-PAL\n0100\n3\n208 70 72\n0 0 0\n')).toThrow(/^Line 3: .*"3".* lists 2/);
});
