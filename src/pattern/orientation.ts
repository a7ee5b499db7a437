import type { Point, Rect, Size } from './geometry';

/** The picture is first mirrored left to right, if at all, and then turned clockwise. */
export interface Orientation {
  quarterTurns: number;
  mirrored: boolean;
}

export const UPRIGHT: Orientation = { quarterTurns: 0, mirrored: false };

export function orientSize({ width, height }: Size, { quarterTurns }: Orientation): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a rectangle of the unrotated `picture` lies once the picture is oriented. */
export function orientRect(rect: Rect, picture: Size, { quarterTurns, mirrored }: Orientation): Rect {
  let { x, y, width, height } = rect;
  if (mirrored) x = picture.width - x - width;
  for (let turn = 0; turn < quarterTurns; turn++) {
    const pictureHeight = turn % 2 === 0 ? picture.height : picture.width;
    [x, y, width, height] = [pictureHeight - y - height, x, height, width];
  }
  return { x, y, width, height };
}

/** Where a rectangle of the oriented picture lies in the unrotated `picture`. */
export function unorientRect(rect: Rect, picture: Size, orientation: Orientation): Rect {
  // A mirror followed by a turn is its own inverse.
  const inverse = orientation.mirrored
    ? orientation
    : { mirrored: false, quarterTurns: (4 - orientation.quarterTurns) % 4 };
  return orientRect(rect, orientSize(picture, orientation), inverse);
}

export function unorientPoint(point: Point, picture: Size, orientation: Orientation): Point {
  const { x, y } = unorientRect({ ...point, width: 0, height: 0 }, picture, orientation);
  return { x, y };
}
