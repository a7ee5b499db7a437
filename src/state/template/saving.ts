import { tidyName, withSuffix } from '../../pattern/pattern';
import { hasManualChanges } from '../../pattern/template';
import { askQuestion } from '../activity/questions';
import { noticeShown } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import type { Thunk } from '../root';
import { requireTemplate } from './selectors';
import { templateChanged, templateStored } from './slice';

/** Must run in the storage queue. `name` is applied to the open template only after a successful write. */
export function storeOpenTemplate(name?: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { templates, device }) => {
    const open = requireTemplate(getState());
    const previousFile = getState().template.file;
    let stored = name === undefined ? open : { ...open, name };
    let file = previousFile && (await templates.replace(previousFile, stored));
    if (previousFile && !file) {
      stored = { ...stored, name: withSuffix(stored.name, 'copy') };
      file = await templates.add(stored);
      dispatch(
        noticeShown({
          tone: 'info',
          title: `Saved as “${stored.name}”`,
          detail: 'The template was changed in another tab, so both versions are kept.',
        }),
      );
    }
    file ??= await templates.add(stored);
    if (!previousFile) device.files.askToPersist?.();
    const isUnchanged = getState().template.current === open;
    dispatch(templateChanged({ name: stored.name }));
    dispatch(templateStored({ file, stored: isUnchanged ? requireTemplate(getState()) : stored }));
  };
}

export function saveTemplate(name: string): Task<boolean> {
  return createTask("Couldn't save this template", async ({ dispatch, getState, services }) => {
    const tidied = tidyName(name, requireTemplate(getState()).name);
    await services.enqueueStorageJob(() => dispatch(storeOpenTemplate(tidied)));
    if (requireTemplate(getState()).name === tidied)
      dispatch(noticeShown({ tone: 'success', title: `Saved “${tidied}”` }));
    return true;
  });
}

/**
 * Resolves to whether the open template may be replaced. Asks first if it is unsaved and has manual changes or was
 * exported. A new conversion of its own picture, `nextPictureId`, supersedes an export without asking.
 */
export function confirmCloseTemplate(nextPictureId?: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { enqueueStorageJob }) => {
    const { current, stored, file, isExported } = await enqueueStorageJob(async () => getState().template);
    if (!current || current === stored) return true;
    const hasChanges = file !== null || hasManualChanges(current);
    const isReconversion = nextPictureId !== undefined && nextPictureId === current.source?.pictureId;
    if (!hasChanges && (!isExported || isReconversion)) return true;
    const choice = await dispatch(
      askQuestion({
        title: `Keep ${hasChanges ? 'your changes to ' : ''}“${current.name}”?`,
        message: `You have ${hasChanges ? 'worked on this template by hand' : 'printed or exported this template'}, and it is not saved.`,
        choices: [
          { id: 'save', label: 'Save it first', tone: 'primary' },
          { id: 'discard', label: hasChanges ? 'Discard changes' : 'Discard it', tone: 'danger' },
        ],
      }),
    );
    return choice === 'save' ? Boolean(await dispatch(saveTemplate(current.name))) : choice === 'discard';
  };
}
