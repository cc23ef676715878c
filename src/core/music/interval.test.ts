import fc from 'fast-check';
import { Interval as TonalInterval, Note as TonalNote } from 'tonal';

import { pitchArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { sortBy } from '../collections';
import { getInterval, getIntervalFigure } from './interval';
import { formatPitch, getMidiNumber, getPitchKey, parsePitch } from './pitch';

const formatAscii = (pitch) => formatPitch(pitch).replace('♭', 'b').replace('♯', '#');
const parseInterval = (first, second) => getInterval(parsePitch(first), parsePitch(second));
const TONAL_QUALITIES = { P: 'perfect', M: 'major', m: 'minor', A: 'augmented', d: 'diminished' };

describe('getInterval', () => {
  it('agrees with tonal on size, semitones and quality', () => {
    const property = fc.property(pitchArbitrary, pitchArbitrary, (first, second) => {
      const [lower, upper] = sortBy([first, second], getPitchKey).map(formatAscii);
      const expected = TonalInterval.get(TonalInterval.distance(lower, upper));

      expect(getInterval(first, second)).toMatchObject({
        stepCount: expected.num - 1,
        semitoneCount: expected.semitones,
        quality: TONAL_QUALITIES[expected.q[0]],
      });
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
  });

  it('treats the fourth as a dissonance', () => {
    expect(parseInterval('D4', 'G4').isConsonant).toBe(false);
  });

  it('reduces a twelfth to a perfect fifth', () => {
    expect(parseInterval('D4', 'A5').perfectClass).toBe('fifth');
  });

  it('tells an augmented second from a minor third', () => {
    expect(parseInterval('F4', 'G#4').isConsonant).toBe(false);
  });
});

describe('getMidiNumber', () => {
  it('agrees with tonal', () => {
    const property = fc.property(pitchArbitrary, (pitch) => {
      expect(getMidiNumber(pitch)).toBe(TonalNote.midi(formatAscii(pitch)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getIntervalFigure', () => {
  it.each([
    ['D4', 1],
    ['F5', 10],
    ['A5', 5],
    ['D6', 8],
  ])('figures %s over D4 as %i', (upper, expected) => {
    expect(getIntervalFigure(parseInterval('D4', upper))).toBe(expected);
  });
});
