import type { Pixels } from '../../pattern/geometry';
import { stage, type Work } from '../../pattern/work';
import { cellsWith, withoutRareInks } from '../choose/rare-inks';
import { paced } from '../match/pacing';
import { cellsOf, put, rowStart, type Board } from './board';
import { flatCells, plainOptions } from './flat-areas';
import { optionsFor } from './options';
import { bestOption, sweep, type Pass } from './sweep';
import type { Weights } from './weights';

/** Lone cells cost little at first: a new colour enters an area as one cell, and only then finds company. */
const LONE_SHARE_BY_SWEEP = [0, 0.5, 1, 1];

export function* fillDithered(board: Board, pass: Pass): Work<void> {
  const sweeps = LONE_SHARE_BY_SWEEP.length;
  for (let done = 0; done < sweeps; done++) {
    const lone = LONE_SHARE_BY_SWEEP[done] * pass.lone;
    yield* stage(done / sweeps, (done + 1) / sweeps, sweep(board, { ...pass, lone }));
  }
}

/** Flat areas take their nearest ink and keep it. Only detail and lone cells are refined. */
export function* fillUndithered(board: Board, pass: Pass, pixels: Pixels): Work<void> {
  const settled = yield* stage(0, 0.1, flatCells(pixels));
  const options = yield* stage(0.1, 0.2, plainOptions(board.scene, pass.options));
  yield* stage(0.2, 0.5, sweep(board, { ...pass, options, lone: 0 }));
  yield* stage(0.5, 0.75, sweep(board, { ...pass, settled }));
  yield* stage(0.75, 1, sweep(board, { ...pass, settled }));
}

/** Gives the cells of inks that are not worth buying to the others. */
export function* retireRareInks(board: Board, pass: Pass, weights: Weights): Work<void> {
  const { scene, width, counts } = board;
  const cells = cellsOf(board);
  const kept = yield* stage(0, 0.5, withoutRareInks(cells, scene));
  const retired = scene.palette.filter((ink) => counts[ink.index] > 0 && !kept.includes(ink));
  const retire = (index: number): void => {
    for (const cell of cellsWith(cells, retired[index])) {
      const target = scene.targetOf[cell];
      const place = rowStart(board, Math.floor(cell / width)) + (cell % width);
      pass.options[target] = optionsFor(scene.targets[target], kept, weights);
      put(board, place, bestOption(board, place, target, pass));
    }
  };
  yield* stage(0.5, 1, paced(retired.length, cells.length / 16, retire));
}
