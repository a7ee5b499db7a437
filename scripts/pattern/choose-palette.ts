import { existsSync } from 'node:fs';
import { findBuiltIn } from '../../src/pattern/built-in/palettes';
import type { Palette } from '../../src/pattern/palette';
import { Refusal } from '../../src/pattern/refusal';
import { userPath } from '../node/files';
import { inferCraft } from './choose-material';
import type { Request } from './request';
import { PALETTE_IDS } from './usage';

async function importPalette(request: Request): Promise<Palette> {
  const path = userPath(request.palette);
  if (!existsSync(path)) {
    throw new Refusal(`"${request.palette}" is neither a file nor a built-in palette: ${PALETTE_IDS}.`);
  }
  const { readPalette } = await import('../node/read-palette');
  try {
    const draft = readPalette(path);
    const craft = draft.craft ?? inferCraft(request);
    return { ...draft, craft, id: path, kind: 'user', sourceId: null, updatedAt: new Date().toISOString() };
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(`${request.palette}:\n${error.message}`) : error;
  }
}

export async function choosePalette(request: Request): Promise<Palette> {
  const palette = findBuiltIn(request.palette) ?? (await importPalette(request));
  if (request.options.withinStock && palette.colors.every(({ quantity }) => quantity === undefined)) {
    console.error(`${palette.name} has no quantities, so --within-stock sets no limit.`);
  }
  return palette;
}
