import type { View } from '../picture/view';
import { TRANSPARENT, type Labeller } from './labeller';

/** A run of one label along a scan line, measured in cells. */
export interface Run {
  label: number;
  from: number;
  to: number;
}

export type Axis = 'x' | 'y';

/** The cost of labelling one pixel of a textured picture, for `inSteps`. */
export const STEPS_PER_PIXEL = 24;
/** After this many identical pixels, the label cannot change until the colour does. */
const STABLE_REPEAT_COUNT = 3;

function getAxisGeometry(
  { bitmap, frame }: View,
  axis: Axis,
): Record<'start' | 'length' | 'cellSize' | 'size' | 'stride', number> {
  return axis === 'x'
    ? {
        start: frame.x,
        length: frame.width,
        cellSize: frame.width / frame.columns,
        size: bitmap.width,
        stride: 1,
      }
    : {
        start: frame.y,
        length: frame.height,
        cellSize: frame.height / frame.rows,
        size: bitmap.height,
        stride: bitmap.width,
      };
}

/** The runs along `axis`, `offset` cells from the frame's top or left side. The first and last are unbounded. */
export function scanLine(view: View, getLabel: Labeller, axis: Axis, offset: number): Run[] {
  const { words } = view.bitmap;
  const { start, length, cellSize, size, stride } = getAxisGeometry(view, axis);
  const crossAxis = getAxisGeometry(view, axis === 'x' ? 'y' : 'x');
  const line = Math.floor(crossAxis.start + offset * crossAxis.cellSize);
  const first = Math.max(0, Math.floor(start));
  const end = Math.min(size, Math.ceil(start + length));
  let run: Run = { label: TRANSPARENT, from: -Infinity, to: Infinity };
  const runs = [run];
  if (line < 0 || line >= crossAxis.size) return runs;
  const startRun = (label: number, pixel: number): void => {
    if (label === run.label) return;
    run.to = (pixel - start) / cellSize;
    run = { label, from: run.to, to: Infinity };
    runs.push(run);
  };
  let index = line * crossAxis.stride + first * stride;
  for (let pixel = first, repeatCount = 0, previousWord = 0; pixel < end; pixel++, index += stride) {
    repeatCount = words[index] === previousWord ? repeatCount + 1 : 0;
    if (repeatCount >= STABLE_REPEAT_COUNT) continue;
    previousWord = words[index];
    startRun(axis === 'x' ? getLabel(pixel, line) : getLabel(line, pixel), pixel);
  }
  startRun(TRANSPARENT, end);
  return runs;
}
