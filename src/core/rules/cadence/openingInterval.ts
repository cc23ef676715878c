import { ALL_SPECIES } from '../../exercise/model';
import { isBoundaryInterval } from '../queries';
import { defineRule } from '../rule';

export const openingIntervalRule = defineRule({
  id: 'opening-interval',
  topic: 'cadence',
  severity: 'fault',
  source: 'method',
  pages: '47–49',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    const isOpeningNote =
      note.bar === 1 && note.isContiguous && !note.previous && !note.lastWritten?.lastWritten;
    return isOpeningNote && !isBoundaryInterval(note, context) ? [note] : undefined;
  },
});
