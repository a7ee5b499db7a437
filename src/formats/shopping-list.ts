import { toHex } from '../pattern/color';
import { craftOf, piecesPerPack, type Material } from '../pattern/material';
import { codeAndName, getColorName } from '../pattern/palette';
import type { Pattern } from '../pattern/pattern';
import {
  describeNeed,
  describeShopping,
  describeVariant,
  getPack,
  type ShoppingItem,
} from '../pattern/shopping';
import { capitalized, counted } from '../pattern/wording';
import { writeCsv } from './csv';

export function writeShoppingCsv({ material }: Pattern, items: readonly ShoppingItem[]): string {
  const pack = getPack(material);
  const packHeading = pack ? [`${capitalized(pack.noun[1])}${pack.fixed ? '' : ' (estimate)'}`] : [];
  return writeCsv([
    ['Code', 'Name', 'Hex', 'Count', 'In stock', 'To buy', ...packHeading],
    ...items.map(({ color, count, inStock, toBuy, packs }) => [
      color.code,
      getColorName(color),
      toHex(color),
      count,
      inStock ?? '',
      toBuy,
      ...(pack ? [packs] : []),
    ]),
  ]);
}

function describeTotal(items: readonly ShoppingItem[], material: Material): string {
  const total = describeShopping(items, material);
  const pack = getPack(material);
  if (pack === null || pack.fixed || items.every(({ toBuy }) => toBuy === 0)) return total;
  const [one, many] = pack.noun;
  const reach = counted(Math.round(piecesPerPack(material)), craftOf(material).piece);
  return `${total}\n${capitalized(many)} are estimates, at ${reach} a ${one}.`;
}

/** Colours in `boughtCodes` are marked, and left out of the total. */
export function writeShoppingText(
  { name, paletteName, material }: Pattern,
  items: readonly ShoppingItem[],
  boughtCodes: readonly string[] = [],
): string {
  const isBought = ({ color }: ShoppingItem): boolean => boughtCodes.includes(color.code);
  const formatItem = (item: ShoppingItem): string =>
    `${isBought(item) ? '✓ ' : ''}${codeAndName(item.color)}: ${describeNeed(item, material)}`;
  const paragraphs = [
    [`Shopping list for ${name}`, paletteName, describeVariant(material)].filter(Boolean).join('\n'),
    items.map(formatItem).join('\n'),
    describeTotal(
      items.filter((item) => !isBought(item)),
      material,
    ),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
