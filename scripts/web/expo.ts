import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';

/** Runs the Expo CLI with no account, internet or telemetry. */
export function runExpoCli(...args: string[]): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Headless mode hides the QR code for Expo Go, so it is used only without a terminal.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  };
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env,
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Copies `canvaskit.wasm` to `public/` and `dev/public/`, so that it is served from the app's own origin. */
export function preparePublicDirectories(): void {
  execFileSync(process.execPath, [
    require.resolve('@shopify/react-native-skia/scripts/setup-canvaskit.js'),
    'public',
  ]);
  cpSync('public', 'dev/public', { recursive: true });
}
