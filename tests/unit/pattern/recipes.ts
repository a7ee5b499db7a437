import { FRESH_OPTIONS, type ConversionOptions } from '../../../src/pattern/options';
import type { PictureFacts, SpriteGrid } from '../../../src/pattern/picture';
import { startingRecipe, type Recipe } from '../../../src/pattern/recipe';

export function createPhotoFacts(width: number, height: number): PictureFacts {
  return { width, height, kind: 'photo', grid: { x: 0, y: 0, width, height, columns: width, rows: height } };
}

/** By default, `grid` covers the whole picture. */
export function createSpriteFacts(width: number, height: number, grid: Partial<SpriteGrid>): PictureFacts {
  const facts = createPhotoFacts(width, height);
  return { ...facts, kind: 'pixel-art', grid: { ...facts.grid, ...grid } };
}

export function createRecipe(facts: PictureFacts, defaults: Partial<ConversionOptions> = {}): Recipe {
  return startingRecipe(facts, { ...FRESH_OPTIONS, ...defaults });
}
