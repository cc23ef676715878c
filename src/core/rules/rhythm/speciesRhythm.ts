import { ALL_SPECIES } from '../../exercise/model';
import { SPECIES_DEFINITIONS } from '../../exercise/species';
import type { AnalyzedNote, LineContext } from '../analysis';
import { defineRule } from '../rule';

export type RhythmError = 'rest' | 'finalValue' | 'value' | 'tie' | 'firstDownbeat';

export function findRhythmError(note: AnalyzedNote, context: LineContext): RhythmError | undefined {
  const { durations, openingRests, allowsTies } = SPECIES_DEFINITIONS[context.species];
  const isFirstDownbeat = note.bar === 1 && note.offset === 0;
  if (note.source.isRest) {
    return isFirstDownbeat && openingRests.includes(note.duration) ? undefined : 'rest';
  }
  if (note.bar === context.barCount && note.duration !== 'whole') return 'finalValue';
  if (note.bar < context.barCount && !durations.includes(note.duration)) return 'value';
  if (note.isTied && !allowsTies) return 'tie';
  return isFirstDownbeat && context.species === 4 ? 'firstDownbeat' : undefined;
}

export const speciesRhythmRule = defineRule({
  id: 'species-rhythm',
  topic: 'rhythm',
  severity: 'fault',
  source: 'method',
  pages: '45, 56, 59, 63, 69',
  species: ALL_SPECIES,
  appliesToRests: true,
  detect(note, context) {
    return findRhythmError(note, context) ? [note] : undefined;
  },
});
