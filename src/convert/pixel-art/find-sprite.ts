import { boundsOf, centerOf, rectAround, type Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { looksLikePixelArt, SPRITE_SIDE } from '../automatic/classify';
import { textureOf } from '../automatic/texture';
import type { Bitmap, Layer } from '../picture/bitmap';
import { fromLayer, longSide, pixelsAround, toLayer } from '../picture/rects';
import { findGrid } from './find-grid';
import { hasFineDetail } from './fine-detail';
import { largestBlock } from './largest-block';
import { readSprite } from './read-sprite';

export interface Sprite extends Layer {
  /** The drawing without its margins, in the sprite's pixels. */
  subject: Rect;
}

/** Picture pixels read around a subject, so that its outer edges count too. */
const SURROUND = 8;
/** A larger subject is judged from this much of its middle before all of it is read. */
const PATCH_SIDE = 80;
/** A block that is most of the content would only repeat the search. */
const MAX_BLOCK_SHARE = 0.7;
/** Squares as clean as this, and as few, are meant to be seen, whatever they show. */
const MOSAIC = { maxMisfit: 0.05, maxSide: 130 };

function* spriteIn(picture: Bitmap, content: Rect): Work<Sprite | null> {
  const found = yield* findGrid(picture, pixelsAround(content, SURROUND, picture));
  if (!found) return null;
  const { grid, isCrisp, misfit } = found;
  const subject = pixelsAround(toLayer(content, grid), 0, grid);
  const side = longSide(subject);
  const isClean = misfit <= MOSAIC.maxMisfit;
  // Icons and screenshots drawn with straight edges roughly fit many a fine grid.
  if (side > (isCrisp && !isClean ? SPRITE_SIDE.small : SPRITE_SIDE.max)) return null;
  const middle = pixelsAround(
    rectAround(centerOf(subject), { width: PATCH_SIDE, height: PATCH_SIDE }),
    0,
    grid,
  );
  const patch = yield* readSprite(picture, { ...middle, area: fromLayer(middle, grid) }, isCrisp);
  if (!(yield* hasFineDetail(patch))) return null;
  const isMosaic = isCrisp && isClean && side <= MOSAIC.maxSide;
  if (!isMosaic && !looksLikePixelArt(yield* textureOf(patch, boundsOf(patch)), side)) return null;
  const isWhole = patch.width === grid.width && patch.height === grid.height;
  return { ...(isWhole ? patch : yield* readSprite(picture, grid, isCrisp)), area: grid.area, subject };
}

/** The sprite that the picture is an enlargement or a screenshot of. `content` is in the thumbnail's pixels. */
export function* findEnlargedSprite(picture: Bitmap, thumbnail: Layer, content: Rect): Work<Sprite | null> {
  const sprite = yield* spriteIn(picture, fromLayer(content, thumbnail));
  if (sprite) return sprite;
  const block = yield* largestBlock(thumbnail);
  const share = (block.width * block.height) / (content.width * content.height);
  return share > 0 && share <= MAX_BLOCK_SHARE ? yield* spriteIn(picture, fromLayer(block, thumbnail)) : null;
}
