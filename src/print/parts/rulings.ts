import { boundsOf, type Rect, type Size } from '../../pattern/geometry';
import { placeOf, type Grid, type Line, type Pen, type Steps } from '../../pattern/page';
import { BLACK, DARK_GREY, WHITE } from '../paper';
import { below, bottomOf, lineFrom, outlineOf, pitchToFit, rightOf } from '../shapes';
import type { Sheet, TextStyle } from '../sheet';

/** Room for the row and column numbers on each side of a chart. */
const GUTTER: Size = { width: 16, height: 12 };

/** In points. A small pattern gains nothing from larger cells. */
const LARGEST_PITCH = 26;
const KEY_GAP = 8;

const NUMBER_SIZE = 6;
const NUMBER_GAP = 3;

const FINE_LINE: Pen = { color: DARK_GREY, width: 0.2 };
export const HEAVY_LINE: Pen = { color: BLACK, width: 1.3 };

/** White edges, which keep a line visible between cells of its own shade. */
function casingOf({ width }: Pen): Pen {
  return { color: WHITE, width: 1.4 * width + 0.3 };
}

/** An area of the pattern, placed on the page. */
export interface Plot {
  area: Rect;
  /** Its cell (0, 0) is the area's first. */
  grid: Grid;
  place: Rect;
}

/** What the body leaves for cells, once the numbers and `reserved` points below them have their room. */
export function roomForCells(body: Rect, reserved: number, gutter: Size = GUTTER): Size {
  return { width: body.width - 2 * gutter.width, height: body.height - 2 * gutter.height - reserved };
}

export function fittedPitch(cells: Size, room: Size): number {
  return Math.min(LARGEST_PITCH, pitchToFit(cells, room));
}

/** Centres the area at the top of the body. */
export function plotOf(area: Rect, pitch: number, body: Rect, gutter: Size = GUTTER): Plot {
  const grid = { x: body.x + (body.width - area.width * pitch) / 2, y: body.y + gutter.height, pitch };
  return { area, grid, place: placeOf(grid, boundsOf(area)) };
}

export function roomUnder({ place }: Plot, body: Rect): Rect {
  const gutter = place.y - body.y;
  return below(body, bottomOf(place) + gutter + KEY_GAP);
}

/** Unbroken lines inside the plot, after each `every` cells of the whole pattern. */
export function gridLines({ area, grid, place }: Plot, every: number): Line[] {
  const lines: Line[] = [];
  for (let x = every - (area.x % every); x < area.width; x += every) {
    lines.push(lineFrom(place.x + x * grid.pitch, place.y, 0, place.height));
  }
  for (let y = every - (area.y % every); y < area.height; y += every) {
    lines.push(lineFrom(place.x, place.y + y * grid.pitch, place.width, 0));
  }
  return lines;
}

export function* drawGrid(sheet: Sheet, plot: Plot, heavyEvery: number, onColor = true): Steps {
  const heavy = gridLines(plot, heavyEvery);
  const fine = gridLines(plot, 1);
  if (onColor) {
    sheet.lines(heavy, casingOf(HEAVY_LINE));
    sheet.lines(fine, casingOf(FINE_LINE));
  }
  sheet.lines(fine, FINE_LINE);
  sheet.lines([...heavy, ...outlineOf(plot.place)], HEAVY_LINE);
  yield;
}

/** Numbers each `every` rows and columns on all four sides, counting from 1 across the whole pattern. */
export function* drawNumbers(sheet: Sheet, plot: Plot, every: number, boldEvery: number): Steps {
  const { area, grid, place } = plot;
  const styleOf = (number: number): TextStyle => {
    const bold = number % boldEvery === 0;
    return { size: NUMBER_SIZE, color: bold ? BLACK : DARK_GREY, bold };
  };
  const first = (start: number): number => start + every - (start % every);

  const rise = NUMBER_GAP + NUMBER_SIZE / 2;
  for (let column = first(area.x); column <= rightOf(area); column += every) {
    const x = place.x + (column - area.x - 0.5) * grid.pitch;
    const style: TextStyle = {
      ...styleOf(column),
      align: 'center',
      maxWidth: every * grid.pitch - NUMBER_GAP,
    };
    sheet.write(String(column), { x, y: place.y - rise }, style);
    sheet.write(String(column), { x, y: bottomOf(place) + rise }, style);
    yield;
  }
  for (let row = first(area.y); row <= bottomOf(area); row += every) {
    const y = place.y + (row - area.y - 0.5) * grid.pitch;
    sheet.write(String(row), { x: place.x - NUMBER_GAP, y }, { ...styleOf(row), align: 'right' });
    sheet.write(String(row), { x: rightOf(place) + NUMBER_GAP, y }, styleOf(row));
    yield;
  }
}
