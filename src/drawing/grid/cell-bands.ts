import type { SkShader } from '@shopify/react-native-skia';
import { EMPTY, type Cells } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import { imageFromPixels, type Graphics } from '../graphics';
import type { LabelAtlas } from './label-atlas';

/** Rows per texture. An edit re-uploads only the bands that it changes, so its cost is independent of grid size. */
export const BAND_ROWS = 32;

const OPAQUE = 0xff << 24;
const MARKED = 0xff << 16;

/** Returns one image shader per band, top to bottom. `marks` holds 1 for each ticked or flagged cell. */
export type BandBuilder = (cells: Cells, marks: Cells | null) => SkShader[];

/** A band's left half holds each cell's colour, and its right half the cell's label tile and mark. */
export function createBandBuilder(
  graphics: Graphics,
  colors: readonly Rgb[],
  slots: LabelAtlas['slots'],
): BandBuilder {
  const { TileMode, FilterMode, MipmapMode } = graphics;
  const colorTexels = colors.map(({ r, g, b }) => OPAQUE | (b << 16) | (g << 8) | r);
  const metadataTexels = colors.map((_, index) => {
    const { x, y } = slots.get(index) ?? { x: 0xff, y: 0xff };
    return OPAQUE | (y << 8) | x;
  });

  function buildBand(rows: Cells, marks: Cells): SkShader {
    const columns = rows[0].length;
    const texels = new Int32Array(2 * columns * rows.length);
    rows.forEach((row, y) => {
      for (let x = 0, offset = 2 * columns * y; x < columns; x++, offset++) {
        if (row[x] === EMPTY) continue;
        texels[offset] = colorTexels[row[x]];
        texels[offset + columns] = metadataTexels[row[x]] | (marks[y]?.[x] ? MARKED : 0);
      }
    });
    const image = imageFromPixels(graphics, {
      width: 2 * columns,
      height: rows.length,
      data: new Uint8Array(texels.buffer),
    });
    const shader = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    );
    image.dispose();
    return shader;
  }

  const cache: { sourceRows: Cells; shader: SkShader }[] = [];
  return (cells, marks) =>
    Array.from({ length: Math.ceil(cells.length / BAND_ROWS) }, (_, band) => {
      const [rows, markRows] = [cells, marks ?? []].map((grid) =>
        grid.slice(band * BAND_ROWS, (band + 1) * BAND_ROWS),
      );
      const sourceRows = rows.concat(markRows);
      const isCurrent =
        cache[band]?.sourceRows.length === sourceRows.length &&
        cache[band].sourceRows.every((row, y) => row === sourceRows[y]);
      if (!isCurrent) cache[band] = { sourceRows, shader: buildBand(rows, markRows) };
      return cache[band].shader;
    });
}
