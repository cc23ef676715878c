import { ALL_SPECIES } from '../../exercise/model';
import { findParallels } from '../figures';
import { defineRule } from '../rule';

export const parallelFifthsRule = defineRule({
  id: 'parallel-fifths',
  topic: 'motion',
  severity: 'fault',
  source: 'method',
  pages: '49–50',
  species: ALL_SPECIES,
  trigger: 'perfectDownbeat',
  detect(note) {
    return findParallels(note, 'fifth');
  },
});
