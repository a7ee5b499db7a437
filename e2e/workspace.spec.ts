import { DESKTOP_CONTEXT } from './support/environment';
import { BLACK, createHalvesImage, createImage, encodeImage, TRANSPARENT, WHITE } from './support/files';
import { expect, test } from './support/fixtures';
import { exportRows } from './support/grid';
import { createSampleTemplate, importPalette } from './support/scenarios';
import { getCenter } from './support/touch';

/** A black 8 × 8 square with a white 2 × 2 centre, on a white 16 × 16 background. */
const createRingImage = () =>
  createImage(16, 16, (x, y) => {
    const distance = Math.max(Math.abs(x - 7.5), Math.abs(y - 7.5));
    return distance > 1 && distance < 4 ? BLACK : WHITE;
  });

test('a PDF takes four taps from a fresh install', async ({ app }) => {
  await app.pickFile('Tap to choose a picture', 'assets/sample.jpg');
  await app.tapButton('Create');
  await app.tapButton('Share');
  expect((await app.downloadFile('Export PDF')).name).toBe('sample.pdf');
});

test('dragging moves the picture under the frame', async ({ app }) => {
  await importPalette(app);
  await app.openPicture(await encodeImage(createHalvesImage()));
  const { y } = await getCenter(app.framedPicture);
  const halfFrameWidth = 183;
  await app.touch.drag({ x: 100, y }, { x: 100 + halfFrameWidth, y });
  await expect(app.previewSummary).toContainText('128 beads');
  await app.createTemplate();
  expect((await exportRows(app))[0]).toBe('........KKKKKKKK');
});

test('one slider drag is one undo step', async ({ app }) => {
  await app.openSample();
  await app.openOptions();
  const center = await getCenter(app.getControl('slider', 'Columns slider'));
  await app.touch.drag(center, { x: 5, y: center.y });
  await expect(app.previewSummary).toContainText(/^8 × 8/);
  await app.closeOptions();
  await app.tapButton('Undo');
  await expect(app.previewSummary).toContainText(/^58 × 58/);
  await expect(app.getControl('button', 'Undo')).toBeDisabled();
});

test('Restore reverts a reset', async ({ app }) => {
  await app.openSample();
  await app.tapButton('Zoom in');
  await app.tapButton('Reset');
  await app.tapButton('Restore');
  await expect(app.getText('1.4×')).toBeVisible();
});

test('the picture, framing and options survive a restart', async ({ app }) => {
  await app.openSample();
  await app.tapButton('Zoom in');
  await app.openOptions();
  await app.selectPalette('Perler');
  await app.enterValue('Columns', 29);
  await app.closeOptions();
  const expectedSummary = await app.previewSummary.textContent();
  await app.restart();
  await expect(app.previewSummary).toHaveText(String(expectedSummary));
  await expect(app.getText('1.4×')).toBeVisible();
});

test('an unsaved template survives a restart', async ({ app }) => {
  await createSampleTemplate(app);
  const expectedRows = await exportRows(app);
  await app.restart();
  expect(await exportRows(app)).toEqual(expectedRows);
});

test('background removal keeps enclosed areas of the background colour', async ({ app }) => {
  await importPalette(app);
  await app.openPicture(await encodeImage(createRingImage()));
  await app.openOptions('Picture');
  await app.setSwitch('Remove background', true);
  await app.tapButton('Trim margins');
  await expect(app.previewSummary).toContainText(/^8 × 8/);
  await app.closeOptions();
  await app.createTemplate();
  await expect(app.chartRows).toHaveText([/Black60$/, /White4$/]);
});

test('Trim margins keeps only what is inside the frame', async ({ app }) => {
  const statusBar = await createImage(16, 1, () => BLACK)
    .png()
    .toBuffer();
  await app.openPicture(
    await encodeImage(createRingImage().composite([{ input: statusBar, left: 0, top: 0 }])),
  );
  await app.tapButton('Zoom in');
  await app.openOptions('Picture');
  await app.tapButton('Trim margins');
  await expect(app.previewSummary).toContainText(/^8 × 8/);
});

