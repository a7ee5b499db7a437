import { create, type Font } from '@cantoo/fontkit';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { Pixels } from '../../../src/pattern/geometry';
import type { Pattern } from '../../../src/pattern/pattern';
import { LAYOUTS, PAPER_SIZES } from '../../../src/pattern/print-options';
import { isPlainText } from '../../../src/print/lettering';
import { readPdf, withPdf, type PdfText } from '../../support/read-pdf';
import { colorAt, print, renderPage, speckled, tools } from './printing';

/** A text engine with a black square for every character. */
function drawSquares(text: string, height: number): Pixels {
  const width = Math.round(0.75 * height * text.length);
  return { width, height, data: new Uint8Array(4 * width * height).map((_, at) => (at % 4 === 3 ? 255 : 0)) };
}

function namedEverywhere(name: string, colorCount = 3): Pattern {
  const pattern = speckled(70, 90, colorCount, 'artkal-s');
  const colors = pattern.colors.map((color) => ({
    ...color,
    code: name.slice(0, 8) + color.code,
    name: name.slice(0, 40),
  }));
  return { ...pattern, name, paletteName: name, colors };
}

function overlap(first: PdfText, second: PdfText): boolean {
  return Math.abs(first.y - second.y) < 3 && first.x < second.x && first.x + first.width > second.x + 0.1;
}

describe('names in a PDF', () => {
  it.each(['=1+1 <b>Mum & Dad/2', 'a) Tj (b \\ c\\) %d', 'Žluťoučký Лиса Αλεπού'])(
    'keeps %s as text',
    async (name) => {
      const pdf = await print(namedEverywhere(name));
      const pages = await readPdf(pdf);
      // The title, the palette, three colours and the footer.
      expect(pages[0].text.split(name)).toHaveLength(1 + 6);
      expect(pages.filter(({ text }) => !text.includes(name))).toEqual([]);
      expect((await withPdf(pdf, (document) => document.getMetadata())).info).toMatchObject({ Title: name });
    },
  );

  it.each(['小狐狸', 'ثعلب', 'שועל', 'Fox 🦊', 'लोमड़ी'])('has the device draw %s, once', async (name) => {
    const drawText = vi.fn(drawSquares);
    const pdf = await print({ ...speckled(50, 8, 3), name }, {}, { drawText });
    expect(drawText.mock.calls.map(([text]) => text)).toEqual([name]);
    expect(colorAt(await renderPage(pdf, 1, 1), { x: 60, y: 52 }, 1)).toEqual({ r: 0, g: 0, b: 0 });
  });

  it('sets only characters that the font has', () => {
    const font = create(tools.font) as Font;
    const plain = Array.from({ length: 0x10000 }, (_, code) => code).filter((code) =>
      isPlainText(String.fromCharCode(code)),
    );
    expect(plain.length).toBeGreaterThan(2000);
    expect(plain.filter((code) => !font.hasGlyphForCodePoint(code))).toEqual([]);
  });

  it('prints under any name with the real text engine', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), async (name) => {
        expect(await readPdf(await print({ ...speckled(8, 1, 2), name }))).toHaveLength(2);
      }),
      { numRuns: 15, examples: [['\u200b'], ['<b>狐 &'], ['\u0301']] },
    ));
});

describe.each(PAPER_SIZES)('the longest names on %s', (paperSize) => {
  it.each(LAYOUTS)('run into no other text in the %s layout', async (layout) => {
    const pages = await readPdf(await print(namedEverywhere('W'.repeat(60), 70), { layout, paperSize }));
    for (const { items, width } of pages.slice(0, 2)) {
      expect(items.filter((item) => items.some((other) => overlap(item, other)))).toEqual([]);
      expect(Math.max(...items.map((item) => item.x + item.width))).toBeLessThan(width - 35);
    }
    expect(pages[0].items[0].text).toBe('W'.repeat(60));
  });

  it.each(LAYOUTS)('leave the margins blank in the %s layout', async (layout) => {
    const pdf = await print(
      namedEverywhere('狐'.repeat(60), 36),
      { layout, paperSize },
      { drawText: drawSquares },
    );
    for (const number of [1, 2, 3]) {
      const { width, height, data } = await renderPage(pdf, number, 1);
      let narrowestMargin = Infinity;
      for (let pixel = 0; pixel < width * height; pixel++) {
        const [x, y] = [pixel % width, Math.floor(pixel / width)];
        if (data[4 * pixel] < 255) narrowestMargin = Math.min(narrowestMargin, x, y, width - x, height - y);
      }
      expect(narrowestMargin).toBeGreaterThanOrEqual(34);
    }
  });
});
