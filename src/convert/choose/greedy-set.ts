import type { Work } from '../../pattern/work';
import { mapInBatches, runInBatches } from '../match/batches';
import { findMinBy } from '../match/find-min';
import { createInkSearch, estimateSearchMicroseconds, findNearestInks, RULE_PENALTY } from '../match/matches';
import type { Ink } from '../match/rules';
import type { Target } from '../match/targets';
import { createBlend, type Blend } from './blend';
import { compareByGain, createCandidates, type Candidate, type ScoredCandidate } from './candidates';
import { addCandidate, getGain, optimizeBlends, removeCandidate, type Selection } from './selection';

export interface SetLimits {
  maxCount: number;
  /** An ink is added only if it lowers the loss by more than this. */
  minGain: number;
}

const CANDIDATES_PER_SAMPLE = 6;
const REPLACEMENTS_PER_SWAP = 3;
const MAX_SWAP_COUNT = 16;
/** Above this `maxCount`, swaps bring no measurable improvement over greedy selection. */
const MAX_COUNT_FOR_SWAPS = 20;
/** From this `maxCount`, the white and black inks are chosen however few cells are pinned to them. */
const MIN_COUNT_FOR_PINNED = 8;
const GAIN_MICROSECONDS_PER_BLEND = 0.3;

/** The unchosen candidates that improve `blends`, best first. */
function* rankCandidates(
  { chosen }: Selection,
  pool: readonly Candidate[],
  blends: readonly Blend[],
): Work<ScoredCandidate[]> {
  const unchosen = pool.filter((candidate) => !chosen.includes(candidate));
  const scored = yield* mapInBatches(
    unchosen,
    1 + GAIN_MICROSECONDS_PER_BLEND * blends.length,
    (candidate) => ({
      candidate,
      gain: getGain(candidate, blends),
    }),
  );
  return scored.filter(({ gain }) => gain > 0).sort(compareByGain);
}

/** Lazy greedy selection: gains mostly decrease as the set grows, so a stale gain serves as an upper bound. */
function* growSelection(
  selection: Selection,
  pool: readonly Candidate[],
  { maxCount, minGain }: SetLimits,
): Work<void> {
  const { chosen, blends } = selection;
  const queue = yield* rankCandidates(selection, pool, blends);
  while (chosen.length < maxCount) {
    let bestIndex = -1;
    let bestGain = minGain;
    yield* runInBatches(queue.length, GAIN_MICROSECONDS_PER_BLEND * blends.length, (index) => {
      const entry = queue[index];
      if (entry.gain <= bestGain) return;
      entry.gain = getGain(entry.candidate, blends);
      if (entry.gain <= bestGain) return;
      bestIndex = index;
      bestGain = entry.gain;
    });
    if (bestIndex < 0) return;
    const [best] = queue.splice(bestIndex, 1);
    queue.sort(compareByGain);
    yield* addCandidate(selection, best.candidate);
  }
}

/** Removes `current` and adds the best replacement, which can be `current` again. Returns whether the set changed. */
function* swapCandidate(selection: Selection, pool: readonly Candidate[], current: Candidate): Work<boolean> {
  const affected = yield* removeCandidate(selection, current);
  const replacements = (yield* rankCandidates(selection, pool, affected))
    .slice(0, REPLACEMENTS_PER_SWAP)
    .map(({ candidate }) => candidate);
  const best = findMinBy([current, ...replacements], (candidate) => -getGain(candidate, selection.blends));
  yield* addCandidate(selection, best);
  return best !== current;
}

/** The inks that best reproduce `samples` when dithered together: greedy selection, then local search by swaps. */
export function* chooseGreedySet(
  samples: readonly Target[],
  palette: readonly Ink[],
  limits: SetLimits,
  nearWeight: number,
): Work<Ink[]> {
  const search = createInkSearch(palette, CANDIDATES_PER_SAMPLE);
  const nearest = yield* mapInBatches(samples, estimateSearchMicroseconds(search), (sample) =>
    findNearestInks(sample, search),
  );
  const pool = yield* createCandidates(samples, [...new Set(nearest.flat())], RULE_PENALTY);
  const pinnedInks =
    limits.maxCount < MIN_COUNT_FOR_PINNED ? [] : samples.flatMap(({ pinnedInk }) => pinnedInk ?? []);
  const required = pool.filter(({ ink }) => pinnedInks.includes(ink));
  const largestIndex = samples.indexOf(findMinBy(samples, ({ cellCount }) => -cellCount));
  const chosen =
    required.length > 0 ? [...required] : [findMinBy(pool, ({ cellErrors }) => cellErrors[largestIndex])];

  const selection: Selection = {
    chosen,
    blends: samples.map((sample, index) => createBlend(sample, index, nearWeight)),
  };
  yield* optimizeBlends(selection.blends, chosen);
  yield* growSelection(selection, pool, limits);
  const swappableCount = chosen.length > 1 ? chosen.length - required.length : 0;
  const maxSwapCount = limits.maxCount <= MAX_COUNT_FOR_SWAPS ? MAX_SWAP_COUNT : 0;
  for (
    let swapCount = 0, unchangedCount = 0;
    swapCount < maxSwapCount && unchangedCount < swappableCount;
    swapCount++
  ) {
    // The replacement is appended, so this index cycles through the swappable candidates.
    const hasChanged = yield* swapCandidate(selection, pool, chosen[required.length]);
    unchangedCount = hasChanged ? 0 : unchangedCount + 1;
  }
  return chosen.map(({ ink }) => ink);
}
