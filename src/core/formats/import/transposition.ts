import { MAX_STEP, MIN_STEP } from '../../../config/limits';
import { MODE_DEFINITIONS, type Mode } from '../../music/mode';
import { findAccidental, findNearestStep, getMidiNumber, type Pitch } from '../../music/pitch';
import { createBarError, type SourceNote, type SpelledPitch } from './readPart';

/** Returns the smallest transposition that puts `finalNote` on the final of `mode`. */
export function findModeShift(finalNote: SpelledPitch, mode: Mode): SpelledPitch {
  const step = findNearestStep(MODE_DEFINITIONS[mode].finalLetter, finalNote.step);
  return {
    step: step - finalNote.step,
    semitone: getMidiNumber({ step, accidental: 'none' }) - finalNote.semitone,
  };
}

/** Returns the semitones by which `note`, moved by `shift`, differs from a white note. */
export function getShiftedAlteration(note: SpelledPitch, shift: SpelledPitch): number {
  return (
    note.semitone +
    shift.semitone -
    getMidiNumber({ step: note.step + shift.step, accidental: 'none' })
  );
}

export function shiftNote(note: SourceNote, shift: SpelledPitch): Pitch {
  const step = note.step + shift.step;
  const accidental = findAccidental(getShiftedAlteration(note, shift));
  if (!accidental) {
    throw createBarError(
      note.bar,
      'needs a double sharp or double flat, which species counterpoint does not use.',
    );
  }
  if (step < MIN_STEP || step > MAX_STEP) {
    throw createBarError(note.bar, 'has a note outside the range from C1 to C8.');
  }
  return { step, accidental };
}
