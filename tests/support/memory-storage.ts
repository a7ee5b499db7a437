import type { FileStore, KeyValueStore, StorageDirectory } from '../../src/device/device';

export function createMemoryFileStore(): FileStore {
  const directories: Record<StorageDirectory, Map<string, Uint8Array>> = {
    templates: new Map(),
    palettes: new Map(),
    pictures: new Map(),
    sessions: new Map(),
  };

  async function readBytes(directory: StorageDirectory, name: string): Promise<Uint8Array> {
    const bytes = directories[directory].get(name);
    if (!bytes) throw new Error(`File ${directory}/${name} does not exist.`);
    return bytes;
  }

  return {
    list: async (directory) => [...directories[directory].keys()].sort(),
    readBytes,
    readText: async (directory, name) => new TextDecoder().decode(await readBytes(directory, name)),
    async add(directory, name, contents, replaces) {
      const files = directories[directory];
      if (files.has(name) || (replaces && !files.has(replaces))) return false;
      files.set(name, typeof contents === 'string' ? new TextEncoder().encode(contents) : contents);
      if (replaces) files.delete(replaces);
      return true;
    },
    async remove(directory, name) {
      directories[directory].delete(name);
    },
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
