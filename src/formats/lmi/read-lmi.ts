import { defaultMaterial } from '../../pattern/material';
import { FRESH_OPTIONS } from '../../pattern/options';
import { usableColors, type Palette } from '../../pattern/palette';
import { nameFromFile, tidyName, type Pattern } from '../../pattern/pattern';
import { readText } from '../text';
import { findSourcePalette } from './find-source-palette';
import { parseLmi } from './parse-lmi';

/** About six times the largest file that the app writes. */
export const MAX_LMI_BYTES = 1_000_000;

/** The file has only codes and hexes, so names, ids and the craft come from a palette that has the same ones. */
export function readLmi(bytes: Uint8Array, fileName: string, installed: readonly Palette[]): Pattern {
  const { paletteName, colors, cells } = parseLmi(readText(bytes, MAX_LMI_BYTES));
  const source = findSourcePalette(colors, paletteName, installed);
  const pattern: Pattern = {
    name: nameFromFile(fileName, 'Imported template'),
    cells,
    colors,
    symbols: [],
    paletteName: tidyName(paletteName, source?.palette.name ?? 'Imported colours'),
    paletteId: null,
    material: FRESH_OPTIONS.material,
    style: FRESH_OPTIONS.style,
  };
  if (source === null) return pattern;

  const material = defaultMaterial(source.palette.craft);
  const variant = source.variant ?? material.variant;
  const codes = new Set(colors.map(({ code }) => code));
  const others = usableColors(source.palette, true, variant).filter(({ code }) => !codes.has(code));
  return {
    ...pattern,
    colors: [...source.colors, ...others],
    paletteId: source.palette.id,
    material: { ...material, variant },
  };
}
