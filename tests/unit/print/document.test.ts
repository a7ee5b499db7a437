import { afterEach, describe, expect, it, vi } from 'vitest';
import { EMPTY } from '../../../src/pattern/cells';
import { CRAFT_IDS } from '../../../src/pattern/crafts';
import { layoutsFor } from '../../../src/pattern/layouts';
import { defaultMaterial } from '../../../src/pattern/material';
import { LAYOUTS } from '../../../src/pattern/print-options';
import { Cancelled, runInSlices, type Runner } from '../../../src/pattern/work';
import { countPages } from '../../../src/print/pages';
import { cellsBy, patternOf } from '../../support/patterns';
import { readPdf, withPdf } from '../../support/read-pdf';
import { optionsWith, print, speckled } from './printing';

afterEach(() => {
  vi.unstubAllGlobals();
});

describe('the layouts on offer', () => {
  it.each([
    ['midi-beads', ['standard', 'boards']],
    ['blocks', ['standard', 'boards']],
    ['cross-stitch', ['standard', 'stitch']],
    ['pixels', ['standard']],
  ] as const)('fit %s', (craft, layouts) => {
    expect(layoutsFor(defaultMaterial(craft))).toEqual(layouts);
  });

  it.each(CRAFT_IDS)('have as many pages as promised for %s', async (craft) => {
    const pattern = speckled(70, 45, 110, 'dmc', defaultMaterial(craft));
    for (const layout of layoutsFor(pattern.material)) {
      const pageCount = await withPdf(await print(pattern, { layout }), async ({ numPages }) => numPages);
      expect(pageCount).toBe(countPages(pattern, optionsWith({ layout })));
    }
  });
});

describe('a PDF', () => {
  it.each([
    ['A4', 595.28, 841.89],
    ['Letter', 612, 792],
  ] as const)(
    'is on %s paper, and asks to be printed unscaled on one side',
    async (paperSize, width, height) => {
      const pdf = await print(speckled(8, 1, 2), { paperSize });
      expect(await readPdf(pdf)).toMatchObject([
        { width, height },
        { width, height },
      ]);
      expect(await withPdf(pdf, (document) => document.getViewerPreferences())).toMatchObject({
        PrintScaling: 'None',
        Duplex: 'Simplex',
      });
    },
  );

  it.each(LAYOUTS)('can be made of a blank template in the %s layout', async (layout) => {
    const [cover] = await readPdf(await print(patternOf(cellsBy(29, 29, () => EMPTY)), { layout }));
    expect(cover.text).toContain('Total: 0 beads in 0 colours');
  });

  it.each(LAYOUTS)('stays under 1 MB at 128 × 256 in the %s layout, with steady progress', async (layout) => {
    const fractions: number[] = [];
    const run: Runner = async (work) => {
      let step = work.next();
      for (; !step.done; step = work.next()) fractions.push(step.value);
      return step.value;
    };
    const pdf = await print(speckled(128, 256, 60, 'perler'), { layout }, { run });
    expect(pdf.length).toBeLessThan(1_000_000);
    const advances = fractions.slice(1).map((fraction, at) => fraction - fractions[at]);
    expect(advances.filter((advance) => advance < 0 || advance > 0.1)).toEqual([]);
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('can be cancelled part-way', async () => {
    const signal = { aborted: false };
    const run: Runner = (work) =>
      runInSlices(work, { pause: async () => {}, signal, onProgress: (done) => (signal.aborted = done > 0) });
    await expect(
      print(speckled(128, 256, 30), { layout: 'boards', colorAtATime: true }, { run }),
    ).rejects.toThrow(Cancelled);
  });

  it('is made where TextDecoder knows only UTF-8, as on a phone', async () => {
    class Utf8Decoder extends TextDecoder {
      constructor(label = 'utf-8') {
        if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
        super();
      }
    }
    vi.stubGlobal('TextDecoder', Utf8Decoder);
    vi.resetModules();
    const onPhone = await import('./printing');
    const pdf = await onPhone.print(speckled(8, 1, 2));
    vi.unstubAllGlobals();
    expect((await readPdf(pdf))[0].text).toContain('8 × 1 beads');
  });
});
