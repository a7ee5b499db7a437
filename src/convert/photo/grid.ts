import { EMPTY } from '../../pattern/cells';
import type { Size } from '../../pattern/geometry';
import type { MatchContext } from '../match/targets';
import { addError, FILTER_RADIUS } from './blurred-error';
import type { InkOption } from './options';

/** The pattern under optimisation. Arrays per grid index are padded by `FILTER_RADIUS`, so loops need no bounds checks. */
export interface Grid extends Size {
  context: MatchContext;
  /** The padded row length. */
  stride: number;
  /** Per grid index: the assigned option, and its ink index for fast neighbour tests. */
  assigned: InkOption[];
  inkIndices: Int16Array;
  errors: Float32Array;
  /** Per grid index: a cost reduction per unit of lightness, which aligns dithering with local contrast. */
  lightnessBias: Float32Array;
  /** Per grid index: 1 if the next sweep must evaluate the cell. */
  dirtyFlags: Uint8Array;
  /** The cell count per ink index. */
  counts: Int32Array;
}

const UNASSIGNED: InkOption = { l: 0, a: 0, b: 0, inkIndex: EMPTY, cost: Infinity };

export function getGridIndex({ stride }: Grid, x: number, y: number): number {
  return (y + FILTER_RADIUS) * stride + FILTER_RADIUS + x;
}

export function createGrid({ width, height }: Size, context: MatchContext): Grid {
  const stride = width + 2 * FILTER_RADIUS;
  const length = stride * (height + 2 * FILTER_RADIUS);
  return {
    width,
    height,
    context,
    stride,
    assigned: new Array<InkOption>(length).fill(UNASSIGNED),
    inkIndices: new Int16Array(length).fill(EMPTY),
    errors: new Float32Array(length * 3),
    lightnessBias: new Float32Array(length),
    dirtyFlags: new Uint8Array(length).fill(1),
    counts: new Int32Array(context.palette.length),
  };
}

export function assignOption(
  { assigned, inkIndices, errors, counts }: Grid,
  index: number,
  option: InkOption,
): void {
  const previous = assigned[index];
  addError(errors, index * 3, option.l - previous.l);
  addError(errors, index * 3 + 1, option.a - previous.a);
  addError(errors, index * 3 + 2, option.b - previous.b);
  if (previous !== UNASSIGNED) counts[previous.inkIndex]--;
  counts[option.inkIndex]++;
  assigned[index] = option;
  inkIndices[index] = option.inkIndex;
}

/** The ink index per cell, without the padding. */
export function extractCells(grid: Grid): Int16Array {
  const { width, height, inkIndices } = grid;
  const cells = new Int16Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = getGridIndex(grid, 0, y);
    cells.set(inkIndices.subarray(start, start + width), y * width);
  }
  return cells;
}
