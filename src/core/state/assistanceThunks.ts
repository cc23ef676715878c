import { MAX_ALTERNATIVE_SEEDS } from '../../config/solver';
import { createRange, getItem } from '../collections';
import type { Counterpoint, Note } from '../exercise/model';
import { findNoteAt } from '../exercise/note';
import { getStartTick } from '../music/duration';
import { isSamePitch } from '../music/pitch';
import { completeLine, type CompletionResult } from '../solver/completeLine';
import { suggestHint } from '../solver/suggestHint';
import { selectAssistance, selectCursorTick, selectOpenExercise } from './editorSelectors';
import { editorActions, type Assistance } from './editorSlice';
import { commitNotes } from './editThunks';
import { revealNote } from './findingThunks';
import type { AppThunk } from './rootState';

const COMPLETE_LINE_NOTICE = 'Every bar is written. Delete a few notes to get a suggestion.';

/** Shows the hint of `rank` at the cursor, wrapping around to the best one after the last. */
export function showHint(rank = 0): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    const tick = selectCursorTick(getState());
    if (!exercise || tick === undefined) {
      dispatch(editorActions.setNotice(COMPLETE_LINE_NOTICE));
      return;
    }
    const rankedHint = suggestHint(exercise, { tick, rank });
    const hint = rankedHint ?? (rank > 0 ? suggestHint(exercise, { tick }) : undefined);
    if (hint) {
      dispatch(
        editorActions.setAssistance({
          kind: 'hint',
          hint,
          rank: rankedHint ? rank : 0,
          isOnlyOption: rank === 1 && !rankedHint,
        }),
      );
      dispatch(editorActions.revealTick(tick));
    } else {
      const nearestNote =
        findNoteAt(exercise.notes, tick - 1) ??
        exercise.notes.find((note) => getStartTick(note) > tick);
      dispatch(reportDeadEnd(nearestNote?.id));
    }
  };
}

function reportDeadEnd(noteId: string | undefined): AppThunk {
  return (dispatch) => {
    dispatch(revealNote(noteId));
    dispatch(editorActions.setAssistance({ kind: 'blocked' }));
  };
}

/** Resolves to `cancelled` once anything else replaces the search's state, such as an edit. */
function runSearch(counterpoint: Counterpoint, seed: number): AppThunk<Promise<CompletionResult>> {
  return async (dispatch, getState) => {
    const search: Assistance = { kind: 'searching' };
    dispatch(editorActions.setAssistance(search));
    const signal = {
      get aborted() {
        return selectAssistance(getState()) !== search;
      },
    };
    const result = await completeLine(counterpoint, { seed, signal });
    return signal.aborted ? { status: 'cancelled' } : result;
  };
}

export function finishLine(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    if (!exercise || selectCursorTick(getState()) === undefined) {
      dispatch(editorActions.setNotice(COMPLETE_LINE_NOTICE));
      return;
    }
    const result = await dispatch(runSearch(exercise, 0));
    if (result.status === 'completed') dispatch(acceptEnding(result.notes, exercise.notes, 0));
    if (result.status === 'blocked') dispatch(reportDeadEnd(result.noteId));
    if (result.status === 'timedOut') dispatch(reportDeadEnd(exercise.notes.at(-1)?.id));
  };
}

function acceptEnding(
  notes: readonly Note[],
  writtenNotes: readonly Note[],
  seed: number,
): AppThunk {
  return (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    if (exercise) dispatch(commitNotes(exercise, notes));
    dispatch(
      editorActions.setAssistance({ kind: 'completed', seed, writtenNotes, isOnlyOption: false }),
    );
  };
}

function isSameMelody(first: readonly Note[], second: readonly Note[]): boolean {
  return (
    first.length === second.length &&
    first.every((note, index) => isSamePitch(note, getItem(second, index)))
  );
}

/** Replaces the last completion with that of the next seed that gives a different line. */
export function findAnotherEnding(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const exercise = selectOpenExercise(getState());
    const completion = selectAssistance(getState());
    if (!exercise || completion?.kind !== 'completed') return;
    const { writtenNotes } = completion;
    for (const seed of createRange(completion.seed + 1, completion.seed + MAX_ALTERNATIVE_SEEDS)) {
      const result = await dispatch(runSearch({ ...exercise, notes: writtenNotes }, seed));
      if (result.status === 'cancelled') return;
      if (result.status === 'completed' && !isSameMelody(result.notes, exercise.notes)) {
        return dispatch(acceptEnding(result.notes, writtenNotes, seed));
      }
    }
    dispatch(editorActions.setAssistance({ ...completion, isOnlyOption: true }));
  };
}
