import { useFocusEffect } from '@react-navigation/native';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { useCallback, useLayoutEffect } from 'react';

import { leaveEditor, openEditor } from '../../../core/state/editThunks';
import { selectExercise } from '../../../core/state/librarySelectors';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { ScreenFrame, ScrollScreen } from '../../controls/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { EditorWorkspace } from './EditorWorkspace';
import { OpenExerciseContext } from './useOpenExercise';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { exerciseId } = route.params;
  const dispatch = useAppDispatch();
  const exercise = useAppSelector((state) => selectExercise(state, exerciseId));
  const isOpen = useAppSelector((state) => state.editor.exerciseId === exerciseId);

  useLayoutEffect(() => dispatch(openEditor(exerciseId)), [dispatch, exerciseId]);
  useFocusEffect(useCallback(() => () => dispatch(leaveEditor()), [dispatch]));

  if (!exercise) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={FileXIcon}
          title="This exercise is gone"
          message="Its file was moved, deleted or damaged outside the app."
        >
          <Button
            label="Back to the Library"
            variant="primary"
            isLarge
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScreenFrame>
      {isOpen && (
        <OpenExerciseContext value={exercise}>
          <EditorWorkspace />
        </OpenExerciseContext>
      )}
    </ScreenFrame>
  );
}
