import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TemplateSummary } from '../../formats/records/template-index';
import type { RecordListing, UnreadableRecord } from '../storage/record-repository';

export type { TemplateSummary };

interface Library {
  /** Newest first. Loaded lazily, so that start-up does not depend on library size. */
  templates: RecordListing<TemplateSummary> | null;
  unreadableSessions: UnreadableRecord[];
}

const initialState: Library = { templates: null, unreadableSessions: [] };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryChanged: (state, { payload }: PayloadAction<Partial<Library>>) => ({ ...state, ...payload }),
  },
});

export const { libraryChanged } = librarySlice.actions;
