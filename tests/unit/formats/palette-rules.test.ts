import { expect, test } from 'vitest';
import { colorFaults } from '../../../src/pattern/palette-rules';

const GOOD = { code: '01', name: 'White', hex: '#f1F1f1', quantity: '' };
const OTHER_CODES = new Set(['1', 'P 02']);

test.each([
  {},
  { name: '' },
  { hex: 'F1F1F1' },
  { quantity: '0' },
  { quantity: '9999999' },
  { code: '🦊'.repeat(12) },
])('accepts a colour with %o', (change) => {
  expect(colorFaults({ ...GOOD, ...change }, OTHER_CODES)).toEqual({});
});

test.each([
  ['code', '  ', 'needs a code'],
  ['code', 'x'.repeat(13), 'up to 12'],
  ['code', ' P  02 ', 'Another colour has this code'],
  ['name', 'x'.repeat(41), 'up to 40'],
  ['hex', '#GG0000', 'six hex digits'],
  ['hex', '#FFF', 'six hex digits'],
  ['quantity', '-1', 'whole number'],
  ['quantity', '1.5', 'whole number'],
  ['quantity', '10000000', 'to 9,999,999'],
])('faults only the %s when it is "%s"', (field, value, message) => {
  expect(colorFaults({ ...GOOD, [field]: value }, OTHER_CODES)).toEqual({
    [field]: expect.stringContaining(message),
  });
});
