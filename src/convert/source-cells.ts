import type { Method } from '../pattern/options';
import type { BackgroundRemoval, PictureFacts } from '../pattern/picture';
import type { Work } from '../pattern/work';
import { findArtistColors } from './artwork/artist-colors';
import { rasterizeArtwork } from './artwork/artwork';
import { removeBackground } from './background/remove-background';
import type { LoadedPicture } from './load-picture';
import type { Bitmap, Layer } from './picture/bitmap';
import { boxAverage } from './picture/box-average';
import { creeping } from './picture/in-steps';
import { findLevelWithin } from './picture/levels';
import { selectLevel, createView, type Frame, type View } from './picture/view';
import { mergeShades } from './pixel-art/merge-shades';
import { sampleCells } from './pixel-art/sample-cells';

type ChosenMethod = Exclude<Method, 'automatic'>;

/** Classic averages the original pixels of a crop up to this size. */
const EXACT_PIXELS = 3_200_000;
/** Artwork reads only some lines of a picture, so it can afford a copy sharp enough for hairlines. */
const ARTWORK_PIXELS = 1_500_000;
const DEFAULT_PIXELS = 600_000;
const TYPICAL_YIELD_COUNT = 30;

function getArtworkPixelLimit({ kind }: PictureFacts): number {
  return kind === 'artwork' ? ARTWORK_PIXELS : DEFAULT_PIXELS;
}

function selectLayer({ levels, sprite, facts }: LoadedPicture, method: ChosenMethod, frame: Frame): Layer {
  if (sprite && (method === 'pixel-art' || method === 'artwork')) return sprite;
  if (method === 'classic' && frame.width * frame.height <= EXACT_PIXELS) return levels[0];
  return selectLevel(levels, frame, method === 'artwork' ? getArtworkPixelLimit(facts) : DEFAULT_PIXELS);
}

function* readArtwork({ levels, sprite, facts, memos }: LoadedPicture, view: View): Work<Bitmap> {
  const edges = sprite ? 'hard' : 'soft';
  const colors = yield* memos.artistColors.get(null, () =>
    findArtistColors(sprite ?? findLevelWithin(levels, getArtworkPixelLimit(facts)), edges),
  );
  return yield* rasterizeArtwork(view, colors, edges);
}

function* readPixelArt({ sprite }: LoadedPicture, view: View): Work<Bitmap> {
  const cells = yield* sampleCells(view);
  return sprite ? cells : yield* mergeShades(cells);
}

/** The source colour of each cell of `frame`, sampled as `method` requires. */
export function readSourceCells(
  picture: LoadedPicture,
  method: ChosenMethod,
  frame: Frame,
  removal: BackgroundRemoval,
): Work<Bitmap> {
  const layer = selectLayer(picture, method, frame);
  const sampling = method === 'classic' || method === 'photo' ? 'average' : method;
  function* readCells(): Work<Bitmap> {
    const view = createView(yield* removeBackground(picture, layer, frame, removal), frame, picture.facts);
    if (sampling === 'average') return yield* boxAverage(view);
    return yield* sampling === 'artwork' ? readArtwork(picture, view) : readPixelArt(picture, view);
  }
  return creeping(
    TYPICAL_YIELD_COUNT,
    picture.memos.cells.get([sampling, layer.words.length, frame, removal], readCells),
  );
}
