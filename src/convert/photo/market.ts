import type { Work } from '../../pattern/work';
import { matchOf, roughlyNearest, shortlistEffort } from '../match/matches';
import type { Ink } from '../match/rules';
import { paced, mapPaced, openEnded } from '../match/pacing';
import { excessOver, SCARCE_RULE_PENALTY } from '../stock';
import type { Board } from './board';
import { optionsFrom, type Option } from './options';
import { SWEEP_EFFORT_PER_CELL, sweepRow } from './sweep';
import type { Weights } from './weights';

/** Prices by ink, set by the method of multipliers: a lasting part, plus one that follows today's excess. */
interface Market {
  inks: readonly Ink[];
  allowed: readonly number[];
  lasting: Float64Array;
  prices: Float64Array;
}

const MIN_SWEEPS = 9;
const MAX_SWEEPS = 21;
const SWEEPS_PER_SHORTLIST = 3;
/** How far a price moves in a sweep when an ink is used far beyond its allowance. */
const PRICE_RESPONSE = 150;
const PRICE_COMPOUNDING = 0.5;
/** A prime above any row count, so that stepping by it visits every row once. */
const ROW_STEP = 7919;

function adjustPrices({ inks, allowed, lasting, prices }: Market, { counts, height, width }: Board): void {
  for (const { index } of inks) {
    if (allowed[index] === Infinity) continue;
    // Aims one piece under. A row's worth in the divisor steadies inks of which there are very few.
    const excess = (counts[index] - allowed[index] + 1) / (Math.max(counts[index], allowed[index]) + width);
    const push = excess * (PRICE_RESPONSE + PRICE_COMPOUNDING * lasting[index]);
    lasting[index] = Math.max(0, lasting[index] + push / height);
    prices[index] = Math.max(0, lasting[index] + push);
  }
}

function affordableOptions({ scene }: Board, { inks, prices }: Market, weights: Weights): Work<Option[][]> {
  return mapPaced(scene.targets, shortlistEffort(inks, weights.options), (target) => {
    const affordable = roughlyNearest(target, inks, weights.options, SCARCE_RULE_PENALTY, prices);
    return optionsFrom(
      affordable.map((ink) => matchOf(target, ink)),
      target,
      weights,
    );
  });
}

function* trade(board: Board, market: Market, weights: Weights): Work<void> {
  const { width, height, counts } = board;
  let options: Option[][] = [];
  let sweeps = 0;
  const isDone = (): boolean => sweeps >= MIN_SWEEPS && excessOver(market.allowed, counts) === 0;
  for (; sweeps < MAX_SWEEPS && !isDone(); sweeps++) {
    if (sweeps % SWEEPS_PER_SHORTLIST === 0) options = yield* affordableOptions(board, market, weights);
    const pass = { options, lone: sweeps === 0 ? 0 : weights.lone, prices: market.prices, settled: null };
    // Rows take their turns out of order, or the top of the picture would bear every rise in price.
    yield* paced(height, width * SWEEP_EFFORT_PER_CELL + market.inks.length, (turn) => {
      if (isDone()) return;
      adjustPrices(market, board);
      sweepRow(board, (turn * ROW_STEP) % height, pass);
    });
  }
}

/** Fills the board with a price on each scarce ink, until it is within its allowances or nearly. Returns the prices. */
export function* fillAtMarketPrices(
  board: Board,
  chosen: readonly Ink[],
  allowed: readonly number[],
  weights: Weights,
): Work<Float64Array> {
  const market: Market = {
    inks: chosen.filter(({ index }) => allowed[index] > 0),
    allowed,
    lasting: new Float64Array(allowed.length),
    prices: new Float64Array(allowed.length),
  };
  yield* openEnded(trade(board, market, weights));
  return market.prices;
}
