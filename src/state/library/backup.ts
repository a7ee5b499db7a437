import { strFromU8 } from 'fflate';
import {
  readBackup,
  writeBackup,
  type BackupEntry,
  type BackupDirectory,
} from '../../formats/records/backup';
import type { StoredPalette } from '../../formats/records/palette-record';
import { unusedName, withSuffix } from '../../pattern/pattern';
import { stockFor } from '../../pattern/stock';
import type { Template } from '../../pattern/template';
import { counted } from '../../pattern/wording';
import { noticeShown } from '../activity/slice';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { shareFile } from '../files';
import { selectPalettes, selectUserPalettes } from '../palettes/selectors';
import { loadPalettes } from '../palettes/storage';
import { getRecordId, type RecordRepository } from '../storage/record-repository';
import { listTemplates } from './listing';

/** Pictures are restored last, because unreferenced pictures may be garbage-collected. */
const BACKUP_DIRECTORIES: BackupDirectory[] = ['palettes', 'templates', 'pictures'];

export function backUpLibrary(): Task {
  return createTask("Couldn't make the backup", (context) => {
    const { device, enqueueStorageJob } = context.services;
    context.showBusy('Making the backup');
    const title = `Pixel bead patterns ${new Date().toISOString().slice(0, 10)}`;
    return shareFile(
      context,
      title,
      { extension: 'beadbackup', mimeType: 'application/octet-stream' },
      (append) =>
        enqueueStorageJob(async () => {
          const listed = await Promise.all(
            BACKUP_DIRECTORIES.map(async (directory) =>
              (await device.files.list(directory)).map((name) => ({ directory, name })),
            ),
          );
          const entries = listed.flat().map(({ directory, name }, index, all) => ({
            directory,
            name,
            read() {
              context.reportProgress(index / all.length);
              return device.files.readBytes(directory, name);
            },
          }));
          await writeBackup(entries, append);
        }),
    );
  });
}

/** FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/**
 * Adds a record unless an identical one exists. On an id conflict it is added under a new id.
 * `resolveConflicts` returns null if the record needs no changes.
 */
async function restoreRecord<Value>(
  { services: { device } }: TaskContext,
  repository: RecordRepository<Value>,
  { directory, name, read }: BackupEntry,
  filesById: ReadonlyMap<string, string>,
  resolveConflicts: (value: Value, hasIdConflict: boolean) => Value | null,
): Promise<boolean> {
  const text = strFromU8(await read());
  const existingFile = filesById.get(getRecordId(name));
  // Derived from the content, so that restoring is idempotent.
  const copyId = `${getRecordId(name).slice(0, 40)}-${hashText(text)}`;
  if (
    filesById.has(copyId) ||
    (existingFile && (await device.files.readText(directory, existingFile)) === text)
  )
    return false;
  const reading = repository.format.read(text);
  const changed =
    reading.status === 'ok' ? resolveConflicts(reading.value, existingFile !== undefined) : null;
  return device.files.add(
    directory,
    existingFile || changed ? `${copyId}.1.json` : name,
    changed ? repository.format.write(changed) : text,
  );
}

async function restoreEntry(
  context: TaskContext,
  entry: BackupEntry,
  filesById: ReadonlyMap<string, string>,
): Promise<boolean> {
  const { getState, services } = context;
  const resolveTemplateConflicts = (template: Template, hasIdConflict: boolean): Template | null =>
    hasIdConflict ? { ...template, name: withSuffix(template.name, 'restored') } : null;
  const resolvePaletteConflicts = (palette: StoredPalette): StoredPalette | null => {
    const name = unusedName(palette.name, selectPalettes(getState()));
    // An existing copy of the built-in palette remains its stock.
    const sourceId = stockFor(palette.sourceId, selectUserPalettes(getState())) ? null : palette.sourceId;
    return name === palette.name && sourceId === palette.sourceId ? null : { ...palette, name, sourceId };
  };
  if (entry.directory === 'templates')
    return restoreRecord(context, services.templates, entry, filesById, resolveTemplateConflicts);
  if (entry.directory === 'palettes')
    return restoreRecord(context, services.palettes, entry, filesById, resolvePaletteConflicts);
  return !filesById.has(entry.name) && services.device.files.add('pictures', entry.name, await entry.read());
}

export function restoreLibrary(): Task {
  return createTask("Couldn't restore this backup", async (context) => {
    const {
      dispatch,
      services: { device, enqueueStorageJob },
    } = context;
    const picked = await device.documents.pick();
    if (!picked) return;
    context.showBusy('Restoring');
    const entries = await readBackup(picked);
    const added = { templates: 0, palettes: 0, pictures: 0 };
    let processedCount = 0;
    await enqueueStorageJob(async () => {
      try {
        for (const directory of BACKUP_DIRECTORIES) {
          const filesById = new Map(
            (await device.files.list(directory)).map((file) => [getRecordId(file), file]),
          );
          for (const entry of entries.filter((candidate) => candidate.directory === directory)) {
            await device.pause();
            context.reportProgress(processedCount++ / entries.length);
            if (await restoreEntry(context, entry, filesById)) added[directory]++;
          }
        }
      } finally {
        await Promise.all([dispatch(loadPalettes()), dispatch(listTemplates())]);
      }
    });
    device.files.askToPersist?.();
    const summary = `Added ${counted(added.templates, ['template', 'templates'])} and ${counted(added.palettes, ['palette', 'palettes'])}`;
    dispatch(
      noticeShown({
        tone: 'success',
        title: added.templates + added.palettes > 0 ? summary : 'Everything in this backup is here already',
      }),
    );
  });
}
