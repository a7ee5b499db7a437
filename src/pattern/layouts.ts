import { craftOf, type Material } from './material';
import { LAYOUTS, type Layout } from './print-options';

/** The print layouts that fit the craft, the standard one first. */
export function layoutsFor(material: Material): Layout[] {
  const { board, onCloth } = craftOf(material);
  const fits: Record<Layout, boolean> = {
    standard: true,
    boards: board !== null && material.boardCells !== null,
    stitch: onCloth,
  };
  return LAYOUTS.filter((layout) => fits[layout]);
}
