import type { Work } from '../../pattern/work';
import { measureFit, type Fit } from './fit';
import { MIN_PITCH, type Spacing } from './lattice';
import type { ScanLines } from './scan-lines';

/** Scan lines that begin `start` pixels into a picture that is `size` pixels long on their axis. */
export interface Axis {
  lines: ScanLines;
  start: number;
  size: number;
}

/** The offset counts from the start of the scan lines. */
export type AxisFit = Fit & Spacing;

/** In sprite pixels: how far each round of `refineFit` moves the two ends of the grid. */
const REFINEMENT_STEPS = [0.16, 0.08, 0.04, 0.02];
const REFINEMENT_MOVES = [
  { shift: 1, stretch: 0 },
  { shift: -1, stretch: 0 },
  { shift: 0, stretch: 1 },
  { shift: 0, stretch: -1 },
];
const NEGLIGIBLE_MISFIT = 0.003;
/** Most enlargements fill their picture, so the snapped grid may fit slightly worse and still win. */
const SNAP_MISFIT = { factor: 1.2, tolerance: 0.01 };

export function* fitSpacing(lines: ScanLines, { pitch, offset }: Spacing): Work<AxisFit> {
  return { pitch, offset, ...(yield* measureFit(lines, { pitch, offset })) };
}

/** Pattern search on pitch and offset. A spectral peak is imprecise when the lines hold few periods. */
export function* refineFit(lines: ScanLines, initial: AxisFit): Work<AxisFit> {
  const center = lines.length / 2;
  let best = initial;
  for (const step of REFINEMENT_STEPS) {
    for (const { shift, stretch } of REFINEMENT_MOVES) {
      if (best.misfit <= NEGLIGIBLE_MISFIT) return best;
      const scale = 1 + (stretch * step * best.pitch) / center;
      const pitch = Math.max(MIN_PITCH, best.pitch * scale);
      const offset = center + (best.offset - center) * scale + shift * step * best.pitch;
      const trial = yield* fitSpacing(lines, { pitch, offset });
      if (trial.misfit < best.misfit) best = trial;
    }
  }
  return best;
}

/** A short subject fits a range of pitches. A whole number within that range is the most likely one. */
function* snapToWholePitch(lines: ScanLines, fit: AxisFit): Work<Spacing> {
  const pitch = Math.round(fit.pitch);
  const middleCell = Math.round((lines.length / 2 - fit.offset) / fit.pitch);
  const offset = Math.round(fit.offset + middleCell * fit.pitch);
  const { misfit } = yield* measureFit(lines, { pitch, offset });
  return misfit <= fit.misfit + NEGLIGIBLE_MISFIT ? { pitch, offset } : fit;
}

/** The spacing of `fit` in picture coordinates, snapped to fill the picture exactly if that fits as well. */
export function* snapToPicture({ lines, start, size }: Axis, fit: AxisFit): Work<Spacing> {
  const pitch = size / Math.min(Math.round(size / fit.pitch), Math.floor(size / MIN_PITCH));
  const { misfit } = yield* measureFit(lines, { pitch, offset: -start });
  if (misfit <= SNAP_MISFIT.factor * fit.misfit + SNAP_MISFIT.tolerance) return { pitch, offset: 0 };
  const spacing = yield* snapToWholePitch(lines, fit);
  return { pitch: spacing.pitch, offset: spacing.offset + start };
}
