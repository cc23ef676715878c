import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CopyIcon from 'lucide-react-native/icons/copy';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { duplicateExercise } from '../../../core/exercise/exercise';
import type { Exercise } from '../../../core/exercise/model';
import { selectExercise } from '../../../core/state/librarySelectors';
import { libraryActions } from '../../../core/state/librarySlice';
import { deleteExercise } from '../../../core/state/libraryThunks';
import { AppText } from '../../controls/AppText';
import { Banner } from '../../controls/Banner';
import { Dialog } from '../../controls/Dialog';
import { MenuSheet, type MenuItem } from '../../controls/MenuSheet';
import { RenameDialog } from '../../exercise/RenameDialog';
import { useAppDispatch, useFocusedSelector } from '../../hooks/useRuntime';

export interface ExerciseAction {
  readonly exercise: Exercise;
  readonly step: 'menu' | 'rename' | 'delete' | 'closed';
}

function DeleteDialog({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const confirmDeletion = () =>
    void dispatch(deleteExercise(exercise.id)).then(onClose, () => setHasFailed(true));
  return (
    <Dialog
      title="Delete this exercise?"
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      <AppText color="textSecondary">
        “{exercise.title}” will be removed from this device. This cannot be undone.
      </AppText>
      {hasFailed && (
        <Banner
          icon={CircleAlertIcon}
          tone="fault"
          message="The file could not be deleted. Try again."
        />
      )}
    </Dialog>
  );
}

/** The menu of one library row, and the dialogs that it leads to. */
export function ExerciseActions({
  action,
  onChange,
}: {
  action: ExerciseAction;
  onChange: (action: ExerciseAction) => void;
}) {
  const dispatch = useAppDispatch();
  // The file may have been reloaded since the menu opened.
  const exercise =
    useFocusedSelector((state) => selectExercise(state, action.exercise.id)) ?? action.exercise;
  const setStep = (step: ExerciseAction['step']) => onChange({ exercise, step });
  const closeActions = () => setStep('closed');
  const items: MenuItem[] = [
    { label: 'Rename', icon: PencilIcon, onSelect: () => setStep('rename') },
    {
      label: 'Duplicate',
      icon: CopyIcon,
      onSelect: () => dispatch(libraryActions.putExercise(duplicateExercise(exercise))),
    },
    { label: 'Delete', icon: TrashIcon, isDestructive: true, onSelect: () => setStep('delete') },
  ];
  return (
    <>
      <MenuSheet
        title={exercise.title}
        items={items}
        isOpen={action.step === 'menu'}
        onClose={closeActions}
      />
      {action.step === 'rename' && <RenameDialog exercise={exercise} onClose={closeActions} />}
      {action.step === 'delete' && <DeleteDialog exercise={exercise} onClose={closeActions} />}
    </>
  );
}
