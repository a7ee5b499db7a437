import { areaOf } from '../../pattern/cells';
import { centerOf, contains, type Point, type Rect, type Size } from '../../pattern/geometry';
import { placeOf, type Grid, type Steps } from '../../pattern/page';
import type { Job, PageMap } from '../job';
import { BLACK, DARK_GREY, MARGIN, THIN_LINE, WHITE } from '../paper';
import { bottomOf, lineFrom, pitchToFit, rightOf } from '../shapes';
import type { Sheet } from '../sheet';
import { drawFlat } from './picture';

export const LOCATOR: Size = { width: 72, height: 42 };

/** Room to leave on the map's right, for the numbers of parts too narrow to hold them. */
export const MAP_OVERHANG = 14;

const MAP_FADE = 0.68;
const NUMBER_SIZE = { min: 3.5, max: 9 };
const NUMBER_PADDING = 2;
/** How much of its part a page number may fill. */
const NUMBER_SHARE = 0.75;

/** The lines that cut the pattern into its parts. */
function* drawCuts(sheet: Sheet, whole: Rect, map: PageMap, grid: Grid): Steps {
  const parts = Array.from(map.keys());
  const place = placeOf(grid, whole);
  const columns = new Set([0, whole.width, ...parts.map(({ x }) => x), ...parts.map(rightOf)]);
  const rows = new Set([0, whole.height, ...parts.map(({ y }) => y), ...parts.map(bottomOf)]);
  const cuts = [
    ...Array.from(columns, (x) => lineFrom(place.x + x * grid.pitch, place.y, 0, place.height)),
    ...Array.from(rows, (y) => lineFrom(place.x, place.y + y * grid.pitch, place.width, 0)),
  ];
  sheet.lines(cuts, { ...THIN_LINE, color: DARK_GREY });
  yield;
}

/** In the middle of its part, or just outside a sliver along the right or bottom edge. */
function drawPageNumber(sheet: Sheet, number: string, place: Rect, size: number): void {
  const width = sheet.textWidth(number) * size + NUMBER_PADDING;
  const height = size + NUMBER_PADDING;
  const center = centerOf(place);
  const x = width > place.width ? rightOf(place) + width / 2 : center.x;
  const y = size > place.height ? bottomOf(place) + height / 2 : center.y;
  sheet.write(number, { x, y }, { size, color: BLACK, align: 'center' });
}

/** The pattern, faded, with the number of each part's page. */
export function* drawPageMap(sheet: Sheet, { pattern }: Job, map: PageMap, grid: Grid): Steps {
  yield* drawFlat(sheet, pattern, grid, WHITE, MAP_FADE);
  yield* drawCuts(sheet, areaOf(pattern.cells), map, grid);
  const parts = Array.from(map.keys(), (part) => placeOf(grid, part));
  const widestNumber = { width: sheet.textWidth(String(Math.max(0, ...map.values()))), height: 1 };
  const fitting = NUMBER_SHARE * Math.max(0, ...parts.map((place) => pitchToFit(widestNumber, place)));
  if (fitting < NUMBER_SIZE.min) return;
  for (const [part, page] of map) {
    drawPageNumber(sheet, String(page), placeOf(grid, part), Math.min(NUMBER_SIZE.max, fitting));
    yield;
  }
}

/** A small plan of the whole in the top right corner, with this page's part filled in. */
export function* drawLocator(sheet: Sheet, { pattern, body }: Job, map: PageMap, area: Rect): Steps {
  const whole = areaOf(pattern.cells);
  const pitch = pitchToFit(whole, LOCATOR);
  const grid = { x: rightOf(body) - whole.width * pitch, y: MARGIN, pitch };
  yield* sheet.repeated(map, drawCuts(sheet, whole, map, grid));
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
  const parts = Array.from(map.keys());
  return sides.flatMap(([arrow, cell]) => {
    const neighbour = parts.find((part) => contains(part, cell));
    return neighbour ? `${arrow} page ${map.get(neighbour)}` : [];
  });
}
