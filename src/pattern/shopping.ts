import { chartOf, type ColorCount } from './chart';
import { VARIANT_NAMES, type Craft } from './crafts';
import { craftOf, packsFor, piecesPerPack, type Material } from './material';
import type { Palette } from './palette';
import type { Pattern } from './pattern';
import { counted, withThousands } from './wording';

export interface ShoppingItem extends ColorCount {
  /** Pieces at hand; null where the user has not counted them. */
  inStock: number | null;
  /** Pieces still needed. */
  toBuy: number;
  /** `toBuy` in bags, skeins, parts or stacks, rounded up. */
  packs: number;
}

export function shoppingList(
  pattern: Pick<Pattern, 'cells' | 'colors' | 'material'>,
  stock: Palette | null,
): ShoppingItem[] {
  const atHand = stock?.colors.filter((color) => color.enabled) ?? [];
  const quantities = new Map(atHand.map((color) => [color.code, color.quantity]));
  return chartOf(pattern).map((entry) => {
    const inStock = quantities.get(entry.color.code) ?? null;
    const toBuy = Math.max(0, entry.count - (inStock ?? 0));
    return { ...entry, inStock, toBuy, packs: packsFor(toBuy, pattern.material) };
  });
}

/** Returns null if pieces are sold individually. */
export function getPack(material: Material): Craft['pack'] {
  return piecesPerPack(material) > 1 ? craftOf(material).pack : null;
}

/** For example "2 bags (1,204 beads)" or "96 parts". */
function describeAmount(pieces: number, packs: number, material: Material): string {
  const craft = craftOf(material);
  const pack = getPack(material);
  if (pack === null) return counted(pieces, craft.pack?.noun ?? craft.piece);
  return `${counted(packs, pack.noun)} (${counted(pieces, craft.piece)})`;
}

export function describeNeed({ count, inStock, toBuy, packs }: ShoppingItem, material: Material): string {
  if (toBuy === 0) return `in stock (${withThousands(count)} needed)`;
  return (
    describeAmount(toBuy, packs, material) + (inStock ? `, on top of ${withThousands(inStock)} in stock` : '')
  );
}

export function describeShopping(items: readonly ShoppingItem[], material: Material): string {
  const sum = (field: 'toBuy' | 'packs'): number => items.reduce((total, item) => total + item[field], 0);
  return sum('toBuy') === 0
    ? 'Nothing to buy.'
    : `To buy: ${describeAmount(sum('toBuy'), sum('packs'), material)}`;
}

/** For example "1 × 1 part: Plate". Null if the craft has no variants. */
export function describeVariant(material: Material): string | null {
  const { variants } = craftOf(material);
  return variants && material.variant && `${variants.label}: ${VARIANT_NAMES[material.variant]}`;
}

export function describeShortage(missingCount: number, material: Material): string {
  return `Your stock is ${counted(missingCount, craftOf(material).piece)} short`;
}
