import { TICKS_PER_BAR } from '../music/duration';
import type { Pitch } from '../music/pitch';
import type { Line, Note, Species } from './model';
import { canTie, findNoteAt, isTiedFrom } from './note';
import { SPECIES_DEFINITIONS } from './species';

/** A downbeat ties by itself from a half note of the same pitch, in the species with ties. */
export function isAutomaticTie(previous: Note | undefined, note: Note, species: Species): boolean {
  return (
    note.beat === 0 &&
    previous?.duration === 'half' &&
    SPECIES_DEFINITIONS[species].allowsTies &&
    canTie(previous, note)
  );
}

/**
 * Removes every tie whose notes no longer match, and forms automatic ties on both sides of
 * `editedNote`. Other notes keep their state, so a tie that the student removed stays removed.
 */
export function updateTies(notes: readonly Note[], species: Species, editedNote?: Note): Note[] {
  return notes.map((note, index) => {
    const previous = notes[index - 1];
    const isEdited = note === editedNote || previous === editedNote;
    const tiedFromPrevious =
      isTiedFrom(previous, note) || (isEdited && isAutomaticTie(previous, note, species));
    return tiedFromPrevious === note.tiedFromPrevious ? note : { ...note, tiedFromPrevious };
  });
}

/** Spells `step` at `tick`. A downbeat that can be tied takes the sounding note's accidental. */
export function spellStep(line: Line, tick: number, step: number): Pitch {
  const canBeTied = tick % TICKS_PER_BAR === 0 && SPECIES_DEFINITIONS[line.species].allowsTies;
  const soundingNote = canBeTied ? findNoteAt(line.notes, tick - 1) : undefined;
  return { step, accidental: soundingNote?.step === step ? soundingNote.accidental : 'none' };
}

/** Returns the second note of the tie that `note` can have: into it or, failing that, out of it. */
export function findTieEnd(notes: readonly Note[], note: Note): Note | undefined {
  const index = notes.indexOf(note);
  if (canTie(notes[index - 1], note)) return note;
  const next = notes[index + 1];
  return next && canTie(note, next) ? next : undefined;
}
