import { ALL_SPECIES } from '../../exercise/model';
import { findModalAccidental } from '../../music/mode';
import { getAlteration } from '../../music/pitch';
import { defineRule } from '../rule';

export const foreignAccidentalRule = defineRule({
  id: 'foreign-accidental',
  topic: 'melody',
  severity: 'caution',
  source: 'method',
  pages: '55, 68–69',
  species: ALL_SPECIES,
  detect(note, context) {
    if (note.isTied || getAlteration(note.accidental) === 0) return undefined;
    const modalAccidental = findModalAccidental(
      note.step,
      context.mode,
      context.barCount - note.bar,
    );
    return note.accidental === modalAccidental ? undefined : [note];
  },
});
