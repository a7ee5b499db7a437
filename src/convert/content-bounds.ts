import type { Rect } from '../pattern/geometry';
import { orientRect } from '../pattern/orientation';
import type { Recipe } from '../pattern/recipe';
import { stage, type Work } from '../pattern/work';
import { removeBackground } from './background/remove-background';
import type { LoadedPicture } from './load-picture';
import { creeping } from './picture/in-steps';
import { findLevelWithin } from './picture/levels';
import { findContentBox } from './picture/margins';
import { fromLayer, getPixelBounds } from './picture/rects';

const MAX_PIXELS = 1_100_000;
const TYPICAL_YIELD_COUNT = 20;

/** What "trim empty margins" keeps, in the oriented picture and in whole sprite pixels. Null if nothing is left. */
export function* contentBounds(picture: LoadedPicture, { adjustments, framing }: Recipe): Work<Rect | null> {
  const { facts, levels, sprite } = picture;
  const source = sprite ?? findLevelWithin(levels, MAX_PIXELS);
  const removal = removeBackground(picture, source, source.area, adjustments.background);
  const layer = yield* stage(0, 0.5, creeping(TYPICAL_YIELD_COUNT, removal));
  const contentBox = yield* stage(0.5, 1, findContentBox(layer));
  if (!contentBox) return null;
  const bounds = fromLayer(contentBox, layer);
  return orientRect(sprite ? bounds : getPixelBounds(bounds, 0, facts), facts, framing.orientation);
}
