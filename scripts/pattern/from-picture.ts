import { basename } from 'node:path';
import { convert } from '../../src/convert/convert';
import { loadPicture } from '../../src/convert/load-picture';
import { COLUMNS, ROWS } from '../../src/pattern/cells';
import { craftOf, defaultMaterial } from '../../src/pattern/material';
import { FRESH_OPTIONS } from '../../src/pattern/options';
import type { Palette } from '../../src/pattern/palette';
import { nameFromFile, type Pattern } from '../../src/pattern/pattern';
import type { PictureFacts } from '../../src/pattern/picture';
import {
  chosenMethod,
  spriteExceedsLimits,
  startingRecipe,
  withOptions,
  type Recipe,
} from '../../src/pattern/recipe';
import { counted } from '../../src/pattern/wording';
import { finish } from '../../src/pattern/work';
import { readPicture } from '../node/read-picture';
import { chooseMaterial } from './choose-material';
import type { Request, Say } from './request';

/** As in the app: the picture starts from the defaults, and then what was typed wins. */
function recipeFor(facts: PictureFacts, request: Request, palette: Palette): Recipe {
  const { method = FRESH_OPTIONS.method } = request.options;
  const material = chooseMaterial(defaultMaterial(palette.craft), request);
  const start = startingRecipe(facts, { ...FRESH_OPTIONS, method, paletteId: palette.id, material });
  return withOptions(start, request.options);
}

function sayIfSpriteIsTooLarge(facts: PictureFacts, { options, framing }: Recipe, say: Say): void {
  const { kind, grid } = facts;
  if (kind !== 'pixel-art' || chosenMethod(options.method, facts) !== kind || !spriteExceedsLimits(grid))
    return;
  const isCropped = grid.width - framing.crop.width >= 1 || grid.height - framing.crop.height >= 1;
  const outcome = isCropped ? 'the pattern shows only its middle' : 'it is reduced to fit';
  say(
    `This sprite is ${grid.columns} × ${grid.rows}, beyond the limit of ${COLUMNS.max} × ${ROWS.max}, so ${outcome}.`,
  );
}

export async function fromPicture(
  path: string,
  request: Request,
  palette: Palette,
  say: Say,
): Promise<Pattern> {
  const picture = finish(loadPicture(await readPicture(path)));
  const recipe = recipeFor(picture.facts, request, palette);
  const { cells, colors, missingPieces } = finish(convert(picture, recipe, palette));
  const { material, style } = recipe.options;
  sayIfSpriteIsTooLarge(picture.facts, recipe, say);
  if (missingPieces > 0)
    say(`The stock is not enough: ${counted(missingPieces, craftOf(material).piece)} missing.`);
  return {
    name: nameFromFile(basename(path), 'Pattern'),
    cells,
    colors,
    symbols: [],
    paletteName: palette.name,
    paletteId: palette.id,
    material,
    style,
  };
}
