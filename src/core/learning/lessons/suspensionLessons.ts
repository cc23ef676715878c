import type { LessonTable } from './ruleLesson';

export const SUSPENSION_LESSONS = {
  'suspension-preparation': {
    summary: 'A note must be consonant before it is held.',
    rationale:
      'A suspension is a good note that has stayed too long. The ear forgives the clash because it has just heard the same note as a consonance.',
    setup: { species: 4, firstBar: 2 },
    wrongLine: 'A4:h G4 | ~G4 C5',
    rightLine: 'A4:h D5 | ~D5 C5',
  },
  'suspension-resolution': {
    summary: 'Resolve a suspension down by step.',
    rationale:
      'The held note only delays the note below it. Take the tie away and you should find a correct line of consonances, so the suspension must fall to the note that it stood in for.',
    setup: { species: 4, firstBar: 2 },
    wrongLine: 'A4:h D5 | ~D5 E5',
    rightLine: 'A4:h D5 | ~D5 C5',
  },
  'suspension-seventh-below': {
    summary: 'Below the cantus, do not resolve a seventh to the octave.',
    rationale:
      'A dissonance should melt into a full sound. The bare octave is a poor reward, and Fux notes that the great composers avoid this suspension.',
    setup: { species: 4, position: 'below', firstBar: 2 },
    wrongLine: 'A3:h F3 | ~F3 E3',
    rightLine: 'A3:h D4 | ~D4 C4',
  },
  'suspension-octaves': {
    summary: 'Do not prepare and resolve on octaves.',
    rationale:
      'Take the tie away and two octaves follow each other. The suspension makes the second one late, but it does not make the voices independent.',
    setup: { species: 4, firstBar: 2 },
    wrongLine: 'D5:h F5 | ~F5 E5',
    rightLine: 'A4:h D5 | ~D5 C5',
  },
  'suspension-fifths': {
    summary: 'Avoid preparing and resolving on fifths.',
    rationale:
      'A suspension only half hides two fifths in a row. Fux accepts them; later teachers prefer to resolve to a third or a sixth.',
    setup: { species: 4, position: 'below', firstBar: 3 },
    wrongLine: 'G3:h A3 | ~A3 G3',
    rightLine: 'G3:h C4 | ~C4 B3',
  },
  'suspension-unresolved': {
    summary: 'Follow every suspension with its resolution.',
    rationale:
      'A suspension is a question, and the step down is its answer. This caution is a reminder: it goes away once you write the next note.',
    setup: { species: 4, firstBar: 2 },
    wrongLine: 'A4:h D5 | ~D5',
    rightLine: 'A4:h D5 | ~D5 C5',
  },
  'suspension-early-resolution': {
    summary: 'After resolving early, stay below the held note.',
    rationale:
      'The ear expects the resolution on beat 3. You may reach it a beat early, but if you climb back by beat 3 it is as if the suspension had never fallen.',
    setup: { species: 5, firstBar: 2 },
    wrongLine: 'A4:h D5 | ~D5:q C5 D5 E5',
    rightLine: 'A4:h D5 | ~D5:q C5 B4 G4',
  },
} satisfies LessonTable;
