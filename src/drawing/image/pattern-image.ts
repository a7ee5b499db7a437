import { EMPTY, sizeOf } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import { boundsOf, clamp, type Pixels, type Range } from '../../pattern/geometry';
import type { Pattern } from '../../pattern/pattern';
import { stage, type Work } from '../../pattern/work';
import { drawPixels, type Graphics } from '../graphics';
import { createBandBuilder } from '../grid/cell-bands';
import { getCellShader } from '../grid/cell-shader';
import { drawGrid } from '../grid/draw-grid';
import { buildLabelAtlas } from '../grid/label-atlas';
import { renderChartImage, type TextDrawer } from './chart-image';
import { copyPixels, createWhiteBitmap } from './bitmap';

const TARGET_PIXELS = 3_500_000;
const CELL_PIXELS: Range = { min: 12, max: 48 };
/** The on-screen cell size whose level of detail the image uses. */
const CELL_POINTS = 8.5;
/** Grey, so that white pieces stand out from empty cells. */
const BACKGROUND: Rgb = { r: 190, g: 197, b: 205 };
const MARGIN = 32;

/** Returns a memoised renderer of single cells, using the same shader as the screen. */
function createCellRenderer(graphics: Graphics, pattern: Pattern, side: number): (cell: number) => Pixels {
  const atlas = buildLabelAtlas(graphics, []);
  const buildBands = createBandBuilder(graphics, pattern.colors, atlas.slots);
  const pixelRatio = side / CELL_POINTS;
  const scene = {
    effect: getCellShader(graphics, pattern),
    labels: atlas.shader,
    labelTileSize: 0,
    columns: 1,
    rows: 1,
    background: BACKGROUND,
    pixelRatio,
  };
  const size = { width: side, height: side };
  const cache: Pixels[] = [];
  return (cell) =>
    (cache[cell - EMPTY] ??= drawPixels(graphics, size, (canvas) => {
      canvas.scale(pixelRatio, pixelRatio);
      drawGrid(
        graphics.Skia,
        canvas,
        { ...scene, bands: buildBands([[cell]], null) },
        { x: 0, y: 0, cellSize: CELL_POINTS },
        size,
      );
    }));
}

/** Renders the pattern in its style, with the colour chart below it unless `drawText` is null. */
export function* renderPatternImage(
  graphics: Graphics,
  pattern: Pattern,
  drawText: TextDrawer | null,
): Work<Pixels> {
  const { columns, rows } = sizeOf(pattern.cells);
  const side = clamp(Math.floor(Math.sqrt(TARGET_PIXELS / (columns * rows))), CELL_PIXELS);
  const margin = drawText ? MARGIN : 0;
  const chart =
    drawText &&
    (yield* stage(0, 0.4, renderChartImage(graphics, pattern, drawText, columns * side + 2 * margin)));
  const gridBottom = margin + rows * side;
  const bitmap = createWhiteBitmap({
    width: chart?.width ?? columns * side,
    height: gridBottom + (chart?.height ?? 0),
  });
  if (chart) copyPixels(chart, boundsOf(chart), bitmap, { x: 0, y: gridBottom });

  const left = Math.floor((bitmap.width - columns * side) / 2);
  const drawCell = createCellRenderer(graphics, pattern, side);
  const wholeCell = boundsOf({ width: side, height: side });
  for (let y = 0; y < rows; y++) {
    pattern.cells[y].forEach((cell, x) =>
      copyPixels(drawCell(cell), wholeCell, bitmap, { x: left + x * side, y: margin + y * side }),
    );
    yield 0.4 + (0.6 * y) / rows;
  }
  return bitmap;
}
