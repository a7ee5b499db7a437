import type { Work } from '../../pattern/work';

/** Keeps the latest few results. Only finished work is stored, so abandoned work leaves nothing behind. */
export class Memo<Result> {
  private readonly results = new Map<string, Result>();

  constructor(private readonly capacity: number) {}

  /** `inputs` is plain data holding everything that the result depends on. Callers never change a result. */
  *get(inputs: unknown, make: () => Work<Result>): Work<Result> {
    const key = JSON.stringify(inputs);
    const result = this.results.get(key) ?? (yield* make());
    this.results.delete(key);
    this.results.set(key, result);
    if (this.results.size > this.capacity) this.results.delete(Array.from(this.results.keys())[0]);
    return result;
  }
}
