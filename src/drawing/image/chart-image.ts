import type { SkCanvas } from '@shopify/react-native-skia';
import { sizeOf } from '../../pattern/cells';
import { chartOf, describeChart, type ColorCount } from '../../pattern/chart';
import { isLight, toHex } from '../../pattern/color';
import { boundsOf, type Pixels, type Rect } from '../../pattern/geometry';
import { codeAndName } from '../../pattern/palette';
import type { Pattern } from '../../pattern/pattern';
import { cellLabels } from '../../pattern/symbols';
import { withThousands } from '../../pattern/wording';
import type { Work } from '../../pattern/work';
import { drawPixels, imageFromPixels, type Graphics } from '../graphics';
import { drawLabel } from '../grid/label-atlas';
import { copyPixels, createWhiteBitmap } from './bitmap';

/** Rasterises text with the platform's text engine, which supports every script. */
export type TextDrawer = (text: string, height: number) => Pixels;

const MARGIN = 32;
const COLUMN_WIDTH = 620;
const HEADER_HEIGHT = 140;
const ROW_HEIGHT = 52;
const ROWS_BEFORE_WIDENING = 40;
const SWATCH: Rect = { x: 1, y: 4, width: 44, height: 44 };
const TEXT = { y: 9, height: 34 };
const COUNT_WIDTH = 130;

/** Renders the colour chart at least `minWidth` pixels wide. */
export function* renderChartImage(
  graphics: Graphics,
  pattern: Pattern,
  drawText: TextDrawer,
  minWidth = 0,
): Work<Pixels> {
  const { Skia } = graphics;
  const chart = chartOf(pattern);
  const labels = cellLabels(pattern, chart);
  const minColumnCount = Math.max(1, Math.ceil(Math.sqrt(chart.length / ROWS_BEFORE_WIDENING)));
  const width = Math.max(minWidth, MARGIN + minColumnCount * (COLUMN_WIDTH + MARGIN));
  const columnCount = Math.floor((width - MARGIN) / (COLUMN_WIDTH + MARGIN));
  const rowCount = Math.ceil(chart.length / columnCount);
  const rowSize = { width: Math.floor((width - MARGIN) / columnCount) - MARGIN, height: ROW_HEIGHT };
  const bitmap = createWhiteBitmap({ width, height: HEADER_HEIGHT + rowCount * ROW_HEIGHT + MARGIN });
  const paint = Skia.Paint();

  /** Scales `text` down if it is wider than `box`. */
  function drawFittedText(canvas: SkCanvas, text: string, box: Rect, align: 'left' | 'right' = 'left'): void {
    const line = drawText(text, box.height);
    const scale = Math.min(1, box.width / line.width);
    const x = align === 'left' ? box.x : box.x + box.width - line.width * scale;
    const image = imageFromPixels(graphics, line);
    const target = {
      x,
      y: box.y + (box.height * (1 - scale)) / 2,
      width: line.width * scale,
      height: box.height * scale,
    };
    canvas.drawImageRectOptions(
      image,
      boundsOf(line),
      target,
      graphics.FilterMode.Linear,
      graphics.MipmapMode.None,
    );
    image.dispose();
  }

  function fillSquare(canvas: SkCanvas, { x, y, width: side }: Rect, inset: number, color: string): void {
    paint.setColor(Skia.Color(color));
    canvas.drawRect({ x: x + inset, y: y + inset, width: side - 2 * inset, height: side - 2 * inset }, paint);
  }

  function drawRow(canvas: SkCanvas, { index, color, count }: ColorCount): void {
    paint.setColor(Skia.Color('#C5CCD3'));
    canvas.drawRect({ x: 0, y: ROW_HEIGHT - 1, width: rowSize.width, height: 1 }, paint);
    fillSquare(canvas, SWATCH, 0, '#808080');
    fillSquare(canvas, SWATCH, 1, toHex(color));
    drawLabel(graphics, canvas, labels[index], SWATCH, isLight(color) ? 'black' : 'white');
    drawFittedText(canvas, codeAndName(color), { ...TEXT, x: 60, width: rowSize.width - 60 - COUNT_WIDTH });
    drawFittedText(
      canvas,
      withThousands(count),
      { ...TEXT, x: rowSize.width - COUNT_WIDTH, width: COUNT_WIDTH - MARGIN },
      'right',
    );
  }

  function drawRegion(area: Rect, draw: (canvas: SkCanvas) => void): void {
    const part = drawPixels(graphics, area, (canvas) => {
      canvas.drawColor(Skia.Color('white'));
      draw(canvas);
    });
    copyPixels(part, boundsOf(part), bitmap, area);
  }

  const header = { x: MARGIN, y: 0, width: width - 2 * MARGIN, height: HEADER_HEIGHT };
  drawRegion(header, (canvas) => {
    drawFittedText(canvas, pattern.name, { x: 0, y: 28, width: header.width, height: 54 });
    drawFittedText(
      canvas,
      `${pattern.paletteName} · ${describeChart(sizeOf(pattern.cells), chart, pattern.material)}`,
      { x: 0, y: 86, width: header.width, height: TEXT.height },
    );
  });
  for (const [order, entry] of chart.entries()) {
    const position = {
      x: MARGIN + Math.floor(order / rowCount) * (rowSize.width + MARGIN),
      y: HEADER_HEIGHT + (order % rowCount) * ROW_HEIGHT,
    };
    drawRegion({ ...position, ...rowSize }, (canvas) => drawRow(canvas, entry));
    yield order / chart.length;
  }
  paint.dispose();
  return bitmap;
}
