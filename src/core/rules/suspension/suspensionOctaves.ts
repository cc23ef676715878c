import { findDelayedParallels, isSeventhBelow } from '../figures';
import { defineRule } from '../rule';

export const suspensionOctavesRule = defineRule({
  id: 'suspension-octaves',
  topic: 'suspension',
  severity: 'fault',
  source: 'method',
  pages: '71',
  species: [4, 5],
  trigger: 'tie',
  detect(note) {
    const suspension = note.resolvedSuspension;
    return suspension && !isSeventhBelow(suspension)
      ? findDelayedParallels(note, 'octave')
      : undefined;
  },
});
