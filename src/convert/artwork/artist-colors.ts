import type { Work } from '../../pattern/work';
import type { Bitmap, Edges } from '../picture/bitmap';
import { ColorCensus, type Shade } from '../picture/color-census';
import { colorGap, isOpaque, lumaOf } from '../picture/color-gap';
import { inSteps } from '../picture/in-steps';
import { scattered } from '../picture/scattered';
import { blendOf } from './blend';

const MAX_SAMPLES = 40_000;
const MAX_COLORS = 40;
const FLAT_GAP = 9;
/** How much darker or lighter than both sides the middle of a thin line is. */
const RIDGE_HEIGHT = 36;
const REACH = 2;
/** Colours closer than this are one, and a gradient becomes bands this far apart. */
const FILL_SPACING = { soft: 17, hard: 8 };
const WIDER_SPACING = 1.3;
/** Thin lines never reach their full colour, and JPEG tints them, so only a plainly new colour counts. */
const LINE_SPACING = 44;
const MIN_SAMPLES = { soft: 4, hard: 1 };

function isRidge(word: number, before: number, after: number): boolean {
  if (!isOpaque(before & after))
    return Math.min(colorGap(word, before), colorGap(word, after)) > RIDGE_HEIGHT;
  const rise = lumaOf(word) - lumaOf(before);
  const fall = lumaOf(word) - lumaOf(after);
  return Math.min(rise, fall) > RIDGE_HEIGHT || Math.max(rise, fall) < -RIDGE_HEIGHT;
}

function isFlat(word: number, before: number, after: number): boolean {
  return (
    (word === before && word === after) ||
    (colorGap(word, before) <= FLAT_GAP && colorGap(word, after) <= FLAT_GAP)
  );
}

/** Counts the colours inside flat areas and along the middle of thin lines. Edges between areas are left out. */
function* survey({ width, words }: Bitmap, edges: Edges): Work<{ fills: Shade[]; lines: Shade[] }> {
  const fills = new ColorCensus();
  const lines = new ColorCensus();
  const samples = Math.min(words.length, MAX_SAMPLES);
  yield* inSteps(samples, 24, (index) => {
    const at = scattered(index, samples, words.length);
    const word = words[at];
    if (!isOpaque(word)) return;
    const left = words[at - REACH] ?? word;
    const right = words[at + REACH] ?? word;
    const above = words[at - REACH * width] ?? word;
    const below = words[at + REACH * width] ?? word;
    if (edges === 'hard' || (isFlat(word, left, right) && isFlat(word, above, below))) fills.add(word);
    else if (isRidge(word, left, right) || isRidge(word, above, below)) lines.add(word);
  });
  const isCommon = ({ count }: Shade): boolean => count >= MIN_SAMPLES[edges];
  return { fills: fills.shades().filter(isCommon), lines: lines.shades().filter(isCommon) };
}

function* spacedOut(shades: Shade[], spacing: number): Work<number[]> {
  const colors: number[] = [];
  yield* inSteps(shades.length, 2 * MAX_COLORS, (index) => {
    const { word } = shades[index];
    if (colors.length <= MAX_COLORS && colors.every((color) => colorGap(color, word) > spacing))
      colors.push(word);
  });
  return colors.length <= MAX_COLORS ? colors : yield* spacedOut(shades, spacing * WIDER_SPACING);
}

/** Adds, boldest first, the colours of lines that no mixture of the colours so far explains. */
function* withLineColors(fills: number[], lines: Shade[]): Work<number[]> {
  const colors = [...fills];
  const ranked = lines
    .slice(0, MAX_COLORS)
    .map(({ word }) => ({ word, boldness: Math.min(255, ...fills.map((fill) => colorGap(fill, word))) }))
    .sort((a, b) => b.boldness - a.boldness || a.word - b.word);
  yield* inSteps(ranked.length, 4 * fills.length * fills.length + 1, (index) => {
    const { word } = ranked[index];
    const isMixture = colors.some((from, i) =>
      colors.some((to, j) => j >= i && blendOf(word, from, to).gap <= LINE_SPACING),
    );
    if (!isMixture) colors.push(word);
  });
  return colors;
}

/** The few opaque colours that the picture was drawn with. There is always at least one. */
export function* artistColors(bitmap: Bitmap, edges: Edges): Work<number[]> {
  const { fills, lines } = yield* survey(bitmap, edges);
  const colors = yield* withLineColors(yield* spacedOut(fills, FILL_SPACING[edges]), lines);
  if (colors.length > 0) return colors;
  return edges === 'soft' ? yield* artistColors(bitmap, 'hard') : [255 << 24];
}
