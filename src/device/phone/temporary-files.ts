import { Directory, File, Paths } from 'expo-file-system';

const APP_DIRECTORY = 'Outgoing';
/** The app's cache subdirectory, and those that the Expo modules write to. */
const TEMPORARY_DIRECTORIES = [APP_DIRECTORY, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

let createdFileCount = 0;

/** Creates an empty file in a new directory, so that `name` needs no suffix to be unique. */
export function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY, `${Date.now()}-${createdFileCount++}`);
  directory.create({ intermediates: true });
  // `new File(directory, name)` leaves square brackets unescaped, and Android's `URI.create` throws on them.
  const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
  file.create();
  return file;
}

/** Deletes a file from `createTemporaryFile` and its directory, unless the system has already evicted them. */
export function deleteTemporaryFile({ parentDirectory }: File): void {
  if (parentDirectory.exists) parentDirectory.delete();
}

/** Runs at start-up, because on Android a printer or another app may read a file after its dialog has closed. */
export function clearTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    try {
      if (directory.exists) directory.delete();
    } catch {
      // Safe to ignore: the system evicts cache files when storage is low.
    }
  }
}
