import { expect, test } from 'vitest';
import type { CraftId } from '../../../src/pattern/crafts';
import {
  defaultMaterial,
  describeBase,
  describeFinishedSize,
  packsFor,
  piecesPerPack,
  type Units,
} from '../../../src/pattern/material';

const SIZE = { columns: 58, rows: 28 };

test.each<[CraftId, Units, string | null]>([
  ['midi-beads', 'cm', '29 × 14 cm'],
  ['midi-beads', 'in', '11.4 × 5.5 in'],
  ['artkal-mini-beads', 'cm', '16.3 × 7.9 cm'],
  ['bricks', 'cm', '46.4 × 22.4 cm'],
  ['cross-stitch', 'in', '4.1 × 2 in'],
  ['blocks', 'cm', null],
])('the finished size of 58 × 28 in %s (%s) is %s', (craft, units, expected) => {
  expect(describeFinishedSize(SIZE, defaultMaterial(craft), units)).toBe(expected);
});

test.each<[CraftId, string | null]>([
  ['midi-beads', '2 boards (2 × 1)'],
  ['bricks', '8 plates (4 × 2)'],
  ['cross-stitch', '26 × 20 cm of 14-count cloth'],
  ['pixels', null],
])('the base for 58 × 28 in %s is %s', (craft, expected) => {
  expect(describeBase(SIZE, defaultMaterial(craft), 'cm')).toBe(expected);
});

test.each([
  [14, 2, 1500],
  [14, 3, 1000],
  [28, 2, 3000],
])('a skein at %i count with %i strands makes %i stitches', (clothCount, strands, expected) => {
  expect(piecesPerPack({ ...defaultMaterial('cross-stitch'), pitchMm: 25.4 / clothCount, strands })).toBe(
    expected,
  );
});

test('blocks are rounded up to stacks of 64', () => {
  expect([0, 64, 65].map((count) => packsFor(count, defaultMaterial('blocks')))).toEqual([0, 1, 2]);
});
