import { Cancelled, runInSlices, type Runner } from '../../pattern/work';
import type { Dispatch, State, Thunk } from '../root';
import type { Services } from '../services';
import { askQuestion } from './questions';
import { busyChanged, noticeShown } from './slice';

export interface TaskContext {
  dispatch: Dispatch;
  getState: () => State;
  services: Services;
  /** Shows the busy dialog until the task ends or `label` is null. */
  showBusy: (label: string | null) => void;
  /** Throws `Cancelled` once the user has cancelled. */
  reportProgress: (fraction: number) => void;
  /** Runs work in slices, showing its progress. */
  run: Runner;
}

/** Resolves to undefined if the task fails or is cancelled. */
export type Task<Result = void> = Thunk<Promise<Result | undefined>>;

const PROGRESS_STEP = 0.04;
/** Longer error messages are shown in a dialog. */
const MAX_TOAST_LENGTH = 160;

export function getErrorMessage(error: unknown): string {
  const { name, message } = error as Partial<Error>;
  // expo-file-system has no error code for a full disk, so the message is matched.
  if (/quota|ENOSPC|no space|enough space|out of space/i.test(`${name} ${message}`))
    return 'Storage is full. Free some space and try again.';
  return message || 'Try again.';
}

/** Wraps `body` as a cancellable thunk that shows any error to the user under `errorTitle`. */
export function createTask<Result>(
  errorTitle: string,
  body: (context: TaskContext) => Promise<Result>,
): Task<Result> {
  return async (dispatch, getState, services) => {
    const abortController = new AbortController();
    const cancel = (): void => abortController.abort();
    const ownsBusyDialog = (): boolean => services.cancelTask === cancel;

    const showBusy = (label: string | null): void => {
      if (label === null && !ownsBusyDialog()) return;
      if (!ownsBusyDialog()) services.cancelTask?.();
      services.cancelTask = label === null ? undefined : cancel;
      dispatch(busyChanged(label === null ? null : { label, progress: null }));
    };
    const reportProgress = (progress: number): void => {
      if (abortController.signal.aborted) throw new Cancelled();
      const { busy } = getState().activity;
      if (busy && ownsBusyDialog() && Math.abs(progress - (busy.progress ?? 0)) >= PROGRESS_STEP)
        dispatch(busyChanged({ ...busy, progress }));
    };
    const run: Runner = (work) =>
      runInSlices(work, {
        pause: services.device.pause,
        signal: abortController.signal,
        onProgress: reportProgress,
      });

    try {
      return await body({ dispatch, getState, services, showBusy, reportProgress, run });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      const detail = getErrorMessage(error);
      if (detail.length > MAX_TOAST_LENGTH || detail.includes('\n'))
        void dispatch(askQuestion({ title: errorTitle, message: detail, choices: [] }));
      else dispatch(noticeShown({ tone: 'error', title: errorTitle, detail }));
      return undefined;
    } finally {
      showBusy(null);
    }
  };
}

export function cancelTask(): Thunk {
  return (dispatch, _, services) => {
    services.cancelTask?.();
    dispatch(busyChanged(null));
  };
}
