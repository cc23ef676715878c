import { createScore } from '../engraving/score';
import { applyEdits, type Edit } from '../exercise/edits';
import { getLine } from '../exercise/line';
import { locateChange } from '../exercise/locateChange';
import type { Exercise, Note } from '../exercise/model';
import { findNoteAt } from '../exercise/note';
import {
  createCommandEdit,
  createKeyEdit,
  findKeyDuration,
  type NoteCommand,
} from '../input/noteInput';
import { getEndTick, getStartTick } from '../music/duration';
import {
  selectCursorTick,
  selectExpandedFinding,
  selectFix,
  selectHistoryTarget,
  selectOpenExercise,
  selectSelectedNote,
} from './editorSelectors';
import { editorActions } from './editorSlice';
import { validateExercise } from './findingThunks';
import { selectExercise, selectSettings } from './librarySelectors';
import { flushSaves, updateExercise } from './libraryThunks';
import type { AppThunk } from './rootState';

/** Opens `exerciseId` in the editor. Reopening the open exercise keeps its history. */
export function openEditor(exerciseId: string): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectExercise(getState(), exerciseId);
    if (!exercise || getState().editor.exerciseId === exerciseId) return;
    dispatch(editorActions.openExercise(exercise));
    dispatch(validateExercise());
    // Opens at the first fault, or else where the student stopped writing.
    const cursorTick = selectCursorTick(getState()) ?? 0;
    const faultNoteId = selectExpandedFinding(getState())?.noteIds.at(-1);
    const faultNote = exercise.notes.find(({ id }) => id === faultNoteId);
    const note = faultNote ?? findNoteAt(exercise.notes, cursorTick - 1);
    dispatch(editorActions.setFocus({ selectedNoteId: note?.id, cursorStartTick: cursorTick }));
    dispatch(editorActions.revealTick(faultNote ? getStartTick(faultNote) : cursorTick));
  };
}

/** Cancels a running search and saves at once. */
export function leaveEditor(): AppThunk {
  return (dispatch) => {
    dispatch(editorActions.setAssistance(undefined));
    void dispatch(flushSaves());
  };
}

/** Replaces the notes of `exercise`, and moves the selection and the cursor to the change. */
function applyNotes(exercise: Exercise, notes: readonly Note[], editedNote?: Note): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    audioEngine.cueBar(undefined);
    const { tick, note } = locateChange(exercise.notes, notes, editedNote);
    dispatch(updateExercise(exercise, { notes }));
    dispatch(
      editorActions.setFocus({
        selectedNoteId: note?.id,
        cursorStartTick: tick,
      }),
    );
    // The score follows the cursor only while the student writes on; it never jumps to a far gap.
    const isCursorNext = note !== undefined && selectCursorTick(getState()) === getEndTick(note);
    dispatch(editorActions.revealTick(isCursorNext ? getEndTick(note) : tick));
  };
}

/** Replaces the notes of `exercise` as one undo step. */
export function commitNotes(
  exercise: Exercise,
  notes: readonly Note[],
  editedNote?: Note,
): AppThunk {
  return (dispatch) => {
    dispatch(editorActions.recordEdit({ before: exercise.notes, after: notes }));
    dispatch(applyNotes(exercise, notes, editedNote));
  };
}

/** Applies `edits` as one undo step, or shows why they are refused. */
export function editLine(...edits: Edit[]): AppThunk {
  return (dispatch, getState, { haptics, audioEngine }) => {
    const exercise = selectOpenExercise(getState());
    if (!exercise) return;
    const result = applyEdits(getLine(exercise), edits);
    if (result.status === 'refused') {
      dispatch(editorActions.setNotice(result.message));
      return;
    }
    const { notes, editedNote } = result;
    if (notes === exercise.notes) return;
    dispatch(commitNotes(exercise, notes, editedNote));
    haptics.triggerFeedback(editedNote ? 'write' : 'delete');
    if (editedNote && selectSettings(getState()).soundOnWrite) {
      audioEngine.previewNote({ ...exercise, notes }, getStartTick(editedNote));
    }
  };
}

export function runNoteCommand(command: NoteCommand): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    const note = selectSelectedNote(getState());
    if (exercise && note) {
      dispatch(editLine(createCommandEdit(command, createScore(exercise), note)));
    }
  };
}

/** Applies the fix of the expanded finding, validating first in case an edit has outdated it. */
export function applyFix(): AppThunk {
  return (dispatch, getState) => {
    dispatch(validateExercise());
    dispatch(editLine(...(selectFix(getState())?.edits ?? [])));
  };
}

export function navigateHistory(direction: 'undo' | 'redo'): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    const notes = selectHistoryTarget(getState(), direction);
    if (!exercise || !notes) return;
    dispatch(editorActions.moveHistory(direction));
    dispatch(applyNotes(exercise, notes));
  };
}

export function handleEditorKey(key: string): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    const state = getState();
    const exercise = selectOpenExercise(state);
    if (!exercise) return;
    const duration = findKeyDuration(key);
    if (duration && exercise.species === 5) dispatch(editorActions.setInputDuration(duration));
    if (key === ' ') audioEngine.togglePlayback();
    const edit = createKeyEdit(key, {
      score: createScore(exercise),
      selectedNote: selectSelectedNote(state),
      cursorTick: selectCursorTick(state),
      inputDuration: state.editor.inputDuration,
    });
    if (edit) dispatch(editLine(edit));
  };
}
