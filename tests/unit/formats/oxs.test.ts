import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeExchange } from '../../../src/formats/exchange/write-exchange';
import { EMPTY } from '../../../src/pattern/cells';
import { chartOf, totalOf } from '../../../src/pattern/chart';
import { toHex } from '../../../src/pattern/color';
import { defaultMaterial } from '../../../src/pattern/material';
import { assignSymbols } from '../../../src/pattern/symbols';
import { anyCells, builtIn, patternOf } from '../../support/patterns';
import { readXml } from './read-xml';
import { gridOf, HOSTILE_NAME } from './support';

const CELLS = [[0, 1, EMPTY, 1]];

test('another reader finds the same stitches and threads', async () => {
  await fc.assert(
    fc.asyncProperty(anyCells(400), async (cells) => {
      const pattern = patternOf(cells, 'dmc');
      const find = readXml(await writeExchange('oxs', pattern));
      const { chartwidth, chartheight, palettecount } = find('properties')[0].attributes;
      const threads = new Map(
        find('palette_item').map(({ attributes: item }) => [item.index, `${item.number} #${item.color}`]),
      );
      const grid = Array.from({ length: Number(chartheight) }, () => Array(Number(chartwidth)).fill(null));
      for (const { attributes: stitch } of find('stitch')) {
        grid[Number(stitch.y)][Number(stitch.x)] = threads.get(stitch.palindex);
      }
      expect(grid).toEqual(gridOf(pattern, (color) => `DMC ${color.code} ${toHex(color)}`));
      expect(find('stitch')).toHaveLength(totalOf(chartOf(pattern)));
      expect(Number(palettecount)).toBe(chartOf(pattern).length);
      expect(threads.get('0')).toBe('cloth #FFFFFF');
      expect(find('backstitches')).toHaveLength(1);
    }),
    { numRuns: 30 },
  );
});

test('carries the cloth count, strands, symbols and progress', async () => {
  const material = { ...defaultMaterial('cross-stitch'), pitchMm: 25.4 / 18, strands: 3 };
  const pattern = patternOf(CELLS, 'dmc', { material });
  const find = readXml(await writeExchange('oxs', pattern, { done: [[0, 1, 1, 0]] }));
  const { strands, symbol } = find('palette_item')[1].attributes;
  expect(find('properties')[0].attributes.stitchesperinch).toBe('18');
  expect([strands, String.fromCodePoint(Number(symbol))]).toEqual(['3', assignSymbols(pattern)[0]]);
  expect(find('stitch').map(({ attributes }) => attributes.marked)).toEqual([undefined, 'true', undefined]);
});

test.each([HOSTILE_NAME, `"狐" &amp; 'лиса' 🦊`, 'true'])('the title %s stays text', async (name) => {
  const find = readXml(await writeExchange('oxs', patternOf(CELLS, 'dmc', { name: `${name}\u0001\uffff` })));
  expect(find('properties')[0].attributes.charttitle).toBe(name);
});

test.each([
  ['DMC (custom)', null, 'DMC B5200'],
  ['My threads', 'dmc', 'DMC B5200'],
  ['anchor_rgb', null, 'Anchor B5200'],
  ['Hand dyed', null, 'Hand dyed B5200'],
])('finds the brand of the palette %s', async (paletteName, sourceId, number) => {
  const stock = { ...builtIn('dmc'), sourceId };
  const find = readXml(await writeExchange('oxs', patternOf(CELLS, 'dmc', { paletteName }), { stock }));
  expect(find('palette_item')[1].attributes.number).toBe(number);
});

test('is refused for beads', async () => {
  await expect(writeExchange('oxs', patternOf(CELLS))).rejects.toThrow('is for the craft "Cross stitch"');
});
