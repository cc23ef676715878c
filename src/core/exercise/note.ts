import { v4 as createUuid } from 'uuid';

import { getEndTick, getStartTick, type Duration, type Onset } from '../music/duration';
import { isSamePitch, type Pitch } from '../music/pitch';
import type { Note } from './model';

export interface NoteFields extends Pitch, Onset {
  readonly duration: Duration;
  readonly tiedFromPrevious?: boolean;
  readonly isRest?: boolean;
}

/** Pass `id` for a note that is never stored; a stored note takes the default UUID. */
export function createNote(fields: NoteFields, id: string = createUuid()): Note {
  return {
    id,
    bar: fields.bar,
    beat: fields.beat,
    duration: fields.duration,
    step: fields.step,
    accidental: fields.accidental,
    tiedFromPrevious: fields.tiedFromPrevious ?? false,
    isRest: fields.isRest ?? false,
  };
}

export function createRest(onset: Onset, duration: Duration, id?: string): Note {
  return createNote({ ...onset, duration, step: 0, accidental: 'none', isRest: true }, id);
}

/** True when both notes sound one pitch and `note` starts as `previous` ends. */
export function canTie(previous: Note | undefined, note: Note): boolean {
  return (
    previous !== undefined &&
    !previous.isRest &&
    !note.isRest &&
    isSamePitch(previous, note) &&
    getEndTick(previous) === getStartTick(note)
  );
}

/** True when `note` carries a tie flag that `previous` supports. */
export function isTiedFrom(previous: Note | undefined, note: Note): boolean {
  return note.tiedFromPrevious && canTie(previous, note);
}

export function getSoundingNotes(notes: readonly Note[]): Note[] {
  return notes.filter((note) => !note.isRest);
}

/** Returns the sounding note at `tick`; where a note overruns its barline, the later one. */
export function findNoteAt(notes: readonly Note[], tick: number): Note | undefined {
  return notes
    .filter((note) => !note.isRest && getStartTick(note) <= tick && tick < getEndTick(note))
    .at(-1);
}
