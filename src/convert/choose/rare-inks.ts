import type { Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { getPenalizedError, RULE_PENALTY } from '../match/matches';
import type { Ink } from '../match/rules';
import type { MatchContext, Target } from '../match/targets';

/** An ink with at most this many cells is rare. */
const MAX_RARE_CELL_COUNT = 5;
/** A rare ink is kept if removing it raises the colour difference of any of its cells by this much. */
const MIN_ESSENTIAL_DIFFERENCE = 10;

function getMinDifference(target: Target, inks: readonly Ink[]): number {
  return Math.sqrt(Math.min(...inks.map((ink) => getPenalizedError(target, ink, RULE_PENALTY))));
}

export function findCellsWithInk(cells: Int16Array, { index }: Ink): number[] {
  const found: number[] = [];
  for (let cell = cells.indexOf(index); cell >= 0; cell = cells.indexOf(index, cell + 1)) found.push(cell);
  return found;
}

/** The inks used in `cells`, without the rare ones that others can replace. `counts` is the cell count per ink. */
export function* filterRareInks(
  cells: Int16Array,
  counts: Int32Array,
  { targets, targetIndices, palette }: MatchContext,
): Work<Ink[]> {
  let kept = palette.filter(({ index }) => counts[index] > 0);
  const rare = kept
    .filter(({ index }) => counts[index] <= MAX_RARE_CELL_COUNT)
    .sort((first, second) => counts[first.index] - counts[second.index] || first.index - second.index);
  yield* runInBatches(rare.length, 0.02 * cells.length + MAX_RARE_CELL_COUNT * kept.length, (index) => {
    const ink = rare[index];
    const others = kept.filter((other) => other !== ink);
    const isReplaceable = (cell: number): boolean => {
      const target = targets[targetIndices[cell]];
      return getMinDifference(target, others) - getMinDifference(target, [ink]) < MIN_ESSENTIAL_DIFFERENCE;
    };
    if (findCellsWithInk(cells, ink).every(isReplaceable)) kept = others;
  });
  return kept;
}
