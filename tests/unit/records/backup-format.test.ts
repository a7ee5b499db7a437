import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { readBackup, writeBackup, type BackupDirectory } from '../../../src/formats/records/backup';
import { Refusal } from '../../../src/pattern/refusal';
import { createIncomingFile } from '../../support/test-device';
import { createMutationArbitrary } from './arbitraries';
import { readFixtureBytes } from './fixtures';

interface ArchivedFile<Contents = Uint8Array> {
  directory: BackupDirectory;
  name: string;
  bytes: Contents;
}

const FIXTURE = readFixtureBytes('v1/library.beadbackup');
const TITLE_LINE = 'Pixel Bead Pattern Maker backup 1';

async function packFiles(files: ArchivedFile[]): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const entries = files.map((file) => ({ ...file, read: async () => file.bytes }));
  await writeBackup(entries, (chunk) => chunks.push(chunk));
  return Uint8Array.from(Buffer.concat(chunks));
}

async function unpackFiles(backup: Uint8Array): Promise<ArchivedFile<Uint8Array | null>[]> {
  const entries = await readBackup(createIncomingFile('backup', backup));
  return Promise.all(
    entries.map(async ({ directory, name, read }) => ({ directory, name, bytes: await read() })),
  );
}

function encodeLines(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.map((line) => `${line.padEnd(127)}\n`).join(''));
}

test('any files round-trip', async () => {
  const file = fc.record({
    directory: fc.constantFrom('templates', 'palettes', 'pictures'),
    name: fc.stringMatching(/^[a-z0-9-]{1,64}(\.\d{1,9}\.json)?$/, { size: 'max' }),
    bytes: fc.uint8Array({ maxLength: 300, size: 'max' }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(file), async (files) => {
      expect(await unpackFiles(await packFiles(files))).toEqual(files);
    }),
  );
});

test('a file with an unexpected name does not make the backup unreadable', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const backup = await packFiles([{ directory: 'templates', name: 'Fox (copy).1 2.json', bytes }]);
  expect(await unpackFiles(backup)).toMatchObject([{ directory: 'templates', bytes }]);
});

test.each([
  ['no final newline', FIXTURE.subarray(0, -1)],
  ['a trailing blank line', Uint8Array.from([...FIXTURE, 0x0a])],
])('reads a backup with %s', async (_, backup) => {
  expect(await unpackFiles(backup)).toEqual(await unpackFiles(FIXTURE));
});

describe('malformed backups', () => {
  test.each([
    ['an empty file', new Uint8Array(), 'not a backup'],
    ['another kind of file', readFixtureBytes('v1/template.json'), 'not a backup'],
    ['a higher version', encodeLines('Pixel Bead Pattern Maker backup 2'), 'newer version'],
    ['a non-numeric version', encodeLines('Pixel Bead Pattern Maker backup x', 'end'), 'damaged'],
    ['a path as a name', encodeLines(TITLE_LINE, 'pictures ../a 0 811c9dc5', 'end'), 'damaged'],
    ['an unknown directory', encodeLines(TITLE_LINE, 'sessions a 0 811c9dc5', 'end'), 'damaged'],
    ['data after the last line', encodeLines(TITLE_LINE, 'end', TITLE_LINE), 'damaged'],
  ])('rejects %s', async (_, bytes, expectedMessage) => {
    await expect(unpackFiles(bytes)).rejects.toThrow(expectedMessage);
  });

  test('rejects a backup truncated anywhere before its last line', async () => {
    for (let length = 0; length <= FIXTURE.length - 128; length++)
      await expect(unpackFiles(FIXTURE.subarray(0, length))).rejects.toThrow(Refusal);
  });

  test('never returns altered contents from a mutated backup', async () => {
    const originalFiles = await unpackFiles(FIXTURE);
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(FIXTURE), async (backup) => {
        const result = await unpackFiles(backup).catch((error: Error) => error);
        if (result instanceof Error) expect(result).toBeInstanceOf(Refusal);
        else
          result.forEach(({ bytes }, index) =>
            expect([null, originalFiles[index].bytes]).toContainEqual(bytes),
          );
      }),
      { numRuns: 500 },
    );
  });
});

describe('size limits', () => {
  test('rejects a file over 16 GB without reading it', async () => {
    const read = vi.fn();
    await expect(readBackup({ size: 16_000_000_001, read })).rejects.toThrow('over 16 GB');
    expect(read).not.toHaveBeenCalled();
  });

  test.each(['templates a.1.json 4000001', 'pictures a 200000001'])(
    'rejects the entry "%s" from its header alone',
    async (header) => {
      const read = vi.fn(createIncomingFile('backup', encodeLines(TITLE_LINE, `${header} 00000000`)).read);
      await expect(readBackup({ size: 1_000_000_000, read })).rejects.toThrow('damaged');
      expect(read.mock.calls).toEqual([
        [0, 128],
        [128, 128],
      ]);
    },
  );

  test('stops reading after 100,000 entries', async () => {
    const entryLine = encodeLines('pictures a 0 811c9dc5');
    let entryLineCount = 0;
    async function read(offset: number): Promise<Uint8Array> {
      if (offset === 0) return encodeLines(TITLE_LINE);
      entryLineCount++;
      return entryLine;
    }
    await expect(readBackup({ size: 20_000_000, read })).rejects.toThrow('damaged');
    expect(entryLineCount).toBe(100_001);
  });

  test('the writer rejects a file that the reader would reject', async () => {
    await expect(
      packFiles([{ directory: 'templates', name: 'a.1.json', bytes: new Uint8Array(4_000_001) }]),
    ).rejects.toThrow('too large');
  });
});
