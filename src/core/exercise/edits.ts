import { sortBy } from '../collections';
import {
  formatDuration,
  getBarStartTick,
  getEndTick,
  getOnset,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
} from '../music/duration';
import { isSamePitch, type Accidental } from '../music/pitch';
import { capitalizeText } from '../text';
import type { Line, Note, Species } from './model';
import { createNote, type NoteFields } from './note';
import { getFirstWritableTick, updateOpeningRest } from './openingRest';
import { findTieEnd, spellStep, updateTies } from './ties';

/** One change to a line. An omitted `accidental` is chosen by `spellStep`. */
export type Edit =
  | {
      readonly type: 'write';
      readonly tick: number;
      readonly duration: Duration;
      readonly step: number;
      readonly accidental?: Accidental;
    }
  | {
      readonly type: 'setPitch';
      readonly noteId: string;
      readonly step: number;
      readonly accidental?: Accidental;
    }
  | { readonly type: 'setDuration'; readonly noteId: string; readonly duration: Duration }
  | { readonly type: 'toggleTie'; readonly noteId: string }
  | { readonly type: 'delete'; readonly noteId: string }
  | { readonly type: 'clear'; readonly fromTick: number };

export type EditResult =
  | { readonly status: 'applied'; readonly notes: readonly Note[]; readonly editedNote?: Note }
  | { readonly status: 'refused'; readonly message: string };

const FIXED_REST_MESSAGE =
  'Fourth species opens with a half rest. Start on the second half of bar 1.';

function refuseEdit(message: string): EditResult {
  return { status: 'refused', message };
}

/** Restores the invariants of a line: onset order, the opening rest and valid ties. */
function acceptEdit(notes: readonly Note[], species: Species, editedNote?: Note): EditResult {
  const orderedNotes = updateOpeningRest(sortBy(notes, getStartTick), species);
  return { status: 'applied', notes: updateTies(orderedNotes, species, editedNote), editedNote };
}

function isOverlapping(first: Note, second: Note): boolean {
  return getStartTick(first) < getEndTick(second) && getStartTick(second) < getEndTick(first);
}

/** Inserts `note`, replacing the note with its id and any rest under it. */
function insertNote({ notes, species }: Line, note: Note): EditResult {
  if (getStartTick(note) < getFirstWritableTick(species)) return refuseEdit(FIXED_REST_MESSAGE);
  const valueName = capitalizeText(formatDuration(note.duration));
  if (getEndTick(note) > note.bar * TICKS_PER_BAR) {
    return refuseEdit(`${valueName} would cross the barline here. Choose a shorter value.`);
  }
  const otherNotes = notes.filter(
    (other) => other.id !== note.id && !(other.isRest && isOverlapping(other, note)),
  );
  if (otherNotes.some((other) => isOverlapping(other, note))) {
    return refuseEdit(`${valueName} would run into another note. Choose a shorter value.`);
  }
  return acceptEdit([...otherNotes, note], species, note);
}

function replaceNote(notes: readonly Note[], editedNote: Note): Note[] {
  return notes.map((note) => (note.id === editedNote.id ? editedNote : note));
}

/** The copy omits `isGenerated`: an edited note belongs to the student. */
function copyNote(note: Note, changes: Partial<NoteFields>): Note {
  return createNote({ ...note, ...changes }, note.id);
}

/** Returns the value written at `tick`: the last bar takes a whole note in every species. */
export function getWrittenDuration(line: Line, tick: number, inputDuration: Duration): Duration {
  return getOnset(tick).bar === line.barCount ? 'whole' : inputDuration;
}

function writeNote(line: Line, edit: Extract<Edit, { type: 'write' }>): EditResult {
  const tick = Math.min(edit.tick, getBarStartTick(line.barCount));
  const { step, accidental = spellStep(line, tick, step).accidental } = edit;
  const duration = getWrittenDuration(line, tick, edit.duration);
  return insertNote(line, createNote({ ...getOnset(tick), step, accidental, duration }));
}

function setPitch(line: Line, note: Note, edit: Extract<Edit, { type: 'setPitch' }>): EditResult {
  const { step, accidental = spellStep(line, getStartTick(note), step).accidental } = edit;
  if (note.isRest || isSamePitch(note, { step, accidental })) {
    return { status: 'applied', notes: line.notes, editedNote: note };
  }
  const editedNote = copyNote(note, { step, accidental });
  return acceptEdit(replaceNote(line.notes, editedNote), line.species, editedNote);
}

function toggleTie({ notes }: Line, note: Note): EditResult {
  const tieEnd = findTieEnd(notes, note);
  if (!tieEnd) return refuseEdit('A tie joins two neighbouring notes of the same pitch.');
  const editedNote = copyNote(tieEnd, { tiedFromPrevious: !tieEnd.tiedFromPrevious });
  return { status: 'applied', notes: replaceNote(notes, editedNote), editedNote };
}

function removeNotes(line: Line, isRemoved: (note: Note) => boolean): EditResult {
  const isFixedRest = (note: Note) =>
    note.isRest && getEndTick(note) === getFirstWritableTick(line.species);
  const remainingNotes = line.notes.filter((note) => isFixedRest(note) || !isRemoved(note));
  if (remainingNotes.length === line.notes.length) return { status: 'applied', notes: line.notes };
  return acceptEdit(remainingNotes, line.species);
}

/** Applies `edit` without mutation. An edit that changes nothing returns `line.notes` itself. */
export function applyEdit(line: Line, edit: Edit): EditResult {
  if (edit.type === 'write') return writeNote(line, edit);
  if (edit.type === 'clear') {
    return removeNotes(line, (note) => getStartTick(note) >= edit.fromTick);
  }

  const note = line.notes.find(({ id }) => id === edit.noteId);
  if (!note) return refuseEdit('Select a note first.');
  switch (edit.type) {
    case 'setPitch':
      return setPitch(line, note, edit);
    case 'setDuration':
      return insertNote(line, copyNote(note, { duration: edit.duration }));
    case 'toggleTie':
      return toggleTie(line, note);
    case 'delete':
      return removeNotes(line, (other) => other === note);
  }
}

/** Applies `edits` in order, as one transaction: the first refusal refuses them all. */
export function applyEdits(line: Line, edits: readonly Edit[]): EditResult {
  let result: EditResult = { status: 'applied', notes: line.notes };
  for (const edit of edits) {
    result = applyEdit({ ...line, notes: result.notes }, edit);
    if (result.status === 'refused') break;
  }
  return result;
}
