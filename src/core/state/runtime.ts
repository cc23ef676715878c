import { configureStore, type Store } from '@reduxjs/toolkit';

import { Exporter } from '../formats/Exporter';
import { AudioEngine } from '../playback/AudioEngine';
import type { Services } from '../services';
import { ExerciseStore } from '../storage/ExerciseStore';
import { readSettings } from '../storage/settings';
import { editorSlice } from './editorSlice';
import { selectSettings } from './librarySelectors';
import { librarySlice } from './librarySlice';
import { refreshLibrary } from './libraryThunks';
import { createListeners } from './listeners';
import type { AppDispatch, AppThunk, RootState } from './rootState';
import { settingsActions, settingsSlice } from './settingsSlice';

/** The long-lived objects of one run of the app. */
export interface Runtime extends Pick<Services, 'filePicker' | 'haptics'> {
  readonly store: Store<RootState> & { readonly dispatch: AppDispatch };
  readonly audioEngine: AudioEngine;
  readonly exporter: Exporter;
}

export function createRuntime(services: Services): Runtime {
  const { haptics, keyValueStorage, filePicker } = services;
  const audioEngine = new AudioEngine(services.audioOutput, () => selectSettings(store.getState()));
  const dependencies = {
    haptics,
    keyValueStorage,
    audioEngine,
    exerciseStore: new ExerciseStore(services.fileSystem),
  };
  const store: Runtime['store'] = configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      library: librarySlice.reducer,
      editor: editorSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // The two development checks would walk the whole library on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners(dependencies)),
  });
  return {
    store,
    audioEngine,
    filePicker,
    haptics,
    exporter: new Exporter(services.shareSheet, services.loadFontBytes),
  };
}

/** Loads the settings first, because they decide what the library's rows count. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _, { keyValueStorage }) => {
    dispatch(settingsActions.restoreSettings(await readSettings(keyValueStorage)));
    await dispatch(refreshLibrary());
  };
}
