import { areaOf } from '../../pattern/cells';
import type { Rect } from '../../pattern/geometry';
import type { Steps } from '../../pattern/page';
import type { Job, PageMap, PagePlan } from '../job';
import { MARGIN, TYPE } from '../paper';
import { drawFacts, FACTS_HEIGHT } from '../parts/facts';
import { drawKey, keyHeight, type KeyShape } from '../parts/key';
import { keyPages } from '../parts/page-key';
import { drawPageMap } from '../parts/page-map';
import { drawPicture } from '../parts/picture';
import { describePieces, drawTotal, TOTAL_HEIGHT } from '../parts/totals';
import { below, pitchToFit, rightOf } from '../shapes';
import type { Sheet } from '../sheet';

export interface Cover {
  draw(sheet: Sheet, map: PageMap): Steps;
  /** For the colours that page 1 cannot hold. */
  keyPages: PagePlan[];
}

const TITLE_HEIGHT = 38;
const GAP = 16;
const CAPTION_HEIGHT = 13;
const MAP_WIDTH = { min: 130, max: 170 };

/** The key tightens as colours are added, so that the picture keeps some room. */
const KEY_SHAPES = [
  { upTo: 24, blocks: 2, rowHeight: 14 },
  { upTo: 40, blocks: 2, rowHeight: 13 },
  { upTo: 60, blocks: 2, rowHeight: 11.5 },
];
const FULLEST_KEY = { upTo: 102, blocks: 3, rowHeight: 11 };

/** Stitch trackers expect one colour on each line, so a key longer than this has its own pages. */
const TRACKER_KEY = { upTo: 18, blocks: 1, rowHeight: 14.5 };

function planKey({ chart, options }: Job): { shape: KeyShape; onCover: number } {
  const forTrackers = options.layout === 'stitch';
  const { upTo, ...size } = forTrackers
    ? TRACKER_KEY
    : (KEY_SHAPES.find((shape) => chart.length <= shape.upTo) ?? FULLEST_KEY);
  return {
    shape: { ...size, names: true, packs: true },
    onCover: forTrackers && chart.length > upTo ? 0 : Math.min(chart.length, upTo),
  };
}

/** Draws the picture with the page map beside it, and returns the height that they take. */
function* drawOverview(sheet: Sheet, job: Job, map: PageMap, room: Rect): Generator<void, number, void> {
  const whole = areaOf(job.pattern.cells);
  const { y, height } = below(room, room.y + CAPTION_HEIGHT);
  const pitch = pitchToFit(whole, { width: room.width - GAP - MAP_WIDTH.min, height });
  const mapWidth = Math.min(MAP_WIDTH.max, room.width - GAP - whole.width * pitch);
  const mapGrid = { x: rightOf(room) - mapWidth, y, pitch: pitchToFit(whole, { width: mapWidth, height }) };

  const caption = (text: string, x: number): void =>
    sheet.write(text, { x, y: room.y + TYPE.note.size / 2 }, TYPE.note);
  caption(job.mirrored ? 'Mirrored, as it lies on the boards' : 'Finished pattern', room.x);
  yield* drawPicture(sheet, job, { x: room.x, y, pitch });
  caption('Page map', mapGrid.x);
  yield* drawPageMap(sheet, job, map, mapGrid);
  return CAPTION_HEIGHT + whole.height * pitch;
}

export function planCover(job: Job): Cover {
  const { body, chart, pattern } = job;
  const { shape, onCover } = planKey(job);
  const tableHeight = onCover > 0 ? keyHeight(onCover, shape) : 0;

  function* draw(sheet: Sheet, map: PageMap): Steps {
    const titleAt = { x: body.x, y: MARGIN + TYPE.title.size / 1.5 };
    sheet.write(pattern.name, titleAt, { ...TYPE.title, maxWidth: body.width });
    yield;
    drawFacts(sheet, job, MARGIN + TITLE_HEIGHT);
    yield;

    const room = below(body, MARGIN + TITLE_HEIGHT + FACTS_HEIGHT + GAP);
    const height = room.height - GAP - tableHeight - TOTAL_HEIGHT;
    const keyTop = room.y + (yield* drawOverview(sheet, job, map, { ...room, height })) + GAP;
    yield* drawKey(sheet, job, chart.slice(0, onCover), shape, below(body, keyTop));

    const keyBottom = keyTop + tableHeight;
    if (onCover === chart.length) return drawTotal(sheet, job, keyBottom);
    const pointer = `The colour chart ${onCover > 0 ? 'continues' : 'is'} on page 2.`;
    sheet.write(
      `${describePieces(job, chart)}. ${pointer}`,
      { x: body.x, y: keyBottom + TOTAL_HEIGHT / 2 },
      TYPE.body,
    );
  }

  return { draw, keyPages: keyPages(job, chart.slice(onCover), shape, 'Colour chart') };
}
