import { readSettings, writeSettings } from '../../formats/records/settings-record';
import { freshSettings, type Settings } from '../../pattern/settings';
import { noticeShown } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import type { Thunk } from '../root';
import { settingsChanged } from './slice';

const KEY = 'settings';

export function loadSettings(): Thunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    const stored = readSettings(await device.preferences.getItem(KEY).catch(() => null));
    dispatch(settingsChanged({ ...freshSettings(device.region), ...stored }));
  };
}

export function changeSettings(change: Partial<Settings>): Task {
  return createTask(
    "Couldn't save this setting",
    async ({ dispatch, services: { device, enqueueStorageJob } }) => {
      dispatch(settingsChanged(change));
      await enqueueStorageJob(async () =>
        device.preferences.setItem(KEY, writeSettings(await device.preferences.getItem(KEY), change)),
      );
    },
  );
}

export function resetSettings(): Task {
  return (dispatch, _, { device }) => {
    dispatch(
      noticeShown({
        tone: 'success',
        title: 'Defaults are reset',
        detail: 'Your palettes and templates are as they were.',
      }),
    );
    return dispatch(changeSettings(freshSettings(device.region)));
  };
}
