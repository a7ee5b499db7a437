import type { Work } from '../../pattern/work';
import type { Inks } from '../inks';
import { estimateProgress } from '../match/batches';
import { sumCellCounts } from '../match/histogram';
import type { Ink } from '../match/rules';
import type { MatchContext } from '../match/targets';
import { chooseGreedySet, type SetLimits } from './greedy-set';
import { createSamples } from './samples';
import { chooseStockedSet } from './stocked-set';

const AUTO_MAX_COLOR_COUNT = 30;
/** Under Auto, `SetLimits.minGain` is a constant plus a term per cell. */
const AUTO_MIN_GAIN = 10;
const AUTO_MIN_GAIN_PER_CELL = 0.003;
const NEAR_WEIGHT_DECAY = 0.07;

/** `Blend.nearWeight` for a dithering strength from 0 to 100. It is 1 without dithering. */
function getNearWeight(dither: number): number {
  return 1 / (1 + dither * NEAR_WEIGHT_DECAY);
}

export function getMaxColorCount({ limit }: Inks): number {
  if (limit === 'all') return Infinity;
  return limit === 'auto' ? AUTO_MAX_COLOR_COUNT : limit;
}

function* searchInkSets({ targets, palette }: MatchContext, inks: Inks): Work<Ink[]> {
  const isAuto = inks.limit === 'auto';
  const maxCount = getMaxColorCount(inks);
  if (targets.length === 0 || (!isAuto && maxCount >= palette.length)) return palette;
  const limits: SetLimits = {
    maxCount,
    minGain: isAuto ? AUTO_MIN_GAIN + AUTO_MIN_GAIN_PER_CELL * sumCellCounts(targets) : 0,
  };
  const samples = yield* createSamples(targets);
  const preferred = yield* chooseGreedySet(samples, palette, limits, getNearWeight(inks.dither));
  const chosen = inks.stock
    ? yield* chooseStockedSet(samples, palette, preferred, {
        ...limits,
        stock: inks.stock,
        canExceedMaxCount: isAuto,
      })
    : preferred;
  return chosen.sort((first, second) => first.index - second.index);
}

/** The inks for the pattern, in palette order, within the colour limit and with sufficient stock. */
export function chooseInks(context: MatchContext, inks: Inks): Work<Ink[]> {
  return estimateProgress(searchInkSets(context, inks));
}
