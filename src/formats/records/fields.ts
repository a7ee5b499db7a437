import * as v from 'valibot';
import { COLUMNS, ROWS } from '../../pattern/cells';
import { HEX_COLOR } from '../../pattern/color';
import { CRAFT_IDS, VARIANTS } from '../../pattern/crafts';
import type { Range } from '../../pattern/geometry';
import { METHODS, PERCENT, STYLES } from '../../pattern/options';
import { FINISHES, PALETTE_COLORS, QUANTITY } from '../../pattern/palette';
import { ADJUSTMENT } from '../../pattern/picture';

export function wholeNumber({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const count = wholeNumber({ min: 0, max: Infinity });
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
const atLeastOne = wholeNumber({ min: 1, max: Infinity });
const channel = wholeNumber({ min: 0, max: 255 });
const coordinate = v.pipe(v.number(), v.finite());
const length = v.pipe(coordinate, v.gtValue(0));
const point = v.object({ x: coordinate, y: coordinate });
const rect = v.object({ ...point.entries, width: length, height: length });
const optionalText = v.optional(v.string());

export const colors = v.pipe(
  v.array(
    v.object({
      code: v.string(),
      name: v.string(),
      r: channel,
      g: channel,
      b: channel,
      enabled: v.boolean(),
      finish: v.optional(v.picklist(FINISHES)),
      discontinued: v.optional(v.boolean()),
      quantity: v.optional(wholeNumber(QUANTITY)),
      alias: optionalText,
      ids: v.optional(v.object({ bricklink: optionalText, rebrickable: optionalText, block: optionalText })),
      variants: v.optional(v.array(v.picklist(VARIANTS))),
      topHex: v.optional(v.pipe(v.string(), v.regex(HEX_COLOR))),
    }),
  ),
  v.maxLength(PALETTE_COLORS.max),
);

export const material = v.object({
  craft: v.picklist(CRAFT_IDS),
  boardCells: v.nullable(atLeastOne),
  pitchMm: v.nullable(length),
  packSize: atLeastOne,
  strands: atLeastOne,
  variant: v.nullable(v.picklist(VARIANTS)),
});

export const defaultOptionFields = {
  paletteId: v.string(),
  columns: wholeNumber(COLUMNS),
  style: v.picklist(STYLES),
  method: v.picklist(METHODS),
  dither: v.boolean(),
  ditherStrength: wholeNumber(PERCENT),
  colorLimit: v.union([v.picklist(['auto', 'all']), wholeNumber(PALETTE_COLORS)]),
};

export const recipe = v.object({
  framing: v.object({
    orientation: v.object({ quarterTurns: wholeNumber({ min: 0, max: 3 }), mirrored: v.boolean() }),
    subject: rect,
    crop: rect,
  }),
  adjustments: v.object({
    brightness: wholeNumber(ADJUSTMENT),
    contrast: wholeNumber(ADJUSTMENT),
    saturation: wholeNumber(ADJUSTMENT),
    background: v.object({ fromEdges: v.boolean(), taps: v.array(point), tolerance: wholeNumber(PERCENT) }),
  }),
  options: v.object({
    ...defaultOptionFields,
    rows: wholeNumber(ROWS),
    rowsAuto: v.boolean(),
    onlyPresent: v.boolean(),
    withinStock: v.boolean(),
    material,
  }),
});

/** Ids become file names, so they hold nothing that could name another folder. */
export const recordId = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,64}$/));
