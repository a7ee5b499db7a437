import type { GridSize } from '../../pattern/cells';
import { boundsOf, type Rect, type Size } from '../../pattern/geometry';
import type { Bitmap, Layer } from './bitmap';
import type { Level } from './levels';
import { toLayer } from './rects';

/** The cells of a pattern, laid over a rectangle of the unrotated picture. */
export interface Frame extends Rect, GridSize {}

/** A frame, in the pixels of the bitmap that it is read from. */
export interface View {
  bitmap: Bitmap;
  frame: Frame;
  /** Where the picture ends. The last pixels of a shrunk copy can reach past it. */
  extent: Size;
}

const MIN_PIXELS_PER_CELL_SIDE = 4;

/** The sharpest level at which the frame holds at most `maxPixels`, as far as its cells allow. */
export function levelFor(levels: readonly Level[], frame: Frame, maxPixels: number): Level {
  const cellSide = Math.min(frame.width / frame.columns, frame.height / frame.rows);
  const fine = levels.filter(({ scale }) => scale === 1 || cellSide / scale >= MIN_PIXELS_PER_CELL_SIDE);
  const area = frame.width * frame.height;
  return fine.find(({ scale }) => area / (scale * scale) <= maxPixels) ?? fine[fine.length - 1];
}

export function viewOf(layer: Layer, frame: Frame, picture: Size): View {
  const whole = toLayer(boundsOf(picture), layer);
  return {
    bitmap: layer,
    frame: { ...frame, ...toLayer(frame, layer) },
    extent: {
      width: Math.min(layer.width, whole.x + whole.width),
      height: Math.min(layer.height, whole.y + whole.height),
    },
  };
}
