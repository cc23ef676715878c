import { isOffbeatDissonance } from '../queries';
import { defineRule } from '../rule';

export const suspensionPreparationRule = defineRule({
  id: 'suspension-preparation',
  topic: 'suspension',
  severity: 'fault',
  source: 'method',
  pages: '69',
  species: [4, 5],
  trigger: 'tie',
  detect(note) {
    return note.isTied && note.previous && isOffbeatDissonance(note.previous)
      ? [note.previous, note]
      : undefined;
  },
});
