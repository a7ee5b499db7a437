import type { Pixels } from '../pattern/geometry';
import { stage, type Work } from '../pattern/work';
import { chooseInks } from './choose/choose-inks';
import type { Inks } from './inks';
import { enforceStock } from './match/enforce-stock';
import { floydSteinberg } from './match/floyd-steinberg';
import { buildHistogram, COARSE_BIN_MASK } from './match/histogram';
import { createMatchContext } from './match/targets';
import { countInks, sumExcess } from './stock';

/** The nearest colour by √(2Δr² + 4Δg² + 3Δb²), with Floyd–Steinberg dithering. A `limit` of 'auto' means 'all'. */
export function* classic(averaged: Pixels, inks: Inks): Work<Int16Array> {
  const { colors, dither, stock } = inks;
  const limit = typeof inks.limit === 'number' ? inks.limit : colors.length;
  const entries = colors.map(({ r, g, b }, index) => ({ r, g, b, index }));
  const unconstrainedWork = floydSteinberg(averaged, entries, dither);
  if (limit >= colors.length && stock === null) return yield* unconstrainedWork;

  const unconstrained = yield* stage(0, 0.2, unconstrainedWork);
  const counts = countInks(unconstrained, colors.length);
  const colorCount = counts.filter((count) => count > 0).length;
  if (colorCount <= limit && (stock === null || sumExcess(stock, counts) === 0)) return unconstrained;

  const histogram = yield* stage(0.2, 0.3, buildHistogram(averaged, COARSE_BIN_MASK));
  const context = yield* stage(0.3, 0.4, createMatchContext(histogram, inks));
  const chosen = yield* stage(0.4, 0.7, chooseInks(context, { ...inks, limit }));
  const chosenEntries = chosen.map(({ index }) => entries[index]);
  const cells = yield* stage(0.7, 0.9, floydSteinberg(averaged, chosenEntries, dither));
  if (stock) yield* stage(0.9, 1, enforceStock(cells, context, chosen, stock));
  return cells;
}
