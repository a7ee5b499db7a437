import type { Session } from '../formats/records/session-record';
import { saveErrorChanged } from './activity/slice';
import { getErrorMessage } from './activity/task';
import { removeUnusedPictures } from './library/listing';
import { storePalette } from './palettes/storage';
import { createAppSelector, type Thunk } from './root';
import { getRecordId } from './storage/record-repository';
import { storeOpenTemplate } from './template/saving';

export const selectSession = createAppSelector(
  [
    (state) => state.workspace.framed?.picture,
    (state) => state.workspace.framed?.recipe,
    (state) => state.workspace.pendingRestore,
    ({ template }) => (template.file === null ? template.current : null),
    ({ template }) => template.file && getRecordId(template.file),
  ],
  (picture, recipe, pendingRestore, unsavedTemplate, savedTemplateId): Omit<Session, 'savedAt'> => ({
    workspace:
      picture && recipe ? { pictureId: picture.id, pictureName: picture.name, recipe } : pendingRestore,
    unsavedTemplate,
    savedTemplateId,
  }),
);

/** Returns a new reference whenever persisted state changes. */
export const selectPersistedState = createAppSelector(
  [selectSession, (state) => state.template.current, (state) => state.palettes.items],
  (...parts) => parts,
);

const saveOpenTemplate: Thunk<Promise<void>> = async (dispatch, getState) => {
  const { file, current, stored } = getState().template;
  if (file !== null && current !== stored) await dispatch(storeOpenTemplate());
};

const savePalettes: Thunk<Promise<void>> = async (dispatch, getState) => {
  for (const { palette, stored } of getState().palettes.items)
    if (palette !== stored) await dispatch(storePalette(palette));
};

const saveSession: Thunk<Promise<void>> = async (_, getState, services) => {
  const { sessions, storedSession, pictureFile } = services;
  const contents = selectSession(getState());
  if (contents === storedSession?.contents) return;
  const session = { ...contents, savedAt: new Date().toISOString() };
  const replacedFile = storedSession && (await sessions.replace(storedSession.file, session));
  services.storedSession = { file: replacedFile ?? (await sessions.add(session)), contents };
  // Another tab that replaced or removed this session may also have garbage-collected its picture.
  if (replacedFile === null && pictureFile) services.unsavedPictures.set(pictureFile.id, pictureFile.bytes);
};

/** The session is written first, so that a stored picture is always referenced. */
const saveSessionAndPictures: Thunk<Promise<void>> = async (dispatch, _, { unsavedPictures, device }) => {
  await dispatch(saveSession);
  if (unsavedPictures.size > 0) await dispatch(removeUnusedPictures());
  for (const [id, bytes] of unsavedPictures) {
    await device.files.add('pictures', id, bytes);
    unsavedPictures.delete(id);
  }
};

/** Writes all changed records. It runs after every change, which also retries failed writes. */
export function saveChanges(): Thunk<Promise<void>> {
  return (dispatch, getState, services) => {
    services.pendingSave ??= services.enqueueStorageJob(async () => {
      await services.device.pause();
      services.pendingSave = undefined;
      if (!getState().activity.started) return;
      let errorMessage: string | null = null;
      for (const save of [saveOpenTemplate, savePalettes, saveSessionAndPictures]) {
        await dispatch(save).catch((error) => (errorMessage = getErrorMessage(error)));
      }
      if (errorMessage !== getState().activity.saveError) dispatch(saveErrorChanged(errorMessage));
    });
    return services.pendingSave;
  };
}
