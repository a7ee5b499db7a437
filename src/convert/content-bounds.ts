import type { Rect } from '../pattern/geometry';
import { orientRect } from '../pattern/orientation';
import type { Recipe } from '../pattern/recipe';
import type { Work } from '../pattern/work';
import type { LoadedPicture } from './load-picture';
import { HALF_ALPHA } from './picture/bitmap';
import { inSteps } from './picture/in-steps';

/** What "trim empty margins" keeps, in the oriented picture. Null if nothing is left. */
export function* contentBounds(picture: LoadedPicture, recipe: Recipe): Work<Rect | null> {
  const { width, height, words } = picture.levels[0];
  let [left, top, right, bottom] = [width, height, 0, 0];
  yield* inSteps(height, width, (y) => {
    for (let x = 0; x < width; x++) {
      if (words[y * width + x] >>> 24 < HALF_ALPHA) continue;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  });
  if (right === 0) return null;
  const bounds = { x: left, y: top, width: right - left, height: bottom - top };
  return orientRect(bounds, picture.facts, recipe.framing.orientation);
}
