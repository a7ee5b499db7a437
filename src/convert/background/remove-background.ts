import { clamp, type Rect } from '../../pattern/geometry';
import type { BackgroundRemoval } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { LoadedPicture } from '../load-picture';
import { createBitmap, type Layer } from '../picture/bitmap';
import { inSteps } from '../picture/in-steps';
import { findLevelWithin } from '../picture/levels';
import { fromLayer, getPixelBounds, toLayer } from '../picture/rects';
import { createBackgroundMask, type Mask } from './mask';

const MASK_PIXELS = 500_000;
/** Artwork reads the pixels just outside its frame. */
const PADDING = 3;

function getMask({ levels, sprite, memos }: LoadedPicture, removal: BackgroundRemoval): Work<Mask> {
  return memos.mask.get(removal, () =>
    sprite
      ? createBackgroundMask(sprite, removal, 'hard')
      : createBackgroundMask(findLevelWithin(levels, MASK_PIXELS), removal, 'soft'),
  );
}

/** `maskBounds` is where the mask lies in the row's pixels. Its outermost pixels also decide for any beyond them. */
function eraseRow(row: Int32Array, y: number, mask: Mask, maskBounds: Rect): void {
  const maskY = Math.floor(((y + 0.5 - maskBounds.y) * mask.height) / maskBounds.height);
  const spans = mask.rows[clamp(maskY, { min: 0, max: mask.height - 1 })];
  const toColumn = (x: number): number => {
    if (x === 0) return 0;
    return x === mask.width
      ? row.length
      : Math.max(0, Math.round(maskBounds.x + (x * maskBounds.width) / mask.width));
  };
  for (let i = 0; i < spans.length; i += 2) row.fill(0, toColumn(spans[i]), toColumn(spans[i + 1]));
}

/** The part of `layer` within `region`, a rectangle of the picture, with the background made transparent. */
export function* removeBackground(
  picture: LoadedPicture,
  layer: Layer,
  region: Rect,
  removal: BackgroundRemoval,
): Work<Layer> {
  const box = getPixelBounds(toLayer(region, layer), PADDING, layer);
  const { width, height } = box;
  if ((!removal.fromEdges && removal.taps.length === 0) || width * height === 0) return layer;
  const mask = yield* getMask(picture, removal);
  const output = { ...createBitmap(width, height), area: fromLayer(box, layer) };
  const maskBounds = toLayer(mask.area, output);
  yield* inSteps(height, 100 + width / 4, (y) => {
    const row = output.words.subarray(y * width, (y + 1) * width);
    const from = (box.y + y) * layer.width + box.x;
    row.set(layer.words.subarray(from, from + width));
    eraseRow(row, y, mask, maskBounds);
  });
  return output;
}
