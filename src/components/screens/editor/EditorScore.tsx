import { useMemo } from 'react';

import { createScore } from '../../../core/engraving/score';
import {
  selectAssistance,
  selectCursorTick,
  selectExpandedFinding,
  selectFindings,
  selectFix,
  selectSelectedNote,
} from '../../../core/state/editorSelectors';
import { editorActions } from '../../../core/state/editorSlice';
import { editLine } from '../../../core/state/editThunks';
import { focusNote } from '../../../core/state/findingThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import { useTransport } from '../../hooks/useTransport';
import { ScrollingStaffEditor } from '../../staffEditor/ScrollingStaffEditor';
import type { StaffEditing } from '../../staffEditor/staffEditing';
import { WrappedStaffEditor } from '../../staffEditor/WrappedStaffEditor';
import type { EditorLayout } from './useEditorLayout';
import { useOpenExercise } from './useOpenExercise';

/** Connects the staff editor to the open exercise. */
export function EditorScore({ layout }: { layout: EditorLayout }) {
  const dispatch = useAppDispatch();
  const exercise = useOpenExercise();
  const score = useMemo(() => createScore(exercise), [exercise]);
  const assistance = useAppSelector(selectAssistance);
  const expandedFinding = useAppSelector(selectExpandedFinding);
  const fix = useAppSelector(selectFix);
  useTransport(exercise);

  const editing: StaffEditing = {
    findings: useAppSelector(selectFindings),
    selectedNote: useAppSelector(selectSelectedNote),
    cursorTick: useAppSelector(selectCursorTick),
    inputDuration: useAppSelector((state) => state.editor.inputDuration),
    revealRequest: useAppSelector((state) => state.editor.revealRequest),
    suggestedNotes: assistance?.kind === 'hint' ? [assistance.hint.note] : fix?.changedNotes,
    expandedFinding,
    onEdit: (edit) => dispatch(editLine(edit)),
    onSelectNote: (note) => dispatch(focusNote(note)),
    onCantusPress: () =>
      dispatch(
        editorActions.setNotice(
          `The cantus firmus is locked. Write your line on the staff ${exercise.position} it.`,
        ),
      ),
  };

  if (layout === 'tabletLandscape' || layout === 'tabletPortrait') {
    return <WrappedStaffEditor score={score} editing={editing} />;
  }
  return (
    <ScrollingStaffEditor
      score={score}
      editing={editing}
      overview={layout === 'phone' ? exercise : undefined}
      fillsHeight={layout === 'landscape'}
    />
  );
}
