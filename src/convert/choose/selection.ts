import type { Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { getMixedCost, getSlope, optimizeBlend, type Blend } from './blend';
import { getLoss, type Candidate } from './candidates';

/** The candidates chosen so far, and each sample's best blend of them. */
export interface Selection {
  chosen: Candidate[];
  blends: readonly Blend[];
}

/** The decrease in the saliency-weighted loss of `blends` if `candidate` were chosen. */
export function getGain({ ink, cellErrors }: Candidate, blends: readonly Blend[]): number {
  const { color } = ink;
  let gain = 0;
  for (let index = 0, count = blends.length; index < count; index++) {
    const blend = blends[index];
    const slope = getSlope(blend, color, cellErrors);
    if (slope < 0) gain += blend.sample.saliency * (blend.loss - getLoss(getMixedCost(blend, color, slope)));
  }
  return gain;
}

export function optimizeBlends(blends: readonly Blend[], chosen: readonly Candidate[]): Work<void> {
  return runInBatches(blends.length, 3 + 0.5 * chosen.length, (index) =>
    optimizeBlend(blends[index], chosen),
  );
}

export function addCandidate({ chosen, blends }: Selection, candidate: Candidate): Work<void> {
  const improvable = blends.filter((blend) => getSlope(blend, candidate.ink.color, candidate.cellErrors) < 0);
  chosen.push(candidate);
  return optimizeBlends(improvable, chosen);
}

/** Returns the blends that used `candidate`. At least one other candidate must remain. */
export function* removeCandidate({ chosen, blends }: Selection, candidate: Candidate): Work<Blend[]> {
  const affected = blends.filter(({ candidates }) => candidates.includes(candidate));
  chosen.splice(chosen.indexOf(candidate), 1);
  yield* optimizeBlends(affected, chosen);
  return affected;
}
