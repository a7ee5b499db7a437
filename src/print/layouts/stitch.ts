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

const HEAVY_EVERY = 10;
/** Rows and columns repeated from the pages above and to the left. */
const OVERLAP = 3;
/** In points: a little over the ten squares to the inch of shop-bought charts. */
const SMALLEST_PITCH = 7.5;
/** Holds the numbers and, outside them, the centre arrows. */
const GUTTER: Size = { width: 23, height: 17 };
const ARROW_SIZE = 6;
const OVERLAP_FADE = 0.78;

/** Whole blocks of ten on each page, shared out evenly so that the last page is no sliver. */
function cellsPerPage(cells: number, room: number): number {
  const mostBlocks = Math.floor((room / SMALLEST_PITCH - OVERLAP) / HEAVY_EVERY);
  if (cells <= mostBlocks * HEAVY_EVERY + OVERLAP) return cells;
  return HEAVY_EVERY * evenPart(Math.ceil(cells / HEAVY_EVERY), mostBlocks);
}

function withOverlap(tile: Rect): Rect {
  const x = Math.max(0, tile.x - OVERLAP);
  const y = Math.max(0, tile.y - OVERLAP);
  return { x, y, width: rightOf(tile) - x, height: bottomOf(tile) - y };
}

/** `base` is the middle of the arrow's back edge. */
function drawArrow(sheet: Sheet, base: Point, across: number, down: number): void {
  const half = ARROW_SIZE * 0.6;
  const corners = [
    { x: base.x + across * ARROW_SIZE, y: base.y + down * ARROW_SIZE },
    { x: base.x + down * half, y: base.y + across * half },
    { x: base.x - down * half, y: base.y - across * half },
  ];
  sheet.polygon(corners, BLACK);
}

function drawCenterArrows(sheet: Sheet, { area, grid, place }: Plot, center: Point): void {
  if (center.x >= area.x && center.x <= rightOf(area)) {
    const x = place.x + (center.x - area.x) * grid.pitch;
    drawArrow(sheet, { x, y: place.y - GUTTER.height }, 0, 1);
    drawArrow(sheet, { x, y: bottomOf(place) + GUTTER.height }, 0, -1);
  }
  if (center.y >= area.y && center.y <= bottomOf(area)) {
    const y = place.y + (center.y - area.y) * grid.pitch;
    drawArrow(sheet, { x: place.x - GUTTER.width, y }, 1, 0);
    drawArrow(sheet, { x: rightOf(place) + GUTTER.width, y }, -1, 0);
  }
}

function* drawStitches(sheet: Sheet, { pattern, options }: Job, plot: Plot, tile: Rect): Steps {
  const { area, grid } = plot;
  const { colors } = pattern;
  const overlap = { width: tile.x - area.x, height: tile.y - area.y };

  // Repeated stitches count as a second, faded set of colours after the palette's own.
  const cells: Cells = cellsIn(pattern.cells, area).map((row, y) =>
    row.map((value, x) =>
      value !== EMPTY && (x < overlap.width || y < overlap.height) ? value + colors.length : value,
    ),
  );
  const fillOf = (value: number): Rgb =>
    colors[value] ?? mixed(colors[value - colors.length], LIGHT_GREY, OVERLAP_FADE);
  const inkOf = (value: number): Rgb => {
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
    yield* paintCells(sheet, grid, cells, (value) => (value === EMPTY ? {} : { fill: fillOf(value) }));
  }
  yield* drawGrid(sheet, plot, HEAVY_EVERY, !options.blackAndWhite);
  yield* labelCells(sheet, grid, cells, (value) =>
    cellLabel(sheet, value % colors.length, grid.pitch, inkOf(value)),
  );
}

export function stitchPages(job: Job): PagePlan[] {
  const { body, pattern } = job;
  const size = sizeOf(pattern.cells);
  const room = roomForCells(body, 0, GUTTER);
  const tiles = splitIntoTiles(size, {
    columns: cellsPerPage(size.columns, room.width),
    rows: cellsPerPage(size.rows, room.height),
  });
  const pitch = Math.min(...tiles.map((tile) => fittedPitch(withOverlap(tile), room)));
  return tiles.map((tile) => ({
    heading: describeArea(tile),
    note: noteOf(
      'Arrows beside the grid mark the centre',
      tile.x + tile.y > 0 && 'Shaded squares repeat the neighbouring page: do not work them twice',
    ),
    area: tile,
    *drawBody(sheet) {
      const plot = plotOf(withOverlap(tile), pitch, body, GUTTER);
      yield* drawStitches(sheet, job, plot, tile);
      yield* drawNumbers(sheet, plot, HEAVY_EVERY, HEAVY_EVERY);
      drawCenterArrows(sheet, plot, centerOf(areaOf(pattern.cells)));
    },
  }));
}
