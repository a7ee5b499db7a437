import { beforeAll, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { phoneDocuments } from '../../../src/device/phone/documents';
import { createTestDevice } from '../../support/test-device';
import { pressButtons } from '../support/interactions';
import { renderApp } from '../support/render-app';

beforeAll(() => {
  new File(Paths.document, 'New range.csv').write('code,name,hex\nA,Ink,#101010\nB,Snow,#FAFAFA\n');
  new File(Paths.document, '.DS_Store').write('');
  new Directory(Paths.document, 'Inbox').create();
});

it('lists neither hidden files nor directories', async () => {
  const files = await phoneDocuments.listShared?.();
  expect(files?.map(({ name }) => name)).toEqual(['New range.csv']);
});

it('imports a palette that a computer copied to the documents directory', async () => {
  await renderApp({ initialUrl: '/palettes', device: createTestDevice({ documents: phoneDocuments }) });
  await pressButtons('Import', 'New range.csv', 'Add palette');
  expect(screen.getByRole('button', { name: 'New range' })).toBeVisible();
});
