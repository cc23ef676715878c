import { DURATION_TICKS } from '../../music/duration';
import { isEndOfCompleteLine, listNotesUpTo } from '../queries';
import { defineRule } from '../rule';

export const floridWithoutShortNotesRule = defineRule({
  id: 'florid-without-short-notes',
  topic: 'rhythm',
  severity: 'caution',
  source: 'method',
  pages: '76',
  species: [5],
  trigger: 'outerBar',
  detect(note, context) {
    if (!isEndOfCompleteLine(note, context)) return undefined;
    const hasShortNote = listNotesUpTo(note).some(
      ({ duration }) => DURATION_TICKS[duration] < DURATION_TICKS.half,
    );
    return hasShortNote ? undefined : [note];
  },
});
