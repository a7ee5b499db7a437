import type { Rect } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import type { Bitmap } from '../picture/bitmap';
import { CLEAR_GAP, colorGap, isOpaque, lumaOf } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { edgeColor, marginColor } from '../picture/margins';
import { RUN_LENGTH, sampleRuns } from './runs';

/** How a picture's neighbouring pixels differ. The first six are shares, from 0 to 1. */
export interface Texture {
  /** Steps from one pixel to the next that are steep: the density of edges. */
  edges: number;
  /** Steep steps among those that change at all. */
  boldness: number;
  /** Steep steps that the next step takes back, as in dithering. */
  undone: number;
  /** Steep steps that a neighbouring step carries on, as in a smoothed edge. */
  ramped: number;
  /** Pixels away from edges that are neither flat nor on an even gradient. */
  grain: number;
  /** Pixels away from edges that have one of a few tones. */
  fewTones: number;
  colors: number;
  hasMargins: boolean;
}

const LEVEL_GAP = 2.5;
const STEEP_GAP = 28;
const RAMP_GAP = 5;
const SURROUNDED_SHARE = 0.92;
/** The bend in brightness that counts as grain. JPEG's ripples grow with the edge that they lie beside. */
const GRAIN = { bend: 2.5, perEdge: 0.12 };
const FEW_TONES = { count: 6, reach: 3 };

class Tally {
  steps = 0;
  changes = 0;
  steep = 0;
  undone = 0;
  ramped = 0;
  calm = 0;
  grainy = 0;
  readonly tones = new Array<number>(256).fill(0);
  readonly colors = new Set<number>();

  addRun(run: number[]): void {
    const gaps = run.slice(1).map((word, i) => colorGap(run[i], word));
    const grainBend = GRAIN.bend + GRAIN.perEdge * Math.max(...gaps);
    for (let i = 2; i < run.length - 2; i++) {
      this.steps++;
      if (gaps[i] > LEVEL_GAP) this.changes++;
      if (gaps[i] >= STEEP_GAP) this.addSteepStep(run, i, gaps[i]);
      if (!isOpaque(run[i])) continue;
      this.colors.add(run[i]);
      if (Math.max(gaps[i - 2], gaps[i - 1], gaps[i], gaps[i + 1]) >= STEEP_GAP) continue;
      const luma = lumaOf(run[i]);
      this.calm++;
      this.tones[Math.round(luma)]++;
      if (Math.abs(lumaOf(run[i - 1]) + lumaOf(run[i + 1]) - 2 * luma) > grainBend) this.grainy++;
    }
  }

  private addSteepStep(run: number[], i: number, gap: number): void {
    const withNext = colorGap(run[i], run[i + 2]);
    const fades = (run[i] >>> 24) % 255 !== 0 || (run[i + 1] >>> 24) % 255 !== 0;
    this.steep++;
    if (withNext < gap / 4) this.undone++;
    if (fades || Math.max(withNext, colorGap(run[i - 1], run[i + 1])) > gap + RAMP_GAP) this.ramped++;
  }
}

/** Empties the fullest few windows of a histogram, and says how much they held. */
function takeCommonestTones(tones: number[]): number {
  const windowAt = (tone: number): [number, number] => [
    Math.max(0, tone - FEW_TONES.reach),
    tone + FEW_TONES.reach + 1,
  ];
  let taken = 0;
  for (let round = 0; round < FEW_TONES.count; round++) {
    const sums = tones.map((_, tone) => tones.slice(...windowAt(tone)).reduce((sum, count) => sum + count));
    const most = Math.max(...sums);
    tones.fill(0, ...windowAt(sums.indexOf(most)));
    taken += most;
  }
  return taken;
}

export function* textureOf(bitmap: Bitmap, box: Rect): Work<Texture> {
  const runs = yield* sampleRuns(bitmap, box, marginColor(bitmap));
  const tally = new Tally();
  yield* inSteps(runs.length, 16 * RUN_LENGTH, (index) => tally.addRun(runs[index]));
  const share = (part: number, whole: number): number => part / Math.max(1, whole);
  return {
    edges: share(tally.steep, tally.steps),
    boldness: share(tally.steep, tally.changes),
    undone: share(tally.undone, tally.steep),
    ramped: share(tally.ramped, tally.steep),
    grain: share(tally.grainy, tally.calm),
    fewTones: share(takeCommonestTones(tally.tones), tally.calm),
    colors: tally.colors.size,
    hasMargins: edgeColor(bitmap, CLEAR_GAP).share >= SURROUNDED_SHARE,
  };
}
