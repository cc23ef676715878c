import { isStruckDownbeat } from '../queries';
import { defineRule } from '../rule';

export const cadenceWithoutSuspensionRule = defineRule({
  id: 'cadence-without-suspension',
  topic: 'cadence',
  severity: 'caution',
  source: 'method',
  pages: '73',
  species: [4, 5],
  trigger: 'downbeat',
  detect(note, context) {
    if (note.bar !== context.barCount - 1 || note.offset > 0) return undefined;
    return note.interval.isConsonant || isStruckDownbeat(note, context) ? [note] : undefined;
  },
});
