import { boundsOf, contains, type Point } from '../../pattern/geometry';
import type { BackgroundRemoval } from '../../pattern/picture';
import type { Work } from '../../pattern/work';
import type { Bitmap, Edges, Layer } from '../picture/bitmap';
import { CLEAR_GAP, isOpaque } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { edgeColor } from '../picture/margins';
import { toLayer, type Placement } from '../picture/rects';
import { flood, FLOODED, type Source } from './flood';
import { floodHalo } from './halo';

/** The removed background. Each row lists where its removed stretches start and end, in turn. */
export interface Mask extends Placement {
  rows: number[][];
}

const MIN_EDGE_SHARE = 0.2;

/** Fine steps at the low end, where a shade decides, and half of the way from black to white at 100. */
function gapFor(tolerance: number): number {
  return 2 + tolerance * (0.6 + 0.006 * tolerance);
}

function edgeSources(bitmap: Bitmap, maxGap: number): Source[] {
  const { width, height } = bitmap;
  const edge = edgeColor(bitmap, Math.max(maxGap, CLEAR_GAP));
  if (edge.share < MIN_EDGE_SHARE) return [];
  const seeds: number[] = [];
  for (let x = 0; x < width; x++) seeds.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) seeds.push(y * width, (y + 1) * width - 1);
  return [{ color: edge.word, maxGap, seeds }];
}

function tapSources(layer: Layer, taps: Point[], maxGap: number): Source[] {
  return taps
    .map((tap) => toLayer({ ...tap, width: 0, height: 0 }, layer))
    .filter((point) => contains(boundsOf(layer), point))
    .map(({ x, y }) => Math.floor(y) * layer.width + Math.floor(x))
    .map((seed) => ({ color: layer.words[seed], maxGap, seeds: [seed] }));
}

function addStretches(stretches: number[], states: Uint8Array, rowStart: number, width: number): void {
  for (let x = 0; x < width; x++) {
    if (states[rowStart + x] !== FLOODED) continue;
    const start = x;
    while (x < width && states[rowStart + x] === FLOODED) x++;
    stretches.push(start, x);
  }
}

export function* backgroundMask(layer: Layer, removal: BackgroundRemoval, edges: Edges): Work<Mask> {
  const { width, height, area } = layer;
  const maxGap = gapFor(removal.tolerance);
  const sources = [
    ...(removal.fromEdges ? edgeSources(layer, maxGap) : []),
    ...tapSources(layer, removal.taps, maxGap),
  ];
  const rows = Array.from({ length: height }, (): number[] => []);
  for (const source of sources.filter(({ color }) => isOpaque(color))) {
    const flooded = yield* flood(layer, source);
    if (edges === 'soft') yield* floodHalo(layer, flooded, source);
    yield* inSteps(height, width, (y) => addStretches(rows[y], flooded.states, y * width, width));
  }
  return { width, height, area, rows };
}
