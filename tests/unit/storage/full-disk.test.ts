import { beforeEach, describe, expect, test } from 'vitest';
import { writeLmi } from '../../../src/formats/lmi/write-lmi';
import type { Template } from '../../../src/pattern/template';
import { saveChanges } from '../../../src/state/autosave';
import { deleteSavedTemplate } from '../../../src/state/library/actions';
import { exportLmi } from '../../../src/state/output/exports';
import { changeColors } from '../../../src/state/palettes/actions';
import { createTemplate } from '../../../src/state/template/creating';
import { saveTemplate } from '../../../src/state/template/saving';
import { selectPicture } from '../../../src/state/workspace/selectors';
import {
  createEditedTemplate,
  createSavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  getSummary,
  getTemplate,
  listPaletteStock,
  listTemplateNames,
  openPicture,
  readSavedTemplates,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/test-app';
import { createBackup, restoreBackup } from './backups';
import { getUsedBytes } from './fake-expo-file-system';
import { createFakePhone, type FakePhone } from './fake-phone';

const STORAGE_FULL_MESSAGE = 'Storage is full. Free some space and try again.';

let phone: FakePhone;
let app: TestApp;

beforeEach(async () => {
  phone = createFakePhone('Android 8+');
  app = await phone.launchApp();
});

function setFreeBytes(byteCount: number): void {
  phone.disk.capacityBytes = getUsedBytes(phone.disk) + byteCount;
}

describe('Save on a full disk', () => {
  let edited: Template;

  beforeEach(async () => {
    edited = await createEditedTemplate(app);
    setFreeBytes(100);
    await app.dispatch(saveTemplate('Fox'));
  });

  test('shows an error notice', () => {
    expect(app.getState().activity.notice).toEqual({
      tone: 'error',
      title: "Couldn't save this template",
      detail: STORAGE_FULL_MESSAGE,
    });
  });

  test('leaves the template open and unsaved', () => {
    expect(app.getState().template).toMatchObject({ current: edited, file: null });
  });

  test('still allows an export', async () => {
    await app.dispatch(exportLmi());
    expect(new TextDecoder().decode(app.device.sharedFiles[0].bytes)).toBe(writeLmi(edited));
  });

  test('succeeds once space is freed', async () => {
    setFreeBytes(Infinity);
    await app.dispatch(saveTemplate('Fox'));
    expect(await readSavedTemplates(await restartApp(app))).toEqual([{ ...edited, name: 'Fox' }]);
  });
});

describe('editing a saved template on a full disk', () => {
  let saved: Template;

  beforeEach(async () => {
    await createSavedTemplate(app, 'Fox');
    saved = getTemplate(app);
    setFreeBytes(0);
    await eraseCell(app, 0, 0);
  });

  test('shows the save error until a retry succeeds', async () => {
    expect(app.getState().activity.saveError).toBe(STORAGE_FULL_MESSAGE);
    setFreeBytes(Infinity);
    await app.dispatch(saveChanges());
    expect(app.getState().activity.saveError).toBeNull();
  });

  test('keeps the stored revision', async () => {
    expect(await readSavedTemplates(await restartApp(app))).toEqual([saved]);
  });

  test('keeps the edit open when "Save it first" fails', async () => {
    const edited = getTemplate(app);
    await dispatchAndAnswer(app, createTemplate(), 'save');
    expect(getTemplate(app)).toBe(edited);
  });

  test('still allows deleting a template', async () => {
    await dispatchAndAnswer(app, deleteSavedTemplate(await getSummary(app, 'Fox')), 'Delete');
    expect(await listTemplateNames(app)).toEqual([]);
  });

  test('a backup includes the changes that could not be stored', async () => {
    app.dispatch(changeColors('lego', ['1'], { quantity: 7 }));
    const otherDevice = await startApp();
    await restoreBackup(otherDevice, await createBackup(app));
    expect(await readSavedTemplates(otherDevice)).toEqual([getTemplate(app)]);
    expect(listPaletteStock(otherDevice)).toEqual([['LEGO (custom)', 7]]);
  });
});

test('a picture that does not fit is reported, and stored by a retry', async () => {
  setFreeBytes(5000);
  await openPicture(app, 30, 100);
  expect(app.getState().activity.saveError).toBe(STORAGE_FULL_MESSAGE);
  setFreeBytes(Infinity);
  await app.dispatch(saveChanges());
  expect(selectPicture((await restartApp(app)).getState())?.facts.height).toBe(100);
});
