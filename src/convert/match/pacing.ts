import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';

/** Effort is counted in full colour comparisons, each worth this many simple pixel steps with room to spare. */
const STEPS_PER_COMPARISON = 20;

/** Runs `task` for each index below `count`, pausing as often as the `effort` of one call requires. */
export function paced(count: number, effort: number, task: (index: number) => void): Work<void> {
  return inSteps(count, effort * STEPS_PER_COMPARISON, task);
}

export function* mapPaced<Item, Result>(
  items: readonly Item[],
  effort: number,
  task: (item: Item) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  yield* paced(items.length, effort, (index) => results.push(task(items[index])));
  return results;
}

/** Pauses after which work of unknown length is reported as half done. */
const HALFWAY_PAUSES = 30;

/** Gives work that repeats an unknown number of times a progress that only rises. */
export function* openEnded<Result>(work: Work<Result>): Work<Result> {
  for (let pauses = 1; ; pauses++) {
    const step = work.next();
    if (step.done) return step.value;
    yield pauses / (pauses + HALFWAY_PAUSES);
  }
}
