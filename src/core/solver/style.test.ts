import { getFindingLabels } from '../../../test/builders';
import { completeExercise, listEmptyExercises } from '../../../test/generators';
import { groupBy, sumBy } from '../collections';
import { ALL_SPECIES } from '../exercise/model';
import { getSoundingNotes } from '../exercise/note';
import { checkExercise } from '../rules/checkExercise';

let completions;

beforeAll(async () => {
  completions = await Promise.all(
    listEmptyExercises().map((exercise) => completeExercise(exercise)),
  );
});

const listCompletions = (species) =>
  completions.filter((completion) => completion.species === species);
const listSteps = ({ notes }) =>
  getSoundingNotes(notes)
    .filter((note) => !note.tiedFromPrevious)
    .map(({ step }) => step);
const getMean = (items, getValue) => sumBy(items, (item) => Number(getValue(item))) / items.length;

function listMoves(exercise) {
  const steps = listSteps(exercise);
  return steps.slice(1).map((step, index) => ({
    size: Math.abs(step - steps[index]),
    isUndo: step === steps[index - 1],
  }));
}

function listInnerBars(exercise) {
  return [...groupBy(exercise.notes, ({ bar }) => bar).values()].slice(1, -1);
}

describe('the 60 bundled exercises, completed from empty', () => {
  it('have no fault', () => {
    expect(completions.flatMap((completion) => getFindingLabels(completion, 'fault'))).toEqual([]);
  });

  it('include at least 57 without any finding', () => {
    expect(
      completions.filter((completion) => checkExercise(completion).length === 0).length,
    ).toBeGreaterThanOrEqual(57);
  });

  it.each(ALL_SPECIES)('move by step 50 to 88 per cent of the time in species %i', (species) => {
    const share = getMean(listCompletions(species).flatMap(listMoves), ({ size }) => size === 1);

    expect(share).toBeGreaterThanOrEqual(0.5);
    expect(share).toBeLessThanOrEqual(0.88);
  });

  it.each([
    [1, 0.18],
    [2, 0.18],
    [3, 0.18],
    [4, 0.18],
    [5, 0.25],
  ])('rarely undo a move in species %i', (species, maxShare) => {
    expect(
      getMean(listCompletions(species).flatMap(listMoves), ({ isUndo }) => isUndo),
    ).toBeLessThanOrEqual(maxShare);
  });

  it.each(ALL_SPECIES)('span a mean of at least 6 steps in species %i', (species) => {
    const lines = listCompletions(species).map(listSteps);

    expect(
      getMean(lines, (steps) => Math.max(...steps) - Math.min(...steps)),
    ).toBeGreaterThanOrEqual(6);
  });

  it.each([
    [4, 0.85],
    [5, 0.45],
  ])('tie enough inner downbeats in species %i', (species, minShare) => {
    const bars = listCompletions(species).flatMap(listInnerBars);

    expect(getMean(bars, ([downbeat]) => downbeat.tiedFromPrevious)).toBeGreaterThanOrEqual(
      minShare,
    );
  });

  it('use a mean of at least 4 bar rhythms in species 5', () => {
    const countRhythms = (exercise) =>
      groupBy(listInnerBars(exercise), (notes) => notes.map(({ duration }) => duration).join())
        .size;

    expect(getMean(listCompletions(5), countRhythms)).toBeGreaterThanOrEqual(4);
  });
});
