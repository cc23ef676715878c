import { ALL_SPECIES } from '../../exercise/model';
import { isClosingOctave } from '../queries';
import { defineRule } from '../rule';

export const cadenceApproachRule = defineRule({
  id: 'cadence-approach',
  topic: 'cadence',
  severity: 'fault',
  source: 'method',
  pages: '47–49',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    if (!note.previous || !isClosingOctave(note, context)) return undefined;
    return note.move === 1 ? undefined : [note.previous, note];
  },
});
