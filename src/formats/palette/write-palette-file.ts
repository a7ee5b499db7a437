import { toHex } from '../../pattern/color';
import { isCurrentSolid, type PaletteColor, type PaletteDraft } from '../../pattern/palette';

export const PALETTE_FORMAT = 'palette/1';

/** `JSON.stringify` leaves out what is undefined. */
function entryFor(color: PaletteColor): object {
  const { code, name, enabled, finish, discontinued, quantity, alias, ids, variants, topHex } = color;
  return {
    code,
    name,
    rgb: toHex(color),
    enabled: enabled && isCurrentSolid(color) ? undefined : enabled,
    finish: finish === 'solid' ? undefined : finish,
    discontinued: discontinued || undefined,
    quantity,
    alias,
    ids,
    variants,
    topHex,
  };
}

export function writePaletteFile({ name, craft, colors }: PaletteDraft): string {
  const file = { format: PALETTE_FORMAT, name, craft: craft ?? undefined, colors: colors.map(entryFor) };
  return `${JSON.stringify(file, null, 2)}\n`;
}
