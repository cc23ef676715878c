import { ALL_SPECIES } from '../../exercise/model';
import { isAugmentedOrDiminished, STEPS } from '../../music/interval';
import { defineRule } from '../rule';

export const augmentedOrDiminishedRule = defineRule({
  id: 'augmented-or-diminished',
  topic: 'melody',
  severity: 'fault',
  source: 'method',
  pages: '51–52',
  species: ALL_SPECIES,
  detect(note) {
    const { previous, melodicInterval } = note;
    if (!previous || !melodicInterval || !isAugmentedOrDiminished(melodicInterval)) {
      return undefined;
    }
    return melodicInterval.stepCount <= STEPS.octave ? [previous, note] : undefined;
  },
});
