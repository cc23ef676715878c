import { createSelector } from '@reduxjs/toolkit';

import { findNextEmptyTick, getLine } from '../exercise/line';
import type { Note } from '../exercise/model';
import { getFirstWritableTick } from '../exercise/openingRest';
import { findTieEnd } from '../exercise/ties';
import { assessExercise, type Assessment } from '../learning/assessment';
import type { Finding } from '../rules/finding';
import { findFix } from '../solver/findFix';
import { selectExercise, selectShowLater } from './librarySelectors';
import type { RootState } from './rootState';

const NO_FINDINGS: readonly Finding[] = [];

export const selectOpenExercise = (state: RootState) =>
  selectExercise(state, state.editor.exerciseId);
export const selectAssistance = (state: RootState) => state.editor.assistance;
export const selectValidatedExercise = (state: RootState) => state.editor.validatedExercise;

export function selectAssessment(state: RootState): Assessment | undefined {
  const exercise = selectValidatedExercise(state);
  return exercise && assessExercise(exercise, selectShowLater(state));
}

export const selectFindings = (state: RootState) =>
  selectAssessment(state)?.findings ?? NO_FINDINGS;

export function selectExpandedFinding(state: RootState): Finding | undefined {
  return selectFindings(state).find(({ id }) => id === state.editor.expansion?.findingId);
}

export const selectFix = createSelector(
  [selectValidatedExercise, selectExpandedFinding],
  (exercise, finding) => exercise && finding && findFix(exercise, finding),
);

export function selectSelectedNote(state: RootState): Note | undefined {
  return selectOpenExercise(state)?.notes.find(({ id }) => id === state.editor.selectedNoteId);
}

export function selectIsSelectedNoteTied(state: RootState): boolean {
  const note = selectSelectedNote(state);
  return (
    note !== undefined &&
    findTieEnd(selectOpenExercise(state)?.notes ?? [], note)?.tiedFromPrevious === true
  );
}

/** Undefined when the line is complete. */
export const selectCursorTick = createSelector(
  [selectOpenExercise, (state: RootState) => state.editor.cursorStartTick],
  (exercise, startTick) =>
    exercise &&
    findNextEmptyTick(
      getLine(exercise),
      Math.max(startTick, getFirstWritableTick(exercise.species)),
    ),
);

/** Returns the notes that undo or redo restores. History lapses when the file changes on disk. */
export function selectHistoryTarget(
  state: RootState,
  direction: 'undo' | 'redo',
): readonly Note[] | undefined {
  const notes = selectOpenExercise(state)?.notes;
  if (direction === 'undo') {
    const entry = state.editor.past.at(-1);
    return entry?.after === notes ? entry?.before : undefined;
  }
  const entry = state.editor.future.at(-1);
  return entry?.before === notes ? entry?.after : undefined;
}
