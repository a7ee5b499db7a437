import type { Page } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DATABASE_NAME, launchTestBrowser, type TestBrowser } from './chromium-file-store';
import { testFileStoreContract, testFullStorageContract } from './file-store-contract';

let browser: TestBrowser;

beforeAll(async () => {
  browser = await launchTestBrowser();
});
afterAll(() => browser?.close());

testFileStoreContract(async () => {
  const profile = await browser.createProfile();
  return async () => (await profile.openTab()).files;
});

testFullStorageContract(async (capacityBytes) => {
  const profile = await browser.createProfile(capacityBytes);
  return (await profile.openTab()).files;
});

/** Opens the database as a newer app version would. Resolves to the type of the first event. */
function upgradeDatabase(page: Page): Promise<string> {
  return page.evaluate(
    (name) =>
      new Promise<string>((resolve) => {
        const request = indexedDB.open(name, 2);
        request.addEventListener('success', () => request.result.close());
        for (const type of ['success', 'blocked', 'error'])
          request.addEventListener(type, () => resolve(type));
      }),
    DATABASE_NAME,
  );
}

test('an open tab does not block a database upgrade in another tab', async () => {
  const profile = await browser.createProfile();
  await (await profile.openTab()).files.list('templates');
  expect(await upgradeDatabase((await profile.openTab()).page)).toBe('success');
});

test('retries after the database failed to open', async () => {
  const { page, files } = await (await browser.createProfile()).openTab();
  await upgradeDatabase(page);
  await expect(files.list('templates')).rejects.toThrow();
  await page.evaluate((name) => void indexedDB.deleteDatabase(name), DATABASE_NAME);
  expect(await files.add('templates', 'a', 'text')).toBe(true);
});
