import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { chooseInks } from '../choose/choose-inks';
import type { Inks } from '../inks';
import { buildHistogram, COARSE_BIN_MASK } from '../match/histogram';
import { createMatchContext } from '../match/targets';
import { mapVividTargetsToGamut } from '../match/vivid-colors';
import { sumExcess } from '../stock';
import { initializeDetail } from './detail';
import { createGrid, extractCells } from './grid';
import { findAllOptions } from './options';
import { fillDithered, fillUndithered, replaceRareInks } from './refine';
import type { SweepParameters } from './sweep';
import { getWeights } from './weights';
import { refillWithinStock } from './within-stock';

/** Higher than for flat colours, because dithering can mix the moderately vivid ones. */
const VIVID_CHROMA = { min: 72, max: 92 };

/** Matches colours perceptually, then refines the cells to lower the blurred error and the isolated-cell count. */
export function* photo(averaged: Pixels, inks: Inks): Work<Int16Array> {
  const { stock, limit, dither } = inks;
  const weights = getWeights(dither);
  const histogram = yield* stage(0, 0.05, buildHistogram(averaged, COARSE_BIN_MASK));
  const context = yield* stage(0.05, 0.09, createMatchContext(histogram, inks));
  yield* stage(0.09, 0.1, mapVividTargetsToGamut(context, histogram, inks, VIVID_CHROMA));
  const chosen = yield* stage(0.1, 0.25, chooseInks(context, inks));
  const options = yield* stage(0.25, 0.35, findAllOptions(context.targets, chosen, weights));

  const grid = createGrid(averaged, context);
  const parameters: SweepParameters = {
    options,
    isolationPenalty: weights.isolation,
    stockPenalties: null,
    lockedFlags: null,
  };
  yield* stage(0.35, 0.45, initializeDetail(grid, averaged, weights));
  yield* stage(
    0.45,
    0.8,
    dither > 0
      ? fillDithered(grid, parameters, weights.sweepCount)
      : fillUndithered(grid, parameters, averaged),
  );
  if (limit === 'auto') yield* stage(0.8, 0.82, replaceRareInks(grid, weights));
  if (stock === null || sumExcess(stock, grid.counts) === 0) return extractCells(grid);
  return yield* stage(0.82, 1, refillWithinStock(grid, averaged, chosen, stock, dither));
}
