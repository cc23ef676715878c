import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { APP_NAME } from '../../config/app';
import { MAX_EXERCISE_FILE_BYTES } from '../../config/limits';
import { getItem } from '../collections';
import { getCantus } from '../exercise/cantus';
import { getLine } from '../exercise/line';
import type { Exercise } from '../exercise/model';
import { assertFileSize, InputError } from '../InputError';
import { getEndTick, getStartTick, TICKS_PER_BAR } from '../music/duration';
import { REPLACEMENT_CHARACTER } from '../text';
import { exerciseSchema, newerVersionSchema } from './exerciseSchema';

function createFieldError(field: string, problem: string): InputError {
  return new InputError(`The file is not a valid exercise. Check “${field}”: ${problem}.`);
}

function assertCantusIsConsistent({ cantusId, customCantus }: Exercise): void {
  if ((cantusId === 'custom') !== (customCantus !== undefined)) {
    throw createFieldError('customCantus', 'it must be present exactly when cantusId is “custom”');
  }
  const index = customCantus?.notes.findIndex(({ bar }, noteIndex) => bar !== noteIndex + 1) ?? -1;
  if (index >= 0) {
    throw createFieldError(`customCantus.notes[${index}].bar`, `expected ${index + 1}`);
  }
}

function assertNotesAreConsistent(exercise: Exercise): void {
  const { notes } = exercise;
  const barCount = getCantus(exercise).notes.length;
  const ids = new Set<string>();
  const occupiedTicks = new Uint8Array(barCount * TICKS_PER_BAR);
  notes.forEach((note, index) => {
    if (note.bar > barCount) {
      throw createFieldError(
        `notes[${index}].bar`,
        `bar ${note.bar} is past the ${barCount} bars of the cantus`,
      );
    }
    if (ids.has(note.id)) {
      throw createFieldError(`notes[${index}].id`, 'another note has the same id');
    }
    ids.add(note.id);
    // The part of a note past its barline is a fault for the checker, not an invalid file.
    const endTick = Math.min(getEndTick(note), note.bar * TICKS_PER_BAR);
    for (let tick = getStartTick(note); tick < endTick; tick++) {
      if (occupiedTicks[tick]) {
        throw createFieldError(`notes[${index}].beat`, `two notes overlap in bar ${note.bar}`);
      }
      occupiedTicks[tick] = 1;
    }
  });
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new InputError('The file is empty.');
  try {
    return JSON.parse(trimmedText);
  } catch {
    throw new InputError('The file is cut short or damaged: its text is not valid JSON.');
  }
}

/** Throws an `InputError` that names the cause or the invalid field. */
export function parseExerciseFile(text: string): Exercise {
  assertFileSize(text.length, MAX_EXERCISE_FILE_BYTES);
  const json = parseJson(text);
  const result = exerciseSchema.safeParse(json);
  if (!result.success) {
    const newerVersion = newerVersionSchema.safeParse(json).data?.schemaVersion;
    if (newerVersion) {
      throw new InputError(
        `The file comes from a newer version of ${APP_NAME} (schemaVersion ${newerVersion}). Update the app to open it.`,
      );
    }
    const issue = getItem(result.error.issues, 0);
    throw createFieldError(
      z.core.toDotPath(issue.path) || 'the whole file',
      issue.message.replace(/^(Invalid|Too) \w+: /, ''),
    );
  }
  assertCantusIsConsistent(result.data);
  assertNotesAreConsistent(result.data);
  return { ...result.data, notes: getLine(result.data).notes };
}

export function decodeExerciseFile(bytes: Uint8Array): Exercise {
  const text = legacyHookDecode(bytes);
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new InputError('The file’s text is damaged, or was not saved as UTF-8.');
  }
  return parseExerciseFile(text);
}

export function encodeExerciseFile(exercise: Exercise): Uint8Array {
  // Escaped, a replacement character in the title cannot be mistaken for a decoding error.
  const text = JSON.stringify(exercise).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  return utf8fromStringLoose(`${text}\n`);
}
