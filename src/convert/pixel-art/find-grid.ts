import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import type { Placement } from '../picture/rects';
import { candidateLattices } from './candidates';
import { fitOf, type Fit } from './fit';
import { gridOver, MIN_PITCH, pixelsWithin, type Lattice, type Spacing } from './lattice';
import { scanLines, type ScanLines } from './scan-lines';

export interface Enlargement extends Fit {
  grid: Placement;
}

/** Lines along one axis, which begin `start` pixels into a picture of `size` pixels. */
interface Axis {
  lines: ScanLines;
  start: number;
  size: number;
}

const MAX_AXIS_MISFIT = 0.33;
/** Below this pitch, rounding and JPEG blur a larger part of each sprite pixel. */
const FINE_PITCH = 3.5;
const MAX_MISFIT = { fine: { crisp: 0.18, smooth: 0.3 }, coarse: { crisp: 0.085, smooth: 0.21 } };
const AS_GOOD = { times: 4, plus: 0.006 };
const MIN_PIXELS_ACROSS = 5;
const MAX_PITCH_RATIO = 1.08;
/** In sprite pixels: how near to both edges of the picture a spacing must end to be tried as filling it. */
const SNAP_REACH = 0.4;
/** Most enlargements fill their picture, so that reading wins unless it is clearly worse. */
const SNAP_ADVANTAGE = 0.01;

function isPlausible({ x, y }: Lattice, content: Rect): boolean {
  const isSquare = Math.max(x.pitch / y.pitch, y.pitch / x.pitch) <= MAX_PITCH_RATIO;
  return isSquare && Math.min(content.width / x.pitch, content.height / y.pitch) >= MIN_PIXELS_ACROSS;
}

/** The better of a measured spacing and its like that fills the picture exactly, in picture coordinates. */
function* fitAxis({ lines, start, size }: Axis, measured: Spacing): Work<Fit & Spacing> {
  const free = { pitch: measured.pitch, offset: measured.offset + start, ...(yield* fitOf(lines, measured)) };
  const within = pixelsWithin(free, size);
  const overhang = Math.max(
    Math.abs(within.start),
    Math.abs(within.start + within.count * free.pitch - size),
  );
  if (overhang > SNAP_REACH * free.pitch + 0.5) return free;
  const pitch = size / Math.min(within.count, Math.floor(size / MIN_PITCH));
  const snapped = { pitch, offset: 0, ...(yield* fitOf(lines, { pitch, offset: -start })) };
  return snapped.misfit <= free.misfit + SNAP_ADVANTAGE
    ? { ...snapped, misfit: Math.min(snapped.misfit, free.misfit) }
    : free;
}

function pitchOf({ grid }: Enlargement): number {
  return grid.area.width / grid.width;
}

function isConvincing(fit: Enlargement): boolean {
  return (
    fit.misfit <= MAX_MISFIT[pitchOf(fit) < FINE_PITCH ? 'fine' : 'coarse'][fit.isCrisp ? 'crisp' : 'smooth']
  );
}

/** A half or a third of the true pitch fits as well as the pitch itself, so take the coarsest good fit. */
function coarsestGoodFit(fits: Enlargement[]): Enlargement | null {
  if (fits.length === 0) return null;
  const least = Math.min(...fits.map(({ misfit }) => misfit));
  const good = fits.filter(({ misfit }) => misfit <= AS_GOOD.times * least + AS_GOOD.plus);
  const coarsest = Math.max(...good.map(pitchOf));
  return good
    .filter((fit) => pitchOf(fit) * MAX_PITCH_RATIO >= coarsest)
    .reduce((a, b) => (b.misfit < a.misfit ? b : a));
}

/** The likeliest grid of an enlarged sprite, judged from a few lines through `content`. */
export function* findGrid(picture: Bitmap, content: Rect): Work<Enlargement | null> {
  const across = { lines: yield* scanLines(picture, content, 'x'), start: content.x, size: picture.width };
  const down = { lines: yield* scanLines(picture, content, 'y'), start: content.y, size: picture.height };
  const fits: Enlargement[] = [];
  for (const lattice of yield* candidateLattices(across.lines, down.lines)) {
    if (!isPlausible(lattice, content)) continue;
    const x = yield* fitAxis(across, lattice.x);
    if (x.misfit > MAX_AXIS_MISFIT) continue;
    const y = yield* fitAxis(down, lattice.y);
    if (y.misfit > MAX_AXIS_MISFIT) continue;
    const misfit = (x.misfit + y.misfit) / 2;
    fits.push({ grid: gridOver(picture, { x, y }), misfit, isCrisp: x.isCrisp && y.isCrisp });
  }
  return coarsestGoodFit(fits.filter(isConvincing));
}
