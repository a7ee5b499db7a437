import type { Work } from '../../pattern/work';
import { leastBy } from '../match/matches';
import type { Ink } from '../match/rules';
import { totalCells } from '../match/shades';
import { mapPaced } from '../match/pacing';
import { importanceOf, type Target } from '../match/targets';
import { piecesOf, SCARCE_RULE_PENALTY } from '../stock';
import type { Budget } from './best-set';
import { candidatesFor, lossOf, type Candidate } from './selection';

interface StockBudget extends Budget {
  stock: readonly number[];
  /** Whether more inks than `most` are used when those have too few pieces. */
  mayExceed: boolean;
}

interface Problem {
  /** Those that matter most come first, and are served first. */
  samples: readonly Target[];
  stock: readonly number[];
}

interface Trial {
  candidate: Candidate;
  loss: number;
}

/** One cell without a piece outweighs any difference in looks. */
const UNSERVED_LOSS = 1e9;
const MAX_SWAPS = 16;

/** For each sample, the chosen inks from the best match to the worst. */
function rank({ samples }: Problem, chosen: readonly Candidate[]): Work<Candidate[][]> {
  return mapPaced([...samples.keys()], 2 * chosen.length, (sample) =>
    [...chosen].sort(
      (first, second) =>
        first.matches[sample].error - second.matches[sample].error || first.ink.index - second.ink.index,
    ),
  );
}

/** The loss when each sample in turn takes the best pieces left, with one ink added or one dropped. */
function lossWhenDealt(
  { samples, stock }: Problem,
  ranks: Candidate[][],
  added?: Candidate,
  dropped?: Candidate,
): number {
  const left = stock.slice();
  if (dropped) left[dropped.ink.index] = 0;
  let loss = 0;
  samples.forEach(({ cells, attention }, sample) => {
    let wanted = cells;
    for (let place = 0; wanted > 0;) {
      let match = ranks[sample][place]?.matches[sample];
      const extra = added?.matches[sample];
      if (extra && left[extra.ink.index] > 0 && (!match || extra.error < match.error)) match = extra;
      else if (match) place++;
      else break;
      const taken = Math.min(wanted, left[match.ink.index]);
      left[match.ink.index] -= taken;
      wanted -= taken;
      if (taken > 0) loss += (taken / cells) * attention * lossOf(match.error);
    }
    loss += wanted * UNSERVED_LOSS;
  });
  return loss;
}

/** The best ink to add, or to drop, with the loss before and after. */
function* bestChange(
  problem: Problem,
  chosen: readonly Candidate[],
  options: readonly Candidate[],
): Work<Trial & { before: number }> {
  const ranks = yield* rank(problem, chosen);
  const trials = yield* mapPaced(options, problem.samples.length * (1 + chosen.length / 8), (candidate) => ({
    candidate,
    loss: chosen.includes(candidate)
      ? lossWhenDealt(problem, ranks, undefined, candidate)
      : lossWhenDealt(problem, ranks, candidate),
  }));
  return { ...leastBy(trials, ({ loss }) => loss), before: lossWhenDealt(problem, ranks) };
}

/** Every piece that the limit allows, and the best colours in any places left, to be bought. */
function fullestSet(
  palette: readonly Ink[],
  best: readonly Ink[],
  { stock, most, mayExceed }: StockBudget,
): Ink[] {
  return palette
    .filter((ink) => stock[ink.index] > 0 || best.includes(ink))
    .sort(
      (first, second) =>
        stock[second.index] - stock[first.index] ||
        Number(best.includes(second)) - Number(best.includes(first)) ||
        first.index - second.index,
    )
    .slice(0, mayExceed ? palette.length : most);
}

/** Reworks the `best` set into one that has enough pieces, if any has, and makes the most of them. */
export function* stockedSet(
  targets: readonly Target[],
  palette: readonly Ink[],
  best: Ink[],
  budget: StockBudget,
): Work<Ink[]> {
  const { stock, most, leastGain, mayExceed } = budget;
  const cells = totalCells(targets);
  if (best.every((ink) => stock[ink.index] >= cells)) return best;
  const fullest = fullestSet(palette, best, budget);
  if (piecesOf(fullest, stock) < cells) return fullest;

  const samples = [...targets].sort(
    (first, second) =>
      importanceOf(second) - importanceOf(first) || targets.indexOf(first) - targets.indexOf(second),
  );
  const problem = { samples, stock };
  const pool = yield* candidatesFor(
    samples,
    palette.filter((ink) => stock[ink.index] > 0),
    SCARCE_RULE_PENALTY,
  );
  let chosen = pool.filter(({ ink }) => best.includes(ink));
  for (let swaps = 0; chosen.length < pool.length;) {
    const isShort =
      piecesOf(
        chosen.map(({ ink }) => ink),
        stock,
      ) < cells;
    const unchosen = pool.filter((candidate) => !chosen.includes(candidate));
    // Only the most plentiful ink is sure to bring more pieces than the one that must make room for it.
    const needsBulk = isShort && chosen.length >= most;
    const leastPieces = needsBulk ? Math.max(...unchosen.map(({ ink }) => stock[ink.index])) : 0;
    const options = unchosen.filter(({ ink }) => stock[ink.index] >= leastPieces);
    const addition = yield* bestChange(problem, chosen, options);
    if (addition.before - addition.loss <= leastGain) break;
    const larger = [...chosen, addition.candidate];
    if (larger.length <= most || (isShort && mayExceed)) {
      chosen = larger;
      continue;
    }
    const removal = yield* bestChange(problem, larger, chosen);
    if (removal.loss >= addition.before || (!isShort && ++swaps > MAX_SWAPS)) break;
    chosen = larger.filter((candidate) => candidate !== removal.candidate);
  }
  return chosen.map(({ ink }) => ink);
}
