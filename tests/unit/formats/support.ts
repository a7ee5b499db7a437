import fc from 'fast-check';
import { readPaletteFile } from '../../../src/formats/palette/read-palette-file';
import { EMPTY } from '../../../src/pattern/cells';
import { toHex } from '../../../src/pattern/color';
import { MAX_CODE_LENGTH, type PaletteColor, type PaletteDraft } from '../../../src/pattern/palette';
import type { Pattern } from '../../../src/pattern/pattern';
import { Refusal } from '../../../src/pattern/refusal';
import { onOneLine } from '../../../src/pattern/wording';

export const HOSTILE_NAME = '=1+1 <b>Mum & Dad/2';

export function readPalette(text: string, fileName = 'beads.csv'): PaletteDraft {
  return readPaletteFile(Buffer.from(text), fileName);
}

/** Each colour as "code|name|hex". */
export function colorsIn(text: string): string[] {
  return readPalette(text).colors.map((color) => `${color.code}|${color.name}|${toHex(color)}`);
}

/** The result, or the refusal. Any other error fails the test. */
export function attempt<Result>(action: () => Result): Result | Refusal {
  try {
    return action();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function refusalOf(action: () => unknown): string {
  const outcome = attempt(action);
  if (outcome instanceof Refusal) return outcome.message;
  throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`);
}

/** What each cell shows, with null for an empty one. */
export function gridOf<Value>(
  { cells, colors }: Pattern,
  show: (color: PaletteColor) => Value,
): (Value | null)[][] {
  return cells.map((row) => row.map((cell) => (cell === EMPTY ? null : show(colors[cell]))));
}

const anyCharacter = fc.oneof(
  fc.constantFrom(...' 01Aé豆Жب🦊#-",;|=\\'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

export function anyLine(maxLength: number): fc.Arbitrary<string> {
  return fc.string({ unit: anyCharacter, maxLength, size: 'max' }).map(onOneLine).filter(Boolean);
}

export const anyRgb = fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) });

export const anyCodedColors: fc.Arbitrary<PaletteColor[]> = fc.uniqueArray(
  fc
    .tuple(anyLine(MAX_CODE_LENGTH), anyRgb)
    .map(([code, rgb]) => ({ code, name: '', ...rgb, enabled: true })),
  { minLength: 2, maxLength: 20, selector: ({ code }) => code },
);

const SPLINTERS = [
  '',
  '\n',
  '"',
  ',',
  ' ',
  '-',
  '#',
  '0',
  '[',
  '{}',
  'null',
  '1e999',
  '99999999999',
  '__proto__',
];

/** The file with a few stretches cut out, replaced or added. */
export function mangled(text: string): fc.Arbitrary<Uint8Array> {
  const splinter = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...SPLINTERS).map((part) => Buffer.from(part)) },
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: 3 }) },
  );
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.constantFrom(0, 1, 2, 7, text.length), splinter);
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const bytes = [...Buffer.from(text)];
    for (const [at, removed, added] of edits) bytes.splice(at, removed, ...added);
    return Uint8Array.from(bytes);
  });
}
