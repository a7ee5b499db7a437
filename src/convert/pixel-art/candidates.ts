import type { Range } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { MIN_PITCH, type Lattice, type Spacing } from './lattice';
import { computeProfiles, halveLines, type ScanLines } from './scan-lines';
import { computeSpectra, findPhaseOffset } from './spectrum';

export interface Candidate extends Lattice {
  /** The height of the spectral peak divided by the mean of its band. */
  prominence: number;
}

/** Each halving of the lines searches one more octave, in bands too narrow to hold a period and its harmonic. */
const OCTAVE_BANDS: Range[] = [
  { min: 3, max: 4.25 },
  { min: 4.25, max: 6 },
];
const FULL_RESOLUTION_BANDS: Range[] = [{ min: MIN_PITCH, max: 3 }, ...OCTAVE_BANDS];
const MIN_LINE_LENGTH = 14;
const MIN_PROMINENCE = 1.3;
const ZERO_PADDING_FACTOR = 4;
const MAX_PADDED_SIZE = 2048;

function getSpectrumSize(length: number): number {
  let size = 1;
  while (size < Math.max(length, Math.min(ZERO_PADDING_FACTOR * length, MAX_PADDED_SIZE))) size *= 2;
  return size;
}

/** The strongest frequency bin that both axes share within `periods`. */
function findSharedPeak([x, y]: Float64Array[], periods: Range): { bin: number; prominence: number } {
  const firstBin = Math.floor(x.length / periods.max);
  const lastBin = Math.ceil(x.length / periods.min);
  let peak = firstBin;
  let sum = 0;
  for (let bin = firstBin; bin <= lastBin; bin++) {
    sum += x[bin] + y[bin];
    if (x[bin] * y[bin] > x[peak] * y[peak]) peak = bin;
  }
  const mean = sum / (lastBin - firstBin + 1);
  return { bin: peak, prominence: mean > 0 ? (x[peak] + y[peak]) / mean : 0 };
}

/** Rounding the enlarged size gives each axis a slightly different period, so each uses its own local maximum. */
function findPeriodNear(spectrum: Float64Array, startBin: number): number {
  let bin = startBin;
  while (spectrum[bin + 1] > spectrum[bin]) bin++;
  while (bin > 1 && spectrum[bin - 1] > spectrum[bin]) bin--;
  const curvature = 2 * spectrum[bin] - spectrum[bin - 1] - spectrum[bin + 1];
  const fraction = curvature > 0 ? (spectrum[bin + 1] - spectrum[bin - 1]) / (2 * curvature) : 0;
  return Math.max(MIN_PITCH, spectrum.length / (bin + fraction));
}

function* findCandidatesAtScale(axes: ScanLines[], scale: number, bands: Range[]): Work<Candidate[]> {
  const size = getSpectrumSize(Math.max(axes[0].length, axes[1].length));
  const profiles = [yield* computeProfiles(axes[0]), yield* computeProfiles(axes[1])];
  const candidates: Candidate[] = [];
  for (const kind of ['slope', 'curvature'] as const) {
    const spectra = yield* computeSpectra(profiles[0][kind], profiles[1][kind], size);
    for (const periods of bands) {
      const { bin, prominence } = findSharedPeak(spectra, periods);
      if (prominence < MIN_PROMINENCE) continue;
      const measureSpacing = (axis: number): Spacing => {
        const period = findPeriodNear(spectra[axis], bin);
        const phaseOffset = findPhaseOffset(profiles[axis][kind], period);
        const boundary = kind === 'slope' ? phaseOffset : phaseOffset + 0.5 - period / 2;
        return { pitch: period * scale, offset: boundary * scale };
      };
      candidates.push({ x: measureSpacing(0), y: measureSpacing(1), prominence });
    }
  }
  return candidates;
}

/** Lattices at the spectral peaks of the lines, most prominent first. Offsets count from the start of the lines. */
export function* findCandidates(x: ScanLines, y: ScanLines, minPitch: number): Work<Candidate[]> {
  const candidates: Candidate[] = [];
  let axes = [x, y];
  for (let scale = 1; Math.min(axes[0].length, axes[1].length) >= MIN_LINE_LENGTH; scale *= 2) {
    const bands = (scale === 1 ? FULL_RESOLUTION_BANDS : OCTAVE_BANDS).filter(
      ({ max }) => max * scale >= minPitch,
    );
    if (bands.length > 0) candidates.push(...(yield* findCandidatesAtScale(axes, scale, bands)));
    axes = [yield* halveLines(axes[0]), yield* halveLines(axes[1])];
  }
  return candidates.sort(
    (a, b) => b.prominence - a.prominence || a.x.pitch - b.x.pitch || a.x.offset - b.x.offset,
  );
}
