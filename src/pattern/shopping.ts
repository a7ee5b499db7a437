import { chartOf, type ColorCount } from './chart';
import { packsFor } from './material';
import type { Palette } from './palette';
import type { Pattern } from './pattern';

export interface ShoppingItem extends ColorCount {
  /** Pieces at hand; null where the user has not counted them. */
  inStock: number | null;
  /** Pieces still needed. */
  toBuy: number;
  /** `toBuy` in bags, skeins, parts or stacks, rounded up. */
  packs: number;
}

export function shoppingList(pattern: Pattern, stock: Palette | null): ShoppingItem[] {
  const atHand = stock?.colors.filter((color) => color.enabled) ?? [];
  const quantities = new Map(atHand.map((color) => [color.code, color.quantity]));
  return chartOf(pattern).map((entry) => {
    const inStock = quantities.get(entry.color.code) ?? null;
    const toBuy = Math.max(0, entry.count - (inStock ?? 0));
    return { ...entry, inStock, toBuy, packs: packsFor(toBuy, pattern.material) };
  });
}
