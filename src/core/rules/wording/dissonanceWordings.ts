import { getItem } from '../../collections';
import { formatInterval, getInterval, isAugmentedOrDiminished, STEPS } from '../../music/interval';
import { MODE_DEFINITIONS } from '../../music/mode';
import { formatPitch, formatPitchClass, type Pitch } from '../../music/pitch';
import type { AnalyzedNote } from '../analysis';
import {
  formatHarmony,
  formatMove,
  formatMoveSize,
  formatNeighbor,
  formatNote,
  type Explanation,
  type WordingInput,
  type WordingTable,
} from './wording';

/** True for B against F where B♭ is in the mode and makes no augmented or diminished move. */
function canUseBFlat({ last, next, context }: WordingInput): boolean {
  const isBAgainstF = formatPitchClass(last) === 'B' && formatPitchClass(last.cantusNote) === 'F';
  const bFlat: Pitch = { step: last.step, accidental: 'flat' };
  const isSingable = [last.previous, next].every(
    (other) => !other || !isAugmentedOrDiminished(getInterval(other, bFlat)),
  );
  return (
    isBAgainstF &&
    isSingable &&
    MODE_DEFINITIONS[context.mode].allowsBFlat &&
    getInterval(bFlat, last.cantusNote).isConsonant
  );
}

/** Returns a remark when the leap from `first` to `last` joins both neighbours of one note. */
function describeDoubleNeighbor({ first, last, next }: WordingInput): string {
  const mainStep = (first.step + last.step) / 2;
  const isDoubleNeighbor =
    Math.abs(last.move) === STEPS.third &&
    first.previous?.step === mainStep &&
    next?.step === mainStep;
  return isDoubleNeighbor
    ? ' These notes form a double neighbour: later textbooks allow the figure, but Fux does not.'
    : '';
}

function describeApproach(note: AnalyzedNote): string {
  if (note.move === 0) return 'reached by repeating a note';
  return `leaped into by ${formatMoveSize(note)} from ${note.move > 0 ? 'below' : 'above'}`;
}

function describeDeparture(nextNote: AnalyzedNote): string {
  if (nextNote.move === 0) return 'struck again instead of moving on';
  return `left by a leap of ${formatMoveSize(nextNote)} ${nextNote.move > 0 ? 'upward' : 'downward'}`;
}

function describeIncompleteCambiata({ notes, first, last }: WordingInput): Explanation {
  const target = getItem(notes, 1);
  return {
    title: 'Cambiata not completed',
    message: `The dissonant ${formatNote(first)} is ${describeDeparture(target)}, as in a cambiata. The figure must then step up to fill the gap, but your line ${formatMove(last)}.`,
    suggestion: `Follow ${formatPitch(target)} with ${formatNeighbor(target, 1)}.`,
  };
}

export const DISSONANCE_WORDINGS = {
  'dissonant-downbeat': {
    title: 'Dissonant downbeat',
    describe: (input) => ({
      message: `${formatNote(input.last)} is ${formatHarmony(input.last)}. Both voices strike together here, so the ear hears the clash at full strength.`,
      suggestion: canUseBFlat(input)
        ? 'Write B♭, which makes a perfect fifth with the cantus F.'
        : 'Choose a third, fifth, sixth or octave with the cantus.',
    }),
  },
  'dissonance-approach': {
    title: 'Leap into a dissonance',
    describe: (input) => ({
      title: input.last.move === 0 ? 'Repeated into a dissonance' : undefined,
      message: `${formatNote(input.last)} is ${formatHarmony(input.last)}, a dissonance, and it is ${describeApproach(input.last)}. Only a step lets a clash slip by unnoticed.${describeDoubleNeighbor(input)}`,
      suggestion: 'Reach this note by step, or choose a consonance.',
    }),
  },
  'dissonance-departure': {
    title: 'Dissonance not left by step',
    describe: (input) =>
      input.notes.length > 2
        ? describeIncompleteCambiata(input)
        : {
            message: `${formatNote(input.first)} is ${formatHarmony(input.first)}, a dissonance, and it is ${describeDeparture(input.last)}. The clash is left hanging in the ear.${describeDoubleNeighbor(input)}`,
            suggestion: `Move on by step, to ${formatNeighbor(input.first, 1)} or ${formatNeighbor(input.first, -1)}.`,
          },
  },
  'consecutive-dissonances': {
    title: 'Two dissonances in a row',
    describe: ({ first, last }) => ({
      message: `In bar ${last.bar}, ${formatPitch(first)} is ${formatInterval(first.interval)} and ${formatPitch(last)} ${formatInterval(last.interval)} against the cantus. With no consonance between them, the harmony blurs.`,
      suggestion: 'Put a consonance on each side of a dissonance.',
    }),
  },
} satisfies WordingTable;
