import { sizeOf, type GridSize } from '../../pattern/cells';
import { splitIntoTiles } from '../../pattern/tiles';
import { chartOfArea, type Job, type PagePlan } from '../job';
import { noteOf } from '../parts/margins';
import { drawPageKey, pageKeyShape } from '../parts/page-key';
import { drawNumbers, fittedPitch, plotOf, roomForCells, roomUnder } from '../parts/rulings';
import { describeEmptyCells, drawSquares } from '../parts/squares';
import { describeArea, describePieces } from '../parts/totals';

export const STANDARD_TILE: GridSize = { columns: 40, rows: 40 };
/** In points. Reserved below the grid for the tile's colour key. */
const MIN_KEY_HEIGHT = 120;

export function* planStandardPages(job: Job): Generator<PagePlan> {
  const { body, options } = job;
  const tiles = splitIntoTiles(sizeOf(job.pattern.cells), STANDARD_TILE);
  const pitch = fittedPitch(tiles[0], roomForCells(body, MIN_KEY_HEIGHT));
  for (const area of tiles) {
    const chart = chartOfArea(job, area);
    const plot = plotOf(area, pitch, body);
    const keyBounds = roomUnder(plot, body);
    const keyFits = pageKeyShape(chart, keyBounds) !== undefined;
    yield {
      heading: describeArea(area),
      note: noteOf(
        describePieces(job, chart),
        describeEmptyCells(job, area, chart),
        !keyFits && 'The colour chart starts on page 1',
      ),
      area,
      *drawBody(sheet) {
        yield* drawSquares(sheet, job, plot, options.gridEvery);
        yield* drawNumbers(sheet, plot, 1, options.gridEvery);
        yield* drawPageKey(sheet, job, chart, keyBounds);
      },
    };
  }
}
