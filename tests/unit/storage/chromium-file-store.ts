import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { findChromium } from '../../../scripts/node/find-chromium';
import type { FileStore } from '../../../src/device/device';

/** A global of the test page, defined by `PAGE_SCRIPT`. */
declare const fileStore: FileStore;

export const DATABASE_NAME = 'test';

const PAGE_SCRIPT = `
  import { createBrowserFileStore } from './src/device/web/file-store';
  globalThis.fileStore = createBrowserFileStore('${DATABASE_NAME}');
`;

export interface BrowserProfile {
  /** `files` forwards each call to the browser adapter running in `page`. */
  openTab(): Promise<{ page: Page; files: FileStore }>;
}

export interface TestBrowser {
  /** Creates a profile with empty storage, which is closed when the current test ends. */
  createProfile(quotaBytes?: number): Promise<BrowserProfile>;
  close(): Promise<void>;
}

function createRemoteFileStore(page: Page): FileStore {
  return {
    list: (...args) => page.evaluate((pageArgs) => fileStore.list(...pageArgs), args),
    readText: (...args) => page.evaluate((pageArgs) => fileStore.readText(...pageArgs), args),
    readBytes: (...args) => page.evaluate((pageArgs) => fileStore.readBytes(...pageArgs), args),
    add: (...args) => page.evaluate((pageArgs) => fileStore.add(...(pageArgs as typeof args)), args),
    remove: (...args) => page.evaluate((pageArgs) => fileStore.remove(...pageArgs), args),
  };
}

export async function launchTestBrowser(): Promise<TestBrowser> {
  const { outputFiles } = await build({
    stdin: { contents: PAGE_SCRIPT, resolveDir: process.cwd() },
    bundle: true,
    write: false,
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  // IndexedDB is not available to about:blank, so the page needs an origin.
  const server = createServer((_, response) =>
    response.setHeader('Content-Type', 'text/html').end('<!doctype html>'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    async createProfile(quotaBytes) {
      const context = await browser.newContext();
      onTestFinished(() => context.close());
      return {
        async openTab() {
          const page = await context.newPage();
          await page.goto(origin);
          await page.addScriptTag({ content: outputFiles[0].text });
          if (quotaBytes !== undefined) {
            const session = await context.newCDPSession(page);
            await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: quotaBytes });
          }
          return { page, files: createRemoteFileStore(page) };
        },
      };
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
