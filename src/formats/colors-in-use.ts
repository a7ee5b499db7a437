import { chartOf, type ColorCount } from '../pattern/chart';
import type { Pattern } from '../pattern/pattern';

/** The colours that have cells, in the order of the palette snapshot. */
export function colorsInUse(pattern: Pick<Pattern, 'cells' | 'colors'>): ColorCount[] {
  return chartOf(pattern).sort((first, second) => first.index - second.index);
}

/** A table from a cell's value to what a file writes for it. `place` counts the colours in use from 0. */
export function tableByCell<Value>(used: readonly ColorCount[], valueAt: (place: number) => Value): Value[] {
  const table: Value[] = [];
  used.forEach(({ index }, place) => {
    table[index] = valueAt(place);
  });
  return table;
}
