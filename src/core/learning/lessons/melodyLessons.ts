import type { LessonTable } from './ruleLesson';

export const MELODY_LESSONS = {
  'leap-over-octave': {
    summary: 'Never leap further than an octave.',
    rationale:
      'This is music for voices. Beyond an octave a singer has to change register, and the listener hears a new melody begin.',
    setup: { species: 1, firstBar: 3 },
    wrongLine: 'G4 | A5 | G5',
    rightLine: 'C5 | F5 | E5',
  },
  'augmented-or-diminished': {
    summary: 'Avoid the tritone and every other augmented or diminished move.',
    rationale:
      'These intervals are the hardest to sing in tune, and the strict style asks only for what a voice does easily. The usual trap is F to B. In Dorian and Lydian, B♭ removes it.',
    setup: { species: 1, firstBar: 3 },
    wrongLine: 'G4 | F4 | B4 | A4',
    rightLine: 'G4 | F4 | Bb4 | A4',
  },
  'wide-leap': {
    summary: 'Do not leap a major sixth or a seventh.',
    rationale:
      'Fux’s leaps are the third, fourth, fifth, minor sixth and octave. The major sixth and the seventh are harder to pitch, and sound too eager for this calm style.',
    setup: { species: 1, firstBar: 3 },
    wrongLine: 'G4 | F5 | E5',
    rightLine: 'C5 | F5 | E5',
  },
  'foreign-accidental': {
    summary: 'Keep to the notes of the mode.',
    rationale:
      'Each mode takes its colour from where its semitones fall, and an accidental moves them. Two are welcome: B♭ in Dorian and Lydian, to avoid the tritone, and the raised notes that lead into the cadence.',
    setup: { species: 1, firstBar: 3 },
    wrongLine: 'G4 | F#4 | B4',
    rightLine: 'G4 | A4 | B4',
  },
  'octave-leap': {
    summary: 'Use the octave leap sparingly.',
    rationale:
      'The octave is easy to sing, and Fux uses it to make room when the voices get too close (p. 60). Later teachers ration it, because it interrupts the line.',
    setup: { species: 1 },
    wrongLine: 'D4 | D5 | C5',
    rightLine: 'A4 | D5 | C5',
  },
  'unrecovered-leap': {
    summary: 'After a leap of a fourth or more, step back.',
    rationale:
      'A leap opens a gap, and the ear wants to hear it filled. A step in the opposite direction restores the balance. Fux often does otherwise; the habit was made a rule after him.',
    setup: { species: 1 },
    wrongLine: 'A4 | D5 | E5',
    rightLine: 'A4 | D5 | C5',
  },
  'tritone-outline': {
    summary: 'Do not let a run start and turn a tritone apart.',
    rationale:
      'The notes on which a line changes direction stand out. If they are F and B, the ear hears the tritone between them even though every move is a step.',
    setup: { species: 3, mode: 'phrygian', firstBar: 3 },
    wrongLine: 'F4:q G4 A4 B4 | A4',
    rightLine: 'F4:q G4 A4 B4 | C5',
  },
  'false-relation': {
    summary: 'Do not return to a note at once with another accidental.',
    rationale:
      'A note stays in the ear for a moment after it is left. If it comes straight back raised or lowered, one of the two sounds out of tune.',
    setup: { species: 2, firstBar: 9 },
    wrongLine: 'C5:h D5 | C#5 E5',
    rightLine: 'A4:h D5 | C#5 E5',
  },
  'repeated-note': {
    summary: 'Keep the line moving to new notes.',
    rationale:
      'The cantus already supplies the long notes. A line that repeats itself adds rhythm but no melody. In first species one repetition is fine.',
    setup: { species: 2 },
    wrongLine: 'A4:h A4 | A4 B4 | C5',
    rightLine: 'D5:h B4 | A4 B4 | C5',
  },
  oscillation: {
    summary: 'Do not rock between two notes.',
    rationale:
      'Going back and forth breaks no rule of harmony, which makes it a tempting way to fill a bar. But it is a slow trill, and the melody goes nowhere.',
    setup: { species: 3 },
    wrongLine: 'A4:q B4 A4 B4 | A4 G4 F4 A4',
    rightLine: 'D4:q E4 F4 G4 | A4 B4 C5 D5',
  },
  'wide-range': {
    summary: 'Keep the line within a tenth.',
    rationale:
      'A tenth is about what an ordinary voice sings well. A line that stays inside it also holds together as one melody.',
    setup: { species: 1 },
    wrongLine: 'D4 | A4 | C5 | F5 | G5',
    rightLine: 'D4 | A4 | C5 | F5 | E5',
  },
  'repeated-climax': {
    summary: 'Give the line one highest note.',
    rationale:
      'A single peak gives a melody somewhere to go and somewhere to come back from. Fux does not ask for it, but most later teachers do.',
    setup: { species: 1, cantus: 'D4 F4 G4 E4 D4' },
    wrongLine: 'D5 | C5 | B4 | C#5 | D5',
    rightLine: 'A4 | D5 | E5 | C#5 | D5',
  },
} satisfies LessonTable;
