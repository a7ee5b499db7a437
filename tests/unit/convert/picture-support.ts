import { convert, type Conversion } from '../../../src/convert/convert';
import { loadPicture } from '../../../src/convert/load-picture';
import { EMPTY, type Cells } from '../../../src/pattern/cells';
import type { Pixels } from '../../../src/pattern/geometry';
import { FRESH_OPTIONS, type ConversionOptions } from '../../../src/pattern/options';
import type { Palette } from '../../../src/pattern/palette';
import { UNADJUSTED, type Adjustments, type PictureFacts } from '../../../src/pattern/picture';
import { startingRecipe, withOptions } from '../../../src/pattern/recipe';
import { finish } from '../../../src/pattern/work';
import type { Channels } from '../../support/painted-pixels';
import { builtIn } from '../../support/patterns';

export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];
export const TRANSPARENT = [0, 0, 0, 0];

interface Settings {
  options?: Partial<ConversionOptions>;
  adjustments?: Partial<Adjustments>;
  palette?: Palette;
}

/** A user palette, so a cell's value is an index into `colors`. */
export function createPalette(colors: Channels[]): Palette {
  return {
    ...builtIn('perler'),
    id: 'test',
    kind: 'user',
    colors: colors.map(([r, g, b], index) => ({ r, g, b, code: `C${index}`, name: '', enabled: true })),
  };
}

export function getFacts(pixels: Pixels): PictureFacts {
  return finish(loadPicture(pixels)).facts;
}

/** Loads `pixels` with the fresh-install defaults, applies `settings` as a user would, and converts. */
export function convertPixels(pixels: Pixels, settings: Settings = {}): Conversion {
  const { options = {}, adjustments, palette = builtIn('perler') } = settings;
  const picture = finish(loadPicture(pixels));
  const recipe = withOptions(startingRecipe(picture.facts, FRESH_OPTIONS), options);
  return finish(convert(picture, { ...recipe, adjustments: { ...UNADJUSTED, ...adjustments } }, palette));
}

export function countColors(cells: Cells): number {
  return new Set(cells.flat().filter((cell) => cell !== EMPTY)).size;
}

export function countValue(cells: Cells, value: number): number {
  return cells.flat().filter((cell) => cell === value).length;
}

/** The values of the cells that share a side with a cell of `value`. */
export function getAdjacentValues(cells: Cells, value: number): Set<number> {
  const neighbors = cells.flatMap((row, y) =>
    row.flatMap((cell, x) =>
      cell === value ? [row[x - 1], row[x + 1], cells[y - 1]?.[x], cells[y + 1]?.[x]] : [],
    ),
  );
  return new Set(neighbors.filter((neighbor) => neighbor !== undefined && neighbor !== value));
}
