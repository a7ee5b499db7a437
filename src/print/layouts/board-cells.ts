import { EMPTY, type Cells } from '../../pattern/cells';
import { isLight, type Rgb } from '../../pattern/color';
import type { Grid, Steps } from '../../pattern/page';
import type { Job } from '../job';
import { BLACK, HAIRLINE, mixed, RULE } from '../paper';
import {
  cellLabel,
  cellsIn,
  disc,
  inkOn,
  LABEL_WIDTH,
  labelCells,
  paintCells,
  PEG,
  type CellLook,
} from '../parts/cells';
import { gridLines, HEAVY_LINE, type Plot } from '../parts/rulings';
import { drawSquares } from '../parts/squares';
import { outlineOf } from '../shapes';
import type { Sheet } from '../sheet';

export const GUIDE_EVERY = 10;

/** In points. Below this, a code needs the whole square and rows cannot each have a number. */
export const ROOMY_PITCH = 11;

const PIECE_DIAMETER = 0.94;
/** In points. */
const RIM_WIDTH = 0.45;

/** A light piece has a rim, so that it shows on white paper. */
function pieceLook(color: Rgb, pitch: number): CellLook {
  if (!isLight(color)) return { marks: [disc(PIECE_DIAMETER, color)] };
  const face = disc(PIECE_DIAMETER - (2 * RIM_WIDTH) / pitch, color);
  return { marks: [disc(PIECE_DIAMETER, mixed(color, BLACK, 0.5)), face] };
}

function* drawPieces(
  sheet: Sheet,
  { pattern, options }: Job,
  grid: Grid,
  cells: Cells,
  empty: CellLook,
): Steps {
  const { colors } = pattern;
  const { pitch } = grid;
  yield* paintCells(sheet, grid, cells, (value) =>
    value === EMPTY ? empty : pieceLook(colors[value], pitch),
  );
  if (!options.showCodes) return;
  yield* labelCells(sheet, grid, cells, (value) =>
    cellLabel(sheet, value, pitch, inkOn(colors[value]), LABEL_WIDTH.disc),
  );
}

function drawGuides(sheet: Sheet, plot: Plot): void {
  sheet.lines(gridLines(plot, GUIDE_EVERY), RULE);
  sheet.lines(outlineOf(plot.place), HEAVY_LINE);
}

export function* drawAllColors(sheet: Sheet, job: Job, plot: Plot): Steps {
  if (job.craft.dot === 'block' || plot.grid.pitch < ROOMY_PITCH) {
    return yield* drawSquares(sheet, job, plot, GUIDE_EVERY);
  }
  drawGuides(sheet, plot);
  yield* drawPieces(sheet, job, plot.grid, cellsIn(job.pattern.cells, plot.area), PEG);
}

export function drawBareGrid(sheet: Sheet, plot: Plot): void {
  sheet.lines(gridLines(plot, 1), HAIRLINE);
  drawGuides(sheet, plot);
}

export function* drawOneColor(sheet: Sheet, job: Job, plot: Plot, index: number): Steps {
  const cells = cellsIn(job.pattern.cells, plot.area).map((row) =>
    row.map((value) => (value === index ? value : EMPTY)),
  );
  yield* drawPieces(sheet, job, plot.grid, cells, {});
}
