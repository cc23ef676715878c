import { ALL_SPECIES } from '../../exercise/model';
import { isSamePitch } from '../../music/pitch';
import { getPreviousAttack } from '../queries';
import { defineRule } from '../rule';

export const falseRelationRule = defineRule({
  id: 'false-relation',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  detect(note) {
    const firstNote = getPreviousAttack(getPreviousAttack(note));
    if (note.move === 0 || firstNote?.step !== note.step) return undefined;
    return isSamePitch(firstNote, note) ? undefined : [firstNote, note];
  },
});
