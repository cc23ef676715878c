import type { LessonTable } from './ruleLesson';

export const CADENCE_LESSONS = {
  'opening-interval': {
    summary: 'Begin on a unison or octave, or a fifth above.',
    rationale:
      'The first sound tells the listener the mode, so the final must be its lowest note. A fifth below the cantus would put another note in the bass and announce the wrong mode.',
    setup: { species: 1, position: 'below' },
    wrongLine: 'G3 | A3 | C4',
    rightLine: 'D3 | A3 | C4',
  },
  'final-interval': {
    summary: 'End on a unison or octave.',
    rationale:
      'Only a perfect consonance is at rest. A third or sixth sounds as if there were more to come.',
    setup: { species: 1, firstBar: 9 },
    wrongLine: 'A4 | G4 | F4',
    rightLine: 'D5 | C#5 | D5',
  },
  'final-fifth': {
    summary: 'Prefer the octave to the fifth at the end.',
    rationale:
      'A closing fifth above the cantus is stable, but your own line has not come home. Fux always brings both voices to the final.',
    setup: { species: 1, firstBar: 9 },
    wrongLine: 'A4 | G4 | A4',
    rightLine: 'D5 | C#5 | D5',
  },
  'cadence-approach': {
    summary: 'Step up to the last note.',
    rationale:
      'The cantus always steps down to its final. When your line steps up to meet it, the two voices close like a pair of doors, and everyone hears that the piece is over.',
    setup: { species: 1, firstBar: 9 },
    wrongLine: 'A4 | G4 | D5',
    rightLine: 'A4 | C#5 | D5',
  },
  'leading-tone': {
    summary: 'Reach the final by a semitone, except in Phrygian.',
    rationale:
      'One voice must arrive by a semitone. Lydian and Ionian have it already; Dorian, Mixolydian and Aeolian need C♯, F♯ and G♯. In Phrygian the cantus has the semitone, F to E, so your D stays natural.',
    setup: { species: 1, firstBar: 9 },
    wrongLine: 'D5 | C5 | D5',
    rightLine: 'D5 | C#5 | D5',
  },
  'cadence-without-suspension': {
    summary: 'Open the last bar but one with a suspension.',
    rationale:
      'Holding the final against the cantus delays the leading tone and sharpens the wish for it. It is the most typical sound of the style.',
    setup: { species: 4, firstBar: 9 },
    wrongLine: '_:h A4 | B4 C#5 | D5:w',
    rightLine: '_:h D5 | ~D5 C#5 | D5:w',
  },
} satisfies LessonTable;
