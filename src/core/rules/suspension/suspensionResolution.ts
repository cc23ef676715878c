import { findPendingSuspension, isOrnament } from '../analysis';
import { defineRule } from '../rule';

export const suspensionResolutionRule = defineRule({
  id: 'suspension-resolution',
  topic: 'suspension',
  severity: 'fault',
  source: 'method',
  pages: '70, 73',
  species: [4, 5],
  trigger: 'tie',
  detect(note, context) {
    const suspension = findPendingSuspension(note.previous, context);
    if (!suspension || note.resolvedSuspension || isOrnament(note, context)) return undefined;
    return [suspension, note];
  },
});
