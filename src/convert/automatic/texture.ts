import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { getColorDistance, getLuma, isOpaque, MAX_NOISE_DISTANCE } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import { findEdgeColor, getMarginColor } from '../picture/margins';
import { readRun, RUN_LENGTH } from './runs';

/**
 * Statistics of the steps between neighbouring pixels. An edge is a step of at least `EDGE_DISTANCE`, and an
 * interior pixel has no edge within two steps. Every share is from 0 to 1.
 */
export interface Texture {
  /** Edges among all steps. */
  edgeShare: number;
  /** Edges among the steps that change colour. */
  contrastShare: number;
  /** Edges that a neighbouring step continues, as after anti-aliasing or blur. */
  rampShare: number;
  /** Edges that the next step reverses, as in dithering. */
  reversalShare: number;
  /** The part of the total variation that lies at edges and at steps between two flat areas. */
  edgeVariationShare: number;
  /** Opaque pixels that equal the pixel two further on, as in flat areas and ordered dithering. */
  repeatShare: number;
  /** Interior pixels that are neither flat nor on a linear gradient. */
  grainShare: number;
  /** Interior pixels in the highest few peaks of the luma histogram. */
  dominantToneShare: number;
  colorCount: number;
  hasMargins: boolean;
}

const MAX_RUN_COUNT = 1200;
const EQUAL_DISTANCE = 2.5;
const EDGE_DISTANCE = 28;
/** Between two exactly flat areas, a step this small is also a drawn boundary. */
const FAINT_EDGE_DISTANCE = 10;
const RAMP_DISTANCE = 5;
/** Keeps a silhouette from outweighing the texture inside it. */
const MAX_STEP_VARIATION = 100;
const MARGIN_NOISE_DISTANCE = 7;
const MIN_SURROUNDING_SHARE = 0.92;
/** The second difference of luma that counts as grain. JPEG ringing grows with the height of a nearby edge. */
const GRAIN_THRESHOLD = { base: 2.5, perEdgeHeight: 0.12 };
const DOMINANT_TONES = { count: 6, width: 7 };

class StepCounts {
  steps = 0;
  changes = 0;
  edges = 0;
  ramps = 0;
  reversals = 0;
  variation = 0;
  edgeVariation = 0;
  opaque = 0;
  repeats = 0;
  interior = 0;
  grain = 0;
  readonly lumaHistogram = new Int32Array(256);
  readonly colors = new Set<number>();

  addRun(run: number[]): void {
    const distances: number[] = [];
    for (let i = 1; i < run.length; i++) distances.push(getColorDistance(run[i - 1], run[i]));
    const grainThreshold = GRAIN_THRESHOLD.base + GRAIN_THRESHOLD.perEdgeHeight * Math.max(...distances);
    for (let i = 2; i < run.length - 2; i++) {
      const isNearEdge =
        Math.max(distances[i - 2], distances[i - 1], distances[i], distances[i + 1]) >= EDGE_DISTANCE;
      this.addStep(distances[i], isNearEdge || isFaintEdge(run, i));
      if (distances[i] >= EDGE_DISTANCE) this.addEdge(run, i, distances[i]);
      if (!isOpaque(run[i])) continue;
      this.opaque++;
      this.colors.add(run[i]);
      if (run[i] === run[i + 2]) this.repeats++;
      if (isNearEdge) continue;
      const luma = getLuma(run[i]);
      this.interior++;
      this.lumaHistogram[Math.round(luma)]++;
      if (Math.abs(getLuma(run[i - 1]) + getLuma(run[i + 1]) - 2 * luma) > grainThreshold) this.grain++;
    }
  }

  private addStep(distance: number, isAtEdge: boolean): void {
    const variation = Math.min(distance, MAX_STEP_VARIATION);
    this.steps++;
    this.variation += variation;
    if (isAtEdge) this.edgeVariation += variation;
    if (distance > EQUAL_DISTANCE) this.changes++;
  }

  private addEdge(run: number[], i: number, distance: number): void {
    this.edges++;
    if (isRamp(run, i, distance)) this.ramps++;
    if (getColorDistance(run[i], run[i + 2]) < distance / 4) this.reversals++;
  }
}

function isFaintEdge(run: number[], i: number): boolean {
  const hasFlatSides = run[i - 2] === run[i - 1] && run[i + 2] === run[i + 3];
  return hasFlatSides && getColorDistance(run[i - 1], run[i + 2]) >= FAINT_EDGE_DISTANCE;
}

function isRamp(run: number[], i: number, distance: number): boolean {
  const isTranslucent = (run[i] >>> 24) % 255 !== 0 || (run[i + 1] >>> 24) % 255 !== 0;
  const twoStepDistance = Math.max(
    getColorDistance(run[i], run[i + 2]),
    getColorDistance(run[i - 1], run[i + 1]),
  );
  return isTranslucent || twoStepDistance > distance + RAMP_DISTANCE;
}

/** The sum of the highest `DOMINANT_TONES.count` windows of `histogram`, counting no bin twice. */
function sumDominantTones(histogram: Int32Array): number {
  const remaining = histogram.slice();
  let total = 0;
  for (let peak = 0; peak < DOMINANT_TONES.count; peak++) {
    let best = { sum: 0, end: 0 };
    for (let bin = 0, sum = 0; bin < remaining.length; bin++) {
      sum += remaining[bin] - (bin >= DOMINANT_TONES.width ? remaining[bin - DOMINANT_TONES.width] : 0);
      if (sum > best.sum) best = { sum, end: bin + 1 };
    }
    remaining.fill(0, Math.max(0, best.end - DOMINANT_TONES.width), best.end);
    total += best.sum;
  }
  return total;
}

function getShare(part: number, total: number): number {
  return part / Math.max(1, total);
}

/** Samples `box`, skipping runs that are wholly transparent or margin. */
export function* measureTexture(bitmap: Bitmap, box: Rect): Work<Texture> {
  const edgeColor = findEdgeColor(bitmap, MAX_NOISE_DISTANCE);
  yield 0;
  const marginColor = getMarginColor(edgeColor);
  const isContent = (word: number): boolean =>
    isOpaque(word) && getColorDistance(word, marginColor) > MARGIN_NOISE_DISTANCE;
  const runCount = Math.min(MAX_RUN_COUNT, box.width * box.height);
  const counts = new StepCounts();
  yield* inSteps(runCount, 20 * RUN_LENGTH, (index) => {
    const run = readRun(bitmap, box, index, runCount);
    if (run.some(isContent)) counts.addRun(run);
  });
  return {
    edgeShare: getShare(counts.edges, counts.steps),
    contrastShare: getShare(counts.edges, counts.changes),
    rampShare: getShare(counts.ramps, counts.edges),
    reversalShare: getShare(counts.reversals, counts.edges),
    edgeVariationShare: 1 - getShare(counts.variation - counts.edgeVariation, counts.variation),
    repeatShare: getShare(counts.repeats, counts.opaque),
    grainShare: getShare(counts.grain, counts.interior),
    dominantToneShare: getShare(sumDominantTones(counts.lumaHistogram), counts.interior),
    colorCount: counts.colors.size,
    hasMargins: edgeColor.share >= MIN_SURROUNDING_SHARE,
  };
}
