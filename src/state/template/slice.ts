import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Cells } from '../../pattern/cells';
import type { GridState, Template } from '../../pattern/template';

export type StepKind = 'edit' | 'tick';

interface TemplateState {
  current: Template | null;
  /** Null while the template is unsaved. */
  file: string | null;
  /** The last written value. It differs from `current` while a save is pending. */
  stored: Template | null;
  /** Whether it has been printed or exported for making since it was opened. */
  isExported: boolean;
  /** The cells with the stroke in progress applied. Never stored or added to the history. */
  draftCells: Cells | null;
  /** Holds steps of one kind only, so that undoing a tick never changes cells. */
  history: { kind: StepKind; past: GridState[]; future: GridState[] };
}

/** Snapshots share unchanged rows, so a deep history uses little memory. */
const HISTORY_DEPTH = 200;

const initialState: TemplateState = {
  current: null,
  file: null,
  stored: null,
  isExported: false,
  draftCells: null,
  history: { kind: 'edit', past: [], future: [] },
};

function createHistoryReducer(from: 'past' | 'future', to: 'past' | 'future') {
  return (draft: TemplateState, { payload: kind }: PayloadAction<StepKind>): TemplateState => {
    const state = original(draft) ?? draft;
    const { current, history } = state;
    const step = history[from].at(-1);
    if (!current || !step || history.kind !== kind) return state;
    const snapshot = { cells: current.cells, done: current.done };
    return {
      ...state,
      current: { ...current, ...step },
      history: { ...history, [from]: history[from].slice(0, -1), [to]: [...history[to], snapshot] },
    };
  };
}

export const templateSlice = createSlice({
  name: 'template',
  initialState,
  reducers: {
    templateOpened: (
      _,
      { payload: { template, file } }: PayloadAction<{ template: Template; file: string | null }>,
    ) => ({
      ...initialState,
      current: template,
      file,
      stored: file === null ? null : template,
    }),
    templateClosed: () => initialState,
    draftCellsChanged(state, { payload }: PayloadAction<Cells | null>) {
      state.draftCells = payload;
    },
    templateExported(state) {
      state.isExported = true;
    },
    templateStored(state, { payload }: PayloadAction<{ file: string; stored: Template }>) {
      Object.assign(state, payload);
    },
    templateChanged(state, { payload }: PayloadAction<Partial<Omit<Template, keyof GridState>>>) {
      if (state.current) Object.assign(state.current, payload);
    },
    stepTaken(
      draft,
      { payload: { kind, change } }: PayloadAction<{ kind: StepKind; change: Partial<Template> }>,
    ) {
      const state = original(draft) ?? draft;
      const { current, history } = state;
      if (!current) return state;
      const past = [
        ...(history.kind === kind ? history.past : []),
        { cells: current.cells, done: current.done },
      ].slice(-HISTORY_DEPTH);
      return { ...state, current: { ...current, ...change }, history: { kind, past, future: [] } };
    },
    stepUndone: createHistoryReducer('past', 'future'),
    stepRedone: createHistoryReducer('future', 'past'),
  },
});

export const {
  templateOpened,
  templateClosed,
  draftCellsChanged,
  templateExported,
  templateStored,
  templateChanged,
  stepTaken,
  stepUndone,
  stepRedone,
} = templateSlice.actions;
