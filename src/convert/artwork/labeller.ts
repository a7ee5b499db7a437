import type { Bitmap, EdgeMode } from '../picture/bitmap';
import { getColorBin, COLOR_BINS } from '../picture/color-histogram';
import { MAX_NOISE_DISTANCE, getColorDistance, isOpaque, findNearestIndex } from '../picture/color-distance';
import { findNearestBlend } from './blend';

/** The label of a transparent pixel. Any other label is an index into the artist's colours. */
export const TRANSPARENT = 255;

export type Labeller = (x: number, y: number) => number;

const UNKNOWN = 254;
const BIN_CENTER = { mask: 0xf8f8f8, offset: 0x040404 | (255 << 24) };
/** A line thinner than a pixel shows as at least this much of its colour. */
const MIN_HAIRLINE_SHARE = 0.25;
const MIN_HAIRLINE_DISTANCE = 40;
/** How far an edge pixel may be from a true mixture, as a share of the edge's contrast. */
const BLEND_TOLERANCE = 0.3;

function getBinCenter(word: number): number {
  return (word & BIN_CENTER.mask) | BIN_CENTER.offset;
}

/** The label of a line, thinner than a pixel, that turns `background` into `word`. Otherwise `background`. */
function labelHairline(word: number, background: number, colors: number[]): number {
  if (getColorDistance(word, colors[background]) < MIN_HAIRLINE_DISTANCE) return background;
  let best = { label: background, cost: Infinity };
  for (let label = 0; label < colors.length; label++) {
    const { share, distance } = findNearestBlend(word, colors[background], colors[label]);
    // Of two colours that explain it about as well, a line more likely has the one with higher contrast.
    const cost = distance + MAX_NOISE_DISTANCE * share;
    if (share >= MIN_HAIRLINE_SHARE && cost < best.cost) best = { label, cost };
  }
  return best.label;
}

function labelBlend(word: number, from: number, to: number, colors: number[]): number {
  const { share, distance } = findNearestBlend(word, colors[from], colors[to]);
  const side = share < 0.5 ? from : to;
  const isBlend = distance <= BLEND_TOLERANCE * getColorDistance(colors[from], colors[to]);
  return isBlend ? side : labelHairline(word, side, colors);
}

/** Maps a pixel to an index into `colors`. A pixel on an edge goes to one of its two sides. */
export function createLabeller(
  { width, height, words }: Bitmap,
  colors: number[],
  edges: EdgeMode,
): Labeller {
  const nearestCache = new Uint8Array(COLOR_BINS).fill(UNKNOWN);
  const blendCache = new Map<number, number>();

  function getNearestLabel(word: number): number {
    if (word >= 0) return TRANSPARENT;
    const bin = getColorBin(word);
    if (nearestCache[bin] === UNKNOWN) nearestCache[bin] = findNearestIndex(colors, getBinCenter(word));
    return nearestCache[bin];
  }

  function getBlendLabel(word: number, from: number, to: number): number {
    if (from === TRANSPARENT || to === TRANSPARENT) return getNearestLabel(word);
    const key = (from * colors.length + to) * COLOR_BINS + getColorBin(word);
    let label = blendCache.get(key);
    if (label === undefined) {
      label = labelBlend(getBinCenter(word), from, to, colors);
      blendCache.set(key, label);
    }
    return label;
  }

  /** The label two pixels away, unless a thin line lies in between. `room` is the distance to the bitmap's edge. */
  function getSideLabel(index: number, stride: number, room: number): number {
    const word = words[index];
    if (room < 2) return getNearestLabel(word);
    const near = words[index + stride];
    const far = words[index + 2 * stride];
    const isBesideLine = getColorDistance(word, near) > getColorDistance(word, far) + MAX_NOISE_DISTANCE;
    return getNearestLabel(isBesideLine ? near : far);
  }

  function getTranslucentLabel(word: number, sideAlpha: number): number {
    const alpha = word >>> 24;
    const isHairline = alpha >= MIN_HAIRLINE_SHARE * 255 && alpha > 2 * sideAlpha;
    return isHairline ? getNearestLabel(word | (255 << 24)) : TRANSPARENT;
  }

  return (x, y) => {
    const index = y * width + x;
    const word = words[index];
    if (edges === 'hard' || word === 0) return isOpaque(word) ? findNearestIndex(colors, word) : TRANSPARENT;
    const left = x > 1 ? words[index - 2] : word;
    const right = x < width - 2 ? words[index + 2] : word;
    const above = y > 1 ? words[index - 2 * width] : word;
    const below = y < height - 2 ? words[index + 2 * width] : word;
    if (word >= 0) return getTranslucentLabel(word, Math.min((left | right) >>> 24, (above | below) >>> 24));
    const label = getNearestLabel(word);
    const isInterior =
      label === getNearestLabel(left) &&
      label === getNearestLabel(right) &&
      label === getNearestLabel(above) &&
      label === getNearestLabel(below);
    if (isInterior) return getBlendLabel(word, label, label);
    const isVerticalEdge =
      getColorDistance(left, word) + getColorDistance(word, right) >=
      getColorDistance(above, word) + getColorDistance(word, below);
    return isVerticalEdge
      ? getBlendLabel(word, getSideLabel(index, -1, x), getSideLabel(index, 1, width - 1 - x))
      : getBlendLabel(word, getSideLabel(index, -width, y), getSideLabel(index, width, height - 1 - y));
  };
}
