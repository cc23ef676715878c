import { ALL_SPECIES } from '../../exercise/model';
import { isSamePitch } from '../../music/pitch';
import { isAnticipatedResolution } from '../figures';
import { listLastAttacks } from '../queries';
import { defineRule } from '../rule';

export const repeatedNoteRule = defineRule({
  id: 'repeated-note',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  grouping: 'passage',
  detect(note, context) {
    if (note.move !== 0 || !note.previous || isAnticipatedResolution(note.previous)) {
      return undefined;
    }
    const limit = context.species === 1 ? 3 : 2;
    const repetitions = listLastAttacks(note, limit).filter((other) => isSamePitch(other, note));
    return repetitions.length === limit ? repetitions : undefined;
  },
});
