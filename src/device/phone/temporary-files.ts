import { Directory, File, Paths } from 'expo-file-system';

const OWN_FOLDER = 'Outgoing';
const TEMPORARY_FOLDERS = [OWN_FOLDER, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

let filesMade = 0;

/** In a folder of its own, so that the name the user sees needs no suffix. */
export function temporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, OWN_FOLDER, `${Date.now()}-${filesMade++}`);
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.create();
  return file;
}

/** For start-up: on Android a printer or another app may go on reading a file after its dialog has closed. */
export function clearTemporaryFiles(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const directory = new Directory(Paths.cache, name);
    try {
      if (directory.exists) directory.delete();
    } catch {
      // No reason not to start: the system empties the cache when it needs the room.
    }
  }
}
