import type { Target } from '../match/targets';
import { getLoss, type Candidate } from './candidates';

export interface AllocationProblem {
  /** In descending order of saliency, which is the order of allocation. */
  samples: readonly Target[];
  stock: Float64Array;
  /** Per sample: the chosen candidates in ascending order of error. */
  rankings: Candidate[][];
}

export interface Allocation {
  loss: number;
  sampleLosses: Float64Array;
}

/** One cell without a piece outweighs any colour error. */
const UNALLOCATED_CELL_LOSS = 1e9;

export function addToRankings({ rankings }: AllocationProblem, candidate: Candidate): void {
  rankings.forEach((ranking, sampleIndex) => {
    const error = candidate.cellErrors[sampleIndex];
    let rank = ranking.length;
    for (; rank > 0 && ranking[rank - 1].cellErrors[sampleIndex] > error; rank--)
      ranking[rank] = ranking[rank - 1];
    ranking[rank] = candidate;
  });
}

export function removeFromRankings({ rankings }: AllocationProblem, candidate: Candidate): void {
  for (const ranking of rankings) ranking.splice(ranking.indexOf(candidate), 1);
}

/** Gives each sample in turn its best remaining pieces, as if `added` were chosen and `removed` were not. */
export function allocateStock(
  { samples, stock, rankings }: AllocationProblem,
  { added, removed }: { added?: Candidate; removed?: Candidate } = {},
): Allocation {
  const remainingStock = stock.slice();
  if (removed) remainingStock[removed.ink.index] = 0;
  const sampleLosses = new Float64Array(samples.length);
  let loss = 0;
  samples.forEach(({ cellCount, saliency }, sampleIndex) => {
    const ranking = rankings[sampleIndex];
    let pending = added;
    let unallocatedCount = cellCount;
    let sampleLoss = 0;
    for (let rank = 0; unallocatedCount > 0 && (pending || rank < ranking.length);) {
      let candidate = ranking[rank];
      if (
        pending &&
        (rank === ranking.length || pending.cellErrors[sampleIndex] < candidate.cellErrors[sampleIndex])
      ) {
        candidate = pending;
        pending = undefined;
      } else rank++;
      const availableCount = remainingStock[candidate.ink.index];
      if (availableCount === 0) continue;
      const pieceCount = Math.min(unallocatedCount, availableCount);
      remainingStock[candidate.ink.index] -= pieceCount;
      unallocatedCount -= pieceCount;
      sampleLoss += (pieceCount / cellCount) * saliency * getLoss(candidate.cellErrors[sampleIndex]);
    }
    sampleLosses[sampleIndex] = sampleLoss + unallocatedCount * UNALLOCATED_CELL_LOSS;
    loss += sampleLosses[sampleIndex];
  });
  return { loss, sampleLosses };
}
