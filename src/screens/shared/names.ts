import type { Point } from '../../pattern/geometry';
import type { Method } from '../../pattern/options';
import { codeAndName, type PaletteColor } from '../../pattern/palette';
import type { Pattern } from '../../pattern/pattern';

export const METHOD_NAMES: Record<Method, string> = {
  automatic: 'Automatic',
  photo: 'Photo',
  artwork: 'Artwork',
  'pixel-art': 'Pixel art',
  classic: 'Classic',
};

export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeCell(
  { cells, colors }: Pattern,
  { x, y }: Point,
): { position: string; content: string } {
  const color: PaletteColor | undefined = colors[cells[y]?.[x]];
  return { position: `Row ${y + 1}, column ${x + 1}`, content: color ? codeAndName(color) : 'Empty' };
}

export function matchesSearch(text: string, search: string): boolean {
  return text.toLowerCase().includes(search.trim().toLowerCase());
}
