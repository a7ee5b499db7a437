import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import { toLab } from '../../pattern/lab';
import { stage, type Work } from '../../pattern/work';
import { scaledStep } from '../match/metric';
import { mapPaced, paced } from '../match/pacing';
import { addError } from './blurred-error';
import { rowStart, type Board } from './board';
import { careFor } from './options';
import type { Weights } from './weights';

/** In lightness. Stronger edges need no help. */
const MAX_RELIEF = 4;
const NO_CELL = -1;

/** Options are measured from a shade's mean, so each cell starts with its own step from that mean. */
function measureRow(board: Board, { data, width }: Pixels, y: number, lightness: Float32Array): void {
  const { targets, targetOf } = board.scene;
  for (let cell = y * width, end = cell + width, place = rowStart(board, y); cell < end; cell++, place++) {
    const index = targetOf[cell];
    if (index === EMPTY) continue;
    const { source, scale, pinned } = targets[index];
    const lab = toLab({ r: data[cell * 4], g: data[cell * 4 + 1], b: data[cell * 4 + 2] });
    lightness[place] = lab.l;
    if (pinned) continue;
    const { l, a, b } = scaledStep(scale, lab, source);
    addError(board.errors, place, l, a, b);
  }
}

function embossRow(board: Board, y: number, lightness: Float32Array, depths: readonly number[]): void {
  const { width, around, relief } = board;
  const { targetOf } = board.scene;
  for (let cell = y * width, end = cell + width, place = rowStart(board, y); cell < end; cell++, place++) {
    const own = lightness[place];
    if (own === NO_CELL) continue;
    let rise = 0;
    for (let side = 0; side < 4; side++) {
      const beside = lightness[place + around[side]];
      if (beside !== NO_CELL) rise += (own - beside) / 3;
    }
    relief[place] =
      depths[targetOf[cell]] * (rise > MAX_RELIEF ? MAX_RELIEF : rise < -MAX_RELIEF ? -MAX_RELIEF : rise);
  }
}

/** Tells the board what grouping into shades left out: each cell's exact colour, and its relief. */
export function* addDetail(board: Board, pixels: Pixels, weights: Weights): Work<void> {
  const { width, height, scene } = board;
  const lightness = new Float32Array(board.relief.length).fill(NO_CELL);
  yield* stage(
    0,
    0.7,
    paced(height, 2 * width, (y) => measureRow(board, pixels, y, lightness)),
  );
  const depths = yield* stage(
    0.7,
    0.8,
    mapPaced(scene.targets, 1, (target) => weights.relief * careFor(target)),
  );
  yield* stage(
    0.8,
    1,
    paced(height, width, (y) => embossRow(board, y, lightness, depths)),
  );
}
