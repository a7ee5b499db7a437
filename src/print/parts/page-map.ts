import { areaOf } from '../../pattern/cells';
import { centerOf, contains, type Point, type Rect, type Size } from '../../pattern/geometry';
import { placeOf, type Grid, type Steps } from '../../pattern/page';
import type { Job, PageMap } from '../job';
import { BLACK, DARK_GREY, MARGIN, THIN_LINE, WHITE } from '../paper';
import { bottomOf, lineFrom, pitchToFit, rightOf } from '../shapes';
import type { Sheet } from '../sheet';
import { drawFlat } from './picture';

export const LOCATOR: Size = { width: 72, height: 42 };

/** In points. Reserved to the right of the map for page numbers that do not fit inside their tile. */
export const MAP_OVERHANG = 14;

const MAP_FADE = 0.68;
const NUMBER_SIZE = { min: 3.5, max: 9 };
const NUMBER_PADDING = 2;
/** The maximum size of a page number, as a fraction of its tile. */
const MAX_NUMBER_FRACTION = 0.75;

function* drawTileBorders(sheet: Sheet, patternArea: Rect, map: PageMap, grid: Grid): Steps {
  const tiles = Array.from(map.keys());
  const bounds = placeOf(grid, patternArea);
  const columns = new Set([0, patternArea.width, ...tiles.map(({ x }) => x), ...tiles.map(rightOf)]);
  const rows = new Set([0, patternArea.height, ...tiles.map(({ y }) => y), ...tiles.map(bottomOf)]);
  const borders = [
    ...Array.from(columns, (x) => lineFrom(bounds.x + x * grid.pitch, bounds.y, 0, bounds.height)),
    ...Array.from(rows, (y) => lineFrom(bounds.x, bounds.y + y * grid.pitch, bounds.width, 0)),
  ];
  sheet.lines(borders, { ...THIN_LINE, color: DARK_GREY });
  yield;
}

/** Centred in `bounds`, or placed to its right or below it when `bounds` is too small. */
function drawPageNumber(sheet: Sheet, pageNumber: string, bounds: Rect, size: number): void {
  const width = sheet.textWidth(pageNumber) * size + NUMBER_PADDING;
  const height = size + NUMBER_PADDING;
  const center = centerOf(bounds);
  const x = width > bounds.width ? rightOf(bounds) + width / 2 : center.x;
  const y = size > bounds.height ? bottomOf(bounds) + height / 2 : center.y;
  sheet.write(pageNumber, { x, y }, { size, color: BLACK, align: 'center' });
}

/** A map with a single row or column of tiles has its numbers outside, so that axis does not limit their size. */
function fitPageNumberSize(sheet: Sheet, map: PageMap, { pitch }: Grid): number {
  const tiles = Array.from(map.keys());
  const hasManyColumns = tiles.some(({ x }) => x > 0);
  const hasManyRows = tiles.some(({ y }) => y > 0);
  const availableSize = {
    width: hasManyColumns ? pitch * Math.max(...tiles.map(({ width }) => width)) : Infinity,
    height: hasManyRows ? pitch * Math.max(...tiles.map(({ height }) => height)) : Infinity,
  };
  const widestNumber = { width: sheet.textWidth(String(Math.max(0, ...map.values()))), height: 1 };
  return Math.min(NUMBER_SIZE.max, MAX_NUMBER_FRACTION * pitchToFit(widestNumber, availableSize));
}

/** The faded pattern, with the page number of each tile. */
export function* drawPageMap(sheet: Sheet, { pattern }: Job, map: PageMap, grid: Grid): Steps {
  yield* drawFlat(sheet, pattern, grid, WHITE, MAP_FADE);
  yield* drawTileBorders(sheet, areaOf(pattern.cells), map, grid);
  const fontSize = fitPageNumberSize(sheet, map, grid);
  if (fontSize < NUMBER_SIZE.min) return;
  for (const [tile, page] of map) {
    drawPageNumber(sheet, String(page), placeOf(grid, tile), fontSize);
    yield;
  }
}

/** A miniature page map in the top right corner, with `area` filled in. */
export function* drawLocator(sheet: Sheet, { pattern, body }: Job, map: PageMap, area: Rect): Steps {
  const patternArea = areaOf(pattern.cells);
  const pitch = pitchToFit(patternArea, LOCATOR);
  const grid = { x: rightOf(body) - patternArea.width * pitch, y: MARGIN, pitch };
  yield* sheet.repeated(map, drawTileBorders(sheet, patternArea, map, grid));
  sheet.fillCells(grid, [area], DARK_GREY);
}

/** For example ["→ page 3", "↓ page 5"]. */
export function describeNeighbours(map: PageMap, area: Rect): string[] {
  const sides: [arrow: string, cell: Point][] = [
    ['←', { x: area.x - 1, y: area.y }],
    ['↑', { x: area.x, y: area.y - 1 }],
    ['→', { x: rightOf(area), y: area.y }],
    ['↓', { x: area.x, y: bottomOf(area) }],
  ];
  const tiles = Array.from(map.keys());
  return sides.flatMap(([arrow, cell]) => {
    const neighbour = tiles.find((tile) => contains(tile, cell));
    return neighbour ? `${arrow} page ${map.get(neighbour)}` : [];
  });
}
