import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Size } from '../../pattern/geometry';
import type { Graphics } from '../graphics';
import type { GridScene, Rulers, Viewport } from './scene';

export const RULER: Size = { width: 26, height: 18 };
export const RULER_FONT_SIZE = 10;

const DIGIT_WIDTH = 0.64 * RULER_FONT_SIZE;
const DIGIT_HALF_HEIGHT = 0.36 * RULER_FONT_SIZE;
const MIN_SPACING = 22;

/** Returns the ruler labels along one axis, each with the canvas position of its cell's centre. */
function getRulerLabels(
  start: number,
  cellSize: number,
  count: number,
  from: number,
  to: number,
): [string, number][] {
  'worklet';
  const step = [1, 2, 5, 10, 20].find((cells) => cells * cellSize >= MIN_SPACING) ?? 50;
  const numbers: [string, number][] = [];
  for (let number = step; number <= count; number += step) {
    const position = start + (number - 0.5) * cellSize;
    if (position > from && position < to) numbers.push([String(number), position]);
  }
  return numbers;
}

/** Draws row and column numbers, pinned to the canvas edge once the grid scrolls past it. */
export function drawRulers(
  Skia: Graphics['Skia'],
  canvas: SkCanvas,
  paint: SkPaint,
  scene: GridScene,
  rulers: Rulers,
  view: Viewport,
  size: Size,
): void {
  'worklet';
  const top = Math.max(0, view.y - RULER.height);
  const left = Math.max(0, view.x - RULER.width);
  paint.setColor(Skia.Color(rulers.background));
  canvas.drawRect({ x: 0, y: top, width: size.width, height: RULER.height }, paint);
  canvas.drawRect({ x: left, y: 0, width: RULER.width, height: size.height }, paint);

  paint.setColor(Skia.Color(rulers.color));
  for (const [text, x] of getRulerLabels(view.x, view.cellSize, scene.columns, RULER.width, size.width)) {
    canvas.drawText(
      text,
      x - (text.length * DIGIT_WIDTH) / 2,
      top + RULER.height / 2 + DIGIT_HALF_HEIGHT,
      paint,
      rulers.font,
    );
  }
  for (const [text, y] of getRulerLabels(view.y, view.cellSize, scene.rows, RULER.height, size.height)) {
    canvas.drawText(
      text,
      left + RULER.width - (text.length + 0.6) * DIGIT_WIDTH,
      y + DIGIT_HALF_HEIGHT,
      paint,
      rulers.font,
    );
  }
}
