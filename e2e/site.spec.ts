import { appendFileSync, cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../scripts/web/make-offline';
import { serveDirectory } from '../scripts/web/serve-directory';
import { expect, test } from './support/fixtures';
import { exportRows } from './support/grid';
import { createSampleTemplate, restartOffline } from './support/scenarios';

const HEADINGS_BY_ROUTE = {
  '/template': 'Fox at dusk',
  '/edit': 'Edit',
  '/build': 'Fox at dusk',
  '/shopping': 'Shopping list',
  '/saved': 'Saved templates',
  '/settings': 'Settings',
  '/about': 'About',
  '/palettes': 'Palettes',
  '/palette?id=dmc': 'DMC',
  '/stock?id=dmc': 'My stock',
};

function containsText(directory: string, text: string): boolean {
  const scripts = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.js'),
  );
  return scripts.some((path) => readFileSync(join(directory, path)).includes(text));
}

test('stand-ins are in the stand-ins build only', () => {
  expect(containsText('dev/dist', 'photos-denied')).toBe(true);
  expect(containsText('dist', 'photos-denied')).toBe(false);
});

test('the Workspace works before CanvasKit has downloaded', async ({ app, page }) => {
  await page.route('**/canvaskit.wasm', () => undefined);
  await page.reload();
  await app.openSample();
  await expect(app.previewSummary).toContainText('58 × 58');
  await expect(page.locator('canvas')).toHaveCount(0);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Chromium reports the app as installable', async ({ app, context }) => {
    const session = await context.newCDPSession(app.page);
    const { errors, data } = await session.send('Page.getAppManifest');
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(errors).toEqual([]);
    expect(JSON.parse(data ?? '{}').display).toBe('standalone');
    // Playwright's contexts are incognito profiles, in which Chromium installs nothing.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });

  test('every route loads offline', async ({ app, page }) => {
    await createSampleTemplate(app);
    await app.waitForAutosave();
    await restartOffline(app);
    for (const [route, heading] of Object.entries(HEADINGS_BY_ROUTE)) {
      await page.goto(route);
      await expect(app.getControl('heading', heading)).toBeVisible();
    }
  });

  test('an update is activated at the next start and keeps unsaved work', async ({ app, page }, testInfo) => {
    const siteDirectory = testInfo.outputPath('site');
    cpSync('dist', siteDirectory, { recursive: true });
    const server = await serveDirectory(siteDirectory);
    await page.goto(server.url);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await page.reload();
    await createSampleTemplate(app);
    const expectedRows = await exportRows(app);

    appendFileSync(join(siteDirectory, 'index.html'), '<meta name="updated">');
    await writeServiceWorker(siteDirectory);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
      .toBe(true);
    await app.restart();

    await expect(page.locator('meta[name=updated]')).toBeAttached();
    expect(await exportRows(app)).toEqual(expectedRows);
    server.close();
  });
});
