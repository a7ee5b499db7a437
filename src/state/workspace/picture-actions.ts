import { displayCopy } from '../../convert/display-copy';
import { loadPicture } from '../../convert/load-picture';
import type { PictureSource } from '../../device/device';
import type { Session } from '../../formats/records/session-record';
import type { Pixels } from '../../pattern/geometry';
import { nameFromFile } from '../../pattern/pattern';
import type { PictureFacts } from '../../pattern/picture';
import { spriteExceedsLimits, startingRecipe, withOptions, type Recipe } from '../../pattern/recipe';
import { isCellPerPixel } from '../../pattern/reframe';
import { Refusal } from '../../pattern/refusal';
import { askQuestion } from '../activity/questions';
import { noticeShown } from '../activity/slice';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { saveChanges } from '../autosave';
import type { Thunk } from '../root';
import type { Services } from '../services';
import { createRecordId } from '../storage/record-repository';
import { selectStartingOptions } from './selectors';
import { pendingRestoreChanged, pictureOpened, pictureShown } from './slice';

const ERROR_TITLE = "Couldn't open this image";

async function loadIntoWorkspace(
  { dispatch, services, run, showBusy }: TaskContext,
  pixels: Pixels,
  id: string,
  name: string,
  createRecipe: (facts: PictureFacts) => Recipe,
): Promise<void> {
  const loaded = await run(loadPicture(pixels));
  const shown = await run(displayCopy(loaded));
  services.picture = loaded;
  dispatch(pictureOpened({ picture: { id, name, facts: loaded.facts }, recipe: createRecipe(loaded.facts) }));
  showBusy(null);
  dispatch(pictureShown({ id, uri: await services.device.pictures.show(shown) }));
}

function createInitialRecipe(facts: PictureFacts): Thunk<Recipe> {
  return (dispatch, getState) => {
    const recipe = withOptions(
      startingRecipe(facts, selectStartingOptions(getState())),
      getState().workspace.pendingOptions,
    );
    if (isCellPerPixel(recipe, facts) && spriteExceedsLimits(facts.grid)) {
      const { columns, rows } = recipe.options;
      const title = `This pixel art is ${facts.grid.columns} × ${facts.grid.rows}, over the size limit`;
      dispatch(
        noticeShown({
          tone: 'info',
          title,
          detail: `The frame holds ${columns} × ${rows} of it. Drag to choose the part.`,
        }),
      );
    }
    return recipe;
  };
}

function openPicture(source: PictureSource): Task {
  return createTask(ERROR_TITLE, async (context) => {
    const { dispatch, services, showBusy } = context;
    showBusy('Opening the picture');
    const { pixels, cleanCopy } = await source.decode();
    const id = createRecordId();
    const opening = loadIntoWorkspace(context, pixels, id, nameFromFile(source.name, 'My pattern'), (facts) =>
      dispatch(createInitialRecipe(facts)),
    );
    const [copy] = await Promise.all([cleanCopy, opening]);
    if (copy) {
      services.pictureFile = { id, bytes: copy };
      services.unsavedPictures.set(id, copy);
    }
    await dispatch(saveChanges());
  });
}

export function choosePicture(): Task {
  return createTask(ERROR_TITLE, async ({ dispatch, services: { device } }) => {
    const picked = await device.pictures.pick();
    if (picked === 'cancelled') return;
    if (picked !== 'denied') return dispatch(openPicture(picked));
    const choice = await dispatch(
      askQuestion({
        title: 'Allow access to your photos',
        message:
          'The app needs to read the picture that you choose, to turn it into a pattern. The picture never leaves this device.',
        choices: [{ id: 'settings', label: 'Open system settings', tone: 'primary' }],
      }),
    );
    if (choice) await device.pictures.openSystemSettings?.();
  });
}

export function openSamplePicture(): Task {
  return (dispatch, _, { device }) => dispatch(openPicture(device.pictures.sample()));
}

/** Opens dropped and pasted pictures until the returned function is called. */
export function subscribeToDroppedPictures(onDrop: () => void): Thunk<(() => void) | undefined> {
  return (dispatch, _, { device }) =>
    device.pictures.onOffered?.((source) => {
      onDrop();
      void dispatch(openPicture(source));
    });
}

async function readPictureBytes({ device, unsavedPictures }: Services, id: string): Promise<Uint8Array> {
  try {
    return unsavedPictures.get(id) ?? (await device.files.readBytes('pictures', id));
  } catch {
    throw new Refusal('The picture is no longer stored. Choose it again from your photos.');
  }
}

export function reopenPicture({
  pictureId,
  pictureName,
  recipe,
}: NonNullable<Session['workspace']>): Task<boolean> {
  return createTask(ERROR_TITLE, async (context) => {
    const { services } = context;
    context.showBusy('Opening the picture');
    const bytes = await readPictureBytes(services, pictureId);
    const { pixels } = await services.device.pictures.decodeStored(bytes);
    await loadIntoWorkspace(context, pixels, pictureId, pictureName, () => recipe);
    services.pictureFile = { id: pictureId, bytes };
    return true;
  });
}

export function reopenLastPicture(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { pendingRestore, pendingOptions } = getState().workspace;
    if (!pendingRestore) return;
    // A palette can be selected on another screen before the Workspace is first shown.
    const recipe = withOptions(pendingRestore.recipe, pendingOptions);
    if (!(await dispatch(reopenPicture({ ...pendingRestore, recipe }))))
      dispatch(pendingRestoreChanged(null));
  };
}
