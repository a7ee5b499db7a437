import type { Range } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { MIN_PITCH, type Lattice, type Spacing } from './lattice';
import { halvedLines, profilesOf, type ScanLines } from './scan-lines';
import { firstCrest, spectrumOf } from './spectrum';

/** Each halving of the lines searches one more octave, in bands too narrow to hold a period and its overtone. */
const COARSER_PERIODS: Range[] = [
  { min: 3, max: 4.25 },
  { min: 4.25, max: 6 },
];
const FINEST_PERIODS: Range[] = [{ min: MIN_PITCH, max: 3 }, ...COARSER_PERIODS];
const MIN_LENGTH = 14;
/** A peak must be this many times as strong as the mean of its band. */
const MIN_PROMINENCE = 1.3;
const PADDING = 4;
const MAX_SPECTRUM_SIZE = 8192;

function spectrumSize(length: number): number {
  let size = 1;
  while (size < Math.max(length, Math.min(PADDING * length, MAX_SPECTRUM_SIZE))) size *= 2;
  return size;
}

/** The strongest frequency that both axes share, if it stands out. */
function sharedPeak([across, down]: Float64Array[], periods: Range): number | null {
  const from = Math.floor(across.length / periods.max);
  const to = Math.ceil(across.length / periods.min);
  let peak = from;
  let sum = 0;
  for (let k = from; k <= to; k++) {
    sum += across[k] + down[k];
    if (across[k] * down[k] > across[peak] * down[peak]) peak = k;
  }
  return across[peak] + down[peak] > (MIN_PROMINENCE * sum) / (to - from + 1) ? peak : null;
}

/** Rounding the enlarged size gives each axis a slightly different period, so each climbs to its own summit. */
function periodNear(spectrum: Float64Array, start: number): number {
  let k = start;
  while (spectrum[k + 1] > spectrum[k]) k++;
  while (k > 1 && spectrum[k - 1] > spectrum[k]) k--;
  const curvature = 2 * spectrum[k] - spectrum[k - 1] - spectrum[k + 1];
  const between = curvature > 0 ? (spectrum[k + 1] - spectrum[k - 1]) / (2 * curvature) : 0;
  return Math.max(MIN_PITCH, spectrum.length / (k + between));
}

function* latticesAt(axes: ScanLines[], scale: number): Work<Lattice[]> {
  const size = spectrumSize(Math.max(axes[0].length, axes[1].length));
  const profiles = [yield* profilesOf(axes[0]), yield* profilesOf(axes[1])];
  const lattices: Lattice[] = [];
  for (const kind of ['slope', 'bend'] as const) {
    const spectra = [yield* spectrumOf(profiles[0][kind], size), yield* spectrumOf(profiles[1][kind], size)];
    for (const periods of scale === 1 ? FINEST_PERIODS : COARSER_PERIODS) {
      const peak = sharedPeak(spectra, periods);
      if (peak === null) continue;
      const spacing = (axis: number): Spacing => {
        const period = periodNear(spectra[axis], peak);
        const crest = firstCrest(profiles[axis][kind], period);
        const border = kind === 'slope' ? crest : crest + 0.5 - period / 2;
        return { pitch: period * scale, offset: border * scale };
      };
      lattices.push({ x: spacing(0), y: spacing(1) });
    }
  }
  return lattices;
}

/** Lattices that the lines' rhythm suggests, measured from the start of the lines. */
export function* candidateLattices(across: ScanLines, down: ScanLines): Work<Lattice[]> {
  const lattices: Lattice[] = [];
  let axes = [across, down];
  for (let scale = 1; Math.min(axes[0].length, axes[1].length) >= MIN_LENGTH; scale *= 2) {
    lattices.push(...(yield* latticesAt(axes, scale)));
    axes = [yield* halvedLines(axes[0]), yield* halvedLines(axes[1])];
  }
  return lattices;
}
