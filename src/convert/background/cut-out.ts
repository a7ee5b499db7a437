import { clamp, type Rect } from '../../pattern/geometry';
import type { BackgroundRemoval } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { LoadedPicture } from '../load-picture';
import { blankBitmap, type Layer } from '../picture/bitmap';
import { inSteps } from '../picture/in-steps';
import { levelWithin } from '../picture/levels';
import { fromLayer, pixelsAround, toLayer } from '../picture/rects';
import { backgroundMask, type Mask } from './mask';

const MASK_PIXELS = 500_000;
/** Artwork looks at the pixels just outside its frame. */
const SURROUND = 3;

function maskOf({ levels, sprite, memos }: LoadedPicture, removal: BackgroundRemoval): Work<Mask> {
  return memos.mask.get(removal, () =>
    sprite
      ? backgroundMask(sprite, removal, 'hard')
      : backgroundMask(levelWithin(levels, MASK_PIXELS), removal, 'soft'),
  );
}

/** `place` is where the mask lies in the row's pixels. Its outermost pixels also decide for any beyond them. */
function eraseRow(row: Int32Array, y: number, mask: Mask, place: Rect): void {
  const maskY = Math.floor(((y + 0.5 - place.y) * mask.height) / place.height);
  const stretches = mask.rows[clamp(maskY, { min: 0, max: mask.height - 1 })];
  const columnAt = (x: number): number => {
    if (x === 0) return 0;
    return x === mask.width ? row.length : Math.max(0, Math.round(place.x + (x * place.width) / mask.width));
  };
  for (let i = 0; i < stretches.length; i += 2)
    row.fill(0, columnAt(stretches[i]), columnAt(stretches[i + 1]));
}

/** As much of a layer as `needed`, a rectangle of the picture, with the background made transparent. */
export function* cutOut(
  picture: LoadedPicture,
  layer: Layer,
  needed: Rect,
  removal: BackgroundRemoval,
): Work<Layer> {
  const box = pixelsAround(toLayer(needed, layer), SURROUND, layer);
  const { width, height } = box;
  if ((!removal.fromEdges && removal.taps.length === 0) || width * height === 0) return layer;
  const mask = yield* maskOf(picture, removal);
  const part = { ...blankBitmap(width, height), area: fromLayer(box, layer) };
  const place = toLayer(mask.area, part);
  yield* inSteps(height, 100 + width / 4, (y) => {
    const row = part.words.subarray(y * width, (y + 1) * width);
    const from = (box.y + y) * layer.width + box.x;
    row.set(layer.words.subarray(from, from + width));
    eraseRow(row, y, mask, place);
  });
  return part;
}
