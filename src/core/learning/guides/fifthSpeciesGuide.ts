import { createSpeciesGuide } from './guide';

const species = 5;

export const FIFTH_SPECIES_GUIDE = createSpeciesGuide(species, {
  introduction:
    'Bring everything together: half notes, running quarters, suspensions, and now and then a pair of eighths. The rules are the ones you know. What is new is that the rhythm is yours.',
  requirements: [
    {
      text: 'Start slowly, usually with a half rest, and let the line gather speed. Vary the rhythm from bar to bar. When two quarters lead to a half note, tie that half note on, or the line will seem to stop.',
      example: { species, firstBar: 3, line: 'G4:q F4 E4 G4 | F4 D4 D5:h | ~D5:q C5 Bb4 G4' },
      caption: 'Quarters run into a tie · Fux, p. 77',
    },
    {
      text: 'Eighths come in pairs, on beat 2 or beat 4, and move by step. One or two pairs are enough for a whole line.',
      example: { species, mode: 'mixolydian', firstBar: 7, line: 'A4:q B4:e C5 D5:q C5 | B4' },
      caption: 'A pair of eighths · Fux, p. 79',
    },
    {
      text: 'In Lydian, keep using B♭ in scales that fall towards F.',
      example: {
        species,
        mode: 'lydian',
        position: 'below',
        line: 'r:h F3 | ~F3:q E3:e D3 C3:q Bb2 | A2 G2 F2:h',
      },
      caption: 'The Lydian B♭ · Fux, p. 78',
    },
  ],
  dissonances: [
    {
      text: 'Passing notes, neighbour notes, the cambiata and suspensions are all allowed. A suspension may now be ornamented too. The simplest way is to touch the resolution a beat early and strike it again.',
      example: { species, firstBar: 2, line: '_:h D5 | ~D5:q C5 C5:h' },
      caption: 'The resolution anticipated',
    },
    {
      text: 'Or turn around the resolution in two eighths.',
      example: { species, firstBar: 2, line: '_:h D5 | ~D5:q C5:e B4 C5:h' },
      caption: 'The resolution in eighths',
    },
    {
      text: 'Or leap away to a consonance for one quarter. In every case the real resolution arrives on beat 3.',
      example: { species, firstBar: 2, line: '_:h D5 | ~D5:q G4 C5:h' },
      caption: 'A consonant leap before the resolution',
    },
  ],
  cadences: [
    {
      text: 'Close as in fourth species, with the final suspended into the last bar but one.',
      example: { species, firstBar: 9, line: 'C5:q A4 D5:h | ~D5 C#5 | D5:w' },
      caption: 'Above: seventh, sixth, octave',
    },
    {
      text: 'Below the cantus the suspension is a second that falls to a third.',
      example: { species, position: 'below', firstBar: 9, line: 'F3:q A3 D4:h | ~D4 C#4 | D4:w' },
      caption: 'Below: second, third, unison',
    },
    {
      text: 'As always, Phrygian needs no sharp.',
      example: { species, mode: 'phrygian', firstBar: 8, line: 'G4:q E4 E5:h | ~E5 D5 | E5:w' },
      caption: 'The Phrygian close · Fux, p. 78',
    },
  ],
});
