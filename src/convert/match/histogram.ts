import { EMPTY } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { HALF_ALPHA } from '../picture/bitmap';
import { runInBatches } from './batches';

/** Masks for packed RGB: one bin per colour, or bins of eight levels per channel. */
export const EXACT_BIN_MASK = 0xffffff;
export const COARSE_BIN_MASK = 0xf8f8f8;

/** The green-channel difference between neighbours at which edge strength reaches 1. */
const EDGE_CONTRAST = 64;

/** Every field is a sum over the bin's cells. */
export interface ColorBin extends Rgb {
  cellCount: number;
  /** About 1 per cell; higher at the centre of the picture and along edges. */
  saliency: number;
}

export interface Histogram {
  bins: ColorBin[];
  /** Per cell: an index into `bins`, or `EMPTY`. */
  binIndices: Int32Array;
}

function addRow(
  { bins, binIndices }: Histogram,
  { width, height, data }: Pixels,
  y: number,
  mask: number,
  indexByKey: Map<number, number>,
): void {
  const normalizedY = (2 * y + 1) / height - 1;
  let previousKey = -1;
  let binIndex = EMPTY;
  for (let x = 0, cell = y * width; x < width; x++, cell++) {
    const offset = cell * 4;
    if (data[offset + 3] < HALF_ALPHA) continue;
    const r = data[offset];
    const g = data[offset + 1];
    const b = data[offset + 2];
    const key = ((r << 16) | (g << 8) | b) & mask;
    if (key !== previousKey) binIndex = indexByKey.get(key) ?? bins.length;
    if (binIndex === bins.length) {
      bins.push({ r: 0, g: 0, b: 0, cellCount: 0, saliency: 0 });
      indexByKey.set(key, binIndex);
    }
    previousKey = key;
    const normalizedX = (2 * x + 1) / width - 1;
    const centrality = (1 - normalizedX * normalizedX) * (1 - normalizedY * normalizedY);
    const gradient = x > 0 ? (g - data[offset - 3]) / EDGE_CONTRAST : 0;
    const edgeStrength = gradient * gradient < 1 ? gradient * gradient : 1;
    const bin = bins[binIndex];
    bin.r += r;
    bin.g += g;
    bin.b += b;
    bin.cellCount++;
    bin.saliency += (0.5 + centrality) * (1 + edgeStrength);
    binIndices[cell] = binIndex;
  }
}

/** A picture has far fewer bins than cells, so colour differences are computed per bin. */
export function* buildHistogram(pixels: Pixels, mask: number): Work<Histogram> {
  const histogram: Histogram = {
    bins: [],
    binIndices: new Int32Array(pixels.width * pixels.height).fill(EMPTY),
  };
  const indexByKey = new Map<number, number>();
  yield* runInBatches(pixels.height, 0.7 * pixels.width, (y) =>
    addRow(histogram, pixels, y, mask, indexByKey),
  );
  return histogram;
}

export function getMeanColor({ r, g, b, cellCount }: ColorBin): Rgb {
  return { r: Math.round(r / cellCount), g: Math.round(g / cellCount), b: Math.round(b / cellCount) };
}

export function sumCellCounts(groups: readonly { cellCount: number }[]): number {
  return groups.reduce((total, { cellCount }) => total + cellCount, 0);
}
