import type { Rect } from '../pattern/geometry';
import { orientRect } from '../pattern/orientation';
import type { Recipe } from '../pattern/recipe';
import { stage, type Work } from '../pattern/work';
import { cutOut } from './background/cut-out';
import type { LoadedPicture } from './load-picture';
import { creeping } from './picture/in-steps';
import { levelWithin } from './picture/levels';
import { insideMargins } from './picture/margins';
import { fromLayer, pixelsAround } from './picture/rects';

const MAX_PIXELS = 1_100_000;
const TYPICAL_PAUSES = 20;

/** What "trim empty margins" keeps, in the oriented picture and in whole sprite pixels. Null if nothing is left. */
export function* contentBounds(picture: LoadedPicture, { adjustments, framing }: Recipe): Work<Rect | null> {
  const { facts, levels, sprite } = picture;
  const whole = sprite ?? levelWithin(levels, MAX_PIXELS);
  const cutting = cutOut(picture, whole, whole.area, adjustments.background);
  const layer = yield* stage(0, 0.5, creeping(TYPICAL_PAUSES, cutting));
  const inside = yield* stage(0.5, 1, insideMargins(layer));
  if (!inside) return null;
  const bounds = fromLayer(inside, layer);
  return orientRect(sprite ? bounds : pixelsAround(bounds, 0, facts), facts, framing.orientation);
}
