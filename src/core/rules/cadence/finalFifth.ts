import { ALL_SPECIES } from '../../exercise/model';
import { isFifthAbove, isFinalNote } from '../queries';
import { defineRule } from '../rule';

export const finalFifthRule = defineRule({
  id: 'final-fifth',
  topic: 'cadence',
  severity: 'caution',
  source: 'method',
  pages: '47–48',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    return isFinalNote(note, context) && isFifthAbove(note, context) ? [note] : undefined;
  },
});
