import sharp from 'sharp';
import { readPdf } from '../tests/support/read-pdf';
import { STAND_INS_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createCellLocator } from './support/grid';
import { createHalvesTemplate, createSampleTemplate, enableFault, importTemplate } from './support/scenarios';
import { captureGreyLevels } from './support/screenshot';

test('tapping a cell names its colour', async ({ app }) => {
  await createHalvesTemplate(app);
  const locateCell = await createCellLocator(app, { columns: 16, rows: 16 });
  await app.touch.tap(locateCell(11, 4));
  await expect(app.getText('01 White')).toBeVisible();
  await expect(app.getText('Row 5, column 12')).toBeVisible();
});

test('white cells and empty cells are drawn differently', async ({ app, page }) => {
  await importTemplate(app, 'Gaps', ['WWWW....']);
  const locateCell = await createCellLocator(app, { columns: 8, rows: 1 });
  const measureContrast = async (): Promise<number> => {
    const getGreyLevel = await captureGreyLevels(page);
    return getGreyLevel(locateCell(1, 0.35)) - getGreyLevel(locateCell(6, 0.35));
  };
  await expect.poll(measureContrast).toBeGreaterThan(30);
});

test('Save image draws the pattern', async ({ app }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Share');
  await app.tapButton('Save image');
  await app.setSwitch('With the colour chart', false);
  const { buffer } = await app.downloadFile('Save PNG');
  const [left, right] = await sharp(buffer).greyscale().resize(2, 1, { fit: 'fill' }).raw().toBuffer();
  expect(right - left).toBeGreaterThan(100);
});

test('Save image can write one pixel per cell', async ({ app }) => {
  await importTemplate(app, 'Strip', ['KR......']);
  await app.tapButton('Share');
  await app.tapButton('Save image');
  await app.setSwitch('One pixel a cell', true);
  const pixels = await sharp((await app.downloadFile('Save PNG')).buffer)
    .ensureAlpha()
    .raw()
    .toBuffer();
  expect(pixels).toHaveLength(8 * 4);
  expect([...pixels.subarray(0, 8), pixels[11]]).toEqual([0, 0, 0, 255, 220, 30, 30, 255, 0]);
});

test('the colour chart is saved as a PNG', async ({ app }) => {
  await createSampleTemplate(app);
  const { name, buffer } = await app.exportTemplate('Save colour chart image');
  expect(name).toBe('Fox at dusk colour chart.png');
  expect((await sharp(buffer).stats()).channels[0].stdev).toBeGreaterThan(20);
});

test('the print layout is remembered after a restart', async ({ app }) => {
  await createSampleTemplate(app);
  await app.tapButton('Print');
  await app.tapControl('radio', 'Boards, actual size');
  await app.restart();
  const pages = await readPdf((await app.exportTemplate('Export PDF')).buffer);
  expect(pages[1].text).toContain('Board 1 of 4');
});

test('the print sheet shows the page count of the exported PDF', async ({ app }) => {
  await createSampleTemplate(app, 'DMC');
  await app.tapButton('Print');
  await app.tapControl('radio', 'Stitch chart');
  const pages = await readPdf((await app.downloadFile('Export PDF')).buffer);
  await expect(app.getText(`Page 1 of ${pages.length}`)).toBeVisible();
  await expect(app.getControl('img', 'Preview of the page')).toBeVisible();
});

const EXPORT_EXTENSIONS = { 'Hama Midi': [], DMC: ['oxs'], LEGO: ['xml', 'csv'], Minecraft: ['schem'] };

for (const [paletteName, expectedExtensions] of Object.entries(EXPORT_EXTENSIONS)) {
  test(`${paletteName} offers only the exchange formats of its craft`, async ({ app, page }) => {
    await createSampleTemplate(app, paletteName);
    await app.tapButton('Share');
    await app.getControl('button', 'Export LMI').waitFor();
    const actionNames = await page.getByRole('button', { name: /^Export (?!PDF|LMI)/ }).allInnerTexts();
    await app.tapButton('Close');
    const extensions = [];
    for (const actionName of actionNames)
      extensions.push((await app.exportTemplate(actionName)).name.split('.').pop());
    expect(extensions).toEqual(expectedExtensions);
  });
}

test('shopping list ticks survive a restart', async ({ app }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Shopping');
  await app.tapControl('checkbox', /^18 Black/);
  await app.restart();
  await expect(app.getControl('checkbox', /^18 Black/)).toBeChecked();
  await expect(app.getControl('checkbox', /^01 White/)).not.toBeChecked();
});

test('the shopping list is shared as CSV', async ({ app }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Shopping');
  await app.getText('To buy').waitFor();
  expect((await app.exportTemplate('Share as CSV')).buffer.toString()).toMatch(/18,Black,#\w+,128,,128,1/);
});

test.describe(() => {
  test.use({ baseURL: STAND_INS_URL });

  test('a printer failure shows a toast', async ({ app }) => {
    await enableFault(app, 'printer-fails');
    await createHalvesTemplate(app);
    await app.tapButton('Share');
    await app.tapDialogButton('Save, print or export', 'Print');
    await expect(app.getText('The printer is not responding.')).toBeVisible();
  });
});
