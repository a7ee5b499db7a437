import type { Work } from '../../pattern/work';
import { inSteps } from '../picture/in-steps';

const PHASE_STEPS = 128;

/** The cosine of an angle given in turns, from its Taylor series, since `Math.cos` differs between engines. */
function cosine(turns: number): number {
  const angle = 2 * Math.PI * (turns - Math.round(turns));
  let sum = 1;
  for (let power = 20; power > 0; power -= 2) sum = 1 - (sum * angle * angle) / (power * (power - 1));
  return sum;
}

function sine(turns: number): number {
  return cosine(turns - 0.25);
}

/** One pass of the Cooley–Tukey transform: joins pairs of transforms of size `half`. */
function joinHalves(real: Float64Array, imaginary: Float64Array, half: number): void {
  const stepCos = cosine(0.5 / half);
  const stepSin = sine(0.5 / half);
  for (let first = 0, cos = 1, sin = 0; first < half; first++) {
    for (let even = first, size = real.length; even < size; even += 2 * half) {
      const odd = even + half;
      const turnedReal = real[odd] * cos - imaginary[odd] * sin;
      const turnedImaginary = real[odd] * sin + imaginary[odd] * cos;
      real[odd] = real[even] - turnedReal;
      imaginary[odd] = imaginary[even] - turnedImaginary;
      real[even] += turnedReal;
      imaginary[even] += turnedImaginary;
    }
    const nextCos = cos * stepCos - sin * stepSin;
    sin = cos * stepSin + sin * stepCos;
    cos = nextCos;
  }
}

function meanOf(signal: Float64Array): number {
  return signal.reduce((sum, value) => sum + value, 0) / signal.length;
}

/** Entry `k` is the strength of the period `size / k`. `size` is a power of two that holds the signal. */
export function* spectrumOf(signal: Float64Array, size: number): Work<Float64Array> {
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  const mean = meanOf(signal);
  for (let index = 0, reversed = 0; index < signal.length; index++) {
    real[reversed] = signal[index] - mean;
    let bit = size >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed |= bit;
  }
  yield* inSteps(31 - Math.clz32(size), 2 * size, (pass) => joinHalves(real, imaginary, 1 << pass));
  return real.map((value, k) => Math.sqrt(value * value + imaginary[k] * imaginary[k]));
}

/** Where the signal's wave of this period has its first crest. */
export function firstCrest(signal: Float64Array, period: number): number {
  const mean = meanOf(signal);
  const cos = cosine(1 / period);
  const sin = sine(1 / period);
  let real = 0;
  let imaginary = 0;
  for (let index = signal.length - 1; index >= 0; index--) {
    const turnedReal = real * cos - imaginary * sin;
    imaginary = real * sin + imaginary * cos;
    real = turnedReal + signal[index] - mean;
  }
  const heights = Array.from(
    { length: PHASE_STEPS },
    (_, step) => real * cosine(step / PHASE_STEPS) + imaginary * sine(step / PHASE_STEPS),
  );
  return (heights.indexOf(Math.max(...heights)) / PHASE_STEPS) * period;
}
