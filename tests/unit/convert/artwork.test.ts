import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { roundTripJpeg } from '../../../bench/sprites/enlarge';
import { CARTOON_COLORS, generateCartoon } from '../../../bench/sprites/generate-pictures';
import { readPicture } from '../../../scripts/node/read-picture';
import { EMPTY, type Cells } from '../../../src/pattern/cells';
import type { Pixels } from '../../../src/pattern/geometry';
import { paintPixels } from '../../support/painted-pixels';
import { builtIn } from '../../support/patterns';
import { convertPixels, countColors, countValue, createPalette, getAdjacentValues } from './picture-support';

function renderSvg(body: string): Promise<Pixels> {
  return readPicture(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="580" height="580">${body}</svg>`),
  );
}

/** DMC has a thread for every in-between colour, so none can hide. */
function convertArtwork(pixels: Pixels, columns: number): Cells {
  const options = { method: 'artwork', dither: false, colorLimit: 'all', columns } as const;
  return convertPixels(pixels, { options, palette: builtIn('dmc') }).cells;
}

/** Whether a four-connected path of one value leads from the top left corner to the centre. */
function isCenterReachable(cells: Cells): boolean {
  const visited = cells.map((row) => row.map(() => false));
  const queue = [[0, 0]];
  for (const [x, y] of queue) {
    if (cells[y]?.[x] !== cells[0][0] || visited[y][x]) continue;
    visited[y][x] = true;
    queue.push([x + 1, y], [x - 1, y], [x, y + 1], [x, y - 1]);
  }
  return visited[cells.length >> 1][cells.length >> 1];
}

describe.each([29, 58])('Artwork at %i columns', (columns) => {
  it("uses exactly the artist's colours", () => {
    expect(countColors(convertArtwork(generateCartoon(600, 5), columns))).toBe(4);
  });

  it('adds no colour for JPEG noise', async () => {
    const jpeg = await roundTripJpeg(generateCartoon(600, 5), 70);
    expect(countColors(convertArtwork(jpeg, columns))).toBe(4);
  });

  it('keeps a thin outline between the fill and the background after JPEG', async () => {
    const jpeg = await roundTripJpeg(generateCartoon(600, 3), 80);
    const { outline, skin, mouth, background } = CARTOON_COLORS;
    const { cells } = convertPixels(jpeg, {
      options: { columns },
      adjustments: { background: { fromEdges: true, taps: [], tolerance: 25 } },
      palette: createPalette([outline, skin, mouth, background]),
    });
    expect(getAdjacentValues(cells, EMPTY)).toEqual(new Set([0]));
  });

  it.each([
    { stroke: 'black', background: 'white' },
    { stroke: 'black', background: 'none' },
    { stroke: 'black', background: 'blue' },
    { stroke: 'white', background: 'darkgreen' },
    { stroke: 'gold', background: 'crimson' },
  ])('keeps a $stroke ring on $background closed at any stroke width', async ({ stroke, background }) => {
    const anyRadius = fc.integer({ min: 100, max: 240 });
    const property = fc.asyncProperty(
      anyRadius,
      anyRadius,
      fc.integer({ min: 2, max: 40 }),
      async (radiusX, radiusY, strokeWidth) => {
        const pixels = await renderSvg(`<rect width="580" height="580" fill="${background}"/>
        <ellipse cx="287" cy="294" rx="${radiusX}" ry="${radiusY}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`);
        expect(isCenterReachable(convertArtwork(pixels, columns))).toBe(false);
      },
    );
    await fc.assert(property, { numRuns: 12 });
  });
});

describe('Artwork', () => {
  it('keeps a thin light ring closed beside bold shapes of its colour', async () => {
    const bars = [150, 200, 250, 330, 380].map(
      (x) => `<rect x="${x}" y="170" width="24" height="240" fill="white"/>`,
    );
    const pixels = await renderSvg(`<rect width="580" height="580" fill="darkgreen"/>${bars.join('')}
      <circle cx="290" cy="290" r="240" fill="none" stroke="white" stroke-width="6.5"/>`);
    expect(isCenterReachable(convertArtwork(pixels, 29))).toBe(false);
  });

  it('draws a line on the boundary between two rows one cell wide', async () => {
    const cells = convertArtwork(await renderSvg('<rect y="189" width="580" height="22"/>'), 29);
    expect(29 * 29 - countValue(cells, EMPTY)).toBe(29);
  });

  it('turns a gradient into contiguous bands', () => {
    const gradient = paintPixels(580, 580, (x) => [40 + x / 3, 60 + x / 4, 220]);
    const [row] = convertArtwork(gradient, 58);
    const bands = row.filter((cell, x) => cell !== row[x - 1]);
    expect(bands.length).toBeGreaterThan(2);
    expect(new Set(bands).size).toBe(bands.length);
  });

  it('keeps two similar flat colours distinct', async () => {
    const pixels = await renderSvg(
      '<rect width="580" height="580" fill="#F0B040"/><circle cx="290" cy="290" r="150" fill="#DC9A30"/>',
    );
    expect(countColors(convertArtwork(pixels, 29))).toBe(2);
  });
});
