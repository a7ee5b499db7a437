import { areaOf } from '../../pattern/cells';
import type { Rect } from '../../pattern/geometry';
import { placeOf, type Grid, type Steps } from '../../pattern/page';
import type { Job, PageMap, PagePlan } from '../job';
import { MARGIN, TYPE } from '../paper';
import { drawAdvice } from '../parts/advice';
import { drawFacts, FACTS_HEIGHT } from '../parts/facts';
import { drawKey } from '../parts/key';
import { hasNames, keyHeight, type KeyShape } from '../parts/key-shape';
import { keyPages } from '../parts/page-key';
import { drawPageMap, MAP_OVERHANG } from '../parts/page-map';
import { drawPicture } from '../parts/picture';
import { describePieces, drawTotal, TOTAL_HEIGHT } from '../parts/totals';
import { below, bottomOf, pitchToFit, rightOf } from '../shapes';
import type { Sheet } from '../sheet';

export interface Cover {
  draw(sheet: Sheet, map: PageMap): Steps;
  /** For the colours that page 1 cannot hold. */
  keyPages: PagePlan[];
}

const TITLE_HEIGHT = 38;
const GAP = 16;
const CAPTION_HEIGHT = 13;
/** Room for its caption. */
const NARROWEST_PICTURE = 70;
const MAP_HEIGHT = 200;
const MAP_WIDTH = { min: 130, max: 170 };

/** The key tightens as colours are added, so that the picture keeps some room. */
const KEY_SHAPES = [
  { upTo: 24, blocks: 2, rowHeight: 14 },
  { upTo: 40, blocks: 2, rowHeight: 13 },
  { upTo: 60, blocks: 2, rowHeight: 11.5 },
];
const FULLEST_KEY = { upTo: 102, blocks: 3, rowHeight: 11 };

/** Stitch trackers expect one colour on each line, so a key longer than this has its own pages. */
const TRACKER_KEY = { upTo: 18, blocks: 1, rowHeight: 13.5 };

function planKey({ chart, options }: Job): { shape: KeyShape; onCover: number } {
  const forTrackers = options.layout === 'stitch';
  const { upTo, blocks, rowHeight } = forTrackers
    ? TRACKER_KEY
    : (KEY_SHAPES.find((shape) => chart.length <= shape.upTo) ?? FULLEST_KEY);
  const names = forTrackers || hasNames(chart);
  return {
    shape: { blocks: names ? blocks : blocks + 1, rowHeight, names, packs: true },
    onCover: forTrackers && chart.length > upTo ? 0 : Math.min(chart.length, upTo),
  };
}

/** The picture as large as the room allows, with the page map beside it. */
function overviewGrids(whole: Rect, room: Rect): { picture: Grid; map: Grid } {
  const { x, y, width, height } = room;
  const pitch = pitchToFit(whole, { width: width - GAP - MAP_WIDTH.min, height });
  const mapX = x + Math.max(NARROWEST_PICTURE, whole.width * pitch) + GAP;
  const mapRoom = {
    width: Math.min(MAP_WIDTH.max, rightOf(room) - mapX - MAP_OVERHANG),
    height: Math.min(MAP_HEIGHT, height),
  };
  return { picture: { x, y, pitch }, map: { x: mapX, y, pitch: pitchToFit(whole, mapRoom) } };
}

function drawCaption(sheet: Sheet, text: string, { x, y }: Grid): void {
  sheet.write(text, { x, y: y - CAPTION_HEIGHT + TYPE.note.size / 2 }, TYPE.note);
}

/** What the overview leaves free beside the map and under it. */
function spareRooms(body: Rect, picture: Rect, map: Rect): Rect[] {
  const from = (x: number, y: number): Rect => ({
    x,
    y,
    width: rightOf(body) - x,
    height: bottomOf(picture) - y,
  });
  return [from(rightOf(map) + GAP, map.y - CAPTION_HEIGHT), from(map.x, bottomOf(map) + GAP)];
}

function drawKeyEnd(sheet: Sheet, job: Job, onCover: number, top: number): void {
  const { body, chart } = job;
  if (onCover === chart.length) return drawTotal(sheet, job, top);
  const text = `${describePieces(job, chart)}. The colour chart ${onCover > 0 ? 'continues' : 'is'} on page 2.`;
  sheet.write(text, { x: body.x, y: top + TOTAL_HEIGHT / 2 }, TYPE.body);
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

    const whole = areaOf(pattern.cells);
    const room = below(body, MARGIN + TITLE_HEIGHT + FACTS_HEIGHT + GAP + CAPTION_HEIGHT);
    const grids = overviewGrids(whole, { ...room, height: room.height - GAP - tableHeight - TOTAL_HEIGHT });
    drawCaption(sheet, job.mirrored ? 'Mirrored pattern' : 'Finished pattern', grids.picture);
    yield* drawPicture(sheet, job, grids.picture);
    drawCaption(sheet, 'Page map', grids.map);
    yield* drawPageMap(sheet, job, map, grids.map);

    const picture = placeOf(grids.picture, whole);
    const keyTop = bottomOf(picture) + GAP;
    yield* drawKey(sheet, job, chart.slice(0, onCover), shape, below(body, keyTop));
    drawKeyEnd(sheet, job, onCover, keyTop + tableHeight);
    const underKey = below(body, keyTop + tableHeight + TOTAL_HEIGHT + GAP);
    drawAdvice(sheet, job, [...spareRooms(body, picture, placeOf(grids.map, whole)), underKey]);
  }

  return { draw, keyPages: keyPages(job, chart.slice(onCover), shape, 'Colour chart') };
}
