import * as v from 'valibot';
import { fromHex, toHex } from '../../pattern/color';
import { VARIANTS } from '../../pattern/crafts';
import type { Finish } from '../../pattern/palette';
import { COLOR_RULES } from '../../pattern/palette-rules';

export const YES = /^(true|t|yes|y|1|on|x|✓|✔|ja|wahr|oui|vrai|s[ií]|verdadero)$/i;
export const NO = /^(false|f|no|n|0|off|-|nein|falsch|non|faux|falso)$/i;

/** The first that matches wins, so "clear glitter" is glitter. */
const FINISH_WORDS: [Finish, RegExp][] = [
  ['glow', /glow|luminous/i],
  ['glitter', /glitter|sparkl/i],
  ['metallic', /metal|chrome/i],
  ['pearl', /pearl/i],
  ['neon', /neon|fluo/i],
  ['translucent', /trans/i],
  ['clear', /clear/i],
  ['solid', /^(solid|opaque|standard|regular|normal|basic|plain|pastel|matt|gloss|none|-$)/i],
];

const MAX_BLOCK_ID_LENGTH = 200;
const BLOCK_ID = /^([a-z0-9_.-]+:)?[a-z][a-z0-9_./-]*(\[[a-z0-9_=,]+\])?$/;

/** Pieces are whole, so "1.000", "1,000" and "1 000" can only mean a thousand. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,.'’\s])\d{3}(\1\d{3})*$/;

/** Spreadsheets and data frames write whole numbers as "255.0" or "255,00". */
function withoutZeroDecimals(text: string): string {
  return text.replace(/(\d)[.,]00?$/, '$1');
}

function plainDigits(text: string): string {
  const whole = withoutZeroDecimals(text);
  return GROUPED_NUMBER.test(whole) ? whole.replace(/\D/g, '') : whole;
}

export function isChannelValue(text: string): boolean {
  const whole = withoutZeroDecimals(text);
  return /^\d{1,3}$/.test(whole) && Number(whole) <= 255;
}

export const CHANNEL_RULE = v.pipe(
  v.string(),
  v.check(isChannelValue, 'Use a whole number from 0 to 255.'),
  v.transform((text) => parseInt(text, 10)),
);

const YES_OR_NO = v.pipe(
  v.string(),
  v.check((text) => YES.test(text) || NO.test(text), 'Use true or false, yes or no, or 1 or 0.'),
  v.transform((text) => YES.test(text)),
);

const CATALOG_ID = v.pipe(
  v.string(),
  v.transform(withoutZeroDecimals),
  v.regex(/^-?\d{1,6}$/, "Use the catalogue's number for the colour."),
);

/** Everything that a file may say about a colour besides its code and value. */
export const OPTIONAL_FIELDS = v.partial(
  v.object({
    name: COLOR_RULES.name,
    quantity: v.pipe(v.string(), v.transform(plainDigits), COLOR_RULES.quantity),
    finish: v.pipe(
      v.string(),
      v.transform((text) => FINISH_WORDS.find(([, words]) => words.test(text))?.[0] ?? 'other'),
    ),
    translucent: YES_OR_NO,
    enabled: YES_OR_NO,
    discontinued: YES_OR_NO,
    replacedBy: v.string(),
    alias: COLOR_RULES.name,
    bricklink: CATALOG_ID,
    rebrickable: CATALOG_ID,
    block: v.pipe(
      v.string(),
      v.check(
        (id) => id.length <= MAX_BLOCK_ID_LENGTH && BLOCK_ID.test(id),
        'Use a block id such as minecraft:white_wool.',
      ),
    ),
    topHex: v.pipe(COLOR_RULES.hex, v.transform(fromHex), v.transform(toHex)),
    variants: v.array(v.picklist(VARIANTS, `Use any of ${VARIANTS.join(', ')}.`)),
  }),
);
