import { v4 as createUuid } from 'uuid';

import { MAX_TITLE_LENGTH } from '../../config/limits';
import { formatMode } from '../music/mode';
import { getCantus } from './cantus';
import { SCHEMA_VERSION, type Exercise, type ExerciseSetup, type Note } from './model';
import { updateOpeningRest } from './openingRest';
import { formatSpecies, SPECIES_DEFINITIONS } from './species';

/** Returns "Second species, Dorian, above". */
export function formatDescription(setup: ExerciseSetup): string {
  return `${formatSpecies(setup.species)}, ${formatMode(getCantus(setup).mode)}, ${setup.position}`;
}

/** Returns "2nd species · Dorian". */
export function formatSpeciesAndMode(setup: ExerciseSetup): string {
  return `${SPECIES_DEFINITIONS[setup.species].shortOrdinal} species · ${formatMode(getCantus(setup).mode)}`;
}

/** Returns "2nd species · Dorian · above". */
export function formatSetup(setup: ExerciseSetup): string {
  return `${formatSpeciesAndMode(setup)} · ${setup.position}`;
}

export interface ExerciseDraft extends ExerciseSetup {
  readonly title?: string;
  readonly notes?: readonly Note[];
}

/** Creates an exercise with new ids for itself and for each note of `draft`. */
export function createExercise(draft: ExerciseDraft): Exercise {
  const { species, position, cantusId, customCantus } = draft;
  const notes = draft.notes ?? updateOpeningRest([], species);
  const createdAt = new Date().toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    id: createUuid(),
    title: draft.title ?? `${formatMode(getCantus(draft).mode)}, ${position}`,
    species,
    cantusId,
    ...(customCantus && { customCantus }),
    position,
    createdAt,
    updatedAt: createdAt,
    notes: notes.map((note) => ({ ...note, id: createUuid() })),
  };
}

const COPY_SUFFIX = ' (copy)';

export function duplicateExercise(exercise: Exercise): Exercise {
  const title = [...exercise.title].slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('');
  return createExercise({ ...exercise, title: title + COPY_SUFFIX });
}

/** Returns the user-facing reason why `title` cannot be used, if there is one. */
export function findTitleError(title: string): string | undefined {
  const length = [...title.trim()].length;
  if (length === 0) return 'Give the exercise a title.';
  if (length > MAX_TITLE_LENGTH) {
    return `A title can have up to ${MAX_TITLE_LENGTH} characters. This one has ${length}.`;
  }
  return undefined;
}
