import type { Rgb } from './color';
import type { Pixels, Point, Rect, Size } from './geometry';

/** Drawing that can pause: it yields every few milliseconds. */
export type Steps = Generator<void, void, void>;

/** Square cells laid on the page, with the top left corner of cell (0, 0) at this point. */
export interface Grid extends Point {
  pitch: number;
}

/** Where a block of cells lies on the page. */
export function placeOf({ x, y, pitch }: Grid, cells: Rect): Rect {
  return {
    x: x + cells.x * pitch,
    y: y + cells.y * pitch,
    width: cells.width * pitch,
    height: cells.height * pitch,
  };
}

export type Line = readonly [from: Point, to: Point];

export interface Pen {
  color: Rgb;
  width: number;
}

/** A stroke with round ends, measured in cells from a cell's corner. One without length is a disc. */
export interface Mark extends Pen {
  line: Line;
}

export interface Text {
  text: string;
  size: number;
  color: Rgb;
  /** Narrows the letters; 1 leaves them as they are. */
  squeeze: number;
  bold?: boolean;
}

/** The font has one weight, so bold letters get an outline of this share of their size. */
export const BOLD_OUTLINE = 0.035;

/** What a page is drawn on, for the PDF and for its preview alike. In points, from the top left. */
export interface PageCanvas {
  /** At a font size of 1. */
  textWidth(text: string): number;
  /** `start` is the left end of the line, halfway up a capital. */
  text(text: Text, start: Point): void;
  lines(lines: readonly Line[], pen: Pen): void;
  box(place: Rect, fill: Rgb, outline: Pen): void;
  polygon(corners: readonly Point[], color: Rgb): void;
  /** On white. Without `smooth`, each pixel stays a sharp square. */
  image(pixels: Pixels, place: Rect, smooth: boolean): void;
  fillCells(grid: Grid, blocks: readonly Rect[], color: Rgb): void;
  /** Repeats the mark in each cell. */
  markCells(grid: Grid, cells: readonly Point[], mark: Mark): void;
  /** Centres a label in each cell of the row that has one. */
  labelRow(grid: Grid, row: number, labels: readonly (Text | undefined)[]): void;
  /** Drawing that is the same on every page that passes this key, so a file need hold it only once. */
  repeated(key: object | string, drawing: Steps): Steps;
}

export interface Page extends Size {
  draw(canvas: PageCanvas): Steps;
}
