/**
 * The autocorrelation of a Gaussian blur with σ = 1 cell at lags 1 to 3, relative to lag 0.
 *
 * It is separable, so errors are filtered horizontally when written and vertically when read: 14 taps instead
 * of 49. An `errors` array interleaves the l, a and b channels per grid index.
 */
const LAG_1 = 0.777;
const LAG_2 = 0.36;
const LAG_3 = 0.093;

export const FILTER_RADIUS = 3;
/** The autocorrelation at lag 0: the fraction of one cell's squared error that remains after blurring. */
export const BLUR_ENERGY = 0.0826;

export function addError(errors: Float32Array, offset: number, error: number): void {
  const tap1 = LAG_1 * error;
  const tap2 = LAG_2 * error;
  const tap3 = LAG_3 * error;
  errors[offset - 9] += tap3;
  errors[offset - 6] += tap2;
  errors[offset - 3] += tap1;
  errors[offset] += error;
  errors[offset + 3] += tap1;
  errors[offset + 6] += tap2;
  errors[offset + 9] += tap3;
}

/**
 * Filters one channel of a row of `width` unfiltered errors in place. It equals `addError` for every cell, but
 * the sliding window needs 2 array accesses per cell instead of 14.
 */
export function filterRow(errors: Float32Array, startOffset: number, width: number): void {
  let left3 = 0;
  let left2 = 0;
  let left1 = 0;
  let center = errors[startOffset];
  let right1 = errors[startOffset + 3];
  let right2 = errors[startOffset + 6];
  for (let offset = startOffset, end = offset + width * 3; offset < end; offset += 3) {
    const right3 = errors[offset + 9];
    errors[offset] = center + LAG_1 * (left1 + right1) + LAG_2 * (left2 + right2) + LAG_3 * (left3 + right3);
    left3 = left2;
    left2 = left1;
    left1 = center;
    center = right1;
    right1 = right2;
    right2 = right3;
  }
}

/** The fully filtered error at `offset`. `rowStride` is the offset between vertically adjacent values. */
export function getFilteredError(errors: Float32Array, offset: number, rowStride: number): number {
  return (
    errors[offset] +
    LAG_1 * (errors[offset - rowStride] + errors[offset + rowStride]) +
    LAG_2 * (errors[offset - 2 * rowStride] + errors[offset + 2 * rowStride]) +
    LAG_3 * (errors[offset - 3 * rowStride] + errors[offset + 3 * rowStride])
  );
}
