import { getItem } from '../../collections';
import {
  formatInterval,
  formatIntervalSize,
  formatQualifiedInterval,
  getInterval,
} from '../../music/interval';
import { formatMode } from '../../music/mode';
import { formatPitch } from '../../music/pitch';
import {
  formatBars,
  formatMove,
  formatNeighbor,
  formatNote,
  formatSpan,
  type WordingInput,
  type WordingTable,
} from './wording';

/** Returns "In bars 3–4 your line moves from E4 to C♯5, a major sixth". */
function describeMove(input: WordingInput): string {
  const { first, last } = input;
  return `In ${formatBars(input)} your line moves ${formatSpan(first, last)}, ${formatQualifiedInterval(getInterval(first, last))}`;
}

function formatRepetitions({ notes }: WordingInput): string {
  return notes.length === 2 ? 'twice' : `${notes.length} times`;
}

export const MELODY_WORDINGS = {
  'leap-over-octave': {
    title: 'Leap wider than an octave',
    describe: (input) => ({
      message: `${describeMove(input)}. A leap that wide breaks the melody in two.`,
      suggestion: 'Move one of the two notes closer to the other.',
    }),
  },
  'augmented-or-diminished': {
    title: 'Augmented or diminished move',
    describe: (input) => {
      const interval = getInterval(input.first, input.last);
      return {
        title: `Melodic ${interval.quality} ${formatIntervalSize(interval)}`,
        message: `${describeMove(input)}. That interval is hard to sing in tune, and the ear hears the strain.`,
        suggestion: 'Change one of the two notes, or its accidental.',
      };
    },
  },
  'wide-leap': {
    title: 'Wide leap',
    describe: (input) => ({
      message: `${describeMove(input)}. Singers find it hard to pitch, so Fux allows only the minor sixth and the octave beyond a fifth.`,
      suggestion: 'Narrow the leap to a fifth or less.',
    }),
  },
  'octave-leap': {
    title: 'Octave leap',
    describe: (input) => ({
      message: `${describeMove(input)}. Fux allows it; later teachers use it sparingly, because it interrupts the flow of the melody.`,
      suggestion: 'Keep it if the line needs room, and step back afterwards.',
    }),
  },
  'foreign-accidental': {
    title: 'Accidental outside the mode',
    describe: ({ last, context }) => ({
      message: `${formatNote(last)} does not belong to the ${formatMode(context.mode)} mode at this point. It pulls the ear towards another key.`,
      suggestion: `Write ${formatNeighbor(last, 0)} without the accidental, or choose another note.`,
    }),
  },
  'unrecovered-leap': {
    title: 'Leap not recovered',
    describe: ({ last, anchor }) => ({
      message: `In bar ${last.bar} your line ${formatMove(last)}, then ${formatMove(anchor)}. After a leap the ear expects a step back into the gap.`,
      suggestion: `Follow ${formatPitch(last)} with ${formatNeighbor(last, -Math.sign(last.move))}, or make the leap smaller.`,
    }),
  },
  'tritone-outline': {
    title: 'Tritone outlined',
    describe: (input) => ({
      message: `In ${formatBars(input)} your line runs ${formatSpan(input.first, input.last)} and then turns. The ear joins the two ends and hears an augmented fourth.`,
      suggestion: 'Go one step further before turning, or turn one step sooner.',
    }),
  },
  'false-relation': {
    title: 'Note returns altered',
    describe: ({ first, last }) => ({
      message: `${formatNote(first)} comes straight back as ${formatNote(last)}. The first is still in the ear, so the second sounds like a correction.`,
      suggestion: `Approach ${formatPitch(last)} without touching ${formatPitch(first)} just before it.`,
    }),
  },
  'repeated-note': {
    title: 'Repeated note',
    describe: (input) => ({
      message: `${formatPitch(input.last)} is struck ${formatRepetitions(input)} in a row in ${formatBars(input)}. The melody stands still.`,
      suggestion: 'Move to a neighbouring note.',
    }),
  },
  oscillation: {
    title: 'Line circles two notes',
    describe: (input) => ({
      message: `In ${formatBars(input)} your line rocks between ${formatPitch(input.first)} and ${formatPitch(getItem(input.notes, 1))} for ${input.notes.length} notes. It moves without getting anywhere.`,
      suggestion: 'Carry on in one direction for a few notes.',
    }),
  },
  'wide-range': {
    title: 'Range wider than a tenth',
    describe: ({ first, last }) => ({
      message: `From ${formatNote(first)} to ${formatNote(last)} your line spans ${formatInterval(getInterval(first, last))}. That is more than one voice sings comfortably.`,
      suggestion: 'Lower the highest note or raise the lowest.',
    }),
  },
  'repeated-climax': {
    title: 'Highest note repeated',
    describe: (input) => ({
      message: `Your highest note, ${formatPitch(input.last)}, is struck ${formatRepetitions(input)} in ${formatBars(input)}. A single peak gives the melody a goal.`,
      suggestion: 'Keep one peak: raise it, or lower the others.',
    }),
  },
} satisfies WordingTable;
