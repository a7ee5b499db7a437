import { countCells, type GridSize } from './cells';
import { craftOf, type Material } from './material';
import type { PaletteColor } from './palette';
import type { Pattern } from './pattern';
import { COLORS, counted } from './wording';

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

/** For example "58 × 39 · 2,262 beads · 18 colours". */
export function describeChart(
  { columns, rows }: GridSize,
  chart: readonly ColorCount[],
  material: Material,
): string {
  return `${columns} × ${rows} · ${counted(totalOf(chart), craftOf(material).piece)} · ${counted(chart.length, COLORS)}`;
}
