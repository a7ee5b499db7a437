import { clamp } from '../../pattern/geometry';
import type { Lab } from '../../pattern/lab';
import { findMinBy } from '../match/find-min';
import { getScaledDifference } from '../match/metric';
import type { Target } from '../match/targets';
import { getLoss, type Candidate } from './candidates';

/** Inks dithered together to reproduce one sample. `l`, `a` and `b` are their mean colour. */
export interface Blend extends Lab {
  sample: Target;
  sampleIndex: number;
  /** The weight of `cellError` in `cost`. The squared error of the mean colour has the remaining weight. */
  nearWeight: number;
  candidates: Candidate[];
  /** The mean squared error of single cells. */
  cellError: number;
  cost: number;
  loss: number;
  /** The gradient of `cost` with respect to the mean colour. */
  gradientL: number;
  gradientA: number;
  gradientB: number;
}

const MAX_INKS_PER_BLEND = 3;
/** A sample of up to this many cells, such as a pupil, is too small to dither and needs an ink of its own. */
const MAX_UNDITHERED_CELL_COUNT = 2;

export function createBlend(sample: Target, sampleIndex: number, minNearWeight: number): Blend {
  const { l, a, b } = sample.color;
  return {
    l,
    a,
    b,
    sample,
    sampleIndex,
    nearWeight: clamp(MAX_UNDITHERED_CELL_COUNT / sample.cellCount, { min: minNearWeight, max: 1 }),
    candidates: [],
    cellError: 0,
    cost: 0,
    loss: 0,
    gradientL: 0,
    gradientA: 0,
    gradientB: 0,
  };
}

/** Mixing in a fraction f of a candidate changes the cost by slope·f + curvature·f². */
export function getSlope(blend: Blend, color: Lab, cellErrors: Float32Array): number {
  return (
    blend.gradientL * (color.l - blend.l) +
    blend.gradientA * (color.a - blend.a) +
    blend.gradientB * (color.b - blend.b) +
    blend.nearWeight * (cellErrors[blend.sampleIndex] - blend.cellError)
  );
}

function getCurvature(blend: Blend, color: Lab): number {
  const { ll, aa, ab, bb } = blend.sample.scale;
  const l = ll * (color.l - blend.l);
  const a = aa * (color.a - blend.a) + ab * (color.b - blend.b);
  const b = ab * (color.a - blend.a) + bb * (color.b - blend.b);
  return (1 - blend.nearWeight) * (l * l + a * a + b * b);
}

function getOptimalFraction(slope: number, curvature: number): number {
  return -slope < 2 * curvature ? -slope / (2 * curvature) : 1;
}

/** The blend's cost with the optimal fraction of `color` mixed in. `slope` must be negative. */
export function getMixedCost(blend: Blend, color: Lab, slope: number): number {
  const curvature = getCurvature(blend, color);
  const fraction = getOptimalFraction(slope, curvature);
  return blend.cost + fraction * (slope + fraction * curvature);
}

function mixCandidate(blend: Blend, candidate: Candidate, fraction: number): void {
  const { color } = candidate.ink;
  blend.candidates.push(candidate);
  blend.l += fraction * (color.l - blend.l);
  blend.a += fraction * (color.a - blend.a);
  blend.b += fraction * (color.b - blend.b);
  blend.cellError += fraction * (candidate.cellErrors[blend.sampleIndex] - blend.cellError);

  const { scale } = blend.sample;
  const { l, a, b } = getScaledDifference(scale, blend.sample.color, blend);
  const farWeight = 1 - blend.nearWeight;
  blend.cost = farWeight * (l * l + a * a + b * b) + blend.nearWeight * blend.cellError;
  blend.loss = getLoss(blend.cost);
  blend.gradientL = 2 * farWeight * scale.ll * l;
  blend.gradientA = 2 * farWeight * (scale.aa * a + scale.ab * b);
  blend.gradientB = 2 * farWeight * (scale.ab * a + scale.bb * b);
}

/** Mixes in the candidate that lowers the cost most. Returns false if none lowers it. */
function mixBestCandidate(blend: Blend, candidates: readonly Candidate[]): boolean {
  let best: Candidate | null = null;
  let bestSlope = 0;
  let minCost = blend.cost;
  for (let index = 0, count = candidates.length; index < count; index++) {
    const candidate = candidates[index];
    const { color } = candidate.ink;
    const slope = getSlope(blend, color, candidate.cellErrors);
    if (slope >= 0) continue;
    const cost = getMixedCost(blend, color, slope);
    if (cost >= minCost) continue;
    best = candidate;
    bestSlope = slope;
    minCost = cost;
  }
  if (best) mixCandidate(blend, best, getOptimalFraction(bestSlope, getCurvature(blend, best.ink.color)));
  return best !== null;
}

/** Rebuilds `blend` from `candidates` by Frank–Wolfe steps, starting from the nearest one. */
export function optimizeBlend(blend: Blend, candidates: readonly Candidate[]): void {
  const { sampleIndex } = blend;
  blend.candidates = [];
  mixCandidate(
    blend,
    findMinBy(candidates, ({ cellErrors }) => cellErrors[sampleIndex]),
    1,
  );
  while (blend.candidates.length < MAX_INKS_PER_BLEND) {
    if (!mixBestCandidate(blend, candidates)) return;
  }
}
