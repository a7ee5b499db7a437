import { EMPTY } from '../../pattern/cells';
import type { Pixels } from '../../pattern/geometry';
import { toLab } from '../../pattern/lab';
import { stage, type Work } from '../../pattern/work';
import { runInBatches } from '../match/batches';
import { filterRow } from './blurred-error';
import { getGridIndex, type Grid } from './grid';
import { getCellWeight } from './options';
import type { Weights } from './weights';

/** In lightness units. The cap prevents overshoot along strong edges. */
const MAX_LOCAL_CONTRAST = 4;
/** A cell with a larger Laplacian is a spot, such as a pupil. `SPOT_WEIGHT` stops it absorbing its neighbours' error. */
const SPOT_LAPLACIAN = 110;
const SPOT_WEIGHT = 0.6;
const NO_LIGHTNESS = -1;

/** Option errors are relative to the bin's mean colour, so each cell starts with its residual from that mean. */
function writeResidualRow(grid: Grid, { data, width }: Pixels, y: number, lightness: Float32Array): void {
  const { errors } = grid;
  const { targets, targetIndices } = grid.context;
  const startIndex = getGridIndex(grid, 0, y);
  // Reusing `rgb` and inlining `getScaledDifference` saves two allocations per cell.
  const rgb = { r: 0, g: 0, b: 0 };
  for (let cell = y * width, end = cell + width, index = startIndex; cell < end; cell++, index++) {
    const targetIndex = targetIndices[cell];
    if (targetIndex === EMPTY) continue;
    const { source, scale, pinnedInk } = targets[targetIndex];
    rgb.r = data[cell * 4];
    rgb.g = data[cell * 4 + 1];
    rgb.b = data[cell * 4 + 2];
    const lab = toLab(rgb);
    lightness[index] = lab.l;
    if (pinnedInk) continue;
    const deltaA = source.a - lab.a;
    const deltaB = source.b - lab.b;
    errors[index * 3] = scale.ll * (source.l - lab.l);
    errors[index * 3 + 1] = scale.aa * deltaA + scale.ab * deltaB;
    errors[index * 3 + 2] = scale.ab * deltaA + scale.bb * deltaB;
  }
  for (let channel = 0; channel < 3; channel++) filterRow(errors, startIndex * 3 + channel, width);
}

function writeBiasRow(
  grid: Grid,
  y: number,
  lightness: Float32Array,
  targetWeights: readonly number[],
): void {
  const { width, stride, lightnessBias } = grid;
  const { targetIndices } = grid.context;
  for (
    let cell = y * width, end = cell + width, index = getGridIndex(grid, 0, y);
    cell < end;
    cell++, index++
  ) {
    const center = lightness[index];
    if (center === NO_LIGHTNESS) continue;
    const left = lightness[index - 1];
    const right = lightness[index + 1];
    const above = lightness[index - stride];
    const below = lightness[index + stride];
    const laplacian =
      (left === NO_LIGHTNESS ? 0 : center - left) +
      (right === NO_LIGHTNESS ? 0 : center - right) +
      (above === NO_LIGHTNESS ? 0 : center - above) +
      (below === NO_LIGHTNESS ? 0 : center - below);
    let contrast = laplacian / 3;
    if (contrast > MAX_LOCAL_CONTRAST) contrast = MAX_LOCAL_CONTRAST;
    else if (contrast < -MAX_LOCAL_CONTRAST) contrast = -MAX_LOCAL_CONTRAST;
    const isSpot = laplacian > SPOT_LAPLACIAN || laplacian < -SPOT_LAPLACIAN;
    lightnessBias[index] = (isSpot ? SPOT_WEIGHT : targetWeights[targetIndices[cell]]) * contrast;
  }
}

/** Initialises an unassigned `grid` with what binning discards: each cell's exact colour and its local contrast. */
export function* initializeDetail(grid: Grid, pixels: Pixels, weights: Weights): Work<void> {
  const { width, height, context } = grid;
  const lightness = new Float32Array(grid.lightnessBias.length).fill(NO_LIGHTNESS);
  const targetWeights = context.targets.map((target) => weights.contrast * getCellWeight(target));
  yield 0;
  yield* stage(
    0,
    0.7,
    runInBatches(height, 1.2 * width, (y) => writeResidualRow(grid, pixels, y, lightness)),
  );
  yield* stage(
    0.7,
    1,
    runInBatches(height, 0.4 * width, (y) => writeBiasRow(grid, y, lightness, targetWeights)),
  );
}
