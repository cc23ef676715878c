import { createSpeciesGuide } from './guide';

const species = 4;

export const FOURTH_SPECIES_GUIDE = createSpeciesGuide(species, {
  introduction:
    'Enter half a bar late and hold each note across the barline. When the cantus moves and the held note clashes, let it fall one step.',
  requirements: [
    {
      text: 'After the half rest, begin on a perfect consonance. Write the same pitch on the next downbeat and it ties by itself. If the held note is still consonant, you are free to leap from it.',
      example: { species, line: 'r:h A4 | ~A4 D5 | ~D5 C5' },
      caption: 'A consonant tie, then a suspension · Fux, p. 74',
    },
    {
      text: 'Where no tie works, strike a new consonance on the downbeat, as in second species. Then return to ties at once.',
      example: { species, firstBar: 5, line: 'Bb4:h G4 | A4 C5 | ~C5 F5' },
      caption: 'Breaking the chain for one bar',
    },
    {
      text: 'Below a Lydian F, prepare on B♭. B natural would be a diminished fifth.',
      example: {
        species,
        mode: 'lydian',
        position: 'below',
        firstBar: 3,
        line: '_:h D3 | ~D3 Bb2 | ~Bb2 G2',
      },
      caption: 'The Lydian B♭ · Fux, p. 75',
    },
  ],
  dissonances: [
    {
      text: 'A suspension has three parts: a consonance prepares it, the tie holds it as a dissonance, and a step down resolves it. Above the cantus, the best are 7–6 (a seventh that falls to a sixth) and 4–3. 9–8 and 2–1 are possible.',
      example: { species, firstBar: 2, line: '_:h D5 | ~D5 C5 | ~C5 Bb4' },
      caption: 'Two 7–6 suspensions · Fux, p. 74',
    },
    {
      text: 'Below the cantus the held note still falls, so the interval grows: 2–3, 9–10 or 4–5. Do not use 7–8.',
      example: { species, position: 'below', firstBar: 2, line: '_:h D4 | ~D4 C4 | ~C4 B3' },
      caption: 'Two 2–3 suspensions · Fux, p. 74',
    },
  ],
  cadences: [
    {
      text: 'Tie the final into the last bar but one. It falls to the leading tone, which rises again to a whole note.',
      example: { species, firstBar: 9, line: '_:h D5 | ~D5 C#5 | D5:w' },
      caption: 'Above: seventh, sixth, octave',
    },
    {
      text: 'The same notes close a line below the cantus.',
      example: { species, position: 'below', firstBar: 9, line: '_:h D4 | ~D4 C#4 | D4:w' },
      caption: 'Below: second, third, unison',
    },
    {
      text: 'In Phrygian the held E falls a whole tone, to D natural.',
      example: { species, mode: 'phrygian', firstBar: 8, line: '_:h E5 | ~E5 D5 | E5:w' },
      caption: 'The Phrygian close · Fux, p. 75',
    },
  ],
});
