import { stage, type Work } from '../../pattern/work';
import { createBitmap, packWord, type Bitmap } from './bitmap';
import { inSteps } from './in-steps';
import type { View } from './view';

/** The pixels that a cell covers along one axis. All but the first and last are covered in full. */
interface Span {
  cell: number;
  first: number;
  last: number;
  firstShare: number;
  /** Zero where the last pixel is the first. */
  lastShare: number;
}

/** Red, green and blue, each weighted by alpha, and then alpha. */
const SUMS_PER_CELL = 4;

/** The most pixels whose red and blue can be summed side by side in one signed integer. */
const MAX_PACKED_RUN = 128;

function computeSpans(start: number, length: number, cells: number, extent: number): Span[] {
  const spans: Span[] = [];
  for (let cell = 0; cell < cells; cell++) {
    const from = Math.max(0, start + (cell * length) / cells);
    const to = Math.min(extent, start + ((cell + 1) * length) / cells);
    if (to <= from) continue;
    const first = Math.floor(from);
    const last = Math.ceil(to) - 1;
    const firstShare = Math.min(to, first + 1) - from;
    spans.push({ cell, first, last, firstShare, lastShare: last > first ? to - last : 0 });
  }
  return spans;
}

function addSpan(words: Int32Array, rowStart: number, span: Span, weight: number, sums: Float64Array): void {
  const end = rowStart + span.last;
  const first = words[rowStart + span.first];
  const last = words[end];
  const firstAlpha = (first >>> 24) * span.firstShare;
  const lastAlpha = (last >>> 24) * span.lastShare;
  let r = (first & 255) * firstAlpha + (last & 255) * lastAlpha;
  let g = ((first >> 8) & 255) * firstAlpha + ((last >> 8) & 255) * lastAlpha;
  let b = ((first >> 16) & 255) * firstAlpha + ((last >> 16) & 255) * lastAlpha;
  let alpha = firstAlpha + lastAlpha;
  for (let index = rowStart + span.first + 1; index < end;) {
    const stop = end - index > MAX_PACKED_RUN ? index + MAX_PACKED_RUN : end;
    let opaqueCount = stop - index;
    let redBlue = 0;
    let green = 0;
    for (; index < stop; index++) {
      const word = words[index];
      const pixelAlpha = word >>> 24;
      if (pixelAlpha === 255) {
        redBlue += word & 0xff00ff;
        green += word & 0xff00;
        continue;
      }
      opaqueCount--;
      if (pixelAlpha === 0) continue;
      r += (word & 255) * pixelAlpha;
      g += ((word >> 8) & 255) * pixelAlpha;
      b += ((word >> 16) & 255) * pixelAlpha;
      alpha += pixelAlpha;
    }
    r += (redBlue & 0xffff) * 255;
    g += (green >> 8) * 255;
    b += (redBlue >> 16) * 255;
    alpha += opaqueCount * 255;
  }
  const to = span.cell * SUMS_PER_CELL;
  sums[to] += r * weight;
  sums[to + 1] += g * weight;
  sums[to + 2] += b * weight;
  sums[to + 3] += alpha * weight;
}

function getCoverage(pixel: number, span: Span): number {
  if (pixel === span.first) return span.firstShare;
  return pixel === span.last ? span.lastShare : 1;
}

/** One pixel per cell. Colour is weighted by covered area and by alpha; alpha is the share that is covered. */
export function* boxAverage({ bitmap, frame, extent }: View): Work<Bitmap> {
  const { columns, rows } = frame;
  const averaged = createBitmap(columns, rows);
  const columnSpans = computeSpans(frame.x, frame.width, columns, extent.width);
  const cellArea = (frame.width / columns) * (frame.height / rows);
  const lineCost = Math.min(frame.width, bitmap.width) + 8 * columns;
  const sums = new Float64Array(columns * SUMS_PER_CELL);
  for (const rowSpan of computeSpans(frame.y, frame.height, rows, extent.height)) {
    sums.fill(0);
    const accumulation = inSteps(rowSpan.last - rowSpan.first + 1, lineCost, (line) => {
      const y = rowSpan.first + line;
      const weight = getCoverage(y, rowSpan);
      for (let i = 0; i < columnSpans.length; i++)
        addSpan(bitmap.words, y * bitmap.width, columnSpans[i], weight, sums);
    });
    yield* stage(rowSpan.cell / rows, (rowSpan.cell + 1) / rows, accumulation);
    for (let x = 0, index = 0; x < columns; x++, index += SUMS_PER_CELL) {
      const alpha = sums[index + 3];
      if (alpha / cellArea < 0.5) continue;
      const word = packWord(
        sums[index] / alpha,
        sums[index + 1] / alpha,
        sums[index + 2] / alpha,
        alpha / cellArea,
      );
      averaged.words[rowSpan.cell * columns + x] = word;
    }
  }
  return averaged;
}
