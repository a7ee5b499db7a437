import type { Work } from '../../pattern/work';

/** About 5 ms of simple pixel steps on an engine without a JIT. */
const STEPS_PER_PAUSE = 40_000;

/**
 * Calls `step` for each index below `count`, pausing often enough for steps that cost `cost` simple pixel
 * steps each. Engines also optimise a loop in a plain function far better than one in a generator.
 */
export function* inSteps(count: number, cost: number, step: (index: number) => void): Work<void> {
  const batch = Math.max(1, Math.floor(STEPS_PER_PAUSE / cost));
  for (let index = 0; index < count; index++) {
    step(index);
    if ((index + 1) % batch === 0 || index + 1 === count) yield (index + 1) / count;
  }
}

/** Reports work of unknown length as creeping towards its end, halfway there after `typicalPauses`. */
export function* creeping<Result>(typicalPauses: number, work: Work<Result>): Work<Result> {
  for (let pauses = 1; ; pauses++) {
    const step = work.next();
    if (step.done) return step.value;
    yield pauses / (pauses + typicalPauses);
  }
}
