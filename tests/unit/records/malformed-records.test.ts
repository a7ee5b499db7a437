import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { paletteRecord } from '../../../src/formats/records/palette-record';
import { MAX_RECORD_BYTES, type RecordFormat } from '../../../src/formats/records/record';
import { sessionRecord } from '../../../src/formats/records/session-record';
import { readSettings } from '../../../src/formats/records/settings-record';
import { templateIndex } from '../../../src/formats/records/template-index';
import { templateRecord } from '../../../src/formats/records/template-record';
import { createMutationArbitrary } from './arbitraries';
import { readFixtureBytes, readFixtureText } from './fixtures';

function overrideFields(fixture: string, fields: object): string {
  return JSON.stringify({ ...JSON.parse(readFixtureText(fixture)), ...fields });
}

describe.each<[string, RecordFormat<unknown>]>([
  ['v1/template.json', templateRecord],
  ['v1/palette.json', paletteRecord],
  ['v1/session.json', sessionRecord],
  ['v1/template-index.json', templateIndex],
])('%s', (fixture, format) => {
  const text = readFixtureText(fixture);

  function expectRejectedOrWritable(input: string): void {
    const reading = format.read(input);
    if (reading.status === 'ok') expect(format.read(format.write(reading.value)).status).toBe('ok');
    else expect(['damaged', 'newer']).toContain(reading.status);
  }

  test('is damaged when truncated at any length', () => {
    for (let length = 0; length < text.length; length++)
      expect(format.read(text.slice(0, length)).status).toBe('damaged');
  });

  test('is damaged when its kind differs', () => {
    expect(format.read(overrideFields(fixture, { record: 'other' })).status).toBe('damaged');
  });

  test('is newer when its version is higher', () => {
    expect(format.read(overrideFields(fixture, { version: 1000 })).status).toBe('newer');
  });

  test('is rejected above the size limit, even though its JSON is valid', () => {
    expect(format.read(text.padEnd(MAX_RECORD_BYTES)).status).toBe('ok');
    expect(format.read(text.padEnd(MAX_RECORD_BYTES + 1)).status).toBe('damaged');
  });

  test('with mutated bytes is rejected or can be saved again', () => {
    fc.assert(
      fc.property(createMutationArbitrary(readFixtureBytes(fixture)), (bytes) =>
        expectRejectedOrWritable(new TextDecoder().decode(bytes)),
      ),
      { numRuns: 1000 },
    );
  });

  test('with any JSON value in any field is rejected or can be saved again', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(JSON.parse(text))), fc.jsonValue(), (key, value) =>
        expectRejectedOrWritable(overrideFields(fixture, { [key]: value })),
      ),
      { numRuns: 500 },
    );
  });
});

const COLOR = { code: 'K', name: '', r: 0, g: 0, b: 0, enabled: true };

test.each<[string, object]>([
  ['no rows', { cells: [], done: [] }],
  ['257 rows', { cells: Array(257).fill('0*8'), done: Array(257).fill('0*8') }],
  ['129 columns', { cells: ['0*129'], done: ['0*129'] }],
  ['a run of a billion cells', { cells: ['0*1000000000'], done: ['0*1000000000'] }],
  ['a zero-length run', { cells: ['1*0 0*8'], done: ['0*8'] }],
  ['rows of different lengths', { cells: ['0*8', '0*9'], done: ['0*8', '0*9'] }],
  ['a colour index out of range', { cells: ['2*8'], done: ['0*8'] }],
  ['fewer tick rows than cell rows', { done: ['0*8'] }],
  ['a negative tick', { cells: ['0*8'], done: ['-1*8'] }],
  ['a tick on an empty cell', { cells: ['-1*8'], done: ['1*8'] }],
  ['513 colours', { colors: Array(513).fill(COLOR) }],
  ['a channel above 255', { colors: [COLOR, { ...COLOR, r: 256 }] }],
])('a template with %s is damaged', (_, fields) => {
  expect(templateRecord.read(overrideFields('v1/template.json', fields)).status).toBe('damaged');
});

test('a template whose picture id is a path is damaged', () => {
  const text = readFixtureText('v1/template.json').replace('picture-1', '../picture-1');
  expect(templateRecord.read(text).status).toBe('damaged');
});

test.each([null, '', '{"columns":', 'null', '[]', '7'])('the settings text %j yields no settings', (text) => {
  expect(readSettings(text)).toEqual({});
});

test('any JSON value in one setting leaves the others intact', () => {
  const settings = Object.entries(readSettings(readFixtureText('v1/settings.json')));
  fc.assert(
    fc.property(fc.constantFrom(...settings), fc.jsonValue(), ([changedKey], value) => {
      const otherSettings = Object.fromEntries(settings.filter(([key]) => key !== changedKey));
      expect(readSettings(overrideFields('v1/settings.json', { [changedKey]: value }))).toMatchObject(
        otherSettings,
      );
    }),
  );
});
