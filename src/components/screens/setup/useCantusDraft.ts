import { useMemo, useState } from 'react';

import { MAX_CANTUS_BAR_COUNT } from '../../../config/limits';
import { getItem } from '../../../core/collections';
import { applyEdit, type Edit } from '../../../core/exercise/edits';
import { findNextEmptyTick } from '../../../core/exercise/line';
import { locateChange } from '../../../core/exercise/locateChange';
import type { Note } from '../../../core/exercise/model';
import { adviseOnDraft, createDraftScore } from '../../../core/input/cantusDraft';
import {
  createCommandEdit,
  createKeyEdit,
  type InputContext,
  type NoteCommand,
} from '../../../core/input/noteInput';
import type { Clef } from '../../../core/music/clef';
import { getBarStartTick, TICKS_PER_BAR } from '../../../core/music/duration';
import { createSinglePitchCounterpoint } from '../../../core/playback/passage';
import { selectSettings } from '../../../core/state/librarySelectors';
import { useAppSelector, useRuntime } from '../../hooks/useRuntime';
import type { StaffEditing } from '../../staffEditor/staffEditing';

/** Holds a cantus while it is entered, with undo and redo. */
export function useCantusDraft(clef: Clef) {
  const { haptics, audioEngine } = useRuntime();
  const { soundOnWrite } = useAppSelector(selectSettings);
  const [history, setHistory] = useState<{ versions: (readonly Note[])[]; index: number }>({
    versions: [[]],
    index: 0,
  });
  const [selectedNoteId, setSelectedNoteId] = useState<string>();
  const [revealRequest, setRevealRequest] = useState<{ tick: number }>();

  const notes = getItem(history.versions, history.index);
  const score = useMemo(() => createDraftScore(notes, clef), [notes, clef]);
  const findings = useMemo(() => adviseOnDraft(notes), [notes]);
  const selectedNote = notes.find(({ id }) => id === selectedNoteId);
  const input: InputContext = {
    score,
    selectedNote,
    cursorTick: findNextEmptyTick(score.line, 0),
    inputDuration: 'whole',
  };

  function handleEdit(edit: Edit | undefined): void {
    const result = edit && applyEdit(score.line, edit);
    if (result?.status !== 'applied' || result.notes === notes) return;
    const { tick, note } = locateChange(notes, result.notes, result.editedNote);
    setHistory({
      versions: [...history.versions.slice(0, history.index + 1), result.notes],
      index: history.index + 1,
    });
    setSelectedNoteId(note?.id);
    setRevealRequest({
      tick:
        edit?.type === 'write'
          ? Math.min(tick + TICKS_PER_BAR, getBarStartTick(MAX_CANTUS_BAR_COUNT))
          : tick,
    });
    haptics.triggerFeedback(result.editedNote ? 'write' : 'delete');
    if (result.editedNote && soundOnWrite) {
      audioEngine.previewNote(createSinglePitchCounterpoint(result.editedNote), 0);
    }
  }

  const editing: StaffEditing = {
    ...input,
    findings,
    revealRequest,
    onEdit: handleEdit,
    onSelectNote: ({ id }) => setSelectedNoteId(id),
  };
  return {
    notes,
    score,
    editing,
    canUndo: history.index > 0,
    canRedo: history.index < history.versions.length - 1,
    moveInHistory: (distance: 1 | -1) =>
      setHistory({ ...history, index: history.index + distance }),
    handleCommand: (command: NoteCommand) =>
      handleEdit(selectedNote && createCommandEdit(command, score, selectedNote)),
    handleKey: (key: string) => handleEdit(createKeyEdit(key, input)),
  };
}
