import type { ColorCount } from '../../pattern/chart';
import type { Rect } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';
import type { Job, PagePlan } from '../job';
import type { Sheet } from '../sheet';
import { drawKey } from './key';
import { hasNames, keyCapacity, keyHeight, type KeyShape } from './key-shape';
import { drawTotal, TOTAL_HEIGHT } from './totals';

/** For the key under a chart, from the most to the least generous. */
const PAGE_KEY_SHAPES: readonly KeyShape[] = [
  { blocks: 3, rowHeight: 12, names: true, packs: false },
  { blocks: 4, rowHeight: 10.5, names: true, packs: false },
  { blocks: 5, rowHeight: 12, names: false, packs: false },
  { blocks: 6, rowHeight: 10, names: false, packs: false },
];

export function pageKeyShapes(chart: readonly ColorCount[]): readonly KeyShape[] {
  return hasNames(chart) ? PAGE_KEY_SHAPES : PAGE_KEY_SHAPES.filter(({ names }) => !names);
}

export function pageKeyShape(chart: readonly ColorCount[], room: Rect): KeyShape | undefined {
  return pageKeyShapes(chart).find((shape) => keyHeight(chart.length, shape) <= room.height);
}

/** Lists a page's own colours under its chart, if they fit. */
export function* drawPageKey(sheet: Sheet, job: Job, chart: ColorCount[], room: Rect): Steps {
  const shape = pageKeyShape(chart, room);
  if (shape) yield* drawKey(sheet, job, chart, shape, room);
}

/** Pages that hold only a key. One with packs is the whole pattern's, so it ends with the total. */
export function keyPages(job: Job, chart: ColorCount[], shape: KeyShape, heading: string): PagePlan[] {
  const { body } = job;
  const capacity = keyCapacity(body.height - TOTAL_HEIGHT, shape);
  const pageCount = Math.ceil(chart.length / capacity);
  return Array.from({ length: pageCount }, (_, page) => ({
    heading,
    note: 'Commonest colours first',
    *drawBody(sheet) {
      const part = chart.slice(page * capacity, (page + 1) * capacity);
      yield* drawKey(sheet, job, part, shape, body);
      if (shape.packs && page === pageCount - 1)
        drawTotal(sheet, job, body.y + keyHeight(part.length, shape));
    },
  }));
}
