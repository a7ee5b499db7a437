import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Device } from '../device/device';
import { selectPersistedState, saveChanges } from './autosave';
import { reducer, type Dispatch, type State, type Thunk } from './root';
import { createServices } from './services';
import { hasUnstoredChanges } from './unstored-changes';
import { refreshPreview, selectPreviewInputs } from './workspace/preview';

export type AppStore = Omit<Store<State>, 'dispatch'> & { dispatch: Dispatch };

function dispatchOnChange(
  store: AppStore,
  select: (state: State) => unknown,
  createThunk: () => Thunk<unknown>,
): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const next = select(store.getState());
    if (next === last) return;
    last = next;
    store.dispatch(createThunk());
  });
}

export function makeStore(device: Device): AppStore {
  const store = configureStore({
    reducer,
    // These two development checks would walk all 32,768 cells of a large pattern on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createServices(device) },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  dispatchOnChange(store, selectPreviewInputs, refreshPreview);
  dispatchOnChange(store, selectPersistedState, saveChanges);
  device.preventCloseWhile?.(() => store.dispatch(hasUnstoredChanges()));
  return store;
}
