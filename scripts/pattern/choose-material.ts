import { CRAFT_IDS, CRAFTS, type CraftId } from '../../src/pattern/crafts';
import { craftOf, defaultMaterial, type Material } from '../../src/pattern/material';
import { FRESH_OPTIONS } from '../../src/pattern/options';
import { Refusal } from '../../src/pattern/refusal';
import type { Request } from './request';

/** For a file that does not say: where the app would ask, the format that was asked for is the best clue. */
export function fallbackCraft({ format }: Request): CraftId {
  const fitting = CRAFT_IDS.find((id) => CRAFTS[id].exchangeFormats.some((offered) => offered === format));
  return fitting ?? FRESH_OPTIONS.material.craft;
}

/** Applies `--craft` and `--variant`. */
export function chooseMaterial(own: Material, { craft = own.craft, variant }: Request): Material {
  const material = craft === own.craft ? own : defaultMaterial(craft);
  if (variant === undefined) return material;
  const { name, variants } = craftOf(material);
  if (variants?.choices.includes(variant)) return { ...material, variant };
  throw new Refusal(
    `--variant ${variant} does not fit the craft "${name}", which has ${variants?.choices.join(', ') ?? 'none'}.`,
  );
}
