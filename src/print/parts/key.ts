import type { ColorCount } from '../../pattern/chart';
import { centerOf, clamp, type Rect } from '../../pattern/geometry';
import { packsFor } from '../../pattern/material';
import type { Steps } from '../../pattern/page';
import { getColorName } from '../../pattern/palette';
import { capitalized, withThousands } from '../../pattern/wording';
import type { Job } from '../job';
import { BLACK, DARK_GREY, HAIRLINE, RULE, THIN_LINE, WHITE } from '../paper';
import { bottomOf, lineFrom, rightOf } from '../shapes';
import type { Sheet, TextStyle } from '../sheet';
import { inkOn, LABEL_WIDTH } from './cells';
import type { KeyShape } from './key-shape';
import { packNoun } from './totals';

interface Column {
  heading: string;
  width: number;
  style?: Partial<TextStyle>;
  textOf(entry: ColorCount): string;
}

/** Shared out between the blocks. Wide gaps keep a count from being read with the next block's swatch. */
const ALL_BLOCK_GAPS = 60;
/** As shares of the row's height. */
const TEXT_SIZE = 0.6;
const SYMBOL_SIZE = 0.68;
const COLUMN_GAP = 0.45;
const SWATCH = { width: 1.5, height: 0.84 };
/** Room for the word "Symbol", and for a symbol on white beside its colour. */
const SYMBOL_COLUMN_WIDTH = 3.6;
/** As shares of what the figures leave of a row. */
const CODE_SHARE = { min: 0.16, max: 0.5 };
const SMALLEST_NAME = 5;
/** In the fullest key, headings are narrowed to leave room for the names. */
const CROWDED_HEADING_SCALE = 0.68;

function columnsOf(sheet: Sheet, job: Job, chart: ColorCount[], shape: KeyShape, width: number): Column[] {
  const { rowHeight } = shape;
  const headingScale = shape.packs && shape.names && shape.blocks > 2 ? CROWDED_HEADING_SCALE : 1;
  const measured = (heading: string, textOf: Column['textOf'], entries: ColorCount[]): Column => {
    const headingWidth = sheet.textWidth(heading) * headingScale;
    const widest = Math.max(headingWidth, ...entries.map(textOf).map(sheet.textWidth));
    return { heading, textOf, width: (widest * TEXT_SIZE + COLUMN_GAP) * rowHeight };
  };
  const figure = (noun: string, figureOf: (count: number) => number): Column => ({
    ...measured(capitalized(noun), ({ count }) => withThousands(figureOf(count)), chart.slice(0, 1)),
    style: { align: 'right' },
  });
  const pack = shape.packs ? packNoun(job) : null;
  const figures = [figure(job.craft.piece[1], (count) => count)];
  if (pack) figures.push(figure(pack[1], (count) => packsFor(count, job.pattern.material)));

  // Stitch trackers find the key by the headings Symbol, Number and Name.
  const forTrackers = job.options.layout === 'stitch';
  const swatch: Column = {
    heading: forTrackers ? 'Symbol' : '',
    width: (forTrackers ? SYMBOL_COLUMN_WIDTH : SWATCH.width + COLUMN_GAP) * rowHeight,
    textOf: () => '',
  };
  const code = measured(forTrackers ? 'Number' : 'Code', ({ color }) => color.code, chart);
  const room = figures.reduce((left, column) => left - column.width, width - swatch.width);
  if (!shape.names) return [swatch, { ...code, width: room }, ...figures];

  const codeWidth = room * clamp(code.width / room, CODE_SHARE);
  const name: Column = {
    heading: 'Name',
    width: room - codeWidth,
    style: { minSize: SMALLEST_NAME },
    textOf: ({ color }) => getColorName(color),
  };
  return [swatch, { ...code, width: codeWidth }, name, ...figures];
}

function drawSwatch(sheet: Sheet, { options }: Job, { index, color }: ColorCount, row: Rect): void {
  const width = SWATCH.width * row.height;
  const height = SWATCH.height * row.height;
  const place = { x: row.x, y: row.y + (row.height - height) / 2, width, height };
  const fills = options.layout === 'stitch' && options.blackAndWhite ? [WHITE, color] : [color];
  fills.forEach((fill, step) => {
    sheet.box({ ...place, x: place.x + step * width }, fill, THIN_LINE);
  });
  const label = sheet.labels[index];
  const needsExplaining = options.layout === 'stitch' || (options.showCodes && label !== color.code);
  if (!needsExplaining) return;
  sheet.write(label, centerOf(place), {
    size: SYMBOL_SIZE * row.height,
    color: inkOn(fills[0]),
    align: 'center',
    maxWidth: LABEL_WIDTH.square * width,
  });
}

/** Writes a colour's row, or without one the headings. */
function drawRow(sheet: Sheet, columns: readonly Column[], row: Rect, entry?: ColorCount): void {
  let place = { ...row, width: 0 };
  for (const { heading, width, style, textOf } of columns) {
    place = { ...row, x: rightOf(place), width };
    const at = { x: style?.align === 'right' ? rightOf(place) : place.x, y: centerOf(row).y };
    sheet.write(entry ? textOf(entry) : heading, at, {
      ...style,
      size: TEXT_SIZE * row.height,
      color: entry ? BLACK : DARK_GREY,
      maxWidth: width - (COLUMN_GAP / 2) * row.height,
    });
  }
  sheet.lines([lineFrom(row.x, bottomOf(row), row.width, 0)], entry ? HAIRLINE : RULE);
}

/** Draws the key from the top of `room`, across its width. */
export function* drawKey(sheet: Sheet, job: Job, chart: ColorCount[], shape: KeyShape, room: Rect): Steps {
  const { blocks, rowHeight: height } = shape;
  const gap = ALL_BLOCK_GAPS / blocks;
  const width = (room.width - (blocks - 1) * gap) / blocks;
  const columns = columnsOf(sheet, job, chart, shape, width);
  const rows = Math.ceil(chart.length / blocks);
  for (const [place, entry] of chart.entries()) {
    yield;
    const x = room.x + Math.floor(place / rows) * (width + gap);
    if (place % rows === 0) drawRow(sheet, columns, { x, y: room.y, width, height });
    const row = { x, y: room.y + (1 + (place % rows)) * height, width, height };
    drawSwatch(sheet, job, entry, row);
    drawRow(sheet, columns, row, entry);
  }
}
