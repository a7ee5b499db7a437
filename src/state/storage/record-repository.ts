import type { FileStore, StorageDirectory } from '../../device/device';
import type { Reading, RecordFormat, Unreadable } from '../../formats/records/record';

export interface UnreadableRecord {
  directory: StorageDirectory;
  file: string;
  reason: Unreadable;
}

export interface RecordListing<Item> {
  items: Item[];
  unreadable: UnreadableRecord[];
}

export type LatestRevision<Value> =
  { status: 'ok'; file: string; value: Value } | { status: Unreadable | 'missing' };

export function createRecordId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

export function getRecordId(file: string): string {
  return file.split('.')[0];
}

function getRevision(file: string): number {
  return Number(file.split('.')[1]) || 0;
}

/** Records of one kind, each in a file named `<id>.<revision>.json`. */
export class RecordRepository<Value> {
  constructor(
    private readonly files: FileStore,
    private readonly directory: StorageDirectory,
    readonly format: RecordFormat<Value>,
  ) {}

  async read(file: string): Promise<Reading<Value>> {
    return this.format.read(await this.files.readText(this.directory, file).catch(() => ''));
  }

  /** Returns the newest readable revision of record `id`, which is the one that `listRecords` lists. */
  async readLatest(id: string): Promise<LatestRevision<Value>> {
    let status: Unreadable | undefined;
    for (const file of (await this.listRevisions(id)).reverse()) {
      const reading = await this.read(file);
      if (reading.status === 'ok') return { ...reading, file };
      status ??= reading.status;
    }
    return { status: status ?? 'missing' };
  }

  async add(value: Value, id = createRecordId()): Promise<string> {
    const file = `${id}.1.json`;
    return (await this.files.add(this.directory, file, this.format.write(value))) ? file : this.add(value);
  }

  /** Null when `file` is no longer the newest revision, as after a save in another tab. */
  async replace(file: string, value: Value): Promise<string | null> {
    const next = `${getRecordId(file)}.${getRevision(file) + 1}.json`;
    return (await this.files.add(this.directory, next, this.format.write(value), file)) ? next : null;
  }

  removeFile(file: string): Promise<void> {
    return this.files.remove(this.directory, file);
  }

  /**
   * Removes the record that `listedFile` is a revision of, keeping any later revision that is unreadable.
   * The oldest revision is removed first, so that an interrupted removal cannot revert the record to it.
   */
  async removeRecord(listedFile: string): Promise<void> {
    const id = getRecordId(listedFile);
    const latest = await this.readLatest(id);
    const lastRevision = Math.max(
      getRevision(listedFile),
      latest.status === 'ok' ? getRevision(latest.file) : 0,
    );
    for (const file of await this.listRevisions(id)) {
      if (getRevision(file) <= lastRevision) await this.removeFile(file);
    }
  }

  /** Maps every record with `describe`, reading only files that are not in `known`. */
  async listRecords<Item extends { file: string }>(
    describe: (file: string, value: Value) => Item,
    known: readonly Item[] = [],
  ): Promise<RecordListing<Item>> {
    const knownByFile = new Map(known.map((item) => [item.file, item]));
    const items: Item[] = [];
    const unreadable: UnreadableRecord[] = [];
    for (const file of await this.files.list(this.directory)) {
      const item = knownByFile.get(file);
      if (item) {
        items.push(item);
        continue;
      }
      const reading = await this.read(file);
      if (reading.status === 'ok') items.push(describe(file, reading.value));
      else unreadable.push({ directory: this.directory, file, reason: reading.status });
    }
    // A file replaced by another tab during the listing is not damaged, so the listing is retried.
    const currentFiles = unreadable.length > 0 ? await this.files.list(this.directory) : [];
    if (unreadable.some(({ file }) => !currentFiles.includes(file))) return this.listRecords(describe, items);
    return { items: await this.removeOldRevisions(items), unreadable };
  }

  /** Oldest first. */
  private async listRevisions(id: string): Promise<string[]> {
    const files = (await this.files.list(this.directory)).filter((file) => getRecordId(file) === id);
    return files.sort((first, second) => getRevision(first) - getRevision(second));
  }

  /** An interrupted save can leave the old revision next to the new one. */
  private async removeOldRevisions<Item extends { file: string }>(items: Item[]): Promise<Item[]> {
    const newest = new Map<string, Item>();
    for (const item of items) {
      const id = getRecordId(item.file);
      const otherRevision = newest.get(id);
      const [kept, dropped] =
        otherRevision && getRevision(otherRevision.file) > getRevision(item.file)
          ? [otherRevision, item]
          : [item, otherRevision];
      newest.set(id, kept);
      if (dropped) await this.removeFile(dropped.file).catch(() => undefined);
    }
    return [...newest.values()];
  }
}
