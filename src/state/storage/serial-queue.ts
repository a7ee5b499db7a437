/** Runs `job` after all previously enqueued jobs have settled. */
export type EnqueueJob = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): EnqueueJob {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}
