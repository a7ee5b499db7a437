import { beforeEach, describe, expect, test, vi } from 'vitest';
import { deleteSavedTemplate } from '../../../src/state/library/actions';
import { changeColors } from '../../../src/state/palettes/actions';
import { addPalette } from '../../../src/state/palettes/exchange';
import { changeSettings } from '../../../src/state/settings/actions';
import { createTemplate } from '../../../src/state/template/creating';
import { saveTemplate } from '../../../src/state/template/saving';
import {
  createEditedTemplate,
  createPaletteDraft,
  createSavedTemplate,
  dispatchAndAnswer,
  eraseCell,
  getSummary,
  getTemplate,
  getUserPalette,
  listPaletteStock,
  listTemplateNames,
  openPicture,
  readSavedTemplates,
  restartApp,
  startApp,
  waitUntilIdle,
  type TestApp,
} from '../../support/test-app';

let firstTab: TestApp;
let secondTab: TestApp;

beforeEach(async () => {
  firstTab = await startApp();
});

async function openSecondTab(): Promise<void> {
  secondTab = await restartApp(firstTab);
}

describe('with one saved template open in both tabs', () => {
  beforeEach(async () => {
    await createSavedTemplate(firstTab, 'Fox');
    await openSecondTab();
    await eraseCell(firstTab, 0, 0);
  });

  test('the later save becomes a copy', async () => {
    await eraseCell(secondTab, 1, 0);
    expect(secondTab.getState().activity.notice?.title).toBe('Saved as “Fox (copy)”');
    expect(await readSavedTemplates(firstTab)).toEqual([getTemplate(firstTab), getTemplate(secondTab)]);
  });

  test('further edits create no more copies', async () => {
    await eraseCell(secondTab, 1, 0);
    await eraseCell(firstTab, 2, 0);
    await eraseCell(secondTab, 3, 0);
    expect(await listTemplateNames(firstTab)).toEqual(['Fox', 'Fox (copy)']);
  });

  test('an edit is kept after the other tab has deleted the template', async () => {
    await dispatchAndAnswer(firstTab, deleteSavedTemplate(await getSummary(firstTab, 'Fox')), 'Delete');
    await eraseCell(secondTab, 1, 0);
    expect(await readSavedTemplates(firstTab)).toEqual([getTemplate(secondTab)]);
  });
});

describe('with one palette changed in both tabs', () => {
  function setQuantity(tab: TestApp, quantity: number): void {
    tab.dispatch(changeColors(getUserPalette(tab, 'Mono').id, ['K'], { quantity }));
  }

  beforeEach(async () => {
    await firstTab.dispatch(addPalette(createPaletteDraft('Mono')));
    await openSecondTab();
    setQuantity(firstTab, 1);
    await waitUntilIdle();
  });

  test('both versions are kept', async () => {
    setQuantity(secondTab, 2);
    expect(listPaletteStock(await restartApp(secondTab))).toEqual([
      ['Mono', 1],
      ['Mono (2)', 2],
    ]);
  });

  test('a change made while the copy is written goes to the copy', async () => {
    const { add } = secondTab.device.files;
    vi.spyOn(secondTab.device.files, 'add').mockImplementation((directory, name, contents, replaces) => {
      if (directory === 'palettes' && !replaces) setQuantity(secondTab, 3);
      return add(directory, name, contents, replaces);
    });
    setQuantity(secondTab, 2);
    expect(listPaletteStock(await restartApp(secondTab))).toContainEqual(['Mono (2)', 3]);
  });
});

test('each tab lists the templates saved in the other', async () => {
  await openSecondTab();
  await createSavedTemplate(firstTab, 'Fox');
  await createSavedTemplate(secondTab, 'Owl');
  expect(await listTemplateNames(firstTab)).toEqual(['Fox', 'Owl']);
});

test('of two unsaved templates, one reopens and the other is added to the library', async () => {
  await createEditedTemplate(firstTab);
  await openSecondTab();
  await eraseCell(firstTab, 1, 0);
  await eraseCell(secondTab, 2, 0);
  const restarted = await restartApp(firstTab);
  const [recovered] = await readSavedTemplates(restarted);
  expect(recovered.name).toBe('Sunset (recovered)');
  expect(new Set([recovered.cells, getTemplate(restarted).cells])).toEqual(
    new Set([getTemplate(firstTab).cells, getTemplate(secondTab).cells]),
  );
});

test('a template keeps its picture after the other tab has replaced that picture', async () => {
  await openPicture(firstTab);
  await openSecondTab();
  await openPicture(secondTab);
  await firstTab.dispatch(createTemplate());
  await firstTab.dispatch(saveTemplate('Fox'));
  const { pictureId } = await getSummary(firstTab, 'Fox');
  expect(await firstTab.device.files.list('pictures')).toContain(pictureId);
});

test('different settings changed in each tab are both kept', async () => {
  await openSecondTab();
  await firstTab.dispatch(changeSettings({ columns: 29 }));
  await secondTab.dispatch(changeSettings({ undoDepth: 7 }));
  expect((await restartApp(firstTab)).getState().settings).toMatchObject({ columns: 29, undoDepth: 7 });
});
