import { getItem } from '../../collections';
import { createCantusReference } from '../../exercise/cantus';
import { createExercise } from '../../exercise/exercise';
import { getLine, listIncompleteBars } from '../../exercise/line';
import type { Exercise } from '../../exercise/model';
import { createNote, getSoundingNotes } from '../../exercise/note';
import { updateOpeningRest } from '../../exercise/openingRest';
import { updateTies } from '../../exercise/ties';
import { formatBarList } from '../../music/duration';
import { formatMode, type Mode } from '../../music/mode';
import { formatCount } from '../../text';
import { getLineNotes, listReadings, readCantus, type ImportChoices } from './importChoices';
import type { SpelledPitch } from './readPart';
import { readSourceScore, type SourceScore } from './readSourceScore';
import { findModeShift, shiftNote } from './transposition';

export interface ImportResult {
  readonly exercise: Exercise;
  /** Every way in which `exercise` differs from the file, in the user's words. */
  readonly warnings: string[];
}

function describeShift(shift: SpelledPitch, mode: Mode): string[] {
  if (shift.step === 0 && shift.semitone === 0) return [];
  const distance = formatCount(Math.abs(shift.semitone), 'semitone');
  return [
    `The music is transposed ${shift.semitone > 0 ? 'up' : 'down'} ${distance}, to ${formatMode(mode)} on the white notes.`,
  ];
}

function describeRests(exercise: Exercise): string[] {
  const bars = listIncompleteBars(getLine(exercise));
  if (bars.length === 0 || getSoundingNotes(exercise.notes).length === 0) return [];
  return [`The rests in ${formatBarList(bars)} are left empty, to be filled in.`];
}

export function createImport(
  score: SourceScore,
  { cantusIndex, mode, position, species }: ImportChoices,
): ImportResult {
  const cantus = readCantus(score, cantusIndex, mode);
  const shift = findModeShift(getItem(getItem(score.voices, cantusIndex).notes, -1), mode);
  const notes = getLineNotes(score, cantusIndex).map((note) =>
    createNote({ ...note, ...shiftNote(note, shift), tiedFromPrevious: note.isTieEnd }),
  );
  const exercise = createExercise({
    title: score.title,
    species,
    position,
    ...createCantusReference(cantus),
    notes: updateTies(updateOpeningRest(notes, species), species),
  });
  return {
    exercise,
    warnings: [...describeShift(shift, mode), ...score.warnings, ...describeRests(exercise)],
  };
}

/** Imports a plain or compressed MusicXML file. Throws an `InputError` that names the cause. */
export function importMusicXml(bytes: Uint8Array): ImportResult {
  const score = readSourceScore(bytes);
  return createImport(score, getItem(listReadings(score), 0));
}
