import type { IncomingFile } from '../../device/device';
import { MAX_PALETTE_FILE_BYTES, readPaletteFile } from '../../formats/palette/read-palette-file';
import { writePaletteFile } from '../../formats/palette/write-palette-file';
import type { Palette, PaletteDraft } from '../../pattern/palette';
import { isSameName, unusedName } from '../../pattern/pattern';
import { askQuestion } from '../activity/questions';
import { noticeShown, type Choice } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import { readFileBytes, shareFile } from '../files';
import type { Thunk } from '../root';
import { createRecordId } from '../storage/record-repository';
import { choosePalette } from '../workspace/recipe-actions';
import { selectPalettes } from './selectors';
import { paletteChanged } from './slice';
import { storePalette } from './storage';

export type { IncomingFile };

/** Resolves to an empty list on platforms without a shared documents directory. */
export function listSharedFiles(): Task<IncomingFile[]> {
  return createTask(
    "Couldn't read the shared folder",
    async ({ services }) => (await services.device.documents.listShared?.()) ?? [],
  );
}

/** Reads the given file, or one that the user picks. */
export function readPalette(shared?: IncomingFile): Task<PaletteDraft | null> {
  return createTask("Couldn't import this palette", async ({ services }) => {
    const file = shared ?? (await services.device.documents.pick());
    return file && readPaletteFile(await readFileBytes(file, MAX_PALETTE_FILE_BYTES), file.name);
  });
}

function askAboutNameConflict({ name, kind }: Palette): Thunk<Promise<'replace' | 'both' | null>> {
  const keepBoth: Choice<'both'> = { id: 'both', label: 'Keep both', tone: 'primary' };
  const title = `There is already a palette called “${name}”`;
  if (kind === 'builtin')
    return askQuestion({ title, message: 'A built-in palette is never replaced.', choices: [keepBoth] });
  return askQuestion({
    title,
    message: 'Replacing it also replaces its stock. Saved templates keep their own colours.',
    choices: [keepBoth, { id: 'replace', label: 'Replace', tone: 'danger' }],
  });
}

export function addPalette(draft: Pick<Palette, 'name' | 'craft' | 'colors'>): Task<boolean> {
  return createTask("Couldn't add this palette", async ({ dispatch, getState, services }) => {
    const palettes = selectPalettes(getState());
    const conflict = palettes.find(({ name }) => isSameName(name, draft.name));
    const choice = conflict ? await dispatch(askAboutNameConflict(conflict)) : 'both';
    if (choice === null) return false;
    const identity =
      conflict && choice === 'replace'
        ? { id: conflict.id, sourceId: conflict.sourceId }
        : { id: createRecordId(), sourceId: null, name: unusedName(draft.name, palettes) };
    const palette: Palette = { ...draft, ...identity, kind: 'user', updatedAt: new Date().toISOString() };
    await services.enqueueStorageJob(async () => {
      if (!(await dispatch(storePalette(palette)))) return;
      dispatch(paletteChanged(palette));
      dispatch(choosePalette(palette.id));
      dispatch(
        noticeShown({
          tone: 'success',
          title: `Added “${palette.name}”`,
          detail: 'The Workspace now uses it.',
        }),
      );
    });
    return true;
  });
}

export function exportPalette(palette: Palette): Task {
  return createTask("Couldn't export this palette", (context) =>
    shareFile(
      context,
      palette.name,
      { extension: 'json', mimeType: 'application/json' },
      writePaletteFile(palette),
    ),
  );
}
