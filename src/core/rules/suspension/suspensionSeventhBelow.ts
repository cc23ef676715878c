import { isSeventhBelow } from '../figures';
import { defineRule } from '../rule';

export const suspensionSeventhBelowRule = defineRule({
  id: 'suspension-seventh-below',
  topic: 'suspension',
  severity: 'fault',
  source: 'method',
  pages: '72',
  species: [4, 5],
  trigger: 'tie',
  detect(note) {
    const suspension = note.resolvedSuspension;
    return suspension && isSeventhBelow(suspension) ? [suspension, note] : undefined;
  },
});
