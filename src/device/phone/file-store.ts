import type * as ExpoFileSystem from 'expo-file-system';
import type { FileStore, StorageDirectory } from '../device';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;

/** The leading dot hides it in the iOS shared documents directory. */
const ROOT_DIRECTORY = '.library';
const TEMPORARY_FILE = '.temporary';

export function createPhoneFileStore({ Directory, File, Paths }: FileSystem): FileStore {
  // Only relative names are stored, because `Paths.document` changes with app updates.
  const getDirectory = (directory: StorageDirectory): ExpoFileSystem.Directory =>
    new Directory(Paths.document, ROOT_DIRECTORY, directory);
  const getFile = (directory: StorageDirectory, name: string): ExpoFileSystem.File =>
    new File(getDirectory(directory), name);

  function removeFile(directory: StorageDirectory, name: string): void {
    const file = getFile(directory, name);
    if (file.exists) file.delete();
  }

  function tryRemoveFile(directory: StorageDirectory, name: string): void {
    try {
      removeFile(directory, name);
    } catch {
      // Safe to ignore: the next save overwrites the temporary file, and the next listing removes an old revision.
    }
  }

  return {
    async list(directory) {
      const entries = getDirectory(directory).exists ? getDirectory(directory).list() : [];
      return entries.map(({ name }) => name).filter((name) => !name.startsWith('.'));
    },
    readText: async (directory, name) => getFile(directory, name).text(),
    readBytes: async (directory, name) => getFile(directory, name).bytes(),
    async add(directory, name, contents, replaces) {
      if (getFile(directory, name).exists || (replaces && !getFile(directory, replaces).exists)) return false;
      getDirectory(directory).create({ intermediates: true, idempotent: true });
      try {
        // `write` is not atomic, so the file is renamed to `name` only once it is complete.
        const temporaryFile = getFile(directory, TEMPORARY_FILE);
        temporaryFile.write(contents);
        temporaryFile.rename(name);
      } catch (error) {
        tryRemoveFile(directory, TEMPORARY_FILE);
        tryRemoveFile(directory, name);
        throw error;
      }
      if (replaces) tryRemoveFile(directory, replaces);
      return true;
    },
    remove: async (directory, name) => removeFile(directory, name),
  };
}
