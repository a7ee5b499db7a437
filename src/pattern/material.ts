import type { GridSize } from './cells';
import { CRAFTS, MM_PER_INCH, type Craft, type CraftId, type Variant } from './crafts';
import type { Size } from './geometry';
import { splitIntoTiles, type Tile } from './tiles';
import { counted } from './wording';

/** What a pattern is made with: its craft, and the craft's figures as the user has set them. */
export interface Material {
  craft: CraftId;
  boardCells: number | null;
  pitchMm: number | null;
  /** Pieces in a pack; on cloth, stitches from a skein at 14 count with two strands. */
  packSize: number;
  strands: number;
  variant: Variant | null;
}

export const UNITS = ['cm', 'in'] as const;
export type Units = (typeof UNITS)[number];
export const MM_PER_UNIT: Record<Units, number> = { cm: 10, in: MM_PER_INCH };

/** Left around the stitching on every side, for the hoop and the framer. */
const CLOTH_MARGIN_MM = 75;

export function defaultMaterial(craft: CraftId): Material {
  const { boardChoices, pack, variants } = CRAFTS[craft];
  const { boardCells, pitchMm } = boardChoices[0];
  return {
    craft,
    boardCells,
    pitchMm,
    packSize: pack?.size ?? 1,
    strands: 2,
    variant: variants?.choices[0] ?? null,
  };
}

export function craftOf(material: Material): Craft {
  return CRAFTS[material.craft];
}

export function clothCount(pitchMm: number): number {
  return Math.round((10 * MM_PER_INCH) / pitchMm) / 10;
}

export function piecesPerPack(material: Material): number {
  const { packSize, pitchMm, strands } = material;
  if (!craftOf(material).onCloth || pitchMm === null) return packSize;
  return (packSize * clothCount(pitchMm) * 2) / (14 * strands);
}

export function packsFor(pieces: number, material: Material): number {
  return Math.ceil(pieces / piecesPerPack(material));
}

/** The boards in reading order; the whole pattern as one tile where the craft has none. */
export function boardsOf(size: GridSize, { boardCells }: Material): Tile[] {
  return splitIntoTiles(size, boardCells === null ? size : { columns: boardCells, rows: boardCells });
}

function describeLengths(millimetres: Size, units: Units, decimals: number): string {
  const inUnits = (length: number): number => Number((length / MM_PER_UNIT[units]).toFixed(decimals));
  return `${inUnits(millimetres.width)} × ${inUnits(millimetres.height)} ${units}`;
}

/** For example "29 × 29 cm"; null where cells have no physical size. */
export function describeFinishedSize(size: GridSize, { pitchMm }: Material, units: Units): string | null {
  if (pitchMm === null) return null;
  return describeLengths({ width: size.columns * pitchMm, height: size.rows * pitchMm }, units, 1);
}

/** The boards, plates or cloth to have ready, for example "4 boards (2 × 2)". */
export function describeBase(size: GridSize, material: Material, units: Units): string | null {
  const { board, onCloth } = craftOf(material);
  const { boardCells, pitchMm } = material;
  if (onCloth && pitchMm !== null) {
    const withMargins = (cells: number): number => cells * pitchMm + 2 * CLOTH_MARGIN_MM;
    const cloth = describeLengths(
      { width: withMargins(size.columns), height: withMargins(size.rows) },
      units,
      0,
    );
    return `${cloth} of ${clothCount(pitchMm)}-count cloth`;
  }
  if (board === null || boardCells === null) return null;
  const across = Math.ceil(size.columns / boardCells);
  const down = Math.ceil(size.rows / boardCells);
  return across * down === 1 ? counted(1, board) : `${counted(across * down, board)} (${across} × ${down})`;
}
