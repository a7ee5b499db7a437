import { openDB, type IDBPDatabase } from 'idb';
import { FOLDERS, type FileStore, type Folder } from '../device';

type Contents = string | Uint8Array<ArrayBuffer>;

export function browserFileStore(databaseName: string): FileStore {
  let opening: Promise<IDBPDatabase> | undefined;
  const database = (): Promise<IDBPDatabase> =>
    (opening ??= openDB(databaseName, 1, {
      upgrade: (created) => FOLDERS.forEach((folder) => created.createObjectStore(folder)),
      terminated: () => (opening = undefined),
    }));

  async function read(folder: Folder, name: string): Promise<Contents> {
    const contents: Contents | undefined = await (await database()).get(folder, name);
    if (contents === undefined) throw new Error('It is no longer stored.');
    return contents;
  }

  return {
    list: async (folder) => (await (await database()).getAllKeys(folder)) as string[],
    async readText(folder, name) {
      const contents = await read(folder, name);
      return typeof contents === 'string' ? contents : new TextDecoder().decode(contents);
    },
    async readBytes(folder, name) {
      const contents = await read(folder, name);
      return typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
    },
    async add(folder, name, contents, replaces) {
      const { store, done } = (await database()).transaction(folder, 'readwrite');
      const swap = async (): Promise<boolean> => {
        const [taken, current] = await Promise.all([store.count(name), replaces ? store.count(replaces) : 1]);
        if (taken || !current) return false;
        await Promise.all([store.add(contents, name), replaces && store.delete(replaces)]);
        return true;
      };
      const [added] = await Promise.all([swap(), done]);
      return added;
    },
    remove: async (folder, name) => (await database()).delete(folder, name),
    askToPersist: () => void navigator.storage?.persist(),
  };
}
