import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Workspace } from './workspace';

test('prints what the app would import', () => {
  const { status, stdout } = new Workspace({ 'mine.csv': 'K;Black;000000\nW;White;ffffff' }).run(
    'palette mine.csv',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    format: 'palette/1',
    name: 'mine',
    colors: [
      { code: 'K', name: 'Black', rgb: '#000000' },
      { code: 'W', name: 'White', rgb: '#FFFFFF' },
    ],
  });
});

test.each([
  ['bad.csv', 'Line 2: hex is "#GG0000". Use six hex digits, such as #E9C704.'],
  ['missing.csv', "Couldn't read this file: no such file or directory."],
  ['huge.csv', 'This file is too large: the limit is 1 MB.'],
])('fails on %s with only the message', (file, message) => {
  const workspace = new Workspace({ 'bad.csv': 'K,Black,#000000\nR,Red,#GG0000', 'huge.csv': '' });
  truncateSync(join(workspace.path, 'huge.csv'), 5_000_000);
  expect(workspace.run(`palette ${file}`)).toMatchObject({ status: 1, stdout: '', stderr: `${message}\n` });
});
