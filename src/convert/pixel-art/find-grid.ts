import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { SPRITE_SIDE } from '../automatic/classify';
import type { Bitmap } from '../picture/bitmap';
import { getLongSide, type Placement } from '../picture/rects';
import { findCandidates } from './candidates';
import type { Fit } from './fit';
import { fitSpacing, refineFit, snapToPicture, type AxisFit } from './fit-axis';
import { isPitchMultiple, placeGrid, type Lattice } from './lattice';
import { readScanLines, type ScanLines } from './scan-lines';

export interface GridFit extends Fit {
  grid: Placement;
}

interface LatticeFit extends Fit {
  x: AxisFit;
  y: AxisFit;
}

const EARLY_EXIT = { candidateCount: 12, misfit: 0.45 };
const REFINED_FIT_COUNT = 3;
const MAX_REFINEMENT_GAIN = 0.12;
const MAX_AXIS_MISFIT = { beforeRefinement: 0.6, afterRefinement: 0.33 };
/** Below this pitch, rounding and JPEG blur a larger part of each sprite pixel. */
const FINE_PITCH = 3.5;
const MAX_MISFIT = { fine: { crisp: 0.1, smooth: 0.3 }, coarse: { crisp: 0.06, smooth: 0.26 } };
/** A grid of few cells fits any blurred shape by chance, so it must fit more closely. */
const MAX_MISFIT_PER_CELL = 0.022;
const HARMONIC_MISFIT = { crisp: { factor: 3, tolerance: 0.008 }, smooth: { factor: 1.5, tolerance: 0.08 } };
const MIN_CELL_COUNT = { shortSide: 3.5, longSide: 5 };
const MAX_PITCH_RATIO = 1.08;

function isPlausible({ x, y }: Lattice, content: Rect): boolean {
  const isSquare = Math.max(x.pitch / y.pitch, y.pitch / x.pitch) <= MAX_PITCH_RATIO;
  const cellCounts = [content.width / x.pitch, content.height / y.pitch];
  return (
    isSquare &&
    Math.min(...cellCounts) >= MIN_CELL_COUNT.shortSide &&
    Math.max(...cellCounts) >= MIN_CELL_COUNT.longSide
  );
}

function isAcceptable({ x, y, misfit, isCrisp }: LatticeFit, content: Rect): boolean {
  if (misfit > (MAX_MISFIT_PER_CELL * getLongSide(content)) / x.pitch) return false;
  const maxMisfit = MAX_MISFIT[x.pitch < FINE_PITCH ? 'fine' : 'coarse'][isCrisp ? 'crisp' : 'smooth'];
  return misfit <= maxMisfit && Math.max(x.misfit, y.misfit) <= MAX_AXIS_MISFIT.afterRefinement;
}

function combineFits(x: AxisFit, y: AxisFit): LatticeFit {
  return { x, y, misfit: (x.misfit + y.misfit) / 2, isCrisp: x.isCrisp && y.isCrisp };
}

function compareMisfit(a: LatticeFit, b: LatticeFit): number {
  return a.misfit - b.misfit || b.x.pitch - a.x.pitch || a.x.offset - b.x.offset;
}

/** Harmonics of the true pitch fit as well as the pitch itself, and so do their aliases if edges are crisp. */
function isPossibleFundamental(fit: LatticeFit, harmonic: LatticeFit): boolean {
  const isCoarser = fit.x.pitch > MAX_PITCH_RATIO * harmonic.x.pitch;
  return isCoarser && (fit.isCrisp || isPitchMultiple(fit.x.pitch, harmonic.x.pitch));
}

function selectFundamental(fits: LatticeFit[]): LatticeFit {
  const [best, ...others] = [...fits].sort(compareMisfit);
  const { factor, tolerance } = HARMONIC_MISFIT[best.isCrisp ? 'crisp' : 'smooth'];
  const maxMisfit = factor * best.misfit + tolerance;
  let selected = best;
  for (const fit of others) {
    const isCoarser = fit.x.pitch > MAX_PITCH_RATIO * selected.x.pitch;
    if (isCoarser && fit.misfit <= maxMisfit && isPossibleFundamental(fit, best)) selected = fit;
  }
  return selected;
}

/** The fits that are close enough to refine. None, unless a prominent candidate is promising. */
function* fitCandidates(linesX: ScanLines, linesY: ScanLines, candidates: Lattice[]): Work<LatticeFit[]> {
  const fits: LatticeFit[] = [];
  const hasPromisingFit = (): boolean => fits.some(({ misfit }) => misfit <= EARLY_EXIT.misfit);
  for (let index = 0; index < candidates.length; index++) {
    // Most photos end here, which saves fitting their many weak peaks.
    if (index === EARLY_EXIT.candidateCount && !hasPromisingFit()) break;
    const x = yield* fitSpacing(linesX, candidates[index].x);
    if (x.misfit > MAX_AXIS_MISFIT.beforeRefinement) continue;
    const y = yield* fitSpacing(linesY, candidates[index].y);
    if (y.misfit <= MAX_AXIS_MISFIT.beforeRefinement) fits.push(combineFits(x, y));
  }
  return hasPromisingFit() ? fits : [];
}

/** Refines the best few fits, and every other one that could be the fundamental of the best. */
function* refineFits(linesX: ScanLines, linesY: ScanLines, fits: LatticeFit[]): Work<LatticeFit[]> {
  const ranked = [...fits].sort(compareMisfit);
  const promising = ranked.filter((fit, rank) => {
    const isCompetitive = rank < REFINED_FIT_COUNT && fit.misfit <= ranked[0].misfit + MAX_REFINEMENT_GAIN;
    return isCompetitive || isPossibleFundamental(fit, ranked[0]);
  });
  const refined: LatticeFit[] = [];
  for (const fit of promising) {
    const x = yield* refineFit(linesX, fit.x);
    if (x.misfit <= MAX_AXIS_MISFIT.afterRefinement)
      refined.push(combineFits(x, yield* refineFit(linesY, fit.y)));
  }
  return refined;
}

/** The most likely grid of an enlarged sprite, estimated from scan lines through `content`. */
export function* findGrid(picture: Bitmap, content: Rect): Work<GridFit | null> {
  const linesX = yield* readScanLines(picture, content, 'x');
  const linesY = yield* readScanLines(picture, content, 'y');
  const candidates = yield* findCandidates(linesX, linesY, getLongSide(content) / SPRITE_SIDE.max);
  const plausible = candidates.filter((candidate) => isPlausible(candidate, content));
  const initialFits = yield* fitCandidates(linesX, linesY, plausible);
  const fits = (yield* refineFits(linesX, linesY, initialFits)).filter((fit) => isAcceptable(fit, content));
  if (fits.length === 0) return null;
  const fit = selectFundamental(fits);
  const x = yield* snapToPicture({ lines: linesX, start: content.x, size: picture.width }, fit.x);
  const y = yield* snapToPicture({ lines: linesY, start: content.y, size: picture.height }, fit.y);
  return { grid: placeGrid(picture, { x, y }), misfit: fit.misfit, isCrisp: fit.isCrisp };
}
