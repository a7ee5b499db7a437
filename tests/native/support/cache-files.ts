import { File, Paths, type Directory } from 'expo-file-system';

/** Lists files recursively, in the in-memory file system that expo-file-system provides to jest-expo. */
function listCacheFiles(directory: Directory = Paths.cache): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listCacheFiles(entry)));
}

export function listCacheFileNames(): string[] {
  return listCacheFiles().map(({ name }) => name);
}

export function writeCacheFile(path: string, contents: string | Uint8Array): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(contents);
  return file;
}

export function clearCache(): void {
  for (const entry of Paths.cache.list()) entry.delete();
}
