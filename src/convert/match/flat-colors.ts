import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { chooseInks, getMaxColorCount } from '../choose/choose-inks';
import { filterRareInks } from '../choose/rare-inks';
import type { Inks } from '../inks';
import { photo } from '../photo/photo';
import { countInks, missingPieces } from '../stock';
import { runInBatches } from './batches';
import { assignDistinctInks } from './distinct-inks';
import { enforceStock } from './enforce-stock';
import { buildHistogram, COARSE_BIN_MASK, EXACT_BIN_MASK, type Histogram } from './histogram';
import type { Ink } from './rules';
import { createMatchContext, type MatchContext } from './targets';
import { mapVividTargetsToGamut } from './vivid-colors';

/** A picture with more distinct colours than this is matched in coarse bins. */
const MAX_EXACT_COLOR_COUNT = 1024;
const VIVID_CHROMA = { min: 35, max: 48 };

function* buildFlatHistogram(flat: Pixels): Work<Histogram> {
  const exact = yield* stage(0, 0.5, buildHistogram(flat, EXACT_BIN_MASK));
  if (exact.bins.length <= MAX_EXACT_COLOR_COUNT) return exact;
  return yield* stage(0.5, 1, buildHistogram(flat, COARSE_BIN_MASK));
}

function* fillCells(
  context: MatchContext,
  width: number,
  chosen: readonly Ink[],
  { stock }: Inks,
): Work<Int16Array> {
  const { targetIndices } = context;
  const inkIndices = yield* stage(0, 0.9, assignDistinctInks(context, width, chosen, stock));
  const cells = new Int16Array(targetIndices.length);
  const fillCell = (cell: number): void => {
    cells[cell] = targetIndices[cell] === EMPTY ? EMPTY : inkIndices[targetIndices[cell]];
  };
  yield* stage(0.9, 1, runInBatches(cells.length, 0.3, fillCell));
  return cells;
}

/** Maps each colour of `flat` to one ink, or delegates to `photo` when dithering is on. */
export function* matchFlatColors(flat: Pixels, inks: Inks): Work<Int16Array> {
  if (inks.dither > 0) return yield* photo(flat, inks);
  const histogram = yield* stage(0, 0.15, buildFlatHistogram(flat));
  const context = yield* stage(0.15, 0.17, createMatchContext(histogram, inks));
  yield* stage(0.17, 0.2, mapVividTargetsToGamut(context, histogram, inks, VIVID_CHROMA));
  if (context.targets.length <= getMaxColorCount(inks)) {
    const unconstrained = yield* stage(0.2, 0.4, fillCells(context, flat.width, context.palette, inks));
    if (missingPieces(unconstrained, inks) === 0) return unconstrained;
  }

  const chosen = yield* stage(0.4, 0.6, chooseInks(context, inks));
  let cells = yield* stage(0.6, 0.75, fillCells(context, flat.width, chosen, inks));
  if (inks.limit === 'auto') {
    const kept = yield* stage(
      0.75,
      0.8,
      filterRareInks(cells, countInks(cells, inks.colors.length), context),
    );
    if (kept.length < chosen.length)
      cells = yield* stage(0.8, 0.9, fillCells(context, flat.width, kept, inks));
  }
  if (inks.stock) yield* stage(0.9, 1, enforceStock(cells, context, chosen, inks.stock));
  return cells;
}
