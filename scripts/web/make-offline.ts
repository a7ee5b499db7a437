import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { generateSW } from 'workbox-build';

const REGISTRATION_SCRIPT = 'register-worker.js';

/** Writes an `index.html` for each route, so that a reload works on any static host. */
export function writeRoutePages(outputDirectory: string): void {
  copyFileSync(join(__dirname, REGISTRATION_SCRIPT), join(outputDirectory, REGISTRATION_SCRIPT));
  const page = readFileSync(join(outputDirectory, 'index.html'), 'utf8').replace(
    '</head>',
    `<script src="/${REGISTRATION_SCRIPT}" async></script></head>`,
  );
  const screens = readdirSync('src/app')
    .map((file) => parse(file).name)
    .filter((name) => /^[a-z]/.test(name));
  for (const screen of screens) {
    const directory = screen === 'index' ? outputDirectory : join(outputDirectory, screen);
    mkdirSync(directory, { recursive: true });
    writeFileSync(join(directory, 'index.html'), page);
  }
}

export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['*/index.html', 'metadata.json'],
    swDest: join(outputDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    maximumFileSizeToCacheInBytes: 20_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
