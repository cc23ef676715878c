import { BEAT_OFFSETS } from '../../music/duration';
import { getDownbeat } from '../queries';
import { defineRule } from '../rule';

export const weakBeatHalfRule = defineRule({
  id: 'weak-beat-half',
  topic: 'rhythm',
  severity: 'caution',
  source: 'method',
  pages: '80–81',
  species: [5],
  detect(note) {
    if (note.duration === 'half' && note.offset === BEAT_OFFSETS.second) return [note];

    // Whether a half note on beat 3 is tied on is known only at the note after it.
    const half = note.previous;
    if (note.isTied || half?.duration !== 'half' || half.offset !== BEAT_OFFSETS.third) {
      return undefined;
    }
    const downbeat = getDownbeat(half);
    const isAfterShorterNotes = downbeat !== undefined && downbeat !== half.previous;
    return isAfterShorterNotes && !downbeat.isSuspension ? [half] : undefined;
  },
});
