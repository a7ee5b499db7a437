import { openDB, type IDBPDatabase } from 'idb';
import { STORAGE_DIRECTORIES, type FileStore, type StorageDirectory } from '../device';

type Contents = string | Uint8Array<ArrayBuffer>;

export function createBrowserFileStore(databaseName: string): FileStore {
  let connection: Promise<IDBPDatabase> | undefined;

  async function openDatabase(): Promise<IDBPDatabase> {
    const database = await openDB(databaseName, 1, {
      upgrade: (created) => STORAGE_DIRECTORIES.forEach((directory) => created.createObjectStore(directory)),
      // An open connection would block a newer app version in another tab from upgrading the database.
      blocking() {
        database.close();
        connection = undefined;
      },
      terminated() {
        connection = undefined;
      },
    });
    return database;
  }

  /** A failed connection is not cached, so that the next call retries. */
  function getDatabase(): Promise<IDBPDatabase> {
    connection ??= openDatabase().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  }

  async function readContents(directory: StorageDirectory, name: string): Promise<Contents> {
    const contents: Contents | undefined = await (await getDatabase()).get(directory, name);
    if (contents === undefined) throw new Error('It is no longer stored.');
    return contents;
  }

  return {
    list: async (directory) => (await (await getDatabase()).getAllKeys(directory)) as string[],
    async readText(directory, name) {
      const contents = await readContents(directory, name);
      return typeof contents === 'string' ? contents : new TextDecoder().decode(contents);
    },
    async readBytes(directory, name) {
      const contents = await readContents(directory, name);
      return typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
    },
    async add(directory, name, contents, replaces) {
      const { store, done } = (await getDatabase()).transaction(directory, 'readwrite');
      const replaceFile = async (): Promise<boolean> => {
        const [taken, current] = await Promise.all([store.count(name), replaces ? store.count(replaces) : 1]);
        if (taken || !current) return false;
        await Promise.all([store.add(contents, name), replaces && store.delete(replaces)]);
        return true;
      };
      const [added] = await Promise.all([replaceFile(), done]);
      return added;
    },
    remove: async (directory, name) => (await getDatabase()).delete(directory, name),
    askToPersist: () => void navigator.storage?.persist(),
  };
}
