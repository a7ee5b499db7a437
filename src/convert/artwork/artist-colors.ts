import type { Work } from '../../pattern/work';
import type { Bitmap, EdgeMode } from '../picture/bitmap';
import { ColorHistogram, type Shade } from '../picture/color-histogram';
import { getColorDistance, isOpaque, getLuma } from '../picture/color-distance';
import { inSteps } from '../picture/in-steps';
import { getSamplePosition } from '../picture/sample-position';
import { findNearestBlend } from './blend';

const MAX_SAMPLES = 40_000;
const MAX_COLORS = 40;
const MAX_FLAT_DISTANCE = 9;
/** How much darker or lighter than both sides the middle of a thin line is. */
const RIDGE_HEIGHT = 36;
const FLAT_OFFSET = 2;
/** The larger offset reaches past both sides of any line that is too narrow to count as flat. */
const RIDGE_OFFSETS = [2, 4];
/** Colours closer than this are merged. */
const FILL_SPACING = { soft: 17, hard: 8 };
const GRADIENT_SPACING_FACTOR = 1.8;
const MIN_PEAK_SHARE = 0.65;
const MAX_COMPARED_SHADES = 128;
const SPACING_GROWTH = 1.3;
/** Thin lines never reach their full colour, and JPEG tints them, so a line colour needs a larger distance. */
const LINE_SPACING = 44;
const MIN_SAMPLES = { soft: 4, hard: 1 };

function isRidge(words: Int32Array, index: number, stride: number): boolean {
  const word = words[index];
  const before = words[index - stride] ?? word;
  const after = words[index + stride] ?? word;
  // Between equal sides a line may differ in hue alone. Between different ones, only luma rules out a blend.
  if (!isOpaque(before & after) || getColorDistance(before, after) <= MAX_FLAT_DISTANCE)
    return Math.min(getColorDistance(word, before), getColorDistance(word, after)) > RIDGE_HEIGHT;
  const rise = getLuma(word) - getLuma(before);
  const fall = getLuma(word) - getLuma(after);
  return Math.min(rise, fall) > RIDGE_HEIGHT || Math.max(rise, fall) < -RIDGE_HEIGHT;
}

function isFlat(words: Int32Array, index: number, stride: number): boolean {
  const word = words[index];
  const before = words[index - stride] ?? word;
  const after = words[index + stride] ?? word;
  return (
    (word === before && word === after) ||
    (getColorDistance(word, before) <= MAX_FLAT_DISTANCE &&
      getColorDistance(word, after) <= MAX_FLAT_DISTANCE)
  );
}

/** Counts the colours inside flat areas and along the middle of thin lines. Edges between areas are left out. */
function* sampleShades({ width, words }: Bitmap, edges: EdgeMode): Work<{ fills: Shade[]; lines: Shade[] }> {
  const fills = new ColorHistogram();
  const lines = new ColorHistogram();
  const ridgeStrides = RIDGE_OFFSETS.flatMap((offset) => [offset, offset * width]);
  const sampleCount = Math.min(words.length, MAX_SAMPLES);
  yield* inSteps(sampleCount, 40, (sample) => {
    const index = getSamplePosition(sample, sampleCount, words.length);
    const word = words[index];
    if (!isOpaque(word)) return;
    const isFill =
      edges === 'hard' || (isFlat(words, index, FLAT_OFFSET) && isFlat(words, index, FLAT_OFFSET * width));
    if (isFill) fills.add(word);
    else if (ridgeStrides.some((stride) => isRidge(words, index, stride))) lines.add(word);
  });
  const isCommon = ({ count }: Shade): boolean => count >= MIN_SAMPLES[edges];
  return { fills: fills.getShades().filter(isCommon), lines: lines.getShades().filter(isCommon) };
}

/** A flat colour is a peak of the histogram, whereas the shades of a gradient are spread evenly. */
function isHistogramPeak(word: number, shades: Shade[], spacing: number): boolean {
  let peakCount = 0;
  let totalCount = 0;
  for (let index = 0; index < shades.length && index < MAX_COMPARED_SHADES; index++) {
    const distance = getColorDistance(word, shades[index].word);
    if (distance <= spacing) totalCount += shades[index].count;
    if (distance <= spacing / 3) peakCount += shades[index].count;
  }
  return peakCount >= MIN_PEAK_SHARE * totalCount;
}

/** The most frequent shades that are more than `spacing` apart, or further apart within a gradient. */
function* selectFillColors(shades: Shade[], spacing: number): Work<number[]> {
  const colors: number[] = [];
  yield* inSteps(shades.length, 4 * MAX_COLORS + MAX_COMPARED_SHADES, (index) => {
    if (colors.length > MAX_COLORS) return;
    const { word } = shades[index];
    const isNear = (radius: number): boolean =>
      colors.some((color) => getColorDistance(color, word) <= radius);
    if (isNear(spacing)) return;
    if (!isNear(GRADIENT_SPACING_FACTOR * spacing) || isHistogramPeak(word, shades, spacing))
      colors.push(word);
  });
  return colors.length <= MAX_COLORS ? colors : yield* selectFillColors(shades, spacing * SPACING_GROWTH);
}

/** Adds, highest contrast first, the colours of lines that no mixture of the colours so far explains. */
function* addLineColors(fills: number[], lines: Shade[]): Work<number[]> {
  const colors = [...fills];
  const ranked = lines
    .slice(0, MAX_COLORS)
    .map(({ word }) => ({
      word,
      contrast: Math.min(255, ...fills.map((fill) => getColorDistance(fill, word))),
    }))
    .sort((a, b) => b.contrast - a.contrast || a.word - b.word);
  yield* inSteps(ranked.length, 4 * fills.length * fills.length + 1, (index) => {
    const { word } = ranked[index];
    const isMixture = colors.some((from, i) =>
      colors.some((to, j) => j >= i && findNearestBlend(word, from, to).distance <= LINE_SPACING),
    );
    if (!isMixture) colors.push(word);
  });
  return colors;
}

/** The few opaque colours that the picture was drawn with. There is always at least one. */
export function* findArtistColors(bitmap: Bitmap, edges: EdgeMode): Work<number[]> {
  const { fills, lines } = yield* sampleShades(bitmap, edges);
  const colors = yield* addLineColors(yield* selectFillColors(fills, FILL_SPACING[edges]), lines);
  if (colors.length > 0) return colors;
  return edges === 'soft' ? yield* findArtistColors(bitmap, 'hard') : [255 << 24];
}
