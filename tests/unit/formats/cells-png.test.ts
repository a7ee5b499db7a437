import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { writeCellsPng } from '../../../src/formats/cells-png';
import type { Cells } from '../../../src/pattern/cells';
import { anyCells, cellsBy, patternOf } from '../../support/patterns';
import { gridOf } from './support';

/** With the empty cell, 255 colours are the most that a PNG palette holds. */
const EDGE_CASES = [0, 255, 256].map((colors): [Cells, number] => [
  cellsBy(20, 15, (x, y) => ((x + 20 * y) % (colors + 1)) - 1),
  2,
]);

test('another decoder finds each cell as a square of its colour, or transparent', async () => {
  await fc.assert(
    fc.asyncProperty(anyCells(400), fc.integer({ min: 1, max: 3 }), async (cells, scale) => {
      const png = sharp(writeCellsPng(patternOf(cells, 'dmc'), scale));
      const { data, info } = await png.raw().toBuffer({ resolveWithObject: true });
      const [width, height] = [cells[0].length * scale, cells.length * scale];
      const enlarged = cellsBy(width, height, (x, y) => cells[Math.floor(y / scale)][Math.floor(x / scale)]);
      const pixels = gridOf(patternOf(enlarged, 'dmc'), ({ r, g, b }) => [r, g, b, 255]).flat();
      expect(info).toMatchObject({ width, height });
      expect([...data]).toEqual(pixels.flatMap((pixel) => pixel ?? [0, 0, 0, 0]));
    }),
    { numRuns: 25, examples: EDGE_CASES },
  );
});
