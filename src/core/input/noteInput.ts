import { ACCIDENTAL_KEYS, DURATION_KEYS } from '../../config/editor';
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

export function createStepEdit(score: Score, note: Note, stepCount: number): Edit {
  return createSlotEdit(
    { tick: getStartTick(note), note },
    clampStep(getLineRange(score), note.step + stepCount),
    note.duration,
  );
}

/** A natural only cancels a flat or sharp: the engraver decides where its sign is needed. */
export function createAccidentalEdit(note: Note, sign: AccidentalSign): Edit {
  return {
    type: 'setPitch',
    noteId: note.id,
    step: note.step,
    accidental: sign === 'natural' ? 'none' : sign,
  };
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
  const sign = new Map(Object.entries(ACCIDENTAL_KEYS)).get(key);
  if (sign) return selectedNote && createAccidentalEdit(selectedNote, sign);
  if (!/^[a-g]$/i.test(key) || cursorTick === undefined) return undefined;
  return {
    type: 'write',
    tick: cursorTick,
    step: findLetterStep(key.toUpperCase(), score, cursorTick),
    duration: inputDuration,
  };
}
