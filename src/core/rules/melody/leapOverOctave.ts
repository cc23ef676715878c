import { ALL_SPECIES } from '../../exercise/model';
import { STEPS } from '../../music/interval';
import { defineRule } from '../rule';

export const leapOverOctaveRule = defineRule({
  id: 'leap-over-octave',
  topic: 'melody',
  severity: 'fault',
  source: 'method',
  pages: '53, 60',
  species: ALL_SPECIES,
  trigger: 'leap',
  detect(note) {
    return note.previous && Math.abs(note.move) > STEPS.octave ? [note.previous, note] : undefined;
  },
});
