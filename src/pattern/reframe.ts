import { aspectOf, fillWidth, fitWidth, limitZoomFactor, withAspect, withinReach } from './framing';
import { boundsOf, centerOf, clamp, rectAround, type Point, type Rect } from './geometry';
import { orientRect, orientSize, UPRIGHT, type Orientation } from './orientation';
import { UNADJUSTED, type PictureFacts } from './picture';
import { cellPerSpritePixel, chosenMethod, spritePixelSize, syncGridSize, type Recipe } from './recipe';

/** Ignores a non-finite `crop` (a gesture on a zero-size view), which JSON could not store. */
export function withCrop(recipe: Recipe, crop: Rect): Recipe {
  if (![crop.x, crop.y, crop.width, crop.height].every(Number.isFinite)) return recipe;
  return { ...recipe, framing: { ...recipe.framing, crop: withinReach(crop, recipe.framing.subject) } };
}

export function zoomed(recipe: Recipe, factor: number): Recipe {
  const { crop } = recipe.framing;
  const allowed = limitZoomFactor(recipe.framing, factor);
  if (Math.abs(allowed - 1) < 1e-9) return recipe;
  return withCrop(
    recipe,
    rectAround(centerOf(crop), { width: crop.width / allowed, height: crop.height / allowed }),
  );
}

/** Moves the picture by a share of the frame's size. */
export function nudged(recipe: Recipe, by: Point): Recipe {
  const { crop } = recipe.framing;
  return withCrop(recipe, { ...crop, x: crop.x - by.x * crop.width, y: crop.y - by.y * crop.height });
}

function centered(recipe: Recipe, widthFor: typeof fitWidth): Recipe {
  const { subject, crop } = recipe.framing;
  const aspect = aspectOf(crop);
  const sameShape = Math.abs(aspect / aspectOf(subject) - 1) < 1e-9;
  return withCrop(
    recipe,
    sameShape ? subject : rectAround(centerOf(subject), withAspect(widthFor(subject, aspect), aspect)),
  );
}

export function fitted(recipe: Recipe): Recipe {
  return centered(recipe, fitWidth);
}

export function filled(recipe: Recipe): Recipe {
  return centered(recipe, fillWidth);
}

export function isCellPerPixel({ framing, options }: Recipe, facts: PictureFacts): boolean {
  const pixelsAcross = framing.crop.width / spritePixelSize(facts.grid, framing).width;
  return facts.kind === 'pixel-art' && Math.abs(pixelsAcross - options.columns) < 0.01;
}

/** Whether the user has kept the sprite's own size. Unlike `isCellPerPixel`, it stays true after a zoom. */
function hasSpriteSize(recipe: Recipe, facts: PictureFacts): boolean {
  if (facts.kind !== 'pixel-art') return false;
  const { columns } = cellPerSpritePixel(recipe, facts.grid, recipe.framing.subject).options;
  return columns === recipe.options.columns || isCellPerPixel(recipe, facts);
}

/** Gives each sprite pixel inside the crop one cell. */
export function snapToSpritePixels(recipe: Recipe, { grid }: PictureFacts): Recipe {
  const { subject, crop } = recipe.framing;
  const pixel = spritePixelSize(grid, recipe.framing);
  const snapX = (x: number): number =>
    subject.x + pixel.width * Math.round(clamp(x - subject.x, { min: 0, max: subject.width }) / pixel.width);
  const snapY = (y: number): number =>
    subject.y +
    pixel.height * Math.round(clamp(y - subject.y, { min: 0, max: subject.height }) / pixel.height);
  const [x, y] = [snapX(crop.x), snapY(crop.y)];
  const width = Math.max(pixel.width, snapX(crop.x + crop.width) - x);
  const height = Math.max(pixel.height, snapY(crop.y + crop.height) - y);
  return cellPerSpritePixel(recipe, grid, { x, y, width, height });
}

/** Frames all of `subject`. A sprite at one cell per pixel stays so. */
export function frameSubject(recipe: Recipe, facts: PictureFacts, subject: Rect): Recipe {
  if (hasSpriteSize(recipe, facts)) return cellPerSpritePixel(recipe, facts.grid, subject);
  const { framing, options } = recipe;
  if (!options.rowsAuto) return fitted({ ...recipe, framing: { ...framing, subject } });
  return syncGridSize({ ...recipe, framing: { ...framing, subject, crop: subject } });
}

/** Restores the initial framing and adjustments, keeping the current options. */
export function withPictureReset(recipe: Recipe, facts: PictureFacts): Recipe {
  const { framing, options } = recipe;
  const upright = { ...recipe, adjustments: UNADJUSTED, framing: { ...framing, orientation: UPRIGHT } };
  if (facts.kind !== 'pixel-art') return frameSubject(upright, facts, boundsOf(facts));

  const { x, y, width, height } = facts.grid;
  const spriteBounds = { x, y, width, height };
  if (hasSpriteSize(recipe, facts)) return cellPerSpritePixel(upright, facts.grid, spriteBounds);
  const usesSpriteGrid = chosenMethod(options.method, facts) === 'pixel-art';
  return frameSubject(upright, facts, usesSpriteGrid ? spriteBounds : boundsOf(facts));
}

function reoriented(
  recipe: Recipe,
  facts: PictureFacts,
  move: Orientation,
  orientation: Orientation,
): Recipe {
  const { subject, crop, orientation: before } = recipe.framing;
  const moved = (rect: Rect): Rect => orientRect(rect, orientSize(facts, before), move);
  return { ...recipe, framing: { orientation, subject: moved(subject), crop: moved(crop) } };
}

export function mirrored(recipe: Recipe, facts: PictureFacts): Recipe {
  const before = recipe.framing.orientation;
  const after = { mirrored: !before.mirrored, quarterTurns: (4 - before.quarterTurns) % 4 };
  return reoriented(recipe, facts, { ...UPRIGHT, mirrored: true }, after);
}

/** A quarter turn clockwise. */
export function rotated(recipe: Recipe, facts: PictureFacts): Recipe {
  const before = recipe.framing.orientation;
  const after = { ...before, quarterTurns: (before.quarterTurns + 1) % 4 };
  const turned = reoriented(recipe, facts, { ...UPRIGHT, quarterTurns: 1 }, after);
  return isCellPerPixel(recipe, facts)
    ? cellPerSpritePixel(turned, facts.grid, turned.framing.subject)
    : syncGridSize(turned);
}
