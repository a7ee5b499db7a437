import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { STORAGE_DIRECTORIES, type FileStore } from '../../../src/device/device';
import { getErrorMessage } from '../../../src/state/activity/task';

/** Opens a connection to one storage. Each call stands for a new tab or app process. */
export type OpenStore = () => Promise<FileStore>;

const CAPACITY_BYTES = 500_000;

/** Defines the tests that every `FileStore` must pass. `createStorage` creates empty storage. */
export function testFileStoreContract(createStorage: () => Promise<OpenStore>): void {
  async function openEmptyStore(): Promise<FileStore> {
    const openStore = await createStorage();
    return openStore();
  }

  test('starts with empty directories', async () => {
    const files = await openEmptyStore();
    for (const directory of STORAGE_DIRECTORIES) expect(await files.list(directory)).toEqual([]);
  });

  test('reads text and its UTF-8 bytes interchangeably', async () => {
    const files = await openEmptyStore();
    const text = 'Fox 狐 🦊\r\n';
    await files.add('templates', 'text', text);
    await files.add('templates', 'bytes', new TextEncoder().encode(text));
    expect(await files.readBytes('templates', 'text')).toEqual(new TextEncoder().encode(text));
    expect(await files.readText('templates', 'bytes')).toBe(text);
  });

  test('keeps every byte value for a later connection', async () => {
    const openStore = await createStorage();
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    expect(await (await openStore()).add('pictures', 'a', bytes)).toBe(true);
    expect(await (await openStore()).readBytes('pictures', 'a')).toEqual(bytes);
  });

  test('rejects reading a missing file', async () => {
    const files = await openEmptyStore();
    await expect(files.readText('templates', 'a')).rejects.toThrow();
    await expect(files.readBytes('templates', 'a')).rejects.toThrow();
  });

  test('removes the replaced file', async () => {
    const files = await openEmptyStore();
    await files.add('templates', 'a.1', 'old');
    expect(await files.add('templates', 'a.2', 'new', 'a.1')).toBe(true);
    expect(await files.list('templates')).toEqual(['a.2']);
  });

  test('changes nothing if the name is taken', async () => {
    const files = await openEmptyStore();
    await files.add('templates', 'a.1', 'first');
    await files.add('templates', 'a.2', 'second');
    expect(await files.add('templates', 'a.2', 'new', 'a.1')).toBe(false);
    expect(await files.readText('templates', 'a.1')).toBe('first');
    expect(await files.readText('templates', 'a.2')).toBe('second');
  });

  test('changes nothing if the file to replace is missing', async () => {
    const files = await openEmptyStore();
    expect(await files.add('templates', 'a.2', 'new', 'a.1')).toBe(false);
    expect(await files.list('templates')).toEqual([]);
  });

  test('lets exactly one of two concurrent replacements succeed', async () => {
    const openStore = await createStorage();
    const stores = [await openStore(), await openStore()];
    await stores[0].add('templates', 'a.1', 'old');
    const results = await Promise.all(
      stores.map((files, index) => files.add('templates', 'a.2', `writer ${index}`, 'a.1')),
    );
    expect([...results].sort()).toEqual([false, true]);
    expect(await stores[0].readText('templates', 'a.2')).toBe(`writer ${results.indexOf(true)}`);
  });

  test('removes a file from its own directory only', async () => {
    const files = await openEmptyStore();
    await files.add('templates', 'a', 'template');
    await files.add('palettes', 'a', 'palette');
    await files.remove('templates', 'a');
    expect([await files.list('templates'), await files.list('palettes')]).toEqual([[], ['a']]);
  });

  test('ignores the removal of a missing file', async () => {
    const files = await openEmptyStore();
    await expect(files.remove('templates', 'a')).resolves.toBeUndefined();
  });
}

/** Defines the tests for a `FileStore` whose storage can be limited to `capacityBytes`. */
export function testFullStorageContract(createStore: (capacityBytes: number) => Promise<FileStore>): void {
  // Hash output, because Chromium compresses large values.
  const oversizedBytes = Uint8Array.from(
    createHash('shake128', { outputLength: 2 * CAPACITY_BYTES }).digest(),
  );

  test('keeps only the old file when its replacement does not fit', async () => {
    const files = await createStore(CAPACITY_BYTES);
    await files.add('templates', 'a.1', 'old');
    await expect(files.add('templates', 'a.2', oversizedBytes, 'a.1')).rejects.toThrow();
    expect(await files.list('templates')).toEqual(['a.1']);
    expect(await files.readText('templates', 'a.1')).toBe('old');
  });

  test('rejects with an error that the app reports as full storage', async () => {
    const files = await createStore(CAPACITY_BYTES);
    expect(await files.add('pictures', 'a', oversizedBytes).catch(getErrorMessage)).toBe(
      'Storage is full. Free some space and try again.',
    );
  });
}
