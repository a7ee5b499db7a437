import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PALETTE_FILE_BYTES, readPaletteFile } from '../../../src/formats/palette/read-palette-file';
import { writePaletteFile } from '../../../src/formats/palette/write-palette-file';
import { Refusal } from '../../../src/pattern/refusal';
import { attempt, mangled, readPalette, refusalOf } from './support';

const TABLE = 'code,name,hex,quantity\nA1,"Red, dark",#880000,5\nA2,Green,#00FF00,\nA3,Blue,#0000FF,70\n';

function faultyLines(text: string): number[] {
  const faults = refusalOf(() => readPalette(text)).split('\n');
  return faults.map((fault) => Number(/^Line (\d+)/.exec(fault)?.[1]));
}

test('lists every faulty line, counting blank lines and breaks inside cells', () => {
  const more =
    '\nA4,"Two\nlines",#111111,\nA5,Bad,8.83E+45,\nA1,Again,#222222,\n,No code,#333333,\nA6,Odd,#444444,some';
  expect(faultyLines(TABLE + more)).toEqual([8, 9, 10, 11]);
});

test.each([
  'A1,Red,#GG0000\nA2,Green,#00FF00\nA3,Blue,#0000FF',
  'A1,Red\nA2,Green,#00FF00\nA3,Blue,#0000FF',
  'R,Red,crimson\nG,Green,#00FF00\nB,Blue,#0000FF',
  'Red,300,0,0\nGreen,0,255,0\nBlue,0,0,255',
  'ff000\n00ff00\n0000ff',
  'fafaf\n00ff00\n0000ff',
])('does not take the faulty first line of %j for a title', (text) => {
  expect(faultyLines(text)).toEqual([1]);
});

test('does not take a faulty colour for a remark because of its name', () => {
  expect(faultyLines('name,hex\nRed,#FF0000\nTotal Eclipse,#00000\nBlue,#0000FF')).toEqual([3]);
});

test('does not let an unclosed quotation mark swallow the colours below it', () => {
  expect(faultyLines('#111111,Ash\n#222222,Coal\n#333333,"Slate\n#444444,Stone')).toEqual([3]);
});

test('takes 2 to 512 colours', () => {
  const read = (count: number) => () => readPalette('#102030\n'.repeat(count));
  expect(read(512)().colors).toHaveLength(512);
  expect(read(1)).toThrow('2 to 512 colours, and this file has 1.');
  expect(read(513)).toThrow('2 to 512 colours, and this file has 513.');
  expect(read(100_000)).toThrow('2 to 512 colours');
});

test.each([
  [
    'Windows-1252',
    Buffer.from(TABLE.replace('Green', 'Crème'), 'latin1'),
    'Save it again with the encoding UTF-8',
  ],
  ['UTF-16', Buffer.from(`\ufeff${TABLE}`, 'utf16le'), 'not UTF-8'],
  ['UTF-16 without a mark', Buffer.from(TABLE, 'utf16le'), 'not UTF-8'],
  ['an empty file', Buffer.from(' \n'), 'empty'],
  ['prose', Buffer.from('Dear Ann,\nthe beads have come.'), 'No colours were found'],
  ['one endless line', Buffer.from('"a'.repeat(400_000)), 'Line 1 is too long'],
  ['a file over the limit', new Uint8Array(MAX_PALETTE_FILE_BYTES + 1), 'the limit is 1 MB'],
])('refuses %s and says why', (_, bytes, message) => {
  expect(refusalOf(() => readPaletteFile(bytes, 'beads.csv'))).toContain(message);
});

test.each([
  ['table', TABLE],
  ['table without a header', 'H01;White;229;236;241\nH02;Cream;228;228;197\nH03;Yellow;233;199;4\n'],
  ['JSON file', writePaletteFile(readPalette(TABLE))],
  ['GIMP palette', 'GIMP Palette\nName: Two\n255 0 0 Red\n0 0 255 Blue\n'],
  ['JASC palette', 'JASC-PAL\n0100\n2\n255 0 0\n0 0 255\n'],
])('a mangled %s is refused, or gives a palette that keeps the rules', (_, text) => {
  fc.assert(
    fc.property(mangled(text), (bytes) => {
      const outcome = attempt(() => readPaletteFile(bytes, 'mangled'));
      if (outcome instanceof Refusal) expect(outcome.message).not.toMatch(/undefined|\[object/);
      else expect(readPalette(writePaletteFile(outcome))).toEqual(outcome);
    }),
    { numRuns: 500 },
  );
});
