import { basename } from 'node:path';
import { MAX_PALETTE_FILE_BYTES, readPaletteFile } from '../../src/formats/palette/read-palette-file';
import type { PaletteDraft } from '../../src/pattern/palette';
import { readFileWithin } from './files';

export function readPalette(path: string): PaletteDraft {
  return readPaletteFile(readFileWithin(path, MAX_PALETTE_FILE_BYTES), basename(path));
}
