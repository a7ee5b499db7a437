import { boundsOf, contains, type Point } from '../../pattern/geometry';
import type { BackgroundRemoval } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { Bitmap, EdgeMode, Layer } from '../picture/bitmap';
import { MAX_NOISE_DISTANCE, isOpaque } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import { findEdgeColor } from '../picture/margins';
import { toLayer, type Placement } from '../picture/rects';
import { floodFill, FILLED, type FillSource } from './flood-fill';
import { fillHalo } from './halo';

/** The removed background. Each row lists the start and end of each removed span. */
export interface Mask extends Placement {
  rows: number[][];
}

const MIN_EDGE_SHARE = 0.2;

/** Quadratic, for fine control at low `tolerance`. 100 gives half the distance from black to white. */
function toleranceToDistance(tolerance: number): number {
  return 2 + tolerance * (0.6 + 0.006 * tolerance);
}

function getEdgeSources(bitmap: Bitmap, maxDistance: number): FillSource[] {
  const { width, height } = bitmap;
  const edge = findEdgeColor(bitmap, Math.max(maxDistance, MAX_NOISE_DISTANCE));
  if (edge.share < MIN_EDGE_SHARE) return [];
  const seeds: number[] = [];
  for (let x = 0; x < width; x++) seeds.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) seeds.push(y * width, (y + 1) * width - 1);
  return [{ color: edge.word, maxDistance, seeds }];
}

function getTapSources(layer: Layer, taps: Point[], maxDistance: number): FillSource[] {
  return taps
    .map((tap) => toLayer({ ...tap, width: 0, height: 0 }, layer))
    .filter((point) => contains(boundsOf(layer), point))
    .map(({ x, y }) => Math.floor(y) * layer.width + Math.floor(x))
    .map((seed) => ({ color: layer.words[seed], maxDistance, seeds: [seed] }));
}

function addFilledSpans(spans: number[], states: Uint8Array, rowStart: number, width: number): void {
  for (let x = 0; x < width; x++) {
    if (states[rowStart + x] !== FILLED) continue;
    const start = x;
    while (x < width && states[rowStart + x] === FILLED) x++;
    spans.push(start, x);
  }
}

export function* createBackgroundMask(layer: Layer, removal: BackgroundRemoval, edges: EdgeMode): Work<Mask> {
  const { width, height, area } = layer;
  const maxDistance = toleranceToDistance(removal.tolerance);
  const sources = [
    ...(removal.fromEdges ? getEdgeSources(layer, maxDistance) : []),
    ...getTapSources(layer, removal.taps, maxDistance),
  ];
  const rows = Array.from({ length: height }, (): number[] => []);
  for (const source of sources.filter(({ color }) => isOpaque(color))) {
    const fill = yield* floodFill(layer, source);
    if (edges === 'soft') yield* fillHalo(layer, fill, source);
    yield* inSteps(height, width, (y) => addFilledSpans(rows[y], fill.states, y * width, width));
  }
  return { width, height, area, rows };
}
