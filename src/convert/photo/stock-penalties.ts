import type { Work } from '../../pattern/work';
import { mapInBatches, runInBatches } from '../match/batches';
import { createInkSearch, findNearestInks, type InkSearch } from '../match/matches';
import type { Ink } from '../match/rules';
import { LIMITED_STOCK_RULE_PENALTY } from '../stock';
import type { Grid } from './grid';
import { createOptions, estimateOptionsMicroseconds, type InkOption } from './options';
import { SWEEP_MICROSECONDS_PER_CELL, sweepRow, type SweepParameters } from './sweep';
import type { Weights } from './weights';

/** The state of the method of multipliers. The arrays of numbers are per ink index. */
interface Constraints {
  inks: readonly Ink[];
  capacities: readonly number[];
  multipliers: Float64Array;
  /** The multiplier plus a term proportional to the current excess. */
  penalties: Float64Array;
}

const MIN_SWEEP_COUNT = 6;
const MAX_SWEEP_COUNT = 15;
const SWEEPS_PER_SEARCH = 3;
/** The change in a multiplier per sweep at a relative excess of 1: a constant plus a fraction of the multiplier. */
const BASE_STEP = 150;
const PROPORTIONAL_STEP = 0.5;
/** A prime above any row count, so that stepping by it modulo the row count visits every row once. */
const ROW_STEP = 7919;

function updatePenalties(
  { inks, capacities, multipliers, penalties }: Constraints,
  { counts, height, width }: Grid,
): void {
  for (const { index } of inks) {
    if (capacities[index] === Infinity) continue;
    // The set point is one piece below capacity. Adding `width` damps the response for very low capacities.
    const excess =
      (counts[index] - capacities[index] + 1) / (Math.max(counts[index], capacities[index]) + width);
    const step = excess * (BASE_STEP + PROPORTIONAL_STEP * multipliers[index]);
    multipliers[index] = Math.max(0, multipliers[index] + step / height);
    penalties[index] = Math.max(0, multipliers[index] + step);
  }
}

/**
 * Fills `grid` while penalising inks that exceed `capacities`. A small excess can remain after `MAX_SWEEP_COUNT`.
 * Returns the penalty per ink index.
 */
export function* fillWithStockPenalties(
  grid: Grid,
  chosen: readonly Ink[],
  capacities: readonly number[],
  weights: Weights,
): Work<Float64Array> {
  const { width, height, counts, context } = grid;
  const inks = chosen.filter(({ index }) => capacities[index] > 0);
  const penalties = new Float64Array(capacities.length);
  const constraints: Constraints = {
    inks,
    capacities,
    multipliers: new Float64Array(capacities.length),
    penalties,
  };
  const search: InkSearch = {
    ...createInkSearch(inks, weights.optionCount),
    rulePenalty: LIMITED_STOCK_RULE_PENALTY,
    stockPenalties: penalties,
  };
  const isConverged = (sweep: number): boolean =>
    sweep >= MIN_SWEEP_COUNT && inks.every(({ index }) => counts[index] <= capacities[index]);

  let options: InkOption[][] = [];
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT && !isConverged(sweep); sweep++) {
    if (sweep % SWEEPS_PER_SEARCH === 0) {
      // Penalties defeat the search's pruning, which doubles its duration.
      options = yield* mapInBatches(context.targets, 2 * estimateOptionsMicroseconds(search), (target) =>
        createOptions(target, findNearestInks(target, search), weights),
      );
    }
    const parameters: SweepParameters = {
      options,
      isolationPenalty: sweep === 0 ? 0 : weights.isolation,
      stockPenalties: penalties,
      lockedFlags: null,
    };
    grid.dirtyFlags.fill(1);
    // Rows are visited out of order so that penalty changes do not accumulate from top to bottom.
    yield* runInBatches(height, 2 * width * SWEEP_MICROSECONDS_PER_CELL + inks.length, (step) => {
      if (isConverged(sweep)) return;
      updatePenalties(constraints, grid);
      sweepRow(grid, (step * ROW_STEP) % height, parameters);
    });
  }
  return penalties;
}
