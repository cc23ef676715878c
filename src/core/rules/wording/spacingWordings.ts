import { formatPitch } from '../../music/pitch';
import { formatList } from '../../text';
import {
  formatBars,
  formatNote,
  type Explanation,
  type WordingInput,
  type WordingTable,
} from './wording';

function describeUnison({ last }: WordingInput): Explanation {
  return {
    message: `${formatNote(last)} is the very note that the cantus sings. For that moment one of the two voices disappears.`,
    suggestion: 'Keep at least a third from the cantus here.',
  };
}

export const SPACING_WORDINGS = {
  'interior-unison': { title: 'Unison inside the line', describe: describeUnison },
  'downbeat-unison': { title: 'Unison on a downbeat', describe: describeUnison },
  'excess-perfect-intervals': {
    title: 'Too many perfect intervals',
    describe: ({ notes, context }) => ({
      message: `Bars ${formatList(
        notes.map(({ bar }) => String(bar)),
        'and',
      )} are fifths or octaves: ${notes.length} of the ${context.barCount - 2} inner bars. So many open intervals make the harmony sound bare.`,
      suggestion: 'Turn some of them into thirds or sixths.',
    }),
  },
  'voice-crossing': {
    title: 'Voices cross',
    describe: (input) => ({
      message: `With ${formatPitch(input.first)} your line passes ${input.first.distance > 0 ? 'above' : 'below'} the cantus in ${formatBars(input)}. Fux approves of this; later teachers find that the ear loses track of which voice is which.`,
      suggestion: `Stay ${input.context.position} the cantus.`,
    }),
  },
  'wide-spacing': {
    title: 'Voices far apart',
    describe: (input) => ({
      message: `In ${formatBars(input)} the voices are more than a twelfth apart, starting with your ${formatPitch(input.first)} against ${formatPitch(input.first.cantusNote)}. At that distance they stop blending.`,
      suggestion: 'Bring the line within a tenth of the cantus.',
    }),
  },
} satisfies WordingTable;
