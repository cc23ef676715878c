import { BEAT_OFFSETS } from '../music/duration';
import { STEPS, type PerfectClass } from '../music/interval';
import type { AnalyzedNote, LineContext } from './analysis';
import { getCantusMove, getDownbeat, isReachedByFourthOrWider, isSimilarMotion } from './queries';
import type { OffendingNotes } from './rule';

/** True when `note` is the consonance that a cambiata's dissonance leaps down to. */
export function isCambiataTarget(note: AnalyzedNote, context: LineContext): boolean {
  const dissonance = note.previous;
  if (!dissonance || note.move !== -STEPS.third || !note.interval.isConsonant) return false;
  return (
    (context.species === 3 || context.species === 5) &&
    !dissonance.interval.isConsonant &&
    dissonance.duration === 'quarter' &&
    (dissonance.offset === BEAT_OFFSETS.second || dissonance.offset === BEAT_OFFSETS.fourth) &&
    (dissonance.move === -1 || !dissonance.previous)
  );
}

/** True when `note` resolves a suspension after an ornament. */
export function isOrnamentedResolution(note: AnalyzedNote): boolean {
  return note.resolvedSuspension !== undefined && note.resolvedSuspension !== note.previous;
}

/** True when `note` resolves a suspension on beat 2. */
export function isAnticipatedResolution(note: AnalyzedNote): boolean {
  return note.resolvedSuspension !== undefined && note.offset === BEAT_OFFSETS.second;
}

export function isSeventhBelow(note: AnalyzedNote): boolean {
  return note.distance < 0 && note.interval.simpleStepCount === STEPS.seventh;
}

/** Returns preparation, suspension and `resolution` when the outer two are of `perfectClass`. */
export function findDelayedParallels(
  resolution: AnalyzedNote,
  perfectClass: PerfectClass,
): OffendingNotes {
  const suspension = resolution.resolvedSuspension;
  const preparation = suspension?.previous;
  if (!preparation || preparation.interval.perfectClass !== perfectClass) return undefined;
  return resolution.interval.perfectClass === perfectClass
    ? [preparation, suspension, resolution]
    : undefined;
}

/** Returns the two notes when similar motion leads from `perfectClass` to `perfectClass`. */
export function findParallels(note: AnalyzedNote, perfectClass: PerfectClass): OffendingNotes {
  if (note.interval.perfectClass !== perfectClass || !isSimilarMotion(note)) return undefined;
  return note.previous?.interval.perfectClass === perfectClass ? [note.previous, note] : undefined;
}

/** Returns the two notes when similar motion leads from another interval to `perfectClass`. */
export function findHiddenParallels(
  note: AnalyzedNote,
  perfectClass: PerfectClass,
): OffendingNotes {
  if (note.interval.perfectClass !== perfectClass || !isSimilarMotion(note)) return undefined;
  return note.previous && note.previous.interval.perfectClass !== perfectClass
    ? [note.previous, note]
    : undefined;
}

/** Returns the downbeat before `note` when the cantus moves and both have one perfect interval. */
export function findMatchingDownbeat(note: AnalyzedNote): AnalyzedNote | undefined {
  const { perfectClass } = note.interval;
  if (!perfectClass || note.offset > 0 || getCantusMove(note) === 0) return undefined;
  const downbeat = getDownbeat(note.previous);
  return downbeat?.interval.perfectClass === perfectClass ? downbeat : undefined;
}

/** True when the line leaps a fourth or more on its way from `firstNote` to `lastNote`. */
export function hasWideMoveBetween(
  firstNote: AnalyzedNote,
  lastNote: AnalyzedNote | undefined,
): boolean {
  if (!lastNote || lastNote === firstNote) return false;
  return isReachedByFourthOrWider(lastNote) || hasWideMoveBetween(firstNote, lastNote.previous);
}
