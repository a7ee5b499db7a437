import type { ColorCount } from '../../pattern/chart';
import { codeAndName, type PaletteColor } from '../../pattern/palette';
import { Refusal } from '../../pattern/refusal';

type IdSystem = keyof NonNullable<PaletteColor['ids']>;

const ID_NAMES: Record<IdSystem, string> = {
  bricklink: 'BrickLink colour id',
  rebrickable: 'Rebrickable colour id',
  block: 'block id',
};
const MAX_COLORS_NAMED = 5;

/** Each colour's id in another system. Leaving a colour out would spoil an order or a build unnoticed. */
export function idsOf(entries: readonly ColorCount[], system: IdSystem): string[] {
  const ids = entries.map(({ color }) => color.ids?.[system] ?? '');
  const lacking = entries.filter((_, place) => ids[place] === '').map(({ color }) => codeAndName(color));
  if (lacking.length === 0) return ids;
  const more = lacking.length > MAX_COLORS_NAMED ? ` and ${lacking.length - MAX_COLORS_NAMED} more` : '';
  throw new Refusal(
    `There is no ${ID_NAMES[system]} for ${lacking.slice(0, MAX_COLORS_NAMED).join(', ')}${more}. ` +
      `Use colours from the built-in palette, or import a palette with a "${system}_id" column.`,
  );
}
