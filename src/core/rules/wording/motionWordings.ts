import { formatInterval, formatIntervalSize } from '../../music/interval';
import { formatPitch } from '../../music/pitch';
import { capitalizeText } from '../../text';
import type { AnalyzedNote } from '../analysis';
import { hasWideMoveBetween } from '../figures';
import {
  formatBars,
  formatNote,
  formatSpan,
  type Explanation,
  type WordingInput,
  type WordingTable,
} from './wording';

const CONTRARY_MOTION_ADVICE = 'Move against the cantus, or land on a third or a sixth.';

/** Returns "fifths" or "octaves". */
function formatPerfectClass(note: AnalyzedNote): string {
  return note.interval.perfectClass === 'fifth' ? 'fifths' : 'octaves';
}

function describeParallels(input: WordingInput): Explanation {
  const { first, last } = input;
  return {
    message: `In ${formatBars(input)} your line moves ${formatSpan(first, last)} and the cantus ${formatSpan(first.cantusNote, last.cantusNote)}. Two ${formatPerfectClass(last)} in a row blend so well that the two voices sound like one.`,
    suggestion: CONTRARY_MOTION_ADVICE,
  };
}

function describeHiddenParallels({ first, last }: WordingInput): Explanation {
  return {
    message: `Both voices ${last.move > 0 ? 'rise' : 'fall'} into ${formatInterval(last.interval)} in bar ${last.bar}, yours ${formatSpan(first, last)}. Arriving together makes the bare interval stand out, much like parallel ${formatPerfectClass(last)}.`,
    suggestion: CONTRARY_MOTION_ADVICE,
  };
}

function describeMatchingDownbeats({ first, last }: WordingInput): string {
  return `Bars ${first.bar} and ${last.bar} both open on ${formatPerfectClass(last)} (${formatPitch(first)}, then ${formatPitch(last)})`;
}

export const MOTION_WORDINGS = {
  'parallel-fifths': { title: 'Parallel fifths', describe: describeParallels },
  'parallel-octaves': { title: 'Parallel octaves', describe: describeParallels },
  'hidden-fifths': { title: 'Hidden fifths', describe: describeHiddenParallels },
  'hidden-octaves': { title: 'Hidden octaves', describe: describeHiddenParallels },
  'downbeat-parallels': {
    title: 'Parallels on downbeats',
    describe: (input) => ({
      title: `Parallel ${formatPerfectClass(input.last)} on downbeats`,
      message: `${describeMatchingDownbeats(input)}, and the small move between them does not hide it.`,
      suggestion: 'Open one of the two bars on a third or a sixth.',
    }),
  },
  'downbeat-perfect-intervals': {
    title: 'Perfect intervals on downbeats',
    describe: (input) => ({
      title: `${capitalizeText(formatPerfectClass(input.last))} on downbeats`,
      message: `${describeMatchingDownbeats(input)}. Fux lets ${hasWideMoveBetween(input.first, input.last) ? 'the leap' : 'the notes'} between them excuse it; later teachers still hear one downbeat echo the other.`,
      suggestion: 'Open one of the two bars on a third or a sixth.',
    }),
  },
  'contrary-perfect-intervals': {
    title: 'Perfect intervals in contrary motion',
    describe: ({ first, last }) => ({
      title: `${capitalizeText(formatPerfectClass(last))} by contrary motion`,
      message: `${formatNote(first)} and ${formatNote(last)} both make ${formatPerfectClass(last)} with the cantus. The voices move in opposite directions, yet the same hollow sound comes twice.`,
      suggestion: 'Change one of the two to a third or a sixth.',
    }),
  },
  'leap-into-octave': {
    title: 'Leap into an octave',
    describe: ({ first, last }) => ({
      message: `Your line leaps inward ${formatSpan(first, last)} and meets the cantus on ${formatInterval(last.interval)} in bar ${last.bar}. The sound suddenly thins on the strong beat.`,
      suggestion: 'Reach the octave by step, or land on a third or a sixth.',
    }),
  },
  'imperfect-run': {
    title: 'Long run of thirds or sixths',
    describe: (input) => ({
      message: `${capitalizeText(formatSpan(input.first, input.last))}, ${formatBars(input)} have ${input.notes.length} ${formatIntervalSize(input.last.interval)}s in a row. Your line starts to sound like a shadow of the cantus.`,
      suggestion: 'Break the run with another interval, in contrary motion.',
    }),
  },
} satisfies WordingTable;
