import { MAX_LMI_BYTES, readLmi } from '../../formats/lmi/read-lmi';
import { tidyName, withSuffix } from '../../pattern/pattern';
import { Refusal } from '../../pattern/refusal';
import { newTemplate, type Template } from '../../pattern/template';
import { confirmDeletion } from '../activity/questions';
import { noticeShown } from '../activity/slice';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { readFileBytes } from '../files';
import { selectPalettes } from '../palettes/selectors';
import { loadPalettes } from '../palettes/storage';
import type { Thunk } from '../root';
import { getRecordId, type UnreadableRecord } from '../storage/record-repository';
import { confirmCloseTemplate, storeOpenTemplate } from '../template/saving';
import { templateClosed, templateOpened } from '../template/slice';
import { renderThumbnail } from '../thumbnail';
import { listTemplates, removeUnusedPictures } from './listing';
import { libraryChanged, type TemplateSummary } from './slice';

const READ_ERROR_MESSAGES = {
  damaged: 'It is damaged. It has been left as it is.',
  newer: 'It is from a newer version. Update the app to open it.',
  missing: 'It has been deleted.',
};

/** Enqueues `change`, then refreshes the template list even if it fails. */
function changeLibrary<Result>(
  { dispatch, services }: TaskContext,
  change: () => Promise<Result>,
): Promise<Result> {
  return services.enqueueStorageJob(() => change().finally(() => dispatch(listTemplates())));
}

/** `listed` may name an outdated revision. */
async function readLatestRevision(
  { services: { templates } }: TaskContext,
  listed: string,
): Promise<{ file: string; template: Template }> {
  const latest = await templates.readLatest(getRecordId(listed));
  if (latest.status !== 'ok') throw new Refusal(READ_ERROR_MESSAGES[latest.status]);
  return { file: latest.file, template: latest.value };
}

export function refreshLibrary(): Task {
  return createTask("Couldn't list your templates", (context) =>
    changeLibrary(context, async () => undefined),
  );
}

/** Resolves to null if the record is unreadable, and moves it to the list of unreadable records. */
export function loadThumbnail(file: string): Thunk<Promise<string | null>> {
  return async (dispatch, getState, { templates }) => {
    const reading = await templates.read(file);
    if (reading.status === 'ok') return renderThumbnail(reading.value);
    const listed = getState().library.templates;
    if (listed)
      dispatch(
        libraryChanged({
          templates: { ...listed, items: listed.items.filter((item) => item.file !== file) },
        }),
      );
    await dispatch(refreshLibrary());
    return null;
  };
}

export function openSavedTemplate(listed: string): Task<boolean> {
  return createTask("Couldn't open this template", async (context) => {
    const { dispatch, getState, services } = context;
    const { file, current, stored } = getState().template;
    const isOpenWithChanges =
      file !== null && getRecordId(file) === getRecordId(listed) && current !== stored;
    if (isOpenWithChanges) return true;
    if (!(await dispatch(confirmCloseTemplate()))) return false;
    await services.enqueueStorageJob(async () =>
      dispatch(templateOpened(await readLatestRevision(context, listed))),
    );
    return true;
  });
}

export function renameSavedTemplate(listed: TemplateSummary, inputName: string): Task<boolean> {
  return createTask("Couldn't rename this template", (context) =>
    changeLibrary(context, async () => {
      const name = tidyName(inputName, listed.name);
      const { file, template } = await readLatestRevision(context, listed.file);
      if (file === context.getState().template.file) await context.dispatch(storeOpenTemplate(name));
      else if (!(await context.services.templates.replace(file, { ...template, name })))
        throw new Refusal('It has just been changed in another tab. Try again.');
      return true;
    }),
  );
}

export function duplicateSavedTemplate(listed: TemplateSummary): Task {
  return createTask("Couldn't duplicate this template", (context) =>
    changeLibrary(context, async () => {
      const { template } = await readLatestRevision(context, listed.file);
      // A duplicate starts with no build progress.
      await context.services.templates.add(
        newTemplate({ ...template, name: withSuffix(template.name, 'copy') }, template.source),
      );
    }),
  );
}

export function deleteSavedTemplate(listed: TemplateSummary): Task {
  return createTask("Couldn't delete this template", async (context) => {
    const { dispatch, getState, services } = context;
    if (
      !(await dispatch(
        confirmDeletion(`“${listed.name}”`, 'Its edits and progress go with it. This cannot be undone.'),
      ))
    )
      return;
    await changeLibrary(context, async () => {
      const id = getRecordId(listed.file);
      await services.templates.removeRecord(listed.file);
      if (getRecordId(getState().template.file ?? '') === id) dispatch(templateClosed());
      await dispatch(removeUnusedPictures());
    });
  });
}

export function deleteUnreadableRecord(record: UnreadableRecord): Task {
  return createTask("Couldn't delete this file", async (context) => {
    const { dispatch, getState, services } = context;
    if (
      !(await dispatch(
        confirmDeletion(
          'this file',
          'A later version of the app may be able to read it. This cannot be undone.',
        ),
      ))
    )
      return;
    await changeLibrary(context, async () => {
      await services.device.files.remove(record.directory, record.file);
      dispatch(
        libraryChanged({
          unreadableSessions: getState().library.unreadableSessions.filter((session) => session !== record),
        }),
      );
      await dispatch(loadPalettes());
    });
  });
}

/** Resolves to whether the imported template is now open. */
export function importLmi(): Task<boolean> {
  return createTask("Couldn't import this file", async (context) => {
    const { dispatch, getState, services } = context;
    const picked = await services.device.documents.pick();
    if (!picked) return false;
    const pattern = readLmi(
      await readFileBytes(picked, MAX_LMI_BYTES),
      picked.name,
      selectPalettes(getState()),
    );
    const file = await changeLibrary(context, () =>
      services.templates.add(newTemplate({ ...pattern, style: getState().settings.style })),
    );
    services.device.files.askToPersist?.();
    dispatch(noticeShown({ tone: 'success', title: `Imported “${pattern.name}”` }));
    return Boolean(await dispatch(openSavedTemplate(file)));
  });
}
