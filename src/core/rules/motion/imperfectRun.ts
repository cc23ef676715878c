import { listLastAttacks } from '../queries';
import { defineRule } from '../rule';

const RUN_LENGTH = 4;

export const imperfectRunRule = defineRule({
  id: 'imperfect-run',
  topic: 'motion',
  severity: 'caution',
  source: 'later',
  species: [1],
  grouping: 'passage',
  detect(note) {
    const { isConsonant, perfectClass, stepCount } = note.interval;
    if (!isConsonant || perfectClass) return undefined;
    const run = listLastAttacks(note, RUN_LENGTH).filter(
      ({ interval }) => interval.stepCount === stepCount,
    );
    return run.length === RUN_LENGTH ? run : undefined;
  },
});
