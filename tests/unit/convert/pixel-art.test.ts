import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  enlargeSprite,
  KERNELS,
  openPixels,
  readPixels,
  type Enlargement,
} from '../../../bench/sprites/enlarge';
import { generateSprite } from '../../../bench/sprites/generate-sprite';
import { EMPTY, sizeOf } from '../../../src/pattern/cells';
import { paintPixels } from '../../support/painted-pixels';
import { builtIn } from '../../support/patterns';
import { convertPixels, countColors, getFacts } from './picture-support';

const anySide = fc.integer({ min: 12, max: 72 });
const anySpriteSpec = fc.record({
  width: anySide,
  height: anySide,
  seed: fc.nat(9999),
  kind: fc.constantFrom('character' as const, 'scene' as const),
});
const anyFactor = fc.integer({ min: 20, max: 140 }).map((tenths) => tenths / 10);

const CHARACTER = generateSprite({ width: 30, height: 22, seed: 7, kind: 'character' });
const SCENE = generateSprite({ width: 40, height: 26, seed: 8, kind: 'scene' });

describe('Pixel art at native size', () => {
  it('has an empty cell for exactly each transparent pixel, margins included', () => {
    const expected = [...CHARACTER.data].filter((_, index) => index % 4 === 3).map((alpha) => alpha === 0);
    expect(
      convertPixels(CHARACTER)
        .cells.flat()
        .map((cell) => cell === EMPTY),
    ).toEqual(expected);
  });

  it('keeps similar shades distinct where the palette allows', () => {
    const ramp = paintPixels(16, 16, (x) => [40, 110 + 14 * (x >> 2), 50]);
    expect(countColors(convertPixels(ramp, { palette: builtIn('dmc') }).cells)).toBe(4);
  });

  it('frames the middle of a sprite that exceeds 128 × 256', () => {
    const { cells } = convertPixels(generateSprite({ width: 200, height: 300, seed: 1, kind: 'scene' }));
    expect(sizeOf(cells)).toEqual({ columns: 128, rows: 256 });
  });
});

describe('Pixel art after a lossless enlargement', () => {
  it('gives the same cells as the native sprite', async () => {
    const property = fc.asyncProperty(anySpriteSpec, anyFactor, async (spec, factor) => {
      const sprite = generateSprite(spec);
      const enlarged = await enlargeSprite(sprite, { factor, kernel: 'nearest' });
      expect(convertPixels(enlarged).cells).toEqual(convertPixels(sprite).cells);
    });
    await fc.assert(property, { numRuns: 50 });
  });

  it.each([
    { side: 8, factor: 2 },
    { side: 8, factor: 40 },
    { side: 16, factor: 37.3 },
    { side: 128, factor: 2.5 },
    { side: 128, factor: 32 },
  ])('recovers a sprite of $side pixels at $factor×', async ({ side, factor }) => {
    const sprite = generateSprite({ width: side, height: side, seed: 3, kind: 'scene' });
    const enlarged = await enlargeSprite(sprite, { factor, kernel: 'nearest' });
    expect(convertPixels(enlarged).cells).toEqual(convertPixels(sprite).cells);
  });
});

describe('Pixel art after a lossy enlargement', () => {
  it.each(KERNELS)('finds the exact size of at least 95 in 100 sprites after %s and JPEG', async (kernel) => {
    const trials = fc.sample(fc.noBias(fc.tuple(anySpriteSpec, anyFactor)), 40);
    let exactCount = 0;
    for (const [spec, factor] of trials) {
      const { grid } = getFacts(
        await enlargeSprite(generateSprite(spec), { factor, kernel, jpegQuality: 80 }),
      );
      if (grid.columns === spec.width && grid.rows === spec.height) exactCount++;
    }
    expect(exactCount / trials.length).toBeGreaterThanOrEqual(0.95);
  });

  it.each<Enlargement>([
    { factor: 12, kernel: 'nearest', jpegQuality: 80 },
    { factor: 9.4, kernel: 'cubic', jpegQuality: 80 },
  ])('adds at most two colours for noise at $factor× $kernel', async (enlargement) => {
    const settings = { options: { colorLimit: 'all' as const }, palette: builtIn('dmc') };
    const nativeCount = countColors(convertPixels(SCENE, settings).cells);
    const { cells } = convertPixels(await enlargeSprite(SCENE, enlargement), settings);
    expect(countColors(cells)).toBeLessThanOrEqual(nativeCount + 2);
  });
});

describe('Pixel art in a screenshot', () => {
  it.each(['nearest', 'cubic'] as const)(
    'finds the pitch inside an uneven border after %s',
    async (kernel) => {
      const { grid } = getFacts(await enlargeSprite(SCENE, { factor: 7.5, kernel, hasBorder: true }));
      expect(grid.width / grid.columns).toBeCloseTo(7.5, 1);
      expect(grid.height / grid.rows).toBeCloseTo(7.5, 1);
    },
  );

  it('drops margins that alone exceed the size limit', async () => {
    const enlarged = await enlargeSprite(SCENE, { factor: 4, kernel: 'nearest' });
    const border = { left: 301, right: 250, top: 33, bottom: 120, background: 'white' };
    const screenshot = await readPixels(openPixels(enlarged).extend(border));
    expect(convertPixels(screenshot).cells).toEqual(convertPixels(SCENE).cells);
  });
});

it('keeps a tiny picture with few edges at one cell per pixel', () => {
  const ring = paintPixels(16, 16, (x, y) => {
    const distance = Math.max(Math.abs(x - 7.5), Math.abs(y - 7.5));
    return distance > 1 && distance < 4 ? [0, 0, 0] : [255, 255, 255];
  });
  expect(getFacts(ring).grid).toMatchObject({ columns: 16, rows: 16 });
});

it('frames a screenshot to its sprite, without the text above it', () => {
  const sprite = generateSprite({ width: 24, height: 24, kind: 'scene', seed: 5 });
  const screenshot = paintPixels(400, 800, (x, y) => {
    const [column, row] = [Math.floor((x - 83) / 10), Math.floor((y - 287) / 10)];
    const isStatusText = y > 8 && y < 100 && (x * x + 3 * y) % 7 < 2;
    if (y < 110) return isStatusText ? [255, 255, 255] : [0, 0, 0];
    if (Math.min(column, row) < 0 || Math.max(column, row) >= 24) return [255, 255, 255];
    const offset = 4 * (row * 24 + column);
    return [...sprite.data.subarray(offset, offset + 3)];
  });
  const { grid } = getFacts(screenshot);
  expect(grid.height / grid.rows).toBeCloseTo(10, 1);
  expect(grid.rows).toBeLessThanOrEqual(26);
});
