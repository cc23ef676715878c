import { createSpeciesGuide } from './guide';

const species = 1;

export const FIRST_SPECIES_GUIDE = createSpeciesGuide(species, {
  introduction:
    'You are given a melody, the cantus firmus, shown in grey. Write one whole note against each of its notes. With no rhythm to think about, you can listen to two things only: the sound of each pair, and how one pair leads to the next.',
  requirements: [
    {
      text: 'Begin on a unison or an octave, or on a fifth if you are above. Then favour thirds and sixths, move mostly by step, and go the opposite way to the cantus when you can.',
      example: { species, line: 'A4 | A4 | G4 | A4 | B4' },
      caption: 'A fifth to open · Fux, p. 47',
    },
    {
      text: 'Fifths and octaves need care. Reach them by contrary or oblique motion, and never write two of the same kind in a row.',
      example: { species, firstBar: 3, line: 'G4 | A4 | B4 | C5' },
      caption: 'Two fifths, each reached in contrary motion',
    },
    {
      text: 'B against F is a tritone, and Lydian is full of Fs. Write B♭ when you are a fifth below an F, or when your melody moves between the two. Dorian allows the same.',
      example: { species, mode: 'lydian', position: 'below', line: 'F3 | E3 | C3 | Bb2' },
      caption: 'The Lydian B♭ makes a perfect fifth',
    },
  ],
  dissonances: [
    {
      text: 'None. Every note falls on a downbeat, the start of a bar, so every note must be consonant. Remember that the fourth counts as a dissonance, and that intervals are measured from whichever voice is lower.',
      example: { species, position: 'below', line: 'D3 | D3 | A3 | F3 | E3' },
      caption: 'Consonances below the cantus · Fux, p. 48',
    },
  ],
  cadences: [
    {
      text: 'Plan the ending first. The cantus steps down to its home note, the final. You step up to it from the semitone below, the leading tone. Above the cantus, that is a major sixth opening to an octave. Dorian needs C♯, Mixolydian F♯ and Aeolian G♯.',
      example: { species, firstBar: 9, line: 'D5 | C#5 | D5' },
      caption: 'Above: sixth to octave',
    },
    {
      text: 'Below the cantus the same notes make a minor third closing to a unison, or a tenth closing to an octave.',
      example: { species, position: 'below', firstBar: 9, line: 'D4 | C#4 | D4' },
      caption: 'Below: third to unison',
    },
    {
      text: 'In Phrygian the cantus already falls by a semitone, from F to E. Leave your D natural and rise a whole tone.',
      example: { species, mode: 'phrygian', firstBar: 8, line: 'E5 | D5 | E5' },
      caption: 'The Phrygian close',
    },
  ],
});
