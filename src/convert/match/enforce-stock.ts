import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { countInks, getCapacities, LIMITED_STOCK_RULE_PENALTY, sumExcess } from '../stock';
import { estimateProgress, mapInBatches, runInBatches } from './batches';
import { getPenalizedError } from './matches';
import type { Ink } from './rules';
import { getMeanSaliency, type MatchContext } from './targets';

/** Cells with the same target and ink. They are reassigned together, which keeps flat areas contiguous. */
interface CellGroup {
  targetIndex: number;
  cells: number[];
}

/** The state of an auction algorithm (Bertsekas) that assigns cells to inks of limited capacity. */
interface Auction {
  context: MatchContext;
  chosen: readonly Ink[];
  cells: Int16Array;
  /** `groups`, `counts` and `prices` are per ink index. */
  groups: CellGroup[][];
  counts: Int32Array;
  prices: Float64Array;
  /** Per target index: the loss per cell for each of `chosen`. Computed lazily. */
  lossCache: Map<number, Float32Array>;
}

interface Reassignment {
  group: CellGroup;
  inkIndex: number;
  /** The increase in loss plus price. */
  regret: number;
}

/** The price increment grows geometrically, which bounds the number of rounds. */
const INITIAL_INCREMENT = 2;
const INCREMENT_GROWTH = 1.4;

function* groupCellsByInk(cells: Int16Array, { targetIndices, palette }: MatchContext): Work<CellGroup[][]> {
  const groups = palette.map(() => new Map<number, CellGroup>());
  yield* runInBatches(cells.length, 0.7, (cell) => {
    if (cells[cell] === EMPTY) return;
    const targetIndex = targetIndices[cell];
    const group = groups[cells[cell]].get(targetIndex);
    if (group) group.cells.push(cell);
    else groups[cells[cell]].set(targetIndex, { targetIndex, cells: [cell] });
  });
  return yield* mapInBatches(groups, 20, (groupByTarget) => [...groupByTarget.values()]);
}

function getLosses({ context, chosen, lossCache }: Auction, targetIndex: number): Float32Array {
  const cached = lossCache.get(targetIndex);
  if (cached) return cached;
  const target = context.targets[targetIndex];
  const saliency = getMeanSaliency(target);
  const losses = new Float32Array(chosen.length);
  for (let index = 0; index < chosen.length; index++) {
    losses[index] = saliency * getPenalizedError(target, chosen[index], LIMITED_STOCK_RULE_PENALTY);
  }
  lossCache.set(targetIndex, losses);
  return losses;
}

/** The best ink for `group` at the current prices, other than `currentIndex`. */
function findReassignment(auction: Auction, group: CellGroup, currentIndex: number): Reassignment {
  const { chosen, prices } = auction;
  const losses = getLosses(auction, group.targetIndex);
  let bestIndex = currentIndex;
  let minCost = Infinity;
  let currentCost = 0;
  for (let index = 0, count = chosen.length; index < count; index++) {
    const inkIndex = chosen[index].index;
    const cost = losses[index] + prices[inkIndex];
    if (inkIndex === currentIndex) currentCost = cost;
    else if (cost < minCost) {
      bestIndex = inkIndex;
      minCost = cost;
    }
  }
  return { group, inkIndex: bestIndex, regret: minCost - currentCost };
}

/** Reassigns the `excess` cells of an ink that have the lowest regret. Returns the highest of those regrets. */
function* evictCells(auction: Auction, inkIndex: number, excess: number): Work<number> {
  const { groups, counts, cells, chosen } = auction;
  const moves = yield* mapInBatches(groups[inkIndex], 1 + 0.5 * chosen.length, (group) =>
    findReassignment(auction, group, inkIndex),
  );
  moves.sort((first, second) => first.regret - second.regret || second.group.cells[0] - first.group.cells[0]);
  counts[inkIndex] -= excess;
  let moveCount = 0;
  for (let remainingCount = excess; remainingCount > 0; moveCount++) {
    const { group, inkIndex: newIndex } = moves[moveCount];
    const movedCells = group.cells.splice(-remainingCount);
    for (const cell of movedCells) cells[cell] = newIndex;
    groups[newIndex].push({ targetIndex: group.targetIndex, cells: movedCells });
    counts[newIndex] += movedCells.length;
    remainingCount -= movedCells.length;
  }
  groups[inkIndex] = groups[inkIndex].filter((group) => group.cells.length > 0);
  yield 0;
  return Math.max(0, moves[moveCount - 1].regret);
}

/** Rearranges the inks within `groupCells` into horizontal bands, lightest first. */
function arrangeInBands(cells: Int16Array, groupCells: readonly number[], palette: readonly Ink[]): void {
  const countByInk = new Map<number, number>();
  for (const cell of groupCells) countByInk.set(cells[cell], (countByInk.get(cells[cell]) ?? 0) + 1);
  if (countByInk.size === 1) return;
  const bands = [...countByInk].sort(
    ([first], [second]) => palette[second].color.l - palette[first].color.l || first - second,
  );
  let position = 0;
  for (const [inkIndex, count] of bands) {
    for (const end = position + count; position < end; position++) cells[groupCells[position]] = inkIndex;
  }
}

function* runAuction(
  cells: Int16Array,
  context: MatchContext,
  chosen: readonly Ink[],
  stock: readonly number[],
  prices: Float64Array,
): Work<void> {
  const counts = countInks(cells, stock.length);
  const capacities = getCapacities(chosen, stock, counts);
  if (sumExcess(capacities, counts) === 0) return;
  yield 0;
  const groups = yield* groupCellsByInk(cells, context);
  const auction: Auction = { context, chosen, cells, counts, prices, groups, lossCache: new Map() };
  const initialGroups = yield* mapInBatches(groups.flat(), 3, (group) => group.cells.slice());
  for (let increment = INITIAL_INCREMENT; sumExcess(capacities, counts) > 0; increment *= INCREMENT_GROWTH) {
    for (const { index } of chosen) {
      const excess = counts[index] - capacities[index];
      if (excess > 0) prices[index] += increment + (yield* evictCells(auction, index, excess));
    }
  }
  const microsecondsPerGroup = 5 + cells.length / initialGroups.length;
  yield* runInBatches(initialGroups.length, microsecondsPerGroup, (index) =>
    arrangeInBands(cells, initialGroups[index], context.palette),
  );
}

/**
 * Reassigns `cells` in place until no ink exceeds its stock, leaving scarce inks to the cells that lose most
 * without them. If `chosen` has fewer pieces than there are cells, all of its pieces are used.
 */
export function enforceStock(
  cells: Int16Array,
  context: MatchContext,
  chosen: readonly Ink[],
  stock: readonly number[],
  initialPrices: Float64Array = new Float64Array(stock.length),
): Work<void> {
  return estimateProgress(runAuction(cells, context, chosen, stock, initialPrices));
}
