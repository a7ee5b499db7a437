import { EMPTY, type Cells } from '../../pattern/cells';
import { isLight, type Rgb } from '../../pattern/color';
import type { Point, Rect } from '../../pattern/geometry';
import type { Grid, Mark, Steps, Text } from '../../pattern/page';
import { BLACK, GREY, WHITE } from '../paper';
import { lineFrom, rightOf } from '../shapes';
import { fitted, type Sheet } from '../sheet';

/** Cells handled between two pauses. */
const BAND_CELLS = 900;

/** The share of a cell's width that a label may take. */
export const LABEL_WIDTH = { square: 0.84, disc: 0.72 };

/** Font sizes in points. Labels fill a small cell, but grow more slowly than it does, to let its colour show. */
const SYMBOL_SIZE = { base: 3.4, perPitch: 0.36 };
const CODE_SIZE = { base: 2.8, perPitch: 0.28 };
const LARGEST_LABEL_SHARE = 0.8;

/** A copy of the area, empty where it reaches past the pattern. */
export function cellsIn(cells: Cells, area: Rect): Cells {
  return Array.from({ length: area.height }, (_, y) => {
    const row = cells[area.y + y]?.slice(area.x, rightOf(area)) ?? [];
    return row.concat(new Array<number>(area.width - row.length).fill(EMPTY));
  });
}

/** Runs of equal cells, grouped by value within each band of rows. */
function* runsByValue(cells: Cells): Generator<[value: number, runs: Rect[]]> {
  const bandRows = Math.ceil(BAND_CELLS / cells[0].length);
  for (let top = 0; top < cells.length; top += bandRows) {
    const band = new Map<number, Rect[]>();
    for (let y = top; y < Math.min(cells.length, top + bandRows); y++) {
      const row = cells[y];
      for (let x = 0, end = 0; x < row.length; x = end) {
        while (row[end] === row[x]) end++;
        const runs = band.get(row[x]) ?? [];
        if (runs.push({ x, y, width: end - x, height: 1 }) === 1) band.set(row[x], runs);
      }
    }
    yield* band;
  }
}

function cellsOfRuns(runs: readonly Rect[]): Point[] {
  const cells: Point[] = [];
  for (const { x, y, width } of runs) for (let step = 0; step < width; step++) cells.push({ x: x + step, y });
  return cells;
}

/** How a cell is painted: a filled square, marks on top of it, or both. */
export interface CellLook {
  fill?: Rgb;
  marks?: readonly Mark[];
}

export function disc(diameter: number, color: Rgb): Mark {
  return { line: lineFrom(0.5, 0.5, 0, 0), width: diameter, color };
}

/** A bare peg: what tells an empty cell from a white one. */
export const PEG: CellLook = { marks: [disc(0.16, GREY)] };

export function* paintCells(
  sheet: Sheet,
  grid: Grid,
  cells: Cells,
  lookOf: (value: number) => CellLook,
): Steps {
  for (const [value, runs] of runsByValue(cells)) {
    const { fill, marks = [] } = lookOf(value);
    if (fill) sheet.fillCells(grid, runs, fill);
    yield;
    for (const mark of marks) {
      sheet.markCells(grid, cellsOfRuns(runs), mark);
      yield;
    }
  }
}

export function inkOn(color: Rgb): Rgb {
  return isLight(color) ? BLACK : WHITE;
}

/** A colour's code or symbol, sized for a cell. */
export function cellLabel(
  sheet: Sheet,
  index: number,
  pitch: number,
  color: Rgb,
  width: number = LABEL_WIDTH.square,
): Text {
  const text = sheet.labels[index];
  const { base, perPitch } = sheet.hasLongLabels ? CODE_SIZE : SYMBOL_SIZE;
  const size = Math.min(base + perPitch * pitch, LARGEST_LABEL_SHARE * pitch);
  return fitted(text, sheet.textWidth(text), { size, color, maxWidth: width * pitch });
}

/** Writes labels in reading order, which is how a PDF reader hands them on. */
export function* labelCells(sheet: Sheet, grid: Grid, cells: Cells, labelOf: (value: number) => Text): Steps {
  const labels: Text[] = [];
  const labelIn = (value: number): Text | undefined =>
    value === EMPTY ? undefined : (labels[value] ??= labelOf(value));
  for (let y = 0; y < cells.length; y++) {
    sheet.labelRow(grid, y, cells[y].map(labelIn));
    yield;
  }
}
