import fc from 'fast-check';

import { MAX_STEP, MIN_STEP } from '../src/config/limits';
import { getCantus } from '../src/core/exercise/cantus';
import { createExercise } from '../src/core/exercise/exercise';
import {
  ALL_SPECIES,
  POSITIONS,
  type Exercise,
  type ExerciseSetup,
} from '../src/core/exercise/model';
import { createNote } from '../src/core/exercise/note';
import { DURATIONS, getEndTick, getOnset } from '../src/core/music/duration';
import { MODES } from '../src/core/music/mode';
import { ACCIDENTALS, parsePitch, type Pitch } from '../src/core/music/pitch';

/** Fixes the seed of every property test, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 1725, numRuns: 500 };

export const pitchArbitrary: fc.Arbitrary<Pitch> = fc.record({
  step: fc.integer({ min: MIN_STEP, max: MAX_STEP }),
  accidental: fc.constantFrom(...ACCIDENTALS),
});

export const setupArbitrary: fc.Arbitrary<ExerciseSetup> = fc.record({
  species: fc.constantFrom(...ALL_SPECIES),
  position: fc.constantFrom(...POSITIONS),
  cantusId: fc.constantFrom(...MODES),
});

const eventArbitrary = fc.record({
  pitch: fc.oneof(
    pitchArbitrary,
    fc.constantFrom(parsePitch('A4'), parsePitch('B4'), parsePitch('D5')),
  ),
  duration: fc.constantFrom(...DURATIONS),
  gapTickCount: fc.constantFrom(0, 0, 0, 0, 1, 4),
  tiedFromPrevious: fc.boolean(),
  isRest: fc.constantFrom(false, false, false, false, true),
});

/** Any exercise that a file may hold: gaps, rests, stale ties and notes across barlines. */
export const exerciseArbitrary: fc.Arbitrary<Exercise> = fc
  .tuple(setupArbitrary, fc.array(eventArbitrary, { maxLength: 40, size: 'max' }))
  .map(([setup, events]) => {
    let tick = 0;
    const notes = events.map(({ pitch, gapTickCount, ...fields }) => {
      const note = createNote({ ...pitch, ...fields, ...getOnset(tick + gapTickCount) });
      tick = getEndTick(note);
      return note;
    });
    return createExercise({
      ...setup,
      notes: notes.filter(({ bar }) => bar <= getCantus(setup).notes.length),
    });
  });
