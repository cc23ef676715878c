import { createRange, getItem } from '../collections';
import type { Note } from '../exercise/model';
import { isTiedFrom } from '../exercise/note';
import { DURATION_TICKS, getStartTick } from '../music/duration';
import { STEPS } from '../music/interval';
import { getAlteration, isSamePitch, type Accidental } from '../music/pitch';

export type AccidentalSign = Exclude<Accidental, 'none'>;

/** A note with the notation decisions that the screen and every export share. */
export interface NotatedNote {
  readonly note: Note;
  readonly sign: AccidentalSign | undefined;
  readonly isTieEnd: boolean;
  readonly isTieStart: boolean;
  readonly beam: 'begin' | 'end' | undefined;
}

/** `earlier` is the last note on the same step in the same bar. */
function chooseSign(note: Note, earlier: NotatedNote | undefined): AccidentalSign | undefined {
  const isAfterAlteration = earlier !== undefined && getAlteration(earlier.note.accidental) !== 0;
  if (note.accidental === 'none') return isAfterAlteration ? 'natural' : undefined;
  // A tie carries its accidental across the barline for the tied note only.
  const isInForce = isAfterAlteration && !earlier.isTieEnd && isSamePitch(earlier.note, note);
  return isInForce ? undefined : note.accidental;
}

/** Two eighths of one beat are beamed, unless they are too far apart for a common stem side. */
function isBeamed(first: Note | undefined, second: Note | undefined): boolean {
  if (
    first?.duration !== 'eighth' ||
    second?.duration !== 'eighth' ||
    first.isRest ||
    second.isRest
  ) {
    return false;
  }
  const startTick = getStartTick(first);
  return (
    startTick % DURATION_TICKS.quarter === 0 &&
    getStartTick(second) === startTick + 1 &&
    Math.abs(first.step - second.step) <= STEPS.fourth
  );
}

function chooseBeam(
  previous: Note | undefined,
  note: Note,
  next: Note | undefined,
): NotatedNote['beam'] {
  if (isBeamed(note, next)) return 'begin';
  return isBeamed(previous, note) ? 'end' : undefined;
}

/** Returns the notated notes of each of `barCount` bars; bar 1 is at index 0. */
export function notateLine(notes: readonly Note[], barCount: number): NotatedNote[][] {
  const bars = createRange(1, barCount).map((): NotatedNote[] => []);
  for (const [index, note] of notes.entries()) {
    const previous = notes[index - 1];
    const next = notes[index + 1];
    const barNotes = getItem(bars, note.bar - 1);
    const earlier = barNotes
      .filter((other) => !other.note.isRest && other.note.step === note.step)
      .at(-1);
    const isTieEnd = isTiedFrom(previous, note);
    barNotes.push({
      note,
      sign: note.isRest || isTieEnd ? undefined : chooseSign(note, earlier),
      isTieEnd,
      isTieStart: next !== undefined && isTiedFrom(note, next),
      beam: chooseBeam(previous, note, next),
    });
  }
  return bars;
}
