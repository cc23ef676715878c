import { formatInterval } from '../../music/interval';
import { formatPitch } from '../../music/pitch';
import type { AnalyzedNote } from '../analysis';
import {
  formatHarmony,
  formatMove,
  formatNeighbor,
  formatNote,
  type Explanation,
  type WordingInput,
  type WordingTable,
} from './wording';

function describeDelayedParallels({ first, last }: WordingInput): Explanation {
  return {
    message: `${formatNote(first)} is ${formatInterval(first.interval)} with the cantus, and its resolution, ${formatNote(last)}, is ${formatInterval(last.interval)}. The tie only delays the parallel motion; the ear still hears it.`,
    suggestion: 'Prepare the suspension on a third or a sixth, or leave out this tie.',
  };
}

function describeHeldNote(suspension: AnalyzedNote): string {
  return `${formatPitch(suspension)} is held over into bar ${suspension.bar}, where it becomes ${formatHarmony(suspension)}`;
}

export const SUSPENSION_WORDINGS = {
  'suspension-preparation': {
    title: 'Tie from a dissonance',
    describe: ({ first }) => ({
      message: `${formatNote(first)} is already a dissonance, ${formatHarmony(first)}, when it is tied on. The ear accepts a held note only if it first heard it as a consonance.`,
      suggestion: 'Start the tie on a third, fifth, sixth or octave.',
    }),
  },
  'suspension-resolution': {
    title: 'Suspension does not fall',
    describe: ({ first, last }) => ({
      message: `${describeHeldNote(first)}. The ear waits for it to fall one step to a consonance within the bar, but your line ${formatMove(last)}${last.bar > first.bar ? ` only in bar ${last.bar}` : ''}.`,
      suggestion: `Resolve to ${formatNeighbor(first, -1)} in the second half of bar ${first.bar}.`,
    }),
  },
  'suspension-seventh-below': {
    title: 'Seventh resolving to an octave',
    describe: ({ first, last }) => ({
      message: `${describeHeldNote(first)}, and falls to ${formatPitch(last)}. The bare octave gives the ear no relief, so Fux sets this suspension aside.`,
      suggestion: 'Below the cantus, suspend a second that falls to a third.',
    }),
  },
  'suspension-octaves': {
    title: 'Octaves behind a suspension',
    describe: describeDelayedParallels,
  },
  'suspension-fifths': { title: 'Fifths behind a suspension', describe: describeDelayedParallels },
  'suspension-unresolved': {
    title: 'Suspension not yet resolved',
    describe: ({ last }) => ({
      message: `${describeHeldNote(last)}. Nothing follows it yet, so the tension is left hanging.`,
      suggestion: `Let it fall one step in the second half of bar ${last.bar}.`,
    }),
  },
  'suspension-early-resolution': {
    title: 'Resolution abandoned',
    describe: ({ first, last }) => ({
      message: `The held ${formatNote(first)} falls on beat 2, but beat 3 is back up on ${formatPitch(last)}. The ear listens for the resolution on beat 3 and misses it.`,
      suggestion: `Put ${formatNeighbor(first, -1)} on beat 3, or carry on downward.`,
    }),
  },
} satisfies WordingTable;
