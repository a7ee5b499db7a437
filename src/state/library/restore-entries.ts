import { strFromU8 } from 'fflate';
import type { BackupDirectory, ParsedBackupEntry } from '../../formats/records/backup';
import { paletteRecord, type StoredPalette } from '../../formats/records/palette-record';
import type { RecordFormat } from '../../formats/records/record';
import { templateRecord } from '../../formats/records/template-record';
import { unusedName, withSuffix } from '../../pattern/pattern';
import { stockFor } from '../../pattern/stock';
import type { Template } from '../../pattern/template';
import type { TaskContext } from '../activity/task';
import { selectPalettes, selectUserPalettes } from '../palettes/selectors';
import { loadPalettes } from '../palettes/storage';
import type { State } from '../root';
import { createRecordId, getRecordId } from '../storage/record-repository';
import { BACKUP_DIRECTORIES } from './backup-entries';

export interface RestoreResult {
  addedCounts: Record<BackupDirectory, number>;
  /** Entries skipped because of a checksum mismatch. */
  corruptCount: number;
}

interface BackupFile {
  directory: BackupDirectory;
  name: string;
  bytes: Uint8Array;
}

interface RestorePolicy<Value> {
  format: RecordFormat<Value>;
  resolveConflicts(value: Value, hasIdConflict: boolean, state: State): Value;
  /** Blank values for the fields that `resolveConflicts` may change, which comparisons ignore. */
  ignoredFields: Partial<Value>;
}

const TEMPLATE_POLICY: RestorePolicy<Template> = {
  format: templateRecord,
  resolveConflicts: (template, hasIdConflict) =>
    hasIdConflict ? { ...template, name: withSuffix(template.name, 'restored') } : template,
  ignoredFields: { name: '' },
};

const PALETTE_POLICY: RestorePolicy<StoredPalette> = {
  format: paletteRecord,
  resolveConflicts: (palette, _, state) => ({
    ...palette,
    name: unusedName(palette.name, selectPalettes(state)),
    // An existing copy of the built-in palette remains its stock.
    sourceId: stockFor(palette.sourceId, selectUserPalettes(state)) ? null : palette.sourceId,
  }),
  ignoredFields: { name: '', sourceId: null },
};

/** A record whose id is taken is restored as `<base id>--<new id>`, so that a later restore finds it. */
const COPY_ID_SEPARATOR = '--';
const MAX_BASE_ID_LENGTH = 40;

function getBaseId(file: string): string {
  return getRecordId(file).split(COPY_ID_SEPARATOR)[0].slice(0, MAX_BASE_ID_LENGTH);
}

function groupByBaseId(files: readonly string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const file of files) groups.set(getBaseId(file), [...(groups.get(getBaseId(file)) ?? []), file]);
  return groups;
}

function normalizeRecord<Value>({ format, ignoredFields }: RestorePolicy<Value>, text: string): string {
  const reading = format.read(text);
  return reading.status === 'ok' ? format.write({ ...reading.value, ...ignoredFields }) : text;
}

/** Adds the record unless one of `relatedFiles` equals it. An unreadable record is added unchanged. */
async function restoreRecord<Value>(
  { getState, services }: TaskContext,
  policy: RestorePolicy<Value>,
  { directory, name, bytes }: BackupFile,
  relatedFiles: readonly string[],
): Promise<boolean> {
  const { files } = services.device;
  const text = strFromU8(bytes);
  for (const file of relatedFiles) {
    // A stored file that cannot be read must not prevent restoring a good copy.
    const storedText = await files.readBytes(directory, file).then(strFromU8, () => null);
    if (storedText === text) return false;
    if (storedText !== null && normalizeRecord(policy, storedText) === normalizeRecord(policy, text))
      return false;
  }

  const hasIdConflict = relatedFiles.some((file) => getRecordId(file) === getRecordId(name));
  const targetName = hasIdConflict
    ? `${getBaseId(name)}${COPY_ID_SEPARATOR}${createRecordId()}.1.json`
    : name;
  const reading = policy.format.read(text);
  if (reading.status !== 'ok') return files.add(directory, targetName, bytes);
  const value = policy.resolveConflicts(reading.value, hasIdConflict, getState());
  return files.add(directory, targetName, policy.format.write(value));
}

/** `relatedFiles` are the stored files with the same base id. Resolves to whether `file` was added. */
async function restoreFile(
  context: TaskContext,
  file: BackupFile,
  relatedFiles: readonly string[],
): Promise<boolean> {
  switch (file.directory) {
    case 'templates':
      return restoreRecord(context, TEMPLATE_POLICY, file, relatedFiles);
    case 'palettes': {
      const isAdded = await restoreRecord(context, PALETTE_POLICY, file, relatedFiles);
      // The next palette's name must not conflict with this one's.
      if (isAdded) await context.dispatch(loadPalettes());
      return isAdded;
    }
    case 'pictures':
      return context.services.device.files.add('pictures', file.name, file.bytes);
  }
}

/** Must run in the storage queue. Only adds files. */
export async function restoreEntries(
  context: TaskContext,
  entries: readonly ParsedBackupEntry[],
): Promise<RestoreResult> {
  const { device } = context.services;
  const result: RestoreResult = { addedCounts: { templates: 0, palettes: 0, pictures: 0 }, corruptCount: 0 };
  let processedCount = 0;
  for (const directory of BACKUP_DIRECTORIES) {
    const filesByBaseId = groupByBaseId(await device.files.list(directory));
    for (const { name, read } of entries.filter((entry) => entry.directory === directory)) {
      await device.pause();
      context.reportProgress(processedCount++ / entries.length);
      const bytes = await read();
      const relatedFiles = filesByBaseId.get(getBaseId(name)) ?? [];
      if (bytes === null) result.corruptCount++;
      else if (await restoreFile(context, { directory, name, bytes }, relatedFiles))
        result.addedCounts[directory]++;
    }
  }
  return result;
}
