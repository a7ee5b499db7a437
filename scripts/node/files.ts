import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import { checkFileSize } from '../../src/formats/text';
import { Refusal } from '../../src/pattern/refusal';

/** npm runs a script in the project's root, and records in INIT_CWD where the user was. */
export function userPath(typed: string): string {
  return resolve(process.env.INIT_CWD ?? '', typed);
}

/** Turns the system's refusal into one for the user, such as "Couldn't read this file: permission denied." */
export function withFileErrors<Result>(failure: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const reason = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0)?.[1];
    throw reason ? new Refusal(`${failure}: ${reason}.`) : error;
  }
}

function readRegularFile(path: string, read: (size: number) => Uint8Array): Uint8Array {
  return withFileErrors("Couldn't read this file", () => {
    const stats = statSync(path);
    if (!stats.isFile())
      throw new Refusal(stats.isDirectory() ? 'This is a folder.' : 'This is not a regular file.');
    return read(stats.size);
  });
}

export function readFileWithin(path: string, maxBytes: number): Uint8Array {
  return readRegularFile(path, (size) => {
    checkFileSize(size, maxBytes);
    return readFileSync(path);
  });
}

export function readFileStart(path: string, length: number): Uint8Array {
  return readRegularFile(path, () => {
    const bytes = new Uint8Array(length);
    const file = openSync(path, 'r');
    try {
      return bytes.subarray(0, readSync(file, bytes));
    } finally {
      closeSync(file);
    }
  });
}
