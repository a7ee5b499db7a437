import { sizeOf, type Cells, type GridSize } from './cells';
import type { Pattern } from './pattern';
import type { Recipe } from './recipe';
import { assignSymbols } from './symbols';

export const BUILD_ORDERS = ['color', 'row'] as const;

/** The current board and step in Build mode. */
export interface BuildPosition {
  board: number;
  order: (typeof BUILD_ORDERS)[number];
  /** Zero-based index into the board's colours or rows. */
  step: number;
}

/** The part of a template that editing and building change, and that one undo step restores. */
export interface GridState {
  cells: Cells;
  /** 1 where a cell is ticked off, otherwise 0. */
  done: Cells;
}

/** A pattern with its source, edits, build progress and shopping state. */
export interface Template extends Pattern, GridState {
  createdAt: string;
  /** Null for a template that was imported or started blank. */
  source: { pictureId: string; recipe: Recipe } | null;
  handEdited: boolean;
  buildPosition: BuildPosition;
  /** Codes ticked on the shopping list. */
  bought: string[];
  stockDeducted: boolean;
}

export function createZeroGrid({ columns, rows }: GridSize): Cells {
  return new Array<number[]>(rows).fill(new Array<number>(columns).fill(0));
}

export function newTemplate(pattern: Pattern, source: Template['source'] = null): Template {
  return {
    ...pattern,
    symbols: assignSymbols(pattern),
    createdAt: new Date().toISOString(),
    source,
    handEdited: false,
    done: createZeroGrid(sizeOf(pattern.cells)),
    buildPosition: { board: 0, order: 'color', step: 0 },
    bought: [],
    stockDeducted: false,
  };
}

/** Whether the template has edits, ticks or purchases that a new conversion would discard. */
export function hasManualChanges({ handEdited, bought, done }: Template): boolean {
  return handEdited || bought.length > 0 || done.some((row) => row.includes(1));
}
