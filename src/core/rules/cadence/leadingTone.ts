import { ALL_SPECIES } from '../../exercise/model';
import { isClosingOctave } from '../queries';
import { defineRule } from '../rule';

export const leadingToneRule = defineRule({
  id: 'leading-tone',
  topic: 'cadence',
  severity: 'fault',
  source: 'method',
  pages: '47–49',
  species: ALL_SPECIES,
  trigger: 'outerBar',
  detect(note, context) {
    if (!note.previous || note.move !== 1 || !isClosingOctave(note, context)) return undefined;
    const expectedSemitoneCount = context.mode === 'phrygian' ? 2 : 1;
    return note.melodicInterval?.semitoneCount === expectedSemitoneCount
      ? undefined
      : [note.previous, note];
  },
});
