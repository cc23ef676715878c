import { ALL_SPECIES } from '../../exercise/model';
import { isContraryMotion } from '../queries';
import { defineRule } from '../rule';

export const contraryPerfectIntervalsRule = defineRule({
  id: 'contrary-perfect-intervals',
  topic: 'motion',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  trigger: 'perfectDownbeat',
  detect(note) {
    const { perfectClass } = note.interval;
    if (!perfectClass || note.previous?.interval.perfectClass !== perfectClass) return undefined;
    return isContraryMotion(note) ? [note.previous, note] : undefined;
  },
});
