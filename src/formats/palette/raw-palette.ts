import type { CraftId } from '../../pattern/crafts';

export const CHANNELS = ['red', 'green', 'blue'] as const;

export type Field =
  | (typeof CHANNELS)[number]
  | 'code'
  | 'name'
  | 'hex'
  | 'quantity'
  | 'finish'
  | 'translucent'
  | 'enabled'
  | 'discontinued'
  | 'replacedBy'
  | 'alias'
  | 'bricklink'
  | 'rebrickable'
  | 'block'
  | 'topHex';

/** A colour as a file spells it, before any check. */
export interface RawColor {
  /** Where a person finds it, such as "Line 7". */
  place: string;
  fields: Partial<Record<Field, string>>;
  variants?: string[];
}

/** What every kind of palette file is read into, so that all of them are checked in one way. */
export interface RawPalette {
  name?: string;
  craft?: CraftId;
  colors: RawColor[];
  /** Entries too malformed to be among `colors`. Each has a fault. */
  unreadColors?: number;
  /** What the file calls the hex field, where that is not "hex". */
  hexField?: string;
  /** Faults in the file's structure. */
  faults: string[];
}
