import { preparePublicDirectories, runExpoCli } from './web/expo';
import { writeRoutePages, writeServiceWorker } from './web/make-offline';

const TARGETS: Partial<Record<string, () => Promise<void> | void>> = {
  async web() {
    runExpoCli('export', '--platform', 'web', '--output-dir', 'dist');
    writeRoutePages('dist');
    await writeServiceWorker('dist');
  },
  // Hermes's compiler is not published for Linux on Arm.
  phones: () =>
    runExpoCli(
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      'build/phones',
      ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
    ),
  'stand-ins': () => runExpoCli('export', '--platform', 'web', '--output-dir', 'dist', 'dev'),
};

async function buildTargets(names: string[]): Promise<void> {
  preparePublicDirectories();
  for (const name of names) {
    const target = TARGETS[name];
    if (!target) throw new Error(`Choose from: ${Object.keys(TARGETS).join(', ')}.`);
    await target();
  }
}

void buildTargets(process.argv.length > 2 ? process.argv.slice(2) : ['web']);
