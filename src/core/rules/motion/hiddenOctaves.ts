import { ALL_SPECIES } from '../../exercise/model';
import { findHiddenParallels } from '../figures';
import { defineRule } from '../rule';

export const hiddenOctavesRule = defineRule({
  id: 'hidden-octaves',
  topic: 'motion',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  trigger: 'perfectDownbeat',
  detect(note) {
    return findHiddenParallels(note, 'octave');
  },
});
