import type { LessonTable } from './ruleLesson';

export const RHYTHM_LESSONS = {
  'species-rhythm': {
    summary: 'Keep to the values of the species, and end on a whole note.',
    rationale:
      'Each species sets one problem by allowing one rhythm. A rest may open the line in every species but the first. After that the line sings without a break, up to a whole note in the last bar.',
    setup: { species: 2 },
    wrongLine: 'A4:h D5 | A4:w | C5:h G4',
    rightLine: 'A4:h D5 | A4 B4 | C5 G4',
  },
  'crosses-barline': {
    summary: 'Write a held note as two tied notes.',
    rationale:
      'Every downbeat has to be visible, because that is where the cantus moves and the harmony is judged. The editor never writes a note across the barline, but a file from elsewhere can hold one.',
    setup: { species: 5 },
    wrongLine: 'r:h A4:w | _:h D5',
    rightLine: 'r:h A4 | ~A4 D5',
  },
  'eighth-placement': {
    summary: 'Put eighths on beat 2 or beat 4.',
    rationale:
      'Eighths are decoration. A pair of them on a weak beat carries the line lightly to the next strong one; on a strong beat they trip it up.',
    setup: { species: 5 },
    wrongLine: 'D5:e C5 B4:q A4:h | ~A4',
    rightLine: 'D5:q C5:e B4 A4:h | ~A4',
  },
  'florid-without-short-notes': {
    summary: 'Mix quick notes with long ones.',
    rationale:
      'Fifth species brings all the others together. A line of half notes alone is still second or fourth species.',
    setup: { species: 5, cantus: 'D4 G4 F4 E4 D4' },
    wrongLine: 'r:h D5 | ~D5 E5 | ~E5 D5 | ~D5 C#5 | D5:w',
    rightLine: 'r:h D5 | ~D5:q B4 E5:h | ~E5:q A4 D5:h | ~D5 C#5 | D5:w',
  },
  'tie-broken': {
    summary: 'Break the chain of ties for one bar at most.',
    rationale:
      'Sometimes no tie is possible, and Fux lets you strike the downbeat. He also asks you to return to the syncopation at the first chance, since that is what this species is for.',
    setup: { species: 4 },
    wrongLine: 'r:h A4 | D5 A4 | G4 C5',
    rightLine: 'r:h A4 | ~A4 D5 | ~D5 C5',
  },
  'weak-beat-half': {
    summary: 'After two quarters, tie the half note on or keep moving.',
    rationale:
      'Two quarters and a half note sound like the end of a phrase, and the line loses its breath. Fux marks the one place where his pupil does it. A half note that starts on beat 2 upsets the bar in a similar way.',
    setup: { species: 5 },
    wrongLine: 'D5:q C5 B4:h | A4 D5',
    rightLine: 'D5:q B4 A4:h | ~A4 D5',
  },
  'eighth-leap': {
    summary: 'Move by step into, between and out of eighths.',
    rationale:
      'The quicker the notes, the smaller the moves that a voice can make cleanly. Leaping eighths belong to instruments.',
    setup: { species: 5 },
    wrongLine: 'A4:q D5:e B4 A4:h | ~A4',
    rightLine: 'D5:q C5:e B4 A4:h | ~A4',
  },
  'florid-whole-note': {
    summary: 'Save the whole note for the last bar.',
    rationale:
      'The cantus is already holding. If your line holds too, nothing moves for a whole bar and the piece seems to be over.',
    setup: { species: 5 },
    wrongLine: 'r:h A4 | D5:w | C5:h G4',
    rightLine: 'r:h A4 | ~A4 D5 | ~D5 C5',
  },
  'tie-from-short-note': {
    summary: 'Start a tie on a half note.',
    rationale:
      'A held note needs time to be heard as a consonance before the cantus moves against it. Tied from a quarter, it sounds like an early entry.',
    setup: { species: 5 },
    wrongLine: 'D5:h B4:q A4 | ~A4:h D5',
    rightLine: 'D5:q B4 A4:h | ~A4 D5',
  },
} satisfies LessonTable;
