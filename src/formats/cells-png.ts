import { EMPTY, sizeOf } from '../pattern/cells';
import type { Pattern } from '../pattern/pattern';
import { colorsInUse, tableByCell } from './colors-in-use';
import { MAX_PNG_PALETTE, writePng, type Rgba } from './png';

const TRANSPARENT: Rgba = [0, 0, 0, 0];
const FILTER_BYTES = 1;

/** Each cell as a flat square with a whole number of pixels a side. Empty cells are transparent. */
export function writeCellsPng(pattern: Pick<Pattern, 'cells' | 'colors'>, pixelsPerCell: number): Uint8Array {
  const used = colorsInUse(pattern);
  const palette = [TRANSPARENT, ...used.map(({ color: { r, g, b } }): Rgba => [r, g, b, 255])];
  // Indices leave a quarter of the bytes to compress, which is where the time goes.
  const isIndexed = palette.length <= MAX_PNG_PALETTE;
  const [emptyPixel, ...colorPixels] = isIndexed ? palette.map((_, index) => [index]) : palette;
  const pixels = tableByCell(used, (place) => colorPixels[place]);

  const { columns, rows } = sizeOf(pattern.cells);
  const size = { width: columns * pixelsPerCell, height: rows * pixelsPerCell };
  const pixelBytes = emptyPixel.length;
  const cellBytes = pixelBytes * pixelsPerCell;
  const stride = FILTER_BYTES + columns * cellBytes;
  const scanlines = new Uint8Array(stride * size.height);
  pattern.cells.forEach((row, y) => {
    const start = y * pixelsPerCell * stride;
    let at = start + FILTER_BYTES;
    for (let x = 0; x < columns; x++) {
      const pixel = row[x] === EMPTY ? emptyPixel : pixels[row[x]];
      for (let byte = 0; byte < cellBytes; byte++) scanlines[at++] = pixel[byte % pixelBytes];
    }
    for (let copy = 1; copy < pixelsPerCell; copy++) {
      scanlines.set(scanlines.subarray(start, at), start + copy * stride);
    }
  });
  return writePng(size, scanlines, isIndexed ? palette : null);
}
