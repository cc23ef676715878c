import { getItem } from '../collections';
import { DURATION_TICKS, DURATIONS, type Duration } from '../music/duration';
import { capitalizeText } from '../text';
import type { Species } from './model';

interface SpeciesDefinition {
  readonly ordinal: string;
  readonly shortOrdinal: string;
  readonly summary: string;
  /** The value that the editor writes, or preselects where there is a choice. */
  readonly defaultDuration: Duration;
  /** Values permitted before the last bar, longest first. */
  readonly durations: readonly Duration[];
  /** Values permitted for the opening rest, longest first. */
  readonly openingRests: readonly Duration[];
  readonly allowsTies: boolean;
}

export const SPECIES_DEFINITIONS: Readonly<Record<Species, SpeciesDefinition>> = {
  1: {
    ordinal: 'first',
    shortOrdinal: '1st',
    summary: 'Note against note',
    defaultDuration: 'whole',
    durations: ['whole'],
    openingRests: [],
    allowsTies: false,
  },
  2: {
    ordinal: 'second',
    shortOrdinal: '2nd',
    summary: 'Two notes against one',
    defaultDuration: 'half',
    durations: ['half'],
    openingRests: ['half'],
    allowsTies: false,
  },
  3: {
    ordinal: 'third',
    shortOrdinal: '3rd',
    summary: 'Four notes against one',
    defaultDuration: 'quarter',
    durations: ['quarter'],
    openingRests: ['half', 'quarter'],
    allowsTies: false,
  },
  4: {
    ordinal: 'fourth',
    shortOrdinal: '4th',
    summary: 'Suspensions',
    defaultDuration: 'half',
    durations: ['half'],
    openingRests: ['half'],
    allowsTies: true,
  },
  5: {
    ordinal: 'fifth',
    shortOrdinal: '5th',
    summary: 'Florid',
    defaultDuration: 'half',
    durations: DURATIONS,
    openingRests: ['half', 'quarter'],
    allowsTies: true,
  },
};

/** Returns "Second species". */
export function formatSpecies(species: Species): string {
  return `${capitalizeText(SPECIES_DEFINITIONS[species].ordinal)} species`;
}

/** Returns the length in ticks of the shortest value of `species`. */
export function getSlotTickCount(species: Species): number {
  return DURATION_TICKS[getItem(SPECIES_DEFINITIONS[species].durations, -1)];
}
