import { beforeEach, expect, test } from 'vitest';
import {
  deleteSavedTemplate,
  duplicateSavedTemplate,
  importLmi,
  renameSavedTemplate,
} from '../../../src/state/library/actions';
import type { TemplateSummary } from '../../../src/state/library/slice';
import { exportLmi } from '../../../src/state/output/exports';
import { setTicks } from '../../../src/state/template/editing';
import { selectTemplate } from '../../../src/state/template/selectors';
import {
  createSavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  getSummary,
  getTemplate,
  listTemplateNames,
  openPicture,
  readSavedTemplates,
  startApp,
  type TestApp,
} from '../../support/test-app';
import { createIncomingFile } from '../../support/test-device';

let app: TestApp;
let fox: TemplateSummary;

beforeEach(async () => {
  app = await startApp();
  fox = await createSavedTemplate(app, 'Fox');
});

function getCellCodes(): (string | undefined)[][] {
  const { cells, colors } = getTemplate(app);
  return cells.map((row) => row.map((cell) => colors[cell]?.code));
}

test('renaming keeps edits made since the template was listed', async () => {
  await eraseCell(app, 0, 0);
  const edited = getTemplate(app);
  await app.dispatch(renameSavedTemplate(fox, ' 狐\n🦊 '));
  expect(await readSavedTemplates(app)).toEqual([{ ...edited, name: '狐 🦊' }]);
});

test('two templates can have the same name', async () => {
  await createSavedTemplate(app, 'Fox');
  expect(await listTemplateNames(app)).toEqual(['Fox', 'Fox']);
});

test('a duplicate has the same cells and no build progress', async () => {
  app.dispatch(setTicks([{ x: 0, y: 0 }], true));
  await app.dispatch(duplicateSavedTemplate(fox));
  const [original, duplicate] = await readSavedTemplates(app);
  expect(duplicate).toMatchObject({ name: 'Fox (copy)', cells: original.cells });
  expect([original.done[0][0], duplicate.done[0][0]]).toEqual([1, 0]);
});

test('the list shows build progress', async () => {
  app.dispatch(setTicks([{ x: 0, y: 0 }], true));
  expect((await getSummary(app, 'Fox')).percentDone).toBe(1);
});

test('a cancelled deletion keeps the template', async () => {
  await dispatchAndAnswer(app, deleteSavedTemplate(fox), null);
  expect(await listTemplateNames(app)).toEqual(['Fox']);
});

test('deleting the open template closes it', async () => {
  await eraseCell(app, 0, 0);
  await dispatchAndAnswer(app, deleteSavedTemplate(fox), 'Delete');
  expect(selectTemplate(app.getState())).toBeNull();
  expect(await listTemplateNames(app)).toEqual([]);
});

test('a picture is deleted with the last template that refers to it', async () => {
  await app.dispatch(duplicateSavedTemplate(fox));
  await openPicture(app);
  await dispatchAndAnswer(app, deleteSavedTemplate(fox), 'Delete');
  expect(await app.device.files.list('pictures')).toContain(fox.pictureId);
  await dispatchAndAnswer(app, deleteSavedTemplate(await getSummary(app, 'Fox (copy)')), 'Delete');
  expect(await app.device.files.list('pictures')).not.toContain(fox.pictureId);
});

test('an exported LMI file imports as a saved template with the same grid', async () => {
  await eraseCell(app, 0, 0);
  const expectedCodes = getCellCodes();
  await app.dispatch(exportLmi());
  app.device.setPickedDocument(createIncomingFile('Imported.lmi', app.device.sharedFiles[0].bytes));
  await app.dispatch(importLmi());
  expect(await listTemplateNames(app)).toEqual(['Fox', 'Imported']);
  expect(getTemplate(app).name).toBe('Imported');
  expect(getCellCodes()).toEqual(expectedCodes);
});
