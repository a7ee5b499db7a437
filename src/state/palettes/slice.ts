import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Palette } from '../../pattern/palette';
import type { RecordListing } from '../storage/record-repository';

export interface UserPalette {
  palette: Palette;
  /** Null until it is first written. */
  file: string | null;
  /** The last written value. It differs from `palette` while a save is pending. */
  stored: Palette | null;
}

const initialState: RecordListing<UserPalette> = { items: [], unreadable: [] };

function upsertPalette(
  state: RecordListing<UserPalette>,
  palette: Palette,
  change: Partial<UserPalette>,
): void {
  const known = state.items.find((item) => item.palette.id === palette.id);
  if (known) Object.assign(known, change);
  else state.items.push({ palette, file: null, stored: null, ...change });
}

export const palettesSlice = createSlice({
  name: 'palettes',
  initialState,
  reducers: {
    palettesLoaded: (_, { payload }: PayloadAction<RecordListing<UserPalette>>) => payload,
    paletteChanged: (state, { payload }: PayloadAction<Palette>) =>
      upsertPalette(state, payload, { palette: payload }),
    paletteStored: (state, { payload }: PayloadAction<{ file: string; stored: Palette }>) =>
      upsertPalette(state, payload.stored, payload),
    paletteRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter(({ palette }) => palette.id !== id);
    },
  },
});

export const { palettesLoaded, paletteChanged, paletteStored, paletteRemoved } = palettesSlice.actions;
