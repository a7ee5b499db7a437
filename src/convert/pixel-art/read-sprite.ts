import { clamp } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { createBitmap, type Bitmap } from '../picture/bitmap';
import { ColorMean } from '../picture/color-mean';
import { inSteps } from '../picture/in-steps';
import type { Placement } from '../picture/rects';
import { mergeShades } from './merge-shades';
import { deconvolve } from './deconvolve';

const MAX_SAMPLES_PER_SIDE = 6;
/** How far from a sprite pixel's centre its colour is read, in sprite pixels. */
const SAMPLE_RADIUS = { crisp: 0.3, smooth: 0.12 };
/** In picture pixels: rounding and JPEG chroma subsampling corrupt a border of this width. */
const UNRELIABLE_BORDER = 1.5;
const MAX_LOSSLESS_OUTLIER_SHARE = 0.01;

/** For each sprite pixel along one axis, the picture pixels to read. */
function getSamplePositions(
  start: number,
  pitch: number,
  count: number,
  size: number,
  isCrisp: boolean,
): number[][] {
  const radius = isCrisp
    ? Math.min(SAMPLE_RADIUS.crisp * pitch, pitch / 2 - UNRELIABLE_BORDER)
    : SAMPLE_RADIUS.smooth * pitch;
  const span = Math.max(isCrisp ? 0 : 1, 2 * radius);
  const samples = clamp(Math.ceil(span), { min: isCrisp ? 1 : 3, max: MAX_SAMPLES_PER_SIDE });
  return Array.from({ length: count }, (_, pixel) => {
    const first = start + (pixel + 0.5) * pitch - span / 2;
    return Array.from({ length: samples }, (_, sample) =>
      clamp(Math.floor(first + ((sample + 0.5) * span) / samples), { min: 0, max: size - 1 }),
    );
  });
}

/** In a lossless enlargement every pixel has an equal horizontal neighbour and an equal vertical one. */
function hasEqualNeighbors({ width, words }: Bitmap, index: number, word: number): boolean {
  return (
    (words[index - 1] === word || words[index + 1] === word) &&
    (words[index - width] === word || words[index + width] === word)
  );
}

/** One pixel per cell of `grid`: exact after a lossless enlargement, and otherwise denoised. */
export function* readSprite(picture: Bitmap, grid: Placement, isCrisp: boolean): Work<Bitmap> {
  const { width: columns, height: rows, area } = grid;
  const positionsX = getSamplePositions(area.x, area.width / columns, columns, picture.width, isCrisp);
  const positionsY = getSamplePositions(area.y, area.height / rows, rows, picture.height, isCrisp);
  const sprite = createBitmap(columns, rows);
  let changeCount = 0;
  let outlierCount = 0;
  yield* inSteps(columns * rows, 8 + 3 * positionsX[0].length * positionsY[0].length, (pixel) => {
    const xs = positionsX[pixel % columns];
    const ys = positionsY[Math.floor(pixel / columns)];
    const mean = new ColorMean();
    for (let j = 0; j < ys.length; j++) {
      for (let i = 0; i < xs.length; i++) mean.add(picture.words[ys[j] * picture.width + xs[i]]);
    }
    const word = mean.word();
    sprite.words[pixel] = word;
    if (word === 0 || word === sprite.words[pixel - 1]) return;
    changeCount++;
    if (!hasEqualNeighbors(picture, ys[0] * picture.width + xs[0], word)) outlierCount++;
  });
  if (isCrisp && outlierCount <= MAX_LOSSLESS_OUTLIER_SHARE * changeCount) return sprite;
  return yield* mergeShades(isCrisp ? sprite : yield* deconvolve(sprite));
}
