import { isEndOfCompleteLine, isInnerBar, listNotesUpTo } from '../queries';
import { defineRule } from '../rule';

export const excessPerfectIntervalsRule = defineRule({
  id: 'excess-perfect-intervals',
  topic: 'spacing',
  severity: 'caution',
  source: 'method',
  pages: '45–47',
  species: [1],
  trigger: 'outerBar',
  detect(note, context) {
    if (!isEndOfCompleteLine(note, context)) return undefined;
    const innerNotes = listNotesUpTo(note).filter((other) => isInnerBar(other, context));
    const perfectNotes = innerNotes.filter(({ interval }) => interval.perfectClass);
    return perfectNotes.length > innerNotes.length / 2 ? perfectNotes : undefined;
  },
});
