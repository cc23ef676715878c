import fc from 'fast-check';

import { exerciseArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildExercise, getFindingLabels, getRuleIds } from '../../../test/builders';
import { getFuxSolution, listFuxSolutions } from '../exercise/fuxSolutions';
import { getLine, isLineComplete } from '../exercise/line';
import { parseLine } from '../exercise/notation';
import { analyzeLine, createLineContext } from './analysis';
import { listSpeciesRules, RULES } from './catalogue';
import { checkCantusMelody, checkExercise } from './checkExercise';
import { filterFindings } from './finding';
import { createRuleIndex, getSpeciesRuleIndex } from './ruleIndex';
import { findViolations } from './violations';

const solutions = listFuxSolutions();

describe('Fux’s solutions', () => {
  it.each(solutions)('acceptance check 4: figure $figure has no fault', (solution) => {
    expect(getFindingLabels(solution, 'fault')).toEqual([]);
  });

  it.each(solutions)('no prefix of figure $figure has a fault', (solution) => {
    const prefixes = solution.notes.map((_, index) => ({
      ...solution,
      notes: solution.notes.slice(0, index),
    }));

    expect(prefixes.flatMap((prefix) => getFindingLabels(prefix, 'fault'))).toEqual([]);
  });

  it('are 46 complete lines', () => {
    expect(solutions.filter((solution) => isLineComplete(getLine(solution)))).toHaveLength(46);
  });

  it('have one Method caution, in the bar that Fux marks N.B.', () => {
    const labels = solutions.flatMap((solution) =>
      filterFindings(checkExercise(solution), false).map(
        ({ ruleId, bar }) => `${solution.figure} ${ruleId}@${bar}`,
      ),
    );

    expect(labels).toEqual(['88a weak-beat-half@5']);
  });

  it('have the recorded findings', () => {
    const rows = solutions.map((solution) =>
      [solution.figure, ...getFindingLabels(solution)].join(' '),
    );

    expect(rows).toMatchSnapshot();
  });
});

describe('the drafts that Fux’s teacher corrects', () => {
  // The errors are those marked in the print; their rule ids are model-labelled.
  it.each([
    {
      figure: 6,
      species: 1,
      position: 'below',
      line: 'G3 | D4 | A3 | F3 | E3 | D3 | F3 | C4 | D4 | C#4 | D4',
      expected: ['opening-interval@1', 'hidden-fifths@3'],
    },
    {
      figure: 12,
      species: 1,
      mode: 'phrygian',
      position: 'below',
      line: 'E3 | A3 | D3 | E3 | F3 | F3 | B3 | C4 | D4 | E4',
      expected: ['augmented-or-diminished@7'],
    },
    {
      figure: 15,
      species: 1,
      mode: 'mixolydian',
      line: 'G4 | E4 | D4 | G4 | G4 | G4 | A4 | B4 | G4 | E5 | D5 | G4 | F#4 | G4',
      expected: ['wide-leap@10'],
    },
    {
      figure: 26,
      species: 2,
      line: 'A4:h D5 | A4 B4 | C5 G4 | A4 D5 | B4 G4 | A4 B4 | C5 A4 | D5 B4 | C5 A4 | B4 C#5 | D5:w',
      expected: ['downbeat-parallels@9', 'downbeat-parallels@10'],
    },
  ])('figure $figure has $expected', ({ expected, ...notation }) => {
    expect(getFindingLabels(buildExercise(notation))).toEqual(expect.arrayContaining(expected));
  });
});

describe('checkExercise', () => {
  it('has 52 rules with distinct ids', () => {
    expect(new Set(RULES.map(({ id }) => id)).size).toBe(52);
  });

  it('does not depend on the order of the notes', () => {
    const solution = getFuxSolution('82');

    expect(checkExercise({ ...solution, notes: solution.notes.toReversed() })).toEqual(
      checkExercise(solution),
    );
  });

  it('lists faults before cautions, each in bar order', () => {
    const exercise = buildExercise({ species: 1, line: 'D4 | D5 | D5 | C5' });

    expect(getFindingLabels(exercise)).toEqual([
      'dissonant-downbeat@3',
      'dissonant-downbeat@4',
      'octave-leap@2',
      'unrecovered-leap@2',
    ]);
  });

  it.each([
    ['voice-crossing', { species: 1, line: 'D4 | D4 | C4 | B3' }],
    ['imperfect-run', { species: 1, firstBar: 5, line: 'B4 | A4 | C5 | B4 | A4 | G4' }],
    ['tie-broken', { species: 4, line: 'r:h A4 | D5 A4 | G4 C5 | B4 A4 | B4' }],
    ['wide-range', { species: 1, line: 'D4 | D5 | G5 | A5' }],
  ])('reports a passage of %s once', (ruleId, notation) => {
    expect(getRuleIds(buildExercise(notation)).filter((id) => id === ruleId)).toHaveLength(1);
  });

  it('explains every finding of any valid exercise', () => {
    const property = fc.property(exerciseArbitrary, (exercise) => {
      for (const { title, message, suggestion } of checkExercise(exercise)) {
        expect(`${title} ${message} ${suggestion}`).not.toMatch(/undefined|NaN/);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the findings of any valid exercise distinct ids', () => {
    const property = fc.property(exerciseArbitrary, (exercise) => {
      const ids = checkExercise(exercise).map(({ id }) => id);

      expect([...new Set(ids)]).toEqual(ids);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds the same violations with and without rule triggers', () => {
    const property = fc.property(exerciseArbitrary, (exercise) => {
      const context = createLineContext(exercise);
      const line = analyzeLine(exercise.notes, context);
      const untriggeredRules = listSpeciesRules(exercise.species).map((rule) => ({
        ...rule,
        trigger: undefined,
      }));
      const listRuleIds = (ruleIndex) =>
        findViolations(line, context, ruleIndex).map(({ rule }) => rule.id);

      expect(listRuleIds(getSpeciesRuleIndex(exercise.species))).toEqual(
        listRuleIds(createRuleIndex(untriggeredRules)),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('checkCantusMelody', () => {
  it('applies only the melodic rules', () => {
    const findings = checkCantusMelody(parseLine('D4 | F4 | B4 | A4 | G4 | E4 | D4'), 'dorian');

    expect(findings.map(({ ruleId }) => ruleId)).toEqual(['augmented-or-diminished']);
  });
});
