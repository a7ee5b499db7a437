import type { Work } from '../../pattern/work';
import { penalizedError, shortlist } from '../match/matches';
import { paced } from '../match/pacing';
import type { Ink } from '../match/rules';
import type { Scene, Target } from '../match/targets';
import { countInks } from '../stock';

/** No colour is worth buying for this many cells or fewer, unless they would look plainly wrong without it. */
const HANDFUL = 5;
const PLAINLY_WORSE = 10;

function differenceFrom(target: Target, inks: readonly Ink[]): number {
  return Math.sqrt(penalizedError(shortlist(target, inks, 3)[0]));
}

export function cellsWith(cells: Int16Array, { index }: Ink): number[] {
  const found: number[] = [];
  for (let cell = cells.indexOf(index); cell >= 0; cell = cells.indexOf(index, cell + 1)) found.push(cell);
  return found;
}

/** The inks that the cells use, less those bought for a handful of cells that another would serve. */
export function* withoutRareInks(cells: Int16Array, { targets, targetOf, palette }: Scene): Work<Ink[]> {
  const counts = countInks(cells, palette.length);
  let kept = palette.filter(({ index }) => counts[index] > 0);
  const rare = kept
    .filter(({ index }) => counts[index] <= HANDFUL)
    .sort((first, second) => counts[first.index] - counts[second.index] || first.index - second.index);
  yield* paced(rare.length, cells.length / 16 + HANDFUL * kept.length, (index) => {
    const ink = rare[index];
    const others = kept.filter((other) => other !== ink);
    const isServed = (cell: number): boolean => {
      const target = targets[targetOf[cell]];
      return differenceFrom(target, others) - differenceFrom(target, [ink]) < PLAINLY_WORSE;
    };
    if (others.length > 0 && cellsWith(cells, ink).every(isServed)) kept = others;
  });
  return kept;
}
