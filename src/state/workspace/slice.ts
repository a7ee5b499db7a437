import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conversion } from '../../convert/convert';
import type { Session } from '../../formats/records/session-record';
import type { Framing } from '../../pattern/framing';
import type { ConversionOptions } from '../../pattern/options';
import type { PictureFacts } from '../../pattern/picture';
import type { Recipe } from '../../pattern/recipe';
import { isSameData } from '../../pattern/same-data';

/** The pixels themselves never enter the store. */
export interface WorkspacePicture {
  id: string;
  name: string;
  facts: PictureFacts;
}

export interface History {
  recipe: Recipe;
  past: Recipe[];
}

export type Preview = { framing: Framing } & ({ conversion: Conversion } | { error: string });

interface Workspace {
  framed: (History & { picture: WorkspacePicture }) | null;
  pictureUri: string | null;
  /** The previous session's workspace, until its picture has been decoded. */
  pendingRestore: Session['workspace'];
  /** Options set before a picture was loaded. They are applied to the first picture. */
  pendingOptions: Partial<ConversionOptions>;
  /** The id of the last change's gesture, used to merge undo steps. */
  gesture: string | null;
  preview: Preview | null;
  previewIsCurrent: boolean;
  /** A tap on the picture removes the background there. */
  pickingBackground: boolean;
}

const initialState: Workspace = {
  framed: null,
  pictureUri: null,
  pendingRestore: null,
  pendingOptions: {},
  gesture: null,
  preview: null,
  previewIsCurrent: false,
  pickingBackground: false,
};

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    pendingRestoreChanged(state, { payload }: PayloadAction<Session['workspace']>) {
      state.pendingRestore = payload;
    },
    pictureOpened: (_, { payload }: PayloadAction<{ picture: WorkspacePicture; recipe: Recipe }>) => ({
      ...initialState,
      framed: { ...payload, past: [] },
    }),
    pictureShown(state, { payload }: PayloadAction<{ id: string; uri: string }>) {
      if (state.framed?.picture.id === payload.id) state.pictureUri = payload.uri;
    },
    pendingOptionsChanged(state, { payload }: PayloadAction<Partial<ConversionOptions>>) {
      Object.assign(state.pendingOptions, payload);
    },
    recipeChanged(
      state,
      { payload }: PayloadAction<{ recipe: Recipe; gesture: string | null; undoDepth: number }>,
    ) {
      const { framed } = state;
      if (!framed || isSameData(framed.recipe, payload.recipe)) return;
      if (payload.gesture === null || payload.gesture !== state.gesture) {
        framed.past = [...framed.past, framed.recipe].slice(-payload.undoDepth);
        state.gesture = payload.gesture;
      } else if (isSameData(framed.past.at(-1), payload.recipe)) {
        // The gesture returned to its initial value, so its undo step is removed.
        framed.past.pop();
        state.gesture = null;
      }
      framed.recipe = payload.recipe;
    },
    recipeUndone(state) {
      const recipe = state.framed?.past.pop();
      if (state.framed && recipe) state.framed.recipe = recipe;
      state.gesture = null;
    },
    historyReplaced(state, { payload }: PayloadAction<History & { pictureId: string }>) {
      if (state.framed?.picture.id !== payload.pictureId) return;
      Object.assign(state.framed, { recipe: payload.recipe, past: payload.past });
      state.gesture = null;
    },
    backgroundPickingChanged(state, { payload }: PayloadAction<boolean>) {
      state.pickingBackground = payload;
    },
    previewOutdated(state) {
      state.previewIsCurrent = false;
    },
    previewUpdated(state, { payload }: PayloadAction<Preview>) {
      state.preview = payload;
      state.previewIsCurrent = true;
    },
  },
});

export const {
  pendingRestoreChanged,
  pictureOpened,
  pictureShown,
  pendingOptionsChanged,
  recipeChanged,
  recipeUndone,
  historyReplaced,
  backgroundPickingChanged,
  previewOutdated,
  previewUpdated,
} = workspaceSlice.actions;
