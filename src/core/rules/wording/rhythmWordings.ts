import { getItem } from '../../collections';
import { formatSpecies, SPECIES_DEFINITIONS } from '../../exercise/species';
import { BEAT_OFFSETS, formatDuration } from '../../music/duration';
import { formatPitch } from '../../music/pitch';
import { addArticle, capitalizeText } from '../../text';
import { findRhythmError } from '../rhythm/speciesRhythm';
import {
  formatBars,
  formatMove,
  formatNote,
  formatSpan,
  type Explanation,
  type WordingInput,
  type WordingTable,
} from './wording';

function describeSpeciesRhythm({ last, context }: WordingInput): Explanation {
  const speciesName = formatSpecies(context.species);
  const { defaultDuration } = SPECIES_DEFINITIONS[context.species];
  switch (findRhythmError(last, context)) {
    case 'rest':
      return {
        message: `Bar ${last.bar} has ${addArticle(last.duration)} rest, which ${speciesName.toLowerCase()} does not allow there. The line should sing on without a break.`,
        suggestion: 'Write a note in place of the rest.',
      };
    case 'finalValue':
      return {
        message: `${formatNote(last)} is ${formatDuration(last.duration)}. In the last bar both voices come to rest together.`,
        suggestion: 'End with one whole note.',
      };
    case 'tie':
      return {
        message: `${formatNote(last)} is tied over. ${speciesName} strikes every note, so that its pulse is always heard.`,
        suggestion: 'Strike a new note here.',
      };
    case 'firstDownbeat':
      return {
        message: `${formatNote(last)} enters together with the cantus. ${speciesName} enters half a bar late, which sets the syncopation going.`,
        suggestion: 'Delete this note to open with a half rest.',
      };
    default:
      return {
        message: `${formatNote(last)} is ${formatDuration(last.duration)}. ${speciesName} moves in even ${defaultDuration} notes, and another value breaks the pulse.`,
        suggestion: `Rewrite the bar in ${defaultDuration} notes.`,
      };
  }
}

export const RHYTHM_WORDINGS = {
  'species-rhythm': { title: 'Rhythm outside the species', describe: describeSpeciesRhythm },
  'crosses-barline': {
    title: 'Note crosses the barline',
    describe: ({ last }) => ({
      message: `${last.source.isRest ? `The rest in bar ${last.bar}` : formatNote(last)} lasts ${formatDuration(last.duration)} and runs past the barline, hiding the next downbeat.`,
      suggestion: 'Shorten it to fit the bar, and use a tie to hold a note over.',
    }),
  },
  'eighth-placement': {
    title: 'Eighths out of place',
    describe: ({ last }) => ({
      message:
        last.duration === 'eighth'
          ? `${formatNote(last)} is an eighth on a strong beat. Quick notes there make the line stumble.`
          : `${formatNote(last)} is ${formatDuration(last.duration)} that starts between beats, which jolts the pulse.`,
      suggestion: 'Write eighths in pairs, on beat 2 or beat 4.',
    }),
  },
  'tie-broken': {
    title: 'Tie broken',
    describe: (input) => ({
      message: `${capitalizeText(formatBars(input))} each strike a new note on the downbeat, ${formatSpan(input.first, input.last)}. One break is fine, but with more the syncopation is lost.`,
      suggestion: 'Return to tied notes as soon as you can.',
    }),
  },
  'weak-beat-half': {
    title: 'Half note on a weak beat',
    describe: ({ last }) =>
      last.offset === BEAT_OFFSETS.second
        ? {
            message: `${formatNote(last)} is a half note that starts on a weak beat and covers the strong one, so the bar limps.`,
            suggestion: 'Start half notes on beat 1 or beat 3.',
          }
        : {
            message: `After the quick notes of bar ${last.bar}, the half note ${formatPitch(last)} sounds like a full stop in mid-phrase.`,
            suggestion: 'Tie it into the next bar, or keep moving in quarters.',
          },
  },
  'florid-without-short-notes': {
    title: 'No quick notes',
    describe: ({ context }) => ({
      message: `None of your ${context.barCount} bars has a note shorter than a half. Florid counterpoint lives on the contrast of long and quick notes.`,
      suggestion: 'Turn a few half notes into running quarters.',
    }),
  },
  'eighth-leap': {
    title: 'Leap at an eighth',
    describe: ({ notes, first }) => ({
      message: `From ${formatNote(first)} your line ${formatMove(getItem(notes, 1))} at the speed of an eighth. Notes that quick are hard to sing unless they move by step.`,
      suggestion: 'Reach and leave eighths by step.',
    }),
  },
  'florid-whole-note': {
    title: 'Whole note before the end',
    describe: ({ last }) => ({
      message: `${formatNote(last)} fills the whole bar. With the cantus also holding, the music seems to have ended.`,
      suggestion: 'Save the whole note for the last bar.',
    }),
  },
  'tie-from-short-note': {
    title: 'Tie from a short note',
    describe: ({ first }) => ({
      message: `${formatNote(first)} is only ${formatDuration(first.duration)} before it is tied on. The ear has no time to settle on it, so the syncopation sounds like a jerk.`,
      suggestion: 'Start the tie on a half note.',
    }),
  },
} satisfies WordingTable;
