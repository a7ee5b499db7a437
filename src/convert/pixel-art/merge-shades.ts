import { clamp, type Range } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { blankBitmap, type Bitmap } from '../picture/bitmap';
import { ColorCensus, commonestFirst, type Shade } from '../picture/color-census';
import { colorGap, isOpaque, nearestIndex } from '../picture/color-gap';
import { ColorMean } from '../picture/color-mean';
import { inSteps } from '../picture/in-steps';
import { noiseOf } from './noise';

const RADIUS: Range = { min: 5, max: 18 };
const RADIUS_PER_NOISE = 4;
/** A shade on a few pixels, and far fewer than a nearby colour, is that colour's stray from further away. */
const STRAY = { maxCount: 8, maxShare: 0.3, radii: 2.5, maxGap: 30 };
const MANY_COLORS = 512;

/** Gathers shades around the commonest ones. `reach` says how far a shade may be from the colour it joins. */
function* gather(shades: Shade[], reach: (shade: Shade, members: number) => number): Work<Shade[]> {
  const colors: number[] = [];
  const means: ColorMean[] = [];
  yield* inSteps(shades.length, Math.min(shades.length, MANY_COLORS), (index) => {
    const shade = shades[index];
    let nearest = nearestIndex(colors, shade.word);
    if (nearest < 0 || colorGap(colors[nearest], shade.word) > reach(shade, means[nearest].count)) {
      nearest = means.push(new ColorMean()) - 1;
    }
    means[nearest].add(shade.word, shade.count);
    colors[nearest] = means[nearest].word();
  });
  return commonestFirst(means);
}

/** Gives one colour to pixels that differ only by noise. */
export function* mergeShades(sprite: Bitmap): Work<Bitmap> {
  const { width, height, words } = sprite;
  const radius = clamp(RADIUS.min + RADIUS_PER_NOISE * (yield* noiseOf(sprite)), RADIUS);
  const census = new ColorCensus();
  yield* inSteps(words.length, 8, (at) => isOpaque(words[at]) && census.add(words[at]));
  const groups = yield* gather(census.shades(), () => radius);
  const strayReach = Math.min(STRAY.maxGap, STRAY.radii * radius);
  const kept = yield* gather(groups, ({ count }, members) =>
    count <= Math.min(STRAY.maxCount, STRAY.maxShare * members) ? strayReach : radius,
  );
  const colors = kept.map(({ word }) => word);
  const merged = blankBitmap(width, height);
  yield* inSteps(words.length, 2 * colors.length + 2, (at) => {
    if (!isOpaque(words[at])) return;
    merged.words[at] =
      words[at] === words[at - 1] ? merged.words[at - 1] : colors[nearestIndex(colors, words[at])];
  });
  return merged;
}
