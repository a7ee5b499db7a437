import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';
import type { FileStore } from '../../../src/device/device';
import { createPhoneFileStore } from '../../../src/device/phone/file-store';
import { recordFormat } from '../../../src/formats/records/record';
import { RecordRepository } from '../../../src/state/storage/record-repository';
import { createMemoryFileStore } from '../../support/memory-storage';
import { createFakeDisk, createFakeFileSystem } from './fake-expo-file-system';
import { injectFaultAtEachStep } from './fault-injector';

interface Note {
  text: string;
}

const noteRecord = recordFormat<Note>('note', 1, v.object({ text: v.string() }), (note) => note);

function createRepository(files: FileStore): RecordRepository<Note> {
  return new RecordRepository(files, 'templates', noteRecord);
}

describe('with two revisions left by an interrupted save', () => {
  // Revision 10 sorts before revision 9 as text.
  async function addRevisions(files: FileStore): Promise<void> {
    await files.add('templates', 'a.9.json', noteRecord.write({ text: 'old' }));
    await files.add('templates', 'a.10.json', noteRecord.write({ text: 'new' }));
  }

  test('listing removes the older revision', async () => {
    const files = createMemoryFileStore();
    await addRevisions(files);
    await createRepository(files).listRecords((file) => ({ file }));
    expect(await files.list('templates')).toEqual(['a.10.json']);
  });

  test('a crash at any step of a deletion never reverts to the older revision', () =>
    injectFaultAtEachStep('crash', async (injector) => {
      const disk = createFakeDisk('iOS');
      const files = createPhoneFileStore(createFakeFileSystem(disk, injector.beforeSystemCall));
      await addRevisions(files);
      injector.enable();
      await Promise.allSettled([createRepository(files).removeRecord('a.10.json')]);

      const latest = await createRepository(createPhoneFileStore(createFakeFileSystem(disk))).readLatest('a');
      expect(['new', 'missing']).toContain(latest.status === 'ok' ? latest.value.text : latest.status);
    }));
});

test('a record that another tab replaces during a listing is not reported as damaged', async () => {
  const files = createMemoryFileStore();
  const oldFile = await createRepository(files).add({ text: 'old' }, 'a');
  const { readText } = files;
  vi.spyOn(files, 'readText').mockImplementationOnce(async (...args) => {
    await createRepository(files).replace(oldFile, { text: 'new' });
    return readText(...args);
  });
  expect(await createRepository(files).listRecords((file) => ({ file }))).toEqual({
    items: [{ file: 'a.2.json' }],
    unreadable: [],
  });
});
