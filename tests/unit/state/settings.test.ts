import { expect, test } from 'vitest';
import { addPalette } from '../../../src/state/palettes/exchange';
import { changeSettings, resetSettings } from '../../../src/state/settings/actions';
import { selectOptions } from '../../../src/state/workspace/selectors';
import { createMemoryKeyValueStore } from '../../support/memory-storage';
import {
  createPaletteDraft,
  createSavedTemplate,
  listPaletteStock,
  listTemplateNames,
  openPicture,
  restartApp,
  startApp,
} from '../../support/test-app';

test('a fresh install has the default settings', async () => {
  expect((await startApp()).getState().settings).toMatchObject({
    paletteId: 'hama-midi',
    columns: 58,
    style: 'dots',
    method: 'automatic',
    dither: true,
    ditherStrength: 50,
    colorLimit: 'auto',
    showCodes: true,
    undoDepth: 20,
    gridEvery: 10,
  });
});

test.each([
  ['US', 'Letter'],
  ['DE', 'A4'],
  [null, 'A4'],
])('the default paper in region %s is %s', async (region, expected) => {
  expect((await startApp({ region })).getState().settings.paperSize).toBe(expected);
});

test('changed settings give a new picture its options after a restart', async () => {
  const app = await startApp();
  await app.dispatch(changeSettings({ paletteId: 'lego', columns: 16 }));
  await app.dispatch(changeSettings({ method: 'classic' }));
  const restarted = await restartApp(app);
  await openPicture(restarted, 80, 60);
  expect(selectOptions(restarted.getState())).toMatchObject({
    paletteId: 'lego',
    columns: 16,
    method: 'classic',
  });
});

test('an invalid stored setting resets only itself', async () => {
  const preferences = createMemoryKeyValueStore();
  await preferences.setItem('settings', JSON.stringify({ undoDepth: 999, gridEvery: 5 }));
  expect((await startApp({ preferences })).getState().settings).toMatchObject({
    undoDepth: 20,
    gridEvery: 5,
  });
});

test('"Reset defaults" resets only the settings', async () => {
  const app = await startApp();
  const defaults = app.getState().settings;
  await app.dispatch(addPalette(createPaletteDraft('Mono', 1)));
  await createSavedTemplate(app, 'Fox');
  await app.dispatch(changeSettings({ columns: 16, paperSize: 'Letter' }));
  await app.dispatch(resetSettings());
  const restarted = await restartApp(app);
  expect(restarted.getState().settings).toEqual(defaults);
  expect(listPaletteStock(restarted)).toEqual([['Mono', 1]]);
  expect(await listTemplateNames(restarted)).toEqual(['Fox']);
});
