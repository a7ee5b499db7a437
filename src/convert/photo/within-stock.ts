import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { metricBetween, rootOf } from '../match/metric';
import { mapPaced, paced } from '../match/pacing';
import { ration } from '../match/ration';
import type { Ink } from '../match/rules';
import type { Scene } from '../match/targets';
import { allowances } from '../stock';
import { cellsOf, emptyBoard, type Board } from './board';
import { addDetail } from './detail';
import { fillAtMarketPrices } from './market';
import { weightsFor } from './weights';

/** The rest of the way is left to dithering, which softens the steps between inks. */
const RETONING = 0.75;

/** Moves each target as rationing moved its cells, on average. */
function* retoned(scene: Scene, free: Int16Array, rationed: Int16Array): Work<Scene> {
  const { targetOf, palette } = scene;
  const targets = yield* stage(
    0,
    0.2,
    mapPaced(scene.targets, 2, (target) => ({ ...target })),
  );
  const follow = (cell: number): void => {
    if (free[cell] === rationed[cell]) return;
    const target = targets[targetOf[cell]];
    const [from, to] = [palette[free[cell]], palette[rationed[cell]]];
    const share = RETONING / target.cells;
    target.l += share * (to.l - from.l);
    target.a += share * (to.a - from.a);
    target.b += share * (to.b - from.b);
    target.scale = rootOf(metricBetween(target, target));
    target.pinned = null;
  };
  yield* stage(0.2, 1, paced(free.length, 3, follow));
  return { ...scene, targets };
}

/**
 * Remakes a board that needs more pieces than there are. Mixing the true colours from whatever is left looks
 * like noise, so the picture is first toned to what the box holds, as a poster artist would, and then dithered.
 */
export function* withinStock(
  free: Board,
  pixels: Pixels,
  chosen: readonly Ink[],
  stock: readonly number[],
  dither: number,
): Work<Int16Array> {
  const rationed = cellsOf(free);
  yield* stage(0, 0.2, ration(rationed, free.scene, chosen, stock));
  if (dither === 0) return rationed;

  const weights = weightsFor(dither);
  const scene = yield* stage(0.2, 0.25, retoned(free.scene, cellsOf(free), rationed));
  const board = emptyBoard(pixels, scene);
  yield* stage(0.25, 0.3, addDetail(board, pixels, weights));
  const allowed = allowances(chosen, stock, free.counts);
  const prices = yield* stage(0.3, 0.9, fillAtMarketPrices(board, chosen, allowed, weights));
  const cells = cellsOf(board);
  yield* stage(0.9, 1, ration(cells, scene, chosen, stock, prices));
  return cells;
}
