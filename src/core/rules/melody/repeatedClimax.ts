import { ALL_SPECIES } from '../../exercise/model';
import { getPitchKey } from '../../music/pitch';
import { isEndOfCompleteLine, listNotesUpTo } from '../queries';
import { defineRule } from '../rule';

export const repeatedClimaxRule = defineRule({
  id: 'repeated-climax',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    if (note.highestStepCount < 2 || !isEndOfCompleteLine(note, context)) return undefined;
    const attacks = listNotesUpTo(note).filter(({ isTied }) => !isTied);
    const highestKey = Math.max(...attacks.map(getPitchKey));
    const climaxes = attacks.filter((attack) => getPitchKey(attack) === highestKey);
    return climaxes.length > 1 ? climaxes : undefined;
  },
});
