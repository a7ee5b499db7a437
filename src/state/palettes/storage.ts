import type { Palette } from '../../pattern/palette';
import { unusedName } from '../../pattern/pattern';
import { noticeShown } from '../activity/slice';
import type { Thunk } from '../root';
import { getRecordId } from '../storage/record-repository';
import { selectPalettes } from './selectors';
import { paletteRemoved, palettesLoaded, paletteStored } from './slice';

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

/** Must run in the storage queue. On a write conflict, saves `palette` as a copy and resolves to false. */
export function storePalette(palette: Palette): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { palettes, device }) => {
    const previousFile = getState().palettes.items.find((item) => item.palette.id === palette.id)?.file;
    const file = await (previousFile
      ? palettes.replace(previousFile, palette)
      : palettes.add(palette, palette.id));
    if (!previousFile) device.files.askToPersist?.();
    if (file) {
      dispatch(paletteStored({ file, stored: palette }));
      return true;
    }
    const name = unusedName(palette.name, selectPalettes(getState()));
    await palettes.add({ ...palette, name, sourceId: null });
    dispatch(paletteRemoved(palette.id));
    await dispatch(loadPalettes());
    dispatch(
      noticeShown({
        tone: 'info',
        title: `Saved as “${name}”`,
        detail: 'The palette was changed in another tab, so both versions are kept.',
      }),
    );
    return false;
  };
}
