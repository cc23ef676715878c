import { CommonActions } from '@react-navigation/native';

import { createExercise, type ExerciseDraft } from '../../core/exercise/exercise';
import type { CourseCell } from '../../core/learning/course';
import { libraryActions } from '../../core/state/librarySlice';
import { useAppDispatch } from '../hooks/useRuntime';
import { useAppNavigation } from './routes';

/** Opens exercises so that the stack holds one Editor, directly over the Library or the Course. */
export function useExerciseNavigation() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openExercise(exerciseId: string): void {
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => name === 'Library' || name === 'Course'),
        { name: 'Editor', params: { exerciseId } },
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  function startExercise(draft: ExerciseDraft): void {
    const exercise = createExercise(draft);
    dispatch(libraryActions.putExercise(exercise));
    openExercise(exercise.id);
  }

  function openCourseCell(cell: CourseCell): void {
    if (cell.exerciseId) openExercise(cell.exerciseId);
    else startExercise(cell);
  }

  return { openExercise, startExercise, openCourseCell };
}
