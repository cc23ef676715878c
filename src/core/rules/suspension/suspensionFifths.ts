import { findDelayedParallels } from '../figures';
import { defineRule } from '../rule';

export const suspensionFifthsRule = defineRule({
  id: 'suspension-fifths',
  topic: 'suspension',
  severity: 'caution',
  source: 'later',
  species: [4, 5],
  trigger: 'tie',
  detect(note) {
    return findDelayedParallels(note, 'fifth');
  },
});
