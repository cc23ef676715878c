import { isInnerUnison } from '../queries';
import { defineRule } from '../rule';

export const interiorUnisonRule = defineRule({
  id: 'interior-unison',
  topic: 'spacing',
  severity: 'fault',
  source: 'method',
  pages: '53',
  species: [1],
  detect(note, context) {
    return isInnerUnison(note, context) ? [note] : undefined;
  },
});
