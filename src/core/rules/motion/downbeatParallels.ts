import { findMatchingDownbeat, findParallels, hasWideMoveBetween } from '../figures';
import { defineRule } from '../rule';

export const downbeatParallelsRule = defineRule({
  id: 'downbeat-parallels',
  topic: 'motion',
  severity: 'fault',
  source: 'method',
  pages: '57–58',
  species: [2, 4],
  trigger: 'perfectDownbeat',
  detect(note) {
    const downbeat = findMatchingDownbeat(note);
    if (!downbeat || note.isTied || hasWideMoveBetween(downbeat, note)) return undefined;
    const directParallels = findParallels(note, 'fifth') ?? findParallels(note, 'octave');
    return directParallels ? undefined : [downbeat, note];
  },
});
