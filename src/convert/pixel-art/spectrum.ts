import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';

const PHASE_STEPS = 128;

/** The cosine of an angle given in turns, from its Taylor series, since `Math.cos` differs between engines. */
function computeCosine(turns: number): number {
  const angle = 2 * Math.PI * (turns - Math.round(turns));
  let sum = 1;
  for (let power = 20; power > 0; power -= 2) sum = 1 - (sum * angle * angle) / (power * (power - 1));
  return sum;
}

function computeSine(turns: number): number {
  return computeCosine(turns - 0.25);
}

const PHASORS = Array.from({ length: PHASE_STEPS }, (_, step) => ({
  cos: computeCosine(step / PHASE_STEPS),
  sin: computeSine(step / PHASE_STEPS),
}));

/** One pass of the Cooley–Tukey transform: joins pairs of transforms of size `half`. */
function applyButterflies(real: Float64Array, imaginary: Float64Array, half: number): void {
  const stepCos = computeCosine(0.5 / half);
  const stepSin = computeSine(0.5 / half);
  for (let first = 0, cos = 1, sin = 0; first < half; first++) {
    for (let even = first, size = real.length; even < size; even += 2 * half) {
      const odd = even + half;
      const rotatedReal = real[odd] * cos - imaginary[odd] * sin;
      const rotatedImaginary = real[odd] * sin + imaginary[odd] * cos;
      real[odd] = real[even] - rotatedReal;
      imaginary[odd] = imaginary[even] - rotatedImaginary;
      real[even] += rotatedReal;
      imaginary[even] += rotatedImaginary;
    }
    const nextCos = cos * stepCos - sin * stepSin;
    sin = cos * stepSin + sin * stepCos;
    cos = nextCos;
  }
}

function toBitReversedOrder(signal: Int32Array, size: number): Float64Array {
  const output = new Float64Array(size);
  for (let index = 0, reversed = 0; index < signal.length; index++) {
    output[reversed] = signal[index];
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
  return output;
}

/** The magnitudes of the transform of the real input if `sign` is 1, and of the imaginary input if it is -1. */
function extractMagnitudes(real: Float64Array, imaginary: Float64Array, sign: number): Float64Array {
  const size = real.length;
  const magnitudes = new Float64Array(size);
  for (let bin = 1; bin <= size / 2; bin++) {
    const a = real[bin] + sign * real[size - bin];
    const b = imaginary[bin] - sign * imaginary[size - bin];
    magnitudes[bin] = magnitudes[size - bin] = Math.sqrt(a * a + b * b) / 2;
  }
  return magnitudes;
}

/**
 * The spectra of two real, zero-mean signals from one complex transform. Entry `k` of each is the magnitude at
 * the period `size / k`. `size` is a power of two that holds the signals.
 */
export function* computeSpectra(first: Int32Array, second: Int32Array, size: number): Work<Float64Array[]> {
  const real = toBitReversedOrder(first, size);
  const imaginary = toBitReversedOrder(second, size);
  yield* inSteps(31 - Math.clz32(size), 2 * size, (pass) => applyButterflies(real, imaginary, 1 << pass));
  return [extractMagnitudes(real, imaginary, 1), extractMagnitudes(real, imaginary, -1)];
}

/** The position of the first maximum of the component of a zero-mean `signal` with this `period`. */
export function findPhaseOffset(signal: Int32Array, period: number): number {
  const cos = computeCosine(1 / period);
  const sin = computeSine(1 / period);
  let real = 0;
  let imaginary = 0;
  for (let index = signal.length - 1; index >= 0; index--) {
    const rotatedReal = real * cos - imaginary * sin;
    imaginary = real * sin + imaginary * cos;
    real = rotatedReal + signal[index];
  }
  const correlations = PHASORS.map((phasor) => real * phasor.cos + imaginary * phasor.sin);
  return (correlations.indexOf(Math.max(...correlations)) / PHASE_STEPS) * period;
}
