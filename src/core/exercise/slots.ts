import { createRange, findMinimum } from '../collections';
import {
  DURATION_TICKS,
  getBarStartTick,
  getEndTick,
  getOnset,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
} from '../music/duration';
import { getWrittenDuration } from './edits';
import type { Line, Note } from './model';
import { findNoteAt } from './note';

/** A point of the line that takes input: a written note, or a tick where one can start. */
export interface Slot {
  readonly tick: number;
  readonly note?: Note;
}

/** Returns the slots of `bar` in time order, with empty time divided for `inputDuration`. */
export function listSlots(line: Line, bar: number, inputDuration: Duration): Slot[] {
  const barStartTick = getBarStartTick(bar);
  const gridTickCount = DURATION_TICKS[getWrittenDuration(line, barStartTick, inputDuration)];
  const nearbyNotes = line.notes.filter((note) => note.bar === bar || note.bar === bar - 1);

  return createRange(barStartTick, barStartTick + TICKS_PER_BAR - 1).flatMap((tick) => {
    const note = findNoteAt(nearbyNotes, tick);
    if (note) return getStartTick(note) === tick ? [{ tick, note }] : [];
    const isAfterNote = findNoteAt(nearbyNotes, tick - 1) !== undefined;
    return isAfterNote || tick % gridTickCount === 0 ? [{ tick }] : [];
  });
}

/** In species 5, a pointer within one tick of the end of a held note writes after that note. */
function findSlotAfterHeldNote(line: Line, pointerTick: number): Slot | undefined {
  const heldNote = findNoteAt(line.notes, pointerTick);
  if (line.species !== 5 || !heldNote) return undefined;
  const tick = getEndTick(heldNote);
  const isNearEnd = tick - pointerTick <= 1 && Math.round(pointerTick) > getStartTick(heldNote);
  const isEmpty = tick < line.barCount * TICKS_PER_BAR && !findNoteAt(line.notes, tick);
  return isNearEnd && isEmpty ? { tick } : undefined;
}

/** Returns the slot that a pointer at the fractional `pointerTick` addresses. */
export function findSlot(line: Line, pointerTick: number, inputDuration: Duration): Slot {
  const slotAfterHeldNote = findSlotAfterHeldNote(line, pointerTick);
  if (slotAfterHeldNote) return slotAfterHeldNote;

  const slots = listSlots(line, getOnset(pointerTick).bar, inputDuration);
  const nearestSlot = findMinimum(slots, ({ tick }) => Math.abs(tick - pointerTick));
  const heldNote = line.species === 5 ? findNoteAt(line.notes, pointerTick) : undefined;
  return heldNote && !nearestSlot.note
    ? { tick: getStartTick(heldNote), note: heldNote }
    : nearestSlot;
}
