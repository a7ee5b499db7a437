import type { Work } from '../../pattern/work';
import { creeping, inSteps } from '../picture/in-steps';

/** Converts a cost to the unit of `inSteps` so that a batch takes about 2 ms, leaving time for garbage collection. */
const STEPS_PER_MICROSECOND = 20;
/** The yield count at which `estimateProgress` reports 0.5. */
const TYPICAL_YIELD_COUNT = 30;

/** Calls `task` for each index below `count`. `microseconds` estimates the duration of one call on Hermes. */
export function runInBatches(count: number, microseconds: number, task: (index: number) => void): Work<void> {
  return inSteps(count, microseconds * STEPS_PER_MICROSECOND, task);
}

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  microseconds: number,
  transform: (item: Item) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  yield* runInBatches(items.length, microseconds, (index) => results.push(transform(items[index])));
  return results;
}

/** Reports monotonic progress for `work` whose iteration count is unknown. */
export function estimateProgress<Result>(work: Work<Result>): Work<Result> {
  return creeping(TYPICAL_YIELD_COUNT, work);
}
