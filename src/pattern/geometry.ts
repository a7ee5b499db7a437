export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Range {
  min: number;
  max: number;
}

/** Rows of sRGB red, green, blue and alpha bytes, not premultiplied. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export function clamp(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function centerOf(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function rectAround(center: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function boundsOf({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function contains(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && y >= rect.y && x < rect.x + rect.width && y < rect.y + rect.height;
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
