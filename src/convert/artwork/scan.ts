import type { View } from '../picture/view';
import { CLEAR, type Labeller } from './labeller';

/** A stretch of one colour along a line across the frame, measured in cells. */
export interface Run {
  label: number;
  from: number;
  to: number;
}

export type Axis = 'x' | 'y';

/** After this many identical pixels in a row, the label cannot change until the colour does. */
const SETTLED = 3;

/** The runs met by travelling along `axis`, `place` cells from the frame's top or left side. */
export function scan({ bitmap, frame }: View, labelAt: Labeller, axis: Axis, place: number): Run[] {
  const { width, height, words } = bitmap;
  const x = { start: frame.x, cell: frame.width / frame.columns, length: frame.width, size: width, step: 1 };
  const y = {
    start: frame.y,
    cell: frame.height / frame.rows,
    length: frame.height,
    size: height,
    step: width,
  };
  const [{ start, cell, length, size, step }, across] = axis === 'x' ? [x, y] : [y, x];
  const line = Math.floor(across.start + place * across.cell);
  const first = Math.max(0, Math.floor(start));
  const end = Math.min(size, Math.ceil(start + length));
  let run: Run = { label: CLEAR, from: -Infinity, to: Infinity };
  const runs = [run];
  if (line < 0 || line >= across.size) return runs;
  const turnTo = (label: number, pixel: number): void => {
    if (label === run.label) return;
    run.to = (pixel - start) / cell;
    run = { label, from: run.to, to: Infinity };
    runs.push(run);
  };
  let at = line * across.step + first * step;
  for (let pixel = first, repeats = 0, last = 0; pixel < end; pixel++, at += step) {
    repeats = words[at] === last ? repeats + 1 : 0;
    if (repeats >= SETTLED) continue;
    last = words[at];
    turnTo(axis === 'x' ? labelAt(pixel, line) : labelAt(line, pixel), pixel);
  }
  turnTo(CLEAR, end);
  return runs;
}
