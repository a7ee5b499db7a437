import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBitmap, toBitmap, toPixels } from '../../../src/convert/picture/bitmap';
import { boxAverage } from '../../../src/convert/picture/box-average';
import { buildLevels } from '../../../src/convert/picture/levels';
import { selectLevel, type Frame } from '../../../src/convert/picture/view';
import { EMPTY } from '../../../src/pattern/cells';
import { boundsOf, type Pixels } from '../../../src/pattern/geometry';
import { finish } from '../../../src/pattern/work';
import { paintPixels } from '../../support/painted-pixels';
import { BLACK, convertPixels, createPalette, TRANSPARENT, WHITE } from './picture-support';

function averagePixels(pixels: Pixels, frame: Frame): number[] {
  return [...toPixels(finish(boxAverage({ bitmap: toBitmap(pixels), frame, extent: pixels }))).data];
}

function averageToOneCell(pixels: Pixels): number[] {
  return averagePixels(pixels, { ...boundsOf(pixels), columns: 1, rows: 1 });
}

function getOverlap(pixel: number, start: number, length: number): number {
  return Math.max(0, Math.min(pixel + 1, start + length) - Math.max(pixel, start));
}

/** The unrounded RGBA of one cell, from every pixel's overlap with it. */
function computeReferenceCell({ width, height, data }: Pixels, frame: Frame, cell: number): number[] {
  const cellWidth = frame.width / frame.columns;
  const cellHeight = frame.height / frame.rows;
  const left = frame.x + (cell % frame.columns) * cellWidth;
  const top = frame.y + Math.floor(cell / frame.columns) * cellHeight;
  const sums = [0, 0, 0];
  let totalWeight = 0;
  for (let pixel = 0; pixel < width * height; pixel++) {
    const area =
      getOverlap(pixel % width, left, cellWidth) * getOverlap(Math.floor(pixel / width), top, cellHeight);
    const weight = area * data[4 * pixel + 3];
    totalWeight += weight;
    for (let channel = 0; channel < 3; channel++) sums[channel] += weight * data[4 * pixel + channel];
  }
  return [...sums.map((sum) => sum / totalWeight), totalWeight / (cellWidth * cellHeight)];
}

const anyByte = fc.integer({ min: 0, max: 255 });
const anyPixel = fc.tuple(anyByte, anyByte, anyByte, fc.oneof(fc.constantFrom(0, 255), anyByte));
const anySide = fc.integer({ min: 1, max: 16 });
const anyPixels = fc
  .tuple(anySide, anySide)
  .chain(([width, height]) =>
    fc
      .array(anyPixel, { minLength: width * height, maxLength: width * height })
      .map((values) => paintPixels(width, height, (x, y) => values[y * width + x])),
  );
const anyOffset = fc.integer({ min: -50, max: 100 }).map((tenths) => tenths / 10);
const anyLength = fc.integer({ min: 5, max: 250 }).map((tenths) => tenths / 10);
const anyCellCount = fc.integer({ min: 1, max: 6 });
const anyFrame = fc.record({
  x: anyOffset,
  y: anyOffset,
  width: anyLength,
  height: anyLength,
  columns: anyCellCount,
  rows: anyCellCount,
});

describe('boxAverage', () => {
  it('equals the reference implementation to within rounding, for any frame', () => {
    const property = fc.property(anyPixels, anyFrame, (pixels, frame) => {
      const actual = averagePixels(pixels, frame);
      for (let cell = 0; cell < frame.columns * frame.rows; cell++) {
        const expected = computeReferenceCell(pixels, frame, cell);
        const definedChannels = actual[4 * cell + 3] === 0 ? [3] : [0, 1, 2, 3];
        for (const channel of definedChannels) {
          expect(Math.abs(actual[4 * cell + channel] - expected[channel])).toBeLessThan(0.5001);
        }
      }
    });
    fc.assert(property, { numRuns: 300 });
  });

  it('ignores the colour of transparent pixels', () => {
    const pixels = paintPixels(4, 1, (x) => (x === 0 ? [0, 255, 0, 0] : [200, 0, 0]));
    expect(averageToOneCell(pixels)).toEqual([200, 0, 0, 191]);
  });

  it('does not overflow on a cell thousands of pixels wide', () => {
    expect(averageToOneCell(paintPixels(4096, 1, () => WHITE))).toEqual([255, 255, 255, 255]);
  });

  it('leaves cells outside the picture transparent', () => {
    const frame = { x: -2, y: 0, width: 4, height: 2, columns: 2, rows: 1 };
    expect(
      averagePixels(
        paintPixels(2, 2, () => WHITE),
        frame,
      ),
    ).toEqual([...TRANSPARENT, ...WHITE, 255]);
  });
});

describe.each(['classic', 'photo'] as const)('cell coverage in method %s', (method) => {
  it.each([
    { coveredPercent: 40, expected: EMPTY },
    { coveredPercent: 50, expected: 0 },
  ])('gives $expected to a cell that is $coveredPercent% covered', ({ coveredPercent, expected }) => {
    const pixels = paintPixels(80, 80, (x) => (x % 10 < coveredPercent / 10 ? BLACK : TRANSPARENT));
    const { cells } = convertPixels(pixels, {
      options: { method, columns: 8 },
      palette: createPalette([BLACK, WHITE]),
    });
    expect(new Set(cells.flat())).toEqual(new Set([expected]));
  });
});

describe('downsampled levels', () => {
  it('average a one-pixel checkerboard to grey without aliasing', () => {
    const checkerboard = paintPixels(800, 800, (x, y) => ((x + y) % 2 === 0 ? BLACK : WHITE));
    const [, ...downsampled] = finish(buildLevels(toBitmap(checkerboard)));
    expect(downsampled.map(({ words }) => new Set(words))).toEqual([
      new Set([0xff808080 | 0]),
      new Set([0xff808080 | 0]),
    ]);
  });

  it('weight colour by alpha', () => {
    const stripes = paintPixels(400, 400, (x) => (x % 2 === 0 ? [200, 0, 0] : [0, 255, 0, 0]));
    const [, half] = finish(buildLevels(toBitmap(stripes)));
    expect([...toPixels(half).data.subarray(0, 4)]).toEqual([200, 0, 0, 128]);
  });

  it('keep at least four pixels per cell side', () => {
    const levels = finish(buildLevels(createBitmap(2048, 2048)));
    const property = fc.property(
      fc.integer({ min: 512, max: 2048 }),
      fc.integer({ min: 8, max: 128 }),
      (side, columns) => {
        const { scale } = selectLevel(
          levels,
          { x: 0, y: 0, width: side, height: side, columns, rows: columns },
          1,
        );
        expect(side / columns / scale).toBeGreaterThanOrEqual(4);
      },
    );
    fc.assert(property);
  });
});
