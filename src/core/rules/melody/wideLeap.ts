import { ALL_SPECIES } from '../../exercise/model';
import { STEPS } from '../../music/interval';
import { defineRule } from '../rule';

export const wideLeapRule = defineRule({
  id: 'wide-leap',
  topic: 'melody',
  severity: 'caution',
  source: 'method',
  pages: '53',
  species: ALL_SPECIES,
  trigger: 'leap',
  detect(note) {
    const { previous, melodicInterval } = note;
    if (!previous || !melodicInterval) return undefined;
    const { stepCount, quality } = melodicInterval;
    const isMajorSixth = stepCount === STEPS.sixth && quality === 'major';
    return isMajorSixth || stepCount === STEPS.seventh ? [previous, note] : undefined;
  },
});
