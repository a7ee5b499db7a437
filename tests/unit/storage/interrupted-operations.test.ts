import { describe, expect, test } from 'vitest';
import { EMPTY } from '../../../src/pattern/cells';
import { saveChanges } from '../../../src/state/autosave';
import { deleteSavedTemplate, renameSavedTemplate } from '../../../src/state/library/actions';
import type { TemplateSummary } from '../../../src/state/library/slice';
import { changeColors, deletePalette, renamePalette } from '../../../src/state/palettes/actions';
import { addPalette } from '../../../src/state/palettes/exchange';
import { changeSettings } from '../../../src/state/settings/actions';
import { createTemplate } from '../../../src/state/template/creating';
import { saveTemplate } from '../../../src/state/template/saving';
import {
  createEditedTemplate,
  createPaletteDraft,
  createSavedTemplate,
  createUnsavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  getTemplate,
  getUserPalette,
  listLibrary,
  listPaletteStock,
  openPicture,
  readSavedTemplates,
  waitUntilIdle,
  type TestApp,
} from '../../support/test-app';
import { PLATFORMS } from './fake-expo-file-system';
import { createFakePhone } from './fake-phone';
import { FAULT_KINDS, injectFaultAtEachStep } from './fault-injector';

interface LibrarySnapshot {
  templates: { name: string; emptyCellCount: number; hasPicture: boolean }[];
  palettes: [name: string, quantity: number | undefined][];
  unreadableCount: number;
}

interface Operation {
  name: string;
  setUp?(app: TestApp): Promise<unknown>;
  run(app: TestApp, fox: TemplateSummary): unknown;
  expectedChange: Partial<LibrarySnapshot>;
}

const FOX = { name: 'Fox', emptyCellCount: 0, hasPicture: true };

const RENAME_OPEN_TEMPLATE: Operation = {
  name: 'renaming the open template',
  run: (app, fox) => app.dispatch(renameSavedTemplate(fox, 'Vixen')),
  expectedChange: { templates: [{ ...FOX, name: 'Vixen' }] },
};

const DELETE_TEMPLATE: Operation = {
  name: 'deleting a template',
  run: (app, fox) => dispatchAndAnswer(app, deleteSavedTemplate(fox), 'Delete'),
  expectedChange: { templates: [] },
};

const AUTOSAVED_OPERATIONS: Operation[] = [
  {
    name: 'editing a saved template',
    run: (app) => eraseCell(app, 0, 0),
    expectedChange: { templates: [{ ...FOX, emptyCellCount: 1 }] },
  },
  {
    name: 'changing stock',
    run: (app) => app.dispatch(changeColors(getUserPalette(app, 'Mono').id, ['K'], { quantity: 9 })),
    expectedChange: { palettes: [['Mono', 9]] },
  },
  {
    name: 'renaming a palette',
    run: (app) => app.dispatch(renamePalette(getUserPalette(app, 'Mono'), 'Ink')),
    expectedChange: { palettes: [['Ink', 1]] },
  },
];

const OPERATIONS: Operation[] = [
  ...AUTOSAVED_OPERATIONS,
  {
    name: 'saving a new template',
    setUp: createUnsavedTemplate,
    run: (app) => app.dispatch(saveTemplate('Owl')),
    expectedChange: { templates: [FOX, { ...FOX, name: 'Owl' }] },
  },
  RENAME_OPEN_TEMPLATE,
  { ...RENAME_OPEN_TEMPLATE, name: 'renaming a closed template', setUp: createUnsavedTemplate },
  DELETE_TEMPLATE,
  { ...DELETE_TEMPLATE, name: 'deleting a template and its picture', setUp: createUnsavedTemplate },
  {
    name: 'replacing a palette',
    run: (app) => dispatchAndAnswer(app, addPalette(createPaletteDraft('Mono', 2)), 'replace'),
    expectedChange: { palettes: [['Mono', 2]] },
  },
  {
    name: 'deleting a palette',
    run: (app) => dispatchAndAnswer(app, deletePalette(getUserPalette(app, 'Mono')), 'Delete'),
    expectedChange: { palettes: [] },
  },
  { name: 'opening another picture', run: (app) => openPicture(app), expectedChange: {} },
];

