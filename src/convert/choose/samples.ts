import { chromaOf, type Lab } from '../../pattern/lab';
import type { Work } from '../../pattern/work';
import { mapInBatches, runInBatches } from '../match/batches';
import { interpolateLab } from '../match/metric';
import { recolorTarget, type Target } from '../match/targets';

/** Merged targets, which all have the constraints of `firstTarget`. */
interface Cluster {
  firstTarget: Target;
  isFace: boolean;
  color: Lab;
  cellCount: number;
  saliency: number;
}

const MAX_SAMPLE_COUNT = 128;
const INITIAL_SPACING = 5;
const SPACING_GROWTH = 1.25;
/** Gives a small face its own inks under a low colour limit. */
const FACE_SALIENCY = 3;
/** Separates faces from warm greys, which `Target.isSkin` includes. */
const MIN_FACE_CHROMA = 13;

function createCluster(target: Target): Cluster {
  const { color, cellCount, saliency } = target;
  const isFace = target.isSkin && chromaOf(target.source) > MIN_FACE_CHROMA;
  return {
    firstTarget: target,
    isFace,
    color,
    cellCount,
    saliency: isFace ? FACE_SALIENCY * saliency : saliency,
  };
}

/** The cluster's cell in a CIELAB lattice whose chromatic spacing grows with chroma, as CIEDE2000's tolerance does. */
function getLatticeKey({ firstTarget, isFace, color }: Cluster, spacing: number): number {
  if (firstTarget.pinnedInk) return -1 - firstTarget.pinnedInk.index;
  const chromaticSpacing = spacing * (0.9 + 0.015 * chromaOf(color));
  const a = (color.a / chromaticSpacing + 64.5) | 0;
  const b = (color.b / chromaticSpacing + 64.5) | 0;
  return (
    (firstTarget.excludedTraits << 22) | (isFace ? 1 << 21 : 0) | ((color.l / spacing) << 14) | (a << 7) | b
  );
}

/** Merges, in place, the clusters that share a lattice cell. */
function* mergeClusters(clusters: readonly Cluster[], spacing: number): Work<Cluster[]> {
  const clusterByKey = new Map<number, Cluster>();
  yield* runInBatches(clusters.length, 1.5, (index) => {
    const cluster = clusters[index];
    const key = getLatticeKey(cluster, spacing);
    const merged = clusterByKey.get(key);
    if (merged) {
      merged.cellCount += cluster.cellCount;
      merged.saliency += cluster.saliency;
      merged.color = interpolateLab(merged.color, cluster.color, cluster.cellCount / merged.cellCount);
    } else clusterByKey.set(key, cluster);
  });
  return [...clusterByKey.values()];
}

/** Reduces `targets` to at most `MAX_SAMPLE_COUNT`, so that choosing inks takes the same time at any pattern size. */
export function* createSamples(targets: readonly Target[]): Work<Target[]> {
  let clusters = yield* mapInBatches(targets, 0.6, createCluster);
  for (let spacing = INITIAL_SPACING; clusters.length > MAX_SAMPLE_COUNT; spacing *= SPACING_GROWTH) {
    clusters = yield* mergeClusters(clusters, spacing);
  }
  return clusters.map(({ firstTarget, color, cellCount, saliency }) =>
    recolorTarget({ ...firstTarget, cellCount, saliency }, color),
  );
}
