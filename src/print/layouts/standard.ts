import { sizeOf, type GridSize } from '../../pattern/cells';
import { splitIntoTiles } from '../../pattern/tiles';
import { chartOfArea, type Job, type PagePlan } from '../job';
import { noteOf } from '../parts/margins';
import { drawPageKey } from '../parts/page-key';
import { drawNumbers, fittedPitch, plotOf, roomForCells, roomUnder } from '../parts/rulings';
import { describeEmptyCells, drawSquares } from '../parts/squares';
import { describeArea, describePieces } from '../parts/totals';

export const STANDARD_TILE: GridSize = { columns: 40, rows: 40 };
const KEY_ROOM = 120;

export function* standardPages(job: Job): Generator<PagePlan> {
  const { body, options } = job;
  const tiles = splitIntoTiles(sizeOf(job.pattern.cells), STANDARD_TILE);
  const pitch = fittedPitch(tiles[0], roomForCells(body, KEY_ROOM));
  for (const area of tiles) {
    const chart = chartOfArea(job, area);
    yield {
      heading: describeArea(area),
      note: noteOf(describePieces(job, chart), describeEmptyCells(job, area, chart)),
      area,
      *drawBody(sheet) {
        const plot = plotOf(area, pitch, body);
        yield* drawSquares(sheet, job, plot, options.gridEvery);
        yield* drawNumbers(sheet, plot, 1, options.gridEvery);
        yield* drawPageKey(sheet, job, chart, roomUnder(plot, body));
      },
    };
  }
}
