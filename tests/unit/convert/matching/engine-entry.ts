import { convert } from '../../../../src/convert/convert';
import { loadPicture } from '../../../../src/convert/load-picture';
import type { Cells } from '../../../../src/pattern/cells';
import type { Pixels } from '../../../../src/pattern/geometry';
import { FRESH_OPTIONS, type ConversionOptions } from '../../../../src/pattern/options';
import type { Palette } from '../../../../src/pattern/palette';
import { startingRecipe } from '../../../../src/pattern/recipe';
import { finish } from '../../../../src/pattern/work';
import { paintPixels, paintPortrait, sampleNoise } from '../../../support/painted-pixels';

export interface EngineInput {
  palettes: Palette[];
  optionSets: Partial<ConversionOptions>[];
}

const FLAT_COLORS = [
  [250, 200, 40],
  [20, 20, 20],
  [200, 50, 60],
  [60, 120, 210],
  [255, 255, 255],
];

/** Concentric rings with anti-aliased edges. */
function paintRings(): Pixels {
  return paintPixels(160, 160, (x, y) => {
    const radius = Math.sqrt((x - 80) * (x - 80) + (y - 80) * (y - 80));
    const ringIndex = Math.min(3, Math.floor(radius / 18));
    const fraction = Math.max(0, Math.min(1, radius - 18 * ringIndex - 17));
    return FLAT_COLORS[ringIndex].map(
      (level, channel) => level + fraction * (FLAT_COLORS[ringIndex + 1][channel] - level),
    );
  });
}

/** A random 20 × 20 sprite enlarged 7.3 times. */
function paintSprite(): Pixels {
  return paintPixels(
    146,
    146,
    (x, y) => FLAT_COLORS[Math.floor(2.5 * (1 + sampleNoise(Math.floor(x / 7.3), Math.floor(y / 7.3), 0)))],
  );
}

/** Runs inside the engine under test. Converts three pictures with every palette and option set. */
export function main({ palettes, optionSets }: EngineInput): Cells[] {
  return [paintPortrait(150, 170), paintRings(), paintSprite()].flatMap((pixels) => {
    const picture = finish(loadPicture(pixels));
    return optionSets.flatMap((options) => {
      const recipe = startingRecipe(picture.facts, { ...FRESH_OPTIONS, ...options });
      return palettes.map((palette) => finish(convert(picture, recipe, palette)).cells);
    });
  });
}
