import { readFileSync } from 'node:fs';
import fc from 'fast-check';

import { exerciseArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildExercise, formatLine } from '../../../test/builders';
import { ALL_SPECIES } from '../exercise/model';
import { decodeExerciseFile, encodeExerciseFile, parseExerciseFile } from './exerciseFile';

const exercise = buildExercise({ species: 2, line: 'A4:h D5 | A4' });
const parseChanged = (changes) => () =>
  parseExerciseFile(JSON.stringify({ ...exercise, ...changes }));
const changeSecondNote = (changes) => ({
  notes: exercise.notes.with(1, { ...exercise.notes[1], ...changes }),
});

describe('parseExerciseFile', () => {
  it.each([
    ['notes[1].bar', changeSecondNote({ bar: 12 })],
    ['notes[1].beat', changeSecondNote({ beat: 0.3 })],
    ['notes[1].beat', changeSecondNote({ beat: 0.25 })],
    ['notes[1].step', changeSecondNote({ step: 400 })],
    ['notes[1].id', changeSecondNote({ id: exercise.notes[0].id })],
    ['title', { title: 'x'.repeat(121) }],
    ['cantusId', { cantusId: 'locrian' }],
    ['customCantus', { cantusId: 'custom' }],
    ['updatedAt', { updatedAt: 'yesterday' }],
  ])('names the invalid field %s', (field, changes) => {
    expect(parseChanged(changes)).toThrow(field);
  });

  it('puts reordered notes back in order', () => {
    expect(parseChanged({ notes: exercise.notes.toReversed() })()).toEqual(exercise);
  });

  it('keeps a note that runs over the barline into the next note', () => {
    const { notes } = changeSecondNote({ duration: 'whole' });

    expect(parseChanged({ notes })().notes).toEqual(notes);
  });
});

describe('encodeExerciseFile', () => {
  it('round-trips any valid exercise', () => {
    const property = fc.property(exerciseArbitrary, (original) => {
      expect(decodeExerciseFile(encodeExerciseFile(original))).toEqual(original);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['\ufffd', '🎻'.repeat(120), 'lone \ud83c surrogate'])(
    'round-trips the title %#',
    (title) => {
      expect(decodeExerciseFile(encodeExerciseFile({ ...exercise, title })).title).toBe(title);
    },
  );
});

// These files are what version 1 wrote. They never change, and every release must open them.
describe('the frozen version 1 files', () => {
  it.each([
    [1, 'A4:w | C5:w | Bn4:w'],
    [2, 'r:h E3:h | A3:h G3:h |  | E3:h'],
    [3, 'F4:q E4:q D4:q C4:q | Bb3:q'],
    [4, 'r:h D5:h | ~D5:h E5:h | ~E5:h D5:h | ~D5:h C#5:h | D5:w'],
    [5, 'r:h A4:h | ~A4:q G4:e F4:e E4:w'],
  ])('open with their notes in species %i', (species, expectedLine) => {
    const { notes } = decodeExerciseFile(
      readFileSync(`test/fixtures/version1/species-${species}.json`),
    );

    expect(formatLine(notes)).toBe(expectedLine);
  });

  it.each(ALL_SPECIES)('open with every field in species %i', (species) => {
    const text = readFileSync(`test/fixtures/version1/species-${species}.json`, 'utf8');

    expect(parseExerciseFile(text)).toEqual(JSON.parse(text));
  });
});
