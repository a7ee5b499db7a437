import { boundsOf } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { createBitmap, packWord, type Bitmap, type Layer } from './bitmap';
import { inSteps } from './in-steps';

/** A copy of the picture in which one pixel averages `scale` × `scale` original pixels. */
export interface Level extends Layer {
  scale: number;
}

const SMALLEST_LEVEL_PIXELS = 100_000;

function blendByAlpha(a: number, b: number, c: number, d: number): number {
  const alpha = (a >>> 24) + (b >>> 24) + (c >>> 24) + (d >>> 24);
  const averageChannel = (shift: number): number =>
    (((a >> shift) & 255) * (a >>> 24) +
      ((b >> shift) & 255) * (b >>> 24) +
      ((c >> shift) & 255) * (c >>> 24) +
      ((d >> shift) & 255) * (d >>> 24)) /
    alpha;
  return packWord(averageChannel(0), averageChannel(8), averageChannel(16), alpha / 4);
}

function halveRow({ width, height, words }: Bitmap, half: Bitmap, y: number): void {
  const rowOffset = 2 * y + 1 < height ? width : 0;
  const last = (2 * y + 1) * width - 1;
  const output = half.words;
  for (let left = 2 * y * width, outputIndex = y * half.width; left <= last; left += 2, outputIndex++) {
    const right = left < last ? left + 1 : left;
    const a = words[left];
    const b = words[right];
    const c = words[left + rowOffset];
    const d = words[right + rowOffset];
    if ((a & b & c & d) >> 24 === -1) {
      // Red and blue are summed side by side in one integer.
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      output[outputIndex] = ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00) | (255 << 24);
    } else if ((a | b | c | d) >> 24 !== 0) {
      output[outputIndex] = blendByAlpha(a, b, c, d);
    }
  }
}

function createLevel(bitmap: Bitmap, scale: number): Level {
  return { ...bitmap, scale, area: boundsOf({ width: bitmap.width * scale, height: bitmap.height * scale }) };
}

/** The picture and its box-filtered copies, each half as wide as the one before. */
export function* buildLevels(original: Bitmap): Work<Level[]> {
  const levels: Level[] = [createLevel(original, 1)];
  for (;;) {
    const level = levels[levels.length - 1];
    if (level.words.length <= SMALLEST_LEVEL_PIXELS) return levels;
    const half = createBitmap(Math.ceil(level.width / 2), Math.ceil(level.height / 2));
    const remaining = 1 / (level.scale * level.scale);
    const halving = inSteps(half.height, 2 * level.width, (y) => halveRow(level, half, y));
    yield* stage(1 - remaining, 1 - remaining / 4, halving);
    levels.push(createLevel(half, 2 * level.scale));
  }
}

/** The largest level with at most `maxPixels`, or else the smallest. */
export function findLevelWithin(levels: readonly Level[], maxPixels: number): Level {
  return levels.find((level) => level.words.length <= maxPixels) ?? levels[levels.length - 1];
}
