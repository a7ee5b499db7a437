import type { SkFont, SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import type { GridSize } from '../../pattern/cells';
import type { Rgb } from '../../pattern/color';
import type { Point, Rect } from '../../pattern/geometry';

/** The grid's origin on the canvas and its cell size, in points. */
export interface Viewport extends Point {
  cellSize: number;
}

export interface Rulers {
  font: SkFont;
  background: string;
  color: string;
}

/** Per-frame drawing inputs other than the viewport. All values can be passed to a worklet. */
export interface GridScene extends GridSize {
  effect: SkRuntimeEffect;
  bands: SkShader[];
  labels: SkShader;
  /** 0 when cells have no labels. */
  labelTileSize: number;
  background: Rgb;
  pixelRatio: number;
  gridEvery?: number | null;
  boardCells?: number | null;
  /** Cells outside `area` are dimmed. If `slot` is set, so are cells with a different label tile. */
  focus?: { area: Rect; slot: Point | null } | null;
  marksAreTicks?: boolean;
  outlined?: Rect | null;
  rulers?: Rulers | null;
}
