// Models the parts of expo-file-system 57 that the phone adapter uses, following its native sources:
// FileSystemPath, FileSystemFile and FileSystemDirectory (.swift and .kt).
import { posix } from 'node:path';
import type { FileSystem } from '../../../src/device/phone/file-store';

export const PLATFORMS = ['iOS', 'Android 7', 'Android 8+'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The state that survives an app restart. Keys are absolute paths. */
export interface FakeDisk {
  platform: Platform;
  files: Map<string, Uint8Array>;
  directories: Set<string>;
  capacityBytes: number;
}

/** Called before each system call. It throws to make that call fail. */
export type SystemCallHook = (description: string) => void;

type PathPart = string | { path: string };

const DOCUMENT_DIRECTORY = '/documents';

export function createFakeDisk(platform: Platform): FakeDisk {
  return { platform, files: new Map(), directories: new Set([DOCUMENT_DIRECTORY]), capacityBytes: Infinity };
}

export function getUsedBytes(disk: FakeDisk): number {
  return [...disk.files.values()].reduce((total, bytes) => total + bytes.length, 0);
}

export function createFakeFileSystem(
  disk: FakeDisk,
  beforeSystemCall: SystemCallHook = () => undefined,
): FileSystem {
  function readFile(path: string): Uint8Array {
    beforeSystemCall(`read ${path}`);
    const bytes = disk.files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  /** Truncates, then writes in two halves, so that a failure can leave an empty or partial file. */
  function writeFile(path: string, bytes: Uint8Array, ignoresShortWrite: boolean): void {
    if (!disk.directories.has(posix.dirname(path))) throw new Error(`ENOENT: ${path}`);
    const availableBytes = disk.capacityBytes - getUsedBytes(disk) + (disk.files.get(path)?.length ?? 0);
    for (const length of [0, Math.floor(bytes.length / 2), bytes.length]) {
      beforeSystemCall(`write ${length} bytes to ${path}`);
      disk.files.set(path, bytes.slice(0, Math.min(length, availableBytes)));
    }
    if (bytes.length > availableBytes && !(ignoresShortWrite && availableBytes > 0))
      throw new Error('write failed: ENOSPC (No space left on device)');
  }

  function deleteFile(path: string): void {
    beforeSystemCall(`delete ${path}`);
    if (!disk.files.delete(path)) throw new Error(`ENOENT: ${path}`);
  }

  function copyAndDeleteFile(source: string, destination: string): void {
    writeFile(destination, readFile(source), false);
    try {
      deleteFile(source);
    } catch {
      // FileSystemPath.kt ignores the result of `javaFile.delete()`.
    }
  }

  function moveFile(source: string, destination: string): void {
    disk.files.set(destination, readFile(source));
    disk.files.delete(source);
  }

  class Entry {
    path: string;

    constructor(...parts: PathPart[]) {
      this.path = posix.join(...parts.map((part) => (typeof part === 'string' ? part : part.path)));
    }

    get name(): string {
      return posix.basename(this.path);
    }
  }

  class File extends Entry {
    get exists(): boolean {
      return disk.files.has(this.path);
    }

    get size(): number {
      return disk.files.get(this.path)?.length ?? 0;
    }

    async bytes(): Promise<Uint8Array> {
      return readFile(this.path);
    }

    async text(): Promise<string> {
      return new TextDecoder('utf-8', { fatal: disk.platform === 'iOS' }).decode(readFile(this.path));
    }

    write(contents: string | Uint8Array): void {
      if (typeof contents === 'string') writeFile(this.path, new TextEncoder().encode(contents), false);
      else writeFile(this.path, contents, disk.platform !== 'iOS');
    }

    rename(name: string): void {
      const destination = posix.join(posix.dirname(this.path), name);
      if (disk.files.has(destination)) throw new Error(`EEXIST: ${destination}`);
      if (disk.platform === 'Android 7') copyAndDeleteFile(this.path, destination);
      else moveFile(this.path, destination);
      this.path = destination;
    }

    delete(): void {
      deleteFile(this.path);
    }
  }

  class Directory extends Entry {
    get exists(): boolean {
      return disk.directories.has(this.path);
    }

    create({ intermediates = false, idempotent = false } = {}): void {
      if (this.exists && idempotent) return;
      if (this.exists) throw new Error(`EEXIST: ${this.path}`);
      const parent = new Directory(posix.dirname(this.path));
      if (!parent.exists && !intermediates) throw new Error(`ENOENT: ${parent.path}`);
      parent.create({ intermediates, idempotent: true });
      beforeSystemCall(`mkdir ${this.path}`);
      disk.directories.add(this.path);
    }

    list(): File[] {
      beforeSystemCall(`list ${this.path}`);
      if (!this.exists) throw new Error(`ENOENT: ${this.path}`);
      const paths = [...disk.files.keys()].filter((path) => posix.dirname(path) === this.path);
      return paths.map((path) => new File(path));
    }
  }

  // The cast is needed because the fake omits the members that the adapter does not use.
  return { File, Directory, Paths: { document: new Directory(DOCUMENT_DIRECTORY) } } as unknown as FileSystem;
}
