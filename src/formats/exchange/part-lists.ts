import { XMLBuilder } from 'fast-xml-parser';
import type { Variant } from '../../pattern/crafts';
import type { Palette } from '../../pattern/palette';
import type { Pattern } from '../../pattern/pattern';
import { Refusal } from '../../pattern/refusal';
import { shoppingList } from '../../pattern/shopping';
import { writeCsv } from '../csv';
import { idsOf } from './color-ids';

type Catalog = 'bricklink' | 'rebrickable';

interface Lot {
  part: string;
  color: string;
  quantity: number;
}

const PART_NUMBERS: Partial<Record<Variant, Record<Catalog, string>>> = {
  plate: { bricklink: '3024', rebrickable: '3024' },
  tile: { bricklink: '3070b', rebrickable: '3070b' },
  'round-plate': { bricklink: '4073', rebrickable: '6141' },
  'round-tile': { bricklink: '98138', rebrickable: '98138' },
};

function lotsToBuy(pattern: Pattern, stock: Palette | null, catalog: Catalog): Lot[] {
  const { variant } = pattern.material;
  const part = variant && PART_NUMBERS[variant]?.[catalog];
  if (!part) throw new Refusal('Choose the 1 × 1 part in Options first.');
  const items = shoppingList(pattern, stock);
  const wanted = items.filter(({ toBuy }) => toBuy > 0);
  if (wanted.length === 0) {
    const reason = items.length === 0 ? 'the template is empty' : 'your stock covers every part';
    throw new Refusal(`There is nothing to buy: ${reason}.`);
  }
  const colors = idsOf(wanted, catalog);
  // A list may name a part in a colour only once, and a user's palette can give two colours one id.
  const quantities = new Map<string, number>();
  colors.forEach((color, place) => quantities.set(color, (quantities.get(color) ?? 0) + wanted[place].toBuy));
  return Array.from(quantities, ([color, quantity]) => ({ part, color, quantity }));
}

/** BrickLink's upload page wants no XML declaration. */
export function writeBrickLinkList(pattern: Pattern, stock: Palette | null): string {
  const items = lotsToBuy(pattern, stock, 'bricklink').map(({ part, color, quantity }) => ({
    ITEMTYPE: 'P',
    ITEMID: part,
    COLOR: color,
    MINQTY: quantity,
  }));
  return new XMLBuilder({ format: true }).build({ INVENTORY: { ITEM: items } });
}

export function writeRebrickableList(pattern: Pattern, stock: Palette | null): string {
  const lots = lotsToBuy(pattern, stock, 'rebrickable');
  return writeCsv([['Part', 'Color', 'Quantity'], ...lots.map((lot) => [lot.part, lot.color, lot.quantity])]);
}
