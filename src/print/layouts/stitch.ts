import { areaOf, EMPTY, sizeOf, type Cells } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import { centerOf, type Point, type Rect, type Size } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';
import { splitIntoTiles } from '../../pattern/tiles';
import type { Job, PagePlan } from '../job';
import { BLACK, DARK_GREY, LIGHT_GREY, mixed } from '../paper';
import { cellLabel, cellsIn, inkOn, labelCells, paintCells } from '../parts/cells';
import { noteOf } from '../parts/margins';
import { drawGrid, drawNumbers, fittedPitch, plotOf, roomForCells, type Plot } from '../parts/rulings';
import { describeArea } from '../parts/totals';
import { bottomOf, evenPart, rightOf } from '../shapes';
import type { Sheet } from '../sheet';

const MAJOR_LINE_INTERVAL = 10;
/** Rows and columns repeated from the pages above and to the left. */
const OVERLAP = 3;
/** In points. Commercial charts use 7.2, which is ten cells per inch. */
const MIN_PITCH = 7.5;
/** Space around the grid for the row and column numbers and the centre arrows. */
const GUTTER: Size = { width: 23, height: 17 };
const ARROW_SIZE = 6;
const OVERLAP_FADE = 0.78;

/** Distributes whole blocks of ten cells evenly over the pages, so that the last page is not nearly empty. */
function countCellsPerPage(cellCount: number, availableLength: number): number {
  const maxBlocks = Math.floor((availableLength / MIN_PITCH - OVERLAP) / MAJOR_LINE_INTERVAL);
  if (cellCount <= maxBlocks * MAJOR_LINE_INTERVAL + OVERLAP) return cellCount;
  return MAJOR_LINE_INTERVAL * evenPart(Math.ceil(cellCount / MAJOR_LINE_INTERVAL), maxBlocks);
}

function addOverlap(tile: Rect): Rect {
  const x = Math.max(0, tile.x - OVERLAP);
  const y = Math.max(0, tile.y - OVERLAP);
  return { x, y, width: rightOf(tile) - x, height: bottomOf(tile) - y };
}

/** `base` is the midpoint of the triangle's base, and (`dx`, `dy`) is the unit vector towards its tip. */
function drawArrow(sheet: Sheet, base: Point, dx: number, dy: number): void {
  const halfWidth = ARROW_SIZE * 0.6;
  const corners = [
    { x: base.x + dx * ARROW_SIZE, y: base.y + dy * ARROW_SIZE },
    { x: base.x + dy * halfWidth, y: base.y + dx * halfWidth },
    { x: base.x - dy * halfWidth, y: base.y - dx * halfWidth },
  ];
  sheet.polygon(corners, BLACK);
}

function containsX(area: Rect, x: number): boolean {
  return x >= area.x && x <= rightOf(area);
}

function containsY(area: Rect, y: number): boolean {
  return y >= area.y && y <= bottomOf(area);
}

function drawCenterArrows(sheet: Sheet, { area, grid, place }: Plot, center: Point): void {
  if (containsX(area, center.x)) {
    const x = place.x + (center.x - area.x) * grid.pitch;
    drawArrow(sheet, { x, y: place.y - GUTTER.height }, 0, 1);
    drawArrow(sheet, { x, y: bottomOf(place) + GUTTER.height }, 0, -1);
  }
  if (containsY(area, center.y)) {
    const y = place.y + (center.y - area.y) * grid.pitch;
    drawArrow(sheet, { x: place.x - GUTTER.width, y }, 1, 0);
    drawArrow(sheet, { x: rightOf(place) + GUTTER.width, y }, -1, 0);
  }
}

function* drawStitches(sheet: Sheet, { pattern, options }: Job, plot: Plot, tile: Rect): Steps {
  const { area, grid } = plot;
  const { colors } = pattern;
  const overlap = { width: tile.x - area.x, height: tile.y - area.y };

  // Overlap cells are offset by `colors.length`, which selects the faded version of their colour.
  const cells: Cells = cellsIn(pattern.cells, area).map((row, y) =>
    row.map((value, x) =>
      value !== EMPTY && (x < overlap.width || y < overlap.height) ? value + colors.length : value,
    ),
  );
  const getFillColor = (value: number): Rgb =>
    colors[value] ?? mixed(colors[value - colors.length], LIGHT_GREY, OVERLAP_FADE);
  const getLabelColor = (value: number): Rgb => {
    if (value >= colors.length) return DARK_GREY;
    return options.blackAndWhite ? BLACK : inkOn(colors[value]);
  };
  yield;

  const strips = [
    { x: 0, y: 0, width: overlap.width, height: area.height },
    { x: 0, y: 0, width: area.width, height: overlap.height },
  ];
  for (const strip of strips) if (strip.width * strip.height > 0) sheet.fillCells(grid, [strip], LIGHT_GREY);
  if (!options.blackAndWhite) {
    yield* paintCells(sheet, grid, cells, (value) => (value === EMPTY ? {} : { fill: getFillColor(value) }));
  }
  yield* drawGrid(sheet, plot, MAJOR_LINE_INTERVAL, !options.blackAndWhite);
  yield* labelCells(sheet, grid, cells, (value) =>
    cellLabel(sheet, value % colors.length, grid.pitch, getLabelColor(value)),
  );
}

function describeMarkings(tile: Rect, center: Point): string {
  const area = addOverlap(tile);
  const hasArrows = containsX(area, center.x) || containsY(area, center.y);
  const hasOverlap = tile.x > 0 || tile.y > 0;
  return noteOf(
    hasArrows && 'Arrows beside the grid mark the centre',
    hasOverlap && 'Shaded squares repeat the neighbouring page: do not work them twice',
  );
}

export function planStitchPages(job: Job): PagePlan[] {
  const { body, pattern } = job;
  const size = sizeOf(pattern.cells);
  const center = centerOf(areaOf(pattern.cells));
  const availableSize = roomForCells(body, 0, GUTTER);
  const tiles = splitIntoTiles(size, {
    columns: countCellsPerPage(size.columns, availableSize.width),
    rows: countCellsPerPage(size.rows, availableSize.height),
  });
  const pitch = Math.min(...tiles.map((tile) => fittedPitch(addOverlap(tile), availableSize)));
  return tiles.map((tile) => ({
    heading: describeArea(tile),
    note: describeMarkings(tile, center),
    area: tile,
    *drawBody(sheet) {
      const plot = plotOf(addOverlap(tile), pitch, body, GUTTER);
      yield* drawStitches(sheet, job, plot, tile);
      yield* drawNumbers(sheet, plot, MAJOR_LINE_INTERVAL, MAJOR_LINE_INTERVAL);
      drawCenterArrows(sheet, plot, center);
    },
  }));
}