test('"One bead for each pixel" keeps the crop', async ({ app }) => {
  await app.openPicture(await encodeImage(createRingImage()));
  await app.tapButton('Zoom in');
  await app.openOptions();
  await app.tapButton('One bead for each pixel');
  await expect(app.previewSummary).toContainText(/^12 × 12/);
});

test('a tap removes the area under it', async ({ app }) => {
  await app.openPicture(await encodeImage(createHalvesImage()));
  await app.openOptions('Picture');
  await app.tapButton('Remove by tapping');
  await app.getText('Tap each area to remove').waitFor();
  await app.touch.tap({ x: 300, y: 400 });
  await expect(app.previewSummary).toContainText('128 beads · 1 colour');
});

test('Rotate turns the picture clockwise', async ({ app }) => {
  await importPalette(app);
  await app.openPicture(await encodeImage(createHalvesImage()));
  await app.openOptions('Picture');
  await app.tapButton('Rotate');
  await app.closeOptions();
  await app.createTemplate();
  const rows = await exportRows(app);
  expect([rows[0], rows[15]]).toEqual(['K'.repeat(16), 'W'.repeat(16)]);
});

test('the size can be set in boards and in centimetres', async ({ app }) => {
  await app.openSample();
  await app.openOptions('Size');
  await app.enterValue('Boards across', 3);
  await app.enterValue('Height in cm', 14.5);
  await expect(app.previewSummary).toContainText(/^87 × 29/);
  await expect(app.getText('43.5 × 14.5 cm · 3 boards (3 × 1)')).toBeVisible();
});

test('Automatic gives an enlarged sprite one cell per pixel', async ({ app }) => {
  const sprite = createImage(20, 12, (x, y) => ((x * x + 3 * y * y + x * y) % 7 < 3 ? BLACK : WHITE));
  await app.openPicture(await encodeImage(sprite.resize(146, 88, { kernel: 'nearest', fit: 'fill' })));
  await expect(app.previewSummary).toContainText(/^20 × 12.+Automatic: Pixel art/);
});

test('an all-empty result is reported', async ({ app }) => {
  await app.openPicture(await encodeImage(createImage(40, 40, () => TRANSPARENT)));
  await expect(app.previewSummary).toContainText('There is nothing in the frame');
});

test('a new picture starts with the default options from Settings', async ({ app }) => {
  await app.tapButton('Settings');
  await app.selectPalette('DMC');
  await app.enterValue('Columns', 40);
  await app.restart();
  await app.goBack();
  await app.openSample();
  await expect(app.previewSummary).toContainText('40 × 40 · 1,600 stitches');
});

test.describe('on a desktop', () => {
  test.use(DESKTOP_CONTEXT);

  test('the wheel zooms the picture', async ({ app, page }) => {
    await app.openSample();
    await app.framedPicture.hover();
    await page.mouse.wheel(0, -350);
    await expect(app.getText('2.0×')).toBeVisible();
  });

  for (const eventType of ['drop', 'paste']) {
    test(`a picture opens by ${eventType}`, async ({ app, page }) => {
      const bytes = [...(await encodeImage(createHalvesImage())).buffer];
      await page.evaluate(
        ({ eventType, bytes }) => {
          const data = new DataTransfer();
          data.items.add(new File([new Uint8Array(bytes)], 'halves.png', { type: 'image/png' }));
          const options = { dataTransfer: data, clipboardData: data, bubbles: true };
          document.body.dispatchEvent(
            eventType === 'drop' ? new DragEvent('drop', options) : new ClipboardEvent('paste', options),
          );
        },
        { eventType, bytes },
      );
      await expect(app.previewSummary).toContainText('16 × 16 · 256 beads');
    });
  }
});
