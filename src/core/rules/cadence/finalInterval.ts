import { ALL_SPECIES } from '../../exercise/model';
import { isBoundaryInterval, isFinalNote } from '../queries';
import { defineRule } from '../rule';

export const finalIntervalRule = defineRule({
  id: 'final-interval',
  topic: 'cadence',
  severity: 'fault',
  source: 'method',
  pages: '48',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    return isFinalNote(note, context) && !isBoundaryInterval(note, context) ? [note] : undefined;
  },
});
