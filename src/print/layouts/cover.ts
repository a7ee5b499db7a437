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
  /** Key pages for the colours that overflow page 1. */
  keyPages: PagePlan[];
}

const TITLE_HEIGHT = 38;
const GAP = 16;
const CAPTION_HEIGHT = 13;
/** In points. Reserved for the caption above a picture or page map that is narrower than this. */
const CAPTION_WIDTH = 70;
const MAP_HEIGHT = 200;
const MAP_WIDTH = { min: 130, max: 170 };

/** Row height decreases with the colour count, to leave space for the picture. */
const KEY_SHAPES = [
  { maxColors: 24, blocks: 2, rowHeight: 14 },
  { maxColors: 40, blocks: 2, rowHeight: 13 },
  { maxColors: 60, blocks: 2, rowHeight: 11.5 },
];
const DENSEST_KEY = { maxColors: 102, blocks: 3, rowHeight: 11 };

/** Stitch trackers expect one colour on each line, so a key longer than this has its own pages. */
const TRACKER_KEY = { maxColors: 18, blocks: 1, rowHeight: 13.5 };

function planKey({ chart, options }: Job): { shape: KeyShape; coverColorCount: number } {
  const forTrackers = options.layout === 'stitch';
  const { maxColors, blocks, rowHeight } = forTrackers
    ? TRACKER_KEY
    : (KEY_SHAPES.find((shape) => chart.length <= shape.maxColors) ?? DENSEST_KEY);
  const names = forTrackers || hasNames(chart);
  return {
    shape: { blocks: names ? blocks : blocks + 1, rowHeight, names, packs: true },
    coverColorCount: forTrackers && chart.length > maxColors ? 0 : Math.min(chart.length, maxColors),
  };
}

/** Scales the picture to the largest size that fits in `bounds` beside the page map. */
function layOutOverview(patternArea: Rect, bounds: Rect): { picture: Grid; map: Grid } {
  const { x, y, width, height } = bounds;
  const pitch = pitchToFit(patternArea, { width: width - GAP - MAP_WIDTH.min, height });
  const mapX = x + Math.max(CAPTION_WIDTH, patternArea.width * pitch) + GAP;
  const maxMapSize = {
    width: Math.min(MAP_WIDTH.max, rightOf(bounds) - mapX - MAP_OVERHANG),
    height: Math.min(MAP_HEIGHT, height),
  };
  return { picture: { x, y, pitch }, map: { x: mapX, y, pitch: pitchToFit(patternArea, maxMapSize) } };
}

function drawCaption(sheet: Sheet, text: string, { x, y }: Grid): void {
  sheet.write(text, { x, y: y - CAPTION_HEIGHT + TYPE.note.size / 2 }, TYPE.note);
}

/** The unused areas to the right of the page map and below it. */
function findFreeAreas(body: Rect, picture: Rect, map: Rect): Rect[] {
  const getAreaFrom = (x: number, y: number): Rect => ({
    x,
    y,
    width: rightOf(body) - x,
    height: bottomOf(picture) - y,
  });
  const mapWidth = Math.max(CAPTION_WIDTH, map.width + MAP_OVERHANG);
  return [
    getAreaFrom(map.x + mapWidth + GAP, map.y - CAPTION_HEIGHT),
    getAreaFrom(map.x, bottomOf(map) + GAP),
  ];
}

function drawKeyEnd(sheet: Sheet, job: Job, coverColorCount: number, top: number): void {
  const { body, chart } = job;
  if (coverColorCount === chart.length) return drawTotal(sheet, job, top);
  const text = `${describePieces(job, chart)}. The colour chart ${coverColorCount > 0 ? 'continues' : 'is'} on page 2.`;
  sheet.write(text, { x: body.x, y: top + TOTAL_HEIGHT / 2 }, TYPE.body);
}

export function planCover(job: Job): Cover {
  const { body, chart, pattern } = job;
  const { shape, coverColorCount } = planKey(job);
  const tableHeight = coverColorCount > 0 ? keyHeight(coverColorCount, shape) : 0;

  function* draw(sheet: Sheet, map: PageMap): Steps {
    const titlePosition = { x: body.x, y: MARGIN + TYPE.title.size / 1.5 };
    sheet.write(pattern.name, titlePosition, { ...TYPE.title, maxWidth: body.width });
    yield;
    drawFacts(sheet, job, MARGIN + TITLE_HEIGHT);
    yield;

    const patternArea = areaOf(pattern.cells);
    const bounds = below(body, MARGIN + TITLE_HEIGHT + FACTS_HEIGHT + GAP + CAPTION_HEIGHT);
    const grids = layOutOverview(patternArea, {
      ...bounds,
      height: bounds.height - GAP - tableHeight - TOTAL_HEIGHT,
    });
    drawCaption(sheet, job.mirrored ? 'Mirrored pattern' : 'Finished pattern', grids.picture);
    yield* drawPicture(sheet, job, grids.picture);
    drawCaption(sheet, 'Page map', grids.map);
    yield* drawPageMap(sheet, job, map, grids.map);

    const picture = placeOf(grids.picture, patternArea);
    const keyTop = bottomOf(picture) + GAP;
    yield* drawKey(sheet, job, chart.slice(0, coverColorCount), shape, below(body, keyTop));
    drawKeyEnd(sheet, job, coverColorCount, keyTop + tableHeight);
    const areaBelowKey = below(body, keyTop + tableHeight + TOTAL_HEIGHT + GAP);
    drawAdvice(sheet, job, [...findFreeAreas(body, picture, placeOf(grids.map, patternArea)), areaBelowKey]);
  }

  return { draw, keyPages: keyPages(job, chart.slice(coverColorCount), shape, 'Colour chart') };
}
