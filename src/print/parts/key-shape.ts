import type { ColorCount } from '../../pattern/chart';
import { getColorName } from '../../pattern/palette';

/** How a colour key is set. Its colours run down each block, and then on to the next. */
export interface KeyShape {
  blocks: number;
  rowHeight: number;
  names: boolean;
  packs: boolean;
}

/** Some makers give their colours only a code. */
export function hasNames(chart: readonly ColorCount[]): boolean {
  return chart.some(({ color }) => getColorName(color) !== '');
}

export function keyHeight(colorCount: number, { blocks, rowHeight }: KeyShape): number {
  return (Math.ceil(colorCount / blocks) + 1) * rowHeight;
}

export function keyCapacity(height: number, { blocks, rowHeight }: KeyShape): number {
  return blocks * (Math.floor(height / rowHeight) - 1);
}
