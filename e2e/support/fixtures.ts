import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect };

export const test = base.extend<{ app: AppDriver; requestOrigins: Set<string> }>({
  /** The origins of all network requests since the browser context was created. */
  requestOrigins: [
    async ({ context }, runTest) => {
      const origins = new Set<string>();
      context.on('request', (request) => {
        if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
      });
      await runTest(origins);
    },
    { auto: true },
  ],
  /** A fresh install on the Workspace. The test fails if the page throws an uncaught error. */
  async app({ page, hasTouch }, runTest) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = await AppDriver.attach(page, hasTouch);
    await page.goto('/');
    await app.getControl('button', 'Try a sample').waitFor();
    await runTest(app);
    expect(errors).toEqual([]);
  },
});
