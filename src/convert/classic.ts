import type { Pixels } from '../pattern/geometry';
import { stage, type Work } from '../pattern/work';
import { chooseInks } from './choose/choose-inks';
import type { Inks } from './inks';
import { floydSteinberg } from './match/floyd-steinberg';
import { ration } from './match/ration';
import { ALIKE, groupIntoShades } from './match/shades';
import { sceneOf } from './match/targets';
import { countInks, missingPieces } from './stock';

/** The nearest colour by √(2Δr² + 4Δg² + 3Δb²), with Floyd–Steinberg dithering. Auto colours means all. */
export function* classic(averaged: Pixels, inks: Inks): Work<Int16Array> {
  const { colors, dither, stock } = inks;
  const limit = typeof inks.limit === 'number' ? inks.limit : colors.length;
  const entries = colors.map(({ r, g, b }, index) => ({ r, g, b, index }));
  const unlimited = floydSteinberg(averaged, entries, dither);
  if (limit >= colors.length && stock === null) return yield* unlimited;

  const free = yield* stage(0, 0.2, unlimited);
  const used = countInks(free, colors.length).filter((count) => count > 0).length;
  if (used <= limit && missingPieces(free, inks) === 0) return free;

  const shaded = yield* stage(0.2, 0.3, groupIntoShades(averaged, ALIKE));
  const scene = yield* stage(0.3, 0.4, sceneOf(shaded, inks));
  const chosen = yield* stage(0.4, 0.7, chooseInks(scene, { ...inks, limit }));
  const cells = yield* stage(
    0.7,
    0.9,
    floydSteinberg(
      averaged,
      chosen.map(({ index }) => entries[index]),
      dither,
    ),
  );
  if (stock) yield* stage(0.9, 1, ration(cells, scene, chosen, stock));
  return cells;
}
