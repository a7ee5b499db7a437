import { EMPTY } from '../../pattern/cells';
import type { Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { getMeanSaliency } from '../match/targets';
import { BLUR_ENERGY, getFilteredError } from './blurred-error';
import { assignOption, getGridIndex, type Grid } from './grid';
import { countConnectedCells, hasNeighborWithInk } from './isolation';
import type { InkOption } from './options';

export interface SweepParameters {
  /** Per target index. */
  options: InkOption[][];
  isolationPenalty: number;
  /** Per ink index: a cost added for scarcity. */
  stockPenalties: Float64Array | null;
  /** Per cell: 1 if it keeps its ink unless it is isolated. */
  lockedFlags: Uint8Array | null;
}

export const SWEEP_MICROSECONDS_PER_CELL = 2.5;
/** Prunes options before their neighbours are counted. An ink rarely connects more cells than this. */
const MAX_CONNECTED_COUNT = 2;

/** The option with the lowest total cost for the cell at grid `index`, given all other cells. */
function findBestOption(
  grid: Grid,
  index: number,
  targetIndex: number,
  parameters: SweepParameters,
): InkOption {
  const { errors, inkIndices, stride } = grid;
  const { isolationPenalty, stockPenalties } = parameters;
  const options = parameters.options[targetIndex];
  const optionCount = options.length;
  if (optionCount === 1) return options[0];
  const current = grid.assigned[index];
  // The gradient of the blurred squared error with respect to this cell's error.
  const gradientL =
    2 * BLUR_ENERGY * (getFilteredError(errors, index * 3, stride * 3) - current.l) -
    grid.lightnessBias[index];
  const gradientA = 2 * BLUR_ENERGY * (getFilteredError(errors, index * 3 + 1, stride * 3) - current.a);
  const gradientB = 2 * BLUR_ENERGY * (getFilteredError(errors, index * 3 + 2, stride * 3) - current.b);
  const stockWeight = stockPenalties ? 1 / getMeanSaliency(grid.context.targets[targetIndex]) : 0;

  let currentCost = current.cost + gradientL * current.l + gradientA * current.a + gradientB * current.b;
  if (stockPenalties && current.inkIndex !== EMPTY)
    currentCost += stockWeight * stockPenalties[current.inkIndex];
  const isConnected = isolationPenalty > 0 && hasNeighborWithInk(inkIndices, stride, index, current.inkIndex);
  const maxReduction = MAX_CONNECTED_COUNT * isolationPenalty;
  let best = current;
  let minCost = isConnected ? currentCost - isolationPenalty : currentCost;
  for (let optionIndex = 0; optionIndex < optionCount; optionIndex++) {
    const option = options[optionIndex];
    let cost = option.cost + gradientL * option.l + gradientA * option.a + gradientB * option.b;
    if (stockPenalties) cost += stockWeight * stockPenalties[option.inkIndex];
    if (cost - maxReduction >= minCost || option === current) continue;
    if (isolationPenalty > 0)
      cost -= isolationPenalty * countConnectedCells(inkIndices, stride, index, option.inkIndex);
    if (cost >= minCost) continue;
    best = option;
    minCost = cost;
  }
  if (best === current || !isConnected) return best;
  // Most cells keep their ink, so the neighbours that depend on it are counted only now.
  currentCost -= isolationPenalty * countConnectedCells(inkIndices, stride, index, current.inkIndex);
  return minCost < currentCost ? best : current;
}

function markEdgeNeighborsDirty({ dirtyFlags, stride }: Grid, index: number): void {
  dirtyFlags[index - stride] = 1;
  dirtyFlags[index - 1] = 1;
  dirtyFlags[index + 1] = 1;
  dirtyFlags[index + stride] = 1;
}

/** Direct binary search, generalised to colour: assigns each dirty cell of row `y` its best option. */
export function sweepRow(grid: Grid, y: number, parameters: SweepParameters): void {
  const { width, stride, assigned, inkIndices, dirtyFlags } = grid;
  const { targetIndices } = grid.context;
  const { lockedFlags, isolationPenalty } = parameters;
  for (
    let cell = y * width, end = cell + width, index = getGridIndex(grid, 0, y);
    cell < end;
    cell++, index++
  ) {
    if (dirtyFlags[index] === 0) continue;
    const targetIndex = targetIndices[cell];
    if (targetIndex === EMPTY) continue;
    if (lockedFlags && lockedFlags[cell] && hasNeighborWithInk(inkIndices, stride, index, inkIndices[index]))
      continue;
    const best = findBestOption(grid, index, targetIndex, parameters);
    const hasChanged = best !== assigned[index];
    if (hasChanged) assignOption(grid, index, best);
    // The initial sweep leaves every cell dirty, because it decides before the later cells are assigned.
    if (isolationPenalty === 0) continue;
    const isIsolated = !hasNeighborWithInk(inkIndices, stride, index, best.inkIndex);
    if (hasChanged || isIsolated) markEdgeNeighborsDirty(grid, index);
    dirtyFlags[index] = isIsolated ? 1 : 0;
  }
}

export function sweepGrid(grid: Grid, parameters: SweepParameters): Work<void> {
  return runInBatches(grid.height, grid.width * SWEEP_MICROSECONDS_PER_CELL, (y) =>
    sweepRow(grid, y, parameters),
  );
}
