import { findContentBounds } from '../../convert/content-bounds';
import type { Material } from '../../pattern/material';
import type { ConversionOptions } from '../../pattern/options';
import type { Adjustments, BackgroundRemoval, PictureFacts } from '../../pattern/picture';
import { withOptions, type Recipe } from '../../pattern/recipe';
import { frameSubject, withPictureReset } from '../../pattern/reframe';
import { materialFor } from '../../pattern/settings';
import { noticeShown } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import { selectPalette } from '../palettes/selectors';
import type { Thunk } from '../root';
import { changeSettings } from '../settings/actions';
import { selectOptions, selectPicture, selectRecipe } from './selectors';
import { historyReplaced, pendingOptionsChanged, recipeChanged } from './slice';

/** Adds an undo step. Consecutive changes with the same `gesture` id are merged into one. */
export function changeRecipe(
  change: (recipe: Recipe, facts: PictureFacts) => Recipe,
  gesture: string | null = null,
): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const [recipe, picture] = [selectRecipe(state), selectPicture(state)];
    if (recipe && picture)
      dispatch(
        recipeChanged({
          recipe: change(recipe, picture.facts),
          gesture,
          undoDepth: state.settings.undoDepth,
        }),
      );
  };
}

export function changeOptions(change: Partial<ConversionOptions>, gesture?: string): Thunk {
  return (dispatch, getState) => {
    if (selectPicture(getState())) dispatch(changeRecipe((recipe) => withOptions(recipe, change), gesture));
    else dispatch(pendingOptionsChanged(change));
  };
}

export function choosePalette(paletteId: string): Thunk {
  return (dispatch, getState) => {
    const { craft } = selectPalette(getState(), paletteId);
    const { material } = selectOptions(getState());
    dispatch(
      changeOptions({
        paletteId,
        material: material.craft === craft ? material : materialFor(craft, getState().settings),
      }),
    );
  };
}

/** Stores `material` as the default for its craft. */
export function rememberMaterial(material: Material): Thunk {
  return (dispatch, getState) => {
    const others = getState().settings.materials.filter(({ craft }) => craft !== material.craft);
    void dispatch(changeSettings({ materials: [...others, material] }));
  };
}

export function chooseMaterial(material: Material): Thunk {
  return (dispatch) => {
    dispatch(changeOptions({ material }));
    dispatch(rememberMaterial(material));
  };
}

export function adjustPicture(change: Partial<Adjustments>, gesture?: string): Thunk {
  return changeRecipe(
    (recipe) => ({ ...recipe, adjustments: { ...recipe.adjustments, ...change } }),
    gesture,
  );
}

export function changeBackground(
  change: (background: BackgroundRemoval) => Partial<BackgroundRemoval>,
  gesture?: string,
): Thunk {
  return (dispatch, getState) => {
    const background = selectRecipe(getState())?.adjustments.background;
    if (background)
      dispatch(adjustPicture({ background: { ...background, ...change(background) } }, gesture));
  };
}

export function trimMargins(): Task {
  return createTask("Couldn't trim this picture", async ({ dispatch, getState, services, run, showBusy }) => {
    const before = selectRecipe(getState());
    if (!before || !services.picture) return;
    showBusy('Trimming');
    const bounds = await run(findContentBounds(services.picture, before));
    const { crop } = before.framing;
    const hasMargins = bounds && (bounds.width < crop.width - 0.5 || bounds.height < crop.height - 0.5);
    if (hasMargins) dispatch(changeRecipe((recipe, facts) => frameSubject(recipe, facts, bounds)));
    if (selectRecipe(getState()) === before)
      dispatch(noticeShown({ tone: 'info', title: 'There are no empty margins to trim' }));
  });
}

export function resetPicture(): Thunk {
  return (dispatch, getState) => {
    const { framed } = getState().workspace;
    if (!framed) return;
    const { picture, recipe, past } = framed;
    dispatch(
      historyReplaced({ pictureId: picture.id, recipe: withPictureReset(recipe, picture.facts), past: [] }),
    );
    const offer = { label: 'Restore', action: historyReplaced({ pictureId: picture.id, recipe, past }) };
    dispatch(noticeShown({ tone: 'info', title: 'The picture is reset', button: offer }));
  };
}
