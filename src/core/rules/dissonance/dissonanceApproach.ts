import { isOffbeatDissonance, isReachedByStep } from '../queries';
import { defineRule } from '../rule';

export const dissonanceApproachRule = defineRule({
  id: 'dissonance-approach',
  topic: 'dissonance',
  severity: 'fault',
  source: 'method',
  pages: '56, 64',
  species: [2, 3, 4, 5],
  detect(note) {
    if (!isOffbeatDissonance(note) || !note.previous || note.isTied) return undefined;
    return isReachedByStep(note) ? undefined : [note.previous, note];
  },
});
