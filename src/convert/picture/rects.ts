import { clamp, type Rect, type Size } from '../../pattern/geometry';
import type { Layer } from './bitmap';

export type Placement = Omit<Layer, 'words'>;

export function getLongSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** From the picture's coordinates to a layer's pixels. */
export function toLayer(rect: Rect, { width, height, area }: Placement): Rect {
  const scaleX = width / area.width;
  const scaleY = height / area.height;
  return {
    x: (rect.x - area.x) * scaleX,
    y: (rect.y - area.y) * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

export function fromLayer(rect: Rect, { width, height, area }: Placement): Rect {
  const scaleX = area.width / width;
  const scaleY = area.height / height;
  return {
    x: area.x + rect.x * scaleX,
    y: area.y + rect.y * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

/** The whole pixels of `bitmap` that lie within `padding` of `rect`. The result may be empty. */
export function getPixelBounds(rect: Rect, padding: number, bitmap: Size): Rect {
  const rangeX = { min: 0, max: bitmap.width };
  const rangeY = { min: 0, max: bitmap.height };
  const x = clamp(Math.floor(rect.x - padding), rangeX);
  const y = clamp(Math.floor(rect.y - padding), rangeY);
  const right = clamp(Math.ceil(rect.x + rect.width + padding), rangeX);
  const bottom = clamp(Math.ceil(rect.y + rect.height + padding), rangeY);
  return { x, y, width: right - x, height: bottom - y };
}
