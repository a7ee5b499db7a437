import type { Steps } from '../../pattern/page';
import type { Job, PageMap, PagePlan } from '../job';
import { MARGIN, PAPER, TYPE } from '../paper';
import { rightOf } from '../shapes';
import type { Sheet } from '../sheet';
import { describeNeighbours, drawLocator, LOCATOR } from './page-map';

/** The middle of each line of the header, from the top of the page. */
const LINES = { heading: MARGIN + 8, note: MARGIN + 25, neighbours: MARGIN + 37 };
const PAGE_NUMBER_WIDTH = 90;
const SEPARATOR = '  ·  ';

/** Joins the remarks that apply into one line. */
export function noteOf(...remarks: (string | false)[]): string {
  return remarks.filter(Boolean).join(SEPARATOR);
}

export function* drawHeader(sheet: Sheet, job: Job, { heading, note, area }: PagePlan, map: PageMap): Steps {
  const { x, width } = job.body;
  const maxWidth = width - LOCATOR.width - TYPE.note.size;
  sheet.write(heading, { x, y: LINES.heading }, { ...TYPE.heading, maxWidth });
  sheet.write(note, { x, y: LINES.note }, { ...TYPE.note, maxWidth });
  if (!area || map.size === 1) return;
  sheet.write(
    noteOf(...describeNeighbours(map, area)),
    { x, y: LINES.neighbours },
    { ...TYPE.note, maxWidth },
  );
  yield* drawLocator(sheet, job, map, area);
}

export function drawFooter(sheet: Sheet, { pattern, options, body }: Job, page: number, pages: number): void {
  const y = PAPER[options.paperSize].height - MARGIN - TYPE.note.size / 1.5;
  sheet.write(pattern.name, { x: body.x, y }, { ...TYPE.note, maxWidth: body.width - PAGE_NUMBER_WIDTH });
  sheet.write(`Page ${page} of ${pages}`, { x: rightOf(body), y }, { ...TYPE.note, align: 'right' });
}
