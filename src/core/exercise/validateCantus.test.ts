import { MODES } from '../music/mode';
import { parsePitch } from '../music/pitch';
import { CANTUS_FIRMI } from './cantus';
import { validateCantus } from './validateCantus';

const validateText = (text) => validateCantus(text.split(' ').map(parsePitch));

describe('validateCantus', () => {
  it.each(MODES)('accepts the bundled %s cantus in its mode', (mode) => {
    expect(validateCantus(CANTUS_FIRMI[mode].notes).cantus.mode).toBe(mode);
  });

  it.each([
    ['4 notes', 'D4 F4 E4 D4', '5 to 32 notes'],
    ['33 notes', `${'D4 '.repeat(31)}E4 D4`, '5 to 32 notes'],
    ['a final B', 'B3 D4 E4 C4 B3', 'ends on B in bar 5'],
    ['a start off the final', 'A4 G4 F4 E4 D4', 'starts on A in bar 1'],
    ['a close from below', 'D4 F4 E4 C4 D4', 'bar 4 needs E4'],
  ])('rejects %s', (_, text, expected) => {
    expect(validateText(text).message).toContain(expected);
  });
});
