import { getDownbeat, isStruckDownbeat } from '../queries';
import { defineRule } from '../rule';

export const tieBrokenRule = defineRule({
  id: 'tie-broken',
  topic: 'rhythm',
  severity: 'caution',
  source: 'method',
  pages: '74',
  species: [4],
  grouping: 'passage',
  trigger: 'downbeat',
  detect(note, context) {
    if (note.bar === context.barCount || !isStruckDownbeat(note, context)) return undefined;
    const downbeat = getDownbeat(note.previous);
    return downbeat && isStruckDownbeat(downbeat, context) ? [downbeat, note] : undefined;
  },
});
