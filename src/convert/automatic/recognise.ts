import type { PictureKind } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import { levelWithin, type Level } from '../picture/levels';
import { insideMargins } from '../picture/margins';
import { fromLayer, longSide, pixelsAround } from '../picture/rects';
import { findEnlargedSprite, type Sprite } from '../pixel-art/find-sprite';
import { looksLikeArtwork, looksLikePixelArt, SPRITE_SIDE } from './classify';
import { textureOf } from './texture';

/** Shrinking to this hides most sensor and JPEG noise, and keeps a photo's real texture. */
const THUMBNAIL_PIXELS = 160_000;

/** What kind of picture this is and, for pixel art, its sprite. */
export function* recognise(levels: readonly Level[]): Work<{ kind: PictureKind; sprite: Sprite | null }> {
  const [original] = levels;
  const thumbnail = levelWithin(levels, THUMBNAIL_PIXELS);
  const content = yield* insideMargins(thumbnail);
  if (!content) return { kind: 'photo', sprite: null };
  const enlarged = yield* findEnlargedSprite(original, thumbnail, content);
  if (enlarged) return { kind: 'pixel-art', sprite: enlarged };
  const side = longSide(original);
  const subject = pixelsAround(fromLayer(content, thumbnail), 0, original);
  if (side <= SPRITE_SIDE.max && looksLikePixelArt(yield* textureOf(original, subject), side)) {
    return { kind: 'pixel-art', sprite: { ...original, subject } };
  }
  return { kind: looksLikeArtwork(yield* textureOf(thumbnail, content)) ? 'artwork' : 'photo', sprite: null };
}
