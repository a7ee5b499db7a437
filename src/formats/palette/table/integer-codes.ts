import type { RawColor } from '../raw-palette';

const INTEGER_AS_FLOAT = /^(\d+)[.,]00?$/;

/** Data frames export a numeric code column as "310.0". The suffix is removed only if every code has it. */
export function restoreIntegerCodes(colors: RawColor[]): RawColor[] {
  const isFloatColumn = colors.every(({ fields }) => INTEGER_AS_FLOAT.test(fields.code ?? ''));
  if (!isFloatColumn) return colors;
  return colors.map((color) => ({
    ...color,
    fields: { ...color.fields, code: color.fields.code?.replace(INTEGER_AS_FLOAT, '$1') },
  }));
}
