import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/node/find-chromium';

const FIRST_PORT = Number(process.env.E2E_PORT ?? 8391);

/** Serves `dist`, the release build. */
export const RELEASE_URL = `http://127.0.0.1:${FIRST_PORT}`;

/** Serves `dev/dist`, the build with injectable faults. */
export const STAND_INS_URL = `http://127.0.0.1:${FIRST_PORT + 1}`;

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export const DESKTOP_CONTEXT = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
