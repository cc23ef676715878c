import { createContext, useContext } from 'react';

import type { Exercise } from '../../../core/exercise/model';

export const OpenExerciseContext = createContext<Exercise | undefined>(undefined);

/** The exercise in the Editor. A component that calls this re-renders on every edit. */
export function useOpenExercise(): Exercise {
  const exercise = useContext(OpenExerciseContext);
  if (!exercise) throw new Error('useOpenExercise requires an OpenExerciseContext provider');
  return exercise;
}
