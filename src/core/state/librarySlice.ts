import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { castDraft } from 'immer';

import type { Exercise } from '../exercise/model';
import type { LoadReport } from '../storage/ExerciseStore';

export interface LibraryState extends LoadReport {
  /** `partial` while files after the first rows are still being read. */
  readonly status: 'loading' | 'partial' | 'ready' | 'unavailable';
  /** What is on disk, newest first. */
  readonly stored: readonly Exercise[];
  /** Versions that are not on disk yet, newest first. Each overrides its entry in `stored`. */
  readonly unsaved: readonly Exercise[];
  /** Exercises whose last save failed. */
  readonly failedIds: readonly string[];
}

const initialState: LibraryState = {
  status: 'loading',
  stored: [],
  unsaved: [],
  failedIds: [],
  quarantinedFiles: [],
  inaccessibleFileNames: [],
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    receiveBatch: (state, { payload }: PayloadAction<readonly Exercise[]>) => {
      state.stored = castDraft(payload);
      if (state.status !== 'ready') state.status = 'partial';
    },
    finishLoading: (state, { payload }: PayloadAction<LoadReport>) => {
      Object.assign(state, payload, { status: 'ready' });
    },
    failLoading: (state) => {
      state.status = 'unavailable';
    },
    /** Adds or replaces an exercise, which schedules its save. */
    putExercise: (state, { payload }: PayloadAction<Exercise>) => {
      state.unsaved = [castDraft(payload), ...state.unsaved.filter(({ id }) => id !== payload.id)];
    },
    /** `isSettled` is false when the exercise was edited again during the write. */
    finishWrite: (
      state,
      { payload }: PayloadAction<{ id: string; isSettled: boolean; stored: readonly Exercise[] }>,
    ) => {
      state.stored = castDraft(payload.stored);
      state.failedIds = state.failedIds.filter((id) => id !== payload.id);
      if (payload.isSettled) state.unsaved = state.unsaved.filter(({ id }) => id !== payload.id);
    },
    failSave: (state, { payload }: PayloadAction<string>) => {
      if (!state.failedIds.includes(payload)) state.failedIds.push(payload);
    },
  },
});

export const libraryActions = librarySlice.actions;
