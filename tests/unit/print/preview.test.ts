import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { loadGraphics } from '../../../scripts/node/load-graphics';
import { previewPage } from '../../../src/drawing/page-preview';
import type { Pixels } from '../../../src/pattern/geometry';
import type { Pattern } from '../../../src/pattern/pattern';
import type { PrintOptions } from '../../../src/pattern/print-options';
import { finish } from '../../../src/pattern/work';
import { layOutPages } from '../../../src/print/pages';
import { optionsWith, print, renderPage, speckled, tools } from './printing';

const SCALE = 3;
const graphics = await loadGraphics();

/** Patches of about 2 mm, which hide how two renderers smooth an edge but not a missing label or line. */
function patchesOf({ width, height, data }: Pixels): Promise<Uint8Array> {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize(100)
    .raw()
    .toBuffer();
}

describe('the preview of a page', () => {
  it.each<[string, Pattern, Partial<PrintOptions>, number]>([
    ['a cover with beads', { ...speckled(30, 20, 12), name: 'ثعلب Fox' }, {}, 1],
    ['a cover with crosses', { ...speckled(30, 20, 12, 'dmc'), style: 'crosses' }, { layout: 'stitch' }, 1],
    ['a tile', speckled(60, 40, 20), { paperSize: 'Letter' }, 3],
    ['a board', speckled(40, 40, 20, 'perler'), { layout: 'boards' }, 3],
    ['one colour of a board', speckled(29, 29, 4), { layout: 'boards', colorAtATime: true }, 4],
    ['a stitch chart', speckled(100, 30, 30, 'dmc'), { layout: 'stitch', blackAndWhite: true }, 4],
  ])('looks like the PDF: %s', async (_, pattern, options, number) => {
    const printed = await renderPage(await print(pattern, options), number, SCALE);
    const pages = await layOutPages(pattern, optionsWith(options), tools);
    const preview = finish(previewPage(graphics, pages[number - 1], printed.width));
    expect(preview.height).toBe(printed.height);

    const [shown, expected] = [await patchesOf(preview), await patchesOf(printed)];
    const worst = shown.reduce((most, value, at) => Math.max(most, Math.abs(value - expected[at])), 0);
    expect(worst).toBeLessThan(32);
  });
});
