import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { chooseInks } from '../choose/choose-inks';
import type { Inks } from '../inks';
import { shortlistEffort } from '../match/matches';
import { mapPaced } from '../match/pacing';
import { ALIKE, groupIntoShades } from '../match/shades';
import { sceneOf, type Target } from '../match/targets';
import { excessOver } from '../stock';
import { cellsOf, emptyBoard } from './board';
import { addDetail } from './detail';
import { optionsFor, type Option } from './options';
import { fillDithered, fillUndithered, retireRareInks } from './refine';
import type { Pass } from './sweep';
import { weightsFor } from './weights';
import { withinStock } from './within-stock';

/** Matches colours as the eye does, then refines the cells for likeness from afar and against lone cells. */
export function* photo(averaged: Pixels, inks: Inks): Work<Int16Array> {
  const { stock, limit, dither } = inks;
  const weights = weightsFor(dither);
  const shaded = yield* stage(0, 0.05, groupIntoShades(averaged, ALIKE));
  const scene = yield* stage(0.05, 0.1, sceneOf(shaded, inks));
  const chosen = yield* stage(0.1, 0.25, chooseInks(scene, inks));
  const optionsOf = (target: Target): Option[] => optionsFor(target, chosen, weights);
  const effort = shortlistEffort(chosen, weights.options);
  const options = yield* stage(0.25, 0.35, mapPaced(scene.targets, effort, optionsOf));

  const board = emptyBoard(averaged, scene);
  const pass: Pass = { options, lone: weights.lone, prices: null, settled: null };
  yield* stage(0.35, 0.45, addDetail(board, averaged, weights));
  yield* stage(0.45, 0.8, dither > 0 ? fillDithered(board, pass) : fillUndithered(board, pass, averaged));
  if (limit === 'auto') yield* stage(0.8, 0.82, retireRareInks(board, pass, weights));
  if (stock === null || excessOver(stock, board.counts) === 0) return cellsOf(board);
  return yield* stage(0.82, 1, withinStock(board, averaged, chosen, stock, dither));
}
