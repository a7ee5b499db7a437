// The fixtures stand for files on users' devices. If a test fails, change the reader, never the fixture.
import { expect, test } from 'vitest';
import { paletteRecord, type StoredPalette } from '../../../src/formats/records/palette-record';
import { sessionRecord, type Session } from '../../../src/formats/records/session-record';
import { readSettings } from '../../../src/formats/records/settings-record';
import { templateIndex, type TemplateSummary } from '../../../src/formats/records/template-index';
import { templateRecord } from '../../../src/formats/records/template-record';
import type { Material } from '../../../src/pattern/material';
import type { PaletteColor } from '../../../src/pattern/palette';
import type { Recipe } from '../../../src/pattern/recipe';
import type { Template } from '../../../src/pattern/template';
import { restoreLibrary } from '../../../src/state/library/backup';
import { getUserPalette, readSavedTemplates, startApp } from '../../support/test-app';
import { createIncomingFile } from '../../support/test-device';
import { parseGrid } from '../../support/text-grids';
import { readFixtureBytes, readFixtureText } from './fixtures';

const MATERIAL: Material = {
  craft: 'bricks',
  boardCells: 16,
  pitchMm: 8,
  packSize: 1,
  strands: 2,
  variant: 'round-tile',
};

const COLORS: PaletteColor[] = [
  {
    code: 'A 01',
    name: 'Perle dorée',
    r: 170,
    g: 127,
    b: 46,
    enabled: true,
    finish: 'pearl',
    discontinued: true,
    quantity: 232,
    alias: 'Gold',
    ids: { bricklink: '115', rebrickable: '297', block: 'minecraft:gold_block' },
    variants: ['plate', 'round-tile'],
    topHex: '#F6D03D',
  },
  { code: '02', name: '', r: 0, g: 0, b: 0, enabled: false },
];

const RECIPE: Recipe = {
  framing: {
    orientation: { quarterTurns: 3, mirrored: true },
    subject: { x: 0, y: 0, width: 8, height: 8 },
    crop: { x: -0.5, y: 1.25, width: 8, height: 2 },
  },
  adjustments: {
    brightness: 10,
    contrast: -20,
    saturation: 30,
    background: { fromEdges: true, taps: [{ x: 1.5, y: 2 }], tolerance: 40 },
  },
  options: {
    paletteId: 'palette-1',
    columns: 8,
    rows: 2,
    rowsAuto: false,
    style: 'crosses',
    method: 'artwork',
    dither: true,
    ditherStrength: 35,
    colorLimit: 12,
    onlyPresent: false,
    withinStock: true,
    material: MATERIAL,
  },
};

const TEMPLATE: Template = {
  name: 'Fox 狐 🦊',
  createdAt: '2027-01-02T03:04:05.678Z',
  paletteName: 'Кубики',
  paletteId: 'palette-1',
  material: MATERIAL,
  style: 'crosses',
  source: { pictureId: 'picture-1', recipe: RECIPE },
  handEdited: true,
  buildPosition: { board: 0, order: 'row', step: 1 },
  bought: ['A 01'],
  stockDeducted: true,
  colors: COLORS,
  symbols: ['●', 'X'],
  cells: parseGrid(['..000001', '111.0000']),
  done: parseGrid(['00111111', '00000000']),
};

const PALETTE: StoredPalette = {
  name: 'Кубики',
  sourceId: 'lego',
  craft: 'bricks',
  updatedAt: '2027-01-01T00:00:00.000Z',
  colors: COLORS,
};

test('reads a version 1 template', () => {
  expect(templateRecord.read(readFixtureText('v1/template.json'))).toEqual({ status: 'ok', value: TEMPLATE });
});

test('reads a version 1 palette', () => {
  expect(paletteRecord.read(readFixtureText('v1/palette.json'))).toEqual({ status: 'ok', value: PALETTE });
});

test('reads a version 1 session', () => {
  const value: Session = {
    savedAt: '2027-01-03T00:00:00.000Z',
    workspace: { pictureId: 'picture-1', pictureName: 'ثعلب', recipe: RECIPE },
    unsavedTemplate: TEMPLATE,
    savedTemplateId: 'template-1',
  };
  expect(sessionRecord.read(readFixtureText('v1/session.json'))).toEqual({ status: 'ok', value });
});

test('reads version 1 settings', () => {
  expect(readSettings(readFixtureText('v1/settings.json'))).toEqual({
    paletteId: 'palette-1',
    columns: 29,
    style: 'pixels',
    method: 'classic',
    dither: false,
    ditherStrength: 80,
    colorLimit: 'all',
    layout: 'boards',
    paperSize: 'Letter',
    showCodes: false,
    gridEvery: 5,
    units: 'in',
    mirrored: true,
    colorAtATime: true,
    blackAndWhite: true,
    undoDepth: 50,
    showGrid: false,
    showBoardEdges: true,
    materials: [MATERIAL],
  });
});

test('reads a version 1 template index', () => {
  const summary: TemplateSummary = {
    file: 'template-1.7.json',
    name: 'Fox 狐 🦊',
    createdAt: '2027-01-02T03:04:05.678Z',
    columns: 8,
    rows: 2,
    paletteName: 'Кубики',
    percentDone: 46,
    pictureId: 'picture-1',
  };
  expect(templateIndex.read(readFixtureText('v1/template-index.json'))).toEqual({
    status: 'ok',
    value: [summary],
  });
});

test('restores a version 1 backup', async () => {
  const app = await startApp();
  app.device.setPickedDocument(
    createIncomingFile('library.beadbackup', readFixtureBytes('v1/library.beadbackup')),
  );
  await app.dispatch(restoreLibrary());
  expect(await readSavedTemplates(app)).toEqual([TEMPLATE]);
  expect(getUserPalette(app, 'Кубики')).toEqual({ ...PALETTE, id: 'palette-1', kind: 'user' });
  expect(await app.device.files.readBytes('pictures', 'picture-1')).toEqual(
    readFixtureBytes('v1/picture.png'),
  );
});
