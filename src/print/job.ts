import { countCells } from '../pattern/cells';
import { chartOf, type ColorCount } from '../pattern/chart';
import type { Craft } from '../pattern/crafts';
import type { Rect } from '../pattern/geometry';
import { craftOf } from '../pattern/material';
import type { Steps } from '../pattern/page';
import type { Pattern } from '../pattern/pattern';
import type { PrintOptions } from '../pattern/print-options';
import { bodyOf, PAPER } from './paper';
import type { Sheet } from './sheet';

/** What every page of one printout shares. */
export interface Job {
  /** As it is printed, so already mirrored where `mirrored` is set. */
  pattern: Pattern;
  mirrored: boolean;
  options: PrintOptions;
  craft: Craft;
  chart: ColorCount[];
  body: Rect;
}

/** A page after the cover. */
export interface PagePlan {
  heading: string;
  note: string;
  /** The cells that it shows, if any. Pages that show the same cells share this object. */
  area?: Rect;
  drawBody(sheet: Sheet): Steps;
}

/** The number of the first page that shows each part of the pattern. */
export type PageMap = ReadonlyMap<Rect, number>;

export function makeJob(pattern: Pattern, options: PrintOptions): Job {
  const mirrored = options.mirrored && options.layout === 'boards';
  return {
    pattern: mirrored ? { ...pattern, cells: pattern.cells.map((row) => row.slice().reverse()) } : pattern,
    mirrored,
    options,
    craft: craftOf(pattern.material),
    chart: chartOf(pattern),
    body: bodyOf(PAPER[options.paperSize]),
  };
}

export function chartOfArea({ pattern }: Job, area: Rect): ColorCount[] {
  return chartOf(pattern, countCells(pattern.cells, pattern.colors.length, area));
}
