import { DURATION_TICKS } from '../../music/duration';
import { defineRule } from '../rule';

export const eighthPlacementRule = defineRule({
  id: 'eighth-placement',
  topic: 'rhythm',
  severity: 'fault',
  source: 'method',
  pages: '76',
  species: [5],
  detect(note) {
    const isBetweenBeats = note.offset % DURATION_TICKS.quarter !== 0;
    const isWithinStrongBeat = note.offset % DURATION_TICKS.half < DURATION_TICKS.quarter;
    const isMisplaced = note.duration === 'eighth' ? isWithinStrongBeat : isBetweenBeats;
    return isMisplaced ? [note] : undefined;
  },
});
