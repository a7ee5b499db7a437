import { beforeAll, describe, expect, it } from 'vitest';
import {
  bundleScript,
  HAS_HERMES,
  runInChromium,
  runOnHermes,
  runOnNode,
} from '../../../../scripts/node/engines';
import type { Cells } from '../../../../src/pattern/cells';
import { METHODS, type ConversionOptions } from '../../../../src/pattern/options';
import type { Palette } from '../../../../src/pattern/palette';
import { builtIn } from '../../../support/patterns';
import type { EngineInput } from './engine-entry';

const VARIANTS: Partial<ConversionOptions>[] = [
  {},
  { columns: 29, dither: false, colorLimit: 6 },
  { columns: 29, ditherStrength: 100, colorLimit: 'all' },
  { columns: 29, withinStock: true },
];

function createStockedPalette(paletteId: string): Palette {
  const palette = builtIn(paletteId);
  return { ...palette, colors: palette.colors.map((color) => ({ ...color, quantity: 70 })) };
}

describe.each(METHODS)('convert with %s', (method) => {
  let script: string;
  let nodePatterns: Cells[];

  beforeAll(() => {
    const input: EngineInput = {
      palettes: ['hama-midi', 'dmc'].map(createStockedPalette),
      optionSets: VARIANTS.map((variant) => ({ ...variant, method })),
    };
    script = bundleScript('tests/unit/convert/matching/engine-entry.ts', input);
    nodePatterns = runOnNode(script);
  });

  it('gives a multi-coloured pattern for each of the 24 inputs on Node', () => {
    expect(nodePatterns.filter((cells) => new Set(cells.flat()).size > 2)).toHaveLength(24);
  });

  it('gives the same cells in Chromium as on Node', async () => {
    expect(await runInChromium(script)).toEqual(nodePatterns);
  });

  it.runIf(HAS_HERMES)('gives the same cells on Hermes as on Node', () => {
    expect(runOnHermes(script)).toEqual(nodePatterns);
  });
});
