import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export interface Notice {
  tone: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  button?: { label: string; action: UnknownAction };
}

export interface Choice<Id extends string = string> {
  id: Id;
  label: string;
  tone?: 'primary' | 'danger';
}

export interface Question<Id extends string = string> {
  title: string;
  message: string;
  /** Choices other than Cancel. If empty, the dialog is informational. */
  choices: Choice<Id>[];
}

interface Activity {
  started: boolean;
  busy: { label: string; progress: number | null } | null;
  notice: Notice | null;
  question: Question | null;
  /** The error message of the last autosave, or null if it succeeded. */
  saveError: string | null;
}

const initialState: Activity = { started: false, busy: null, notice: null, question: null, saveError: null };

function createSetter<Key extends keyof Activity>(key: Key) {
  return (state: Activity, { payload }: PayloadAction<Activity[Key]>): void => {
    state[key] = payload;
  };
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    started: (state) => ({ ...state, started: true }),
    busyChanged: createSetter('busy'),
    noticeShown: createSetter('notice'),
    questionChanged: createSetter('question'),
    saveErrorChanged: createSetter('saveError'),
  },
});

export const { started, busyChanged, noticeShown, questionChanged, saveErrorChanged } = activitySlice.actions;
