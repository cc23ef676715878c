import { FLORID_RHYTHMS } from '../../config/solver';
import { createRange, getItem, sumBy } from '../collections';
import type { Note } from '../exercise/model';
import { createNote } from '../exercise/note';
import { SPECIES_DEFINITIONS } from '../exercise/species';
import { isAutomaticTie } from '../exercise/ties';
import type { StepRange } from '../music/clef';
import { DURATION_TICKS, getOnset, TICKS_PER_BAR, type Duration } from '../music/duration';
import { findModalAccidental } from '../music/mode';
import type { Pitch } from '../music/pitch';
import { analyzeNote, type AnalyzedNote, type LineContext } from '../rules/analysis';
import { CANDIDATE_ID, type SearchSpace } from './searchSpace';

/** Returns the pitches of `range` that belong to the mode in `bar`. */
export function listModalPitches(
  { lowestStep, highestStep }: StepRange,
  bar: number,
  context: LineContext,
): Pitch[] {
  const pitches: Pitch[] = [];
  for (let step = lowestStep; step <= highestStep; step++) {
    const accidental = findModalAccidental(step, context.mode, context.barCount - bar);
    pitches.push({ step, accidental: 'none' });
    if (accidental) pitches.push({ step, accidental });
  }
  return pitches;
}

/** For each offset, the note lengths with which one of `FLORID_RHYTHMS` continues there. */
const FLORID_TICK_COUNTS = createRange(0, TICKS_PER_BAR - 1).map((offset) =>
  FLORID_RHYTHMS.flatMap((rhythm) =>
    rhythm.filter((_, index) => sumBy(rhythm.slice(0, index), Number) === offset),
  ),
);

function listDurations({ species, barCount }: LineContext, tick: number): readonly Duration[] {
  if (getOnset(tick).bar === barCount) return ['whole'];
  const { durations } = SPECIES_DEFINITIONS[species];
  if (species !== 5) return durations;
  const tickCounts = getItem(FLORID_TICK_COUNTS, tick % TICKS_PER_BAR);
  return durations.filter((duration) => tickCounts.includes(DURATION_TICKS[duration]));
}

function createCandidates(
  { context, range, gaps, openingRest, writtenNotes }: SearchSpace,
  tick: number,
): Note[] {
  const writtenNote = writtenNotes.get(tick);
  if (writtenNote) return [writtenNote];
  const { bar, beat } = getOnset(tick);
  const gapEndTick = gaps.find(({ endTick }) => endTick > tick)?.endTick ?? tick;
  const fitsGap = (duration: Duration) => tick + DURATION_TICKS[duration] <= gapEndTick;
  const pitches = listModalPitches(range, bar, context);
  const notes = listDurations(context, tick)
    .filter(fitsGap)
    .flatMap((duration) =>
      pitches.map(({ step, accidental }) =>
        createNote({ bar, beat, duration, step, accidental }, CANDIDATE_ID),
      ),
    );
  return tick === 0 && openingRest && fitsGap(openingRest.duration)
    ? [...notes, openingRest]
    : notes;
}

/** Returns every note that can start at `tick`, each analysed in isolation. */
export function listCandidates(space: SearchSpace, tick: number): readonly AnalyzedNote[] {
  const candidates =
    space.candidates.get(tick) ??
    createCandidates(space, tick).map((note) => analyzeNote(note, undefined, space.context));
  space.candidates.set(tick, candidates);
  return candidates;
}

/** Analyses `note` after `last`, tied as the editor would tie it. */
export function appendNote(
  note: Note,
  last: AnalyzedNote | undefined,
  context: LineContext,
): AnalyzedNote {
  const isNewPair = note.id === CANDIDATE_ID || last?.source.id === CANDIDATE_ID;
  const isNewTie = isNewPair && isAutomaticTie(last?.source, note, context.species);
  return analyzeNote(isNewTie ? { ...note, tiedFromPrevious: true } : note, last, context);
}
