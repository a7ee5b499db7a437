import { beforeEach, describe, expect, test } from 'vitest';
import { openSavedTemplate } from '../../../src/state/library/actions';
import { changeColors } from '../../../src/state/palettes/actions';
import { addPalette } from '../../../src/state/palettes/exchange';
import { findEditablePalette } from '../../../src/state/palettes/selectors';
import { adjustTemplate } from '../../../src/state/template/creating';
import { setTicks } from '../../../src/state/template/editing';
import { selectStock } from '../../../src/state/template/selectors';
import { selectPicture } from '../../../src/state/workspace/selectors';
import {
  createPaletteDraft,
  createSavedTemplate,
  eraseCell,
  getSummary,
  getTemplate,
  listPaletteStock,
  listTemplateNames,
  readSavedTemplates,
  startApp,
  type TestApp,
} from '../../support/test-app';
import { createBackup, restoreBackup } from './backups';
import { createFakePhone } from './fake-phone';
import { FAULT_KINDS, injectFaultAtEachStep } from './fault-injector';

let source: TestApp;
let target: TestApp;
let backup: Uint8Array;

beforeEach(async () => {
  source = await startApp();
  source.dispatch(changeColors('hama-midi', ['01'], { quantity: 500 }));
  await createSavedTemplate(source, 'Fox');
  source.dispatch(setTicks([{ x: 5, y: 5 }], true));
  backup = await createBackup(source);
  target = await createFakePhone('iOS').launchApp();
});

async function openTemplate(app: TestApp, name: string): Promise<void> {
  await app.dispatch(openSavedTemplate((await getSummary(app, name)).file));
}

describe('restoring to an empty library', () => {
  beforeEach(() => restoreBackup(target, backup));

  test('reports what was added', () => {
    expect(target.getState().activity.notice?.title).toBe('Added 1 template and 1 palette');
  });

  test('restores the template with its build progress', async () => {
    expect(await readSavedTemplates(target)).toEqual([getTemplate(source)]);
    expect((await getSummary(target, 'Fox')).percentDone).toBe(1);
  });

  test('restores the stock of a built-in palette', () => {
    expect(findEditablePalette(target.getState(), 'hama-midi')?.colors[0].quantity).toBe(500);
  });

  test('restores the picture, so that Adjust works', async () => {
    await openTemplate(target, 'Fox');
    await target.dispatch(adjustTemplate());
    expect(selectPicture(target.getState())?.facts).toMatchObject({ width: 12, height: 9 });
  });

  test('adds nothing the second time', async () => {
    await restoreBackup(target, backup);
    expect(target.getState().activity.notice?.title).toBe('Everything in this backup is here already');
    expect(await listTemplateNames(target)).toEqual(['Fox']);
  });
});

describe('restoring a template that has been edited since', () => {
  beforeEach(async () => {
    await restoreBackup(target, backup);
    await openTemplate(target, 'Fox');
    await eraseCell(target, 0, 0);
    await restoreBackup(target, backup);
  });

  test('keeps both versions', async () => {
    expect(await readSavedTemplates(target)).toEqual([
      getTemplate(target),
      { ...getTemplate(source), name: 'Fox (restored)' },
    ]);
  });

  test('adds nothing the second time', async () => {
    await restoreBackup(target, backup);
    expect(await listTemplateNames(target)).toEqual(['Fox', 'Fox (restored)']);
  });

  test('adds it again once the restored copy has been edited too', async () => {
    await openTemplate(target, 'Fox (restored)');
    await eraseCell(target, 1, 0);
    await restoreBackup(target, backup);
    expect(await readSavedTemplates(target)).toContainEqual({
      ...getTemplate(source),
      name: 'Fox (restored)',
    });
  });

  test('a backup taken back to the first device adds only the edited version', async () => {
    await restoreBackup(source, await createBackup(target));
    const grids = (await readSavedTemplates(source)).map(({ cells }) => cells);
    expect(grids).toEqual([getTemplate(source).cells, getTemplate(target).cells]);
  });
});

describe('restoring to a device with its own copy of the built-in palette', () => {
  beforeEach(async () => {
    target.dispatch(changeColors('hama-midi', ['01'], { quantity: 9 }));
    await restoreBackup(target, backup);
  });

  test("keeps the device's stock for the built-in palette", () => {
    expect(findEditablePalette(target.getState(), 'hama-midi')?.colors[0].quantity).toBe(9);
  });

  test('adds the palette once, under an unused name', async () => {
    await restoreBackup(target, backup);
    expect(listPaletteStock(target)).toEqual([
      ['Hama Midi (custom)', 9],
      ['Hama Midi (custom) (2)', 500],
    ]);
  });

  test('keeps the restored template linked to its stock', async () => {
    await openTemplate(target, 'Fox');
    expect(selectStock(target.getState())?.colors[0].quantity).toBe(500);
  });
});

test('restored palettes get names that differ from each other', async () => {
  await source.dispatch(addPalette(createPaletteDraft('Mono', 1)));
  await source.dispatch(addPalette(createPaletteDraft('Mono (2)', 2)));
  await target.dispatch(addPalette(createPaletteDraft('Mono', 3)));
  await restoreBackup(target, await createBackup(source));
  expect(new Set(listPaletteStock(target).map(([name]) => name)).size).toBe(4);
});

test('a good copy is restored next to a stored file that is not valid UTF-8', async () => {
  const { file } = await getSummary(source, 'Fox');
  await target.device.files.add('templates', file, Uint8Array.of(0xff, 0xc0));
  await restoreBackup(target, backup);
  expect(await listTemplateNames(target)).toEqual(['Fox (restored)']);
});

test('a backup omits an old revision left by an interrupted save', async () => {
  const { file } = await getSummary(source, 'Fox');
  const oldRevision = await source.device.files.readText('templates', file);
  await eraseCell(source, 0, 0);
  await source.device.files.add('templates', file, oldRevision);
  await restoreBackup(target, await createBackup(source));
  expect(target.getState().activity.notice?.title).toBe('Added 1 template and 1 palette');
});

test('a truncated backup restores nothing', async () => {
  await restoreBackup(target, backup.subarray(0, -200));
  expect(target.getState().activity.notice?.detail).toContain('cut short');
  expect([await listTemplateNames(target), listPaletteStock(target)]).toEqual([[], []]);
});

test('an entry with a wrong checksum is reported, and the others are restored', async () => {
  const corrupted = Buffer.from(backup);
  corrupted.write('"quantity":900', corrupted.indexOf('"quantity":500'));
  await restoreBackup(target, corrupted);
  expect(target.getState().activity.notice?.title).toBe("Couldn't restore 1 damaged item");
  expect([await listTemplateNames(target), listPaletteStock(target)]).toEqual([['Fox'], []]);
});

test.each(FAULT_KINDS)('restoring again completes a restore after a %s at any step', (faultKind) =>
  injectFaultAtEachStep(faultKind, async (injector) => {
    const phone = createFakePhone('Android 7');
    const interrupted = await phone.launchApp(injector.beforeSystemCall);
    injector.enable();
    await restoreBackup(interrupted, backup);

    const restarted = await phone.launchApp();
    await restoreBackup(restarted, backup);
    expect(await readSavedTemplates(restarted)).toEqual([getTemplate(source)]);
    expect(listPaletteStock(restarted)).toEqual([['Hama Midi (custom)', 500]]);
    const [pictureId] = await source.device.files.list('pictures');
    expect(await restarted.device.files.readBytes('pictures', pictureId)).toEqual(
      await source.device.files.readBytes('pictures', pictureId),
    );
  }),
);
