import type { Rect } from '../../pattern/geometry';
import type { Bitmap } from '../picture/bitmap';
import { getSamplePosition } from '../picture/sample-position';

export const RUN_LENGTH = 14;
const RUNS_PER_ROW = 40;

/** Run `index` of `count` short runs of pixels spread over `box`, alternately horizontal and vertical. */
export function readRun({ width, words }: Bitmap, box: Rect, index: number, count: number): number[] {
  const x = getSamplePosition(index, RUNS_PER_ROW, box.width) % box.width;
  const y = Math.floor((index * box.height) / count);
  const start = (box.y + y) * width + box.x + x;
  const isHorizontal = index % 2 === 0;
  const stride = isHorizontal ? 1 : width;
  const length = Math.min(RUN_LENGTH, isHorizontal ? box.width - x : box.height - y);
  const run: number[] = [];
  for (let offset = 0; offset < length; offset++) run.push(words[start + offset * stride]);
  return run;
}
