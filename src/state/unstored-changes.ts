import type { Thunk } from './root';
import { selectPicture } from './workspace/selectors';

/** Whether closing the app now would lose work, because a write is pending or has failed. */
export function hasUnstoredChanges(): Thunk<boolean> {
  return (_, getState, { hasPendingStorageJobs, pictureFile }) => {
    const isPictureEncoding = selectPicture(getState())?.id !== pictureFile?.id;
    return isPictureEncoding || hasPendingStorageJobs() || getState().activity.saveError !== null;
  };
}
