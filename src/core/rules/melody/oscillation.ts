import { ALL_SPECIES } from '../../exercise/model';
import { isSamePitch } from '../../music/pitch';
import { getPreviousAttack, listLastAttacks } from '../queries';
import { defineRule } from '../rule';

const RUN_LENGTH = 5;

export const oscillationRule = defineRule({
  id: 'oscillation',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  grouping: 'passage',
  detect(note) {
    const otherNote = getPreviousAttack(note);
    if (note.move === 0 || otherNote?.move !== -note.move) return undefined;
    const run = listLastAttacks(note, RUN_LENGTH).filter((attack, index) =>
      isSamePitch(attack, index % 2 === 0 ? note : otherNote),
    );
    return run.length === RUN_LENGTH ? run : undefined;
  },
});
