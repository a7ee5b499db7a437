import type * as ExpoFileSystem from 'expo-file-system';
import type { FileStore, StorageDirectory } from '../device';

export type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;

/** The leading dot hides it in the iOS shared documents directory. */
const ROOT_DIRECTORY = '.library';

/**
 * `write` is not atomic, and on Android 7 neither is `rename` (it copies, then deletes).
 * A file `name` is therefore committed only once `TEMPORARY_PREFIX + name` no longer exists.
 */
const TEMPORARY_PREFIX = '.temporary-';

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

  /** Does nothing if `name` is committed. */
  function rollBackWrite(directory: StorageDirectory, name: string): void {
    if (!getFile(directory, TEMPORARY_PREFIX + name).exists) return;
    removeFile(directory, name);
    removeFile(directory, TEMPORARY_PREFIX + name);
  }

  function writeFile(directory: StorageDirectory, name: string, contents: string | Uint8Array): void {
    const temporaryFile = getFile(directory, TEMPORARY_PREFIX + name);
    temporaryFile.write(contents);
    // Android writes a typed array with one `FileChannel.write` call, and ignores a short write.
    if (typeof contents !== 'string' && temporaryFile.size !== contents.length)
      throw new Error(`ENOSPC: wrote ${temporaryFile.size} of ${contents.length} bytes to ${name}.`);
    temporaryFile.rename(name);
    // Android 7 ignores a failure to delete the source of a rename.
    removeFile(directory, TEMPORARY_PREFIX + name);
  }

  return {
    async list(directory) {
      if (!getDirectory(directory).exists) return [];
      const names = getDirectory(directory)
        .list()
        .map(({ name }) => name);
      const uncommittedNames = names
        .filter((name) => name.startsWith(TEMPORARY_PREFIX))
        .map((name) => name.slice(TEMPORARY_PREFIX.length));
      for (const name of uncommittedNames) tryCleanUp(() => rollBackWrite(directory, name));
      return names.filter((name) => !name.startsWith('.') && !uncommittedNames.includes(name));
    },
    readText: async (directory, name) => getFile(directory, name).text(),
    readBytes: async (directory, name) => getFile(directory, name).bytes(),
    async add(directory, name, contents, replaces) {
      rollBackWrite(directory, name);
      if (getFile(directory, name).exists || (replaces && !getFile(directory, replaces).exists)) return false;
      getDirectory(directory).create({ intermediates: true, idempotent: true });
      try {
        writeFile(directory, name, contents);
      } catch (error) {
        tryCleanUp(() => rollBackWrite(directory, name));
        throw error;
      }
      if (replaces) tryCleanUp(() => removeFile(directory, replaces));
      return true;
    },
    remove: async (directory, name) => removeFile(directory, name),
  };
}

function tryCleanUp(cleanUp: () => void): void {
  try {
    cleanUp();
  } catch {
    // The next listing removes uncommitted files and old revisions.
  }
}
