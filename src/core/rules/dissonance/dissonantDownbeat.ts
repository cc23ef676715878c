import { ALL_SPECIES } from '../../exercise/model';
import { isStruckDownbeat } from '../queries';
import { defineRule } from '../rule';

export const dissonantDownbeatRule = defineRule({
  id: 'dissonant-downbeat',
  topic: 'dissonance',
  severity: 'fault',
  source: 'method',
  pages: '45, 56',
  species: ALL_SPECIES,
  trigger: 'downbeat',
  detect(note, context) {
    return !note.interval.isConsonant && isStruckDownbeat(note, context) ? [note] : undefined;
  },
});
