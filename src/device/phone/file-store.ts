import type * as ExpoFileSystem from 'expo-file-system';
import type { FileStore, Folder } from '../device';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;

/** The dot keeps it out of sight in the shared documents folder. */
const LIBRARY = '.library';
const UNFINISHED = '.unfinished';

export function phoneFileStore({ Directory, File, Paths }: FileSystem): FileStore {
  // Built afresh each time: only relative names are kept, since the documents path changes with app updates.
  const directoryOf = (folder: Folder): ExpoFileSystem.Directory =>
    new Directory(Paths.document, LIBRARY, folder);
  const fileOf = (folder: Folder, name: string): ExpoFileSystem.File => new File(directoryOf(folder), name);

  function remove(folder: Folder, name: string): void {
    const file = fileOf(folder, name);
    if (file.exists) file.delete();
  }

  function tidyAway(folder: Folder, name: string): void {
    try {
      remove(folder, name);
    } catch {
      // A leftover is harmless: the next save overwrites an unfinished file, and the next listing drops an old revision.
    }
  }

  return {
    async list(folder) {
      const directory = directoryOf(folder);
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      return names.filter((name) => !name.startsWith('.'));
    },
    readText: async (folder, name) => fileOf(folder, name).text(),
    readBytes: async (folder, name) => fileOf(folder, name).bytes(),
    async add(folder, name, contents, replaces) {
      if (fileOf(folder, name).exists || (replaces && !fileOf(folder, replaces).exists)) return false;
      directoryOf(folder).create({ intermediates: true, idempotent: true });
      try {
        // A write can stop halfway, so the file gets its name only once it is whole.
        const unfinished = fileOf(folder, UNFINISHED);
        unfinished.write(contents);
        unfinished.rename(name);
      } catch (error) {
        tidyAway(folder, UNFINISHED);
        tidyAway(folder, name);
        throw error;
      }
      if (replaces) tidyAway(folder, replaces);
      return true;
    },
    remove: async (folder, name) => remove(folder, name),
  };
}
