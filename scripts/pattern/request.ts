import { without } from '../../src/formats/without';
import { CRAFT_IDS, VARIANTS, type CraftId, type Variant } from '../../src/pattern/crafts';
import { clamp, type Range } from '../../src/pattern/geometry';
import { UNITS } from '../../src/pattern/material';
import {
  FRESH_OPTIONS,
  METHODS,
  PERCENT,
  STYLES,
  type ColorLimit,
  type ConversionOptions,
} from '../../src/pattern/options';
import { PALETTE_COLORS } from '../../src/pattern/palette';
import { LAYOUTS, PAPER_SIZES, type PrintOptions } from '../../src/pattern/print-options';
import { Refusal } from '../../src/pattern/refusal';
import { parseCommandLine } from '../node/command';

export const FORMATS = ['lmi', 'pdf', 'png', 'csv', 'oxs', 'bricklink', 'rebrickable', 'schem'] as const;

/** The command line, checked. `options` and `print` hold only what was typed. */
export interface Request {
  files: string[];
  out: string;
  format: (typeof FORMATS)[number];
  /** A built-in palette's id, or a path. */
  palette: string;
  craft: CraftId | undefined;
  variant: Variant | undefined;
  options: Partial<ConversionOptions>;
  print: Partial<PrintOptions>;
}

/** Tells the user something about one file that does not stop it from being written. */
export type Say = (note: string) => void;

const TEXT = { type: 'string' } as const;
const SWITCH = { type: 'boolean' } as const;
const OPTIONS = {
  out: TEXT,
  format: TEXT,
  palette: TEXT,
  craft: TEXT,
  variant: TEXT,
  columns: TEXT,
  rows: TEXT,
  method: TEXT,
  dither: TEXT,
  colours: TEXT,
  style: TEXT,
  'within-stock': SWITCH,
  layout: TEXT,
  paper: TEXT,
  units: TEXT,
  'grid-every': TEXT,
  'no-codes': SWITCH,
  mirrored: SWITCH,
  'colour-at-a-time': SWITCH,
  'black-and-white': SWITCH,
  help: { ...SWITCH, short: 'h' },
} as const;

type Values = ReturnType<typeof parseCommandLine<{ options: typeof OPTIONS }>>['values'];

/** Sizes are only checked for sense here: the recipe clamps them, as in the app. */
const POSITIVE: Range = { min: 1, max: Infinity };

function choice<Choice extends string>(
  values: Values,
  name: keyof Values,
  choices: readonly Choice[],
): Choice | undefined {
  const typed = values[name]?.toString();
  const found = choices.find((known) => known.toLowerCase() === typed?.toLowerCase());
  if (found || typed === undefined) return found;
  throw new Refusal(`--${name} takes one of ${choices.join(', ')}, not "${typed}".`);
}

function wholeNumber(values: Values, name: keyof Values, range: Range, orElse = ''): number | undefined {
  const typed = values[name]?.toString();
  if (typed === undefined) return undefined;
  if (/^\d+$/.test(typed) && clamp(Number(typed), range) === Number(typed)) return Number(typed);
  const end = range.max === Infinity ? 'up' : `to ${range.max}`;
  throw new Refusal(`--${name} takes a whole number from ${range.min} ${end}${orElse}, not "${typed}".`);
}

function colorLimit(values: Values): ColorLimit | undefined {
  const word = values.colours?.toLowerCase();
  if (word === 'auto' || word === 'all') return word;
  const count = wholeNumber(values, 'colours', { ...POSITIVE, min: PALETTE_COLORS.min }, ', auto or all');
  return count && clamp(count, PALETTE_COLORS);
}

function conversionOptions(values: Values): Partial<ConversionOptions> {
  const columns = wholeNumber(values, 'columns', POSITIVE);
  const rows = wholeNumber(values, 'rows', POSITIVE);
  const ditherStrength = wholeNumber(values, 'dither', PERCENT);
  return without(undefined, {
    columns,
    rows,
    rowsAuto: (rows ?? columns) === undefined ? undefined : rows === undefined,
    method: choice(values, 'method', METHODS),
    dither: ditherStrength === undefined ? undefined : ditherStrength > 0,
    ditherStrength,
    colorLimit: colorLimit(values),
    style: choice(values, 'style', STYLES),
    withinStock: values['within-stock'],
  });
}

function printOptions(values: Values): Partial<PrintOptions> {
  return without(undefined, {
    layout: choice(values, 'layout', LAYOUTS),
    paperSize: choice(values, 'paper', PAPER_SIZES),
    units: choice(values, 'units', UNITS),
    gridEvery: wholeNumber(values, 'grid-every', POSITIVE),
    showCodes: values['no-codes'] ? false : undefined,
    mirrored: values.mirrored,
    colorAtATime: values['colour-at-a-time'],
    blackAndWhite: values['black-and-white'],
  });
}

export function readRequest(args: string[]): Request | 'help' {
  const { values, positionals } = parseCommandLine({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return 'help';
  if (positionals.length === 0) throw new Refusal('Name at least one picture or LMI file. See --help.');
  if (!values.out) throw new Refusal('Name the folder to write to with --out DIR. See --help.');
  return {
    files: positionals,
    out: values.out,
    format: choice(values, 'format', FORMATS) ?? 'lmi',
    palette: values.palette ?? FRESH_OPTIONS.paletteId,
    craft: choice(values, 'craft', CRAFT_IDS),
    variant: choice(values, 'variant', VARIANTS),
    options: conversionOptions(values),
    print: printOptions(values),
  };
}
