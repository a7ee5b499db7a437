import { beforeEach, expect, test, vi } from 'vitest';
import type { TemplateSummary } from '../../../src/state/library/slice';
import {
  createSavedTemplate,
  listLibrary,
  listTemplateNames,
  restartApp,
  startApp,
  type TestApp,
} from '../../support/test-app';

let app: TestApp;
let fox: TemplateSummary;
let owl: TemplateSummary;

beforeEach(async () => {
  app = await startApp();
  fox = await createSavedTemplate(app, 'Fox');
  owl = await createSavedTemplate(app, 'Owl');
});

test('a lost index is rebuilt from the records', async () => {
  const { items } = await listLibrary(await startApp({ files: app.device.files }));
  expect(new Set(items)).toEqual(new Set([fox, owl]));
});

test('a damaged index is ignored', async () => {
  await app.device.preferences.setItem('template-index', '{"record":"template-index","ver');
  expect(await listTemplateNames(await restartApp(app))).toEqual(['Fox', 'Owl']);
});

test('an index entry without a file is not listed', async () => {
  await app.device.files.remove('templates', fox.file);
  expect(await listTemplateNames(await restartApp(app))).toEqual(['Owl']);
});

test('templates are listed when the key-value store is unavailable', async () => {
  const rejectCall = (): Promise<never> => Promise.reject(new Error('SQLITE_FULL'));
  const restarted = await startApp({
    files: app.device.files,
    preferences: { getItem: rejectCall, setItem: rejectCall },
  });
  expect(await listTemplateNames(restarted)).toEqual(['Fox', 'Owl']);
});

test('start-up and listing read only the open template when the index is current', async () => {
  const readText = vi.spyOn(app.device.files, 'readText');
  await listLibrary(await restartApp(app));
  expect(readText.mock.calls.filter(([directory]) => directory === 'templates')).toEqual([
    ['templates', owl.file],
  ]);
});
