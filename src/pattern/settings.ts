import type { CraftId } from './crafts';
import type { Range } from './geometry';
import { defaultMaterial, type Material } from './material';
import { FRESH_OPTIONS, type ConversionOptions } from './options';
import { freshPrintOptions, type PrintOptions } from './print-options';

export const UNDO_DEPTH: Range = { min: 5, max: 50 };
export const GRID_EVERY: Range = { min: 2, max: 50 };

export type DefaultOptions = Pick<
  ConversionOptions,
  'paletteId' | 'columns' | 'style' | 'method' | 'dither' | 'ditherStrength' | 'colorLimit'
>;

/** Flat, so that one bad stored value resets nothing else. */
export interface Settings extends DefaultOptions, PrintOptions {
  undoDepth: number;
  showGrid: boolean;
  showBoardEdges: boolean;
  /** The board or cloth last used for each craft. */
  materials: Material[];
}

export function defaultOptionsIn(source: DefaultOptions): DefaultOptions {
  const { paletteId, columns, style, method, dither, ditherStrength, colorLimit } = source;
  return { paletteId, columns, style, method, dither, ditherStrength, colorLimit };
}

export function freshSettings(region: string | null): Settings {
  return {
    ...defaultOptionsIn(FRESH_OPTIONS),
    ...freshPrintOptions(region),
    undoDepth: 20,
    showGrid: true,
    showBoardEdges: false,
    materials: [],
  };
}

export function materialFor(craft: CraftId, settings: Settings): Material {
  return settings.materials.find((material) => material.craft === craft) ?? defaultMaterial(craft);
}
