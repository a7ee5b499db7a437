import { beforeEach, describe, expect, test } from 'vitest';
import type { StorageDirectory } from '../../../src/device/device';
import {
  deleteSavedTemplate,
  deleteUnreadableRecord,
  loadThumbnail,
  openSavedTemplate,
  renameSavedTemplate,
} from '../../../src/state/library/actions';
import type { TemplateSummary } from '../../../src/state/library/slice';
import { addPalette } from '../../../src/state/palettes/exchange';
import {
  createPaletteDraft,
  createSavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  listLibrary,
  listPaletteStock,
  listTemplateNames,
  openPicture,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/test-app';
import { createBackup, restoreBackup } from './backups';

let app: TestApp;
let fox: TemplateSummary;

beforeEach(async () => {
  app = await startApp();
  fox = await createSavedTemplate(app, 'Fox');
  await createSavedTemplate(app, 'Owl');
});

describe.each([
  { reason: 'damaged', transformText: (text: string) => text.slice(0, -1) },
  { reason: 'newer', transformText: (text: string) => text.replace('"version":1', '"version":1000') },
])('a $reason record', ({ reason, transformText }) => {
  /** Writes an unreadable version of `file` as `targetFile`, and returns its text. */
  async function writeUnreadableFile(
    directory: StorageDirectory,
    file: string,
    targetFile = file,
  ): Promise<string> {
    const { files } = app.device;
    const text = transformText(await files.readText(directory, file));
    await files.remove(directory, targetFile);
    await files.add(directory, targetFile, text);
    return text;
  }

  describe('of a template', () => {
    let unreadableText: string;

    beforeEach(async () => {
      unreadableText = await writeUnreadableFile('templates', fox.file);
      app = await startApp({ files: app.device.files });
    });

    test('is listed as unreadable next to the other templates', async () => {
      expect(await listLibrary(app)).toMatchObject({
        items: [{ name: 'Owl' }],
        unreadable: [{ file: fox.file, reason }],
      });
    });

    test('gives its reason when opened', async () => {
      await app.dispatch(openSavedTemplate(fox.file));
      expect(app.getState().activity.notice?.detail).toContain(reason);
    });

    test('is not overwritten by a rename', async () => {
      await app.dispatch(renameSavedTemplate(fox, 'Vixen'));
      expect(await app.device.files.readText('templates', fox.file)).toBe(unreadableText);
    });

    test('keeps its picture', async () => {
      await openPicture(app);
      expect(await app.device.files.list('pictures')).toContain(fox.pictureId);
    });

    test('passes unchanged through a backup', async () => {
      const otherDevice = await startApp();
      await restoreBackup(otherDevice, await createBackup(app));
      expect(await otherDevice.device.files.readText('templates', fox.file)).toBe(unreadableText);
    });

    test('can be deleted by the user', async () => {
      const [record] = (await listLibrary(app)).unreadable;
      await dispatchAndAnswer(app, deleteUnreadableRecord(record), 'Delete');
      expect(await listLibrary(app)).toMatchObject({ items: [{ name: 'Owl' }], unreadable: [] });
    });
  });

  describe('that follows a readable revision', () => {
    let laterFile: string;
    let unreadableText: string;

    beforeEach(async () => {
      laterFile = fox.file.replace('.1.json', '.2.json');
      unreadableText = await writeUnreadableFile('templates', fox.file, laterFile);
    });

    test('does not prevent opening that revision', async () => {
      expect(await app.dispatch(openSavedTemplate(fox.file))).toBe(true);
    });

    test('is not overwritten by an edit, which is saved as a copy', async () => {
      await app.dispatch(openSavedTemplate(fox.file));
      await eraseCell(app, 0, 0);
      expect(await app.device.files.readText('templates', laterFile)).toBe(unreadableText);
      expect(await listTemplateNames(app)).toEqual(['Fox', 'Fox (copy)', 'Owl']);
    });

    test('is kept when that revision is deleted', async () => {
      await dispatchAndAnswer(app, deleteSavedTemplate(fox), 'Delete');
      expect(await listLibrary(app)).toMatchObject({
        items: [{ name: 'Owl' }],
        unreadable: [{ file: laterFile }],
      });
    });
  });

  test('that the index lists as readable is detected when its thumbnail loads', async () => {
    await writeUnreadableFile('templates', fox.file);
    await app.dispatch(loadThumbnail(fox.file));
    expect(app.getState().library.templates?.unreadable).toMatchObject([{ file: fox.file, reason }]);
  });

  test('of a palette is listed as unreadable next to the other palettes', async () => {
    await app.dispatch(addPalette(createPaletteDraft('First', 1)));
    const [file] = await app.device.files.list('palettes');
    await app.dispatch(addPalette(createPaletteDraft('Second', 2)));
    await writeUnreadableFile('palettes', file);
    const restarted = await restartApp(app);
    expect(restarted.getState().palettes.unreadable).toMatchObject([{ file, reason }]);
    expect(listPaletteStock(restarted)).toEqual([['Second', 2]]);
  });

  test('of a session is listed as unreadable and kept during new work', async () => {
    const [file] = await app.device.files.list('sessions');
    const unreadableText = await writeUnreadableFile('sessions', file);
    const restarted = await restartApp(app);
    await openPicture(restarted);
    expect(restarted.getState().library.unreadableSessions).toMatchObject([{ file, reason }]);
    expect(await app.device.files.readText('sessions', file)).toBe(unreadableText);
  });
});
