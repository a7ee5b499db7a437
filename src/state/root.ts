import {
  combineSlices,
  createSelectorCreator,
  lruMemoize,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { activitySlice } from './activity/slice';
import { librarySlice } from './library/slice';
import { palettesSlice } from './palettes/slice';
import type { Services } from './services';
import { settingsSlice } from './settings/slice';
import { templateSlice } from './template/slice';
import { workspaceSlice } from './workspace/slice';

export const reducer = combineSlices(
  activitySlice,
  librarySlice,
  palettesSlice,
  settingsSlice,
  templateSlice,
  workspaceSlice,
);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;

/** Uses a cache of size 1: the default WeakMap cache would retain a result for every grid in the undo history. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<State>();
