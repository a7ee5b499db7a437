import type { Pixels, Point, Rect, Size } from '../../pattern/geometry';

export function createWhiteBitmap({ width, height }: Size): Pixels {
  return { width, height, data: new Uint8Array(width * height * 4).fill(255) };
}

/** Copies `area` of `source` into `bitmap`, with its top left corner at `position`. */
export function copyPixels(source: Pixels, area: Rect, bitmap: Pixels, position: Point): void {
  for (let row = 0; row < area.height; row++) {
    const start = 4 * ((area.y + row) * source.width + area.x);
    bitmap.data.set(
      source.data.subarray(start, start + 4 * area.width),
      4 * ((position.y + row) * bitmap.width + position.x),
    );
  }
}
