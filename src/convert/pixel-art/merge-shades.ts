import { clamp, type Range } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { createBitmap, type Bitmap } from '../picture/bitmap';
import { ColorHistogram, sortByCount, type Shade } from '../picture/color-histogram';
import { getColorDistance, isOpaque, findNearestIndex } from '../picture/color-distance';
import { ColorMean } from '../picture/color-mean';
import { inSteps } from '../picture/in-steps';
import { measureNoise } from './noise';

const RADIUS: Range = { min: 5, max: 18 };
const RADIUS_PER_NOISE = 4;
/** A cluster this small, beside a much larger one, joins it from a larger distance. */
const OUTLIER = { maxCount: 8, maxShare: 0.3, radii: 2.5, maxDistance: 30 };
const TYPICAL_MAX_CLUSTERS = 512;

/** Leader clustering in the order of `shades`. `getRadius` gives the largest distance at which a shade joins. */
function* clusterShades(
  shades: Shade[],
  getRadius: (shade: Shade, clusterSize: number) => number,
): Work<Shade[]> {
  const colors: number[] = [];
  const means: ColorMean[] = [];
  yield* inSteps(shades.length, Math.min(shades.length, TYPICAL_MAX_CLUSTERS), (index) => {
    const shade = shades[index];
    let nearest = findNearestIndex(colors, shade.word);
    if (
      nearest < 0 ||
      getColorDistance(colors[nearest], shade.word) > getRadius(shade, means[nearest].count)
    ) {
      nearest = means.push(new ColorMean()) - 1;
    }
    means[nearest].add(shade.word, shade.count);
    colors[nearest] = means[nearest].word();
  });
  return sortByCount(means);
}

/** Gives one colour to pixels that differ only by noise. */
export function* mergeShades(sprite: Bitmap): Work<Bitmap> {
  const { width, height, words } = sprite;
  const radius = clamp(RADIUS.min + RADIUS_PER_NOISE * (yield* measureNoise(sprite)), RADIUS);
  const histogram = new ColorHistogram();
  yield* inSteps(words.length, 8, (index) => isOpaque(words[index]) && histogram.add(words[index]));
  const clusters = yield* clusterShades(histogram.getShades(), () => radius);
  const outlierRadius = Math.min(OUTLIER.maxDistance, OUTLIER.radii * radius);
  const mergedClusters = yield* clusterShades(clusters, ({ count }, clusterSize) =>
    count <= Math.min(OUTLIER.maxCount, OUTLIER.maxShare * clusterSize) ? outlierRadius : radius,
  );
  const colors = mergedClusters.map(({ word }) => word);
  const merged = createBitmap(width, height);
  yield* inSteps(words.length, 2 * colors.length + 2, (index) => {
    if (!isOpaque(words[index])) return;
    merged.words[index] =
      words[index] === words[index - 1]
        ? merged.words[index - 1]
        : colors[findNearestIndex(colors, words[index])];
  });
  return merged;
}
