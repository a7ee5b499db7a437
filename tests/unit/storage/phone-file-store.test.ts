import { describe, expect, test } from 'vitest';
import type { FileStore } from '../../../src/device/device';
import { createPhoneFileStore } from '../../../src/device/phone/file-store';
import {
  createFakeDisk,
  createFakeFileSystem,
  PLATFORMS,
  type FakeDisk,
  type SystemCallHook,
} from './fake-expo-file-system';
import { FAULT_KINDS, injectFaultAtEachStep, type FaultInjector } from './fault-injector';
import { testFileStoreContract, testFullStorageContract } from './file-store-contract';

function openStore(disk: FakeDisk, beforeSystemCall?: SystemCallHook): FileStore {
  return createPhoneFileStore(createFakeFileSystem(disk, beforeSystemCall));
}

async function readTemplateFiles(files: FileStore): Promise<Record<string, string>> {
  const textByName: Record<string, string> = {};
  for (const name of await files.list('templates'))
    textByName[name] = await files.readText('templates', name);
  return textByName;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  testFileStoreContract(async () => {
    const disk = createFakeDisk(platform);
    return async () => openStore(disk);
  });

  testFullStorageContract(async (capacityBytes) => openStore({ ...createFakeDisk(platform), capacityBytes }));

  test('stores files in a hidden subdirectory of the documents directory', async () => {
    const disk = createFakeDisk(platform);
    await openStore(disk).add('templates', 'a.1.json', 'text');
    expect([...disk.files.keys()]).toEqual(['/documents/.library/templates/a.1.json']);
  });

  describe.each(FAULT_KINDS)('a %s at any step of a replacement', (faultKind) => {
    async function replaceFile(injector: FaultInjector): Promise<{ disk: FakeDisk; isAdded: boolean }> {
      const disk = createFakeDisk(platform);
      const files = openStore(disk, injector.beforeSystemCall);
      await files.add('templates', 'a.1', 'old');
      injector.enable();
      return { disk, isAdded: await files.add('templates', 'a.2', 'new', 'a.1').catch(() => false) };
    }

    test('leaves the whole new file if `add` resolved, and otherwise only the old file', () =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const { disk, isAdded } = await replaceFile(injector);
        const textByName = await readTemplateFiles(openStore(disk));
        if (isAdded) expect(textByName).toMatchObject({ 'a.2': 'new' });
        else expect(textByName).toEqual({ 'a.1': 'old' });
      }));

    test('leaves no unlisted file after the next listing', () =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const { disk } = await replaceFile(injector);
        const names = await openStore(disk).list('templates');
        expect(disk.files.size).toBe(names.length);
      }));

    test('allows a retry', () =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const files = openStore((await replaceFile(injector)).disk);
        await files.add('templates', 'a.2', 'new', 'a.1');
        expect(await readTemplateFiles(files)).toMatchObject({ 'a.2': 'new' });
      }));
  });
});
