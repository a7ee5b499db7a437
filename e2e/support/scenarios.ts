import type { Fault } from '../../dev/stand-ins';
import type { AppDriver, TestFile } from './app-driver';
import { createHalvesImage, encodeImage, TWO_COLOR_PALETTE } from './files';
import { createLmiFile } from './grid';

// Each scenario starts on the Workspace.

export async function openPalettes(app: AppDriver): Promise<void> {
  await app.tapButton('Settings');
  await app.tapButton('Palettes');
}

/** Imports `file`, which also selects it, and returns to the Workspace. */
export async function importPalette(app: AppDriver, file: TestFile = TWO_COLOR_PALETTE): Promise<void> {
  await openPalettes(app);
  await app.pickFile('Import', file);
  await app.tapButton('Add palette');
  await app.getText('My palettes').waitFor();
  await app.goBack(2);
}

export async function createSampleTemplate(app: AppDriver, paletteName?: string): Promise<void> {
  await app.openSample();
  if (paletteName) {
    await app.openOptions();
    await app.selectPalette(paletteName);
    await app.closeOptions();
  }
  await app.createTemplate();
}

export async function createHalvesTemplate(app: AppDriver): Promise<void> {
  await app.openPicture(await encodeImage(createHalvesImage()));
  await app.createTemplate();
}

export async function importTemplate(app: AppDriver, name: string, rows: string[]): Promise<void> {
  await app.tapButton('Saved');
  await app.pickFile('Import LMI', createLmiFile(name, rows));
  await app.waitForGrid();
}

/** Requires the stand-ins build. */
export async function enableFault(app: AppDriver, fault: Fault | null): Promise<void> {
  await app.page.evaluate((name) => sessionStorage.setItem('faults', name ?? ''), fault);
}

/** Waits until the service worker has cached the app, then disconnects the network and restarts the app. */
export async function restartOffline(app: AppDriver): Promise<void> {
  await app.page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await app.page.context().setOffline(true);
  await app.page.reload();
}
