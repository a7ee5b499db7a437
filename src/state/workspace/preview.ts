import { convert } from '../../convert/convert';
import type { Method } from '../../pattern/options';
import { chosenMethod, type Recipe } from '../../pattern/recipe';
import { Cancelled, runInSlices, type Work } from '../../pattern/work';
import { getErrorMessage } from '../activity/task';
import { createAppSelector, type Thunk } from '../root';
import { renderThumbnail } from '../thumbnail';
import { selectPicture, selectRecipe, selectWorkspacePalette } from './selectors';
import { previewUpdated, previewOutdated } from './slice';

/** Serialises the parts of `recipe` that affect the converted cells. */
function getConversionKey(recipe: Recipe | null): string {
  return JSON.stringify(
    recipe && {
      ...recipe,
      options: { ...recipe.options, style: null, material: recipe.options.material.variant },
    },
  );
}

/** Returns a new reference whenever the conversion inputs change. */
export const selectPreviewInputs = createAppSelector(
  [
    selectPicture,
    createAppSelector([selectRecipe], getConversionKey),
    (state) => selectPicture(state) && selectWorkspacePalette(state).colors,
  ],
  (...inputs) => inputs,
);

/** Lets several consumers advance `work`, and gives each of them its result. */
function shareWork<Result>(work: Work<Result>): () => Work<Result> {
  let outcome: { result: Result } | { error: unknown } | undefined;
  return function* join() {
    while (!outcome) {
      try {
        const step = work.next();
        if (step.done) outcome = { result: step.value };
        else yield step.value;
      } catch (error) {
        outcome = { error };
      }
    }
    if ('error' in outcome) throw outcome.error;
    return outcome.result;
  };
}

export function refreshPreview(): Thunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    services.conversion?.abortController.abort();
    const recipe = selectRecipe(getState());
    if (!recipe || !services.picture) return;
    const join = shareWork(convert(services.picture, recipe, selectWorkspacePalette(getState())));
    const abortController = new AbortController();
    services.conversion = { join, abortController };
    dispatch(previewOutdated());
    try {
      const conversion = await runInSlices(join(), {
        pause: services.device.pause,
        signal: abortController.signal,
      });
      dispatch(previewUpdated({ framing: recipe.framing, conversion }));
    } catch (error) {
      if (!(error instanceof Cancelled))
        dispatch(previewUpdated({ framing: recipe.framing, error: getErrorMessage(error) }));
    }
  };
}

/** Converts the picture with `method` to a PNG data URI. Resolves to undefined on abort or failure. */
export function renderMethodThumbnail(
  method: Method,
  signal: AbortSignal,
): Thunk<Promise<string | undefined>> {
  return async (_, getState, { picture, conversion, device }) => {
    const recipe = selectRecipe(getState());
    if (!recipe || !picture || !conversion) return undefined;
    const work =
      chosenMethod(recipe.options.method, picture.facts) === method
        ? conversion.join()
        : convert(
            picture,
            { ...recipe, options: { ...recipe.options, method } },
            selectWorkspacePalette(getState()),
          );
    return runInSlices(work, { pause: device.pause, signal }).then(renderThumbnail, () => undefined);
  };
}
