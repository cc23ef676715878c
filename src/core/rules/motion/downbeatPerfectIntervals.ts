import { findMatchingDownbeat, hasWideMoveBetween } from '../figures';
import { defineRule } from '../rule';

export const downbeatPerfectIntervalsRule = defineRule({
  id: 'downbeat-perfect-intervals',
  topic: 'motion',
  severity: 'caution',
  source: 'later',
  species: [2, 3, 5],
  trigger: 'perfectDownbeat',
  detect(note, context) {
    const downbeat = findMatchingDownbeat(note);
    if (!downbeat) return undefined;
    const appliesWithoutLeap = context.species !== 2 && note.bar < context.barCount;
    return appliesWithoutLeap || hasWideMoveBetween(downbeat, note) ? [downbeat, note] : undefined;
  },
});
