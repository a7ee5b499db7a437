import { EMPTY } from '../../pattern/cells';
import { totalOf, type ColorCount } from '../../pattern/chart';
import type { Size } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';
import type { Job } from '../job';
import type { Sheet } from '../sheet';
import { cellLabel, cellsIn, inkOn, labelCells, paintCells, PEG } from './cells';
import { drawGrid, type Plot } from './rulings';

/** The legend for empty cells, where the area has any. */
export function describeEmptyCells({ craft }: Job, area: Size, chart: readonly ColorCount[]): string | false {
  return totalOf(chart) < area.width * area.height && `A small dot means no ${craft.piece[0]}`;
}

/** Coloured squares on a ruled grid, labelled if the options say so. */
export function* drawSquares(sheet: Sheet, { pattern, options }: Job, plot: Plot, heavyEvery: number): Steps {
  const { colors } = pattern;
  const { grid } = plot;
  const cells = cellsIn(pattern.cells, plot.area);
  yield* paintCells(sheet, grid, cells, (value) => (value === EMPTY ? PEG : { fill: colors[value] }));
  yield* drawGrid(sheet, plot, heavyEvery);
  if (!options.showCodes) return;
  yield* labelCells(sheet, grid, cells, (value) => cellLabel(sheet, value, grid.pitch, inkOn(colors[value])));
}
