import { expect, test } from 'vitest';
import { readRequest } from '../../../scripts/pattern/request';

function withFlags(flags: string): unknown {
  return readRequest(`cat.png --out charts ${flags}`.trim().split(' '));
}

test('holds no option that was not typed', () => {
  expect(withFlags('')).toEqual({
    files: ['cat.png'],
    out: 'charts',
    format: 'lmi',
    palette: 'hama-midi',
    options: {},
    print: {},
  });
  expect(withFlags('')).not.toHaveProperty('options.dither');
});

test.each([
  ['--columns 29', { columns: 29, rowsAuto: true }],
  ['--rows 40', { rows: 40, rowsAuto: false }],
  ['--dither 0', { dither: false, ditherStrength: 0 }],
  ['--dither 80', { dither: true, ditherStrength: 80 }],
  ['--colours 12', { colorLimit: 12 }],
  [
    '--colours all --method classic --within-stock',
    { colorLimit: 'all', method: 'classic', withinStock: true },
  ],
])('reads %s', (flags, options) => {
  expect(withFlags(flags)).toHaveProperty('options', options);
});

test('reads the print switches', () => {
  expect(withFlags('--layout boards --paper letter --no-codes --mirrored --colour-at-a-time')).toHaveProperty(
    'print',
    {
      layout: 'boards',
      paperSize: 'Letter',
      showCodes: false,
      mirrored: true,
      colorAtATime: true,
    },
  );
});

test.each([
  ['--columns wide', '--columns takes a whole number'],
  ['--dither 101', 'from 0 to 100'],
  ['--colours 1', 'from 2 up, auto or all'],
  ['--format gif', 'one of lmi, pdf'],
  ['--size 3', "Unknown option '--size'. See --help."],
])('refuses %s', (flags, message) => {
  expect(() => withFlags(flags)).toThrow(message);
});

test('needs a file and a folder, except for --help', () => {
  expect(() => readRequest(['cat.png'])).toThrow('--out DIR');
  expect(() => readRequest(['--out', 'charts'])).toThrow('at least one');
  expect(readRequest(['--help'])).toBe('help');
});
