import type { Method } from '../pattern/options';
import type { BackgroundRemoval } from '../pattern/picture';
import type { Work } from '../pattern/work';
import { artistColors } from './artwork/artist-colors';
import { artworkCells } from './artwork/artwork';
import { cutOut } from './background/cut-out';
import type { LoadedPicture } from './load-picture';
import type { Bitmap, Layer } from './picture/bitmap';
import { boxAverage } from './picture/box-average';
import { creeping } from './picture/in-steps';
import { levelWithin } from './picture/levels';
import { levelFor, viewOf, type Frame, type View } from './picture/view';
import { mergeShades } from './pixel-art/merge-shades';
import { sampleCells } from './pixel-art/sample-cells';

type ChosenMethod = Exclude<Method, 'automatic'>;

/** Classic averages the original pixels of a crop up to this size. */
const EXACT_PIXELS = 3_200_000;
/** Artwork reads only some lines of a picture, so it can afford a copy sharp enough for hairlines. */
const ARTWORK_PIXELS = 1_500_000;
const QUICK_PIXELS = 600_000;
const TYPICAL_PAUSES = 30;

function layerFor({ levels, sprite, facts }: LoadedPicture, method: ChosenMethod, frame: Frame): Layer {
  if (sprite && (method === 'pixel-art' || method === 'artwork')) return sprite;
  if (method === 'classic' && frame.width * frame.height <= EXACT_PIXELS) return levels[0];
  return levelFor(
    levels,
    frame,
    method === 'artwork' && facts.kind === 'artwork' ? ARTWORK_PIXELS : QUICK_PIXELS,
  );
}

function* asArtwork({ levels, sprite, memos }: LoadedPicture, view: View): Work<Bitmap> {
  const edges = sprite ? 'hard' : 'soft';
  const colors = yield* memos.artistColors.get(null, () =>
    artistColors(sprite ?? levelWithin(levels, ARTWORK_PIXELS), edges),
  );
  return yield* artworkCells(view, colors, edges);
}

function* asPixelArt({ sprite }: LoadedPicture, view: View): Work<Bitmap> {
  const cells = yield* sampleCells(view);
  return sprite ? cells : yield* mergeShades(cells);
}

/** The picture's own colour for each cell of the frame, as the method sees it. */
export function sourceCells(
  picture: LoadedPicture,
  method: ChosenMethod,
  frame: Frame,
  removal: BackgroundRemoval,
): Work<Bitmap> {
  const layer = layerFor(picture, method, frame);
  const reading = method === 'classic' || method === 'photo' ? 'average' : method;
  function* read(): Work<Bitmap> {
    const view = viewOf(yield* cutOut(picture, layer, frame, removal), frame, picture.facts);
    if (reading === 'average') return yield* boxAverage(view);
    return yield* reading === 'artwork' ? asArtwork(picture, view) : asPixelArt(picture, view);
  }
  return creeping(
    TYPICAL_PAUSES,
    picture.memos.cells.get([reading, layer.words.length, frame, removal], read),
  );
}
