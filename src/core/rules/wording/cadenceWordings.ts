import { getLeadingTone, MODE_DEFINITIONS } from '../../music/mode';
import { formatPitch, formatPitchClass } from '../../music/pitch';
import {
  formatHarmony,
  formatMove,
  formatNote,
  type WordingInput,
  type WordingTable,
} from './wording';

function formatLeadingTone({ last, context }: WordingInput): string {
  return formatPitch(getLeadingTone(context.mode, last.step));
}

export const CADENCE_WORDINGS = {
  'opening-interval': {
    title: 'Opening interval',
    describe: ({ last, context }) => ({
      message: `Your first note, ${formatNote(last)}, is ${formatHarmony(last)}. The opening must tell the ear the mode, so it needs a perfect consonance with ${formatPitchClass(last.cantusNote)} at the bottom.`,
      suggestion: `Begin on ${formatPitchClass(last.cantusNote)}, at the octave or unison${context.position === 'above' ? ', or a fifth above the cantus' : ''}.`,
    }),
  },
  'final-interval': {
    title: 'Closing interval',
    describe: ({ last }) => ({
      message: `Your last note, ${formatNote(last)}, is ${formatHarmony(last)}. The piece comes to rest only when both voices reach the final.`,
      suggestion: `End on ${formatPitchClass(last.cantusNote)}, at the octave or unison.`,
    }),
  },
  'final-fifth': {
    title: 'Ending on a fifth',
    describe: ({ last }) => ({
      message: `You end on ${formatNote(last)}, ${formatHarmony(last)}. It is accepted, but sounds less final: Fux always closes on the octave or unison.`,
      suggestion: `Step up to ${formatPitchClass(last.cantusNote)} instead.`,
    }),
  },
  'cadence-approach': {
    title: 'Final not reached by step',
    describe: (input) => ({
      message: `From ${formatNote(input.first)} your line ${formatMove(input.last)}. A close is heard when the cantus steps down to the final and your line steps up to it.`,
      suggestion: `Put ${formatLeadingTone(input)} just before the last note.`,
    }),
  },
  'leading-tone': {
    title: 'Leading tone',
    describe: (input) => {
      const isPhrygian = input.context.mode === 'phrygian';
      return {
        title: isPhrygian ? 'Phrygian close altered' : 'Leading tone missing',
        message: isPhrygian
          ? `In Phrygian the cantus already falls a semitone, F to E, so your line rises a whole tone. ${formatNote(input.first)} spoils that close.`
          : `${formatNote(input.first)} is not a semitone below the final ${formatPitch(input.last)}. It is that half step which pulls the ear home.`,
        suggestion: `Write ${formatLeadingTone(input)}.`,
      };
    },
  },
  'cadence-without-suspension': {
    title: 'Cadence without a suspension',
    describe: ({ last, context }) => ({
      message: `The last bar but one opens with ${formatNote(last)}, ${formatHarmony(last)}, and not with a suspension. A held dissonance here is what makes the close feel earned.`,
      suggestion: `Tie ${MODE_DEFINITIONS[context.mode].finalLetter} into bar ${last.bar} and let it fall one step.`,
    }),
  },
} satisfies WordingTable;
