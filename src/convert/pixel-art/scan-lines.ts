import { clamp, type Range, type Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { inSteps } from '../picture/in-steps';
import { getSamplePosition } from '../picture/sample-position';

/** Brightness along a few parallel lines. `values` holds every line's first position, then the second, and so on. */
export interface ScanLines {
  length: number;
  count: number;
  /** In quarters of a luma level. Integers are much faster than floats until a JIT has compiled the loops. */
  values: Int16Array;
}

const SAMPLES_PER_AXIS = 50_000;
const LINE_COUNT: Range = { min: 24, max: 64 };
/** Brighter than white, so that the edge of a sprite shows whatever its colour. */
const TRANSPARENT_LUMA = 4 * 320;

export function* readScanLines({ width, words }: Bitmap, box: Rect, axis: 'x' | 'y'): Work<ScanLines> {
  const [length, availableLines, pixelStride, lineStride] =
    axis === 'x' ? [box.width, box.height, 1, width] : [box.height, box.width, width, 1];
  const count = Math.min(availableLines, clamp(Math.round(SAMPLES_PER_AXIS / length), LINE_COUNT));
  const starts = Array.from(
    { length: count },
    (_, line) => box.y * width + box.x + getSamplePosition(line, count, availableLines) * lineStride,
  );
  const values = new Int16Array(length * count);
  yield* inSteps(length, 3 * count, (position) => {
    for (let line = 0; line < count; line++) {
      const word = words[starts[line] + position * pixelStride];
      const luma = (77 * (word & 255) + 150 * ((word >> 8) & 255) + 29 * ((word >> 16) & 255)) >> 6;
      values[position * count + line] = ((luma - TRANSPARENT_LUMA) * (word >>> 24)) >> 8;
    }
  });
  return { length, count, values };
}

export function* halveLines(lines: ScanLines): Work<ScanLines> {
  const { count, values: source } = lines;
  const length = lines.length >> 1;
  const values = new Int16Array(length * count);
  yield* inSteps(length, count, (position) => {
    for (let line = 0, from = 2 * position * count; line < count; line++, from++) {
      values[position * count + line] = (source[from] + source[from + count]) >> 1;
    }
  });
  return { length, count, values };
}

/** The magnitude of the first and second differences at each position, over all the lines, minus its mean. */
export interface Profiles {
  /** Peaks where sprite pixels meet. */
  slope: Int32Array;
  /** Peaks at the centre of each sprite pixel in a smoothed enlargement. */
  curvature: Int32Array;
}

function subtractMean(signal: Int32Array): void {
  let sum = 0;
  for (let index = 0; index < signal.length; index++) sum += signal[index];
  const mean = Math.round(sum / signal.length);
  for (let index = 0; index < signal.length; index++) signal[index] -= mean;
}

export function* computeProfiles({ length, count, values }: ScanLines): Work<Profiles> {
  const profiles = { slope: new Int32Array(length), curvature: new Int32Array(length) };
  yield* inSteps(length - 2, 2 * count, (previous) => {
    let slope = 0;
    let curvature = 0;
    for (let index = (previous + 1) * count, end = index + count; index < end; index++) {
      const firstDifference = values[index] - values[index - count];
      const secondDifference = values[index + count] - values[index] - firstDifference;
      slope += firstDifference * firstDifference;
      curvature += secondDifference * secondDifference;
    }
    // The square root keeps one long straight edge from dominating.
    profiles.slope[previous + 1] = Math.sqrt(slope);
    profiles.curvature[previous + 1] = Math.sqrt(curvature);
  });
  subtractMean(profiles.slope);
  subtractMean(profiles.curvature);
  return profiles;
}
