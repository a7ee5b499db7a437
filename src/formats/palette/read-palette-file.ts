import type { CraftId } from '../../pattern/crafts';
import type { PaletteColor, PaletteDraft } from '../../pattern/palette';
import { nameFromFile, tidyName } from '../../pattern/pattern';
import { Refusal } from '../../pattern/refusal';
import { readText } from '../text';
import { checkColors } from './check-colors';
import { colorCountFaults } from './color-count';
import type { RawPalette } from './raw-palette';
import { isJson, readJson } from './read-json';
import { isGimpPalette, isJascPalette, readGimpPalette, readJascPalette } from './read-paint-palettes';
import { readTable } from './table/read-table';

export const MAX_PALETTE_FILE_BYTES = 1_000_000;

/** Left around a palette that was copied from a forum or a chat. */
const MARKDOWN_FENCE = /^```\w*$/gm;

/** Goes by content, since pickers and people often give files the wrong extension. */
function readAnyKind(text: string): RawPalette {
  if (isJson(text)) return readJson(text);
  if (isGimpPalette(text)) return readGimpPalette(text);
  if (isJascPalette(text)) return readJascPalette(text);
  return readTable(text);
}

function craftFromIds(colors: readonly PaletteColor[]): CraftId | null {
  if (colors.some(({ ids }) => ids?.bricklink ?? ids?.rebrickable)) return 'bricks';
  return colors.some(({ ids }) => ids?.block) ? 'blocks' : null;
}

/** Any fault rejects the whole file, with a message that has a line for each. */
export function readPaletteFile(bytes: Uint8Array, fileName: string): PaletteDraft {
  const raw = readAnyKind(readText(bytes, MAX_PALETTE_FILE_BYTES).replace(MARKDOWN_FENCE, ''));
  const { colors, faults } = checkColors(raw);
  const allFaults = [
    ...raw.faults,
    ...colorCountFaults(raw.colors.length + (raw.unreadColors ?? 0)),
    ...faults,
  ];
  if (allFaults.length > 0) throw new Refusal(allFaults.join('\n'));
  return {
    name: tidyName(raw.name ?? '', nameFromFile(fileName, 'Imported palette')),
    craft: raw.craft ?? craftFromIds(colors),
    colors,
  };
}
