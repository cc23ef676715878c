import { createListenerMiddleware } from '@reduxjs/toolkit';

import { AUTOSAVE_DELAY_MS, VALIDATION_DELAY_MS } from '../../config/editor';
import { writeSettings } from '../storage/settings';
import { selectOpenExercise } from './editorSelectors';
import { validateExercise } from './findingThunks';
import { selectSettings } from './librarySelectors';
import { libraryActions } from './librarySlice';
import { flushSaves } from './libraryThunks';
import type { AppDispatch, RootState, StoreDependencies } from './rootState';
import { settingsActions } from './settingsSlice';

/** Returns the middleware that validates edits, autosaves exercises and persists settings. */
export function createListeners(dependencies: StoreDependencies) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    predicate: (_, state, previousState) =>
      selectOpenExercise(state) !== selectOpenExercise(previousState),
    effect: async (_, api) => {
      api.cancelActiveListeners();
      await api.delay(VALIDATION_DELAY_MS);
      api.dispatch(validateExercise());
    },
  });

  listeners.startListening({
    actionCreator: libraryActions.putExercise,
    effect: async (_, api) => {
      // Edits during the delay join this save, so a stream of edits cannot postpone it.
      api.unsubscribe();
      await api.delay(AUTOSAVE_DELAY_MS);
      api.subscribe();
      await api.dispatch(flushSaves());
    },
  });

  listeners.startListening({
    actionCreator: settingsActions.updateSettings,
    effect: async (_, api) => {
      try {
        await writeSettings(dependencies.keyValueStorage, selectSettings(api.getState()));
        api.dispatch(settingsActions.setSaveFailed(false));
      } catch {
        api.dispatch(settingsActions.setSaveFailed(true));
      }
    },
  });

  return listeners.middleware;
}
