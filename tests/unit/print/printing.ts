import { nodePrintTools } from '../../../scripts/node/print-tools';
import { EMPTY } from '../../../src/pattern/cells';
import type { Rgb } from '../../../src/pattern/color';
import type { Pixels, Point } from '../../../src/pattern/geometry';
import type { Material } from '../../../src/pattern/material';
import { codeAndName } from '../../../src/pattern/palette';
import type { Pattern } from '../../../src/pattern/pattern';
import { freshPrintOptions, type PrintOptions } from '../../../src/pattern/print-options';
import { cellLabels } from '../../../src/pattern/symbols';
import { writePdf, type PrintTools } from '../../../src/print/write-pdf';
import { cellsBy, patternOf } from '../../support/patterns';
import { withPdf, type PdfPage } from '../../support/read-pdf';
import type { PrintedCell } from './read-chart';

export const tools = nodePrintTools();

export function optionsWith(options: Partial<PrintOptions>): PrintOptions {
  return { ...freshPrintOptions(null), ...options };
}

export function print(
  pattern: Pattern,
  options: Partial<PrintOptions> = {},
  standIns: Partial<PrintTools> = {},
): Promise<Uint8Array> {
  return writePdf(pattern, optionsWith(options), { ...tools, ...standIns });
}

/** A pattern with no symmetry, with empty cells, in the palette's first `colorCount` colours. */
export function speckled(
  columns: number,
  rows: number,
  colorCount: number,
  paletteId = 'hama-midi',
  material: Partial<Material> = {},
): Pattern {
  const cells = cellsBy(columns, rows, (x, y) => ((x + columns * y + ((x * y) >> 3)) % (colorCount + 1)) - 1);
  const pattern = patternOf(cells, paletteId);
  return { ...pattern, material: { ...pattern.material, ...material } };
}

/** The labels that the screen shows, with '' in empty cells. */
export function labelsOf(pattern: Pattern): string[][] {
  const labels = cellLabels(pattern);
  return pattern.cells.map((row) => row.map((cell) => (cell === EMPTY ? '' : labels[cell])));
}

/** Puts printed cells back on the pattern's grid. A cell printed twice gets both labels. */
export function reassembled(pattern: Pattern, printed: PrintedCell[]): string[][] {
  const grid = pattern.cells.map((row) => row.map(() => ''));
  for (const { row, column, label } of printed) grid[row][column] += label;
  return grid;
}

/** Adds up, by colour index, the counts that follow each code and name in the pages' keys. */
export function listedCounts({ colors }: Pattern, pages: PdfPage[]): number[] {
  const text = pages.map((page) => page.text).join(' ');
  return colors.map((color) => {
    const afterEachMention = text.split(` ${codeAndName(color)} `).slice(1);
    return afterEachMention.reduce((sum, rest) => sum + parseInt(rest.replace(',', ''), 10), 0);
  });
}

interface CanvasFactory {
  create(width: number, height: number): { context: CanvasRenderingContext2D };
}

/** The page as PDF.js paints it, at `scale` pixels to the point. */
export function renderPage(bytes: Uint8Array, number: number, scale: number): Promise<Pixels> {
  return withPdf(bytes, async (document) => {
    const page = await document.getPage(number);
    const viewport = page.getViewport({ scale });
    const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
    const { context } = (document.canvasFactory as CanvasFactory).create(width, height);
    await page.render({ canvasContext: context, viewport }).promise;
    return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data) };
  });
}

export function colorAt({ width, data }: Pixels, { x, y }: Point, scale: number): Rgb {
  const at = 4 * (Math.floor(y * scale) * width + Math.floor(x * scale));
  return { r: data[at], g: data[at + 1], b: data[at + 2] };
}
