import { backUpLibrary, restoreLibrary } from '../../../src/state/library/backup';
import type { TestApp } from '../../support/test-app';
import { createIncomingFile } from '../../support/test-device';

export async function createBackup(app: TestApp): Promise<Uint8Array> {
  await app.dispatch(backUpLibrary());
  const file = app.device.sharedFiles.pop();
  if (!file) throw new Error(`backUpLibrary shared no file: ${app.getState().activity.notice?.detail}`);
  return file.bytes;
}

export async function restoreBackup(app: TestApp, backup: Uint8Array): Promise<void> {
  app.device.setPickedDocument(createIncomingFile('library.beadbackup', backup));
  await app.dispatch(restoreLibrary());
}
