import { HEX_COLOR, toHex } from '../../../pattern/color';
import { isChannelValue } from '../field-rules';

const RGB_IN_ONE_CELL = /^(?:rgb)?\(? ?(\d+)[ ,;]+(\d+)[ ,;]+(\d+) ?\)?$/i;

/** Rewrites "0xE9C704", "rgb(233, 199, 4)" and "233 199 4" as hex, and leaves anything else as it is. */
export function asHex(cell: string): string {
  const channels = RGB_IN_ONE_CELL.exec(cell)?.slice(1);
  if (!channels?.every(isChannelValue)) return cell.replace(/^0x(?=[0-9a-f]{6}$)/i, '#');
  const [r, g, b] = channels.map(Number);
  return toHex({ r, g, b });
}

export function isColorCell(cell: string): boolean {
  return HEX_COLOR.test(asHex(cell));
}

/** Whether a row has a colour in one cell, or in three side by side. */
export function holdsColor(cells: readonly string[]): boolean {
  const isChannel = cells.map(isChannelValue);
  return cells.some(
    (cell, at) => isColorCell(cell) || (isChannel[at] && isChannel[at + 1] && isChannel[at + 2]),
  );
}
