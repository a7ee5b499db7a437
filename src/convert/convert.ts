import { cellsFromFlat, type Cells } from '../pattern/cells';
import { orientSize, unorientRect } from '../pattern/orientation';
import type { Palette, PaletteColor } from '../pattern/palette';
import { chosenMethod, type Recipe } from '../pattern/recipe';
import { stage, type Work } from '../pattern/work';
import { classic } from './classic';
import { inksFor } from './inks';
import type { LoadedPicture } from './load-picture';
import { matchFlatColors } from './match/flat-colors';
import { photo } from './photo/photo';
import { applyAdjustments } from './picture/adjust';
import { toPixels } from './picture/bitmap';
import { orientBitmap } from './picture/orient';
import type { Frame } from './picture/view';
import { readSourceCells } from './source-cells';
import { missingPieces } from './stock';

export interface Conversion {
  /** Indices into `colors`. */
  cells: Cells;
  colors: PaletteColor[];
  /** How many more pieces the pattern needs than the stock holds. */
  missingPieces: number;
}

const MATCHERS = { classic, photo, artwork: matchFlatColors, 'pixel-art': matchFlatColors };

/** Rotating the sampled cells is far cheaper than rotating the picture. */
function getUnrotatedFrame({ facts }: LoadedPicture, { framing, options }: Recipe): Frame {
  const size = orientSize({ width: options.columns, height: options.rows }, framing.orientation);
  return {
    ...unorientRect(framing.crop, facts, framing.orientation),
    columns: size.width,
    rows: size.height,
  };
}

export function* convert(picture: LoadedPicture, recipe: Recipe, palette: Palette): Work<Conversion> {
  const { framing, adjustments, options } = recipe;
  const method = chosenMethod(options.method, picture.facts);
  const { colors, inks } = inksFor(palette, options);
  const frame = getUnrotatedFrame(picture, recipe);
  const source = yield* stage(0, 0.38, readSourceCells(picture, method, frame, adjustments.background));
  const prepared = yield* stage(
    0.38,
    0.4,
    applyAdjustments(orientBitmap(source, framing.orientation), adjustments),
  );
  const cells = yield* stage(0.4, 1, MATCHERS[method](toPixels(prepared), inks));
  return { cells: cellsFromFlat(cells, options.columns), colors, missingPieces: missingPieces(cells, inks) };
}
