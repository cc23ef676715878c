import { COMMAND_KEYS, DURATION_KEYS } from '../../config/editor';
import { clampStep } from '../engraving/hitTest';
import type { AccidentalSign } from '../engraving/notateLine';
import type { Score } from '../engraving/score';
import { getWrittenDuration, type Edit } from '../exercise/edits';
import type { Line, Note } from '../exercise/model';
import { createNote, getSoundingNotes } from '../exercise/note';
import type { Slot } from '../exercise/slots';
import { spellStep } from '../exercise/ties';
import { getWritableRange, MIDDLE_LINE_STEPS, type StepRange } from '../music/clef';
import { getOnset, getStartTick, type Duration } from '../music/duration';
import { findNearestStep, STEPS_PER_OCTAVE } from '../music/pitch';

/** What a key, a button or a screen reader's action applies to. */
export interface InputContext {
  readonly score: Score;
  readonly selectedNote: Note | undefined;
  /** Undefined when the line is complete. */
  readonly cursorTick: number | undefined;
  readonly inputDuration: Duration;
}

function getLineRange({ line, lineClef }: Score): StepRange {
  return getWritableRange(lineClef, getSoundingNotes(line.notes));
}

/** Returns the step of the last note before `tick`, or the middle line. */
export function getReferenceStep({ line, lineClef }: Score, tick: number): number {
  return (
    getSoundingNotes(line.notes)
      .filter((note) => getStartTick(note) < tick)
      .at(-1)?.step ?? MIDDLE_LINE_STEPS[lineClef]
  );
}

/** Returns the edit that puts `step` in `slot`, by moving its note or writing a new one. */
export function createSlotEdit({ tick, note }: Slot, step: number, duration: Duration): Edit {
  if (!note) return { type: 'write', tick, step, duration };
  return {
    type: 'setPitch',
    noteId: note.id,
    step,
    accidental: step === note.step ? note.accidental : undefined,
  };
}

/** What a button, a key or a screen reader can do to a written note. */
export type NoteCommand = AccidentalSign | 'increment' | 'decrement' | 'delete' | 'toggleTie';

export function createCommandEdit(command: NoteCommand, score: Score, note: Note): Edit {
  switch (command) {
    case 'delete':
    case 'toggleTie':
      return { type: command, noteId: note.id };
    case 'increment':
    case 'decrement': {
      const step = clampStep(getLineRange(score), note.step + (command === 'increment' ? 1 : -1));
      return createSlotEdit({ tick: getStartTick(note), note }, step, note.duration);
    }
    default:
      // A natural only cancels a flat or sharp: the engraver decides where its sign is needed.
      return {
        type: 'setPitch',
        noteId: note.id,
        step: note.step,
        accidental: command === 'natural' ? 'none' : command,
      };
  }
}

/** Returns the note that `createSlotEdit` would produce, for preview. */
export function createPreviewNote(
  line: Line,
  { tick, note }: Slot,
  step: number,
  inputDuration: Duration,
): Note {
  if (note?.step === step) return note;
  const duration = note?.duration ?? getWrittenDuration(line, tick, inputDuration);
  return createNote({ ...getOnset(tick), ...spellStep(line, tick, step), duration }, 'preview');
}

export function findKeyDuration(key: string): Duration | undefined {
  return new Map(Object.entries(DURATION_KEYS)).get(key);
}

/** Returns the step named `letter` nearest to the note before `tick`, within the staff's range. */
function findLetterStep(letter: string, score: Score, tick: number): number {
  const step = findNearestStep(letter, getReferenceStep(score, tick));
  return step + Math.sign(clampStep(getLineRange(score), step) - step) * STEPS_PER_OCTAVE;
}

/** Returns the edit for an accidental key or a letter from A to G. */
export function createKeyEdit(
  key: string,
  { score, selectedNote, cursorTick, inputDuration }: InputContext,
): Edit | undefined {
  const command = new Map(Object.entries(COMMAND_KEYS)).get(key);
  if (command) return selectedNote && createCommandEdit(command, score, selectedNote);
  if (!/^[a-g]$/i.test(key) || cursorTick === undefined) return undefined;
  return {
    type: 'write',
    tick: cursorTick,
    step: findLetterStep(key.toUpperCase(), score, cursorTick),
    duration: inputDuration,
  };
}
