import * as v from 'valibot';
import { UNITS } from '../../pattern/material';
import { LAYOUTS, PAPER_SIZES } from '../../pattern/print-options';
import { GRID_EVERY, UNDO_DEPTH, type Settings } from '../../pattern/settings';
import { defaultOptionFields, material, wholeNumber } from './fields';
import { parseJson } from './record';

const FIELDS: { [Key in keyof Settings]: v.GenericSchema<Settings[Key]> } = {
  ...defaultOptionFields,
  layout: v.picklist(LAYOUTS),
  paperSize: v.picklist(PAPER_SIZES),
  showCodes: v.boolean(),
  gridEvery: wholeNumber(GRID_EVERY),
  units: v.picklist(UNITS),
  mirrored: v.boolean(),
  colorAtATime: v.boolean(),
  blackAndWhite: v.boolean(),
  undoDepth: wholeNumber(UNDO_DEPTH),
  showGrid: v.boolean(),
  showBoardEdges: v.boolean(),
  materials: v.array(material),
};

function storedFields(text: string | null): Record<string, unknown> {
  return v.parse(v.fallback(v.record(v.string(), v.unknown()), {}), parseJson(text));
}

/** The stored settings that are valid. A bad one is left out, and so resets only itself. */
export function readSettings(text: string | null): Partial<Settings> {
  const stored = storedFields(text);
  const valid = Object.entries<v.GenericSchema>(FIELDS).filter(([key, schema]) => v.is(schema, stored[key]));
  return Object.fromEntries(valid.map(([key]) => [key, stored[key]]));
}

/** Keeps whatever else is stored, which another tab or a newer release may have put there. */
export function writeSettings(text: string | null, change: Partial<Settings>): string {
  return JSON.stringify({ record: 'settings', version: 1, ...storedFields(text), ...change });
}
