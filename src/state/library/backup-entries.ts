import type { BackupDirectory, BackupEntry } from '../../formats/records/backup';
import { encodeUtf8 } from '../../formats/text';
import { loadPalettes } from '../palettes/storage';
import type { State, Thunk } from '../root';
import type { Services } from '../services';
import { listTemplates } from './listing';

/** In restore order. Pictures are last, because unreferenced pictures may be garbage-collected. */
export const BACKUP_DIRECTORIES: readonly BackupDirectory[] = ['palettes', 'templates', 'pictures'];

/** Changes that exist only in memory because their write failed, as on a full disk. */
function getUnstoredEntries({ template, palettes }: State, services: Services): BackupEntry[] {
  const entries: BackupEntry[] = [];
  function addEntry(directory: BackupDirectory, name: string, bytes: Uint8Array): void {
    entries.push({ directory, name, read: async () => bytes });
  }
  for (const { palette, stored, file } of palettes.items) {
    if (palette !== stored)
      addEntry(
        'palettes',
        file ?? `${palette.id}.1.json`,
        encodeUtf8(services.palettes.format.write(palette)),
      );
  }
  if (template.file && template.current && template.current !== template.stored)
    addEntry('templates', template.file, encodeUtf8(services.templates.format.write(template.current)));
  for (const [id, bytes] of services.unsavedPictures) addEntry('pictures', id, bytes);
  return entries;
}

/** Must run in the storage queue. */
export function listBackupEntries(): Thunk<Promise<BackupEntry[]>> {
  return async (dispatch, getState, services) => {
    const { files } = services.device;
    // Listing removes old revisions, which would otherwise be restored as separate records.
    await dispatch(loadPalettes());
    await dispatch(listTemplates());

    const entriesByPath = new Map<string, BackupEntry>();
    for (const directory of BACKUP_DIRECTORIES) {
      for (const name of await files.list(directory))
        entriesByPath.set(`${directory}/${name}`, {
          directory,
          name,
          read: () => files.readBytes(directory, name),
        });
    }
    for (const entry of getUnstoredEntries(getState(), services))
      entriesByPath.set(`${entry.directory}/${entry.name}`, entry);
    return [...entriesByPath.values()];
  };
}
