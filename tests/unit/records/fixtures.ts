import { readFileSync } from 'node:fs';

export function readFixtureBytes(path: string): Uint8Array {
  return Uint8Array.from(readFileSync(`tests/fixtures/${path}`));
}

export function readFixtureText(path: string): string {
  return new TextDecoder().decode(readFixtureBytes(path));
}
