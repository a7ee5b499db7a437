import { clamp } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { blankBitmap, type Bitmap } from '../picture/bitmap';
import { ColorMean } from '../picture/color-mean';
import { inSteps } from '../picture/in-steps';
import type { Placement } from '../picture/rects';
import { mergeShades } from './merge-shades';
import { unsmoothed } from './unsmooth';

const MAX_SAMPLES_PER_SIDE = 6;
/** How far from a sprite pixel's centre its colour is read, in sprite pixels. */
const REACH = { crisp: 0.3, smooth: 0.12 };
/** In picture pixels: rounding and JPEG's coarse colour both spoil a rim this wide. */
const SPOILT_RIM = 1.5;
const MAX_LOSSLESS_STRAYS = 0.01;

/** For each sprite pixel along one axis, the picture pixels to read. */
function samplePlaces(
  start: number,
  pitch: number,
  count: number,
  size: number,
  isCrisp: boolean,
): number[][] {
  const reach = isCrisp ? Math.min(REACH.crisp * pitch, pitch / 2 - SPOILT_RIM) : REACH.smooth * pitch;
  const span = Math.max(isCrisp ? 0 : 1, 2 * reach);
  const samples = clamp(Math.ceil(span), { min: isCrisp ? 1 : 3, max: MAX_SAMPLES_PER_SIDE });
  return Array.from({ length: count }, (_, pixel) => {
    const first = start + (pixel + 0.5) * pitch - span / 2;
    return Array.from({ length: samples }, (_, sample) =>
      clamp(Math.floor(first + ((sample + 0.5) * span) / samples), { min: 0, max: size - 1 }),
    );
  });
}

/** In a lossless enlargement every pixel has an exact twin beside it, and another above or below it. */
function hasTwins({ width, words }: Bitmap, at: number, word: number): boolean {
  return (
    (words[at - 1] === word || words[at + 1] === word) &&
    (words[at - width] === word || words[at + width] === word)
  );
}

/** One pixel for each of the grid's: exact after a lossless enlargement, and otherwise cleaned. */
export function* readSprite(picture: Bitmap, grid: Placement, isCrisp: boolean): Work<Bitmap> {
  const { width: columns, height: rows, area } = grid;
  const across = samplePlaces(area.x, area.width / columns, columns, picture.width, isCrisp);
  const down = samplePlaces(area.y, area.height / rows, rows, picture.height, isCrisp);
  const sprite = blankBitmap(columns, rows);
  let changes = 0;
  let strays = 0;
  yield* inSteps(columns * rows, 8 + 3 * across[0].length * down[0].length, (pixel) => {
    const xs = across[pixel % columns];
    const ys = down[Math.floor(pixel / columns)];
    const mean = new ColorMean();
    for (let j = 0; j < ys.length; j++) {
      for (let i = 0; i < xs.length; i++) mean.add(picture.words[ys[j] * picture.width + xs[i]]);
    }
    const word = mean.word();
    sprite.words[pixel] = word;
    if (word === 0 || word === sprite.words[pixel - 1]) return;
    changes++;
    if (!hasTwins(picture, ys[0] * picture.width + xs[0], word)) strays++;
  });
  if (isCrisp && strays <= MAX_LOSSLESS_STRAYS * changes) return sprite;
  return yield* mergeShades(isCrisp ? sprite : yield* unsmoothed(sprite));
}
