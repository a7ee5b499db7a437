import type { Range } from './geometry';
import { defaultMaterial, type Material } from './material';

export const STYLES = ['pixels', 'dots', 'crosses'] as const;
export type Style = (typeof STYLES)[number];

export const METHODS = ['automatic', 'photo', 'artwork', 'pixel-art', 'classic'] as const;
export type Method = (typeof METHODS)[number];

export type ColorLimit = 'auto' | 'all' | number;

export const PERCENT: Range = { min: 0, max: 100 };

export interface ConversionOptions {
  paletteId: string;
  columns: number;
  rows: number;
  rowsAuto: boolean;
  style: Style;
  method: Method;
  dither: boolean;
  ditherStrength: number;
  colorLimit: ColorLimit;
  onlyPresent: boolean;
  /** Use no more of a colour than its quantity. */
  withinStock: boolean;
  material: Material;
}

export const FRESH_OPTIONS: ConversionOptions = {
  paletteId: 'hama-midi',
  columns: 58,
  rows: 58,
  rowsAuto: true,
  style: 'dots',
  method: 'automatic',
  dither: true,
  ditherStrength: 50,
  colorLimit: 'auto',
  onlyPresent: true,
  withinStock: false,
  material: defaultMaterial('midi-beads'),
};
