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
const TINY_PICTURE_WIDTH = 31;

export function chosenMethod(method: Method, facts: PictureFacts): Exclude<Method, 'automatic'> {
  return method === 'automatic' ? facts.kind : method;
}

/** Changes options, keeping auto rows and the frame's shape in step so that cells stay square. */
export function withOptions(recipe: Recipe, change: Partial<ConversionOptions>): Recipe {
  const wanted = { ...recipe.options, ...change };
  const columns = clamp(wanted.columns, COLUMNS);
  const { subject } = recipe.framing;
  const wantedRows = wanted.rowsAuto ? Math.round((columns * subject.height) / subject.width) : wanted.rows;
  const rows = clamp(wantedRows, ROWS);
  const aspect = wanted.rowsAuto && rows === wantedRows ? aspectOf(subject) : columns / rows;
  const crop = reshapedCrop(recipe.framing, aspect);
  return { ...recipe, framing: { ...recipe.framing, crop }, options: { ...wanted, columns, rows } };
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
  const recipe = withOptions(
    { framing, adjustments: UNADJUSTED, options: defaults },
    { dither, rowsAuto: true },
  );
  if (facts.kind === 'pixel-art' && chosenMethod(defaults.method, facts) === 'pixel-art') {
    const { x, y, width, height } = facts.grid;
    return cellPerSpritePixel(recipe, facts.grid, { x, y, width, height });
  }
  const isTiny = facts.width >= COLUMNS.min && facts.width <= TINY_PICTURE_WIDTH;
  return isTiny ? withOptions(recipe, { columns: facts.width }) : recipe;
}
