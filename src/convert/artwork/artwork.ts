import type { Work } from '../../pattern/work';
import { blankBitmap, type Bitmap, type Edges } from '../picture/bitmap';
import type { View } from '../picture/view';
import { fillAreas } from './areas';
import { findCrossings } from './crossings';
import { drawStrokes } from './draw-strokes';
import { CLEAR, labellerFor } from './labeller';
import { thinStrokes } from './thin-strokes';
import { tidyStrokes } from './tidy';

/** Gives each cell one of the artist's colours: areas by what covers most, then thin strokes on top. */
export function* artworkCells(view: View, colors: number[], edges: Edges): Work<Bitmap> {
  const { columns, rows } = view.frame;
  const labelAt = labellerFor(view.bitmap, colors, edges);
  const areas = yield* fillAreas(view, labelAt, colors);
  const strokes = yield* thinStrokes(yield* findCrossings(view, labelAt, colors));
  const drawing = yield* drawStrokes(areas, columns, strokes);
  yield* tidyStrokes(drawing);
  const labels = drawing.cells;
  const cells = blankBitmap(columns, rows);
  for (let cell = 0; cell < labels.length; cell++) {
    if (labels[cell] !== CLEAR) cells.words[cell] = colors[labels[cell]];
  }
  return cells;
}
