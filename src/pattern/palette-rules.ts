import * as v from 'valibot';
import { HEX_COLOR } from './color';
import { MAX_CODE_LENGTH, MAX_COLOR_NAME_LENGTH, QUANTITY } from './palette';
import { onOneLine, shortened, withThousands } from './wording';

/** A colour as it is typed in the editor or written in a file. */
export type ColorFields = Record<'code' | 'name' | 'hex' | 'quantity', string>;
export type ColorFaults = Partial<ColorFields>;

function lineOfText(subject: string, length: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(onOneLine),
    v.check((text) => shortened(text, length) === text, `${subject} can have up to ${length} characters.`),
  );
}

/** Each field's rule. What a rule puts out is the value to keep. */
export const COLOR_RULES = {
  code: v.pipe(lineOfText('A code', MAX_CODE_LENGTH), v.nonEmpty('Each colour needs a code.')),
  name: lineOfText('A name', MAX_COLOR_NAME_LENGTH),
  hex: v.pipe(v.string(), v.trim(), v.regex(HEX_COLOR, 'Use six hex digits, such as #E9C704.')),
  quantity: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => /^\d*$/.test(text) && Number(text) <= QUANTITY.max,
      `Use a whole number from ${QUANTITY.min} to ${withThousands(QUANTITY.max)}, or leave it empty.`,
    ),
    v.transform((text) => (text === '' ? undefined : Number(text))),
  ),
};

export function unusedCodeRule(otherCodes: Pick<ReadonlySet<string>, 'has'>): v.GenericSchema<string> {
  return v.pipe(
    COLOR_RULES.code,
    v.check((code) => !otherCodes.has(code), 'Another colour has this code.'),
  );
}

/** A message for each field that breaks its rule. */
export function colorFaults(fields: ColorFields, otherCodes: ReadonlySet<string>): ColorFaults {
  const { issues = [] } = v.safeParse(
    v.object({ ...COLOR_RULES, code: unusedCodeRule(otherCodes) }),
    fields,
    {
      abortPipeEarly: true,
    },
  );
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}
