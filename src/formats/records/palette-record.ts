import * as v from 'valibot';
import { CRAFT_IDS } from '../../pattern/crafts';
import type { Palette } from '../../pattern/palette';
import { colors, timestamp } from './fields';
import { recordFormat } from './record';

/** A record's id is in its file name. */
export type StoredPalette = Omit<Palette, 'id' | 'kind'>;

export const paletteRecord = recordFormat<StoredPalette>(
  'palette',
  1,
  v.object({
    name: v.string(),
    sourceId: v.nullable(v.string()),
    craft: v.picklist(CRAFT_IDS),
    updatedAt: timestamp,
    colors,
  }),
  ({ name, sourceId, craft, updatedAt, colors: paletteColors }) => ({
    name,
    sourceId,
    craft,
    updatedAt,
    colors: paletteColors,
  }),
);
