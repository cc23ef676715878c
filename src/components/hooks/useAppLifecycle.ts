import { useEffect } from 'react';
import { AppState } from 'react-native';

import { flushSaves, refreshLibrary } from '../../core/state/libraryThunks';
import { loadStoredData, type Runtime } from '../../core/state/runtime';

/** Loads stored data at start-up, saves on leaving the foreground and refreshes on returning. */
export function useAppLifecycle({ store, audioEngine }: Runtime): void {
  useEffect(() => {
    void store.dispatch(loadStoredData());
    const subscription = AppState.addEventListener('change', (status) => {
      void store.dispatch(flushSaves());
      if (status === 'active') void store.dispatch(refreshLibrary());
      if (status === 'background') audioEngine.suspendOutput();
    });
    return () => subscription.remove();
  }, [store, audioEngine]);
}
