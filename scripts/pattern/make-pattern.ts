import { extname } from 'node:path';
import type { Palette } from '../../src/pattern/palette';
import { tidyName, type Pattern } from '../../src/pattern/pattern';
import { readFileStart } from '../node/files';
import type { Request, Say } from './request';

const SIGNATURE_BYTES = 64;

function isLmi(path: string): boolean {
  const start = new TextDecoder().decode(readFileStart(path, SIGNATURE_BYTES));
  return /^\s*LMI\s/i.test(start) || extname(path).toLowerCase() === '.lmi';
}

/** Each kind of input is loaded on demand, so that an LMI file does not wait for the engine and its decoder. */
export async function makePattern(
  path: string,
  request: Request,
  palette: Palette,
  say: Say,
): Promise<Pattern> {
  const loadPattern = isLmi(path)
    ? (await import('./from-lmi')).fromLmi
    : (await import('./from-picture')).fromPicture;
  const pattern = await loadPattern(path, request, palette, say);
  return { ...pattern, name: tidyName(request.title ?? '', pattern.name) };
}
