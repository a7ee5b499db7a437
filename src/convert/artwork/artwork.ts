import type { Work } from '../../pattern/work';
import { createBitmap, type Bitmap, type EdgeMode } from '../picture/bitmap';
import type { View } from '../picture/view';
import { fillAreas } from './areas';
import { scanCenterLines } from './center-lines';
import { cleanStrokes } from './clean-strokes';
import { findCrossings } from './crossings';
import { drawStrokes } from './draw-strokes';
import { createLabeller, TRANSPARENT } from './labeller';

/** Gives each cell one of `colors`: areas by the largest coverage, then thin strokes on top. */
export function* rasterizeArtwork(view: View, colors: number[], edges: EdgeMode): Work<Bitmap> {
  const { columns, rows } = view.frame;
  const getLabel = createLabeller(view.bitmap, colors, edges);
  const centerLines = yield* scanCenterLines(view, getLabel);
  const areas = yield* fillAreas(view, getLabel, centerLines, colors);
  const drawing = yield* drawStrokes(areas, columns, yield* findCrossings(centerLines, colors));
  yield* cleanStrokes(drawing);
  const labels = drawing.cells;
  const cells = createBitmap(columns, rows);
  for (let cell = 0; cell < labels.length; cell++) {
    if (labels[cell] !== TRANSPARENT) cells.words[cell] = colors[labels[cell]];
  }
  return cells;
}
