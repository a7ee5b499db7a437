import { EMPTY, filledCells, type Cells, type GridSize } from '../../pattern/cells';
import { chartOf } from '../../pattern/chart';
import { usableColors, type PaletteColor } from '../../pattern/palette';
import { Refusal } from '../../pattern/refusal';
import { describeShortage } from '../../pattern/shopping';
import { newTemplate, type Template } from '../../pattern/template';
import { noticeShown } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import type { Thunk } from '../root';
import { reopenPicture } from '../workspace/picture-actions';
import { changeRecipe } from '../workspace/recipe-actions';
import { selectOptions, selectPicture, selectRecipe, selectWorkspacePalette } from '../workspace/selectors';
import { confirmCloseTemplate } from './saving';
import { requireTemplate } from './selectors';
import { templateOpened } from './slice';

const ERROR_TITLE = "Couldn't create the template";

export const NOTHING_IN_FRAME = 'There is nothing in the frame. Move the picture, or remove less background.';

function openNewTemplate(
  name: string,
  cells: Cells,
  colors: PaletteColor[],
  source: Template['source'],
): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { enqueueStorageJob }) => {
    const { material, style } = selectOptions(getState());
    const { id: paletteId, name: paletteName } = selectWorkspacePalette(getState());
    const template = newTemplate(
      { name, cells, colors, symbols: [], paletteId, paletteName, material, style },
      source,
    );
    await enqueueStorageJob(async () => dispatch(templateOpened({ template, file: null })));
    return true;
  };
}

/** Creates a template from the preview's conversion result. */
export function createTemplate(): Task<boolean> {
  return createTask(ERROR_TITLE, async ({ dispatch, getState, services, run, showBusy }) => {
    if (!(await dispatch(confirmCloseTemplate(selectPicture(getState())?.id)))) return false;
    const [picture, recipe] = [selectPicture(getState()), selectRecipe(getState())];
    if (!picture || !recipe || !services.conversion) throw new Refusal('Choose a picture first.');
    showBusy('Creating the template');
    const { cells, colors, missingPieces } = await run(services.conversion.join());
    if (chartOf({ cells, colors }).length === 0) throw new Refusal(NOTHING_IN_FRAME);
    if (missingPieces > 0) {
      const title = describeShortage(missingPieces, recipe.options.material);
      dispatch(noticeShown({ tone: 'info', title, detail: 'The shopping list shows what to buy.' }));
    }
    return dispatch(openNewTemplate(picture.name, cells, colors, { pictureId: picture.id, recipe }));
  });
}

export function createBlankTemplate(size: GridSize): Task<boolean> {
  return createTask(ERROR_TITLE, async ({ dispatch, getState }) => {
    const { onlyPresent, material } = selectOptions(getState());
    const colors = usableColors(selectWorkspacePalette(getState()), onlyPresent, material.variant);
    if (colors.length === 0) throw new Refusal('This palette has no colours turned on. Choose another.');
    return (
      (await dispatch(confirmCloseTemplate())) &&
      dispatch(openNewTemplate('My pattern', filledCells(size, EMPTY), colors, null))
    );
  });
}

/** Loads the open template's picture and recipe into the Workspace. */
export function adjustTemplate(): Task<boolean> {
  return async (dispatch, getState) => {
    const { source, name } = requireTemplate(getState());
    if (!source) return false;
    if (selectPicture(getState())?.id !== source.pictureId)
      return dispatch(reopenPicture({ ...source, pictureName: name }));
    dispatch(changeRecipe(() => source.recipe));
    return true;
  };
}
