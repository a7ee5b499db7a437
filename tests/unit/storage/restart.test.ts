import { beforeEach, expect, test, vi } from 'vitest';
import { EMPTY } from '../../../src/pattern/cells';
import { zoomed } from '../../../src/pattern/reframe';
import { changeColors } from '../../../src/state/palettes/actions';
import { editTemplate, setTicks } from '../../../src/state/template/editing';
import { selectIsSaved } from '../../../src/state/template/selectors';
import { templateChanged } from '../../../src/state/template/slice';
import { reopenLastPicture } from '../../../src/state/workspace/picture-actions';
import { adjustPicture, changeOptions, changeRecipe } from '../../../src/state/workspace/recipe-actions';
import { selectPicture, selectRecipe, selectWorkspacePalette } from '../../../src/state/workspace/selectors';
import {
  createEditedTemplate,
  createSavedTemplate,
  eraseCell,
  getTemplate,
  openPicture,
  readSavedTemplates,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/test-app';

let app: TestApp;

beforeEach(async () => {
  app = await startApp();
});

test('the picture, framing, adjustments and options survive a restart', async () => {
  await openPicture(app);
  app.dispatch(changeRecipe((recipe) => zoomed(recipe, 1.7)));
  app.dispatch(changeOptions({ rows: 20, rowsAuto: false }));
  app.dispatch(adjustPicture({ contrast: 15 }));
  const restarted = await restartApp(app);
  expect(selectPicture(restarted.getState())).toEqual(selectPicture(app.getState()));
  expect(selectRecipe(restarted.getState())).toEqual(selectRecipe(app.getState()));
});

test('an unsaved template reopens unsaved, with its edits', async () => {
  const edited = await createEditedTemplate(app);
  const restarted = await restartApp(app);
  expect(getTemplate(restarted)).toEqual(edited);
  expect(selectIsSaved(restarted.getState())).toBe(false);
});

test('a saved template reopens with its later edits, ticks and build position', async () => {
  await createSavedTemplate(app, 'Fox');
  await eraseCell(app, 0, 0);
  app.dispatch(setTicks([{ x: 1, y: 0 }], true));
  app.dispatch(templateChanged({ buildPosition: { board: 0, order: 'row', step: 4 } }));
  const restarted = await restartApp(app);
  expect(getTemplate(restarted)).toEqual(getTemplate(app));
  expect(await readSavedTemplates(restarted)).toEqual([getTemplate(app)]);
});

test('an edit made during a write is stored too', async () => {
  await createSavedTemplate(app, 'Fox');
  const { add } = app.device.files;
  vi.spyOn(app.device.files, 'add').mockImplementationOnce((...args) => {
    app.dispatch(editTemplate({ kind: 'mirror' }));
    return add(...args);
  });
  await eraseCell(app, 0, 0);
  expect(getTemplate(await restartApp(app)).cells[0].at(-1)).toBe(EMPTY);
});

test('the picture survives a run in which the Workspace is never shown', async () => {
  await createEditedTemplate(app);
  const secondRun = await startApp({ files: app.device.files });
  await eraseCell(secondRun, 1, 0);
  expect(selectPicture((await restartApp(secondRun)).getState())?.name).toBe('Sunset');
});

test('a palette selected before the Workspace is shown applies to the restored picture', async () => {
  await openPicture(app);
  const secondRun = await startApp({ files: app.device.files });
  secondRun.dispatch(changeColors('hama-midi', ['01'], { enabled: false }));
  await secondRun.dispatch(reopenLastPicture());
  expect(selectWorkspacePalette(secondRun.getState()).name).toBe('Hama Midi (custom)');
});

test('a missing picture file is reported, and the template still opens', async () => {
  const edited = await createEditedTemplate(app);
  const [pictureId] = await app.device.files.list('pictures');
  await app.device.files.remove('pictures', pictureId);
  const restarted = await restartApp(app);
  expect(restarted.getState().activity.notice?.detail).toContain('no longer stored');
  expect(getTemplate(restarted)).toEqual(edited);
});

test('replaced pictures and sessions do not accumulate', async () => {
  await openPicture(app);
  await openPicture(await restartApp(app));
  expect(await app.device.files.list('pictures')).toHaveLength(1);
  expect(await app.device.files.list('sessions')).toHaveLength(1);
});

test('saving a template requests persistent storage', async () => {
  app.device.files.askToPersist = vi.fn();
  await createSavedTemplate(app, 'Fox');
  expect(app.device.files.askToPersist).toHaveBeenCalled();
});
