import type { Work } from '../../pattern/work';
import { createBitmap, type Bitmap } from '../picture/bitmap';
import { isOpaque, getLuma } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import type { View } from '../picture/view';

/** A cell no wider than this, in pixels, takes the pixel under its centre. */
const MAX_SINGLE_SAMPLE_SIDE = 1.5;
/** Slightly past the centre, so that a cell centred on a border always falls to the same side. */
const CENTER_OFFSETS = [0.5 + 1e-6];
const SPREAD_OFFSETS = [0.2, CENTER_OFFSETS[0], 0.8];

/** The colour of most of the samples where there is one, and never a mixture. */
function getMedianByLuma(samples: number[]): number {
  const lumas: number[] = [];
  for (let i = 0; i < samples.length; i++) lumas.push(getLuma(samples[i]));
  const middle = samples.length >> 1;
  for (let i = 0; ; i++) {
    let darkerCount = 0;
    for (let j = 0; j < lumas.length; j++)
      if (lumas[j] < lumas[i] || (lumas[j] === lumas[i] && j < i)) darkerCount++;
    if (darkerCount === middle) return samples[i];
  }
}

/** Gives each cell the colour of one pixel under it. */
export function* sampleCells({ bitmap, frame }: View): Work<Bitmap> {
  const { width, height, words } = bitmap;
  const { columns, rows } = frame;
  const cells = createBitmap(columns, rows);
  const offsets = frame.width / columns <= MAX_SINGLE_SAMPLE_SIDE ? CENTER_OFFSETS : SPREAD_OFFSETS;
  const count = offsets.length * offsets.length;
  yield* inSteps(columns * rows, 16 * count, (cell) => {
    const samples: number[] = [];
    for (let j = 0; j < offsets.length; j++) {
      const y = Math.floor(frame.y + ((Math.floor(cell / columns) + offsets[j]) * frame.height) / rows);
      for (let i = 0; i < offsets.length && y >= 0 && y < height; i++) {
        const x = Math.floor(frame.x + (((cell % columns) + offsets[i]) * frame.width) / columns);
        if (x >= 0 && x < width && isOpaque(words[y * width + x])) samples.push(words[y * width + x]);
      }
    }
    if (2 * samples.length > count) cells.words[cell] = getMedianByLuma(samples) | (255 << 24);
  });
  return cells;
}
