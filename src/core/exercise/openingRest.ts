import {
  DURATION_TICKS,
  getOnset,
  getStartTick,
  TICKS_PER_BAR,
  type Duration,
} from '../music/duration';
import type { Note, Species } from './model';
import { createRest } from './note';
import { SPECIES_DEFINITIONS } from './species';

function getOpeningRestDuration(
  firstNote: Note | undefined,
  species: Species,
): Duration | undefined {
  const entryTick = firstNote ? getStartTick(firstNote) : Infinity;
  // Species 4 keeps its rest while bar 1 is empty; the others have one only before a note.
  if (species !== 4 && entryTick >= TICKS_PER_BAR) return undefined;
  return SPECIES_DEFINITIONS[species].openingRests.find(
    (rest) => DURATION_TICKS[rest] <= entryTick,
  );
}

/** Adds, resizes or removes the opening rest to suit the first note of bar 1. */
export function updateOpeningRest(notes: readonly Note[], species: Species): Note[] {
  const currentRest = notes.find((note) => note.isRest && getStartTick(note) === 0);
  const otherNotes = notes.filter((note) => note !== currentRest);
  const duration = getOpeningRestDuration(otherNotes[0], species);
  if (!duration) return otherNotes;
  return [
    currentRest?.duration === duration ? currentRest : createRest(getOnset(0), duration),
    ...otherNotes,
  ];
}

/** Returns the first tick that accepts a note. Species 4 opens with a fixed half rest. */
export function getFirstWritableTick(species: Species): number {
  return species === 4 ? DURATION_TICKS.half : 0;
}
