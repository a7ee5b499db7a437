import type { Rect } from '../pattern/geometry';
import { orientRect, unorientRect } from '../pattern/orientation';
import type { Recipe } from '../pattern/recipe';
import { stage, type Work } from '../pattern/work';
import { removeBackground } from './background/remove-background';
import type { LoadedPicture } from './load-picture';
import { createBitmap, type Layer } from './picture/bitmap';
import { creeping } from './picture/in-steps';
import { findLevelWithin } from './picture/levels';
import { findContentBox } from './picture/margins';
import { fromLayer, getPixelBounds, toLayer } from './picture/rects';

const MAX_PIXELS = 1_100_000;
const TYPICAL_YIELD_COUNT = 20;

/** Copies the pixels of `layer` that are at least half inside `region`, a rectangle of the picture. */
function cropLayer(layer: Layer, region: Rect): Layer {
  const box = getPixelBounds(toLayer(region, layer), -0.49, layer);
  const cropped = { ...createBitmap(box.width, box.height), area: fromLayer(box, layer) };
  for (let y = 0; y < box.height; y++) {
    const start = (box.y + y) * layer.width + box.x;
    cropped.words.set(layer.words.subarray(start, start + box.width), y * box.width);
  }
  return cropped;
}

/** The bounds of the content inside the crop, in the oriented picture and in whole sprite pixels. Null if there is none. */
export function* findContentBounds(
  picture: LoadedPicture,
  { adjustments, framing }: Recipe,
): Work<Rect | null> {
  const { facts, levels, sprite } = picture;
  const source = sprite ?? findLevelWithin(levels, MAX_PIXELS);
  const crop = unorientRect(framing.crop, facts, framing.orientation);
  const removal = removeBackground(picture, source, crop, adjustments.background);
  const uncropped = yield* stage(0, 0.5, creeping(TYPICAL_YIELD_COUNT, removal));
  const layer = cropLayer(uncropped, crop);
  if (layer.words.length === 0) return null;
  const contentBox = yield* stage(0.5, 1, findContentBox(layer));
  if (!contentBox) return null;
  const bounds = fromLayer(contentBox, layer);
  return orientRect(sprite ? bounds : getPixelBounds(bounds, 0, facts), facts, framing.orientation);
}
