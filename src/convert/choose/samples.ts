import { chromaOf } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import { paced } from '../match/pacing';
import { between, type Target } from '../match/targets';

const MAX_SAMPLES = 160;
const FIRST_SPACING = 5;
const SPACING_GROWTH = 1.25;

/** The target's box in a lattice that, like the eye, is coarser among strong colours. */
function boxOf(target: Target, spacing: number): number {
  if (target.pinned) return -1 - target.pinned.index;
  const colorSpacing = spacing * (0.9 + 0.015 * chromaOf(target));
  const a = (target.a / colorSpacing + 64.5) | 0;
  const b = (target.b / colorSpacing + 64.5) | 0;
  return (target.shuns << 21) | ((target.l / spacing) << 14) | (a << 7) | b;
}

function absorb(sample: Target, target: Target): void {
  sample.cells += target.cells;
  sample.attention += target.attention;
  Object.assign(sample, between(sample, target, target.cells / sample.cells));
}

/** Sums a picture up in few enough targets to try many sets of inks on, whatever its size. */
export function* samplesOf(targets: readonly Target[]): Work<readonly Target[]> {
  let samples = targets;
  for (let spacing = FIRST_SPACING; samples.length > MAX_SAMPLES; spacing *= SPACING_GROWTH) {
    const finer = samples;
    const boxes = new Map<number, Target>();
    yield* paced(finer.length, 2, (index) => {
      const box = boxOf(finer[index], spacing);
      const sample = boxes.get(box);
      if (sample) absorb(sample, finer[index]);
      else boxes.set(box, { ...finer[index] });
    });
    samples = [...boxes.values()];
  }
  return samples;
}
