import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import nbt from 'prismarine-nbt';
import { expect, test } from 'vitest';
import { writeExchange } from '../../../src/formats/exchange/write-exchange';
import { defaultMaterial } from '../../../src/pattern/material';
import type { Pattern } from '../../../src/pattern/pattern';
import { anyCells, builtIn, cellsBy, patternOf } from '../../support/patterns';
import { gridOf, HOSTILE_NAME } from './support';

const BLOCKS = builtIn('minecraft').colors;

async function readBack(pattern: Pattern): Promise<nbt.NBT> {
  return nbt.parseUncompressed(gunzipSync(await writeExchange('schem', pattern)), 'big');
}

function readVarints(bytes: number[]): number[] {
  const numbers = [0];
  let shift = 0;
  for (const byte of bytes) {
    numbers[numbers.length - 1] |= (byte & 0x7f) << shift;
    shift = byte & 0x80 ? shift + 7 : 0;
    if (shift === 0) numbers.push(0);
  }
  return numbers.slice(0, -1);
}

function madeOf(...blocks: (string | undefined)[]): Pattern {
  const colors = blocks.map((block, index) => ({ ...BLOCKS[index], ids: { block } }));
  return patternOf([[...blocks.keys()]], 'minecraft', { colors });
}

test.each(['wall', 'floor'] as const)(
  'another reader finds every block of a %s in its place',
  async (variant) => {
    const everyBlock = cellsBy(128, 256, (x, y) => (x + 3 * y) % BLOCKS.length);
    await fc.assert(
      fc.asyncProperty(anyCells(BLOCKS.length), async (cells) => {
        const pattern = patternOf(cells, 'minecraft', {
          material: { ...defaultMaterial('blocks'), variant },
        });
        const { Width, Height, Length, Palette, BlockData } = nbt.simplify(await readBack(pattern));
        const names = new Map(Object.keys(Palette).map((name) => [Palette[name], name]));
        const blocks = readVarints(BlockData).map((number) => names.get(number));
        const blockAt = (x: number, y: number, z: number): unknown =>
          blocks[x + z * Width + y * Width * Length];
        const seen = cells.map((row, down) =>
          row.map((_, x) => (variant === 'wall' ? blockAt(x, Height - 1 - down, 0) : blockAt(x, 0, down))),
        );
        const expected = gridOf(pattern, ({ ids }) => ids?.block).map((row) =>
          row.map((id) => id ?? 'minecraft:air'),
        );
        expect(seen).toEqual(expected);
        expect([blocks.length, Width * Height * Length]).toEqual([cells.flat().length, cells.flat().length]);
      }),
      { numRuns: 20, examples: [[everyBlock]] },
    );
  },
);

test('has the tags and types of version 2', async () => {
  expect(await readBack({ ...madeOf('minecraft:stone'), name: HOSTILE_NAME })).toMatchObject({
    name: 'Schematic',
    value: {
      Version: { type: 'int', value: 2 },
      DataVersion: { type: 'int', value: 3463 },
      Metadata: { value: { Name: { value: HOSTILE_NAME } } },
      Width: { type: 'short' },
      Height: { type: 'short' },
      Length: { type: 'short' },
      Offset: { type: 'intArray', value: [0, 0, 0] },
      PaletteMax: { type: 'int', value: 2 },
      Palette: { value: { 'minecraft:stone': { type: 'int', value: 1 } } },
      BlockData: { type: 'byteArray', value: [1] },
    },
  });
});

test('names each block once, and keeps leaves from decaying', async () => {
  const pattern = madeOf('stone', 'minecraft:stone', 'oak_leaves', 'minecraft:oak_log[axis=z]');
  const { Palette, BlockData } = nbt.simplify(await readBack(pattern));
  expect(Palette).toEqual({
    'minecraft:air': 0,
    'minecraft:stone': 1,
    'minecraft:oak_leaves[persistent=true]': 2,
    'minecraft:oak_log[axis=z]': 3,
  });
  expect(BlockData).toEqual([1, 1, 2, 3]);
});

test('is refused when a colour has no block', async () => {
  await expect(writeExchange('schem', madeOf(undefined))).rejects.toThrow(
    'no block id for C-WH White Concrete',
  );
});
