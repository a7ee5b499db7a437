import type { AppDriver } from './support/app-driver';
import { BLACK, createImage, encodeImage, TRANSPARENT, WHITE } from './support/files';
import { expect, test } from './support/fixtures';
import { createCellLocator, exportRows } from './support/grid';
import { getCenter } from './support/touch';

const SIZE = { columns: 8, rows: 8 };

/** Opens Build on a Hama pattern whose rows are 5 black cells followed by white ones. */
async function openBuild(app: AppDriver, columnCount = SIZE.columns): Promise<void> {
  await app.openPicture(
    await encodeImage(createImage(columnCount, SIZE.rows, (x) => (x < 5 ? BLACK : WHITE))),
  );
  await app.createTemplate();
  await app.tapButton('Build');
  await app.getControl('status', 'Step').waitFor();
}

test('a tap ticks a cell, and a second tap unticks it', async ({ app }) => {
  await openBuild(app);
  const locateCell = await createCellLocator(app, SIZE);
  await app.touch.tap(locateCell(1, 4));
  await expect(app.getControl('status', 'Step')).toContainText('39 left');
  await app.touch.tap(locateCell(1, 4));
  await expect(app.getControl('status', 'Step')).toContainText('40 left');
});

test('building by colour resumes at the same step after a restart', async ({ app }) => {
  await openBuild(app);
  await app.tapButton('Colour done');
  await app.restart();
  await expect(app.getControl('status', 'Step')).toContainText(/01 White.+24 left/);
  await app.tapButton('Colour done');
  await expect(app.getText('100% built')).toBeVisible();
});

test('building by row keeps ticked runs after a restart', async ({ app }) => {
  await openBuild(app);
  await app.tapControl('radio', 'By row');
  await app.tapButton('Row done');
  await app.tapControl('checkbox', '5 Black');
  await app.restart();
  await expect(app.getControl('status', 'Step')).toHaveText('Row 2 · 3 left');
  await expect(app.getControl('checkbox', '5 Black')).toBeChecked();
  await expect(app.getControl('checkbox', '3 White')).not.toBeChecked();
});

test('finishing a board moves to the next one', async ({ app }) => {
  await openBuild(app, 31);
  await app.tapButton('Colour done');
  await app.tapButton('Colour done');
  await expect(app.getText('Board 2 of 2')).toBeVisible();
  await expect(app.getControl('status', 'Step')).toContainText('16 left');
});

test('undo reverts a ticked colour', async ({ app }) => {
  await openBuild(app);
  await app.tapButton('Colour done');
  await expect(app.getText('24 beads to go')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getText('64 beads to go')).toBeVisible();
});

test('touches in Build never change the pattern', async ({ app }) => {
  await openBuild(app);
  const locateCell = await createCellLocator(app, SIZE);
  await app.touch.drag(locateCell(0, 3), locateCell(7, 6));
  await app.touch.tap(locateCell(6, 4));
  await app.goBack();
  expect(await exportRows(app)).toEqual(Array(8).fill('18'.repeat(5) + '01'.repeat(3)));
});

test('Saved templates shows the progress', async ({ app }) => {
  await openBuild(app);
  await app.tapButton('Colour done');
  await app.goBack(2);
  await app.tapButton('Saved');
  await expect(app.getText('62% built')).toBeVisible();
});

test('editing a cell clears only its tick', async ({ app }) => {
  await openBuild(app);
  await app.tapButton('Colour done');
  await app.goBack();
  await app.tapButton('Edit');
  await app.tapControl('radio', /^01 White/);
  await app.touch.tap((await createCellLocator(app, SIZE))(0, 4));
  await app.goBack();
  await app.tapButton('Build');
  await expect(app.getText('25 beads to go')).toBeVisible();
});

test('a double tap finishes only one step', async ({ app, page }) => {
  await openBuild(app);
  const center = await getCenter(app.getControl('button', 'Colour done'));
  await page.clock.setFixedTime(Date.now());
  await app.touch.tap(center);
  await app.touch.tap(center);
  await app.restart();
  await expect(app.getText('24 beads to go')).toBeVisible();
});

test('Build opens on the first board that has something on it', async ({ app }) => {
  await app.openPicture(await encodeImage(createImage(31, 8, (x) => (x < 29 ? TRANSPARENT : BLACK))));
  await app.createTemplate();
  await app.tapButton('Build');
  await expect(app.getText('Board 2 of 2')).toBeVisible();
});
