import { createScore } from '../engraving/score';
import { applyEdits, type Edit } from '../exercise/edits';
import { getLine } from '../exercise/line';
import { locateChange } from '../exercise/locateChange';
import type { Exercise, Note } from '../exercise/model';
import { createKeyEdit, findKeyDuration } from '../input/noteInput';
import { getBarStartTick, getEndTick, getStartTick } from '../music/duration';
import {
  selectCursorTick,
  selectExpandedFinding,
  selectHistoryTarget,
  selectOpenExercise,
  selectSelectedNote,
} from './editorSelectors';
import { editorActions } from './editorSlice';
import { validateExercise } from './findingThunks';
import { selectExercise, selectSettings } from './librarySelectors';
import { updateExercise } from './libraryThunks';
import type { AppThunk } from './rootState';

/** Opens `exerciseId` in the editor. Reopening the open exercise keeps its history. */
export function openEditor(exerciseId: string): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectExercise(getState(), exerciseId);
    if (!exercise || getState().editor.exerciseId === exerciseId) return;
    dispatch(editorActions.openExercise(exercise));
    dispatch(validateExercise());
    const fault = selectExpandedFinding(getState());
    dispatch(
      editorActions.revealTick(
        fault ? getBarStartTick(fault.bar) : (selectCursorTick(getState()) ?? 0),
      ),
    );
  };
}

/** Replaces the notes of `exercise`, and moves the selection and the cursor to the change. */
function applyNotes(exercise: Exercise, notes: readonly Note[], editedNote?: Note): AppThunk {
  return (dispatch, getState) => {
    const { tick, note } = locateChange(exercise.notes, notes, editedNote);
    dispatch(updateExercise(exercise, { notes }));
    dispatch(
      editorActions.setFocus({
        selectedNoteId: note?.id,
        cursorStartTick: tick,
        playbackStartBar: undefined,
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
    if (editedNote && selectSettings(getState()).soundOnWrite)
      audioEngine.previewNote({ ...exercise, notes }, getStartTick(editedNote));
  };
}

export function travelHistory(direction: 'undo' | 'redo'): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    const notes = selectHistoryTarget(getState(), direction);
    if (!exercise || !notes) return;
    dispatch(editorActions.moveHistory(direction));
    dispatch(applyNotes(exercise, notes));
  };
}

export function handleEditorKey(key: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const exercise = selectOpenExercise(state);
    if (!exercise) return;
    const duration = findKeyDuration(key);
    if (duration && exercise.species === 5) dispatch(editorActions.setInputDuration(duration));
    if (key === ' ') dispatch(togglePlayback());
    const edit = createKeyEdit(key, {
      score: createScore(exercise),
      selectedNote: selectSelectedNote(state),
      cursorTick: selectCursorTick(state),
      inputDuration: state.editor.inputDuration,
    });
    if (edit) dispatch(editLine(edit));
  };
}

/** Pauses or resumes. A note that the student tapped since the last Play sets the starting bar. */
export function togglePlayback(): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    if (audioEngine.isRunning) return audioEngine.pausePlayback();
    audioEngine.startPlayback(getState().editor.playbackStartBar);
    dispatch(editorActions.clearPlaybackStartBar());
  };
}
