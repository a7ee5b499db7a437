import { boundsOf, type Pixels } from '../pattern/geometry';
import type { PictureFacts } from '../pattern/picture';
import type { Work } from '../pattern/work';
import { toBitmap, type Bitmap } from './picture/bitmap';
import { shrunkLevels, type Level } from './picture/levels';
import { Memo } from './picture/memo';

/** A picture ready for any number of conversions. Only `facts` is for use outside the engine. */
export interface LoadedPicture {
  facts: PictureFacts;
  levels: readonly Level[];
  sourceCells: Memo<Bitmap>;
}

/** Keeps a reference to `pixels`, which must not change afterwards. */
export function* loadPicture(pixels: Pixels): Work<LoadedPicture> {
  const { width, height } = pixels;
  const levels = yield* shrunkLevels(toBitmap(pixels));
  const grid = { ...boundsOf(pixels), columns: width, rows: height };
  return { facts: { width, height, kind: 'photo', grid }, levels, sourceCells: new Memo(8) };
}
