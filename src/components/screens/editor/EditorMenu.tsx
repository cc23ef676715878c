import ArrowRightFromLineIcon from 'lucide-react-native/icons/arrow-right-from-line';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import EraserIcon from 'lucide-react-native/icons/eraser';
import PencilIcon from 'lucide-react-native/icons/pencil';

import type { Exercise } from '../../../core/exercise/model';
import { getSoundingNotes } from '../../../core/exercise/note';
import { getStartTick } from '../../../core/music/duration';
import { selectSelectedNote } from '../../../core/state/editorSelectors';
import { editLine } from '../../../core/state/editThunks';
import { MenuSheet, type MenuItem } from '../../controls/MenuSheet';
import type { SheetControlProps } from '../../controls/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';

interface EditorMenuProps extends SheetControlProps {
  exercise: Exercise;
  onRename: () => void;
}

export function EditorMenu({ exercise, onRename, ...sheetProps }: EditorMenuProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const selectedNote = useAppSelector((state) =>
    sheetProps.isOpen ? selectSelectedNote(state) : undefined,
  );
  const clearFromTick = (fromTick: number) => dispatch(editLine({ type: 'clear', fromTick }));
  const items: MenuItem[] = [
    {
      label: 'Guide',
      icon: BookOpenIcon,
      onSelect: () => navigation.navigate('Guide', { guideId: exercise.species }),
    },
    { label: 'Rename', icon: PencilIcon, onSelect: onRename },
    {
      label: 'Clear from here',
      icon: ArrowRightFromLineIcon,
      isDisabled: !selectedNote,
      onSelect: () => selectedNote && clearFromTick(getStartTick(selectedNote)),
    },
    {
      label: 'Clear line',
      icon: EraserIcon,
      isDisabled: getSoundingNotes(exercise.notes).length === 0,
      onSelect: () => clearFromTick(0),
    },
  ];
  return <MenuSheet {...sheetProps} title={exercise.title} items={items} />;
}
