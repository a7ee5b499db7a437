import { boundsOf } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { blankBitmap, packWord, type Bitmap, type Layer } from './bitmap';
import { inSteps } from './in-steps';

/** A copy of the picture in which one pixel stands for `scale` × `scale` of the original's. */
export interface Level extends Layer {
  scale: number;
}

const SMALLEST_LEVEL_PIXELS = 100_000;

function blendByAlpha(a: number, b: number, c: number, d: number): number {
  const alpha = (a >>> 24) + (b >>> 24) + (c >>> 24) + (d >>> 24);
  const mean = (shift: number): number =>
    (((a >> shift) & 255) * (a >>> 24) +
      ((b >> shift) & 255) * (b >>> 24) +
      ((c >> shift) & 255) * (c >>> 24) +
      ((d >> shift) & 255) * (d >>> 24)) /
    alpha;
  return packWord(mean(0), mean(8), mean(16), alpha / 4);
}

function halveRow({ width, height, words }: Bitmap, half: Bitmap, y: number): void {
  const below = 2 * y + 1 < height ? width : 0;
  const last = (2 * y + 1) * width - 1;
  const halved = half.words;
  for (let left = 2 * y * width, to = y * half.width; left <= last; left += 2, to++) {
    const right = left < last ? left + 1 : left;
    const a = words[left];
    const b = words[right];
    const c = words[left + below];
    const d = words[right + below];
    if ((a & b & c & d) >> 24 === -1) {
      // Red and blue are summed side by side in one integer.
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      halved[to] = ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00) | (255 << 24);
    } else if ((a | b | c | d) >> 24 !== 0) {
      halved[to] = blendByAlpha(a, b, c, d);
    }
  }
}

function asLevel(bitmap: Bitmap, scale: number): Level {
  return { ...bitmap, scale, area: boundsOf({ width: bitmap.width * scale, height: bitmap.height * scale }) };
}

/** The picture and its box-shrunk copies, each half as wide as the one before. */
export function* shrunkLevels(original: Bitmap): Work<Level[]> {
  const levels: Level[] = [asLevel(original, 1)];
  for (;;) {
    const level = levels[levels.length - 1];
    if (level.words.length <= SMALLEST_LEVEL_PIXELS) return levels;
    const half = blankBitmap(Math.ceil(level.width / 2), Math.ceil(level.height / 2));
    const remaining = 1 / (level.scale * level.scale);
    const halving = inSteps(half.height, 2 * level.width, (y) => halveRow(level, half, y));
    yield* stage(1 - remaining, 1 - remaining / 4, halving);
    levels.push(asLevel(half, 2 * level.scale));
  }
}

/** The sharpest level with no more pixels than this, or else the smallest. */
export function levelWithin(levels: readonly Level[], maxPixels: number): Level {
  return levels.find((level) => level.words.length <= maxPixels) ?? levels[levels.length - 1];
}
