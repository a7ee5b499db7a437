import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import {
  BLACK,
  createHalvesImage,
  createImage,
  createPaletteFile,
  createTextFile,
  encodeImage,
  TRANSPARENT,
  WHITE,
} from './support/files';
import { expect, test } from './support/fixtures';
import { exportRows } from './support/grid';
import { importPalette } from './support/scenarios';
import type { AppDriver, TestFile } from './support/app-driver';

async function convertToRows(app: AppDriver, picture: TestFile, palette?: TestFile): Promise<string[]> {
  await importPalette(app, palette);
  await app.openPicture(picture);
  await app.createTemplate();
  return exportRows(app);
}

async function downloadBackup(app: AppDriver): Promise<Buffer> {
  await app.waitForAutosave();
  await app.tapButton('Settings');
  return (await app.downloadFile('Back up')).buffer;
}

for (const format of ['jpeg', 'webp', 'avif'] as const) {
  test(`a ${format} file opens`, async ({ app }) => {
    const rows = await convertToRows(app, await encodeImage(createHalvesImage(), format));
    expect(rows).toEqual(Array(16).fill('KKKKKKKKWWWWWWWW'));
  });
}

test('EXIF orientation is applied', async ({ app }) => {
  const rows = await convertToRows(
    app,
    await encodeImage(createHalvesImage().withMetadata({ orientation: 8 }), 'jpeg'),
  );
  expect(rows.map((row) => row[0]).join('')).toBe('WWWWWWWWKKKKKKKK');
});

test('a Display P3 profile is applied', async ({ app }) => {
  // sRGB green is stored as #75FB4C in Display P3.
  const palette = createPaletteFile('Greens', [
    { code: 'S', name: 'sRGB value', rgb: '#00FF00' },
    { code: 'P', name: 'P3 value', rgb: '#75FB4C' },
  ]);
  const picture = await encodeImage(createImage(8, 8, () => [0, 255, 0, 255]).withIccProfile('p3'));
  expect((await convertToRows(app, picture, palette))[0]).toBe('SSSSSSSS');
});

test('transparent pixels become empty cells', async ({ app }) => {
  const rows = await convertToRows(
    app,
    await encodeImage(createImage(8, 8, (x) => (x < 3 ? TRANSPARENT : WHITE))),
  );
  expect(rows[0]).toBe('...WWWWW');
});

test('an animation uses its first frame', async ({ app }) => {
  const frames = await Promise.all(
    [BLACK, WHITE].map((color) =>
      createImage(8, 8, () => color)
        .png()
        .toBuffer(),
    ),
  );
  const rows = await convertToRows(
    app,
    await encodeImage(sharp(frames, { join: { animated: true } }), 'gif'),
  );
  expect(rows).toEqual(Array(8).fill('KKKKKKKK'));
});

test('a 48-megapixel photo is stored at 4096 pixels wide', async ({ app }) => {
  await app.openPicture(await encodeImage(sharp('assets/sample.jpg').resize(8000, 6000), 'jpeg'));
  const backup = await downloadBackup(app);
  const storedPicture = backup.subarray(backup.indexOf('ffd8ff', 0, 'hex'));
  expect(await sharp(storedPicture).metadata()).toMatchObject({ width: 4096, height: 3072 });
});

test('the stored picture has no EXIF metadata', async ({ app }) => {
  const picture = await encodeImage(
    sharp('assets/sample.jpg').withExif({ IFD0: { ImageDescription: 'private-location' } }),
    'jpeg',
  );
  expect(picture.buffer.includes('private-location')).toBe(true);
  await app.openPicture(picture);
  const backup = await downloadBackup(app);
  expect(backup.includes('pictures ')).toBe(true);
  expect(backup.includes('private-location')).toBe(false);
});

test('a picture over the pixel limit is refused from its header', async ({ app }) => {
  const picture = await encodeImage(createHalvesImage());
  const [widthOffset, heightOffset, checksumOffset] = [16, 20, 29];
  picture.buffer.writeUInt32BE(30_000, widthOffset);
  picture.buffer.writeUInt32BE(30_000, heightOffset);
  picture.buffer.writeUInt32BE(crc32(picture.buffer.subarray(12, checksumOffset)), checksumOffset);
  await app.pickPicture(picture);
  await expect(app.getText('over the limit of 250 megapixels')).toBeVisible();
});

test('a file that cannot be decoded keeps the current picture', async ({ app }) => {
  await app.openSample();
  await app.pickPicture(createTextFile('notes.png', 'not a picture'));
  await expect(app.getText("Couldn't open this image")).toBeVisible();
  await expect(app.framedPicture).toHaveAccessibleName(/^Fox at dusk/);
});
