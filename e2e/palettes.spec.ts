import { createTextFile, TWO_COLOR_PALETTE } from './support/files';
import { expect, test } from './support/fixtures';
import { importPalette, openPalettes } from './support/scenarios';

test('a delimited file is imported for the chosen craft', async ({ app }) => {
  await openPalettes(app);
  await app.pickFile(
    'Import',
    createTextFile(
      'My threads.csv',
      '\uFEFFMy stash\r\nHex;Code;Name\r\n000000;310;Black\r\n\r\nffffff;B5200;Snow\r\n',
    ),
  );
  await expect(app.getText('B5200 Snow')).toBeVisible();
  await app.tapButton(/^Craft: /);
  await app.tapControl('radio', 'Cross stitch');
  await app.tapButton('Add palette');
  await expect(app.getControl('button', 'My threads')).toContainText('Cross stitch · 2 colours');
});

for (const [choice, expectedCount] of [
  ['Keep both', 2],
  ['Replace', 1],
] as const) {
  test(`"${choice}" on a name conflict leaves ${expectedCount}`, async ({ app, page }) => {
    await importPalette(app);
    await openPalettes(app);
    await app.pickFile('Import', TWO_COLOR_PALETTE);
    await app.tapButton('Add palette');
    await app.tapButton(choice);
    await app.restart();
    await expect(page.getByRole('button', { name: /^Two colours/ })).toHaveCount(expectedCount);
  });
}

test('editing a built-in palette makes a copy that the Workspace uses', async ({ app }) => {
  await app.openSample();
  await openPalettes(app);
  await app.tapButton('Hama Midi');
  await app.setSwitch('01 White', false);
  await app.goBack(3);
  await expect(app.previewSummary).toContainText('Hama Midi (custom)');
});

test('an added colour is exported after a restart', async ({ app }) => {
  await openPalettes(app);
  await app.tapButton('Nabbi');
  await app.tapButton('Add colour');
  await app.enterValue('Code', 'X 1');
  await app.enterValue('Name', 'Teal');
  await app.enterValue('Hex', '008080');
  await app.tapButton('Save colour');
  await app.restart();
  const exported = JSON.parse((await app.downloadFile('Export')).buffer.toString());
  expect(exported.colors).toContainEqual({ code: 'X 1', name: 'Teal', rgb: '#008080' });
});

test('the colour editor rejects a duplicate code', async ({ app }) => {
  await openPalettes(app);
  await app.tapButton('Hama Midi');
  await app.tapButton(/^01 White/);
  await app.enterValue('Code', '18');
  await app.tapButton('Save colour');
  await expect(app.getText('Another colour has this code.')).toBeVisible();
});

test('Create is blocked while fewer than two colours are enabled', async ({ app }) => {
  await app.openSample();
  await openPalettes(app);
  await app.tapButton('Hama Midi');
  await app.tapButton('All off');
  await app.goBack(3);
  await app.tapButton('Create');
  await expect(app.getText("Couldn't create the template")).toBeVisible();
});

test('deleting the selected palette falls back to the first built-in one', async ({ app }) => {
  await app.openSample();
  await importPalette(app);
  await openPalettes(app);
  await app.tapButton('Two colours');
  await app.tapButton('More');
  await app.tapButton('Delete palette');
  await app.tapButton('Delete');
  await app.getControl('heading', 'Palettes').waitFor();
  await app.goBack(2);
  await expect(app.previewSummary).toContainText('Hama Midi');
});
