import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Counterpoint } from '../../core/exercise/model';
import { useRuntime } from './useRuntime';

/** Puts `counterpoint` under the transport while the screen is focused. */
export function useTransport(counterpoint: Counterpoint): void {
  const { audioEngine } = useRuntime();
  useFocusEffect(
    useCallback(() => audioEngine.loadCounterpoint(counterpoint), [audioEngine, counterpoint]),
  );
}
