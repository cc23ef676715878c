import type { Duration, Onset } from '../music/duration';
import type { Mode } from '../music/mode';
import type { Pitch } from '../music/pitch';

export const SCHEMA_VERSION = 1;

export const ALL_SPECIES = [1, 2, 3, 4, 5] as const;
export type Species = (typeof ALL_SPECIES)[number];

export const POSITIONS = ['above', 'below'] as const;
export type Position = (typeof POSITIONS)[number];

export interface Note extends Pitch, Onset {
  readonly id: string;
  readonly duration: Duration;
  readonly tiedFromPrevious: boolean;
  readonly isRest: boolean;
  /** Set on notes written by `completeLine`; removed when the student edits the note. */
  readonly isGenerated?: boolean;
}

export interface CantusNote extends Pitch {
  readonly bar: number;
}

export interface Cantus {
  readonly mode: Mode;
  readonly notes: readonly CantusNote[];
}

/** What the student is asked to write. */
export interface ExerciseSetup {
  readonly species: Species;
  readonly position: Position;
  readonly cantusId: Mode | 'custom';
  /** Present when `cantusId` is `custom`. */
  readonly customCantus?: Cantus;
}

/** The music of an exercise, without its identity in the library. */
export interface Counterpoint extends ExerciseSetup {
  /** In order of onset. */
  readonly notes: readonly Note[];
}

export interface Exercise extends Counterpoint {
  readonly schemaVersion: typeof SCHEMA_VERSION;
  readonly id: string;
  readonly title: string;
  /** ISO 8601. */
  readonly createdAt: string;
  /** ISO 8601. */
  readonly updatedAt: string;
}

/** One editable voice: a counterpoint, or a cantus that is being entered. */
export interface Line {
  readonly species: Species;
  readonly barCount: number;
  /** In order of onset. */
  readonly notes: readonly Note[];
}
