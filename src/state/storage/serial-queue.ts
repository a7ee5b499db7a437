/** Runs `job` after all previously enqueued jobs have settled. */
export type EnqueueJob = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): { enqueueJob: EnqueueJob; hasPendingJobs: () => boolean } {
  let tail: Promise<unknown> = Promise.resolve();
  let pendingCount = 0;
  return {
    enqueueJob(job) {
      pendingCount++;
      const result = tail.then(job).finally(() => pendingCount--);
      tail = result.catch(() => undefined);
      return result;
    },
    hasPendingJobs: () => pendingCount > 0,
  };
}
