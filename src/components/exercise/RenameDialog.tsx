import { useState } from 'react';

import { findTitleError } from '../../core/exercise/exercise';
import type { Exercise } from '../../core/exercise/model';
import { updateExercise } from '../../core/state/libraryThunks';
import { Dialog } from '../controls/Dialog';
import { Section } from '../controls/Section';
import { TextField } from '../controls/TextField';
import { useAppDispatch } from '../hooks/useRuntime';

export function RenameDialog({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [title, setTitle] = useState(exercise.title);
  const error = findTitleError(title);

  function saveTitle(): void {
    if (error) return;
    if (title.trim() !== exercise.title) {
      dispatch(updateExercise(exercise, { title: title.trim() }));
    }
    onClose();
  }

  return (
    <Dialog
      title="Rename exercise"
      confirmLabel="Save"
      isConfirmDisabled={error !== undefined}
      onConfirm={saveTitle}
      onCancel={onClose}
    >
      <Section title="Title">
        <TextField
          label="Title"
          value={title}
          error={error}
          onChangeText={setTitle}
          onSubmitEditing={saveTitle}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
        />
      </Section>
    </Dialog>
  );
}
