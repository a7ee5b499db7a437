import type { Rect, Size } from '../pattern/geometry';
import type { Line } from '../pattern/page';

export function rightOf({ x, width }: Rect): number {
  return x + width;
}

export function bottomOf({ y, height }: Rect): number {
  return y + height;
}

/** What is left of the rectangle from `top` down. */
export function below(rect: Rect, top: number): Rect {
  return { ...rect, y: top, height: bottomOf(rect) - top };
}

export function lineFrom(x: number, y: number, across: number, down: number): Line {
  return [
    { x, y },
    { x: x + across, y: y + down },
  ];
}

export function outlineOf({ x, y, width, height }: Rect): Line[] {
  return [
    lineFrom(x, y, width, 0),
    lineFrom(x + width, y, 0, height),
    lineFrom(x + width, y + height, -width, 0),
    lineFrom(x, y + height, 0, -height),
  ];
}

export function pitchToFit(cells: Size, room: Size): number {
  return Math.min(room.width / cells.width, room.height / cells.height);
}

/** The size of each part when `length` is cut into the fewest equal parts of at most `limit`. */
export function evenPart(length: number, limit: number): number {
  return Math.ceil(length / Math.ceil(length / limit));
}
