import { fromHex, toHex } from '../../../pattern/color';
import { Refusal } from '../../../pattern/refusal';
import { isChannelValue } from '../field-rules';
import { asHex, isColorCell } from './color-cells';
import { mostly, type Column } from './column';
import type { Columns } from './headings';

function channelsFrom({ index }: Column): Columns {
  return { red: index, green: index + 1, blue: index + 2 };
}

function spellsHex(red: Column, hex: Column, all: readonly Column[]): boolean {
  return mostly(hex, (cell, row) => {
    const [r, g, b] = all.slice(red.index, red.index + 3).map(({ cells }) => parseInt(cells[row], 10));
    return toHex({ r, g, b }) === toHex(fromHex(asHex(cell)));
  });
}

/** Four numbers in a row are a rising code and a colour, or a colour and a full alpha. Anything else is a guess. */
function chooseRed(starts: readonly Column[], all: readonly Column[]): Column {
  const [first, second] = starts;
  if (!second) return first;
  if (starts.length === 2 && second.index === first.index + 1) {
    const rises = first.cells.every((cell, row) => row === 0 || Number(cell) > Number(first.cells[row - 1]));
    const endsOpaque = all[first.index + 3].cells.every((cell) => cell === '255');
    if (rises !== endsOpaque) return rises ? second : first;
  }
  throw new Refusal(
    'More than three columns could be red, green and blue. Add a first line that names them, such as "code,r,g,b".',
  );
}

/** The hex or the three channels, found from the cells alone. */
export function findColor(all: readonly Column[]): Columns | null {
  const isChannel = all.map((column) => mostly(column, isChannelValue));
  const starts = all.filter(({ index }) => isChannel[index] && isChannel[index + 1] && isChannel[index + 2]);
  const hexes = all.filter((column) => mostly(column, isColorCell)).reverse();
  // Six digits with no letter or "#" among them may be item numbers.
  const [sureHex] = [/#/, /\D/].flatMap((sign) =>
    hexes.filter(({ cells }) => cells.some((cell) => sign.test(cell))),
  );
  if (!sureHex && starts.length > 0) {
    const red = chooseRed(starts, all);
    return { ...channelsFrom(red), hex: hexes.find((column) => spellsHex(red, column, all))?.index };
  }
  const hex = sureHex ?? hexes[0];
  if (!hex) return null;
  const red = starts.find((start) => spellsHex(start, hex, all));
  return { ...(red && channelsFrom(red)), hex: hex.index };
}
