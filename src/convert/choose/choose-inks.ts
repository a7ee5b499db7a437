import type { Work } from '../../pattern/work';
import type { Inks } from '../inks';
import type { Ink } from '../match/rules';
import { totalCells } from '../match/shades';
import { openEnded } from '../match/pacing';
import type { Scene } from '../match/targets';
import { bestSet, type Budget } from './best-set';
import { samplesOf } from './samples';
import { stockedSet } from './stocked-set';

const AUTO_COLORS = 30;
/** What an ink must gain to be bought under Auto: a fixed amount, and a little for each cell. */
const AUTO_GAIN = 20;
const AUTO_GAIN_PER_CELL = 0.003;
const GRAIN_FADE = 0.07;

/** How much a single cell's error counts beside that of the mix around it. Without dithering, only it counts. */
function grainFor(dither: number): number {
  return 1 / (1 + dither * GRAIN_FADE);
}

export function mostColors({ limit }: Inks): number {
  if (limit === 'all') return Infinity;
  return limit === 'auto' ? AUTO_COLORS : limit;
}

function* choose({ targets, palette }: Scene, inks: Inks): Work<Ink[]> {
  const isAuto = inks.limit === 'auto';
  const most = mostColors(inks);
  if (targets.length === 0 || (!isAuto && most >= palette.length)) return palette;
  const budget: Budget = {
    most,
    leastGain: isAuto ? AUTO_GAIN + AUTO_GAIN_PER_CELL * totalCells(targets) : 0,
  };
  const samples = yield* samplesOf(targets);
  const best = yield* bestSet(samples, palette, budget, grainFor(inks.dither));
  const chosen = inks.stock
    ? yield* stockedSet(samples, palette, best, { ...budget, stock: inks.stock, mayExceed: isAuto })
    : best;
  return chosen.sort((first, second) => first.index - second.index);
}

/** The inks to make the scene from, in palette order: within the colour limit, and with enough pieces. */
export function chooseInks(scene: Scene, inks: Inks): Work<Ink[]> {
  return openEnded(choose(scene, inks));
}
