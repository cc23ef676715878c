import { defineRule } from '../rule';

export const suspensionUnresolvedRule = defineRule({
  id: 'suspension-unresolved',
  topic: 'suspension',
  severity: 'caution',
  source: 'method',
  pages: '70',
  species: [4, 5],
  trigger: 'tie',
  detect(note) {
    return note.isSuspension && !note.isFollowed ? [note] : undefined;
  },
});
