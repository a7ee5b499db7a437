import { COLUMNS } from '../../pattern/cells';
import { boundsOf, centerOf, rectAround, type Rect, type Size } from '../../pattern/geometry';
import { TINY_PICTURE_WIDTH } from '../../pattern/recipe';
import type { Work } from '../../pattern/work';
import { isPixelArtTexture, SPRITE_SIDE } from '../automatic/classify';
import { measureTexture } from '../automatic/texture';
import type { Bitmap, Layer } from '../picture/bitmap';
import type { Level } from '../picture/levels';
import { fromLayer, getLongSide, getPixelBounds, toLayer, type Placement } from '../picture/rects';
import { findGrid, type GridFit } from './find-grid';
import { hasFineDetail } from './fine-detail';
import { findLargestBlock } from './largest-block';
import { isPitchMultiple } from './lattice';
import { readSprite } from './read-sprite';

export interface Sprite extends Layer {
  /** The bounding box without margins, in sprite pixels. */
  subject: Rect;
  /** Set where the picture has other content outside `subject`, such as toolbars and captions. */
  isInScreenshot?: boolean;
}

/** Picture pixels read around the content, so that its outer edges count too. */
const CONTENT_PADDING = 8;
/** A larger subject is classified from a central patch of this size before all of it is read. */
const PATCH_SIZE = { width: 80, height: 80 };
/** A block that covers more of the content than this would only repeat the search. */
const MAX_BLOCK_SHARE = 0.7;
const MIN_SCREENSHOT_SIDE = 200;
const MAX_MISFIT = { lossless: 0.005, unconfirmed: 0.02, exact: 0.05, unaligned: 0.18 };
/** JPEG ringing widens the content box by about this share of its short side. */
const BORDER_SHARE = 0.04;
/** The weaker the fit, the more contrast a detail needs to count as evidence of a sprite. */
const MIN_EDGE_DISTANCE = { exact: 8, approximate: 20 };
/** Exact squares, at most this many a side, are pixel art whatever their texture. */
const MAX_MOSAIC_SIDE = 130;
const MAX_SCENE_RAMP_SHARE = 0.4;
const MAX_LOSSLESS_COLOR_COUNT = 64;

function fillsPicture({ area }: Placement, picture: Size): boolean {
  return area.x === 0 && area.y === 0 && area.width === picture.width && area.height === picture.height;
}

/**
 * The four straight edges of a border fit many grids and outweigh what is inside them. So unless the grid fills
 * the picture, search again without the outermost `borderWidth` pixels of `content`.
 */
function* findContentGrid(picture: Bitmap, content: Rect, borderWidth: number): Work<GridFit | null> {
  const padded = yield* findGrid(picture, getPixelBounds(content, CONTENT_PADDING, picture));
  const hasMargins = content.width < picture.width || content.height < picture.height;
  if (!hasMargins || (padded && fillsPicture(padded.grid, picture))) return padded;
  const interior = getPixelBounds(content, -borderWidth, picture);
  const inset = interior.width > 0 && interior.height > 0 ? yield* findGrid(picture, interior) : null;
  if (!padded) return inset;
  if (inset) return isPitchMultiple(getPitch(padded), getPitch(inset)) ? padded : inset;
  // The interior of a tiny sprite can have too few edges of its own.
  const isTiny = getLongSide(content) / getPitch(padded) <= SPRITE_SIDE.tiny;
  return isTiny && padded.misfit <= MAX_MISFIT.unconfirmed ? padded : null;
}

function getPitch({ grid }: GridFit): number {
  return grid.area.width / grid.width;
}

/** Smoothing and JPEG leave many colours. A small picture with few is native or a lossless enlargement. */
function isSmallAndLossless(picture: Bitmap): boolean {
  return getLongSide(picture) <= SPRITE_SIDE.small && new Set(picture.words).size <= MAX_LOSSLESS_COLOR_COUNT;
}

function* findSpriteIn(picture: Bitmap, thumbnail: Level, thumbnailBox: Rect): Work<Sprite | null> {
  const content = fromLayer(thumbnailBox, thumbnail);
  const borderWidth = thumbnail.scale + BORDER_SHARE * Math.min(content.width, content.height);
  const fit = yield* findContentGrid(picture, content, borderWidth);
  if (!fit || (fit.misfit > MAX_MISFIT.lossless && isSmallAndLossless(picture))) return null;
  const { grid, isCrisp, misfit } = fit;
  const subject = getPixelBounds(toLayer(content, grid), 0, grid);
  const side = getLongSide(subject);
  const isExact = misfit <= MAX_MISFIT.exact;
  // Icons and user interfaces with axis-aligned edges fit many fine grids approximately.
  if (side > (isCrisp && !isExact ? SPRITE_SIDE.small : SPRITE_SIDE.max)) return null;
  const patchBox = getPixelBounds(rectAround(centerOf(subject), PATCH_SIZE), 0, grid);
  const patch = yield* readSprite(picture, { ...patchBox, area: fromLayer(patchBox, grid) }, isCrisp);
  if (!(yield* hasFineDetail(patch, MIN_EDGE_DISTANCE[isExact ? 'exact' : 'approximate']))) return null;
  const texture = yield* measureTexture(patch, boundsOf(patch));
  const isMosaic = isCrisp && isExact && side <= MAX_MOSAIC_SIDE;
  if (!isMosaic && !isPixelArtTexture(texture, side)) return null;
  // An upscaled or blurred photo fits a smooth grid too, and has few colours once its shades are merged.
  const isWeakFit = misfit > MAX_MISFIT.unaligned && !fillsPicture(grid, picture);
  const isPhotoLike = !isCrisp && !texture.hasMargins && texture.rampShare > MAX_SCENE_RAMP_SHARE;
  if (isPhotoLike && (side > SPRITE_SIDE.small || isWeakFit)) return null;
  const isComplete = patch.width === grid.width && patch.height === grid.height;
  return { ...(isComplete ? patch : yield* readSprite(picture, grid, isCrisp)), area: grid.area, subject };
}

/** The sprite that `picture` is an enlargement or a screenshot of. `content` is in the pixels of `thumbnail`. */
export function* findEnlargedSprite(picture: Bitmap, thumbnail: Level, content: Rect): Work<Sprite | null> {
  const sprite = yield* findSpriteIn(picture, thumbnail, content);
  // The few edges of a tiny picture fit coarser grids by chance, so only a grid of its full width counts.
  if (sprite && picture.width <= TINY_PICTURE_WIDTH)
    return Math.abs(sprite.area.width - picture.width) < 1 && sprite.width >= COLUMNS.min ? sprite : null;
  if (sprite || getLongSide(picture) < MIN_SCREENSHOT_SIDE) return sprite;
  const block = yield* findLargestBlock(thumbnail);
  const share = (block.width * block.height) / (content.width * content.height);
  if (share === 0 || share > MAX_BLOCK_SHARE) return null;
  const blockSprite = yield* findSpriteIn(picture, thumbnail, block);
  return blockSprite && { ...blockSprite, isInScreenshot: !fillsPicture(blockSprite, picture) };
}
