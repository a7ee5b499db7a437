import type { PDFPageProxy } from 'pdfjs-dist';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Point } from '../../../src/pattern/geometry';
import { readEachPage } from '../../support/read-pdf';

/** `x` is its middle and `y` its baseline, or for a cell's label the middle of its row. */
interface Word extends Point {
  text: string;
  size: number;
  inCell: boolean;
}

export interface PrintedCell extends Point {
  label: string;
  /** Counted from 0. */
  column: number;
  row: number;
}

type Shown = number | { unicode: string; width: number };

const AXIS_NUMBER_SIZE = 6;

/** Follows the text operators, because PDF.js's own text items run neighbouring cells together. */
async function wordsOn(page: PDFPageProxy): Promise<Word[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const words: Word[] = [];
  let [size, stretch, x, y] = [0, 1, 0, 0];

  function show(glyphs: Shown[]): void {
    let word: Word | undefined;
    for (const glyph of glyphs) {
      const advance = ((typeof glyph === 'number' ? -glyph : glyph.width) * size * stretch) / 1000;
      if (typeof glyph === 'number') {
        word = undefined;
      } else {
        if (!word) words.push((word = { text: '', x, y, size, inCell: typeof glyphs[0] === 'number' }));
        word.text += glyph.unicode;
        word.x += advance / 2;
      }
      x += advance;
    }
  }

  fnArray.forEach((operator, at) => {
    const operands = argsArray[at];
    if (operator === OPS.setFont) size = operands[1];
    if (operator === OPS.setTextMatrix) [stretch, , , , x, y] = operands;
    if (operator === OPS.setHScale) stretch = operands[0] / 100;
    if (operator === OPS.showText) show(operands[0]);
  });
  return words;
}

/** Finds each label's row and column as a crafter would, from the numbers printed along the chart's edges. */
async function cellsOn(page: PDFPageProxy): Promise<PrintedCell[]> {
  const words = await wordsOn(page);
  const labels = words.filter(({ inCell }) => inCell);
  if (labels.length === 0) return [];
  const numbers = words
    .filter(({ text, size, inCell }) => !inCell && size === AXIS_NUMBER_SIZE && /^\d+$/.test(text))
    .sort((first, second) => first.y - second.y || first.x - second.x);
  const alongTop = numbers.filter(({ y }) => y === numbers[0].y);
  const [left, right, side] = [alongTop[0], alongTop[alongTop.length - 1], numbers[alongTop.length]];
  const pitch = (right.x - left.x) / (Number(right.text) - Number(left.text));
  return labels.map(({ text, x, y }) => ({
    label: text,
    x,
    y,
    column: Number(left.text) - 1 + Math.round((x - left.x) / pitch),
    row: Number(side.text) - 1 + Math.round((y - side.y) / pitch),
  }));
}

/** The labelled cells of each page. */
export function readCharts(bytes: Uint8Array): Promise<PrintedCell[][]> {
  return readEachPage(bytes, cellsOn);
}
