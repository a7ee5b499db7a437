import type { Method } from '../pattern/options';
import type { BackgroundRemoval } from '../pattern/picture';
import type { Work } from '../pattern/work';
import type { LoadedPicture } from './load-picture';
import type { Bitmap } from './picture/bitmap';
import { boxAverage } from './picture/box-average';
import { levelFor, viewOf, type Frame } from './picture/view';

/** Classic averages the original pixels of a crop up to this size. */
const EXACT_PIXELS = 3_200_000;
const QUICK_PIXELS = 800_000;

/** The picture's own colour for each cell of the frame, as the method sees it. */
export function sourceCells(
  picture: LoadedPicture,
  method: Exclude<Method, 'automatic'>,
  frame: Frame,
  background: BackgroundRemoval,
): Work<Bitmap> {
  const isExact = method === 'classic' && frame.width * frame.height <= EXACT_PIXELS;
  const level = levelFor(picture.levels, frame, isExact ? EXACT_PIXELS : QUICK_PIXELS);
  return picture.sourceCells.get([level.scale, frame, background], () =>
    boxAverage(viewOf(level, frame, picture.facts)),
  );
}
