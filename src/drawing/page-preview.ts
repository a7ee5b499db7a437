import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { baselineDrop } from '../pattern/baseline';
import type { Rgb } from '../pattern/color';
import { boundsOf, type Pixels, type Point } from '../pattern/geometry';
import { BOLD_OUTLINE, placeOf, type Page, type PageCanvas, type Text } from '../pattern/page';
import type { Work } from '../pattern/work';
import { imageFromPixels, type Graphics } from './graphics';

/** Text is measured and set at this size, then scaled, so that no width is rounded to whole pixels. */
const FONT_SIZE = 200;

/** About half the steps of a full page. A page does not know its own length, so progress only approaches 1. */
const HALFWAY_STEPS = 150;

interface Brushes {
  font: SkFont;
  paint: SkPaint;
}

function skiaPageCanvas(graphics: Graphics, canvas: SkCanvas, { font, paint }: Brushes): PageCanvas {
  const { Skia, FilterMode, MipmapMode, PaintStyle, StrokeCap } = graphics;
  const widths = new Map<string, number>();

  function filling({ r, g, b }: Rgb, antiAlias = true): SkPaint {
    paint.setColor(Float32Array.of(r / 255, g / 255, b / 255, 1));
    paint.setStyle(PaintStyle.Fill);
    paint.setAntiAlias(antiAlias);
    return paint;
  }

  function stroking(color: Rgb, width: number, cap = StrokeCap.Square): SkPaint {
    filling(color).setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(cap);
    return paint;
  }

  function textWidth(text: string): number {
    const width =
      widths.get(text) ?? font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);
    widths.set(text, width);
    return width / FONT_SIZE;
  }

  function drawText({ text, size, color, squeeze, bold }: Text, { x, y }: Point): void {
    canvas.save();
    canvas.translate(x, y + baselineDrop(text) * size);
    canvas.scale((squeeze * size) / FONT_SIZE, size / FONT_SIZE);
    canvas.drawText(text, 0, 0, filling(color), font);
    if (bold) canvas.drawText(text, 0, 0, stroking(color, BOLD_OUTLINE * FONT_SIZE), font);
    canvas.restore();
  }

  return {
    textWidth,
    text: drawText,
    lines(lines, { color, width }) {
      const pen = stroking(color, width);
      for (const [from, to] of lines) canvas.drawLine(from.x, from.y, to.x, to.y, pen);
    },
    box(place, fill, { color, width }) {
      canvas.drawRect(place, filling(fill));
      canvas.drawRect(place, stroking(color, width));
    },
    polygon(corners, color) {
      const path = Skia.Path.Polygon([...corners], true);
      canvas.drawPath(path, filling(color));
      path.dispose();
    },
    image(pixels, place, smooth) {
      const image = imageFromPixels(graphics, pixels);
      const filter = smooth ? FilterMode.Linear : FilterMode.Nearest;
      const mipmap = smooth ? MipmapMode.Linear : MipmapMode.None;
      canvas.drawImageRectOptions(image, boundsOf(pixels), place, filter, mipmap);
      image.dispose();
    },
    fillCells(grid, blocks, color) {
      // Smoothed edges would leave seams between cells.
      const fill = filling(color, false);
      for (const block of blocks) canvas.drawRect(placeOf(grid, block), fill);
    },
    markCells(grid, cells, { line: [from, to], color, width }) {
      const { pitch } = grid;
      const isDisc = from.x === to.x && from.y === to.y;
      const ink = isDisc ? filling(color) : stroking(color, width * pitch, StrokeCap.Round);
      for (const cell of cells) {
        const x = grid.x + (cell.x + from.x) * pitch;
        const y = grid.y + (cell.y + from.y) * pitch;
        if (isDisc) canvas.drawCircle(x, y, (width * pitch) / 2, ink);
        else canvas.drawLine(x, y, x + (to.x - from.x) * pitch, y + (to.y - from.y) * pitch, ink);
      }
    },
    labelRow({ x, y, pitch }, row, labels) {
      labels.forEach((label, column) => {
        if (!label) return;
        const width = textWidth(label.text) * label.size * label.squeeze;
        drawText(label, { x: x + (column + 0.5) * pitch - width / 2, y: y + (row + 0.5) * pitch });
      });
    },
    repeated: (_, drawing) => drawing,
  };
}

/** A page as it will print, on white. To abandon the work, call its `return`, which frees Skia's memory. */
export function* previewPage(graphics: Graphics, page: Page, widthPx: number): Work<Pixels> {
  const { Skia, AlphaType, ColorType } = graphics;
  const width = Math.round(widthPx);
  const scale = width / page.width;
  const size = { width, height: Math.round(page.height * scale) };
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('There is not enough memory to show this page.');
  const font = Skia.Font(graphics.typeface, FONT_SIZE);
  const paint = Skia.Paint();
  try {
    font.setLinearMetrics(true);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.scale(scale, scale);
    const steps = page.draw(skiaPageCanvas(graphics, canvas, { font, paint }));
    for (let done = 0; !steps.next().done; done++) yield done / (done + HALFWAY_STEPS);
    const data = canvas.readPixels(0, 0, {
      ...size,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    });
    if (!data) throw new Error('The page could not be read back.');
    return { ...size, data: data as Uint8Array };
  } finally {
    for (const object of [paint, font, surface]) object.dispose();
  }
}
