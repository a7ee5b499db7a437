import { CRAFT_IDS, CRAFTS, type CraftId, type Variant } from '../../src/pattern/crafts';
import { craftOf, defaultMaterial, type Material } from '../../src/pattern/material';
import { FRESH_OPTIONS } from '../../src/pattern/options';
import { Refusal } from '../../src/pattern/refusal';
import type { Request } from './request';

/** For a file that specifies no craft: infers it from `--format`, where the app would prompt the user. */
export function inferCraft({ format }: Request): CraftId {
  const matchingCraft = CRAFT_IDS.find((id) =>
    CRAFTS[id].exchangeFormats.some((offered) => offered === format),
  );
  return matchingCraft ?? FRESH_OPTIONS.material.craft;
}

function applyVariant(material: Material, variant: Variant | undefined): Material {
  if (variant === undefined) return material;
  const { name, variants } = craftOf(material);
  if (variants?.choices.includes(variant)) return { ...material, variant };
  throw new Refusal(
    `--variant ${variant} does not fit the craft "${name}", which has ${variants?.choices.join(', ') ?? 'none'}.`,
  );
}

function applyBoardSize(material: Material, boardCells: number | undefined): Material {
  if (boardCells === undefined) return material;
  const { name, board } = craftOf(material);
  if (board !== null) return { ...material, boardCells };
  throw new Refusal(`--board-size ${boardCells} does not fit the craft "${name}", which has no boards.`);
}

/** Applies `--craft`, `--variant` and `--board-size` to `base`. */
export function chooseMaterial(
  base: Material,
  { craft = base.craft, variant, boardCells }: Request,
): Material {
  const material = craft === base.craft ? base : defaultMaterial(craft);
  return applyBoardSize(applyVariant(material, variant), boardCells);
}