async function populateLibrary(app: TestApp): Promise<TemplateSummary> {
  // Classic is the fastest method, and this setup runs once for every injected fault.
  await app.dispatch(changeSettings({ method: 'classic' }));
  await app.dispatch(addPalette(createPaletteDraft('Mono', 1)));
  return createSavedTemplate(app, 'Fox');
}

async function takeSnapshot(app: TestApp): Promise<LibrarySnapshot> {
  const pictureIds = await app.device.files.list('pictures');
  const templates = (await readSavedTemplates(app)).map(({ name, cells, source }) => ({
    name,
    emptyCellCount: cells.flat().filter((cell) => cell === EMPTY).length,
    hasPicture: source !== null && pictureIds.includes(source.pictureId),
  }));
  const { unreadable } = await listLibrary(app);
  const { palettes, library } = app.getState();
  const unreadableCount = unreadable.length + palettes.unreadable.length + library.unreadableSessions.length;
  return { templates, palettes: listPaletteStock(app), unreadableCount };
}

function isErrorShown(app: TestApp): boolean {
  const { notice, saveError } = app.getState().activity;
  return notice?.tone === 'error' || saveError !== null;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(FAULT_KINDS)('with a %s at any step', (faultKind) => {
    test.each(OPERATIONS)('$name completes, or shows an error and changes nothing', (operation) =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const phone = createFakePhone(platform);
        const app = await phone.launchApp(injector.beforeSystemCall);
        const fox = await populateLibrary(app);
        await operation.setUp?.(app);
        const before = await takeSnapshot(app);
        const after = { ...before, ...operation.expectedChange };

        injector.enable();
        await operation.run(app, fox);
        await waitUntilIdle();

        const allowedSnapshots = isErrorShown(app) ? [before, after] : [after];
        expect(allowedSnapshots).toContainEqual(await takeSnapshot(await phone.launchApp()));
      }),
    );

    test('editing an unsaved template keeps at least its earlier edits', () =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const phone = createFakePhone(platform);
        const app = await phone.launchApp(injector.beforeSystemCall);
        const before = await createEditedTemplate(app);
        injector.enable();
        await eraseCell(app, 1, 0);
        expect([before, getTemplate(app)]).toContainEqual(getTemplate(await phone.launchApp()));
      }));

    test('"Save it first" leaves the hand edits open or saved', () =>
      injectFaultAtEachStep(faultKind, async (injector) => {
        const phone = createFakePhone(platform);
        const app = await phone.launchApp(injector.beforeSystemCall);
        const before = await createEditedTemplate(app);
        injector.enable();
        await dispatchAndAnswer(app, createTemplate(), 'save');
        const restarted = await phone.launchApp();
        expect([getTemplate(restarted), ...(await readSavedTemplates(restarted))]).toContainEqual(before);
      }));
  });

  test.each(AUTOSAVED_OPERATIONS)('"Try again" completes $name after a failure at any step', (operation) =>
    injectFaultAtEachStep('failure', async (injector) => {
      const phone = createFakePhone(platform);
      const app = await phone.launchApp(injector.beforeSystemCall);
      const fox = await populateLibrary(app);
      injector.enable();
      await operation.run(app, fox);
      await waitUntilIdle();
      await app.dispatch(saveChanges());
      expect(await takeSnapshot(await phone.launchApp())).toMatchObject(operation.expectedChange);
    }),
  );

  test('a deleted record does not return from a revision that an earlier save failed to remove', async () => {
    let canDeleteRecords = true;
    const phone = createFakePhone(platform);
    const app = await phone.launchApp((description) => {
      if (!canDeleteRecords && /^delete .*\.1\.json$/.test(description)) throw new Error('EIO');
    });
    const fox = await populateLibrary(app);
    canDeleteRecords = false;
    app.dispatch(changeColors(getUserPalette(app, 'Mono').id, ['K'], { quantity: 9 }));
    await eraseCell(app, 0, 0);
    canDeleteRecords = true;

    await dispatchAndAnswer(app, deleteSavedTemplate(fox), 'Delete');
    await dispatchAndAnswer(app, deletePalette(getUserPalette(app, 'Mono')), 'Delete');
    expect(await takeSnapshot(await phone.launchApp())).toMatchObject({ templates: [], palettes: [] });
  });
});
