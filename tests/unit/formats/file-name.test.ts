import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameFor } from '../../../src/formats/file-name';
import { HOSTILE_NAME } from './support';

test.each([
  ['Fox', 'Fox.pdf'],
  ['狐狸 лиса 🦊', '狐狸 лиса 🦊.pdf'],
  [HOSTILE_NAME, '=1+1 b Mum & Dad 2.pdf'],
  ['../../.hidden. ', 'hidden.pdf'],
  ['100% #1?', '100 1.pdf'],
  ['nul', '_nul.pdf'],
  ['COM1.old', '_COM1.old.pdf'],
  ['Console', 'Console.pdf'],
  ['a\u202eb\ud83e', 'ab.pdf'],
  [' / ', 'Pattern.pdf'],
])('%j becomes %j', (name, fileName) => {
  expect(fileNameFor(name, 'pdf')).toBe(fileName);
});

test('any name gives one visible file name of at most 255 bytes', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary', minLength: 80 })),
      (name) => {
        const fileName = fileNameFor(name, 'schem');
        expect(fileName).toMatch(/^(?![. ])[^<>:"/\\|?*\0-\x1f]+\.schem$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
  );
});
