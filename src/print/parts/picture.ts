import { areaOf, EMPTY } from '../../pattern/cells';
import { fromHex, type Rgb } from '../../pattern/color';
import type { Craft } from '../../pattern/crafts';
import type { Style } from '../../pattern/options';
import { placeOf, type Grid, type Steps } from '../../pattern/page';
import type { Pattern } from '../../pattern/pattern';
import type { Job } from '../job';
import { BLACK, HAIRLINE, mixed, WHITE } from '../paper';
import { lineFrom, outlineOf } from '../shapes';
import type { Sheet } from '../sheet';
import { disc, paintCells, type CellLook } from './cells';

/** Dark enough for white pieces to show on it in greyscale. */
const BACKGROUND = fromHex('#DEDBD4');

/** In points. In smaller cells a bead's hole or a stitch's arms would only muddy the colour. */
const MIN_DETAILED_PITCH = 4;

/** In points. Below this pitch the gaps between pieces are tinted with their colour, to preserve saturation. */
const MIN_UNTINTED_PITCH = 13;

const DOT_LOOKS: Record<Craft['dot'], (color: Rgb) => CellLook> = {
  bead: (color) => ({ marks: [disc(1, color), disc(0.34, mixed(color, BLACK, 0.3))] }),
  stud: (color) => ({
    fill: color,
    marks: [
      { ...disc(0.66, mixed(color, BLACK, 0.28)), line: lineFrom(0.54, 0.55, 0, 0) },
      disc(0.6, mixed(color, WHITE, 0.08)),
    ],
  }),
  block: (color) => ({ fill: color }),
  plain: (color) => ({ marks: [disc(1, color)] }),
};

function getCellLook(color: Rgb, style: Style, craft: Craft): CellLook {
  if (style === 'pixels') return { fill: color };
  if (style === 'dots') return DOT_LOOKS[craft.dot](color);
  return {
    marks: [
      { line: lineFrom(0.2, 0.8, 0.6, -0.6), width: 0.42, color: mixed(color, BLACK, 0.1) },
      { line: lineFrom(0.2, 0.2, 0.6, 0.6), width: 0.42, color },
    ],
  };
}

/** Draws the pattern as an image with a pixel for each cell, `fade` of the way towards its background. */
export function* drawFlat(sheet: Sheet, pattern: Pattern, grid: Grid, background: Rgb, fade: number): Steps {
  const area = areaOf(pattern.cells);
  const colors = pattern.colors.map((color) => mixed(color, background, fade));
  const data = new Uint8Array(4 * area.width * area.height);
  let offset = 0;
  for (const row of pattern.cells) {
    for (const value of row) {
      const { r, g, b } = value === EMPTY ? background : colors[value];
      data[offset++] = r;
      data[offset++] = g;
      data[offset++] = b;
      data[offset++] = 255;
    }
    yield;
  }
  sheet.image({ width: area.width, height: area.height, data }, placeOf(grid, area), false);
}

/** The finished piece, in the pattern's style. */
export function* drawPicture(sheet: Sheet, { pattern, craft }: Job, grid: Grid): Steps {
  const { cells, colors, style } = pattern;
  const detailed = grid.pitch >= MIN_DETAILED_PITCH;
  const fade = detailed && style !== 'pixels' ? Math.min(1, grid.pitch / MIN_UNTINTED_PITCH) : 0;
  // Under squares too, since it hides the seams that viewers leave between them.
  yield* drawFlat(sheet, pattern, grid, BACKGROUND, fade);
  if (detailed) {
    yield* paintCells(sheet, grid, cells, (value) =>
      value === EMPTY ? {} : getCellLook(colors[value], style, craft),
    );
  }
  sheet.lines(outlineOf(placeOf(grid, areaOf(cells))), HAIRLINE);
}
