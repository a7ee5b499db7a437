import type { Point } from '../src/pattern/geometry';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { createCellLocator, exportRows } from './support/grid';
import { createHalvesTemplate, importTemplate } from './support/scenarios';

const ROWS = ['KKKKKKKK', 'KKWWRRRD', '........'];

/** Opens `rows` in the editor. The most common colour is selected initially. */
async function openEditor(app: AppDriver, rows = ROWS): Promise<(x: number, y: number) => Point> {
  await importTemplate(app, 'Pattern', rows);
  await app.tapButton('Edit');
  await app.getControl('radio', 'Pencil').waitFor();
  return createCellLocator(app, { columns: rows[0].length, rows: rows.length });
}

async function exportAfterRestart(app: AppDriver): Promise<string[]> {
  await app.restart();
  await app.goBack();
  return exportRows(app);
}

test('a fast pencil stroke has no gaps', async ({ app }) => {
  const locateCell = await openEditor(app);
  await app.touch.drag(locateCell(1, 2), locateCell(6, 2), 1);
  await expect(app.getControl('radio', 'K, 16')).toBeVisible();
  expect((await exportAfterRestart(app))[2]).toBe('.KKKKKK.');
});

test('a second finger cancels the stroke', async ({ app }) => {
  const locateCell = await openEditor(app);
  await app.touch.press(locateCell(0, 2));
  await app.touch.move(locateCell(3, 2));
  await app.touch.press(locateCell(3, 2), locateCell(6, 2));
  await app.touch.release();
  await app.touch.tap(locateCell(7, 2));
  expect((await exportAfterRestart(app))[2]).toBe('.......K');
});

test('two fingers zoom the grid', async ({ app }) => {
  const locateCell = await openEditor(app, ['K'.repeat(32)]);
  await app.tapControl('radio', 'Eraser');
  await app.touch.pinch(locateCell(15.5, 0), 100, 200);
  // At 2× around the centre, the point 9 cells right of the centre shows the cell 4.5 cells right of it.
  await app.touch.tap(locateCell(24.5, 0));
  expect((await exportAfterRestart(app))[0].indexOf('.')).toBe(20);
});

test('the eraser empties cells', async ({ app }) => {
  const locateCell = await openEditor(app);
  await app.tapControl('radio', 'Eraser');
  await app.touch.drag(locateCell(0, 0), locateCell(2, 0));
  expect((await exportAfterRestart(app))[0]).toBe('...KKKKK');
});

test('fill uses the colour from the eyedropper', async ({ app }) => {
  const locateCell = await openEditor(app);
  await app.tapControl('radio', 'Pick');
  await app.touch.tap(locateCell(2, 1));
  await app.tapControl('radio', 'Fill');
  await app.touch.tap(locateCell(0, 0));
  expect(await exportAfterRestart(app)).toEqual(['WWWWWWWW', 'WWWWRRRD', '........']);
});

test('Replace offers the nearest colour first', async ({ app }) => {
  await openEditor(app);
  await app.tapControl('radio', 'R, 3');
  await app.tapButton('More');
  await app.tapButton('Replace R');
  await app
    .getControl('dialog', 'Replace R with')
    .getByRole('button', { name: /in use/ })
    .first()
    .tap();
  expect((await exportAfterRestart(app))[1]).toBe('KKWWDDDD');
});

test('Remove gives the cells to the nearest remaining colour', async ({ app }) => {
  await openEditor(app);
  await app.tapControl('radio', 'D, 1');
  await app.tapButton('More');
  await app.tapButton('Remove D');
  expect((await exportAfterRestart(app))[1]).toBe('KKWWRRRR');
});

test('an outline surrounds the filled cells', async ({ app }) => {
  await openEditor(app, ['........', '...RR...', '........']);
  await app.tapButton('More');
  await app.tapButton('Add an outline');
  await app.tapButton('K');
  expect(await exportAfterRestart(app)).toEqual(['...KK...', '..KRRK..', '...KK...']);
});

test('undo and redo step through edits', async ({ app }) => {
  const locateCell = await openEditor(app);
  await app.tapButton('More');
  await app.tapButton('Mirror');
  await app.touch.tap(locateCell(0, 2));
  await app.tapButton('Undo');
  await app.tapButton('Undo');
  await app.tapButton('Redo');
  expect(await exportAfterRestart(app)).toEqual(['KKKKKKKK', 'DRRRWWKK', '........']);
});

test('loose pieces in a blank template can be connected', async ({ app }) => {
  await app.tapButton('Saved');
  await app.tapButton('Start blank');
  await app.tapButton('Start drawing');
  const locateCell = await createCellLocator(app, { columns: 29, rows: 29 });
  await app.touch.tap(locateCell(5, 5));
  await app.touch.tap(locateCell(6, 6));
  await app.restart();
  await expect(app.getText('1 loose')).toBeVisible();
  await app.tapButton('Connect');
  await expect(app.getText('29 × 29 · 3 beads')).toBeVisible();
  await expect(app.getText('1 loose')).toBeHidden();
});

test('creating again offers to save manual edits', async ({ app }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Edit');
  await app.tapButton('More');
  await app.tapButton('Mirror');
  await app.restart();
  await app.goBack(2);
  await app.tapButton('Create');
  await app.tapButton('Save it first');
  await app.waitForGrid();
  await app.goBack();
  await app.openSavedTemplate('picture');
  expect((await exportRows(app))[0]).toBe('01'.repeat(8) + '18'.repeat(8));
});
