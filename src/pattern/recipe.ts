import { COLUMNS, ROWS } from './cells';
import { aspectOf, reshapedCrop, type Framing } from './framing';
import { boundsOf, clamp, type Rect, type Size } from './geometry';
import type { ConversionOptions, Method } from './options';
import { orientSize, UPRIGHT } from './orientation';
import { UNADJUSTED, type Adjustments, type PictureFacts, type SpriteGrid } from './picture';

/** Everything that turns a picture into cells, apart from the palette's colours. One undo step. */
export interface Recipe {
  framing: Framing;
  adjustments: Adjustments;
  options: ConversionOptions;
}

/** Pictures up to this wide start at one cell per pixel in every method. */
export const TINY_PICTURE_WIDTH = 31;

export function chosenMethod(method: Method, facts: PictureFacts): Exclude<Method, 'automatic'> {
  return method === 'automatic' ? facts.kind : method;
}

/** Clamps the grid size, recomputes auto rows and reshapes the crop to match, so that cells stay square. */
export function syncGridSize(recipe: Recipe): Recipe {
  const { framing, options } = recipe;
  const { subject } = framing;
  const columns = clamp(options.columns, COLUMNS);
  const unclampedRows = options.rowsAuto
    ? Math.round((columns * subject.height) / subject.width)
    : options.rows;
  const rows = clamp(unclampedRows, ROWS);
  const aspect = options.rowsAuto && rows === unclampedRows ? aspectOf(subject) : columns / rows;
  const crop = reshapedCrop(framing, aspect);
  return { ...recipe, framing: { ...framing, crop }, options: { ...options, columns, rows } };
}

/** Only a size option in `change` recomputes rows, because a stretched sprite's rows differ from auto rows. */
export function withOptions(recipe: Recipe, change: Partial<ConversionOptions>): Recipe {
  const changed = { ...recipe, options: { ...recipe.options, ...change } };
  const changesSize = 'columns' in change || 'rows' in change || 'rowsAuto' in change;
  return changesSize ? syncGridSize(changed) : changed;
}

/** The size of one sprite pixel in the oriented picture. */
export function spritePixelSize(grid: SpriteGrid, framing: Framing): Size {
  return orientSize(
    { width: grid.width / grid.columns, height: grid.height / grid.rows },
    framing.orientation,
  );
}

/** One cell for each sprite pixel of `subject`. Past the size limits the frame takes the middle, or adds margins. */
export function cellPerSpritePixel(recipe: Recipe, grid: SpriteGrid, subject: Rect): Recipe {
  const pixel = spritePixelSize(grid, recipe.framing);
  const across = Math.round(subject.width / pixel.width);
  const down = Math.round(subject.height / pixel.height);
  const columns = clamp(across, COLUMNS);
  const rows = clamp(down, ROWS);
  const crop = {
    x: subject.x + Math.trunc((across - columns) / 2) * pixel.width,
    y: subject.y + Math.trunc((down - rows) / 2) * pixel.height,
    width: columns * pixel.width,
    height: rows * pixel.height,
  };
  return {
    ...recipe,
    framing: { ...recipe.framing, subject, crop },
    options: { ...recipe.options, columns, rows, rowsAuto: columns === across && rows === down },
  };
}

export function spriteExceedsLimits({ columns, rows }: SpriteGrid): boolean {
  return columns > COLUMNS.max || rows > ROWS.max;
}

/** How a newly loaded picture starts, given the user's default options. */
export function startingRecipe(facts: PictureFacts, defaults: ConversionOptions): Recipe {
  const whole = boundsOf(facts);
  const dither = defaults.dither && (defaults.method !== 'automatic' || facts.kind === 'photo');
  const framing = { orientation: UPRIGHT, subject: whole, crop: whole };
  const options = { ...defaults, dither, rowsAuto: true };
  const recipe = syncGridSize({ framing, adjustments: UNADJUSTED, options });
  if (facts.kind === 'pixel-art' && chosenMethod(defaults.method, facts) === 'pixel-art') {
    const { x, y, width, height } = facts.grid;
    return cellPerSpritePixel(recipe, facts.grid, { x, y, width, height });
  }
  const isTiny = facts.width >= COLUMNS.min && facts.width <= TINY_PICTURE_WIDTH;
  return isTiny ? withOptions(recipe, { columns: facts.width }) : recipe;
}
