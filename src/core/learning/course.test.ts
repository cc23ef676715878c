import { buildExercise } from '../../../test/builders';
import { createExercise, formatDescription } from '../exercise/exercise';
import { getFuxSolution } from '../exercise/fuxSolutions';
import { deriveCourse, findNextCell, listRuleFrequencies } from './course';

const FLAWLESS_LINE = 'D5 | C5 | G4 | A4 | B4 | A4 | C5 | E5 | D5 | C#5 | D5';
const flawless = buildExercise({ species: 1, line: FLAWLESS_LINE });
const cautioned = createExercise(getFuxSolution('5'));
const partial = buildExercise({ species: 1, line: 'A4' });
const getFirstCell = (exercises, showLater = true) => deriveCourse(exercises, showLater)[0];

describe('deriveCourse', () => {
  it('has 60 cells, by species, then mode, then position', () => {
    const descriptions = deriveCourse([], true).map(formatDescription);

    expect([1, 2, 12, 59].map((index) => descriptions[index])).toEqual([
      'First species, Dorian, below',
      'First species, Phrygian, above',
      'Second species, Dorian, above',
      'Fifth species, Ionian, below',
    ]);
  });

  it.each([
    ['started', partial],
    ['noFaults', cautioned],
    ['flawless', flawless],
  ])('marks a cell as %s', (expected, exercise) => {
    expect(getFirstCell([exercise]).progress).toBe(expected);
  });

  it('counts a line with a generated note only as started', () => {
    const notes = flawless.notes.with(3, { ...flawless.notes[3], isGenerated: true });

    expect(getFirstCell([{ ...flawless, notes }]).progress).toBe('started');
  });

  it('ignores hidden later-practice cautions', () => {
    expect(getFirstCell([cautioned], false).progress).toBe('flawless');
  });

  it('takes the best of several attempts', () => {
    expect(getFirstCell([partial, flawless, cautioned]).exerciseId).toBe(flawless.id);
  });
});

describe('findNextCell', () => {
  it('skips the cells that are done', () => {
    expect(formatDescription(findNextCell(deriveCourse([cautioned], true)))).toBe(
      'First species, Dorian, below',
    );
  });

  it('goes on from the current exercise', () => {
    expect(formatDescription(findNextCell(deriveCourse([], true), getFuxSolution('74')))).toBe(
      'Fourth species, Phrygian, above',
    );
  });
});

describe('listRuleFrequencies', () => {
  it('puts the most broken rule first', () => {
    const exercise = buildExercise({ species: 1, line: 'F4 | C5 | B4 | A4' });

    expect(listRuleFrequencies([exercise], true)[0]).toEqual({
      ruleId: 'parallel-fifths',
      count: 2,
    });
  });
});
