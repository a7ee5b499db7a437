import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { colorGap, isOpaque } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { scattered } from '../picture/scattered';

export const RUN_LENGTH = 14;
const RUNS_PER_ROW = 40;
const MAX_RUNS = 1600;
const MARGIN_NOISE = 7;

/** Short rows and columns of pixels from all over the box, except those wholly transparent or `margin`. */
export function* sampleRuns(bitmap: Bitmap, box: Rect, margin: number): Work<number[][]> {
  const { width, words } = bitmap;
  const count = Math.min(MAX_RUNS, box.width * box.height);
  const runs: number[][] = [];
  yield* inSteps(count, 3 * RUN_LENGTH, (index) => {
    const x = scattered(index, RUNS_PER_ROW, box.width) % box.width;
    const y = Math.floor((index * box.height) / count);
    const start = (box.y + y) * width + box.x + x;
    const [step, room] = index % 2 === 0 ? [1, box.width - x] : [width, box.height - y];
    const run: number[] = [];
    for (let i = 0; i < RUN_LENGTH && i < room; i++) run.push(words[start + i * step]);
    if (run.some((word) => isOpaque(word) && colorGap(word, margin) > MARGIN_NOISE)) runs.push(run);
  });
  return runs;
}
