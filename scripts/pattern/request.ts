import { without } from '../../src/formats/without';
import { COLUMNS } from '../../src/pattern/cells';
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

/** The validated command line. `options` and `print` contain only the flags that were passed. */
export interface Request {
  files: string[];
  out: string;
  format: (typeof FORMATS)[number];
  /** A built-in palette's id, or a path. */
  palette: string;
  craft: CraftId | undefined;
  variant: Variant | undefined;
  boardCells: number | undefined;
  /** Overrides the pattern name that is derived from the file name. */
  title: string | undefined;
  options: Partial<ConversionOptions>;
  print: Partial<PrintOptions>;
}

/** Prints a non-fatal warning about one input file. */
export type Say = (note: string) => void;

const STRING = { type: 'string' } as const;
const BOOLEAN = { type: 'boolean' } as const;
const OPTIONS = {
  out: STRING,
  format: STRING,
  palette: STRING,
  craft: STRING,
  variant: STRING,
  'board-size': STRING,
  title: STRING,
  columns: STRING,
  rows: STRING,
  method: STRING,
  dither: STRING,
  colours: STRING,
  style: STRING,
  'within-stock': BOOLEAN,
  layout: STRING,
  paper: STRING,
  units: STRING,
  'grid-every': STRING,
  'no-codes': BOOLEAN,
  mirrored: BOOLEAN,
  'colour-at-a-time': BOOLEAN,
  'black-and-white': BOOLEAN,
  help: { ...BOOLEAN, short: 'h' },
} as const;

type Values = ReturnType<typeof parseCommandLine<{ options: typeof OPTIONS }>>['values'];

/** Sizes have no upper bound here, because the recipe clamps them as in the app. */
const POSITIVE: Range = { min: 1, max: Infinity };

function parseChoice<Choice extends string>(
  values: Values,
  name: keyof Values,
  choices: readonly Choice[],
): Choice | undefined {
  const value = values[name]?.toString();
  const match = choices.find((choice) => choice.toLowerCase() === value?.toLowerCase());
  if (match || value === undefined) return match;
  throw new Refusal(`--${name} takes one of ${choices.join(', ')}, not "${value}".`);
}

function parseInteger(
  values: Values,
  name: keyof Values,
  range: Range,
  alternatives = '',
): number | undefined {
  const value = values[name]?.toString();
  if (value === undefined) return undefined;
  if (/^\d+$/.test(value) && clamp(Number(value), range) === Number(value)) return Number(value);
  const upperBound = range.max === Infinity ? 'up' : `to ${range.max}`;
  throw new Refusal(
    `--${name} takes a whole number from ${range.min} ${upperBound}${alternatives}, not "${value}".`,
  );
}

function parseColorLimit(values: Values): ColorLimit | undefined {
  const keyword = values.colours?.toLowerCase();
  if (keyword === 'auto' || keyword === 'all') return keyword;
  const count = parseInteger(values, 'colours', { ...POSITIVE, min: PALETTE_COLORS.min }, ', auto or all');
  return count && clamp(count, PALETTE_COLORS);
}

function parseConversionOptions(values: Values): Partial<ConversionOptions> {
  const columns = parseInteger(values, 'columns', POSITIVE);
  const rows = parseInteger(values, 'rows', POSITIVE);
  const ditherStrength = parseInteger(values, 'dither', PERCENT);
  return without(undefined, {
    columns,
    rows,
    rowsAuto: (rows ?? columns) === undefined ? undefined : rows === undefined,
    method: parseChoice(values, 'method', METHODS),
    dither: ditherStrength === undefined ? undefined : ditherStrength > 0,
    ditherStrength,
    colorLimit: parseColorLimit(values),
    style: parseChoice(values, 'style', STYLES),
    withinStock: values['within-stock'],
  });
}

function parsePrintOptions(values: Values): Partial<PrintOptions> {
  return without(undefined, {
    layout: parseChoice(values, 'layout', LAYOUTS),
    paperSize: parseChoice(values, 'paper', PAPER_SIZES),
    units: parseChoice(values, 'units', UNITS),
    gridEvery: parseInteger(values, 'grid-every', POSITIVE),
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
    format: parseChoice(values, 'format', FORMATS) ?? 'lmi',
    palette: values.palette ?? FRESH_OPTIONS.paletteId,
    craft: parseChoice(values, 'craft', CRAFT_IDS),
    variant: parseChoice(values, 'variant', VARIANTS),
    boardCells: parseInteger(values, 'board-size', COLUMNS),
    title: values.title,
    options: parseConversionOptions(values),
    print: parsePrintOptions(values),
  };
}
