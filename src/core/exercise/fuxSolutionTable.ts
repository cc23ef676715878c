import type { Mode } from '../music/mode';
import type { Position, Species } from './model';

type SolutionRow = readonly [
  figure: string,
  page: number,
  species: Species,
  mode: Mode,
  position: Position,
  line: string,
  variantCantus?: string,
];

/**
 * The two-part solutions of Fux, Gradus ad Parnassum (Vienna, 1725), in the readings of the CC0
 * transcription by Mark Gotham and Jay Wilson. `page` is the 1725 page, `figure` the number in
 * Mann's 1965 edition, and `line` is in the notation of `parseLine`.
 */
// prettier-ignore
export const FUX_SOLUTION_TABLE: readonly SolutionRow[] = [
  ['5', 47, 1, 'dorian', 'above', 'A4 | A4 | G4 | A4 | B4 | C5 | C5 | B4 | D5 | C#5 | D5'],
  ['6', 48, 1, 'dorian', 'below', 'D3 | D3 | A3 | F3 | E3 | D3 | F3 | C4 | D4 | C#4 | D4'],
  ['11', 51, 1, 'phrygian', 'above', 'B4 | C5 | F4 | G4 | A4 | C5 | B4 | E5 | D5 | E5'],
  ['12', 51, 1, 'phrygian', 'below', 'E3 | A3 | D3 | E3 | F3 | F3 | C4 | C4 | D4 | E4'],
  ['13', 52, 1, 'lydian', 'above', 'F4 | E4 | C4 | F4 | F4 | G4 | A4 | G4 | C4 | F4 | E4 | F4'],
  ['14', 52, 1, 'lydian', 'below', 'F3 | E3 | F3 | A3 | Bb3 | G3 | A3 | E3 | F3 | D3 | E3 | F3'],
  ['15', 53, 1, 'mixolydian', 'above', 'G4 | E4 | D4 | G4 | G4 | G4 | A4 | B4 | G4 | C5 | A4 | G4 | F#4 | G4'],
  ['21', 54, 1, 'mixolydian', 'below', 'G3 | A3 | G3 | E3 | E3 | C3 | G3 | B3 | C4 | A3 | F#3 | G3 | F#3 | G3'],
  ['22', 55, 1, 'aeolian', 'above', 'A4 | E4 | G4 | F4 | E4 | C5 | A4 | B4 | B4 | A4 | G#4 | A4'],
  ['23', 55, 1, 'aeolian', 'below', 'A3 | A3 | G3 | F3 | E3 | E3 | D3 | C3 | G3 | A3 | G#3 | A3'],
  ['33', 59, 2, 'dorian', 'above', 'A4:h D5 | A4 B4 | C5 G4 | A4 D5 | B4 C5 | D5 A4 | C5 D5 | E5 B4 | D5 A4 | B4 C#5 | D5:w'],
  ['35', 60, 2, 'dorian', 'below', 'r:h D3 | D4 A3 | C4 A3 | B3 A3 | G3 B3 | D4 E4 | F4 C4 | E4 B3 | D4 D3 | A3 C#4 | D4:w'],
  ['36', 60, 2, 'phrygian', 'above', 'r:h B4 | C5 B4 | A4 B4 | C5 G4 | A4 B4 | C5 A4 | B4 D5 | E5 D5 | C5 D5 | E5:w'],
  ['37', 60, 2, 'phrygian', 'below', 'r:h E3 | A3 G3 | F3 D3 | E3 C3 | F3 C4 | F4 D4 | E4 D4 | C4 B3 | A3 D4 | E4:w'],
  ['38', 61, 2, 'lydian', 'above', 'r:h F4 | E4 D4 | C4 Bb3 | A3 G3 | F3 A3 | C4 Bb3 | A3 A4 | G4 E4 | F4 G4 | A4 F4 | D4 E4 | F4:w'],
  ['39', 61, 2, 'lydian', 'below', 'r:h F3 | E3 C3 | F3 E3 | D3 C3 | Bb2 Bb3 | G3 C4 | A3 F3 | E3 C3 | F3 F2 | A2 D3 | C3 E3 | F3:w'],
  ['40', 61, 2, 'mixolydian', 'above', 'r:h G4 | E4 F4 | G4 A4 | B4 A4 | G4 C5 | B4 C5 | D5 C5 | B4 A4 | G4 F4 | E4 C5 | B4 A4 | G4 D4 | E4 F#4 | G4:w'],
  ['41', 61, 2, 'mixolydian', 'below', 'r:h G3 | E3 F3 | G3 F3 | E3 D3 | C3 E3 | C3 C4 | B3 A3 | G3 B3 | C4 B3 | A3 G3 | F#3 D3 | G3 B2 | D3 F#3 | G3:w'],
  ['42', 62, 2, 'aeolian', 'above', 'r:h A4 | E4 F4 | G4 D4 | E4 E5 | C5 B4 | A4 F4 | G4 B4 | D5 A4 | C5 E4 | F#4 G#4 | A4:w', 'A3 C4 B3 C4 E4 F4 E4 D4 C4 B3 A3'],
  ['43', 62, 2, 'aeolian', 'below', 'r:h A2 | A3 E3 | G3 E3 | D3 F3 | A3 B3 | C4 C3 | D3 A2 | C3 E3 | F3 G3 | A3 A2 | E3 G#3 | A3:w'],
  ['44', 62, 2, 'ionian', 'above', 'r:h G4 | C5 B4 | A4 D5 | B4 A4 | G4 B4 | C5 D5 | E5 D5 | C5 B4 | A4 B4 | C5 G4 | A4 B4 | C5:w'],
  ['45', 62, 2, 'ionian', 'below', 'r:h C3 | C4 B3 | A3 D4 | B3 G3 | C4 B3 | A3 C4 | E4 D4 | C4 A3 | D4 A3 | C4 C3 | G3 B3 | C4:w'],
  ['55', 66, 3, 'dorian', 'above', 'D4:q E4 F4 G4 | A4 B4 C5 D5 | E5 D5 B4 C5 | D5 C5 Bb4 A4 | Bb4 C5 D5 E5 | F5 F4 A4 B4 | C5 A4 Bb4 C5 | Bb4 A4 G4 Bb4 | A4 D4 E4 F4 | G4 A4 B4 C#5 | D5:w'],
  ['56', 67, 3, 'dorian', 'below', 'D3:q E3 F3 G3 | A3 D3 A3 B3 | C4 B3 G3 A3 | B3 A3 G3 F3 | E3 E4 B3 C4 | D4 A3 D3 E3 | F3 G3 A3 B3 | C4 D4 E4 C4 | D4 A3 D3 D4 | C#4 A3 B3 C#4 | D4:w'],
  ['57', 67, 3, 'phrygian', 'above', 'B4:q G4 A4 B4 | C5 B4 A4 G4 | F4 G4 A4 B4 | C5 E4 F4 G4 | A4 C5 E5 D5 | C5 B4 A4 C5 | B4 D5 B4 A4 | G4 B4 C5 B4 | A4 B4 C5 D5 | E5:w'],
  ['58', 67, 3, 'phrygian', 'below', 'E3:q F3 G3 E3 | A3 G3 F3 E3 | D3 E3 F3 G3 | A3 E3 A3 G3 | F3 E3 D3 E3 | F3 G3 A3 B3 | C4 D4 E4 D4 | C4 C3 C4 B3 | A3 D4 A3 D4 | E4:w'],
  ['59', 68, 3, 'lydian', 'above', 'F4:q E4 D4 C4 | B3 D4 G4 F4 | E4 D4 C4 Bb3 | A3 C4 D4 E4 | F4 D4 E4 F4 | G4 E4 F4 G4 | A4 G4 F4 A4 | G4 F4 E4 D4 | C4 E4 C4 E4 | F4 E4 D4 C4 | Bb3 C4 D4 E4 | F4:w'],
  ['60', 68, 3, 'lydian', 'below', 'F2:q F3 E3 D3 | E3 C3 D3 E3 | F3 E3 D3 C3 | D3 C3 Bb2 A2 | Bb2 F3 Bb3 A3 | G3 C3 C4 Bb3 | A3 G3 F3 D3 | E3 C3 D3 E3 | F3 E3 D3 C3 | D3 E3 F3 D3 | E3 C3 D3 E3 | F3:w'],
  ['73', 74, 4, 'dorian', 'above', 'r:h A4 | ~A4 D5 | ~D5 C5 | ~C5 Bb4 | ~Bb4 G4 | A4 C5 | ~C5 F5 | ~F5 E5 | ~E5 D5 | ~D5 C#5 | D5:w'],
  ['74', 74, 4, 'dorian', 'below', 'r:h D3 | ~D3 D4 | ~D4 C4 | ~C4 B3 | ~B3 E4 | ~E4 D4 | ~D4 F4 | ~F4 E4 | ~E4 D4 | ~D4 C#4 | D4:w'],
  ['75', 75, 4, 'phrygian', 'above', 'r:h E5 | ~E5 C5 | ~C5 B4 | C5 E4 | ~E4 F4 | ~F4 C5 | ~C5 B4 | ~B4 E5 | ~E5 D5 | E5:w'],
  ['76', 75, 4, 'phrygian', 'below', 'r:h E3 | ~E3 A3 | ~A3 G3 | ~G3 F3 | ~F3 D3 | ~D3 D4 | ~D4 C4 | ~C4 E4 | ~E4 D4 | E4:w'],
  ['77', 75, 4, 'lydian', 'above', 'r:h F4 | ~F4 E4 | ~E4 C4 | ~C4 F4 | ~F4 A4 | ~A4 G4 | ~G4 F4 | ~F4 E4 | ~E4 A4 | ~A4 F4 | ~F4 E4 | F4:w'],
  ['78', 75, 4, 'lydian', 'below', 'r:h F3 | ~F3 E3 | ~E3 D3 | ~D3 Bb2 | ~Bb2 G2 | ~G2 G3 | ~G3 F3 | ~F3 E3 | ~E3 D3 | ~D3 F3 | ~F3 E3 | F3:w'],
  ['82', 77, 5, 'dorian', 'above', 'r:h A4 | ~A4:q D4 E4 F4 | G4 F4 E4 G4 | F4 D4 D5:h | ~D5:q C5 Bb4 G4 | A4 B4 C5:h | ~C5 F5 | ~F5:q E5:e D5 E5:h | ~E5:q A4 D5:h | ~D5 C#5 | D5:w'],
  ['83', 77, 5, 'dorian', 'below', 'r:h D4 | ~D4 A3:q B3 | C4 G3 C4:h | ~C4:q B3:e A3 B3:q A3 | G3 A3 B3 C4 | D4 A3 D4:h | ~D4:q E4 F4:h | ~F4:q E4:e D4 E4:h | ~E4:q A3 D4:h | ~D4 C#4 | D4:w'],
  ['84a', 78, 5, 'phrygian', 'above', 'r:h E5 | ~E5:q D5 C5 B4 | A4 G4 F4 D4 | E4 G4 C5:h | ~C5:q B4 A4 G4 | F4:h C5 | ~C5:q B4:e A4 B4:q A4 | G4 E4 E5:h | ~E5 D5 | E5:w'],
  ['84b', 78, 5, 'phrygian', 'below', 'r:h E3 | A3:q B3 C4:h | ~C4:q B3:e A3 B3:q G3 | A3:h E3 | F3:q D3 F3:h | ~F3:q G3 A3 B3 | C4 B3 C4:h | ~C4:q D4 E4:h | ~E4 D4 | E4:w'],
  ['85a', 78, 5, 'lydian', 'above', 'r:h F4 | ~F4 E4:q D4 | C4 A3 C4:h | ~C4:q A3 D4:h | ~D4:q C4 Bb3 A3 | G3:h C4:q Bb3 | A3:h A4 | ~A4 G4 | A4:q G4 F4 E4 | D4 C4 F4:h | ~F4 E4 | F4:w'],
  ['85b', 78, 5, 'lydian', 'below', 'r:h F3 | ~F3:q E3:e D3 C3:q Bb2 | A2 G2 F2:h | ~F2:q A2 Bb2:h | ~Bb2:q C3 D3:h | ~D3 C3:q Bb2 | A2:h F3 | E3 F3 | ~F3:q E3 D3:h | ~D3:q E3 F3:h | ~F3 E3 | F3:w'],
  ['86a', 79, 5, 'mixolydian', 'above', 'r:h G4 | ~G4:q F4 E4 D4:e C4 | D4:h G4:q A4 | B4 C5 D5 B4 | E5 D5 C5:h | ~C5:q B4 A4 G4 | A4 B4:e C5 D5:q C5 | B4 G4 B4:h | ~B4:q A4 G4:h | ~G4:q F4 E4 G4 | F#4 G4 A4:h | ~A4:q G4 G4:h | ~G4 F#4 | G4:w'],
  ['86b', 79, 5, 'mixolydian', 'below', 'r:h G3 | E3 A3 | ~A3 G3:q F3 | E3 C3 E3:h | ~E3 A3 | ~A3:q B3 C4:h | ~C4 B3:q A3 | B3:h E4:q D4 | C4 B3 A3:h | ~A3:q B3 C4:h | ~C4 B3:q A3 | G3 D3 G3:h | ~G3 F#3 | G3:w'],
  ['87a', 80, 5, 'aeolian', 'above', 'r:h A4 | ~A4 G4:q A4 | B4 G4 B4:h | ~B4 A4:q B4 | C5 G4 C5:h | ~C5:q B4:e A4 B4:q C5 | D5 A4 D5:h | ~D5:q C5 C5:h | ~C5:q B4:e A4 B4:h | ~B4:q E4 A4:h | ~A4 G#4 | A4:w'],
  ['87b', 80, 5, 'aeolian', 'below', 'r:h A3 | ~A3:q G3 E3 F3 | G3 D3 G3:h | ~G3:q A3 B3:h | ~B3 A3 | ~A3:q B3 C4 B3 | A3:h D4 | ~D4:q G3 C4:h | ~C4:q B3:e A3 B3:h | ~B3:q E3 A3:h | ~A3 G#3 | A3:w'],
  ['88a', 80, 5, 'ionian', 'above', 'r:h C5 | ~C5 B4 | A4:q B4 C5 D5 | E5:h D5:q C5 | B4 A4 G4:h | A4 D5 | ~D5:q G4 C5:h | ~C5 B4 | C5:w', 'C4 D4 F4 E4 G4 F4 E4 D4 C4'],
  ['88b', 80, 5, 'ionian', 'below', 'r:h C4 | ~C4 B3 | A3 D4 | ~D4:q C4:e B3 C4:h | ~C4:q D4 E4:h | ~E4:q A3 D4:h | ~D4:q C4 C4:h | ~C4 B3 | C4:w', 'C4 D4 F4 E4 G4 F4 E4 D4 C4'],
];
