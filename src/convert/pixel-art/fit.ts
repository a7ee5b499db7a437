import { clamp } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import { scattered } from '../picture/scattered';
import { pixelsWithin, type Spacing } from './lattice';
import type { ScanLines } from './scan-lines';

export interface Fit {
  /** Near 0 where the spacing explains the lines, and near 1 where it does no better than any other. */
  misfit: number;
  /** Whether sprite pixels are flat squares rather than smoothed into each other. */
  isCrisp: boolean;
}

const MAX_POSITIONS = 320;
/** A pixel centred this close to a border may take either side or mix both, depending on the enlarger. */
const BORDER = { reach: 0.3, weight: 0.25 };
/** Squared error per sample that means nothing, so that faint or empty lines do not fit every spacing. */
const ERROR_FLOOR = 0.05;
/** Cubic interpolation reads two sprite pixels past each end. */
const PADDING = 2;

function* centerValues(lines: ScanLines, pitch: number, start: number, pixels: number): Work<Float32Array> {
  const { length, count, values } = lines;
  const centers = new Float32Array((pixels + 2 * PADDING) * count);
  yield* inSteps(pixels + 2 * PADDING, 2 * count, (pixel) => {
    const center = clamp(start + (pixel - PADDING + 0.5) * pitch - 0.5, { min: 0, max: length - 1 });
    const before = Math.min(Math.floor(center), length - 2);
    const share = center - before;
    for (let line = 0, at = before * count; line < count; line++, at++) {
      centers[pixel * count + line] = values[at] + (values[at + count] - values[at]) * share;
    }
  });
  return centers;
}

/** Shrinks the lines to one value per sprite pixel, enlarges them again in three ways, and sums what is lost. */
function* roundTripErrors(
  lines: ScanLines,
  spacing: Spacing,
): Work<Record<'nearest' | 'linear' | 'cubic', number>> {
  const { length, count, values } = lines;
  const { start, count: pixels } = pixelsWithin(spacing, length);
  const centers = yield* centerValues(lines, spacing.pitch, start, pixels);
  const positions = Math.min(length, MAX_POSITIONS);
  const floor = ERROR_FLOOR * positions * count;
  const errors = { nearest: floor, linear: floor, cubic: floor };
  yield* inSteps(positions, 4 * count, (index) => {
    const position = scattered(index, positions, length);
    const place = (position + 0.5 - start) / spacing.pitch - 0.5 + PADDING;
    const t = place % 1;
    // Catmull–Rom is the straight line plus these shares of the bends at its two ends.
    const startShare = (t * (1 - t) * (1 - t)) / 2;
    const endShare = (t * t * (1 - t)) / 2;
    const isOnBorder = Math.abs(t - 0.5) * spacing.pitch <= BORDER.reach;
    let nearest = 0;
    let linear = 0;
    let cubic = 0;
    for (let line = 0, at = Math.floor(place) * count; line < count; line++, at++) {
      const value = values[position * count + line];
      const from = centers[at];
      const to = centers[at + count];
      const isBefore = isOnBorder ? Math.abs(value - from) < Math.abs(value - to) : t < 0.5;
      const offNearest = value - (isBefore ? from : to);
      const offLinear = value - from - (to - from) * t;
      const offCubic =
        offLinear -
        startShare * (2 * from - centers[at - count] - to) -
        endShare * (2 * to - from - centers[at + 2 * count]);
      nearest += offNearest * offNearest;
      linear += offLinear * offLinear;
      cubic += offCubic * offCubic;
    }
    errors.nearest += isOnBorder ? BORDER.weight * nearest : nearest;
    errors.linear += linear;
    errors.cubic += cubic;
  });
  return errors;
}

/**
 * Any fine spacing explains a smooth picture, but only a true one explains it better than the same spacing
 * moved by half a sprite pixel.
 */
export function* fitOf(lines: ScanLines, { pitch, offset }: Spacing): Work<Fit> {
  const inStep = yield* roundTripErrors(lines, { pitch, offset });
  const outOfStep = yield* roundTripErrors(lines, { pitch, offset: offset + pitch / 2 });
  return {
    misfit: Math.min(
      inStep.nearest / outOfStep.nearest,
      inStep.linear / outOfStep.linear,
      inStep.cubic / outOfStep.cubic,
    ),
    isCrisp: inStep.nearest < Math.min(inStep.linear, inStep.cubic),
  };
}
