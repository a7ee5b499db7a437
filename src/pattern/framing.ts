import { centerOf, clamp, rectAround, type Range, type Rect, type Size } from './geometry';
import type { Orientation } from './orientation';

/** Both rectangles are in pixels of the oriented picture, so the screen's size and rotation do not matter. */
export interface Framing {
  orientation: Orientation;
  /** What 1× shows: the whole picture, or what is left after trimming. */
  subject: Rect;
  /** What becomes the pattern. It may reach outside the picture. */
  crop: Rect;
}

export const ZOOM: Range = { min: 0.1, max: 10 };

/** The part of the frame or the subject, whichever is smaller, that always overlaps the other. */
const MIN_OVERLAP = 0.25;

export function aspectOf({ width, height }: Size): number {
  'worklet';
  return width / height;
}

export function withAspect(width: number, aspect: number): Size {
  'worklet';
  return { width, height: width / aspect };
}

/** The width of the narrowest frame of this shape that shows the whole subject. */
export function fitWidth(subject: Size, aspect: number): number {
  'worklet';
  return Math.max(subject.width, subject.height * aspect);
}

/** The width of the widest frame of this shape that the subject fills. */
export function fillWidth(subject: Size, aspect: number): number {
  'worklet';
  return Math.min(subject.width, subject.height * aspect);
}

export function zoomOf({ subject, crop }: Framing): number {
  'worklet';
  return fitWidth(subject, aspectOf(crop)) / crop.width;
}

/** How far a gesture may zoom from here. A frame that starts outside the limits does not jump into them. */
export function limitZoomFactor(framing: Framing, factor: number): number {
  'worklet';
  const zoom = zoomOf(framing);
  return clamp(factor, { min: Math.min(1, ZOOM.min / zoom), max: Math.max(1, ZOOM.max / zoom) });
}

/** Moves the crop until it shares at least `share` of the smaller one's width and height with the subject. */
export function overlapping(crop: Rect, subject: Rect, share: number): Rect {
  'worklet';
  const place = (start: number, length: number, subjectStart: number, subjectLength: number): number => {
    const overlap = share * Math.min(length, subjectLength);
    return clamp(start, {
      min: subjectStart + overlap - length,
      max: subjectStart + subjectLength - overlap,
    });
  };
  return {
    x: place(crop.x, crop.width, subject.x, subject.width),
    y: place(crop.y, crop.height, subject.y, subject.height),
    width: crop.width,
    height: crop.height,
  };
}

export function withinReach(crop: Rect, subject: Rect): Rect {
  'worklet';
  return overlapping(crop, subject, MIN_OVERLAP);
}

/** Gives the frame a new shape. A frame that the picture filled stays filled. */
export function reshapedCrop({ subject, crop }: Framing, aspect: number): Rect {
  if (Math.abs(aspectOf(crop) / aspect - 1) < 1e-9) return crop;
  const width = (crop.width * fillWidth(subject, aspect)) / fillWidth(subject, aspectOf(crop));
  return overlapping(rectAround(centerOf(crop), withAspect(width, aspect)), subject, 1);
}
