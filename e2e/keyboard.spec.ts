import type { Locator } from '@playwright/test';
import { DESKTOP_CONTEXT } from './support/environment';
import { expect, test } from './support/fixtures';
import { exportRows } from './support/grid';
import { createHalvesTemplate, importTemplate } from './support/scenarios';

test.use(DESKTOP_CONTEXT);

const MAX_TAB_PRESSES = 60;

async function tabToAndPress(control: Locator, key: string): Promise<void> {
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_PRESSES} presses of Tab`);
}

test('a PDF can be made with the keyboard alone', async ({ app, page }) => {
  await tabToAndPress(app.getControl('button', 'Try a sample'), 'Enter');
  await app.waitForPreview();
  await tabToAndPress(app.getControl('radio', 'Crosses'), 'Space');
  await tabToAndPress(app.getControl('slider', 'Columns slider'), 'ArrowRight');
  await page.keyboard.press('Control+Enter');
  await expect(app.grid).toHaveAccessibleName('Pattern grid, 59 by 59, in crosses');
  await page.keyboard.press('Control+p');
  const download = page.waitForEvent('download');
  await tabToAndPress(app.getControl('button', 'Export PDF'), 'Enter');
  expect((await download).suggestedFilename()).toBe('Fox at dusk.pdf');
});

test('plus zooms the picture and Control+Z undoes it', async ({ app, page }) => {
  await app.openSample();
  await page.keyboard.press('+');
  await expect(app.getText('1.4×')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(app.getText('1.0×')).toBeVisible();
});

test('arrow keys and Space edit a cell', async ({ app, page }) => {
  await importTemplate(app, 'Strip', ['KKKKKKKK']);
  await app.tapButton('Edit');
  await app.getControl('radio', 'Eraser').waitFor();
  await tabToAndPress(app.grid, 'e');
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'Space', 'Escape'])
    await page.keyboard.press(key);
  expect(await exportRows(app)).toEqual(['KK.KKKKK']);
});

test('Escape closes a sheet without leaving the screen', async ({ app, page }) => {
  await createHalvesTemplate(app);
  await app.tapButton('Share');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.grid).toBeVisible();
});
