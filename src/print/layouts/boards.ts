import type { Rect } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';
import { counted } from '../../pattern/wording';
import type { Job, PagePlan } from '../job';
import { drawKey } from '../parts/key';
import { type KeyShape } from '../parts/key-shape';
import { noteOf } from '../parts/margins';
import { drawPageKey, keyPages, pageKeyShape, pageKeyShapes } from '../parts/page-key';
import { drawRuler, RULER_HEIGHT } from '../parts/ruler';
import { drawNumbers, roomUnder, type Plot } from '../parts/rulings';
import { describeEmptyCells } from '../parts/squares';
import { describeArea, describePieces } from '../parts/totals';
import { below } from '../shapes';
import type { Sheet } from '../sheet';
import { drawAllColors, drawBareGrid, drawOneColor, GUIDE_EVERY, ROOMY_PITCH } from './board-cells';
import { boardParts, type BoardPart } from './board-parts';

const ONE_COLOR_KEY: KeyShape = { blocks: 1, rowHeight: 20, names: true, packs: false };
const SPARSE_NUMBERS = 5;

function isActualSize({ pattern }: Job): boolean {
  return pattern.material.pitchMm !== null;
}

function roomForKey(job: Job, plot: Plot): Rect {
  const room = roomUnder(plot, job.body);
  return isActualSize(job) ? below(room, room.y + RULER_HEIGHT) : room;
}

function* drawScales(sheet: Sheet, job: Job, plot: Plot): Steps {
  yield* drawNumbers(sheet, plot, plot.grid.pitch < ROOMY_PITCH ? SPARSE_NUMBERS : 1, GUIDE_EVERY);
  if (!isActualSize(job)) return;
  const room = roomUnder(plot, job.body);
  yield* sheet.repeated(`ruler at ${room.y}`, drawRuler(sheet, job.options.units, room));
}

function* drawBareBoard(sheet: Sheet, job: Job, plot: Plot): Steps {
  drawBareGrid(sheet, plot);
  yield* drawScales(sheet, job, plot);
}

function headingOf({ mirrored }: Job, name: string): string {
  return mirrored ? `${name} (mirrored)` : name;
}

/** The board's page, and after it the counts if they do not fit under the board. */
function allColorPages(job: Job, { name, plot, area, chart }: BoardPart): PagePlan[] {
  const keyRoom = roomForKey(job, plot);
  const keyFits = pageKeyShape(chart, keyRoom) !== undefined;
  const page: PagePlan = {
    heading: headingOf(job, name),
    note: noteOf(
      describeArea(area),
      describePieces(job, chart) + (keyFits ? '' : ', listed on the next page'),
      describeEmptyCells(job, plot.area, chart),
    ),
    area,
    *drawBody(sheet) {
      yield* drawAllColors(sheet, job, plot);
      yield* drawScales(sheet, job, plot);
      yield* drawPageKey(sheet, job, chart, keyRoom);
    },
  };
  return keyFits ? [page] : [page, ...keyPages(job, chart, pageKeyShapes(chart)[0], `${name}: colours`)];
}

function oneColorPages(job: Job, { name, plot, area, chart }: BoardPart): PagePlan[] {
  const where = describeArea(area);
  return chart.map((entry, place) => ({
    heading: headingOf(job, `${name}, colour ${place + 1} of ${chart.length}`),
    note: noteOf(where, counted(entry.count, job.craft.piece)),
    area,
    *drawBody(sheet) {
      yield* sheet.repeated(plot, drawBareBoard(sheet, job, plot));
      yield* drawOneColor(sheet, job, plot, entry.index);
      yield* drawKey(sheet, job, [entry], ONE_COLOR_KEY, roomForKey(job, plot));
    },
  }));
}

export function* boardPages(job: Job): Generator<PagePlan> {
  const pagesOf = job.options.colorAtATime ? oneColorPages : allColorPages;
  for (const part of boardParts(job)) yield* pagesOf(job, part);
}
