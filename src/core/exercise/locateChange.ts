import { getStartTick } from '../music/duration';
import type { Note } from './model';
import { getSoundingNotes } from './note';
import type { Slot } from './slots';

/**
 * Returns the first tick at which two versions of a line differ, and the note to select after the
 * change: the one at that tick or, after a deletion, the one before it.
 */
export function locateChange(
  before: readonly Note[],
  after: readonly Note[],
  editedNote?: Note,
): Slot {
  const listMissing = (notes: readonly Note[], others: readonly Note[]) =>
    getSoundingNotes(notes).filter((note) => !others.includes(note));
  const changedNotes = editedNote
    ? [editedNote]
    : [...listMissing(after, before), ...listMissing(before, after)];
  const tick = changedNotes.length > 0 ? Math.min(...changedNotes.map(getStartTick)) : 0;
  return {
    tick,
    note: getSoundingNotes(after)
      .filter((note) => getStartTick(note) <= tick)
      .at(-1),
  };
}
