import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from '../../pattern/refusal';
import { MAX_RECORD_BYTES } from './record';

// A backup is a sequence of fixed-length header lines, each followed by one stored file's bytes.
// It can be streamed one file at a time, and its structure validated without reading the file contents.
const LINE_BYTES = 128;
const TITLE = 'Pixel Bead Pattern Maker backup';
const VERSION = 1;
const LAST_LINE = 'end';
const ENTRY_LINE = /^(templates|palettes|pictures) (\S+) (\d{1,10}) ([0-9a-f]{8})$/;
const ENTRY_NAME = /^[a-z0-9-]{1,64}(\.\d{1,9}\.json)?$/;

const MAX_BACKUP_BYTES = 16_000_000_000;
const MAX_ENTRIES = 100_000;
const MAX_ENTRY_BYTES = { templates: MAX_RECORD_BYTES, palettes: MAX_RECORD_BYTES, pictures: 200_000_000 };

const DAMAGED_MESSAGE =
  'This backup is damaged or was cut short, so nothing was restored. Copy it again, or make a new one.';

export type BackupDirectory = keyof typeof MAX_ENTRY_BYTES;

export interface BackupEntry<Contents = Uint8Array> {
  directory: BackupDirectory;
  name: string;
  read(): Promise<Contents>;
}

/** `read` resolves to null if the contents do not match their checksum. */
export type ParsedBackupEntry = BackupEntry<Uint8Array | null>;

interface ReadableFile {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

/** 32-bit FNV-1a, as eight hex digits. */
function computeChecksum(bytes: Uint8Array): string {
  let hash = 0x811c9dc5;
  for (let index = 0, length = bytes.length; index < length; index++)
    hash = Math.imul(hash ^ bytes[index], 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

function encodeLine(text: string): Uint8Array {
  return strToU8(`${text.padEnd(LINE_BYTES - 1)}\n`);
}

/** Replaces a `name` that `readBackup` would reject, such as one changed by a file sync tool. */
function toEntryName(name: string): string {
  return ENTRY_NAME.test(name) ? name : `renamed-${computeChecksum(strToU8(name))}.1.json`;
}

/** Throws rather than write a backup that exceeds the limits of `readBackup`. */
export async function writeBackup(
  entries: readonly BackupEntry[],
  append: (bytes: Uint8Array) => void,
): Promise<void> {
  if (entries.length > MAX_ENTRIES) throw new Refusal('A backup can hold up to 100,000 files.');
  append(encodeLine(`${TITLE} ${VERSION}`));
  let totalBytes = 2 * LINE_BYTES;
  for (const { directory, name, read } of entries) {
    const bytes = await read();
    totalBytes += LINE_BYTES + bytes.length;
    if (bytes.length > MAX_ENTRY_BYTES[directory])
      throw new Refusal(`One of your ${directory} (${name}) is too large for a backup.`);
    if (totalBytes > MAX_BACKUP_BYTES) throw new Refusal('A backup can hold up to 16 GB.');
    append(encodeLine(`${directory} ${toEntryName(name)} ${bytes.length} ${computeChecksum(bytes)}`));
    append(bytes);
  }
  append(encodeLine(LAST_LINE));
}

/** Returns an empty string if the line at `offset` is incomplete. */
async function readLine(file: ReadableFile, offset: number): Promise<string> {
  if (offset + LINE_BYTES > file.size) return '';
  return strFromU8(await file.read(offset, LINE_BYTES), true).trimEnd();
}

/** Ignores changes to the trailing whitespace, which affect no entry. */
async function isLastLine(file: ReadableFile, offset: number): Promise<boolean> {
  const remainingBytes = file.size - offset;
  if (remainingBytes <= 0 || remainingBytes >= 2 * LINE_BYTES) return false;
  return strFromU8(await file.read(offset, remainingBytes), true).trimEnd() === LAST_LINE;
}

function validateTitle(title: string): void {
  if (title === `${TITLE} ${VERSION}`) return;
  if (!title.includes(TITLE))
    throw new Refusal('This is not a backup made by this app. Choose a file that ends in .beadbackup.');
  if (Number(title.slice(TITLE.length)) > VERSION)
    throw new Refusal('This backup is from a newer version. Update the app to restore it.');
  throw new Refusal(DAMAGED_MESSAGE);
}

/** Validates the structure of `file` and returns its entries. */
export async function readBackup(file: ReadableFile): Promise<ParsedBackupEntry[]> {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('This file is over 16 GB, the limit for a backup.');
  validateTitle(await readLine(file, 0));

  const entries: ParsedBackupEntry[] = [];
  let offset = LINE_BYTES;
  while (!(await isLastLine(file, offset))) {
    const match = ENTRY_LINE.exec(await readLine(file, offset));
    if (!match) throw new Refusal(DAMAGED_MESSAGE);
    const [, directoryText, name, lengthText, checksum] = match;
    const directory = directoryText as BackupDirectory;
    const length = Number(lengthText);
    if (!ENTRY_NAME.test(name) || length > MAX_ENTRY_BYTES[directory] || entries.length === MAX_ENTRIES)
      throw new Refusal(DAMAGED_MESSAGE);

    const contentsOffset = offset + LINE_BYTES;
    entries.push({
      directory,
      name,
      async read() {
        const bytes = await file.read(contentsOffset, length);
        return computeChecksum(bytes) === checksum ? bytes : null;
      },
    });
    offset = contentsOffset + length;
  }
  return entries;
}
