import { TICKS_PER_BAR } from '../music/duration';
import { STEPS } from '../music/interval';
import type { AnalyzedNote, LineContext } from './analysis';

/** Returns the struck note at the head of the tie that holds `note`. */
export function getAttack(note: AnalyzedNote): AnalyzedNote {
  return note.isTied && note.previous ? getAttack(note.previous) : note;
}

/** Returns the melody note before a struck `note`, counting tied notes as one. */
export function getPreviousAttack(note: AnalyzedNote | undefined): AnalyzedNote | undefined {
  return note?.previous && !note.isTied ? getAttack(note.previous) : undefined;
}

/** Returns up to `count` adjacent melody notes that end with `note`, earliest first. */
export function listLastAttacks(note: AnalyzedNote | undefined, count: number): AnalyzedNote[] {
  return note && count > 0 ? [...listLastAttacks(getPreviousAttack(note), count - 1), note] : [];
}

/** Returns the downbeat of the bar of `note`, provided that no gap lies between them. */
export function getDownbeat(note: AnalyzedNote | undefined): AnalyzedNote | undefined {
  if (!note || note.offset === 0) return note;
  return note.previous?.bar === note.bar ? getDownbeat(note.previous) : undefined;
}

/** Returns every sounding note up to and including `lastNote`, earliest first. */
export function listNotesUpTo(lastNote: AnalyzedNote): AnalyzedNote[] {
  const notes: AnalyzedNote[] = [];
  for (let note: AnalyzedNote | undefined = lastNote; note; note = note.lastWritten) {
    if (!note.source.isRest) notes.push(note);
  }
  return notes.reverse();
}

/** Returns the signed steps that the cantus moves as the line moves to `note`. */
export function getCantusMove(note: AnalyzedNote): number {
  return note.previous && note.offset === 0
    ? note.cantusNote.step - note.previous.cantusNote.step
    : 0;
}

export function isSimilarMotion(note: AnalyzedNote): boolean {
  return note.move * getCantusMove(note) > 0;
}

export function isContraryMotion(note: AnalyzedNote): boolean {
  return note.move * getCantusMove(note) < 0;
}

export function isReachedByStep(note: AnalyzedNote): boolean {
  return note.move === 1 || note.move === -1;
}

export function isReachedByLeap(note: AnalyzedNote): boolean {
  return note.move > 1 || note.move < -1;
}

export function isReachedByFourthOrWider(note: AnalyzedNote): boolean {
  return Math.abs(note.move) >= STEPS.fourth;
}

export function isOffbeatDissonance(note: AnalyzedNote): boolean {
  return note.offset > 0 && !note.interval.isConsonant;
}

export function isInnerBar(note: AnalyzedNote, context: LineContext): boolean {
  return note.bar > 1 && note.bar < context.barCount;
}

export function isInnerUnison(note: AnalyzedNote, context: LineContext): boolean {
  return note.distance === 0 && note.interval.isConsonant && isInnerBar(note, context);
}

export function isFinalNote(note: AnalyzedNote, context: LineContext): boolean {
  return note.bar === context.barCount && note.offset === 0;
}

export function isClosingOctave(note: AnalyzedNote, context: LineContext): boolean {
  return isFinalNote(note, context) && note.interval.perfectClass === 'octave';
}

export function isEndOfCompleteLine(note: AnalyzedNote, context: LineContext): boolean {
  return note.isContiguous && note.endTick >= context.barCount * TICKS_PER_BAR;
}

export function isFifthAbove(note: AnalyzedNote, context: LineContext): boolean {
  return (
    context.position === 'above' && note.distance > 0 && note.interval.perfectClass === 'fifth'
  );
}

/** True for the intervals on which a line may open and close. */
export function isBoundaryInterval(note: AnalyzedNote, context: LineContext): boolean {
  return note.interval.perfectClass === 'octave' || isFifthAbove(note, context);
}

/** False also while the note before the downbeat is unwritten and could still be tied to it. */
export function isStruckDownbeat(note: AnalyzedNote, context: LineContext): boolean {
  if (note.offset > 0 || note.isTied) return false;
  const mayBecomeTied =
    !note.previous && note.duration !== 'whole' && isInnerBar(note, context) && context.allowsTies;
  return !mayBecomeTied;
}
