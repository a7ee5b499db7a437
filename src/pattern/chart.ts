import { countCells } from './cells';
import type { PaletteColor } from './palette';
import type { Pattern } from './pattern';

export interface ColorCount {
  /** The colour's place in the pattern's `colors`. */
  index: number;
  color: PaletteColor;
  count: number;
}

/** The colours in use, commonest first. Pass `counts` to chart a part, such as one board. */
export function chartOf(
  { cells, colors }: Pick<Pattern, 'cells' | 'colors'>,
  counts: readonly number[] = countCells(cells, colors.length),
): ColorCount[] {
  const chart: ColorCount[] = [];
  counts.forEach((count, index) => {
    if (count > 0) chart.push({ index, color: colors[index], count });
  });
  return chart.sort((first, second) => second.count - first.count || first.index - second.index);
}

export function totalOf(chart: readonly { count: number }[]): number {
  return chart.reduce((total, { count }) => total + count, 0);
}
