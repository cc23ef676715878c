import { isInnerUnison, isStruckDownbeat } from '../queries';
import { defineRule } from '../rule';

export const downbeatUnisonRule = defineRule({
  id: 'downbeat-unison',
  topic: 'spacing',
  severity: 'caution',
  source: 'later',
  species: [2, 3, 4, 5],
  trigger: 'perfectDownbeat',
  detect(note, context) {
    return isInnerUnison(note, context) && isStruckDownbeat(note, context) ? [note] : undefined;
  },
});
