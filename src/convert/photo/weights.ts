/** The terms of Photo's cost function, relative to the blurred squared error. */
export interface Weights {
  /** Per unit of a cell's own colour difference. */
  near: number;
  /** Per unit of a cell's squared error, which suppresses sparse dots of a distant ink. */
  speckle: number;
  /** For following the picture's local lightness contrast. */
  contrast: number;
  /** Per cell whose ink none of its eight neighbours has. */
  isolation: number;
  /** The number of nearest inks that a cell chooses from. */
  optionCount: number;
  sweepCount: number;
}

const NO_DITHER: Weights = {
  near: 50,
  speckle: 0,
  contrast: 0.5,
  isolation: 75,
  optionCount: 8,
  sweepCount: 3,
};
const MIN_DITHER: Weights = {
  near: 16,
  speckle: 0.6,
  contrast: 0.5,
  isolation: 50,
  optionCount: 8,
  sweepCount: 3,
};
const HALF_DITHER: Weights = {
  near: 2.7,
  speckle: 0.12,
  contrast: 0.18,
  isolation: 13,
  optionCount: 8,
  sweepCount: 3,
};
const MAX_DITHER: Weights = {
  near: 0.92,
  speckle: 0.012,
  contrast: 0.02,
  isolation: 5.1,
  optionCount: 20,
  sweepCount: 5,
};

/** `dither` is the dithering strength from 0 to 100. */
export function getWeights(dither: number): Weights {
  if (dither === 0) return NO_DITHER;
  const endpoint = dither < 50 ? MIN_DITHER : MAX_DITHER;
  const fraction = Math.abs(dither - 50) / 50;
  const interpolateWeight = (key: keyof Weights): number =>
    HALF_DITHER[key] + fraction * (endpoint[key] - HALF_DITHER[key]);
  return {
    near: interpolateWeight('near'),
    speckle: interpolateWeight('speckle'),
    contrast: interpolateWeight('contrast'),
    isolation: interpolateWeight('isolation'),
    optionCount: Math.round(interpolateWeight('optionCount')),
    sweepCount: Math.round(interpolateWeight('sweepCount')),
  };
}
