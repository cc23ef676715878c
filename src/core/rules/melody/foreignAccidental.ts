import { ALL_SPECIES } from '../../exercise/model';
import { isPitchInMode } from '../../music/mode';
import { defineRule } from '../rule';

export const foreignAccidentalRule = defineRule({
  id: 'foreign-accidental',
  topic: 'melody',
  severity: 'caution',
  source: 'method',
  pages: '55, 68–69',
  species: ALL_SPECIES,
  detect(note, context) {
    return note.isTied || isPitchInMode(note, context.mode, context.barCount - note.bar)
      ? undefined
      : [note];
  },
});
