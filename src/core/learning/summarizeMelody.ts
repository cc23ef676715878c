import { findMinimum } from '../collections';
import type { Counterpoint } from '../exercise/model';
import { getSoundingNotes } from '../exercise/note';
import { formatPitch } from '../music/pitch';
import { analyzeLine, createLineContext } from '../rules/analysis';
import { isReachedByLeap, isReachedByStep } from '../rules/queries';
import { formatCount } from '../text';

/** Returns "7 steps, 2 leaps · peak D5 in bar 9". The line must have at least one note. */
export function summarizeMelody(counterpoint: Counterpoint): string {
  const notes = analyzeLine(getSoundingNotes(counterpoint.notes), createLineContext(counterpoint));
  const peak = findMinimum(notes, ({ step }) => -step);
  const stepCount = notes.filter(isReachedByStep).length;
  const leapCount = notes.filter(isReachedByLeap).length;
  return `${formatCount(stepCount, 'step')}, ${formatCount(leapCount, 'leap')} · peak ${formatPitch(peak)} in bar ${peak.bar}`;
}
