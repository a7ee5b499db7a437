import type { Work } from '../../pattern/work';
import { mapInBatches } from '../match/batches';
import { getPenalizedError } from '../match/matches';
import type { Ink } from '../match/rules';
import type { Target } from '../match/targets';

/** An ink that could be chosen. */
export interface Candidate {
  ink: Ink;
  /** Per sample: the squared error of a single cell of this ink. */
  cellErrors: Float32Array;
}

export interface ScoredCandidate {
  candidate: Candidate;
  gain: number;
}

/** The colour difference at which the loss doubles, so that a small strong detail outweighs a faint cast. */
const LOSS_DOUBLING_DIFFERENCE = 20;

/** The loss per cell for a squared error. */
export function getLoss(squaredError: number): number {
  return Math.sqrt(squaredError + 1) + squaredError / LOSS_DOUBLING_DIFFERENCE;
}

export function createCandidates(
  samples: readonly Target[],
  inks: readonly Ink[],
  rulePenalty: number,
): Work<Candidate[]> {
  return mapInBatches(inks, 0.6 * samples.length, (ink) => {
    const cellErrors = new Float32Array(samples.length);
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index];
      // Lightness counts twice, so that the set covers the picture's tonal range.
      const errorL = sample.scale.ll * (ink.color.l - sample.color.l);
      cellErrors[index] = getPenalizedError(sample, ink, rulePenalty) + errorL * errorL;
    }
    return { ink, cellErrors };
  });
}

/** Sorts by descending gain. */
export function compareByGain(first: ScoredCandidate, second: ScoredCandidate): number {
  return second.gain - first.gain || first.candidate.ink.index - second.candidate.ink.index;
}
