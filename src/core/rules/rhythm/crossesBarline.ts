import { ALL_SPECIES } from '../../exercise/model';
import { TICKS_PER_BAR } from '../../music/duration';
import { defineRule } from '../rule';

export const crossesBarlineRule = defineRule({
  id: 'crosses-barline',
  topic: 'rhythm',
  severity: 'fault',
  source: 'method',
  species: ALL_SPECIES,
  appliesToRests: true,
  detect(note) {
    return note.endTick > note.bar * TICKS_PER_BAR ? [note] : undefined;
  },
});
