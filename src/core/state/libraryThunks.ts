import type { Exercise } from '../exercise/model';
import { libraryActions } from './librarySlice';
import type { AppThunk } from './rootState';

/** Reads new and changed files. Runs at start-up and whenever the app returns to the foreground. */
export function refreshLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _, { exerciseStore }) => {
    try {
      const report = await exerciseStore.loadExercises(() =>
        dispatch(libraryActions.receiveBatch(exerciseStore.listExercises())),
      );
      dispatch(libraryActions.finishLoading(report));
    } catch {
      dispatch(libraryActions.failLoading());
    }
  };
}

/** Writes every unsaved exercise now. One that fails stays in memory for the next attempt. */
export function flushSaves(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { exerciseStore }) => {
    const saveExercise = async (exercise: Exercise) => {
      try {
        await exerciseStore.saveExercise(exercise);
        const isSettled = getState().library.unsaved.includes(exercise);
        dispatch(
          libraryActions.finishWrite({
            id: exercise.id,
            isSettled,
            stored: exerciseStore.listExercises(),
          }),
        );
      } catch {
        if (getState().library.unsaved.some(({ id }) => id === exercise.id)) {
          dispatch(libraryActions.failSave(exercise.id));
        }
      }
    };
    await Promise.all(getState().library.unsaved.map(saveExercise));
  };
}

export function updateExercise(
  exercise: Exercise,
  changes: Partial<Pick<Exercise, 'title' | 'notes'>>,
) {
  return libraryActions.putExercise({
    ...exercise,
    ...changes,
    updatedAt: new Date().toISOString(),
  });
}

/** Rejects, leaving the exercise in the library, when its file cannot be deleted. */
export function deleteExercise(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { exerciseStore }) => {
    await exerciseStore.deleteExercise(id);
    dispatch(
      libraryActions.finishWrite({ id, isSettled: true, stored: exerciseStore.listExercises() }),
    );
  };
}
