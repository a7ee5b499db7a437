import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { withFileErrors } from '../node/files';
import type { Say } from './request';

/** Sees through links, and through file systems that ignore case. */
function identityOf(path: string): string | null {
  if (!existsSync(path)) return null;
  const { dev, ino } = statSync(path, { bigint: true });
  return `${dev}:${ino}`;
}

/** Replaces what earlier runs wrote, but never a file that this run reads or has written. */
export class OutputFolder {
  private readonly inUse: Set<string | null>;

  constructor(
    private readonly path: string,
    inputs: readonly string[],
  ) {
    this.inUse = new Set(inputs.map(identityOf).filter(Boolean));
  }

  /** Returns the path written to. */
  write(input: string, extension: string, bytes: Uint8Array, say: Say): string {
    const { name } = parse(input);
    const wanted = join(this.path, `${name}.${extension}`);
    return withFileErrors(`Couldn't write to ${this.path}`, () => {
      if (identityOf(wanted) === identityOf(input) && readFileSync(input).equals(bytes)) return wanted;
      let path = wanted;
      for (let copy = 2; this.inUse.has(identityOf(path)); copy++) {
        path = join(this.path, `${name}-${copy}.${extension}`);
      }
      mkdirSync(this.path, { recursive: true });
      writeFileSync(path, bytes);
      this.inUse.add(identityOf(path));
      if (path !== wanted)
        say(`This run already uses ${basename(wanted)}, so the result is ${basename(path)}.`);
      return path;
    });
  }
}
