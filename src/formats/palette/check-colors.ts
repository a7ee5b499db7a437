import * as v from 'valibot';
import { fromHex, type Rgb } from '../../pattern/color';
import { isCurrentSolid, type PaletteColor } from '../../pattern/palette';
import { COLOR_RULES, unusedCodeRule } from '../../pattern/palette-rules';
import { quoted } from '../text';
import { without } from '../without';
import { CHANNEL_RULE, OPTIONAL_FIELDS } from './field-rules';
import { CHANNELS, type RawColor, type RawPalette } from './raw-palette';

interface CheckedColors {
  colors: PaletteColor[];
  faults: string[];
}

type Values = Record<string, string | string[] | undefined>;

const FROM_HEX = v.pipe(
  v.object({ hex: v.optional(COLOR_RULES.hex, '') }),
  v.transform(({ hex }) => fromHex(hex)),
);

const FROM_CHANNELS = v.pipe(
  v.object(v.entriesFromList(CHANNELS, v.optional(CHANNEL_RULE, ''))),
  v.transform(({ red, green, blue }): Rgb => ({ r: red, g: green, b: blue })),
);

/** Channels win over hex, because spreadsheets turn hex such as 883E43 into numbers. */
function usesChannels({ fields }: RawColor): boolean {
  return CHANNELS.some((channel) => (fields.hex ? fields[channel] : channel in fields));
}

function colorFrom(code: string, rgb: Rgb, fields: v.InferOutput<typeof OPTIONAL_FIELDS>): PaletteColor {
  const { name = '', quantity, alias, bricklink, rebrickable, block, variants, topHex } = fields;
  const finish = fields.finish ?? (fields.translucent ? 'translucent' : 'solid');
  const discontinued = fields.discontinued ?? fields.replacedBy !== undefined;
  const ids = without(undefined, { bricklink, rebrickable, block });
  return without(undefined, {
    code,
    name,
    ...rgb,
    // Counted pieces are at hand, whatever their finish.
    enabled: fields.enabled ?? (isCurrentSolid({ finish, discontinued }) || Boolean(quantity)),
    finish: finish === 'solid' ? undefined : finish,
    discontinued: discontinued || undefined,
    quantity,
    alias,
    ids: Object.keys(ids).length > 0 ? ids : undefined,
    variants,
    topHex,
  });
}

function describeIssue(issue: v.BaseIssue<unknown>, values: Values, hexField: string): string {
  const field = String(issue.path?.[0].key);
  const value = values[field];
  return `${field === 'hex' ? hexField : field} is ${value ? quoted(String(value)) : 'missing'}. ${issue.message}`;
}

/** The colours that keep every rule, and a line for each fault in the others. */
export function checkColors({ colors: rawColors, hexField = 'hex' }: RawPalette): CheckedColors {
  const hasCodes = rawColors.some(({ fields }) => fields.code);
  const codes = new Set<string>();
  const codeRule = v.object({ code: v.optional(unusedCodeRule(codes), '') });
  const colors: PaletteColor[] = [];
  const faults: string[] = [];
  rawColors.forEach((raw, index) => {
    const values = without<Values>('', {
      ...raw.fields,
      code: hasCodes ? raw.fields.code : String(index + 1),
      variants: raw.variants,
    });
    const code = v.safeParse(codeRule, values, { abortPipeEarly: true });
    const rgb = v.safeParse(usesChannels(raw) ? FROM_CHANNELS : FROM_HEX, values);
    const rest = v.safeParse(OPTIONAL_FIELDS, values);
    if (code.success) codes.add(code.output.code);
    if (code.success && rgb.success && rest.success) {
      colors.push(colorFrom(code.output.code, rgb.output, rest.output));
    }
    for (const { issues = [] } of [code, rgb, rest]) {
      for (const issue of issues) faults.push(`${raw.place}: ${describeIssue(issue, values, hexField)}`);
    }
  });
  return { colors, faults: [...new Set(faults)] };
}
