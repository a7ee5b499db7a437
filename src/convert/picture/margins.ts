import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from './bitmap';
import { MAX_NOISE_DISTANCE, getColorDistance } from './color-distance';
import { inSteps } from './in-steps';

export interface EdgeColor {
  word: number;
  /** The fraction of the picture's edge that has this colour. */
  share: number;
}

const SAMPLES_PER_SIDE = 24;
/** A tightly cropped subject can fill much of the edge, but seldom the corners. */
const CORNER_WEIGHT = 6;
const MIN_MARGIN_SHARE = 0.55;

function sampleEdgePixels({ width, height, words }: Bitmap): number[] {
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

/** The colour, perhaps transparent, that best represents the picture's edge to within `maxDistance`. */
export function findEdgeColor(bitmap: Bitmap, maxDistance: number): EdgeColor {
  const samples = sampleEdgePixels(bitmap);
  let best = { word: 0, share: 0, support: 0 };
  for (const word of new Set(samples)) {
    let matchCount = 0;
    let support = 0;
    for (let index = 0; index < samples.length; index++) {
      const distance = getColorDistance(word, samples[index]);
      if (distance > maxDistance) continue;
      matchCount++;
      support += 2 * maxDistance - distance;
    }
    if (support > best.support) best = { word, share: matchCount / samples.length, support };
  }
  return best;
}

/** The colour of the picture's plain margins; transparent if it has none. */
export function getMarginColor(edge: EdgeColor): number {
  return edge.share >= MIN_MARGIN_SHARE ? edge.word : 0;
}

/** The bounding box inside the transparent or plain margins. Null if the picture is all margin. */
export function* findContentBox(bitmap: Bitmap): Work<Rect | null> {
  const { width, height, words } = bitmap;
  const margin = getMarginColor(findEdgeColor(bitmap, MAX_NOISE_DISTANCE));
  yield 0;
  const findContentIndex = (start: number, end: number, step: number): number => {
    let index = start;
    while (
      index !== end &&
      (words[index] >= 0 ||
        words[index] === margin ||
        getColorDistance(words[index], margin) <= MAX_NOISE_DISTANCE)
    ) {
      index += step;
    }
    return index;
  };
  let [left, top, right, bottom] = [width, height, 0, 0];
  yield* inSteps(height, 2 * width, (y) => {
    const start = y * width;
    const first = findContentIndex(start, start + width, 1);
    if (first === start + width) return;
    left = Math.min(left, first - start);
    right = Math.max(right, findContentIndex(start + width - 1, first, -1) + 1 - start);
    top = Math.min(top, y);
    bottom = y + 1;
  });
  return right === 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
}
