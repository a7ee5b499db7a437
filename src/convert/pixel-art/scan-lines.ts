import { clamp, type Range, type Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { lumaOf } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { scattered } from '../picture/scattered';

/** Brightness along a few parallel lines. `values` holds every line's first position, then the second, and so on. */
export interface ScanLines {
  length: number;
  count: number;
  values: Float32Array;
}

const SAMPLES_PER_AXIS = 50_000;
const LINE_COUNT: Range = { min: 24, max: 64 };
/** Brighter than white, so that the edge of a sprite shows whatever its colour. */
const TRANSPARENT_BRIGHTNESS = 320;

export function* scanLines({ width, words }: Bitmap, box: Rect, axis: 'x' | 'y'): Work<ScanLines> {
  const [length, breadth, along, across] =
    axis === 'x' ? [box.width, box.height, 1, width] : [box.height, box.width, width, 1];
  const count = Math.min(breadth, clamp(Math.round(SAMPLES_PER_AXIS / length), LINE_COUNT));
  const starts = Array.from(
    { length: count },
    (_, line) => box.y * width + box.x + scattered(line, count, breadth) * across,
  );
  const values = new Float32Array(length * count);
  yield* inSteps(length, 3 * count, (position) => {
    for (let line = 0; line < count; line++) {
      const word = words[starts[line] + position * along];
      values[position * count + line] = ((lumaOf(word) - TRANSPARENT_BRIGHTNESS) * (word >>> 24)) / 255;
    }
  });
  return { length, count, values };
}

export function* halvedLines(lines: ScanLines): Work<ScanLines> {
  const { count, values: whole } = lines;
  const length = lines.length >> 1;
  const values = new Float32Array(length * count);
  yield* inSteps(length, count, (position) => {
    for (let line = 0, from = 2 * position * count; line < count; line++, from++) {
      values[position * count + line] = (whole[from] + whole[from + count]) / 2;
    }
  });
  return { length, count, values };
}

/** How much happens at each position, over all the lines. */
export interface Profiles {
  /** Change since the position before. It peaks where sprite pixels meet. */
  slope: Float64Array;
  /** Change of slope. In a smoothed enlargement it peaks in the middle of each sprite pixel. */
  bend: Float64Array;
}

export function* profilesOf({ length, count, values }: ScanLines): Work<Profiles> {
  const profiles = { slope: new Float64Array(length), bend: new Float64Array(length) };
  yield* inSteps(length - 2, 2 * count, (before) => {
    let slope = 0;
    let bend = 0;
    for (let at = (before + 1) * count, end = at + count; at < end; at++) {
      const rise = values[at] - values[at - count];
      const turn = values[at + count] - values[at] - rise;
      slope += rise * rise;
      bend += turn * turn;
    }
    // The root keeps one long straight edge from drowning the rest.
    profiles.slope[before + 1] = Math.sqrt(slope);
    profiles.bend[before + 1] = Math.sqrt(bend);
  });
  return profiles;
}
