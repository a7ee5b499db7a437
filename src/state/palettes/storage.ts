import type { Palette } from '../../pattern/palette';
import { unusedName } from '../../pattern/pattern';
import { noticeShown } from '../activity/slice';
import type { State, Thunk } from '../root';
import { getRecordId } from '../storage/record-repository';
import { selectPalettes } from './selectors';
import { paletteChanged, paletteRemoved, palettesLoaded, paletteStored, type UserPalette } from './slice';

/** Reloads palettes from storage, keeping those with a pending save. */
export function loadPalettes(): Thunk<Promise<void>> {
  return async (dispatch, getState, { palettes }) => {
    const { items, unreadable } = await palettes.listRecords((file, value) => {
      const palette: Palette = { ...value, id: getRecordId(file), kind: 'user' };
      return { file, palette, stored: palette };
    });
    const pending = getState().palettes.items.filter(({ palette, stored }) => palette !== stored);
    const others = items.filter(({ palette }) => pending.every((item) => item.palette.id !== palette.id));
    dispatch(palettesLoaded({ items: [...others, ...pending], unreadable }));
  };
}

function findUserPalette(state: State, id: string): UserPalette | undefined {
  return state.palettes.items.find(({ palette }) => palette.id === id);
}

/** Stores `palette` under a new id, and loads the other tab's version under the original id. */
function storeConflictCopy(palette: Palette, valueBeforeWrite: Palette | undefined): Thunk<Promise<void>> {
  return async (dispatch, getState, { palettes }) => {
    const name = unusedName(palette.name, selectPalettes(getState()));
    const file = await palettes.add({ ...palette, name, sourceId: null });
    const identity = { id: getRecordId(file), name, sourceId: null };
    const currentValue = findUserPalette(getState(), palette.id)?.palette;
    dispatch(paletteStored({ file, stored: { ...palette, ...identity } }));
    // Changes made during the write belong to the copy.
    if (currentValue && currentValue !== valueBeforeWrite)
      dispatch(paletteChanged({ ...currentValue, ...identity }));
    dispatch(paletteRemoved(palette.id));
    await dispatch(loadPalettes());
    dispatch(
      noticeShown({
        tone: 'info',
        title: `Saved as “${name}”`,
        detail: 'The palette was changed in another tab, so both versions are kept.',
      }),
    );
  };
}

/** Must run in the storage queue. On a write conflict, saves `palette` as a copy and resolves to false. */
export function storePalette(palette: Palette): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { palettes, device }) => {
    const previous = findUserPalette(getState(), palette.id);
    const file = await (previous?.file
      ? palettes.replace(previous.file, palette)
      : palettes.add(palette, palette.id));
    if (!previous?.file) device.files.askToPersist?.();
    if (file === null) await dispatch(storeConflictCopy(palette, previous?.palette));
    else dispatch(paletteStored({ file, stored: palette }));
    return file !== null;
  };
}
