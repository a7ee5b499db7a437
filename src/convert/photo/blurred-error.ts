/**
 * Seen from afar, two cells' errors add up or cancel as far as their blurs overlap. These are the overlaps of a
 * Gaussian of σ = 1 cell at one, two and three cells apart, beside that of a cell with itself.
 *
 * The overlap is separable, so errors are spread along the row when written and gathered down the column when
 * read: 14 steps in place of 49. They are stored as l, a and b for each place.
 */
const ONE_APART = 0.777;
const TWO_APART = 0.36;
const THREE_APART = 0.093;

export const BLUR_REACH = 3;
/** The part of a single cell's squared error that is left after blurring. */
export const SELF_OVERLAP = 0.0826;

function spread(errors: Float32Array, at: number, error: number): void {
  errors[at - 9] += THREE_APART * error;
  errors[at - 6] += TWO_APART * error;
  errors[at - 3] += ONE_APART * error;
  errors[at] += error;
  errors[at + 3] += ONE_APART * error;
  errors[at + 6] += TWO_APART * error;
  errors[at + 9] += THREE_APART * error;
}

export function addError(errors: Float32Array, place: number, l: number, a: number, b: number): void {
  spread(errors, place * 3, l);
  spread(errors, place * 3 + 1, a);
  spread(errors, place * 3 + 2, b);
}

/** The errors around one channel of a place, its own included. `row` is the step to the same one below. */
export function errorAround(errors: Float32Array, at: number, row: number): number {
  return (
    errors[at] +
    ONE_APART * (errors[at - row] + errors[at + row]) +
    TWO_APART * (errors[at - 2 * row] + errors[at + 2 * row]) +
    THREE_APART * (errors[at - 3 * row] + errors[at + 3 * row])
  );
}
