import type { Bitmap, Edges } from '../picture/bitmap';
import { binOf, COLOR_BINS } from '../picture/color-census';
import { CLEAR_GAP, colorGap, isOpaque, nearestIndex } from '../picture/color-gap';
import { blendOf } from './blend';

/** The label of a transparent pixel. Any other label is an index into the artist's colours. */
export const CLEAR = 255;

export type Labeller = (x: number, y: number) => number;

const UNKNOWN = 254;
const BIN_CENTER = { mask: 0xf8f8f8, offset: 0x040404 | (255 << 24) };
/** A line thinner than a pixel shows as at least this much of its colour. */
const MIN_HAIRLINE_SHARE = 0.25;
const MIN_HAIRLINE_GAP = 40;
/** How far an edge pixel may be from a true mixture, as a share of the edge's contrast. */
const BLEND_SLACK = 0.3;

/** Tells which of the artist's colours a pixel belongs to. A pixel on an edge goes to one of its two sides. */
export function labellerFor({ width, height, words }: Bitmap, colors: number[], edges: Edges): Labeller {
  const known = new Uint8Array(COLOR_BINS).fill(UNKNOWN);

  function nearest(word: number): number {
    if (word >= 0) return CLEAR;
    const bin = binOf(word);
    if (known[bin] === UNKNOWN)
      known[bin] = nearestIndex(colors, (word & BIN_CENTER.mask) | BIN_CENTER.offset);
    return known[bin];
  }

  function sideOfEdge(word: number, from: number, to: number): number {
    if (from === CLEAR || to === CLEAR) return nearest(word);
    const contrast = colorGap(colors[from], colors[to]);
    const { share, gap } = blendOf(word, colors[from], colors[to]);
    if (gap > BLEND_SLACK * contrast) return hairline(word, share < 0.5 ? from : to);
    return share < 0.5 ? from : to;
  }

  function hairline(word: number, ground: number): number {
    if (colorGap(word, colors[ground]) < MIN_HAIRLINE_GAP) return ground;
    let best = { label: ground, gap: Infinity };
    colors.forEach((color, label) => {
      const { share, gap } = blendOf(word, colors[ground], color);
      // Of two colours that explain it about as well, a line is likelier to have the bolder.
      const doubt = gap + CLEAR_GAP * share;
      if (share >= MIN_HAIRLINE_SHARE && doubt < best.gap) best = { label, gap: doubt };
    });
    return best.label;
  }

  function faintLine(word: number, sidesAlpha: number): number {
    const alpha = word >>> 24;
    return alpha >= MIN_HAIRLINE_SHARE * 255 && alpha > 2 * sidesAlpha ? nearest(word | (255 << 24)) : CLEAR;
  }

  return (x, y) => {
    const at = y * width + x;
    const word = words[at];
    if (edges === 'hard' || word === 0) return isOpaque(word) ? nearestIndex(colors, word) : CLEAR;
    const left = x > 1 ? words[at - 2] : word;
    const right = x < width - 2 ? words[at + 2] : word;
    const above = y > 1 ? words[at - 2 * width] : word;
    const below = y < height - 2 ? words[at + 2 * width] : word;
    if (word >= 0) return faintLine(word, Math.min((left | right) >>> 24, (above | below) >>> 24));
    const own = nearest(word);
    if (own === nearest(left) && own === nearest(right) && own === nearest(above) && own === nearest(below))
      return hairline(word, own);
    const isUpright =
      colorGap(left, word) + colorGap(word, right) >= colorGap(above, word) + colorGap(word, below);
    return isUpright
      ? sideOfEdge(word, nearest(left), nearest(right))
      : sideOfEdge(word, nearest(above), nearest(below));
  };
}
