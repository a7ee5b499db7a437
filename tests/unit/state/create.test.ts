import { assert, beforeEach, describe, expect, test } from 'vitest';
import { sizeOf } from '../../../src/pattern/cells';
import { METHODS } from '../../../src/pattern/options';
import { zoomed } from '../../../src/pattern/reframe';
import { openSavedTemplate } from '../../../src/state/library/actions';
import { changeColors } from '../../../src/state/palettes/actions';
import { addPalette } from '../../../src/state/palettes/exchange';
import {
  adjustTemplate,
  createBlankTemplate,
  createTemplate,
  NOTHING_IN_FRAME,
} from '../../../src/state/template/creating';
import { setTicks } from '../../../src/state/template/editing';
import { selectTemplate } from '../../../src/state/template/selectors';
import { choosePicture } from '../../../src/state/workspace/picture-actions';
import { changeOptions, changeRecipe, choosePalette } from '../../../src/state/workspace/recipe-actions';
import { selectPicture, selectRecipe } from '../../../src/state/workspace/selectors';
import {
  createPaletteDraft,
  createSavedTemplate,
  createUnsavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  getTemplate,
  getUserPalette,
  listTemplateNames,
  openPicture,
  readSavedTemplates,
  startApp,
  waitUntilIdle,
  type TestApp,
} from '../../support/test-app';
import { createBitmap, createPictureSource } from '../../support/test-pictures';
import { formatGrid } from '../../support/text-grids';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

describe('Create', () => {
  test.each(METHODS)('produces the cells of the %s preview', async (method) => {
    await openPicture(app, 80, 60);
    app.dispatch(changeOptions({ method, columns: 20 }));
    await waitUntilIdle();
    const { preview } = app.getState().workspace;
    assert(preview && 'conversion' in preview);
    await app.dispatch(createTemplate());
    expect(getTemplate(app)).toMatchObject({
      cells: preview.conversion.cells,
      colors: preview.conversion.colors,
    });
  });

  test('uses options whose preview has not finished', async () => {
    await openPicture(app, 12, 9);
    app.dispatch(changeOptions({ columns: 20, style: 'crosses' }));
    app.dispatch(choosePalette('lego'));
    await app.dispatch(createTemplate());
    expect(sizeOf(getTemplate(app).cells)).toEqual({ columns: 20, rows: 15 });
    expect(getTemplate(app)).toMatchObject({
      style: 'crosses',
      paletteName: 'LEGO',
      material: { craft: 'bricks' },
    });
  });

  test('is blocked with fewer than two enabled colours', async () => {
    await openPicture(app);
    await app.dispatch(addPalette(createPaletteDraft('Mono')));
    app.dispatch(changeColors(getUserPalette(app, 'Mono').id, ['K'], { enabled: false }));
    await app.dispatch(createTemplate());
    expect(selectTemplate(app.getState())).toBeNull();
    expect(app.getState().activity.notice?.detail).toContain('At least 2 colours');
  });

  test('reports an all-empty result', async () => {
    app.device.setPickedPicture(
      createPictureSource(
        'Clear.png',
        createBitmap(16, 16, () => [0, 0, 0, 0]),
      ),
    );
    await app.dispatch(choosePicture());
    await app.dispatch(createTemplate());
    expect(app.getState().activity.notice?.detail).toBe(NOTHING_IN_FRAME);
  });

  test('can start blank, without a picture', async () => {
    await app.dispatch(createBlankTemplate({ columns: 8, rows: 2 }));
    expect(formatGrid(getTemplate(app).cells)).toEqual(['........', '........']);
  });
});

describe('replacing an unsaved template', () => {
  beforeEach(async () => {
    await createUnsavedTemplate(app);
  });

  test('asks nothing if it has no manual changes', async () => {
    expect(await app.dispatch(createTemplate())).toBe(true);
  });

  test.each([
    ['Create', createTemplate()],
    ['a blank template', createBlankTemplate({ columns: 8, rows: 8 })],
  ])('with %s keeps hand edits on Cancel', async (_, thunk) => {
    await eraseCell(app, 0, 0);
    const edited = getTemplate(app);
    await dispatchAndAnswer(app, thunk, null);
    expect(getTemplate(app)).toBe(edited);
  });

  test('stores hand edits on "Save it first"', async () => {
    await eraseCell(app, 0, 0);
    const edited = getTemplate(app);
    await dispatchAndAnswer(app, createTemplate(), 'save');
    expect(await readSavedTemplates(app)).toEqual([edited]);
    expect(getTemplate(app).handEdited).toBe(false);
  });

  test('drops hand edits on "Discard changes"', async () => {
    await eraseCell(app, 0, 0);
    await dispatchAndAnswer(app, createTemplate(), 'discard');
    expect(await listTemplateNames(app)).toEqual([]);
    expect(getTemplate(app).handEdited).toBe(false);
  });

  test('asks before dropping build progress', async () => {
    app.dispatch(setTicks([{ x: 0, y: 0 }], true));
    expect(await dispatchAndAnswer(app, createTemplate(), null)).toBe(false);
  });

  test('with a saved template asks about hand edits', async () => {
    const { file } = await createSavedTemplate(app, 'Fox');
    await createUnsavedTemplate(app);
    await eraseCell(app, 0, 0);
    expect(await dispatchAndAnswer(app, openSavedTemplate(file), null)).toBe(false);
  });
});

test("Adjust reopens the template's picture and recipe", async () => {
  await openPicture(app, 12, 9);
  app.dispatch(changeRecipe((recipe) => zoomed(recipe, 2)));
  const expectedRecipe = selectRecipe(app.getState());
  await app.dispatch(createTemplate());
  await openPicture(app, 20, 20);
  await app.dispatch(adjustTemplate());
  expect(selectPicture(app.getState())?.facts.width).toBe(12);
  expect(selectRecipe(app.getState())).toEqual(expectedRecipe);
});
