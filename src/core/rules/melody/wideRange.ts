import { ALL_SPECIES } from '../../exercise/model';
import { STEPS } from '../../music/interval';
import { listNotesUpTo } from '../queries';
import { defineRule } from '../rule';

export const wideRangeRule = defineRule({
  id: 'wide-range',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  grouping: 'line',
  detect(note) {
    const { step, lowestStep, highestStep, lastWritten } = note;
    if (!lastWritten || highestStep - lowestStep <= STEPS.tenth) return undefined;
    if (step >= lastWritten.lowestStep && step <= lastWritten.highestStep) return undefined;
    const oppositeStep = step === highestStep ? lowestStep : highestStep;
    return [...listNotesUpTo(note).filter((other) => other.step === oppositeStep), note];
  },
});
