import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paletteRecord } from '../../../src/formats/records/palette-record';
import type { RecordFormat } from '../../../src/formats/records/record';
import { sessionRecord } from '../../../src/formats/records/session-record';
import { readSettings, writeSettings } from '../../../src/formats/records/settings-record';
import { summarize, templateIndex } from '../../../src/formats/records/template-index';
import { templateRecord } from '../../../src/formats/records/template-record';
import { BUILT_IN_PALETTES } from '../../../src/pattern/built-in/palettes';
import { applyEdit } from '../../../src/pattern/edits/edit';
import { freshSettings } from '../../../src/pattern/settings';
import { newTemplate } from '../../../src/pattern/template';
import { createEditArbitrary } from '../../support/edit-arbitraries';
import { cellsBy, patternOf } from '../../support/patterns';
import { paletteArbitrary, sessionArbitrary, templateArbitrary } from './arbitraries';

/** The text passes through UTF-8, as it does in a phone's files. */
function expectRoundTrip<Value>(format: RecordFormat<Value>, value: Value): void {
  const storedText = Buffer.from(format.write(value), 'utf8').toString('utf8');
  expect(format.read(storedText)).toEqual({ status: 'ok', value });
}

test('any template round-trips', () => {
  fc.assert(fc.property(templateArbitrary, (template) => expectRoundTrip(templateRecord, template)));
});

test('any template round-trips after any edit', () => {
  fc.assert(
    fc.property(templateArbitrary, createEditArbitrary(3), (template, edit) =>
      expectRoundTrip(templateRecord, { ...template, ...applyEdit(template, template.colors, edit) }),
    ),
  );
});

test('a 128 × 256 template with 512 colours and no runs round-trips', () => {
  const colors = Array.from({ length: 512 }, (_, index) => ({
    code: String(index),
    name: '🦊'.repeat(40),
    r: 0,
    g: 0,
    b: 0,
    enabled: true,
  }));
  const cells = cellsBy(128, 256, (x, y) => (x + 128 * y) % 512);
  expectRoundTrip(templateRecord, newTemplate(patternOf(cells, 'dmc', { colors })));
});

test('any palette round-trips', () => {
  fc.assert(fc.property(paletteArbitrary, (palette) => expectRoundTrip(paletteRecord, palette)));
});

test.each(BUILT_IN_PALETTES)('a copy of $name round-trips', ({ id, name, craft, updatedAt, colors }) => {
  expectRoundTrip(paletteRecord, { sourceId: id, name, craft, updatedAt, colors });
});

test('any session round-trips', () => {
  fc.assert(fc.property(sessionArbitrary, (session) => expectRoundTrip(sessionRecord, session)));
});

test('the index entry of any template round-trips', () => {
  fc.assert(
    fc.property(templateArbitrary, (template) =>
      expectRoundTrip(templateIndex, [summarize('a.1.json', template)]),
    ),
  );
});

test('every default setting round-trips', () => {
  expect(readSettings(writeSettings(null, freshSettings('US')))).toEqual(freshSettings('US'));
});

test("writing one setting keeps a newer version's fields", () => {
  const stored = { record: 'settings', version: 2, futureSetting: true, columns: 30 };
  expect(JSON.parse(writeSettings(JSON.stringify(stored), { columns: 40 }))).toEqual({
    ...stored,
    columns: 40,
  });
});
