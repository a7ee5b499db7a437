import { readPdf } from '../tests/support/read-pdf';
import { RELEASE_URL, STAND_INS_URL } from './support/environment';
import { createHalvesImage, createImage, createPaletteFile, encodeImage } from './support/files';
import { expect, test } from './support/fixtures';
import { createCellLocator } from './support/grid';
import {
  createHalvesTemplate,
  createSampleTemplate,
  enableFault,
  importPalette,
  openPalettes,
  restartOffline,
} from './support/scenarios';
import { captureGreyLevels } from './support/screenshot';
import { getCenter } from './support/touch';

const METHODS = ['Automatic', 'Photo', 'Artwork', 'Pixel art', 'Classic'];

test('1. Empty start', async ({ app }) => {
  await expect(app.getText('Tap to choose a picture')).toBeVisible();
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
  await app.tapButton('Saved');
  await expect(app.getText('No saved templates yet')).toBeVisible();
});

test.describe(() => {
  test.use({ baseURL: STAND_INS_URL });

  test('2. Photo permission denied', async ({ app, page }) => {
    const alerts: string[] = [];
    page.on('dialog', (dialog) => {
      alerts.push(dialog.message());
      void dialog.dismiss();
    });
    await enableFault(app, 'photos-denied');
    await app.tapButton('Tap to choose a picture');
    await app.tapDialogButton('Allow access to your photos', 'Open system settings');
    await expect.poll(() => alerts).toEqual(['A phone would open its system settings now.']);
  });
});

test('3. Framing and undo', async ({ app }) => {
  await app.openSample();
  const center = await getCenter(app.framedPicture);
  await app.touch.pinch(center, 100, 200);
  await expect(app.getText('2.0×')).toBeVisible();
  await app.tapButton('Undo');
  await expect(app.getText('1.0×')).toBeVisible();

  await app.touch.pinch(center, 100, 150);
  await expect(app.getControl('button', 'Undo')).toBeEnabled();
  await app.tapButton('Reset');
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
  await expect(app.getText('1.0×')).toBeVisible();
});

test('4. Size limit', async ({ app }) => {
  await app.openPicture(await encodeImage(createImage(240, 180, (x, y) => [x, y, (x * y) % 256, 255])));
  await app.openOptions();
  await app.enterValue('Columns', 200);
  await expect(app.getControl('textbox', 'Columns')).toHaveValue('128');
  await expect(app.getControl('textbox', 'Rows')).toHaveValue('96');
});

for (const method of METHODS) {
  test(`5. Colour counts (${method})`, async ({ app }) => {
    await importPalette(app);
    await app.openPicture(await encodeImage(createHalvesImage()));
    await app.openOptions('Colours');
    await app.tapControl('radio', method);
    await app.setSwitch('Dithering', false);
    await app.closeOptions();
    await app.createTemplate();
    await expect(app.chartRows).toHaveText([/Black128$/, /White128$/]);
    await expect(app.getText('Total 256 beads')).toBeVisible();
  });

  test(`6. Dithering (${method})`, async ({ app }) => {
    await importPalette(app);
    await app.openPicture(await encodeImage(createImage(200, 200, () => [128, 128, 128, 255])));
    await app.openOptions();
    await app.enterValue('Columns', 20);
    await app.tapControl('tab', 'Colours');
    await app.tapControl('radio', method);
    await app.setSwitch('Dithering', true);
    await app.getControl('slider', 'Dithering strength').press('End');
    await app.closeOptions();
    await app.createTemplate();
    await expect(app.getText('Total 400 beads')).toBeVisible();
    await expect(app.chartRows).toHaveCount(2);
    for (const text of await app.chartRows.allTextContents()) {
      expect(Math.abs(Number(text.replace(/\D/g, '')) - 200)).toBeLessThanOrEqual(20);
    }
  });
}

