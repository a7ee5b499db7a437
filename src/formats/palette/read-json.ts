import * as v from 'valibot';
import { CRAFT_IDS, VARIANTS } from '../../pattern/crafts';
import { Refusal } from '../../pattern/refusal';
import { onOneLine } from '../../pattern/wording';
import { quoted } from '../text';
import { checkEntryCount } from './color-count';
import type { RawColor, RawPalette } from './raw-palette';
import { PALETTE_FORMAT } from './write-palette-file';

const EXPECTED_SHAPE =
  'A JSON palette looks like this:\n' +
  `{ "format": "${PALETTE_FORMAT}", "name": "My beads", "colors": [{ "code": "P01", "name": "White", "rgb": "#F1F1F1" }, …] }`;

const PALETTE_FILE = v.looseObject({ format: v.literal(PALETTE_FORMAT), colors: v.array(v.unknown()) });
const CRAFT = v.nullish(v.picklist(CRAFT_IDS));
const PALETTE_NAME = v.pipe(v.string(), v.transform(onOneLine), v.nonEmpty());

/** Values become text, so that they meet the same rules as the cells of a table. */
const VALUE = v.nullish(
  v.pipe(v.union([v.string(), v.number(), v.boolean()], 'a single value'), v.transform(String), v.trim()),
  '',
);
const PLAIN_FIELDS = [
  'code',
  'name',
  'rgb',
  'enabled',
  'finish',
  'discontinued',
  'quantity',
  'alias',
  'topHex',
] as const;
const COLOR_ENTRY = v.object(
  {
    ...v.entriesFromList(PLAIN_FIELDS, VALUE),
    ids: v.nullish(v.object(v.entriesFromList(['bricklink', 'rebrickable', 'block'], VALUE), 'an object')),
    variants: v.nullish(
      v.pipe(v.array(v.string('text'), 'a list'), v.maxLength(VARIANTS.length, 'a short list')),
    ),
  },
  'an object with "code", "name" and "rgb"',
);

/** Looks past comments, so that a file that has them is told that they are not JSON. */
export function isJson(text: string): boolean {
  const start = text.replace(/^[ \t]*\/[/*].*/gm, '').trimStart();
  // A table can start with a bracket too, as in "[Unknown],0033B2".
  return /^(\{|\[\s*[[\]{"\d])/.test(start);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(
      `This file is not valid JSON (${onOneLine((error as Error).message)}). ${EXPECTED_SHAPE}`,
    );
  }
}

/** The colour, or the fault that keeps it from being read. */
function readEntry(entry: unknown, index: number): RawColor | string {
  const number = `Colour ${index + 1}`;
  const result = v.safeParse(COLOR_ENTRY, entry, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    return `${number}: ${v.getDotPath(issue) ?? 'it'} must be ${issue.message}.`;
  }
  const { rgb, ids, variants, ...fields } = result.output;
  const label = `${fields.code} ${fields.name}`.trim();
  return {
    place: label ? `${number}, ${quoted(label)}` : number,
    fields: { ...fields, ...ids, hex: rgb },
    variants: variants ?? undefined,
  };
}

export function readJson(text: string): RawPalette {
  const file = v.safeParse(PALETTE_FILE, parseJson(text));
  if (!file.success) {
    const field = v.getDotPath(file.issues[0]) ?? 'format';
    throw new Refusal(
      `This is not a ${PALETTE_FORMAT} file: "${field}" is missing or different. ${EXPECTED_SHAPE}`,
    );
  }
  checkEntryCount(file.output.colors.length);
  const name = v.safeParse(PALETTE_NAME, file.output.name);
  const craft = v.safeParse(CRAFT, file.output.craft);
  const entries = file.output.colors.map(readEntry);
  const entryFaults = entries.filter((entry) => typeof entry === 'string');
  return {
    name: name.success ? name.output : undefined,
    craft: (craft.success && craft.output) || undefined,
    hexField: 'rgb',
    colors: entries.filter((entry) => typeof entry !== 'string'),
    unreadColors: entryFaults.length,
    faults: [
      ...(name.success ? [] : ['The palette\'s "name" is missing. Add one, such as "name": "My beads".']),
      ...(craft.success
        ? []
        : [`The "craft" is unknown. Leave it out, or use one of ${CRAFT_IDS.join(', ')}.`]),
      ...entryFaults,
    ],
  };
}
