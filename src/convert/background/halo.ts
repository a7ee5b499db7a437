import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { CLEAR_GAP, colorGap, isOpaque } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { FLOODED, SHORE, type Flood, type Source } from './flood';

const HALO_WIDTH = 2;
/** A pixel is part background if it is less than this share of the way to the boldest colour near it. */
const BLEND_SHARE = 0.6;
const LOOK_AROUND = 2;
const WINDOW_PIXELS = 25;
/** A faint pixel with this much of its window flooded is one of JPEG's specks. */
const SPECK_SURROUND = 17;

function isHalo(
  { width, height, words }: Bitmap,
  states: Uint8Array,
  at: number,
  { color, maxGap }: Source,
): boolean {
  const x = at % width;
  const y = (at - x) / width;
  const left = Math.max(0, x - LOOK_AROUND);
  const right = Math.min(width - 1, x + LOOK_AROUND);
  let boldest = 0;
  let flooded = 0;
  for (let row = Math.max(0, y - LOOK_AROUND); row <= y + LOOK_AROUND && row < height; row++) {
    for (let near = row * width + left; near <= row * width + right; near++) {
      if (states[near] === FLOODED) flooded++;
      else if (isOpaque(words[near])) boldest = Math.max(boldest, colorGap(words[near], color));
    }
  }
  const gap = colorGap(words[at], color);
  return gap < BLEND_SHARE * boldest || (gap <= maxGap + CLEAR_GAP && flooded >= SPECK_SURROUND);
}

/** Extends a flood over the blend of background and subject that anti-aliasing and JPEG leave at its shore. */
export function* floodHalo(bitmap: Bitmap, { states, shore }: Flood, source: Source): Work<void> {
  const { width } = bitmap;
  let rim = shore;
  for (let round = 0; round < HALO_WIDTH; round++) {
    const halo: number[] = [];
    yield* inSteps(rim.length, 3 * WINDOW_PIXELS, (index) => {
      if (isHalo(bitmap, states, rim[index], source)) halo.push(rim[index]);
    });
    rim = [];
    yield* inSteps(halo.length, 10, (index) => {
      const at = halo[index];
      const x = at % width;
      states[at] = FLOODED;
      for (const near of [x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at, at - width, at + width]) {
        if (states[near] !== 0) continue;
        states[near] = SHORE;
        rim.push(near);
      }
    });
  }
}
