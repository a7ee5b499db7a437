import type { Size } from '../../pattern/geometry';
import type { Placement } from '../picture/rects';

/** Along one axis, sprite pixels meet at `offset` and at every multiple of `pitch` before and after it. */
export interface Spacing {
  pitch: number;
  offset: number;
}

export const MIN_PITCH = 2;

export interface Lattice {
  x: Spacing;
  y: Spacing;
}

/** The sprite pixels whose centres lie between 0 and `length`. */
export function pixelsWithin({ pitch, offset }: Spacing, length: number): { start: number; count: number } {
  const start = offset - Math.round(offset / pitch) * pitch;
  return { start, count: Math.max(1, Math.round((length - start) / pitch)) };
}

export function gridOver(picture: Size, { x, y }: Lattice): Placement {
  const across = pixelsWithin(x, picture.width);
  const down = pixelsWithin(y, picture.height);
  // Single precision makes a grid that fills the picture end exactly at its edge.
  const area = {
    x: across.start,
    y: down.start,
    width: Math.fround(across.count * x.pitch),
    height: Math.fround(down.count * y.pitch),
  };
  return { width: across.count, height: down.count, area };
}
