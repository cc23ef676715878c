import { findDelayedParallels } from '../figures';
import { defineRule } from '../rule';

export const suspensionFifthsRule = defineRule({
  id: 'suspension-fifths',
  topic: 'suspension',
  severity: 'caution',
  source: 'later',
  species: [4, 5],
  detect(note) {
    return findDelayedParallels(note, 'fifth');
  },
});
