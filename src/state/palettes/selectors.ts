import { BUILT_IN_PALETTES } from '../../pattern/built-in/palettes';
import type { Palette } from '../../pattern/palette';
import { stockFor } from '../../pattern/stock';
import { createAppSelector, type State } from '../root';

export const selectUserPalettes = createAppSelector([(state) => state.palettes.items], (items) =>
  items.map(({ palette }) => palette),
);

export const selectPalettes = createAppSelector([selectUserPalettes], (own): Palette[] => [
  ...own,
  ...BUILT_IN_PALETTES,
]);

export function findPalette(state: State, id: string | null): Palette | undefined {
  return selectPalettes(state).find((palette) => palette.id === id);
}

/** A palette that has been deleted falls back to the first built-in one. */
export function selectPalette(state: State, id: string): Palette {
  return findPalette(state, id) ?? BUILT_IN_PALETTES[0];
}

/** Returns the user copy of a built-in palette if one exists, otherwise the palette `id`. */
export function findEditablePalette(state: State, id: string | null): Palette | undefined {
  return stockFor(id, selectUserPalettes(state)) ?? findPalette(state, id);
}
