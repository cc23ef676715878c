import type { Guide } from './guide';

export const BASICS_GUIDE: Guide = {
  species: 1,
  eyebrow: 'Before you begin',
  title: 'Basics',
  introduction:
    'Counterpoint is the craft of writing melodies that are good alone and better together. You are given one, the cantus firmus, in whole notes, and you write a second above or below it. Four ideas are all you need to start.',
  sections: [
    {
      heading: 'Intervals',
      rules: [],
      ideas: [
        {
          text: 'An interval is the distance between two notes. Count the letter names from the lower to the higher, including both: D up to F is a third, D up to A a fifth. The figures between the staves do the counting for you. Past a tenth they start again, so a twelfth is shown as 5. A treble clef with a small 8 below it sounds an octave lower.',
          example: { species: 1, cantus: 'D4 D4 D4 D4 D4 E4 D4', line: 'D4 | F4 | A4 | B4 | D5' },
          caption: 'Unison, third, fifth, sixth and octave',
        },
        {
          text: 'Within one melody, a move to the next letter is a step. Anything wider is a leap. A good line is mostly steps, with a few leaps to give it shape.',
          example: { species: 1, line: 'A4 | D5 | C5 | B4' },
          caption: 'A leap up, then two steps down',
        },
      ],
    },
    {
      heading: 'Consonance and dissonance',
      rules: [],
      ideas: [
        {
          text: 'The unison, fifth and octave are the perfect consonances: pure, open and at rest. Thirds and sixths are the imperfect consonances: warmer, and inclined to move on.',
          example: { species: 1, line: 'D5 | C5 | G4 | B4' },
          caption: 'Two perfect, then two imperfect',
        },
        {
          text: 'Seconds, fourths and sevenths are dissonances, and so is every augmented or diminished interval, such as the tritone between F and B. Their figures are circled. Each species after the first teaches one way to use them.',
          example: { species: 3, line: 'D4:q E4 F4 G4 | A4 B4 C5 D5' },
          caption: 'Dissonances between consonances',
        },
      ],
    },
    {
      heading: 'Kinds of motion',
      rules: [],
      ideas: [
        {
          text: 'In contrary motion one voice rises while the other falls. It keeps them most distinct, and is nearly always safe.',
          example: { species: 1, line: 'D5 | C5 | E5 | F5' },
          caption: 'Contrary motion',
        },
        {
          text: 'In oblique motion one voice stays while the other moves. It is just as safe.',
          example: { species: 1, line: 'A4 | A4' },
          caption: 'Oblique motion',
        },
        {
          text: 'In similar motion both voices go the same way. If the interval stays the same too, the motion is parallel. Use either to reach a third or a sixth, and neither to reach a fifth or an octave.',
          example: { species: 1, line: 'A4 | D5 | C5 | B4' },
          caption: 'Similar motion, then parallel sixths',
        },
      ],
    },
    {
      heading: 'The six modes',
      rules: [],
      ideas: [
        {
          text: 'Fux writes in modes, not keys. A mode is the white notes heard from one home note, its final. Dorian on D, Phrygian on E and Aeolian on A have a minor third above the final, and sound darker.',
          example: { species: 1, mode: 'phrygian', firstBar: 7, line: 'B4 | C5 | D5 | E5' },
          caption: 'A close in Phrygian, on E',
        },
        {
          text: 'Lydian on F, Mixolydian on G and Ionian on C have a major third, and sound brighter. In every mode the cantus starts and ends on the final, and accidentals are rare.',
          example: { species: 1, mode: 'ionian', firstBar: 9, line: 'A4 | C5 | B4 | C5' },
          caption: 'A close in Ionian, on C',
        },
      ],
    },
  ],
};
