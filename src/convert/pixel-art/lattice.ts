import type { Size } from '../../pattern/geometry';
import type { Placement } from '../picture/rects';

/** Along one axis, sprite pixels meet at `offset` and at every multiple of `pitch` before and after it. */
export interface Spacing {
  pitch: number;
  offset: number;
}

export const MIN_PITCH = 2;
const MAX_PITCH_ERROR = 0.035;

export interface Lattice {
  x: Spacing;
  y: Spacing;
}

/** The sprite pixels whose centres lie between 0 and `length`. */
export function getCellsWithin({ pitch, offset }: Spacing, length: number): { start: number; count: number } {
  const start = offset - Math.round(offset / pitch) * pitch;
  return { start, count: Math.max(1, Math.round((length - start) / pitch)) };
}

export function placeGrid(picture: Size, { x, y }: Lattice): Placement {
  const columns = getCellsWithin(x, picture.width);
  const rows = getCellsWithin(y, picture.height);
  // Single precision makes a grid that fills the picture end exactly at its edge.
  const area = {
    x: columns.start,
    y: rows.start,
    width: Math.fround(columns.count * x.pitch),
    height: Math.fround(rows.count * y.pitch),
  };
  return { width: columns.count, height: rows.count, area };
}

export function isPitchMultiple(pitch: number, basePitch: number): boolean {
  const ratio = pitch / basePitch;
  return Math.abs(ratio - Math.round(ratio)) <= MAX_PITCH_ERROR * ratio;
}
