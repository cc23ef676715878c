import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { castDraft } from 'immer';

import type { Exercise, Note } from '../exercise/model';
import { SPECIES_DEFINITIONS } from '../exercise/species';
import type { Duration } from '../music/duration';
import type { Hint } from '../solver/suggestHint';

export interface HistoryEntry {
  readonly before: readonly Note[];
  readonly after: readonly Note[];
}

/** The state of Hint and Finish my line. */
export type Assistance =
  | {
      readonly kind: 'hint';
      readonly hint: Hint;
      readonly rank: number;
      readonly isOnlyOption: boolean;
    }
  | { readonly kind: 'searching' }
  | { readonly kind: 'blocked' }
  | {
      readonly kind: 'completed';
      readonly seed: number;
      readonly writtenNotes: readonly Note[];
      readonly isOnlyOption: boolean;
    };

/** Where the student is working. */
export interface Focus {
  readonly selectedNoteId: string | undefined;
  /** The cursor is the first empty slot from this tick on. */
  readonly cursorStartTick: number;
}

export interface EditorState extends Focus {
  readonly exerciseId?: string;
  readonly past: readonly HistoryEntry[];
  readonly future: readonly HistoryEntry[];
  readonly inputDuration: Duration;
  /** The exercise at its last validation. The findings on screen derive from it. */
  readonly validatedExercise?: Exercise;
  /** `isPinned` when the student chose the finding, so that a new fault does not replace it. */
  readonly expansion?: { readonly findingId: string; readonly isPinned: boolean };
  readonly assistance?: Assistance;
  /** Each new object asks the score to scroll `tick` into view. */
  readonly revealRequest?: { readonly tick: number };
  /** Each new object shows `text` for a moment. */
  readonly notice?: { readonly text: string };
}

const initialState: EditorState = {
  past: [],
  future: [],
  inputDuration: 'whole',
  selectedNoteId: undefined,
  cursorStartTick: 0,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    openExercise: (_, { payload }: PayloadAction<Exercise>): EditorState => ({
      ...initialState,
      exerciseId: payload.id,
      inputDuration: SPECIES_DEFINITIONS[payload.species].defaultDuration,
    }),
    recordEdit: (state, { payload }: PayloadAction<HistoryEntry>) => {
      state.past.push(castDraft(payload));
      state.future = [];
    },
    moveHistory: (state, { payload }: PayloadAction<'undo' | 'redo'>) => {
      const [source, target] =
        payload === 'undo' ? [state.past, state.future] : [state.future, state.past];
      target.push(...source.splice(-1));
    },
    setFocus: (state, { payload }: PayloadAction<Focus>) => {
      Object.assign(state, payload, { assistance: undefined, notice: undefined });
    },

    setInputDuration: (state, { payload }: PayloadAction<Duration>) => {
      state.inputDuration = payload;
    },
    setValidatedExercise: (state, { payload }: PayloadAction<Exercise | undefined>) => {
      state.validatedExercise = castDraft(payload);
    },
    setExpansion: (state, { payload }: PayloadAction<EditorState['expansion']>) => {
      state.expansion = payload;
    },
    setAssistance: (state, { payload }: PayloadAction<Assistance | undefined>) => {
      state.assistance = castDraft(payload);
    },
    revealTick: (state, { payload }: PayloadAction<number>) => {
      state.revealRequest = { tick: payload };
    },
    setNotice: (state, { payload }: PayloadAction<string | undefined>) => {
      state.notice = payload === undefined ? undefined : { text: payload };
    },
  },
});

export const editorActions = editorSlice.actions;
