import type { Session } from '../formats/records/session-record';
import { withSuffix } from '../pattern/pattern';
import { isSameData } from '../pattern/same-data';
import { noticeShown, started } from './activity/slice';
import { createTask, type Task } from './activity/task';
import { selectSession } from './autosave';
import { libraryChanged } from './library/slice';
import { loadPalettes } from './palettes/storage';
import type { Thunk } from './root';
import { loadSettings } from './settings/actions';
import { templateOpened } from './template/slice';
import { pendingRestoreChanged } from './workspace/slice';

type StoredSession = Session & { file: string };

function reopenTemplate({ unsavedTemplate, savedTemplateId }: Session): Thunk<Promise<void>> {
  return async (dispatch, _, { templates }) => {
    if (unsavedTemplate) dispatch(templateOpened({ template: unsavedTemplate, file: null }));
    if (savedTemplateId === null) return;
    const latest = await templates.readLatest(savedTemplateId);
    if (latest.status === 'ok') dispatch(templateOpened({ template: latest.value, file: latest.file }));
  };
}

/** Only one session is restored, so unsaved templates of the others are added to the library. */
function recoverOtherSessions(reopened: Session, others: StoredSession[]): Thunk<Promise<void>> {
  return async (dispatch, _, { templates, sessions }) => {
    for (const { file, unsavedTemplate } of others) {
      if (unsavedTemplate && !isSameData(unsavedTemplate, reopened.unsavedTemplate)) {
        const name = withSuffix(unsavedTemplate.name, 'recovered');
        await templates.add({ ...unsavedTemplate, name });
        dispatch(
          noticeShown({
            tone: 'info',
            title: `Saved “${name}”`,
            detail: 'It was left unsaved in another tab, and is now in Saved templates.',
          }),
        );
      }
      await sessions.removeFile(file);
    }
  };
}

function restoreSession(): Thunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { items, unreadable } = await services.sessions.listRecords((file, session): StoredSession => ({
      ...session,
      file,
    }));
    dispatch(libraryChanged({ unreadableSessions: unreadable }));
    const [latest, ...others] = items.sort((first, second) => (first.savedAt < second.savedAt ? 1 : -1));
    if (!latest) return;
    await dispatch(reopenTemplate(latest));
    dispatch(pendingRestoreChanged(latest.workspace));
    services.storedSession = { file: latest.file, contents: selectSession(getState()) };
    await dispatch(recoverOtherSessions(latest, others));
  };
}

/** Loads settings, palettes and the last session. The picture is decoded when the Workspace is first shown. */
export function initializeApp(): Task {
  return createTask("Couldn't read your stored work", async ({ dispatch, services }) => {
    const outcomes = await services.enqueueStorageJob(() =>
      Promise.allSettled([loadSettings(), loadPalettes(), restoreSession()].map((load) => dispatch(load))),
    );
    dispatch(started());
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  });
}
