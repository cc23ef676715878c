import { createSpeciesGuide } from './guide';

const species = 2;

export const SECOND_SPECIES_GUIDE = createSpeciesGuide(species, {
  introduction:
    'Write two half notes against each note of the cantus. The bar now has a strong half and a weak half, and on the weak one you may use your first dissonance.',
  requirements: [
    {
      text: 'You may open with a half rest, which helps the listener hear two voices. Your first note is still a perfect consonance, and every downbeat after it is consonant.',
      example: { species, mode: 'ionian', line: 'r:h G4 | C5 B4 | A4 D5' },
      caption: 'Entering after a rest · Fux, p. 62',
    },
    {
      text: 'Watch for parallels in two places: across the barline, and from one downbeat to the next. Thirds and sixths on the downbeats keep you clear of both.',
      example: { species, firstBar: 2, line: 'A4:h B4 | C5 G4 | B4 A4' },
      caption: 'A third, then two sixths on the downbeats',
    },
    {
      text: 'In Lydian, write B♭ when the line falls towards F. The scale then spans a perfect fourth, not a tritone.',
      example: { species, mode: 'lydian', firstBar: 3, line: 'C4:h Bb3 | A3 G3 | F3 A3' },
      caption: 'The Lydian B♭ · Fux, p. 61',
    },
  ],
  dissonances: [
    {
      text: 'The second half note may be a passing note: a dissonance that fills the gap of a third, reached by step and left by step in the same direction.',
      example: { species, mode: 'phrygian', firstBar: 2, line: 'C5:h B4 | A4 B4 | C5' },
      caption: 'A passing seventh · Fux, p. 60',
    },
    {
      text: 'A neighbour note, which steps away and straight back, is accepted too. Any note that you leap to or from must be consonant.',
      example: { species, line: 'A4:h G4 | A4 D5 | C5' },
      caption: 'A neighbour note, then a consonant leap',
    },
  ],
  cadences: [
    {
      text: 'Above the cantus, the last bar but one has a fifth and then the major sixth. The last bar is a whole note. In Aeolian, raise F as well as G.',
      example: { species, firstBar: 9, line: 'D5:h A4 | B4 C#5 | D5:w' },
      caption: 'Above: fifth, sixth, octave',
    },
    {
      text: 'Below the cantus, it has a fifth and then the minor third.',
      example: { species, position: 'below', firstBar: 9, line: 'D3:h F3 | A3 C#4 | D4:w' },
      caption: 'Below: fifth, third, unison',
    },
    {
      text: 'In Phrygian the fifth below the cantus would be B against F. Take the sixth instead, and leave the D natural.',
      example: {
        species,
        mode: 'phrygian',
        position: 'below',
        firstBar: 8,
        line: 'C4:h B3 | A3 D4 | E4:w',
      },
      caption: 'The Phrygian close · Fux, p. 60',
    },
  ],
});
