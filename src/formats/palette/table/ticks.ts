import { NO, YES } from '../field-rules';
import type { Field, RawColor } from '../raw-palette';

function valuesOf(colors: readonly RawColor[], field: Field): string[] {
  return colors.flatMap(({ fields }) => fields[field] || []);
}

/** A column such as "Owned" or "In stock" can say yes or no in place of a number. */
function tickedField(colors: readonly RawColor[]): 'enabled' | 'quantity' {
  const isTick = (cell: string): boolean => (YES.test(cell) || NO.test(cell)) && !/[\d-]/.test(cell);
  const hasEnabled = valuesOf(colors, 'enabled').length > 0;
  return !hasEnabled && valuesOf(colors, 'quantity').every(isTick) ? 'quantity' : 'enabled';
}

/** People tick the colours that they own, so in a column with nothing but ticks a blank means no. */
export function withTicksRead(colors: RawColor[]): RawColor[] {
  const field = tickedField(colors);
  const ticks = valuesOf(colors, field);
  if (ticks.length === 0) return colors;
  const blank = ticks.every((tick) => YES.test(tick)) ? 'no' : '';
  return colors.map(({ fields, ...color }) => ({
    ...color,
    fields: { ...fields, [field]: '', enabled: fields[field] || blank },
  }));
}
