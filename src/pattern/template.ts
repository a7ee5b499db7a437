import { sizeOf, type Cells, type GridSize } from './cells';
import type { Pattern } from './pattern';
import type { Recipe } from './recipe';
import { assignSymbols } from './symbols';

export const BUILD_ORDERS = ['color', 'row'] as const;

/** Where the crafter has got to in Build mode. */
export interface BuildPlace {
  board: number;
  order: (typeof BUILD_ORDERS)[number];
  /** Which of the board's colours or rows, from 0. */
  step: number;
}

/** The part of a template that editing and building change, and that one undo step restores. */
export interface Handiwork {
  cells: Cells;
  /** 1 where a cell is ticked off, otherwise 0. */
  done: Cells;
}

/** A pattern, with all that its owner has done with it. */
export interface Template extends Pattern, Handiwork {
  createdAt: string;
  /** Null for a template that was imported or started blank. */
  source: { pictureId: string; recipe: Recipe } | null;
  handEdited: boolean;
  place: BuildPlace;
  /** Codes ticked on the shopping list. */
  bought: string[];
  stockDeducted: boolean;
}

export function nothingDone({ columns, rows }: GridSize): Cells {
  return new Array<number[]>(rows).fill(new Array<number>(columns).fill(0));
}

export function newTemplate(pattern: Pattern, source: Template['source'] = null): Template {
  return {
    ...pattern,
    symbols: assignSymbols(pattern),
    createdAt: new Date().toISOString(),
    source,
    handEdited: false,
    done: nothingDone(sizeOf(pattern.cells)),
    place: { board: 0, order: 'color', step: 0 },
    bought: [],
    stockDeducted: false,
  };
}

/** Whether it holds anything that creating it again would not bring back. */
export function hasHandiwork({ handEdited, bought, done }: Template): boolean {
  return handEdited || bought.length > 0 || done.some((row) => row.includes(1));
}
