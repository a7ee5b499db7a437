import { toHex } from '../../pattern/color';
import { CRAFTS, type Variant } from '../../pattern/crafts';
import { usableColors, type Palette, type PaletteColor } from '../../pattern/palette';

interface SourcePalette {
  palette: Palette;
  /** The first part or face that has all the colours; null where none does. */
  variant: Variant | null;
  /** The palette's own entries for the colours, in the order asked for. */
  colors: PaletteColor[];
}

function entriesFor(
  wanted: readonly PaletteColor[],
  palette: Palette,
  variant: Variant | null,
): PaletteColor[] | null {
  const byCode = new Map(palette.colors.map((color) => [color.code, color]));
  const entries: PaletteColor[] = [];
  for (const color of wanted) {
    const entry = byCode.get(color.code);
    if (!entry) return null;
    // A colour that has been turned off since the export is still the same colour.
    const [shown] = usableColors({ ...palette, colors: [{ ...entry, enabled: true }] }, true, variant);
    if (!shown || toHex(shown) !== toHex(color)) return null;
    entries.push(shown);
  }
  return entries;
}

/** The installed palette that has all these codes with these hexes, preferring one called `name`. */
export function findSourcePalette(
  wanted: readonly PaletteColor[],
  name: string,
  installed: readonly Palette[],
): SourcePalette | null {
  const named = installed.filter((palette) => palette.name === name);
  for (const palette of new Set([...named, ...installed])) {
    for (const variant of [...(CRAFTS[palette.craft].variants?.choices ?? []), null]) {
      const colors = entriesFor(wanted, palette, variant);
      if (colors) return { palette, variant, colors };
    }
  }
  return null;
}
