import { clamp, type Rect, type Size } from '../../pattern/geometry';
import type { Layer } from './bitmap';

export type Placement = Omit<Layer, 'words'>;

export function longSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** From the picture's coordinates to a layer's pixels. */
export function toLayer(rect: Rect, { width, height, area }: Placement): Rect {
  const across = width / area.width;
  const down = height / area.height;
  return {
    x: (rect.x - area.x) * across,
    y: (rect.y - area.y) * down,
    width: rect.width * across,
    height: rect.height * down,
  };
}

export function fromLayer(rect: Rect, { width, height, area }: Placement): Rect {
  const across = area.width / width;
  const down = area.height / height;
  return {
    x: area.x + rect.x * across,
    y: area.y + rect.y * down,
    width: rect.width * across,
    height: rect.height * down,
  };
}

/** The whole pixels of a bitmap that lie within `padding` of a rectangle. There may be none. */
export function pixelsAround(rect: Rect, padding: number, bitmap: Size): Rect {
  const across = { min: 0, max: bitmap.width };
  const down = { min: 0, max: bitmap.height };
  const x = clamp(Math.floor(rect.x - padding), across);
  const y = clamp(Math.floor(rect.y - padding), down);
  const right = clamp(Math.ceil(rect.x + rect.width + padding), across);
  const bottom = clamp(Math.ceil(rect.y + rect.height + padding), down);
  return { x, y, width: right - x, height: bottom - y };
}