test('7. Render style', async ({ app, page }) => {
  await importPalette(app);
  await createHalvesTemplate(app);
  await app.goBack();
  await app.openOptions();
  await app.tapControl('radio', 'Crosses');
  await app.enterValue('Columns', 8);
  await app.closeOptions();
  await app.createTemplate();
  await expect(app.getText('The Workspace now uses it.')).toBeHidden();
  const locateCell = await createCellLocator(app, { columns: 8, rows: 8 });

  const armOffsets = [
    [-0.3, -0.3],
    [0.3, -0.3],
    [-0.3, 0.3],
    [0.3, 0.3],
  ];
  const gapOffsets = [
    [-0.42, 0],
    [0.42, 0],
    [0, -0.42],
    [0, 0.42],
  ];
  await expect(async () => {
    const getGreyLevel = await captureGreyLevels(page);
    for (let index = 0; index < 64; index++) {
      const [x, y] = [index % 8, Math.floor(index / 8)];
      const expectedLevel = x < 4 ? 0 : 255;
      const hasCellColor = ([dx, dy]: number[]): boolean =>
        Math.abs(getGreyLevel(locateCell(x + dx, y + dy)) - expectedLevel) < 20;
      expect(armOffsets.map(hasCellColor), `arms of cell ${x}, ${y}`).not.toContain(false);
      expect(gapOffsets.map(hasCellColor), `gaps of cell ${x}, ${y}`).not.toContain(true);
    }
  }).toPass({ timeout: 30_000 });
});

test('8. Save and delete', async ({ app }) => {
  await createSampleTemplate(app);
  await app.touch.press(await getCenter(app.grid));
  await app.getControl('dialog', 'Save, print or export').waitFor();
  await app.touch.release();
  await app.saveTemplate('Fox');
  await app.goBack();
  await app.tapButton('Saved');
  await expect(app.getText(/^Fox$/)).toBeVisible();

  await app.tapButton('More for Fox');
  await app.tapButton('Delete');
  await app.tapDialogButton('Delete “Fox”?', 'Delete');
  await expect(app.getText('No saved templates yet')).toBeVisible();
});

test('9. PDF export', async ({ app }) => {
  await app.openSample();
  await app.openOptions();
  await app.enterValue('Columns', 60);
  await app.enterValue('Rows', 40);
  await app.closeOptions();
  await app.createTemplate();
  const chartRows = await app.chartRows.allInnerTexts();

  const [cover, ...gridPages] = await readPdf((await app.exportTemplate('Export PDF')).buffer);
  expect(chartRows.length).toBeGreaterThan(2);
  for (const row of chartRows) expect(cover.text).toContain(row.replace(/\s+/g, ' '));
  expect(gridPages.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Columns 1–40.+Rows 1–40/i),
    expect.stringMatching(/Columns 41–60.+Rows 1–40/i),
  ]);
});

test('10. Bad palette import', async ({ app }) => {
  const file = createPaletteFile('Faulty', [
    { code: 'P01', name: 'White', rgb: '#F1F1F1' },
    { code: 'P05', name: 'Red', rgb: '#GG0000' },
  ]);
  await openPalettes(app);
  await app.pickFile('Import', file);
  await expect(app.getText("Couldn't import this palette")).toBeVisible();
  await expect(app.getText(/P05.+#GG0000/)).toBeVisible();
  await app.restart();
  await expect(app.getText('Fuse beads')).toBeVisible();
  await expect(app.getText('My palettes')).toBeHidden();
});

test('11. LMI round trip', async ({ app }) => {
  await app.openSample();
  await app.tapButton('Zoom out');
  await app.createTemplate();
  await app.saveTemplate('Original');
  const exported = await app.exportTemplate('Export LMI');
  const expectedChart = await app.chartRows.allTextContents();

  await app.goBack();
  await app.tapButton('Saved');
  await app.pickFile('Import LMI', { ...exported, name: 'Imported.lmi' });
  await expect(app.getControl('heading', 'Imported')).toBeVisible();
  await expect(app.chartRows).toHaveText(expectedChart);
  expect((await app.exportTemplate('Export LMI')).buffer.toString()).toBe(exported.buffer.toString());
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('12. Offline', async ({ app, requestOrigins }) => {
    await restartOffline(app);
    await app.openPicture('assets/sample.jpg');
    await app.createTemplate();
    const pages = await readPdf((await app.exportTemplate('Export PDF')).buffer);
    expect(pages).toHaveLength(5);
    expect([...requestOrigins]).toEqual([RELEASE_URL]);
  });
});
