import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { estimateProgress, mapInBatches, runInBatches } from '../match/batches';
import { enforceStock } from '../match/enforce-stock';
import type { Ink } from '../match/rules';
import { recolorTarget, type MatchContext } from '../match/targets';
import { getCapacities } from '../stock';
import { initializeDetail } from './detail';
import { createGrid, extractCells, type Grid } from './grid';
import { fillWithStockPenalties } from './stock-penalties';
import { getWeights } from './weights';

/** Below 1, so that dithering still softens the boundaries between inks. */
const SHIFT_FRACTION = 0.75;

/** Shifts each target by a fraction of the mean colour change of its cells from `before` to `after`. */
function* shiftTargets(context: MatchContext, before: Int16Array, after: Int16Array): Work<MatchContext> {
  const { targets, targetIndices, palette } = context;
  const colors = targets.map(({ color: { l, a, b } }) => ({ l, a, b }));
  const addCellShift = (cell: number): void => {
    if (before[cell] === after[cell]) return;
    const color = colors[targetIndices[cell]];
    const from = palette[before[cell]].color;
    const to = palette[after[cell]].color;
    const fraction = SHIFT_FRACTION / targets[targetIndices[cell]].cellCount;
    color.l += fraction * (to.l - from.l);
    color.a += fraction * (to.a - from.a);
    color.b += fraction * (to.b - from.b);
  };
  yield* stage(0, 0.6, runInBatches(before.length, 0.8, addCellShift));
  const shiftWork = mapInBatches([...targets.keys()], 6, (index) => {
    const isShifted = colors[index].l !== targets[index].color.l;
    return isShifted ? recolorTarget({ ...targets[index], pinnedInk: null }, colors[index]) : targets[index];
  });
  return { ...context, targets: yield* stage(0.6, 1, shiftWork) };
}

/**
 * Recomputes a grid that exceeds `stock`. Dithering the original colours from the remaining inks looks like noise,
 * so the targets are first shifted towards the inks that are available.
 */
export function* refillWithinStock(
  unconstrained: Grid,
  pixels: Pixels,
  chosen: readonly Ink[],
  stock: readonly number[],
  dither: number,
): Work<Int16Array> {
  const reassigned = extractCells(unconstrained);
  yield* stage(0, 0.2, enforceStock(reassigned, unconstrained.context, chosen, stock));
  if (dither === 0) return reassigned;

  const weights = getWeights(dither);
  const context = yield* stage(
    0.2,
    0.25,
    shiftTargets(unconstrained.context, extractCells(unconstrained), reassigned),
  );
  const grid = createGrid(pixels, context);
  yield* stage(0.25, 0.3, initializeDetail(grid, pixels, weights));
  const capacities = getCapacities(chosen, stock, unconstrained.counts);
  const penalties = yield* stage(
    0.3,
    0.9,
    estimateProgress(fillWithStockPenalties(grid, chosen, capacities, weights)),
  );
  const cells = extractCells(grid);
  yield* stage(0.9, 1, enforceStock(cells, context, chosen, stock, penalties));
  return cells;
}
