import type { GridSize } from './cells';
import type { Point, Range, Rect, Size } from './geometry';

export type PictureKind = 'photo' | 'artwork' | 'pixel-art';

/** The sprite's own pixels: `columns` × `rows` of them fill this rectangle of the picture. */
export interface SpriteGrid extends Rect, GridSize {}

/** What the engine learns about a picture when it is loaded, before any rotation. */
export interface PictureFacts extends Size {
  /** The method that Automatic chooses. */
  kind: PictureKind;
  /** One sprite pixel per picture pixel where no enlargement was found. */
  grid: SpriteGrid;
}

export interface BackgroundRemoval {
  /** Remove the plain colour found along the picture's edges. */
  fromEdges: boolean;
  /** Also remove the areas under these points of the unrotated picture. */
  taps: Point[];
  /** From 0 to 100. */
  tolerance: number;
}

export const ADJUSTMENT: Range = { min: -100, max: 100 };

export interface Adjustments {
  brightness: number;
  contrast: number;
  saturation: number;
  background: BackgroundRemoval;
}

export const UNADJUSTED: Adjustments = {
  brightness: 0,
  contrast: 0,
  saturation: 0,
  background: { fromEdges: false, taps: [], tolerance: 25 },
};
