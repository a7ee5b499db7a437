import { FRESH_OPTIONS, type ConversionOptions } from '../../pattern/options';
import type { Palette } from '../../pattern/palette';
import type { Recipe } from '../../pattern/recipe';
import { defaultOptionsIn, materialFor } from '../../pattern/settings';
import { selectPalette } from '../palettes/selectors';
import { createAppSelector, type State } from '../root';
import { selectSettings } from '../settings/slice';
import type { WorkspacePicture } from './slice';

export function selectPicture(state: State): WorkspacePicture | null {
  return state.workspace.framed?.picture ?? null;
}

/** The initial options for a new picture. */
export const selectStartingOptions = createAppSelector(
  [
    selectSettings,
    (state) => selectPalette(state, state.settings.paletteId).craft,
    (state) => state.workspace.pendingOptions,
  ],
  (settings, craft, pendingOptions): ConversionOptions => {
    const options = {
      ...FRESH_OPTIONS,
      ...defaultOptionsIn(settings),
      material: materialFor(craft, settings),
      ...pendingOptions,
    };
    return options.rowsAuto ? { ...options, rows: options.columns } : options;
  },
);

function selectStoredOptions(state: State): ConversionOptions {
  return state.workspace.framed?.recipe.options ?? selectStartingOptions(state);
}

export function selectWorkspacePalette(state: State): Palette {
  return selectPalette(state, selectStoredOptions(state).paletteId);
}

/** The material follows the palette, whose craft may have changed since the options were set. */
export const selectOptions = createAppSelector(
  [selectStoredOptions, (state) => selectWorkspacePalette(state).craft, selectSettings],
  (options, craft, settings) =>
    options.material.craft === craft ? options : { ...options, material: materialFor(craft, settings) },
);

export const selectRecipe = createAppSelector(
  [(state) => state.workspace.framed?.recipe, selectOptions],
  (recipe, options): Recipe | null => (recipe ? { ...recipe, options } : null),
);

export function selectCanUndo(state: State): boolean {
  return Boolean(state.workspace.framed?.past.length);
}
