import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from './bitmap';
import { CLEAR_GAP, colorGap } from './color-gap';
import { inSteps } from './in-steps';

export interface EdgeColor {
  word: number;
  /** The part of the picture's edge that has this colour. */
  share: number;
}

const SAMPLES_PER_SIDE = 24;
/** A tightly cropped subject can fill much of the edge, but seldom the corners. */
const CORNER_WEIGHT = 6;
const MIN_MARGIN_SHARE = 0.55;

function edgeSamples({ width, height, words }: Bitmap): number[] {
  const bottom = (height - 1) * width;
  const samples: number[] = [];
  for (let i = 0; i < CORNER_WEIGHT; i++) {
    samples.push(words[0], words[width - 1], words[bottom], words[bottom + width - 1]);
  }
  for (let i = 0.5; i < SAMPLES_PER_SIDE; i++) {
    const x = Math.floor((i * width) / SAMPLES_PER_SIDE);
    const rowStart = Math.floor((i * height) / SAMPLES_PER_SIDE) * width;
    samples.push(words[x], words[bottom + x], words[rowStart], words[rowStart + width - 1]);
  }
  return samples;
}

/** The colour, perhaps transparent, that best stands for the picture's edge to within `maxGap`. */
export function edgeColor(bitmap: Bitmap, maxGap: number): EdgeColor {
  const samples = edgeSamples(bitmap);
  let best = { word: 0, share: 0, support: 0 };
  for (const word of new Set(samples)) {
    const gaps = samples.map((other) => colorGap(word, other)).filter((gap) => gap <= maxGap);
    const support = gaps.reduce((sum, gap) => sum + 2 * maxGap - gap, 0);
    if (support > best.support) best = { word, share: gaps.length / samples.length, support };
  }
  return best;
}

/** The colour of the picture's plain margins; transparent if it has none. */
export function marginColor(bitmap: Bitmap): number {
  const edge = edgeColor(bitmap, CLEAR_GAP);
  return edge.share >= MIN_MARGIN_SHARE ? edge.word : 0;
}

/** What is left without transparent or plain margins. Null if the picture is all margin. */
export function* insideMargins(bitmap: Bitmap): Work<Rect | null> {
  const { width, height, words } = bitmap;
  const margin = marginColor(bitmap);
  const contentFrom = (start: number, end: number, step: number): number => {
    let at = start;
    while (
      at !== end &&
      (words[at] >= 0 || words[at] === margin || colorGap(words[at], margin) <= CLEAR_GAP)
    ) {
      at += step;
    }
    return at;
  };
  let [left, top, right, bottom] = [width, height, 0, 0];
  yield* inSteps(height, width, (y) => {
    const start = y * width;
    const first = contentFrom(start, start + width, 1);
    if (first === start + width) return;
    left = Math.min(left, first - start);
    right = Math.max(right, contentFrom(start + width - 1, first, -1) + 1 - start);
    top = Math.min(top, y);
    bottom = y + 1;
  });
  return right === 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
}
