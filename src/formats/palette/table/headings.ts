import type { Variant } from '../../../pattern/crafts';
import { CHANNELS, type Field } from '../raw-palette';

/** Where each field is in a row. A part's column lists its element numbers, and is empty where it is not made. */
export type Columns = Partial<Record<Field | Variant, number>>;

/** Spelt as `simplified` leaves them. Where a table has several for one field, the earliest here wins. */
const HEADINGS: Partial<Record<keyof Columns, string>> = {
  code:
    'code colorcode beadcode flosscode threadcode productcode itemcode number colornumber colorno beadnumber ' +
    'flossnumber threadnumber itemnumber itemno floss thread dmc dmccode dmcnumber anchor hama perler artkal ' +
    'nabbi mard sku ref reference colorid id no nr num nummer farbnummer numéro código codice kod 色号 编号',
  name:
    'name colorname beadname flossname threadname description label title color ' +
    'farbname farbe bezeichnung nom couleur nombre nome naam kleur navn namn 名称 颜色',
  hex: 'hex hexcode hexcolor colorhex hexvalue rgbhex hexadecimal html htmlcode rgb rgbcode rgbcolor rgbvalue',
  red: 'r red rgbr rot rouge rojo',
  green: 'g green rgbg grün vert verde',
  blue: 'b blue rgbb blau bleu azul',
  quantity:
    'quantity qty stock instock quantityinstock onhand athand owned inventory amount count pieces pcs ' +
    'anzahl menge bestand quantité cantidad aantal antal 数量 库存',
  finish: 'finish',
  translucent: 'istrans transparent translucent',
  enabled: 'enabled present active',
  discontinued: 'discontinued',
  replacedBy: 'replacedby',
  alias: 'alias altcode altname rebrickablename',
  bricklink: 'bricklinkid bricklinkcolorid blid',
  rebrickable: 'rebrickableid rebrickablecolorid',
  block: 'blockid minecraftid',
  topHex: 'tophex',
  plate: 'plateelements',
  tile: 'tileelements',
  'round-plate': 'roundplateelements',
  'round-tile': 'roundtileelements',
};

const MAX_HEADING_LENGTH = 60;

function simplified(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/colour/g, 'color')
    .replace(/\(.*\)|\[.*\]|[\s_.:#*?-]/g, '');
}

/** The fields that a row names, if it is a header. */
export function headedColumns(cells: readonly string[]): Columns {
  const headings = cells.map(simplified);
  const found = Object.entries(HEADINGS).flatMap(([field, spellings]): [string, number][] => {
    const heading = spellings.split(' ').find((spelling) => headings.includes(spelling));
    return heading ? [[field, headings.indexOf(heading)]] : [];
  });
  // "Red" or "B" without the other two is a colour's name or code.
  const others = found.filter(([field]) => !CHANNELS.some((channel) => channel === field));
  return Object.fromEntries(found.length - others.length === CHANNELS.length ? found : others);
}

export function namesThread(cells: readonly string[]): boolean {
  return cells.some((cell) => /^(floss|thread|dmc|anchor)/.test(simplified(cell)));
}
