import { createSelector } from '@reduxjs/toolkit';

import type { Exercise } from '../exercise/model';
import { deriveCourse, listRuleFrequencies } from '../learning/course';
import type { RootState } from './rootState';

export type SaveStatus = 'saved' | 'saving' | 'failed';

export const selectSettings = (state: RootState) => state.settings.values;
export const selectShowLater = (state: RootState) => state.settings.values.showLater;
export const selectShowFigures = (state: RootState) => state.settings.values.showFigures;

/** Newest first. */
export const selectExercises = createSelector(
  [(state: RootState) => state.library.unsaved, (state: RootState) => state.library.stored],
  (unsaved, stored) => {
    const unsavedIds = new Set(unsaved.map(({ id }) => id));
    return [...unsaved, ...stored.filter(({ id }) => !unsavedIds.has(id))];
  },
);

export function selectExercise(
  { library }: RootState,
  exerciseId: string | undefined,
): Exercise | undefined {
  const hasId = ({ id }: Exercise) => id === exerciseId;
  return library.unsaved.find(hasId) ?? library.stored.find(hasId);
}

export function selectSaveStatus({ library }: RootState, exerciseId: string): SaveStatus {
  if (library.failedIds.includes(exerciseId)) return 'failed';
  return library.unsaved.some(({ id }) => id === exerciseId) ? 'saving' : 'saved';
}

export const selectCourse = createSelector([selectExercises, selectShowLater], deriveCourse);
export const selectRuleFrequencies = createSelector(
  [selectExercises, selectShowLater],
  listRuleFrequencies,
);

export function selectNewQuarantinedFileCount(state: RootState): number {
  const { quarantineDismissedAt } = selectSettings(state);
  return state.library.quarantinedFiles.filter(
    ({ setAsideAt }) => setAsideAt > quarantineDismissedAt,
  ).length;
}
