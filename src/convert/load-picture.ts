import { boundsOf, type Pixels, type Rect } from '../pattern/geometry';
import type { PictureFacts, SpriteGrid } from '../pattern/picture';
import { spriteExceedsLimits } from '../pattern/recipe';
import { stage, type Work } from '../pattern/work';
import { detectKind } from './automatic/detect-kind';
import type { Mask } from './background/mask';
import { toBitmap, type Bitmap } from './picture/bitmap';
import { creeping } from './picture/in-steps';
import { buildLevels, type Level } from './picture/levels';
import { findContentBox } from './picture/margins';
import { Memo } from './picture/memo';
import { fromLayer, type Placement } from './picture/rects';
import type { Sprite } from './pixel-art/find-sprite';

/** A picture ready for any number of conversions. Only `facts` is for use outside the engine. */
export interface LoadedPicture {
  facts: PictureFacts;
  levels: readonly Level[];
  /** Null unless the picture is pixel art. */
  sprite: Sprite | null;
  memos: { cells: Memo<Bitmap>; mask: Memo<Mask>; artistColors: Memo<number[]> };
}

/** The preview and a thumbnail for each method, twice over. */
const CELL_CACHE_CAPACITY = 10;
const TYPICAL_YIELD_COUNT = 60;

function toSpriteGrid(placement: Placement, region: Rect = boundsOf(placement)): SpriteGrid {
  return { ...fromLayer(region, placement), columns: region.width, rows: region.height };
}

/** Margins are kept unless they hold other content, or they alone put the sprite past the size limits. */
function* getStartingGrid(sprite: Sprite): Work<SpriteGrid> {
  if (sprite.isInScreenshot) return toSpriteGrid(sprite, sprite.subject);
  const fullGrid = toSpriteGrid(sprite);
  if (!spriteExceedsLimits(fullGrid)) return fullGrid;
  const regions = [(yield* findContentBox(sprite)) ?? sprite.subject, sprite.subject];
  return (
    regions.map((region) => toSpriteGrid(sprite, region)).find((grid) => !spriteExceedsLimits(grid)) ??
    fullGrid
  );
}

/** Keeps a reference to `pixels`, which must not change afterwards. */
export function* loadPicture(pixels: Pixels): Work<LoadedPicture> {
  const { width, height } = pixels;
  const levels = yield* stage(0, 0.7, buildLevels(toBitmap(pixels)));
  const { kind, sprite } = yield* stage(0.7, 0.95, creeping(TYPICAL_YIELD_COUNT, detectKind(levels)));
  const grid = sprite ? yield* stage(0.95, 1, getStartingGrid(sprite)) : toSpriteGrid(levels[0]);
  return {
    facts: { width, height, kind, grid },
    levels,
    sprite,
    memos: { cells: new Memo(CELL_CACHE_CAPACITY), mask: new Memo(2), artistColors: new Memo(1) },
  };
}
