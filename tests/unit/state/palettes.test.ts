import { beforeEach, describe, expect, test } from 'vitest';
import {
  changeColors,
  deleteColor,
  deletePalette,
  renamePalette,
  saveColor,
} from '../../../src/state/palettes/actions';
import { addPalette, exportPalette, readPalette } from '../../../src/state/palettes/exchange';
import { changeSettings } from '../../../src/state/settings/actions';
import { choosePalette } from '../../../src/state/workspace/recipe-actions';
import { selectWorkspacePalette } from '../../../src/state/workspace/selectors';
import { builtIn } from '../../support/patterns';
import {
  createPaletteDraft,
  createSavedTemplate,
  dispatchAndAnswer,
  getUserPalette,
  listPaletteStock,
  readSavedTemplates,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/test-app';
import { createIncomingFile } from '../../support/test-device';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

describe('changing a built-in palette', () => {
  beforeEach(() => {
    app.dispatch(changeColors('hama-midi', ['01'], { quantity: 5 }));
  });

  test('creates one copy, which receives later changes', async () => {
    app.dispatch(changeColors('hama-midi', ['01'], { quantity: 6 }));
    expect(listPaletteStock(await restartApp(app))).toEqual([['Hama Midi (custom)', 6]]);
  });

  test('leaves the built-in palette unchanged', () => {
    expect(builtIn('hama-midi').colors[0].quantity).toBeUndefined();
  });

  test('selects the copy in the Workspace', () => {
    expect(selectWorkspacePalette(app.getState()).name).toBe('Hama Midi (custom)');
  });

  test('selects the copy again if the Workspace has returned to the built-in palette', () => {
    app.dispatch(choosePalette('hama-midi'));
    app.dispatch(changeColors('hama-midi', ['02'], { enabled: false }));
    expect(selectWorkspacePalette(app.getState()).name).toBe('Hama Midi (custom)');
  });

  test('makes the copy the default if the built-in palette was', () => {
    expect(app.getState().settings.paletteId).toBe(getUserPalette(app, 'Hama Midi (custom)').id);
  });
});

test('an import named like a built-in palette cannot replace it', async () => {
  await expect(dispatchAndAnswer(app, addPalette(createPaletteDraft('Perler')), 'replace')).rejects.toThrow(
    'has no choice "replace"',
  );
});

describe('with a user palette', () => {
  beforeEach(async () => {
    await app.dispatch(addPalette(createPaletteDraft('Mono', 1)));
  });

  test.each([
    ['replace', [['Mono', 2]]],
    [
      'both',
      [
        ['Mono', 1],
        ['Mono (2)', 2],
      ],
    ],
    [null, [['Mono', 1]]],
  ])('an import with the same name, answered with %s, stores %j', async (choice, expected) => {
    await dispatchAndAnswer(app, addPalette(createPaletteDraft('Mono', 2)), choice);
    expect(listPaletteStock(app)).toEqual(expected);
    expect(listPaletteStock(await restartApp(app))).toEqual(expected);
  });

  test('renaming to a name in use is rejected, ignoring case', async () => {
    await app.dispatch(renamePalette(getUserPalette(app, 'Mono'), 'perler'));
    expect(app.getState().activity.notice?.detail).toBe('Another palette has that name.');
    expect(listPaletteStock(app)).toEqual([['Mono', 1]]);
  });

  test('an edited colour is stored', async () => {
    const { id, colors } = getUserPalette(app, 'Mono');
    app.dispatch(saveColor(id, colors[0], { code: ' N 1 ', name: 'Navy', hex: '#000080', quantity: '' }));
    expect(getUserPalette(await restartApp(app), 'Mono').colors).toEqual([
      { code: 'N 1', name: 'Navy', r: 0, g: 0, b: 128, enabled: true },
      colors[1],
    ]);
  });

  test('its last two colours cannot be deleted', async () => {
    const palette = getUserPalette(app, 'Mono');
    await app.dispatch(deleteColor(palette, palette.colors[0]));
    expect(app.getState().activity.notice?.detail).toBe('A palette needs at least 2 colours.');
  });

  test('an export can be imported again', async () => {
    await app.dispatch(exportPalette(getUserPalette(app, 'Mono')));
    const [{ name, bytes }] = app.device.sharedFiles;
    expect(await app.dispatch(readPalette(createIncomingFile(name, bytes)))).toEqual(
      createPaletteDraft('Mono', 1),
    );
  });

  test('deleting it as the default falls back to the first built-in palette', async () => {
    await app.dispatch(changeSettings({ paletteId: getUserPalette(app, 'Mono').id }));
    await dispatchAndAnswer(app, deletePalette(getUserPalette(app, 'Mono')), 'Delete');
    expect(app.getState().settings.paletteId).toBe('hama-midi');
    expect(selectWorkspacePalette(app.getState()).id).toBe('hama-midi');
  });

  test("deleting it keeps a saved template's colours", async () => {
    await createSavedTemplate(app, 'Fox');
    await dispatchAndAnswer(app, deletePalette(getUserPalette(app, 'Mono')), 'Delete');
    expect(await readSavedTemplates(app)).toMatchObject([
      { paletteName: 'Mono', colors: [{ code: 'K' }, { code: 'W' }] },
    ]);
  });
});
