import type { Work } from '../../pattern/work';
import { mapInBatches, runInBatches } from '../match/batches';
import { findMinBy } from '../match/find-min';
import { sumCellCounts } from '../match/histogram';
import type { Ink } from '../match/rules';
import { getMeanSaliency, type Target } from '../match/targets';
import { LIMITED_STOCK_RULE_PENALTY, sumStock } from '../stock';
import {
  addToRankings,
  allocateStock,
  removeFromRankings,
  type Allocation,
  type AllocationProblem,
} from './allocation';
import { compareByGain, createCandidates, getLoss, type Candidate } from './candidates';
import type { SetLimits } from './greedy-set';

interface StockLimits extends SetLimits {
  stock: readonly number[];
  /** Whether the set may grow past `maxCount` while it has fewer pieces than the pattern has cells. */
  canExceedMaxCount: boolean;
}

interface Trial {
  candidate: Candidate;
  allocation: Allocation;
}

const MAX_SWAP_COUNT = 16;
/** Divided by the set's size to give the number of additions tried, because one ink matters less in a large set. */
const TRIAL_BUDGET = 400;

/** The best of `candidates` for each sample, limited to the `count` with the highest estimated gain. */
function* shortlistAdditions(
  { samples }: AllocationProblem,
  { sampleLosses }: Allocation,
  candidates: readonly Candidate[],
  count: number,
): Work<readonly Candidate[]> {
  if (candidates.length <= count) return candidates;
  const worstIndices = [...samples.keys()]
    .sort((first, second) => sampleLosses[second] - sampleLosses[first] || first - second)
    .slice(0, 4 * count);
  const scored = yield* mapInBatches(worstIndices, 0.1 * candidates.length, (sampleIndex) => {
    const candidate = findMinBy(candidates, ({ cellErrors }) => cellErrors[sampleIndex]);
    const gain =
      sampleLosses[sampleIndex] - samples[sampleIndex].saliency * getLoss(candidate.cellErrors[sampleIndex]);
    return { candidate, gain };
  });
  scored.sort(compareByGain);
  return [...new Set(scored.map(({ candidate }) => candidate))].slice(0, count);
}

function* findBestTrial(
  problem: AllocationProblem,
  change: 'added' | 'removed',
  candidates: readonly Candidate[],
): Work<Trial> {
  const microseconds = problem.samples.length * (1 + 0.1 * problem.rankings[0].length);
  const trials = yield* mapInBatches(candidates, microseconds, (candidate) => ({
    candidate,
    allocation: allocateStock(problem, { [change]: candidate }),
  }));
  return findMinBy(trials, ({ allocation }) => allocation.loss);
}

/** The allowed set with the most pieces. Out-of-stock `preferred` inks fill any remaining slots. */
function getMaxStockSet(
  palette: readonly Ink[],
  preferred: readonly Ink[],
  { stock, maxCount, canExceedMaxCount }: StockLimits,
): Ink[] {
  return palette
    .filter((ink) => stock[ink.index] > 0 || preferred.includes(ink))
    .map((ink) => ({ ink, pieceCount: stock[ink.index], priority: Number(preferred.includes(ink)) }))
    .sort(
      (first, second) =>
        second.pieceCount - first.pieceCount ||
        second.priority - first.priority ||
        first.ink.index - second.ink.index,
    )
    .slice(0, canExceedMaxCount ? palette.length : maxCount)
    .map(({ ink }) => ink);
}

/** Adds and swaps candidates from `pool` until the set has enough pieces and no change gains `minGain`. */
function* improveSet(
  problem: AllocationProblem,
  pool: readonly Candidate[],
  initial: readonly Candidate[],
  { stock, maxCount, minGain, canExceedMaxCount }: StockLimits,
): Work<Ink[]> {
  const cellCount = sumCellCounts(problem.samples);
  const chosen = new Set(initial);
  const getChosenInks = (): Ink[] => [...chosen].map(({ ink }) => ink);
  yield* runInBatches(initial.length, 3 * problem.samples.length, (index) =>
    addToRankings(problem, initial[index]),
  );
  let current = allocateStock(problem);
  for (let swapCount = 0; chosen.size < pool.length;) {
    const lacksPieces = sumStock(getChosenInks(), stock) < cellCount;
    const unchosen = pool.filter((candidate) => !chosen.has(candidate));
    // In a full set, only the ink with the most stock is certain to add more pieces than the one it replaces.
    const minStock =
      lacksPieces && chosen.size >= maxCount ? Math.max(...unchosen.map(({ ink }) => stock[ink.index])) : 0;
    const eligible = unchosen.filter(({ ink }) => stock[ink.index] >= minStock);
    const shortlist = yield* shortlistAdditions(
      problem,
      current,
      eligible,
      Math.ceil(TRIAL_BUDGET / (chosen.size + 1)),
    );
    const addition = yield* findBestTrial(problem, 'added', shortlist);
    if (current.loss - addition.allocation.loss <= minGain) break;
    addToRankings(problem, addition.candidate);
    yield 0;
    if (chosen.size < maxCount || (lacksPieces && canExceedMaxCount)) {
      current = addition.allocation;
    } else {
      const removal = yield* findBestTrial(problem, 'removed', [...chosen]);
      if (removal.allocation.loss >= current.loss || (!lacksPieces && ++swapCount > MAX_SWAP_COUNT)) break;
      removeFromRankings(problem, removal.candidate);
      chosen.delete(removal.candidate);
      current = removal.allocation;
    }
    chosen.add(addition.candidate);
  }
  return getChosenInks();
}

/** Adapts the `preferred` set to the stock. The result has enough pieces whenever any allowed set has. */
export function* chooseStockedSet(
  targets: readonly Target[],
  palette: readonly Ink[],
  preferred: Ink[],
  limits: StockLimits,
): Work<Ink[]> {
  const { stock } = limits;
  const cellCount = sumCellCounts(targets);
  if (preferred.every((ink) => stock[ink.index] >= cellCount)) return preferred;
  const maxStockSet = getMaxStockSet(palette, preferred, limits);
  if (sumStock(maxStockSet, stock) < cellCount) return maxStockSet;
  yield 0;

  const samples = [...targets].sort(
    (first, second) =>
      getMeanSaliency(second) - getMeanSaliency(first) || targets.indexOf(first) - targets.indexOf(second),
  );
  const problem: AllocationProblem = {
    samples,
    stock: Float64Array.from(stock),
    rankings: samples.map(() => []),
  };
  const inStock = palette.filter((ink) => stock[ink.index] > 0);
  const pool = yield* createCandidates(samples, inStock, LIMITED_STOCK_RULE_PENALTY);
  const initial = pool.filter(({ ink }) => preferred.includes(ink));
  return yield* improveSet(problem, pool, initial, limits);
}
