import { AppDriver } from './support/app-driver';
import { PHONE_CONTEXT, RELEASE_URL, STAND_INS_URL } from './support/environment';
import { createHalvesImage, encodeImage } from './support/files';
import { expect, test } from './support/fixtures';
import { exportRows } from './support/grid';
import { createSampleTemplate, enableFault, importTemplate } from './support/scenarios';
import { getCenter } from './support/touch';

const ROWS = ['KKWWRR..', 'WWKK..RR'];

async function openListWithTemplate(app: AppDriver): Promise<void> {
  await importTemplate(app, 'Fox', ROWS);
  await expect(app.getText('Imported “Fox”')).toBeHidden();
  await app.goBack();
}

test('a swipe action renames a template', async ({ app }) => {
  await openListWithTemplate(app);
  const { y } = await getCenter(app.getControl('button', 'More for Fox'));
  await app.touch.drag({ x: 300, y }, { x: 80, y });
  await app.tapButton('Rename');
  await app.enterValue('Name', '狐狸 =1+1 <b>');
  await expect(app.getControl('button', 'More for 狐狸 =1+1 <b>')).toBeVisible();
});

test('search finds a duplicate by its name', async ({ app, page }) => {
  await openListWithTemplate(app);
  await app.tapButton('More for Fox');
  await app.tapButton('Duplicate');
  const rowMenus = page.getByRole('button', { name: /^More for/ });
  await expect(rowMenus).toHaveCount(2);
  await app.enterValue('Search templates', 'COPY');
  await expect(rowMenus).toHaveCount(1);
  await expect(rowMenus).toHaveAccessibleName('More for Fox (copy)');
});

test('Adjust reopens the picture and framing of a saved template', async ({ app }) => {
  await app.openSample();
  await app.tapButton('Zoom in');
  await app.createTemplate();
  await app.saveTemplate('Fox');
  const expectedRows = await exportRows(app);
  await app.goBack();
  await app.openPicture(await encodeImage(createHalvesImage()));
  await app.restart();

  await app.openSavedTemplate('Fox');
  await app.tapButton('Adjust');
  await app.createTemplate();
  expect(await exportRows(app)).toEqual(expectedRows);
});

test('a backup moves a template and its picture to another browser', async ({ app, browser }) => {
  await createSampleTemplate(app);
  await app.saveTemplate('Fox');
  const expectedRows = await exportRows(app);
  await app.goBack();
  await app.tapButton('Settings');
  const backup = await app.downloadFile('Back up');

  const otherApp = await AppDriver.attach(await browser.newPage(PHONE_CONTEXT));
  await otherApp.page.goto(`${RELEASE_URL}/settings`);
  await otherApp.pickFile('Restore a backup', backup);
  await expect(otherApp.getText('Added 1 template')).toBeVisible();
  await otherApp.goBack();
  await otherApp.openSavedTemplate('Fox');
  expect(await exportRows(otherApp)).toEqual(expectedRows);
  await otherApp.tapButton('Adjust');
  await expect(otherApp.previewSummary).toContainText('58 × 58');
  await otherApp.page.close();
});

test('the later of two tabs saving one template makes a copy', async ({ app, context }) => {
  await importTemplate(app, 'Fox', ROWS);
  const otherTab = await AppDriver.attach(await context.newPage());
  await otherTab.page.goto('/');
  await otherTab.openSavedTemplate('Fox');
  await otherTab.tapControl('radio', 'Pixels');
  await otherTab.waitForAutosave();

  await app.page.bringToFront();
  await app.tapControl('radio', 'Crosses');
  await expect(app.getControl('heading', 'Fox (copy)')).toBeVisible();
});

test.describe('with a full disk', () => {
  test.use({ baseURL: STAND_INS_URL });

  test('a failed save leaves the template open and exportable', async ({ app }) => {
    await createSampleTemplate(app);
    await enableFault(app, 'disk-full');
    await app.tapButton('Save');
    await app.enterValue('Name', 'Fox');
    await expect(app.getText("Couldn't save this template")).toBeVisible();
    await app.tapButton('Close');
    expect(await exportRows(app)).toHaveLength(58);
  });

  test('closing the tab after a failed autosave asks first', async ({ app, page }) => {
    await importTemplate(app, 'Fox', ROWS);
    await enableFault(app, 'disk-full');
    await app.tapControl('radio', 'Crosses');
    await app.getText('Your latest changes are not stored').waitFor();
    const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });

  test('a failed autosave shows a banner until a retry succeeds', async ({ app }) => {
    await importTemplate(app, 'Fox', ROWS);
    await enableFault(app, 'disk-full');
    await app.tapControl('radio', 'Crosses');
    await expect(app.getText('Your latest changes are not stored')).toBeVisible();
    await enableFault(app, null);
    await app.tapButton('Try again');
    await expect(app.getText('Your latest changes are not stored')).toBeHidden();
    await app.restart();
    await expect(app.getControl('radio', 'Crosses')).toBeChecked();
  });
});

test('replacing an exported, unsaved template asks first', async ({ app }) => {
  await createSampleTemplate(app);
  await app.exportTemplate('Export PDF');
  await app.goBack();
  await app.openPicture(await encodeImage(createHalvesImage()));
  await app.tapButton('Create');
  await expect(app.getControl('dialog', 'Keep “Fox at dusk”?')).toBeVisible();
});
