import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AudioEngine } from '../playback/AudioEngine';
import type { Services } from '../services';
import type { ExerciseStore } from '../storage/ExerciseStore';
import type { EditorState } from './editorSlice';
import type { LibraryState } from './librarySlice';
import type { SettingsState } from './settingsSlice';

export interface RootState {
  readonly settings: SettingsState;
  readonly library: LibraryState;
  readonly editor: EditorState;
}

/** What thunks and listeners use besides the state. */
export interface StoreDependencies extends Pick<Services, 'haptics' | 'keyValueStorage'> {
  readonly exerciseStore: ExerciseStore;
  readonly audioEngine: AudioEngine;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
