import { strFromU8 } from 'fflate';
import { writeCellsPng } from '../formats/cells-png';
import { sizeOf } from '../pattern/cells';
import type { Pattern } from '../pattern/pattern';

const THUMBNAIL_PIXELS = 160;

export function toPngDataUri(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}

/** Rendered from the cells on demand, so it is never stale or missing. */
export function renderThumbnail(pattern: Pick<Pattern, 'cells' | 'colors'>): string {
  const { columns, rows } = sizeOf(pattern.cells);
  return toPngDataUri(
    writeCellsPng(pattern, Math.max(1, Math.round(THUMBNAIL_PIXELS / Math.max(columns, rows)))),
  );
}
