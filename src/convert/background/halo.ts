import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { MAX_NOISE_DISTANCE, getColorDistance, isOpaque } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import { FILLED, BOUNDARY, type FillResult, type FillSource } from './flood-fill';

const HALO_WIDTH = 2;
/** A pixel is part background if its distance from it is below this share of the largest in its window. */
const BLEND_SHARE = 0.6;
const WINDOW_RADIUS = 2;
const WINDOW_PIXELS = 25;
/** A faint pixel with this many filled pixels in its window is JPEG noise. */
const MIN_FILLED_AROUND_SPECK = 17;

function isHalo(
  { width, height, words }: Bitmap,
  states: Uint8Array,
  index: number,
  { color, maxDistance }: FillSource,
): boolean {
  const x = index % width;
  const y = (index - x) / width;
  const left = Math.max(0, x - WINDOW_RADIUS);
  const right = Math.min(width - 1, x + WINDOW_RADIUS);
  let maxWindowDistance = 0;
  let filledCount = 0;
  for (let row = Math.max(0, y - WINDOW_RADIUS); row <= y + WINDOW_RADIUS && row < height; row++) {
    for (let neighbor = row * width + left; neighbor <= row * width + right; neighbor++) {
      if (states[neighbor] === FILLED) filledCount++;
      else if (isOpaque(words[neighbor]))
        maxWindowDistance = Math.max(maxWindowDistance, getColorDistance(words[neighbor], color));
    }
  }
  const distance = getColorDistance(words[index], color);
  return (
    distance < BLEND_SHARE * maxWindowDistance ||
    (distance <= maxDistance + MAX_NOISE_DISTANCE && filledCount >= MIN_FILLED_AROUND_SPECK)
  );
}

/** Extends a fill over the blend of background and subject that anti-aliasing and JPEG leave at its boundary. */
export function* fillHalo(bitmap: Bitmap, { states, boundary }: FillResult, source: FillSource): Work<void> {
  const { width } = bitmap;
  let frontier = boundary;
  for (let iteration = 0; iteration < HALO_WIDTH; iteration++) {
    const halo: number[] = [];
    yield* inSteps(frontier.length, 5 * WINDOW_PIXELS, (index) => {
      if (isHalo(bitmap, states, frontier[index], source)) halo.push(frontier[index]);
    });
    frontier = [];
    yield* inSteps(halo.length, 10, (i) => {
      const index = halo[i];
      const x = index % width;
      states[index] = FILLED;
      for (const neighbor of [
        x > 0 ? index - 1 : index,
        x < width - 1 ? index + 1 : index,
        index - width,
        index + width,
      ]) {
        if (states[neighbor] !== 0) continue;
        states[neighbor] = BOUNDARY;
        frontier.push(neighbor);
      }
    });
  }
}
