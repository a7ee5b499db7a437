import type { Units } from './material';

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const LAYOUTS = ['standard', 'boards', 'stitch'] as const;
export type Layout = (typeof LAYOUTS)[number];

export interface PrintOptions {
  layout: Layout;
  paperSize: PaperSize;
  /** Each cell carries its code or symbol. A stitch chart always does. */
  showCodes: boolean;
  /** Cells between heavy lines in the standard layout. */
  gridEvery: number;
  units: Units;
  /** Boards layout: left and right swapped, for work that is ironed and then turned over. */
  mirrored: boolean;
  /** Boards layout: a page for each colour of each board. */
  colorAtATime: boolean;
  /** Stitch chart: black symbols on white. */
  blackAndWhite: boolean;
}

/** Where Letter is the usual paper, after Unicode CLDR's measurement data. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function freshPrintOptions(region: string | null): PrintOptions {
  return {
    layout: 'standard',
    paperSize: region !== null && LETTER_REGIONS.includes(region) ? 'Letter' : 'A4',
    showCodes: true,
    gridEvery: 10,
    units: region === 'US' ? 'in' : 'cm',
    mirrored: false,
    colorAtATime: false,
    blackAndWhite: false,
  };
}
