import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from '../../pattern/refusal';
import { MAX_RECORD_BYTES } from './record';

// Lines of a fixed length, each followed by a stored file's own bytes. A library larger than a phone's
// memory can then be written and read a file at a time, and checked without reading the files at all.
const LINE_BYTES = 128;
const TITLE = 'Pixel Bead Pattern Maker backup';
const VERSION = 1;
const LAST_LINE = 'end';
const ENTRY_LINE = /^(templates|palettes|pictures) ([a-z0-9-]{1,64}(?:\.\d{1,9}\.json)?) (\d{1,10})$/;

const MAX_BACKUP_BYTES = 16_000_000_000;
const MAX_ENTRIES = 100_000;
const MAX_ENTRY_BYTES = { templates: MAX_RECORD_BYTES, palettes: MAX_RECORD_BYTES, pictures: 200_000_000 };

export type BackupFolder = keyof typeof MAX_ENTRY_BYTES;

export interface BackupEntry {
  folder: BackupFolder;
  name: string;
  read(): Promise<Uint8Array>;
}

interface ReadableFile {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

function line(text: string): Uint8Array {
  return strToU8(`${text.padEnd(LINE_BYTES - 1)}\n`);
}

export async function writeBackup(
  entries: readonly BackupEntry[],
  append: (bytes: Uint8Array) => void,
): Promise<void> {
  append(line(`${TITLE} ${VERSION}`));
  for (const entry of entries) {
    const bytes = await entry.read();
    append(line(`${entry.folder} ${entry.name} ${bytes.length}`));
    append(bytes);
  }
  append(line(LAST_LINE));
}

/** Lists a backup's files, having checked that it is whole. */
export async function readBackup(file: ReadableFile): Promise<BackupEntry[]> {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('This file is over 16 GB, the limit for a backup.');
  const lineAt = async (start: number): Promise<string> =>
    start + LINE_BYTES > file.size ? '' : strFromU8(await file.read(start, LINE_BYTES), true).trim();

  const title = await lineAt(0);
  if (!title.startsWith(TITLE))
    throw new Refusal('This is not a backup made by this app. Choose a file that ends in .beadbackup.');
  if (Number(title.slice(TITLE.length)) > VERSION)
    throw new Refusal('This backup is from a newer version. Update the app to restore it.');

  const entries: BackupEntry[] = [];
  for (let next = LINE_BYTES; ;) {
    const text = await lineAt(next);
    if (text === LAST_LINE) return entries;
    const [, folderName, name, size] = ENTRY_LINE.exec(text) ?? [];
    const folder = folderName as BackupFolder;
    const length = Number(size);
    if (!(length <= MAX_ENTRY_BYTES[folder]) || entries.length === MAX_ENTRIES) {
      throw new Refusal(
        'This backup is damaged or was cut short, so nothing was restored. Copy it again, or make a new one.',
      );
    }
    const start = next + LINE_BYTES;
    entries.push({ folder, name, read: () => file.read(start, length) });
    next = start + length;
  }
}
