import { baselineDrop } from '../../pattern/baseline';
import type { Rgb } from '../../pattern/color';
import type { Point, Rect } from '../../pattern/geometry';
import { BOLD_OUTLINE, type Grid, type Line, type Mark, type Pen, type Text } from '../../pattern/page';
import type { PdfFont } from './font';

// Content stream text (ISO 32000-1, annex A) for a page whose y axis has been turned to point down.

export const FONT_KEY = 'F';

/** In cells. Some viewers skip a stroke that has no length at all. */
const SHORTEST_STROKE = 0.001;

export function rounded(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** To a hundredth of a point, which is 0.004 mm. */
export function point({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Greys are written as such, so that a printer makes them from black ink alone. */
export function fillColor({ r, g, b }: Rgb): string {
  if (r === g && g === b) return `${rounded(r / 255)} g`;
  return `${rounded(r / 255)} ${rounded(g / 255)} ${rounded(b / 255)} rg`;
}

function strokeWith({ color, width }: Pen): string {
  return `${fillColor(color).toUpperCase()} ${rounded(width)} w`;
}

/** Makes a cell the unit, so that cells have short, whole coordinates. */
function inCells(grid: Grid, operators: string): string {
  const pitch = grid.pitch.toFixed(5);
  return `q ${pitch} 0 0 ${pitch} ${point(grid)} cm ${operators} Q`;
}

export function linesOperators(lines: readonly Line[], pen: Pen): string {
  if (lines.length === 0) return '';
  return `${strokeWith(pen)} 2 J ${lines.map(([from, to]) => `${point(from)} m ${point(to)} l`).join(' ')} S`;
}

export function boxOperators(place: Rect, fill: Rgb, outline: Pen): string {
  return `${strokeWith(outline)} ${fillColor(fill)} ${point(place)} ${rounded(place.width)} ${rounded(place.height)} re B`;
}

export function polygonOperators(corners: readonly Point[], color: Rgb): string {
  return `${fillColor(color)} ${corners.map((corner, at) => `${point(corner)} ${at ? 'l' : 'm'}`).join(' ')} h f`;
}

export function imageOperators(key: string, { x, y, width, height }: Rect): string {
  return `q ${rounded(width)} 0 0 ${rounded(-height)} ${point({ x, y: y + height })} cm /${key} Do Q`;
}

export function fillOperators(grid: Grid, blocks: readonly Rect[], color: Rgb): string {
  const path = blocks.map(({ x, y, width, height }) => `${x} ${y} ${width} ${height} re`).join(' ');
  return inCells(grid, `${fillColor(color)} ${path} f`);
}

export function markOperators(grid: Grid, cells: readonly Point[], mark: Mark): string {
  const [from, to] = mark.line;
  const across = to.x - from.x || SHORTEST_STROKE;
  const down = to.y - from.y;
  const path = cells.map(({ x, y }) => `${x} ${y} m ${rounded(x + across)} ${rounded(y + down)} l`).join(' ');
  return inCells(grid, `1 0 0 1 ${point(from)} cm ${strokeWith(mark)} 1 J ${path} S`);
}

export function textOperators(
  font: PdfFont,
  { text, size, color, squeeze, bold }: Text,
  start: Point,
): string {
  const matrix = `${rounded(squeeze)} 0 0 -1 ${point({ x: start.x, y: start.y + baselineDrop(text) * size })} Tm`;
  const shown = `${fillColor(color)} BT /${FONT_KEY} ${rounded(size)} Tf ${matrix} ${font.encode(text)} Tj ET`;
  return bold ? `q ${strokeWith({ color, width: BOLD_OUTLINE * size })} 1 j 2 Tr ${shown} Q` : shown;
}
