import type { Device } from '../../src/device/device';
import { templateRecord } from '../../src/formats/records/template-record';
import { EMPTY } from '../../src/pattern/cells';
import type { Palette, PaletteColor } from '../../src/pattern/palette';
import type { Template } from '../../src/pattern/template';
import { answerQuestion } from '../../src/state/activity/questions';
import { refreshLibrary } from '../../src/state/library/actions';
import type { TemplateSummary } from '../../src/state/library/slice';
import { selectUserPalettes } from '../../src/state/palettes/selectors';
import type { Thunk } from '../../src/state/root';
import { initializeApp } from '../../src/state/startup';
import type { RecordListing } from '../../src/state/storage/record-repository';
import { makeStore, type AppStore } from '../../src/state/store';
import { createTemplate } from '../../src/state/template/creating';
import { editTemplate } from '../../src/state/template/editing';
import { saveTemplate } from '../../src/state/template/saving';
import { requireTemplate } from '../../src/state/template/selectors';
import { choosePicture, reopenLastPicture } from '../../src/state/workspace/picture-actions';
import { createTestDevice, type TestDevice } from './test-device';
import { createGradientBitmap, createPictureSource } from './test-pictures';

export interface TestApp extends Pick<AppStore, 'dispatch' | 'getState'> {
  device: TestDevice;
}

/** The test device uses only microtasks, so all pending work finishes before the next macrotask. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Initialises a store without showing the Workspace. */
export async function startApp(overrides: Partial<Device> = {}): Promise<TestApp> {
  const device = createTestDevice(overrides);
  const { dispatch, getState } = makeStore(device);
  await dispatch(initializeApp());
  await waitUntilIdle();
  return { device, dispatch, getState };
}

/** Starts a second instance on the storage of `app` and shows its Workspace. */
export async function restartApp({ device: { files, preferences } }: TestApp): Promise<TestApp> {
  await waitUntilIdle();
  const app = await startApp({ files, preferences });
  await app.dispatch(reopenLastPicture());
  await waitUntilIdle();
  return app;
}

/** Dispatches `thunk` and answers its question with `choice`. Throws if it asks none. */
export async function dispatchAndAnswer<Result>(
  app: TestApp,
  thunk: Thunk<Result>,
  choice: string | null,
): Promise<Awaited<Result>> {
  const result = app.dispatch(thunk);
  await waitUntilIdle();
  const { question } = app.getState().activity;
  if (!question) throw new Error('Expected a question, but none is shown.');
  if (choice !== null && !question.choices.some(({ id }) => id === choice))
    throw new Error(`Question "${question.title}" has no choice "${choice}".`);
  app.dispatch(answerQuestion(choice));
  await waitUntilIdle();
  return await result;
}

/** Opens a gradient picture. Up to a `width` of 31, the pattern has one cell per pixel. */
export async function openPicture(app: TestApp, width = 12, height = 9): Promise<void> {
  app.device.setPickedPicture(createPictureSource('Sunset.jpg', createGradientBitmap(width, height)));
  await app.dispatch(choosePicture());
  await waitUntilIdle();
}

export function getTemplate(app: TestApp): Template {
  return requireTemplate(app.getState());
}

export async function createUnsavedTemplate(app: TestApp): Promise<Template> {
  await openPicture(app);
  await app.dispatch(createTemplate());
  await waitUntilIdle();
  return getTemplate(app);
}

/** Leaves the template open. */
export async function createSavedTemplate(app: TestApp, name: string): Promise<TemplateSummary> {
  await createUnsavedTemplate(app);
  await app.dispatch(saveTemplate(name));
  return getSummary(app, name);
}

export function eraseCell(app: TestApp, x: number, y: number): Promise<void> {
  app.dispatch(editTemplate({ kind: 'paint', points: [{ x, y }], color: EMPTY }));
  return waitUntilIdle();
}

/** Creates an unsaved template with one hand edit. */
export async function createEditedTemplate(app: TestApp): Promise<Template> {
  await createUnsavedTemplate(app);
  await eraseCell(app, 0, 0);
  return getTemplate(app);
}

export async function listLibrary(app: TestApp): Promise<RecordListing<TemplateSummary>> {
  await app.dispatch(refreshLibrary());
  await waitUntilIdle();
  const listing = app.getState().library.templates;
  if (!listing) throw new Error('refreshLibrary produced no listing.');
  return listing;
}

export async function listTemplateNames(app: TestApp): Promise<string[]> {
  return (await listLibrary(app)).items.map(({ name }) => name).sort();
}

export async function getSummary(app: TestApp, name: string): Promise<TemplateSummary> {
  const summary = (await listLibrary(app)).items.find((item) => item.name === name);
  if (!summary) throw new Error(`No saved template is named "${name}".`);
  return summary;
}

/** Reads the listed templates from storage, sorted by name. */
export async function readSavedTemplates(app: TestApp): Promise<Template[]> {
  const templates: Template[] = [];
  for (const { file } of (await listLibrary(app)).items) {
    const reading = templateRecord.read(await app.device.files.readText('templates', file));
    if (reading.status !== 'ok') throw new Error(`Listed file ${file} has status "${reading.status}".`);
    templates.push(reading.value);
  }
  return templates.sort((first, second) => first.name.localeCompare(second.name));
}

/** A black and white palette for `addPalette`. `quantity` is the stock of each colour. */
export function createPaletteDraft(
  name: string,
  quantity?: number,
): Pick<Palette, 'name' | 'craft' | 'colors'> {
  const colors: PaletteColor[] = [
    { code: 'K', name: 'Black', r: 0, g: 0, b: 0, enabled: true, quantity },
    { code: 'W', name: 'White', r: 255, g: 255, b: 255, enabled: true, quantity },
  ];
  return { name, craft: 'midi-beads', colors };
}

export function getUserPalette(app: TestApp, name: string): Palette {
  const palette = selectUserPalettes(app.getState()).find((candidate) => candidate.name === name);
  if (!palette) throw new Error(`No user palette is named "${name}".`);
  return palette;
}

/** Returns each user palette's name and first colour's quantity, sorted by name. */
export function listPaletteStock(app: TestApp): [name: string, quantity: number | undefined][] {
  const palettes = [...selectUserPalettes(app.getState())];
  palettes.sort((first, second) => first.name.localeCompare(second.name));
  return palettes.map(({ name, colors }) => [name, colors[0].quantity]);
}
