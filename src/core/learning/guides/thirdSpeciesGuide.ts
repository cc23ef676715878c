import { createSpeciesGuide } from './guide';

const species = 3;

export const THIRD_SPECIES_GUIDE = createSpeciesGuide(species, {
  introduction:
    'Write four quarter notes against each note of the cantus. The line begins to run, and the task is to give all those notes a direction.',
  requirements: [
    {
      text: 'Open on a perfect consonance, with or without a rest, and land on a consonance at every downbeat. In between, think in scales: choose the next downbeat first, then find a path to it.',
      example: { species, line: 'D4:q E4 F4 G4 | A4 B4 C5 D5 | E5' },
      caption: 'One long scale · Fux, p. 66',
    },
    {
      text: 'In Lydian, B may stay natural where no F is near. Flatten it when the line falls into a bar on F.',
      example: { species, mode: 'lydian', firstBar: 3, line: 'E4:q D4 C4 Bb3 | A3 C4 D4 E4' },
      caption: 'The Lydian B♭ · Fux, p. 68',
    },
  ],
  dissonances: [
    {
      text: 'Beats 2, 3 and 4 may be dissonant, if you arrive by step and leave by step. The note may pass on, or turn back as a neighbour.',
      example: { species, line: 'D5:q C5 B4 A4 | D5 E5 D5 C5' },
      caption: 'A passing note, then a neighbour note',
    },
    {
      text: 'One figure may leap from a dissonance: the cambiata. Step down to the dissonance on beat 2 or 4, fall a third to a consonance, then step up to the note that you skipped.',
      example: { species, firstBar: 3, line: 'E5:q D5 B4 C5 | D5' },
      caption: 'The cambiata · Fux, p. 66',
    },
  ],
  cadences: [
    {
      text: 'Above the cantus, run up the scale so that the leading tone is the last quarter.',
      example: { species, firstBar: 10, line: 'G4:q A4 B4 C#5 | D5:w' },
      caption: 'Above: from the third up to the octave',
    },
    {
      text: 'Below the cantus, start on the third, drop to the fifth and climb back.',
      example: { species, position: 'below', firstBar: 10, line: 'C#4:q A3 B3 C#4 | D4:w' },
      caption: 'Below: third, fifth, fourth, third',
    },
    {
      text: 'Phrygian takes the same rising scale, with no sharp.',
      example: { species, mode: 'phrygian', firstBar: 9, line: 'A4:q B4 C5 D5 | E5:w' },
      caption: 'The Phrygian close · Fux, p. 67',
    },
  ],
});
