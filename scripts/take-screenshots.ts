// Renders the README's image from the built site and the bundled sample picture.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { AppDriver } from '../e2e/support/app-driver';
import { getLaunchOptions, PHONE_CONTEXT } from '../e2e/support/environment';
import { serveDirectory } from './web/serve-directory';

/** Long enough for previews to render and toasts to close. */
const SETTLE_MS = 4000;

async function captureScreens(app: AppDriver): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  const captureScreen = async (): Promise<void> => {
    await app.page.waitForTimeout(SETTLE_MS);
    screenshots.push(await app.page.screenshot());
  };
  await app.openSample();
  await app.openOptions('Colours');
  await captureScreen();

  await app.closeOptions();
  await app.createTemplate();
  await captureScreen();

  await app.tapButton('Print');
  await app.tapControl('radio', 'Boards, actual size');
  await app.tapButton('Next page');
  await captureScreen();

  await app.tapButton('Close');
  await app.tapButton('Build');
  await app.tapButton('Next board');
  await app.tapButton('Next board');
  await app.tapControl('radio', 'By row');
  await app.tapButton('Row done');
  await captureScreen();
  return screenshots;
}

async function takeScreenshots(): Promise<void> {
  const server = await serveDirectory('dist');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ ...PHONE_CONTEXT, deviceScaleFactor: 2 });
  await page.goto(server.url);
  const screenshots = await captureScreens(await AppDriver.attach(page));
  await browser.close();
  server.close();
  await sharp(screenshots, { join: { across: screenshots.length, shim: 24, background: '#7C8893' } })
    .webp({ quality: 80 })
    .toFile('docs/screenshots.webp');
}

void takeScreenshots();
