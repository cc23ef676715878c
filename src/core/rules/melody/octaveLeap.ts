import { ALL_SPECIES } from '../../exercise/model';
import { STEPS } from '../../music/interval';
import { defineRule } from '../rule';

export const octaveLeapRule = defineRule({
  id: 'octave-leap',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  trigger: 'leap',
  detect(note) {
    return note.previous && Math.abs(note.move) === STEPS.octave
      ? [note.previous, note]
      : undefined;
  },
});
