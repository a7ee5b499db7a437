/** Long work, written so that it can pause. It yields the fraction done, from 0 to 1, every few milliseconds. */
export type Work<Result> = Generator<number, Result, void>;

/** Runs work to its end, letting the caller decide how often to pause. */
export type Runner = <Result>(work: Work<Result>) => Promise<Result>;

export class Cancelled extends Error {
  override name = 'Cancelled';
}

export interface Slicing {
  /** Resolves once input and drawing have had their turn. */
  pause: () => Promise<void>;
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

const SLICE_MS = 12;

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function runInSlices<Result>(work: Work<Result>, slicing: Slicing): Promise<Result> {
  for (;;) {
    await slicing.pause();
    if (slicing.signal?.aborted) {
      // Lets the work's `finally` blocks free what it holds.
      work.return(undefined as Result);
      throw new Cancelled();
    }
    const deadline = Date.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && Date.now() < deadline) step = work.next();
    if (step.done) return step.value;
    slicing.onProgress?.(step.value);
  }
}

/** Reports a part of some larger work as the stretch `from`…`to` of the whole. */
export function* stage<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}
