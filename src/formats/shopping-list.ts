import { toHex } from '../pattern/color';
import { VARIANT_NAMES } from '../pattern/crafts';
import { craftOf, piecesPerPack, type Material } from '../pattern/material';
import { codeAndName, colorName } from '../pattern/palette';
import type { Pattern } from '../pattern/pattern';
import { describeNeed, describeShopping, getPack, type ShoppingItem } from '../pattern/shopping';
import { capitalized, counted } from '../pattern/wording';
import { writeCsv } from './csv';

export function writeShoppingCsv({ material }: Pattern, items: readonly ShoppingItem[]): string {
  const pack = getPack(material);
  const packHeading = pack ? [`${capitalized(pack.noun[1])}${pack.fixed ? '' : ' (estimate)'}`] : [];
  return writeCsv([
    ['Code', 'Name', 'Hex', 'Count', 'In stock', 'To buy', ...packHeading],
    ...items.map(({ color, count, inStock, toBuy, packs }) => [
      color.code,
      colorName(color),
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

function describeRange({ paletteName, material }: Pattern): string {
  const { variants } = craftOf(material);
  if (variants === null || material.variant === null) return paletteName;
  return `${paletteName}\n${variants.label}: ${VARIANT_NAMES[material.variant]}`;
}

export function writeShoppingText(pattern: Pattern, items: readonly ShoppingItem[]): string {
  const paragraphs = [
    `Shopping list for ${pattern.name}\n${describeRange(pattern)}`,
    items.map((item) => `${codeAndName(item.color)}: ${describeNeed(item, pattern.material)}`).join('\n'),
    describeTotal(items, pattern.material),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
