import { toHex } from '../pattern/color';
import { VARIANT_NAMES, type Craft } from '../pattern/crafts';
import { craftOf, piecesPerPack, type Material } from '../pattern/material';
import { codeAndName, colorName } from '../pattern/palette';
import type { Pattern } from '../pattern/pattern';
import type { ShoppingItem } from '../pattern/shopping';
import { capitalized, counted, withThousands } from '../pattern/wording';
import { writeCsv } from './csv';

/** Null where pieces are bought one by one, so that a count of packs would say nothing new. */
function packOf(material: Material): Craft['pack'] {
  return piecesPerPack(material) > 1 ? craftOf(material).pack : null;
}

export function writeShoppingCsv({ material }: Pattern, items: readonly ShoppingItem[]): string {
  const pack = packOf(material);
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

/** For example "2 bags (1,204 beads)" or "96 parts". */
function describeAmount(pieces: number, packs: number, material: Material): string {
  const craft = craftOf(material);
  const pack = packOf(material);
  if (pack === null) return counted(pieces, craft.pack?.noun ?? craft.piece);
  return `${counted(packs, pack.noun)} (${counted(pieces, craft.piece)})`;
}

function describeItem({ color, count, inStock, toBuy, packs }: ShoppingItem, material: Material): string {
  if (toBuy === 0) return `${codeAndName(color)}: in stock (${withThousands(count)} needed)`;
  const stock = inStock ? `, on top of ${withThousands(inStock)} in stock` : '';
  return `${codeAndName(color)}: ${describeAmount(toBuy, packs, material)}${stock}`;
}

function describeTotal(items: readonly ShoppingItem[], material: Material): string {
  const sum = (field: 'toBuy' | 'packs'): number => items.reduce((total, item) => total + item[field], 0);
  if (sum('toBuy') === 0) return 'Nothing to buy.';
  const total = `To buy: ${describeAmount(sum('toBuy'), sum('packs'), material)}`;
  const pack = packOf(material);
  if (pack === null || pack.fixed) return total;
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
    items.map((item) => describeItem(item, pattern.material)).join('\n'),
    describeTotal(items, pattern.material),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
