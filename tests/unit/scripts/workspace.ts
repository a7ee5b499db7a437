import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { onTestFinished } from 'vitest';

/** A folder that lasts for one test, in which a user runs the scripts. */
export class Workspace {
  readonly path = mkdtempSync(join(tmpdir(), 'pattern-scripts-'));

  constructor(files: Record<string, string | Uint8Array> = {}) {
    onTestFinished(() => rmSync(this.path, { recursive: true }));
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(this.path, name)), { recursive: true });
      writeFileSync(join(this.path, name), content);
    }
  }

  /** Starts the script as npm does: in the project's root, with the user's folder in INIT_CWD. */
  run(commandLine: string): SpawnSyncReturns<string> {
    const [script, ...args] = commandLine.split(' ');
    return spawnSync(process.execPath, ['--import', 'tsx', `scripts/${script}.ts`, ...args], {
      env: { ...process.env, INIT_CWD: this.path },
      encoding: 'utf8',
    });
  }

  bytes(name: string): Buffer {
    return readFileSync(join(this.path, name));
  }

  text(name: string): string {
    return this.bytes(name).toString();
  }

  list(folder: string): string[] {
    return readdirSync(join(this.path, folder)).sort();
  }
}

export function drawn(width: number, height: number, rgbaAt: (x: number, y: number) => number[]): Sharp {
  const pixels = Array.from({ length: width * height }, (_, at) =>
    rgbaAt(at % width, Math.floor(at / width)),
  );
  return sharp(Buffer.from(pixels.flat()), { raw: { width, height, channels: 4 } });
}
