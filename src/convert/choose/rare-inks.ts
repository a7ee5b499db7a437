import type { Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { findMinBy } from '../match/find-min';
import { getPenalizedError, RULE_PENALTY } from '../match/matches';
import type { Ink } from '../match/rules';
import { recolorTarget, type MatchContext, type Target } from '../match/targets';

/** A cell of a rare ink, and the ink that it would have after the removals so far. */
interface RareCell {
  target: Target;
  originalInk: Ink;
  ink: Ink;
}

/** An ink with at most this many cells is rare. */
const MAX_RARE_CELL_COUNT = 5;
/** A rare ink is kept if removing it raises `getDetailDifference` for any cell by this much. */
const MIN_ESSENTIAL_DIFFERENCE = 12;

/** Adds the lightness error a second time, because small details are seen mainly through lightness contrast. */
function getDetailDifference(target: Target, ink: Ink): number {
  const errorL = ink.color.l - target.color.l;
  return Math.sqrt(getPenalizedError(target, ink, RULE_PENALTY) + errorL * errorL);
}

function isAcceptable({ target, originalInk, ink }: RareCell): boolean {
  return (
    getDetailDifference(target, ink) - getDetailDifference(target, originalInk) < MIN_ESSENTIAL_DIFFERENCE
  );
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
  // Tracked so that a cell whose replacement is also rare is checked again.
  const movedCells: RareCell[] = [];
  yield* runInBatches(rare.length, 0.02 * cells.length + MAX_RARE_CELL_COUNT * kept.length, (index) => {
    const ink = rare[index];
    const others = kept.filter((other) => other !== ink);
    if (others.length === 0) return;
    const ownCells = findCellsWithInk(cells, ink).map((cell) => {
      const target = targets[targetIndices[cell]];
      // Uses the source colour, because a target shifted towards `ink` would make it seem essential.
      return { target: recolorTarget(target, target.source), originalInk: ink };
    });
    const moves = [...ownCells, ...movedCells.filter((cell) => cell.ink === ink)].map(
      ({ target, originalInk }) => ({
        target,
        originalInk,
        ink: findMinBy(others, (other) => getDetailDifference(target, other)),
      }),
    );
    if (!moves.every(isAcceptable)) return;
    kept = others;
    movedCells.push(...moves);
  });
  return kept;
}
