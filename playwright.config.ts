import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT, getLaunchOptions, RELEASE_URL, STAND_INS_URL } from './e2e/support/environment';

function serveDirectory(directory: string, url: string): { command: string; url: string } {
  const { hostname, port } = new URL(url);
  return { command: `sirv ${directory} --single --dev --quiet --host ${hostname} --port ${port}`, url };
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  reporter: 'list',
  // Generous, because WebGL is rendered in software on machines without a GPU.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: RELEASE_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: [serveDirectory('dist', RELEASE_URL), serveDirectory('dev/dist', STAND_INS_URL)],
});
