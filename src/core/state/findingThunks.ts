import type { Note } from '../exercise/model';
import { getEndTick, getStartTick } from '../music/duration';
import type { Finding } from '../rules/finding';
import { selectExpandedFinding, selectFindings, selectOpenExercise } from './editorSelectors';
import { editorActions } from './editorSlice';
import type { AppThunk } from './rootState';

/** Checks the open exercise. It may expand a card, but never selects a note or scrolls. */
export function validateExercise(): AppThunk {
  return (dispatch, getState) => {
    const previousIds = selectFindings(getState()).map(({ id }) => id);
    dispatch(editorActions.setValidatedExercise(selectOpenExercise(getState())));

    const state = getState();
    if (selectExpandedFinding(state) && state.editor.expansion?.isPinned) return;
    const newFault = selectFindings(state).find(
      ({ id, severity }) => severity === 'fault' && !previousIds.includes(id),
    );
    if (newFault) dispatch(editorActions.setExpansion({ findingId: newFault.id, isPinned: false }));
  };
}

/** Selects `note`, cues its bar for Play, and expands `finding` or else the note's first one. */
export function focusNote(note: Note, finding?: Finding): AppThunk {
  return (dispatch, getState, { audioEngine }) => {
    audioEngine.cueBar(note.bar);
    const expandedFinding =
      finding ?? selectFindings(getState()).find(({ noteIds }) => noteIds.includes(note.id));
    dispatch(
      editorActions.setFocus({
        selectedNoteId: note.id,
        cursorStartTick: getEndTick(note),
      }),
    );
    if (expandedFinding) {
      dispatch(editorActions.setExpansion({ findingId: expandedFinding.id, isPinned: true }));
    }
  };
}

/** Selects the note `noteId` and scrolls to it. */
export function revealNote(noteId: string | undefined, finding?: Finding): AppThunk {
  return (dispatch, getState) => {
    const note = selectOpenExercise(getState())?.notes.find(({ id }) => id === noteId);
    if (!note) return;
    dispatch(focusNote(note, finding));
    dispatch(editorActions.revealTick(getStartTick(note)));
  };
}

export function revealFinding(finding: Finding): AppThunk {
  return revealNote(finding.noteIds.at(-1), finding);
}
