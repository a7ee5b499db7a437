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
  /** Where the picture ends. The last pixels of a downsampled level can extend past it. */
  extent: Size;
}

const MIN_PIXELS_PER_CELL_SIDE = 4;

/** The largest level at which `frame` covers at most `maxPixels`, subject to `MIN_PIXELS_PER_CELL_SIDE`. */
export function selectLevel(levels: readonly Level[], frame: Frame, maxPixels: number): Level {
  const cellSide = Math.min(frame.width / frame.columns, frame.height / frame.rows);
  const eligible = levels.filter(({ scale }) => scale === 1 || cellSide / scale >= MIN_PIXELS_PER_CELL_SIDE);
  const area = frame.width * frame.height;
  return eligible.find(({ scale }) => area / (scale * scale) <= maxPixels) ?? eligible[eligible.length - 1];
}

export function createView(layer: Layer, frame: Frame, picture: Size): View {
  const bounds = toLayer(boundsOf(picture), layer);
  return {
    bitmap: layer,
    frame: { ...frame, ...toLayer(frame, layer) },
    extent: {
      width: Math.min(layer.width, bounds.x + bounds.width),
      height: Math.min(layer.height, bounds.y + bounds.height),
    },
  };
}
