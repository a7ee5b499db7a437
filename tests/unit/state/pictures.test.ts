import { expect, test } from 'vitest';
import { choosePicture } from '../../../src/state/workspace/picture-actions';
import { changeOptions } from '../../../src/state/workspace/recipe-actions';
import { selectOptions, selectPicture } from '../../../src/state/workspace/selectors';
import { dispatchAndAnswer, openPicture, startApp } from '../../support/test-app';

test('cancelling the picker shows nothing', async () => {
  const app = await startApp();
  await app.dispatch(choosePicture());
  expect(app.getState().activity).toMatchObject({ notice: null, question: null, busy: null });
});

test('a denied permission offers to open the system settings', async () => {
  const app = await startApp();
  app.device.setPickedPicture('denied');
  await dispatchAndAnswer(app, choosePicture(), 'settings');
  expect(app.device.systemSettingsOpenCount).toBe(1);
});

test('a failed load keeps the current picture and shows the reason', async () => {
  const app = await startApp();
  await openPicture(app);
  app.device.setPickedPicture({
    name: 'Broken.png',
    decode: () => Promise.reject(new Error('It is damaged.')),
  });
  await app.dispatch(choosePicture());
  expect(selectPicture(app.getState())?.name).toBe('Sunset');
  expect(app.getState().activity.notice).toEqual({
    tone: 'error',
    title: "Couldn't open this image",
    detail: 'It is damaged.',
  });
});

test('options set before a picture is loaded apply to it', async () => {
  const app = await startApp();
  app.dispatch(changeOptions({ columns: 40 }));
  await openPicture(app, 12, 9);
  expect(selectOptions(app.getState())).toMatchObject({ columns: 40, rows: 30 });
});
