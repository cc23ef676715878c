import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { PlaybackState } from '../../core/playback/AudioEngine';
import type { AppDispatch, RootState } from '../../core/state/rootState';
import type { Runtime } from '../../core/state/runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Like `useAppSelector`, but a screen that is covered by another does not re-render. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  const frozenState = useMemo(() => (isFocused ? undefined : store.getState()), [isFocused, store]);
  return useAppSelector((state) => selector(frozenState ?? state));
}

/** `selector` must return a primitive. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  const { audioEngine } = useRuntime();
  return useSyncExternalStore(audioEngine.subscribeToState, () => selector(audioEngine.getState()));
}
