import { MAX_STEP, MIN_STEP } from '../../config/limits';
import { getItem } from '../collections';
import { getCantus } from '../exercise/cantus';
import type { CantusNote, ExerciseSetup, Note, Position, Species } from '../exercise/model';
import { isTiedFrom } from '../exercise/note';
import { SPECIES_DEFINITIONS } from '../exercise/species';
import {
  BEAT_OFFSETS,
  DURATION_TICKS,
  getEndTick,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
} from '../music/duration';
import { getInterval, type Interval } from '../music/interval';
import type { Mode } from '../music/mode';
import type { Pitch } from '../music/pitch';

/** What the rules know about an exercise besides its notes. */
export interface LineContext {
  readonly species: Species;
  readonly position: Position;
  /** 1 for a line above the cantus, -1 for a line below. */
  readonly direction: number;
  readonly allowsTies: boolean;
  readonly mode: Mode;
  readonly cantusNotes: readonly CantusNote[];
  readonly barCount: number;
}

/**
 * A note with the facts that the rules read. It links only to earlier notes, so the solver can
 * share one analysed prefix between many continuations.
 */
export interface AnalyzedNote extends Pitch {
  readonly source: Note;
  readonly bar: number;
  /** Ticks from the start of the bar; 0 on the downbeat. */
  readonly offset: number;
  readonly startTick: number;
  readonly endTick: number;
  readonly duration: Duration;
  /** The last note or rest written before this one, also across a gap. */
  readonly lastWritten: AnalyzedNote | undefined;
  /** The adjacent sounding note; undefined after a gap or a rest. */
  readonly previous: AnalyzedNote | undefined;
  /** Signed steps from `previous`; 0 without one. */
  readonly move: number;
  readonly melodicInterval: Interval | undefined;
  readonly cantusNote: CantusNote;
  /** Signed steps from the cantus; positive above it. */
  readonly distance: number;
  readonly interval: Interval;
  readonly isTied: boolean;
  readonly isSuspension: boolean;
  /** The suspension that this note resolves. */
  readonly resolvedSuspension: AnalyzedNote | undefined;
  /** False when the time directly after this note is unwritten. */
  readonly isFollowed: boolean;
  /** True when there is no gap from the start of the piece to this note. */
  readonly isContiguous: boolean;
  /** Extremes of the line up to this note, and how often the highest step was struck. */
  readonly lowestStep: number;
  readonly highestStep: number;
  readonly highestStepCount: number;
}

export function createLineContext(setup: ExerciseSetup): LineContext {
  const { species, position } = setup;
  const { mode, notes } = getCantus(setup);
  const direction = position === 'above' ? 1 : -1;
  const { allowsTies } = SPECIES_DEFINITIONS[species];
  return {
    species,
    position,
    direction,
    allowsTies,
    mode,
    cantusNotes: notes,
    barCount: notes.length,
  };
}

/** A consonant quarter on beat 2 that stands between a suspension and its resolution. */
export function isOrnament(note: AnalyzedNote, context: LineContext): boolean {
  return (
    context.species === 5 &&
    note.previous?.isSuspension === true &&
    !note.resolvedSuspension &&
    note.offset === BEAT_OFFSETS.second &&
    note.duration === 'quarter' &&
    note.interval.isConsonant
  );
}

/** Returns the suspension that the note after `previous` has to resolve. */
export function findPendingSuspension(
  previous: AnalyzedNote | undefined,
  context: LineContext,
): AnalyzedNote | undefined {
  if (!previous || previous.isSuspension) return previous;
  return isOrnament(previous, context) ? previous.previous : undefined;
}

function countHighestStep(
  source: Note,
  lastWritten: AnalyzedNote | undefined,
  isTied: boolean,
): number {
  if (!lastWritten) return source.isRest ? 0 : 1;
  if (source.isRest || isTied || source.step < lastWritten.highestStep) {
    return lastWritten.highestStepCount;
  }
  return source.step === lastWritten.highestStep ? lastWritten.highestStepCount + 1 : 1;
}

/** Analyses `source` as the next note after `lastWritten`. */
export function analyzeNote(
  source: Note,
  lastWritten: AnalyzedNote | undefined,
  context: LineContext,
  isFollowed = true,
): AnalyzedNote {
  const { step, accidental, bar, duration, isRest } = source;
  const startTick = getStartTick(source);
  const isAdjacent = (lastWritten?.endTick ?? 0) >= startTick;
  const previous = isAdjacent && !lastWritten?.source.isRest ? lastWritten : undefined;
  const cantusNote = getItem(context.cantusNotes, bar - 1);
  const interval = getInterval(source, cantusNote);
  const isTied = isTiedFrom(previous?.source, source);
  const pending = findPendingSuspension(previous, context);
  const isResolution = pending?.bar === bar && pending.step - 1 === step && interval.isConsonant;
  const lowestStep = lastWritten?.lowestStep ?? MAX_STEP;
  const highestStep = lastWritten?.highestStep ?? MIN_STEP;

  return {
    source,
    step,
    accidental,
    bar,
    offset: startTick % TICKS_PER_BAR,
    startTick,
    endTick: startTick + DURATION_TICKS[duration],
    duration,
    lastWritten,
    previous,
    move: previous ? step - previous.step : 0,
    melodicInterval: previous && getInterval(previous.source, source),
    cantusNote,
    distance: step - cantusNote.step,
    interval,
    isTied,
    isSuspension: isTied && source.beat === 0 && !interval.isConsonant,
    resolvedSuspension: isResolution ? pending : undefined,
    isFollowed,
    isContiguous: isAdjacent && (lastWritten?.isContiguous ?? true),
    lowestStep: !isRest && step < lowestStep ? step : lowestStep,
    highestStep: !isRest && step > highestStep ? step : highestStep,
    highestStepCount: countHighestStep(source, lastWritten, isTied),
  };
}

/** Analyses `notes` in order, as the continuation of `prefixEnd` when that is given. */
export function analyzeLine(
  notes: readonly Note[],
  context: LineContext,
  prefixEnd?: AnalyzedNote,
): AnalyzedNote[] {
  let lastWritten = prefixEnd;
  return notes.map((note, index) => {
    const next = notes[index + 1];
    const isFollowed = next !== undefined && getStartTick(next) <= getEndTick(note);
    lastWritten = analyzeNote(note, lastWritten, context, isFollowed);
    return lastWritten;
  });
}
