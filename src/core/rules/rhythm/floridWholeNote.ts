import { defineRule } from '../rule';

export const floridWholeNoteRule = defineRule({
  id: 'florid-whole-note',
  topic: 'rhythm',
  severity: 'caution',
  source: 'later',
  species: [5],
  detect(note, context) {
    return note.duration === 'whole' && note.bar < context.barCount ? [note] : undefined;
  },
});
