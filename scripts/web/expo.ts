import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';

const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function runNode(script: string, args: string[], env: Record<string, string>): void {
  const { status } = spawnSync(process.execPath, [require.resolve(script), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Expo's command line with no account, internet or telemetry. */
export function runExpoCli(...args: string[]): void {
  runNode('expo/bin/cli', args, OFFLINE_ENV);
}

/** Copies `canvaskit.wasm` to `public/` and `dev/public/`, so that it is served from the app's own origin. */
export function preparePublicDirectories(): void {
  runNode('@shopify/react-native-skia/scripts/setup-canvaskit.js', ['public'], {});
  cpSync('public', 'dev/public', { recursive: true });
}
