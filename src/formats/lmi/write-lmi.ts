import { EMPTY, sizeOf } from '../../pattern/cells';
import { toHex } from '../../pattern/color';
import type { Pattern } from '../../pattern/pattern';
import { onOneLine } from '../../pattern/wording';
import { colorsInUse, tableByCell } from '../colors-in-use';

export const LMI_SIGNATURE = 'LMI 1';
export const EMPTY_WORD = '-';

export function writeLmi(pattern: Pattern): string {
  const { columns, rows } = sizeOf(pattern.cells);
  const used = colorsInUse(pattern);
  const words = tableByCell(used, String);
  const lines = [
    LMI_SIGNATURE,
    `size ${columns} ${rows}`,
    `palette ${onOneLine(pattern.paletteName)}`,
    ...used.map(({ color }, place) => `color ${place} ${onOneLine(color.code)} ${toHex(color)}`),
    ...pattern.cells.map((row) => row.map((cell) => (cell === EMPTY ? EMPTY_WORD : words[cell])).join(' ')),
  ];
  return `${lines.join('\n')}\n`;
}
