import fc from 'fast-check';
import type { StoredPalette } from '../../../src/formats/records/palette-record';
import type { Session } from '../../../src/formats/records/session-record';
import { CRAFT_IDS, VARIANTS } from '../../../src/pattern/crafts';
import { defaultMaterial } from '../../../src/pattern/material';
import { STYLES } from '../../../src/pattern/options';
import { FINISHES, QUANTITY, type PaletteColor } from '../../../src/pattern/palette';
import type { Recipe } from '../../../src/pattern/recipe';
import { rotated, zoomed } from '../../../src/pattern/reframe';
import { BUILD_ORDERS, type Template } from '../../../src/pattern/template';
import { createGridStateArbitrary } from '../../support/edit-arbitraries';
import { createPhotoFacts, createRecipe } from '../pattern/recipes';

/** Any code points, with extra weight on spaces, JSON escapes and an unpaired surrogate. */
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...' "\\\n\ufeff\ud83dé豆Жب🦊'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});
const recordId = fc.stringMatching(/^[a-z0-9-]{1,64}$/);
const timestamp = fc.nat().map((seconds) => new Date(1000 * seconds).toISOString());
const craft = fc.constantFrom(...CRAFT_IDS);

const color: fc.Arbitrary<PaletteColor> = fc.record(
  {
    code: text,
    name: text,
    r: fc.nat(255),
    g: fc.nat(255),
    b: fc.nat(255),
    enabled: fc.boolean(),
    finish: fc.constantFrom(...FINISHES),
    discontinued: fc.boolean(),
    quantity: fc.integer(QUANTITY),
    alias: text,
    ids: fc.record({ bricklink: text, rebrickable: text, block: text }, { requiredKeys: [] }),
    variants: fc.subarray([...VARIANTS]),
    topHex: fc.stringMatching(/^#[0-9A-F]{6}$/),
  },
  { requiredKeys: ['code', 'name', 'r', 'g', 'b', 'enabled'] },
);
const MIN_COLOR_COUNT = 3;
const colors = fc.array(color, { minLength: MIN_COLOR_COUNT });

const pictureSide = fc.integer({ min: 1, max: 4096 });
const recipe: fc.Arbitrary<Recipe> = fc
  .tuple(pictureSide, pictureSide, fc.double({ min: 0.1, max: 10, noNaN: true }))
  .map(([width, height, zoom]) => {
    const facts = createPhotoFacts(width, height);
    return zoomed(rotated(createRecipe(facts), facts), zoom);
  });

const templateFields = fc.record({
  name: text,
  createdAt: timestamp,
  paletteName: text,
  paletteId: fc.option(recordId),
  material: craft.map(defaultMaterial),
  style: fc.constantFrom(...STYLES),
  source: fc.option(fc.record({ pictureId: recordId, recipe })),
  handEdited: fc.boolean(),
  buildPosition: fc.record({ board: fc.nat(), order: fc.constantFrom(...BUILD_ORDERS), step: fc.nat() }),
  bought: fc.array(text),
  stockDeducted: fc.boolean(),
  colors,
  symbols: fc.array(text),
});

export const templateArbitrary: fc.Arbitrary<Template> = fc
  .tuple(templateFields, createGridStateArbitrary(MIN_COLOR_COUNT))
  .map(([fields, grid]) => ({ ...fields, ...grid }));

export const paletteArbitrary: fc.Arbitrary<StoredPalette> = fc.record({
  name: text,
  sourceId: fc.option(recordId),
  craft,
  updatedAt: timestamp,
  colors,
});

export const sessionArbitrary: fc.Arbitrary<Session> = fc.record({
  savedAt: timestamp,
  workspace: fc.option(fc.record({ pictureId: recordId, pictureName: text, recipe })),
  unsavedTemplate: fc.option(templateArbitrary),
  savedTemplateId: fc.option(recordId),
});

/** Copies of `bytes` in which one short range is deleted, inserted or overwritten. */
export function createMutationArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const syntaxByte = fc.constantFrom(...new TextEncoder().encode('0123456789-*e ,"[]{}'));
  const insertedBytes = fc.array(fc.oneof(syntaxByte, fc.nat(255)), { maxLength: 3 });
  return fc
    .tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(3), insertedBytes)
    .map(([offset, deleteCount, inserted]) =>
      Uint8Array.from([...bytes.subarray(0, offset), ...inserted, ...bytes.subarray(offset + deleteCount)]),
    );
}
