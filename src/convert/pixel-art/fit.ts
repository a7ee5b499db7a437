import { clamp } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';
import { getSamplePosition } from '../picture/sample-position';
import { getCellsWithin, type Spacing } from './lattice';
import type { ScanLines } from './scan-lines';

export interface Fit {
  /** Near 0 where the spacing explains the lines, and near 1 where it does no better than any other. */
  misfit: number;
  /** Whether sprite pixels are flat squares rather than smoothed into each other. */
  isCrisp: boolean;
}

const MAX_POSITIONS = 320;
/** A pixel centred within `radius` of a cell boundary may take either side or mix both, depending on the enlarger. */
const BOUNDARY = { radius: 0.3, weight: 0.25 };
/** Squared error added to each sample, so that faint or empty lines do not fit every spacing. */
const ERROR_FLOOR = 0.8;
/** Cubic interpolation reads two sprite pixels past each end. */
const PADDING = 2;

function* sampleCenters(
  lines: ScanLines,
  pitch: number,
  start: number,
  cellCount: number,
): Work<Float32Array> {
  const { length, count, values } = lines;
  const centers = new Float32Array((cellCount + 2 * PADDING) * count);
  yield* inSteps(cellCount + 2 * PADDING, 2 * count, (cell) => {
    const center = clamp(start + (cell - PADDING + 0.5) * pitch - 0.5, { min: 0, max: length - 1 });
    const before = Math.min(Math.floor(center), length - 2);
    const share = center - before;
    for (let line = 0, index = before * count; line < count; line++, index++) {
      centers[cell * count + line] = values[index] + (values[index + count] - values[index]) * share;
    }
  });
  return centers;
}

/** Downsamples `lines` to one value per sprite pixel, upsamples with three kernels, and sums the squared errors. */
function* measureRoundTripErrors(
  lines: ScanLines,
  spacing: Spacing,
): Work<Record<'nearest' | 'linear' | 'cubic', number>> {
  const { length, count, values } = lines;
  const { start, count: cellCount } = getCellsWithin(spacing, length);
  const centers = yield* sampleCenters(lines, spacing.pitch, start, cellCount);
  const positions = Math.min(length, MAX_POSITIONS);
  const floor = ERROR_FLOOR * positions * count;
  const errors = { nearest: floor, linear: floor, cubic: floor };
  yield* inSteps(positions, 4 * count, (sample) => {
    const position = getSamplePosition(sample, positions, length);
    const cellPosition = (position + 0.5 - start) / spacing.pitch - 0.5 + PADDING;
    const t = cellPosition % 1;
    // Catmull–Rom is linear interpolation plus these multiples of the second differences at its two ends.
    const startShare = (t * (1 - t) * (1 - t)) / 2;
    const endShare = (t * t * (1 - t)) / 2;
    const isOnBoundary = Math.abs(t - 0.5) * spacing.pitch <= BOUNDARY.radius;
    let nearest = 0;
    let linear = 0;
    let cubic = 0;
    for (let line = 0, index = Math.floor(cellPosition) * count; line < count; line++, index++) {
      const value = values[position * count + line];
      const from = centers[index];
      const to = centers[index + count];
      const isBefore = isOnBoundary ? Math.abs(value - from) < Math.abs(value - to) : t < 0.5;
      const nearestResidual = value - (isBefore ? from : to);
      const linearResidual = value - from - (to - from) * t;
      const cubicResidual =
        linearResidual -
        startShare * (2 * from - centers[index - count] - to) -
        endShare * (2 * to - from - centers[index + 2 * count]);
      nearest += nearestResidual * nearestResidual;
      linear += linearResidual * linearResidual;
      cubic += cubicResidual * cubicResidual;
    }
    errors.nearest += isOnBoundary ? BOUNDARY.weight * nearest : nearest;
    errors.linear += linear;
    errors.cubic += cubic;
  });
  return errors;
}

/**
 * Any fine spacing explains a smooth picture, but only a true one explains it better than the same spacing
 * moved by half a sprite pixel.
 */
export function* measureFit(lines: ScanLines, { pitch, offset }: Spacing): Work<Fit> {
  const inPhase = yield* measureRoundTripErrors(lines, { pitch, offset });
  const outOfPhase = yield* measureRoundTripErrors(lines, { pitch, offset: offset + pitch / 2 });
  return {
    misfit: Math.min(
      inPhase.nearest / outOfPhase.nearest,
      inPhase.linear / outOfPhase.linear,
      inPhase.cubic / outOfPhase.cubic,
    ),
    isCrisp: inPhase.nearest < Math.min(inPhase.linear, inPhase.cubic),
  };
}
