import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from '../../pattern/refusal';
import { MAX_RECORD_BYTES } from './record';

// A backup is a sequence of fixed-length header lines, each followed by one stored file's bytes.
// It can be streamed one file at a time, and validated without reading the file contents.
const LINE_BYTES = 128;
const TITLE = 'Pixel Bead Pattern Maker backup';
const VERSION = 1;
const LAST_LINE = 'end';
const ENTRY_LINE = /^(templates|palettes|pictures) ([a-z0-9-]{1,64}(?:\.\d{1,9}\.json)?) (\d{1,10})$/;

const MAX_BACKUP_BYTES = 16_000_000_000;
const MAX_ENTRIES = 100_000;
const MAX_ENTRY_BYTES = { templates: MAX_RECORD_BYTES, palettes: MAX_RECORD_BYTES, pictures: 200_000_000 };

export type BackupDirectory = keyof typeof MAX_ENTRY_BYTES;

export interface BackupEntry {
  directory: BackupDirectory;
  name: string;
  read(): Promise<Uint8Array>;
}

interface ReadableFile {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

function encodeLine(text: string): Uint8Array {
  return strToU8(`${text.padEnd(LINE_BYTES - 1)}\n`);
}

export async function writeBackup(
  entries: readonly BackupEntry[],
  append: (bytes: Uint8Array) => void,
): Promise<void> {
  append(encodeLine(`${TITLE} ${VERSION}`));
  for (const entry of entries) {
    const bytes = await entry.read();
    append(encodeLine(`${entry.directory} ${entry.name} ${bytes.length}`));
    append(bytes);
  }
  append(encodeLine(LAST_LINE));
}

/** Validates the structure of `file` and returns its entries. */
export async function readBackup(file: ReadableFile): Promise<BackupEntry[]> {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('This file is over 16 GB, the limit for a backup.');
  const readLine = async (start: number): Promise<string> =>
    start + LINE_BYTES > file.size ? '' : strFromU8(await file.read(start, LINE_BYTES), true).trim();

  const title = await readLine(0);
  if (!title.startsWith(TITLE))
    throw new Refusal('This is not a backup made by this app. Choose a file that ends in .beadbackup.');
  if (Number(title.slice(TITLE.length)) > VERSION)
    throw new Refusal('This backup is from a newer version. Update the app to restore it.');

  const entries: BackupEntry[] = [];
  for (let offset = LINE_BYTES; ;) {
    const text = await readLine(offset);
    if (text === LAST_LINE) return entries;
    const [, directoryName, name, size] = ENTRY_LINE.exec(text) ?? [];
    const directory = directoryName as BackupDirectory;
    const length = Number(size);
    if (!(length <= MAX_ENTRY_BYTES[directory]) || entries.length === MAX_ENTRIES) {
      throw new Refusal(
        'This backup is damaged or was cut short, so nothing was restored. Copy it again, or make a new one.',
      );
    }
    const start = offset + LINE_BYTES;
    entries.push({ directory, name, read: () => file.read(start, length) });
    offset = start + length;
  }
}
