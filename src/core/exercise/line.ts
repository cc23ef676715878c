import { createRange, sortBy } from '../collections';
import { getEndTick, getOnset, getStartTick, TICKS_PER_BAR } from '../music/duration';
import { getCantus } from './cantus';
import type { Counterpoint, Line } from './model';

export interface TickRange {
  readonly startTick: number;
  /** Exclusive. */
  readonly endTick: number;
}

export function getLine(counterpoint: Counterpoint): Line {
  const { species, notes } = counterpoint;
  const isOrdered = notes.every(
    (note, index) => getStartTick(note) <= getStartTick(notes[index + 1] ?? note),
  );
  return {
    species,
    notes: isOrdered ? notes : sortBy(notes, getStartTick),
    barCount: getCantus(counterpoint).notes.length,
  };
}

/** Returns the stretches that hold neither a note nor a rest. */
export function findGaps({ notes, barCount }: Line): TickRange[] {
  const gaps: TickRange[] = [];
  let startTick = 0;
  for (const note of notes) {
    gaps.push({ startTick, endTick: getStartTick(note) });
    startTick = Math.max(startTick, getEndTick(note));
  }
  gaps.push({ startTick, endTick: barCount * TICKS_PER_BAR });
  return gaps.filter((gap) => gap.startTick < gap.endTick);
}

export function isLineComplete(line: Line): boolean {
  return findGaps(line).length === 0;
}

export function listIncompleteBars(line: Line): number[] {
  const bars = findGaps(line).flatMap(({ startTick, endTick }) =>
    createRange(getOnset(startTick).bar, getOnset(endTick - 1).bar),
  );
  return [...new Set(bars)];
}

/** Returns the first empty tick at or after `fromTick`, wrapping around to the start. */
export function findNextEmptyTick(line: Line, fromTick: number): number | undefined {
  const gaps = findGaps(line);
  const nextGap = gaps.find(({ endTick }) => endTick > fromTick);
  return nextGap ? Math.max(nextGap.startTick, fromTick) : gaps[0]?.startTick;
}
