import type { PictureKind } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import { findLevelWithin, type Level } from '../picture/levels';
import { findContentBox } from '../picture/margins';
import { fromLayer, getLongSide, getPixelBounds } from '../picture/rects';
import { findEnlargedSprite, type Sprite } from '../pixel-art/find-sprite';
import { isArtworkTexture, isPixelArtTexture, SPRITE_SIDE } from './classify';
import { measureTexture } from './texture';

/** Downsampling to this size removes most sensor and JPEG noise, and keeps a photo's real texture. */
const THUMBNAIL_PIXELS = 160_000;

/** Classifies the picture and, for pixel art, recovers its sprite. */
export function* detectKind(levels: readonly Level[]): Work<{ kind: PictureKind; sprite: Sprite | null }> {
  const [original] = levels;
  const thumbnail = findLevelWithin(levels, THUMBNAIL_PIXELS);
  const content = yield* findContentBox(thumbnail);
  if (!content) return { kind: 'photo', sprite: null };
  const enlarged = yield* findEnlargedSprite(original, thumbnail, content);
  if (enlarged) return { kind: 'pixel-art', sprite: enlarged };
  const side = getLongSide(original);
  const subject = getPixelBounds(fromLayer(content, thumbnail), 0, original);
  if (side <= SPRITE_SIDE.max && isPixelArtTexture(yield* measureTexture(original, subject), side)) {
    return { kind: 'pixel-art', sprite: { ...original, subject } };
  }
  return {
    kind: isArtworkTexture(yield* measureTexture(thumbnail, content)) ? 'artwork' : 'photo',
    sprite: null,
  };
}
