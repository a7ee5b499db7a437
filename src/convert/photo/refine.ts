import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { filterRareInks, findCellsWithInk } from '../choose/rare-inks';
import { runInBatches } from '../match/batches';
import { findMinBy } from '../match/find-min';
import { createInkSearch } from '../match/matches';
import { findFlatCells, selectFlatOptions } from './flat-areas';
import { assignOption, extractCells, getGridIndex, type Grid } from './grid';
import { countConnectedCells } from './isolation';
import { findOptions, type InkOption } from './options';
import { sweepGrid, type SweepParameters } from './sweep';
import type { Weights } from './weights';

/** The fraction of the isolation penalty in the first sweeps, reduced because a new ink enters an area as one cell. */
const ISOLATION_SCHEDULE = [0, 0.75];

export function* fillDithered(grid: Grid, parameters: SweepParameters, sweepCount: number): Work<void> {
  for (let sweep = 0; sweep < sweepCount; sweep++) {
    const isolationPenalty = (ISOLATION_SCHEDULE[sweep] ?? 1) * parameters.isolationPenalty;
    yield* stage(
      sweep / sweepCount,
      (sweep + 1) / sweepCount,
      sweepGrid(grid, { ...parameters, isolationPenalty }),
    );
  }
}

/** Assigns flat areas their nearest ink and locks them. Only detail and isolated cells are refined. */
export function* fillUndithered(grid: Grid, parameters: SweepParameters, pixels: Pixels): Work<void> {
  const lockedFlags = yield* stage(0, 0.1, findFlatCells(pixels));
  const options = yield* stage(0.1, 0.2, selectFlatOptions(grid.context, parameters.options));
  yield* stage(0.2, 0.5, sweepGrid(grid, { ...parameters, options, isolationPenalty: 0 }));
  yield* stage(0.5, 0.75, sweepGrid(grid, { ...parameters, lockedFlags }));
  yield* stage(0.75, 1, sweepGrid(grid, { ...parameters, lockedFlags }));
}

/** Reassigns the cells of the inks that `filterRareInks` rejects. */
export function* replaceRareInks(grid: Grid, weights: Weights): Work<void> {
  const { context, width, stride, inkIndices, counts } = grid;
  const cells = extractCells(grid);
  const kept = yield* stage(0, 0.5, filterRareInks(cells, counts, context));
  const rejected = context.palette.filter((ink) => counts[ink.index] > 0 && !kept.includes(ink));
  const search = createInkSearch(kept, weights.optionCount);
  const reassignCell = (cell: number): void => {
    const index = getGridIndex(grid, cell % width, Math.floor(cell / width));
    const options = findOptions(context.targets[context.targetIndices[cell]], search, weights);
    const getCost = ({ cost, inkIndex }: InkOption): number =>
      cost - weights.isolation * countConnectedCells(inkIndices, stride, index, inkIndex);
    assignOption(grid, index, findMinBy(options, getCost));
  };
  const replaceInk = (index: number): void => findCellsWithInk(cells, rejected[index]).forEach(reassignCell);
  yield* stage(0.5, 1, runInBatches(rejected.length, 100 + 0.02 * cells.length, replaceInk));
}
